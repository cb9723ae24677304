// A valid request for every write of every resource, so that a rule of the whole API is tested on all of it.
import { randomUUID } from 'node:crypto';
import { requestFor, RESOURCES } from '../../../valueobjects/index.js';
import { daysAgo, today } from './client.js';
import { TO_SHIPPED } from './farm.js';

let count = 0;
const fresh = (name) => `${name} ${++count}`;

const idOfNew = async (farm, name, more) => (await make(farm, name, more)).id;

export async function stockedItem(farm, qty, more) {
  const item = await make(farm, 'items', more);
  await farm.admin.create('stock-moves', { item_id: item.id, kind: 'adjust', qty, reason: 'Opening count' });
  return item;
}

const sessionRow = async (farm) => ({
  session_id: await idOfNew(farm, 'grading-sessions'),
  variety_id: farm.variety.id,
  stems: 120,
});

const BODIES = {
  farms: () => ({ name: fresh('Farm'), lat: -0.7172341, lon: 36.431 }),
  blocks: ({ farm }) => ({ farm_id: farm.id, name: fresh('Block'), area_m2: 1250.125 }),
  varieties: () => ({ name: fresh('Variety'), colour: 'Pink', breeder: 'Own' }),
  // An archived band may overlap the others.
  grades: () => ({ label: fresh('Grade'), min_cm: 20, max_cm: 29, archived: true }),
  'reject-reasons': () => ({ label: fresh('Reason') }),
  plantings: ({ block, variety }) => ({
    block_id: block.id,
    variety_id: variety.id,
    plants: 1000,
    planted_on: daysAgo(100),
    stems_per_plant_week: 0.575,
  }),
  harvests: ({ planting }) => ({ planting_id: planting.id, date: today(), stems: 420 }),
  'grading-sessions': ({ farm }) => ({
    farm_id: farm.id,
    batch: (++count % 1000) + 1,
    date: daysAgo(1 + Math.floor(count / 1000)),
  }),
  'grade-counts': async (farm) => ({ ...(await sessionRow(farm)), ...farm.cell, bunch_size: 10, colour_ok: false }),
  'reject-counts': async (farm) => ({ ...(await sessionRow(farm)), reason_id: farm.reasons[0].id }),
  'graded-adjustments': ({ cell }) => ({ ...cell, kind: 'correction', stems: 100, date: today(), reason: 'Recount' }),
  customers: () => ({ name: fresh('Customer'), country: 'Netherlands', terms_days: 14, currency: 'EUR' }),
  async orders(farm) {
    await make(farm, 'graded-adjustments');
    const lines = [{ ...farm.cell, stems: 100, price: 10.0725 }];
    return { customer_id: farm.customer.id, ship_date: today(), lines, awb: '706-1', carrier: 'Air' };
  },
  invoices: async (farm) => ({ order_id: (await make(farm, 'orders', {}, TO_SHIPPED)).id, issued_on: today() }),
  payments: async (farm) => ({ invoice_id: await idOfNew(farm, 'invoices'), amount: 100.07, reference: 'Bank' }),
  items: () => ({
    name: fresh('Item'),
    unit: 'L',
    category: 'chemical',
    reorder_point: 1.005,
    active_ingredient: 'Sulphur',
    rei_hours: 12,
    phi_days: 0,
    max_per_season: 500,
  }),
  suppliers: () => ({ name: fresh('Supplier'), contact: '0700 000 000' }),
  'stock-moves': async (farm) => ({
    item_id: await idOfNew(farm, 'items'),
    kind: 'adjust',
    qty: 4.35,
    reason: 'Found',
  }),
  'purchase-orders': async (farm) => ({
    supplier_id: await idOfNew(farm, 'suppliers'),
    ordered_on: today(),
    lines: [{ id: randomUUID(), item_id: await idOfNew(farm, 'items'), qty: 10, unit_price: 99.995 }],
  }),
  'scout-observations': ({ block }) => ({
    block_id: block.id,
    pest: fresh('Pest'),
    severity: 3,
    count: 7,
    note: 'Row 4',
  }),
  applications: async (farm) => ({
    type: 'spray',
    block_ids: [farm.block.id],
    planned_on: today(),
    water_l: 200,
    lines: [{ item_id: (await stockedItem(farm, 10)).id, dose_per_l: 0.5 }],
  }),
  'weather-readings': ({ farm }) => ({ farm_id: farm.id, wind_ms: 3.2, rain: false }),
  expenses: ({ farm }) => ({ farm_id: farm.id, category: 'Fuel', amount: 1999.99, date: today() }),
  budgets: () => ({ category: fresh('Category'), month: `${today().slice(0, 7)}-01`, amount: 5000.5 }),
  employees: () => ({ name: fresh('Worker'), id_no: '00123', rate_type: 'daily', rate: 500 }),
  'pay-runs': async (farm) => ({
    farm_id: farm.farm.id,
    period_start: daysAgo(30),
    period_end: today(),
    working_days: 26,
    lines: [{ employee_id: await idOfNew(farm, 'employees'), days: 20, deductions: 1000 }],
  }),
};

/** The actions that lead up to an action. */
const BEFORE = {
  'grading-sessions reopen': ['close'],
  'orders release': ['confirm'],
  'orders pack': ['confirm'],
  'orders ship': ['confirm', 'pack'],
  'orders deliver': TO_SHIPPED,
  'purchase-orders receive': ['send'],
  'pay-runs pay': ['approve'],
};

const ACTION_BODIES = {
  stage: () => ({ stage: 'budding', date: today() }),
  ship: () => ({ awb: '706-2', carrier: 'Road' }),
  receive: ({ lines }) => ({ lines: [{ id: lines[0].id, qty: 4 }] }),
  record: () => ({ operator: 'Sprayer', water_l: 210, weather: { wind_ms: 1, rain: false } }),
  pay: () => ({ date: today() }),
};

/** Stores a sample record with `more` laid over it, and takes it through `actions`. */
export async function make(farm, name, more, actions = []) {
  let record = await farm.admin.create(name, { ...(await BODIES[name](farm)), ...more });
  for (const action of actions) record = await farm.admin.act(name, record, action, ACTION_BODIES[action]?.(record));
  return record;
}

/** Tries to store a sample record with `more` laid over it, and gives the response. */
export const attempt = async (farm, name, more) =>
  farm.admin.post(`/${name}`, { ...(await BODIES[name](farm)), ...more });

async function recordFor(farm, name, verb) {
  if (name === 'company') return farm.admin.read('/company');
  if (name === 'users') return farm.admin.read(`/users/${(await farm.admin.invite('scout')).user.id}`);
  return make(farm, name, {}, BEFORE[`${name} ${verb}`]);
}

/** @returns {Promise<{ method: string, path: string, body: object, record?: object }>} one that would be accepted */
export async function sampleWrite(farm, name, verb) {
  if (verb === 'create') return { ...requestFor(name, verb), body: await BODIES[name](farm) };
  const record = await recordFor(farm, name, verb);
  const asItIs = Object.keys(RESOURCES[name].fields).map((field) => [field, record[field]]);
  const body = verb === 'update' ? Object.fromEntries(asItIs) : (ACTION_BODIES[verb]?.(record) ?? {});
  return { ...requestFor(name, verb, record.id), body, record };
}

export const send = (client, { method, path, body }, more) => client[method.toLowerCase()](path, { ...body, ...more });

/** `[resource, verb]` for every write that the shared rules describe. */
export const EVERY_WRITE = Object.values(RESOURCES).flatMap(({ name, verbs, actions }) =>
  [...verbs, ...Object.keys(actions)].map((verb) => [name, verb]),
);

/** The smallest PNG: one pixel. */
export const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const upload = (client, { id }, content = PHOTO, field = 'photo') =>
  client.post(`/scout-observations/${id}/photo`).attach(field, content, 'leaf.png');
