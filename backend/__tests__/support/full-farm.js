import { randomUUID } from 'node:crypto';
import { RESOURCES } from '../../../valueobjects/index.js';
import { clientOf, daysAgo, newEmail, today } from './client.js';
import { createFarm, TO_SHIPPED } from './farm.js';

/** A file that starts as a JPEG does, and runs through every byte value. */
export const photoOf = (bytes) =>
  Buffer.alloc(bytes, Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Array.from({ length: 256 }, (_, byte) => byte)]));

export const sendPhoto = (client, { id }, content) =>
  client.post(`/scout-observations/${id}/photo`).attach('photo', content, 'leaf.jpg');

/** Every record that a client can list, by resource. */
export async function everythingOf(client) {
  const names = Object.keys(RESOURCES).filter((name) => name !== 'company');
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await client.list(`/${name}`)])));
}

async function growAndSell({ admin, planting, cell, ...farm }) {
  await admin.create('harvests', { planting_id: planting.id, date: today(), stems: 900, write_id: randomUUID() });
  await farm.grade(300, daysAgo(2));
  const session = await farm.openSession();
  await farm.count(session, 500);
  await farm.reject(session, 40);
  await admin.act('grading-sessions', session, 'close');
  await admin.act('grading-sessions', session, 'reopen');
  await farm.count(session, 60);
  await admin.create('graded-adjustments', { ...cell, kind: 'discard', stems: -20, reason: 'Bent necks' });
  await farm.order(100, ['confirm']);
  const { id: order_id } = await farm.order(150, TO_SHIPPED);
  await admin.act('invoices', await admin.create('invoices', { order_id }), 'void');
  const invoice = await admin.create('invoices', { order_id });
  await admin.create('payments', { invoice_id: invoice.id, amount: 500.25 });
}

async function careForCrop({ admin, farm, block }) {
  const item = await admin.create('items', { name: 'Mildew spray', unit: 'L', rei_hours: 12, phi_days: 2 });
  const supplier = await admin.create('suppliers', { name: 'Rift Agro' });
  const purchase = await admin.create('purchase-orders', {
    supplier_id: supplier.id,
    lines: [{ item_id: item.id, qty: 10, unit_price: 950.5 }],
  });
  await admin.act('purchase-orders', purchase, 'send');
  await admin.act('purchase-orders', purchase, 'receive', { lines: [{ id: purchase.lines[0].id, qty: 8.1 }] });
  await admin.create('stock-moves', { item_id: item.id, kind: 'issue', qty: -0.2 });
  await admin.create('weather-readings', { farm_id: farm.id, wind_ms: 1.5, rain: false });
  const spray = { type: 'spray', block_ids: [block.id], water_l: 200, lines: [{ item_id: item.id, dose_per_l: 1.5 }] };
  await admin.act('applications', await admin.create('applications', spray), 'record', { operator: 'Sprayer 1' });
  const note = `Rosé 🌹 "quoted", 'single', $1 \\ and\na second line`;
  const observation = await admin.create('scout-observations', {
    block_id: block.id,
    pest: 'Thrips',
    severity: 3,
    note,
  });
  await sendPhoto(admin, observation, photoOf(260)).expect(200);
  return observation;
}

async function keepBooks({ admin, farm }) {
  await admin.update('farms', farm, { lat: -0.716712, lon: 36.431009 });
  await admin.create('expenses', { farm_id: farm.id, category: 'Fuel', amount: 1200.5 });
  await admin.create('budgets', { category: 'Fuel', month: `${today().slice(0, 7)}-01`, amount: 5000 });
  const employee = await admin.create('employees', { name: 'Picker 1', rate_type: 'daily', rate: 650 });
  await admin.create('pay-runs', {
    farm_id: farm.id,
    period_start: daysAgo(6),
    period_end: today(),
    lines: [{ employee_id: employee.id, days: 5.5 }],
  });
}

/** A farm with a row in every table. It has 630 stems on hand, 100 of them allocated, and 7.6 L of spray. */
export async function createFullFarm(url) {
  const farm = await createFarm(url);
  const { admin } = farm;
  await growAndSell(farm);
  const observation = await careForCrop(farm);
  await keepBooks(farm);
  await admin.remove('varieties', await admin.create('varieties', { name: 'Mistake' }));
  await admin.create('invites', { email: newEmail('grader'), role: 'grader' });
  await clientOf(url).post('/auth/login', { email: newEmail(), password: 'a wrong password' }).expect(401);
  return { ...farm, observation };
}
