import { firstOpenBatch, gradedStockId } from '../../../valueobjects/index.js';
import { daysAgo, register, today } from './client.js';

/** A new company with a block, a variety in harvest and a customer, and the steps that most tests start from. */
export async function createFarm(url, company) {
  const admin = await register(url, company);
  const [farm] = await admin.list('/farms');
  const grades = await admin.list('/grades');
  const reasons = await admin.list('/reject-reasons');
  const block = await admin.create('blocks', { farm_id: farm.id, name: 'Greenhouse 1', area_m2: 1000 });
  const variety = await admin.create('varieties', { name: 'Red Dawn', colour: 'Red' });
  const planting = await admin.create('plantings', {
    block_id: block.id,
    variety_id: variety.id,
    plants: 1000,
    stems_per_plant_week: 0.5,
    planted_on: daysAgo(400),
    stage: 'harvesting',
  });
  const customer = await admin.create('customers', { name: 'Harbour Flowers', terms_days: 30 });
  const cell = { variety_id: variety.id, grade_id: grades[2].id };

  const steps = {
    async openSession(date = today()) {
      const batch = firstOpenBatch(await admin.list(`/grading-sessions?from=${date}&to=${date}`));
      return admin.create('grading-sessions', { farm_id: farm.id, date, batch });
    },
    count: (session, stems, more) => admin.create('grade-counts', { session_id: session.id, ...cell, stems, ...more }),
    reject: (session, stems, more) =>
      admin.create('reject-counts', {
        session_id: session.id,
        variety_id: variety.id,
        reason_id: reasons[0].id,
        stems,
        ...more,
      }),
    /** Puts stems into stock through a closed session. */
    async grade(stems, date) {
      const session = await steps.openSession(date);
      const count = await steps.count(session, stems);
      return { session: await admin.act('grading-sessions', session, 'close'), count };
    },
    /** An order with a line of the farm's cell for each of `stems`, taken through `actions`. */
    async order(stems, actions = [], more = {}) {
      const lines = [stems].flat().map((count) => ({ ...cell, stems: count, price: 10 }));
      let order = await admin.create('orders', { customer_id: customer.id, ship_date: today(), lines, ...more });
      for (const action of actions) order = await admin.act('orders', order, action);
      return order;
    },
    stock: () => admin.read(`/graded-stock/${gradedStockId(cell)}`),
  };
  return { admin, farm, block, variety, planting, customer, grades, reasons, cell, ...steps };
}

export const TO_SHIPPED = ['confirm', 'pack', 'ship'];
