export const DEFAULT_COUNTRY = 'KE';

/** The countries whose currency and time zone are filled in. A company elsewhere names its own. */
export const COUNTRIES = {
  KE: { name: 'Kenya', currency: 'KES', time_zone: 'Africa/Nairobi' },
  UG: { name: 'Uganda', currency: 'UGX', time_zone: 'Africa/Kampala' },
  TZ: { name: 'Tanzania', currency: 'TZS', time_zone: 'Africa/Dar_es_Salaam' },
  RW: { name: 'Rwanda', currency: 'RWF', time_zone: 'Africa/Kigali' },
  ET: { name: 'Ethiopia', currency: 'ETB', time_zone: 'Africa/Addis_Ababa' },
};

export const STARTER_GRADES = [
  { label: '35 cm', min_cm: 35, max_cm: 39 },
  { label: '40 cm', min_cm: 40, max_cm: 49 },
  { label: '50 cm', min_cm: 50, max_cm: 59 },
  { label: '60 cm', min_cm: 60, max_cm: 69 },
  { label: '70 cm', min_cm: 70, max_cm: 79 },
  { label: '80+ cm', min_cm: 80, max_cm: null },
];

export const OFF_COLOUR_REASON = 'Off colour';

export const STARTER_REJECT_REASONS = [
  'Botrytis',
  'Powdery mildew',
  'Downy mildew',
  'Thrips damage',
  'Mite damage',
  'Caterpillar damage',
  'Too open',
  'Too tight',
  'Bent neck',
  'Short stem',
  'Weak or crooked stem',
  'Bruised or broken',
  'Small or deformed head',
  OFF_COLOUR_REASON,
  'Chemical residue',
  'Other',
];
