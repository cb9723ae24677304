import { expect } from '@playwright/test';
import { gradedStockId, plusDays } from '../../valueobjects/index.js';
import { byId } from './ui.js';

/** A company with one variety and one customer, and the API calls that give it stock and orders. */
export async function setUpSales(admin, { variety = 'Rhodos', customer = { name: 'Aalsmeer Flowers' } } = {}) {
  const { id: variety_id } = await admin.create('varieties', { name: variety });
  const { id: customer_id } = await admin.create('customers', customer);
  const cell = (grade = '50 cm') => ({ variety_id, grade_id: admin.grades[grade].id });

  /** One session with `stems` by grade, such as `{ '50 cm': 500 }`. */
  async function grade(stems, { daysAgo = 0, close = true } = {}) {
    const date = plusDays(admin.today, -daysAgo);
    const session = await admin.create('grading-sessions', { farm_id: admin.farm.id, date });
    const counts = [];
    for (const [label, count] of Object.entries(stems))
      counts.push(await admin.create('grade-counts', { session_id: session.id, ...cell(label), stems: count }));
    if (close) await admin.act('grading-sessions', session.id, 'close');
    return { session, counts };
  }

  /** An order of `[stems, grade?, price?]` lines, taken through `actions`. */
  async function order(lines, actions = [], fields = {}) {
    let record = await admin.create('orders', {
      customer_id,
      ship_date: admin.today,
      lines: lines.map(([stems, label, price = 10]) => ({ ...cell(label), stems, price })),
      ...fields,
    });
    for (const action of actions) record = await admin.act('orders', record.id, action);
    return record;
  }

  const stockPath = (label) => `/stock/${gradedStockId(cell(label))}`;
  const stock = (label) => admin.get(`/graded-stock/${gradedStockId(cell(label))}`);
  return { customer_id, cell, grade, order, stock, stockPath };
}

export const TO_SHIPPED = ['confirm', 'pack', 'ship'];

export async function expectFigures(page, figures) {
  for (const [label, value] of Object.entries(figures))
    await expect(byId(page, `figure:${label}`)).toHaveText(label + value);
}
