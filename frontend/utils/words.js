// The English for the API's field names and values. Each is also its key in the locale files.

const sentenceCase = (name) => name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ');

/** Only the fields whose name does not already say it. */
const LABELS = {
  applied_at: 'Applied at',
  area_m2: 'Area (m²)',
  at: 'Date and time',
  awb: 'Airway bill',
  block_ids: 'Blocks',
  colour_ok: 'Colour is right',
  dose_per_l: 'Dose (ml or g per L)',
  id_no: 'ID number',
  lat: 'Latitude',
  lon: 'Longitude',
  max_age_days: 'Oldest stock (days)',
  max_cm: 'Longest (cm)',
  max_per_season: 'Season limit',
  min_cm: 'Shortest (cm)',
  phi_days: 'Pre-harvest interval (days)',
  po_id: 'Purchase order',
  price: 'Price per stem',
  qty: 'Quantity',
  rei_hours: 'Re-entry interval (hours)',
  stems_per_plant_week: 'Stems per plant per week',
  terms_days: 'Payment terms (days)',
  water_l: 'Water (L)',
  wind_ms: 'Wind (m/s)',
};

const VALUES = {
  role: {
    admin: 'Farm admin',
    production: 'Production manager',
    scout: 'Scout',
    spray: 'Spray supervisor',
    grader: 'Grader',
    store: 'Storekeeper',
    sales: 'Sales officer',
    finance: 'Accountant',
  },
};

/** A field's label: `variety_id` is "Variety". */
export const labelFor = (name) => LABELS[name] ?? sentenceCase(name.replace(/_id$/, ''));

/** A status or other choice in words: `part_paid` is "Part paid". */
export const wordFor = (value, fieldName) => VALUES[fieldName]?.[value] ?? sentenceCase(value);

export { compareNames } from '../../valueobjects/index.js';

/** The parts of a subtitle, without those that are empty: `Kenya · KES`. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
