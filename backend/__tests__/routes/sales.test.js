import { randomUUID } from 'node:crypto';
import { daysAgo, today } from '../support/client.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { followerOf, queued } from '../support/follower.js';
import { idsOf, outcome } from '../support/outcome.js';
import { attempt, make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
async function newFarm(company) {
  farm = await createFarm(server.url, company);
  ({ admin } = farm);
  await farm.grade(100_000);
}
beforeAll(() => newFarm());

const line = (stems, price) => ({ ...farm.cell, stems, price });
const shipped = (more) => farm.order(100, TO_SHIPPED, more);
const invoiceOf = async (more) => admin.create('invoices', { order_id: (await shipped()).id, ...more });
const stored = ({ id }) => admin.read(`/invoices/${id}`);
const pay = ({ id }, amount, more) => admin.post('/payments', { invoice_id: id, amount, ...more });

describe('Orders', () => {
  const VERBS = 'confirm release pack ship deliver cancel lines awb delete'.split(' ');
  function tryTo(verb, { id }) {
    if (verb === 'delete') return admin.delete(`/orders/${id}`);
    const changes = { lines: { lines: [line(9, 10)] }, awb: { awb: '706', carrier: 'Air' } }[verb];
    return changes ? admin.patch(`/orders/${id}`, changes) : admin.post(`/orders/${id}/${verb}`);
  }

  test.each([
    ['requested', [], 'confirm cancel lines awb delete'],
    ['confirmed', ['confirm'], 'release pack cancel lines awb'],
    ['packed', ['confirm', 'pack'], 'release ship cancel lines awb'],
    ['shipped', TO_SHIPPED, 'deliver awb'],
    ['delivered', [...TO_SHIPPED, 'deliver'], 'awb'],
    ['cancelled', ['cancel'], 'awb'],
  ])('Given a %s order (%j), when everything is tried, then only this works: %s', async (status, actions, works) => {
    const orders = await Promise.all(VERBS.map(() => farm.order(10, actions)));

    expect(orders[0].status).toBe(status);
    expect(await Promise.all(VERBS.map((verb, index) => outcome(tryTo(verb, orders[index]))))).toEqual(
      VERBS.map((verb) => (works.split(' ').includes(verb) ? '200' : '409 wrong_status')),
    );
  });

  test('Given three lines of which two lack stock, when it is confirmed, then both are listed and none is allocated', async () => {
    const lacking = [0, 1].map((index) => ({ ...farm.cell, grade_id: farm.grades[index].id }));
    const order = await farm.order(1, [], {
      lines: [line(5, 1), ...lacking.map((cell) => ({ ...line(7, 1), ...cell }))],
    });
    const before = await farm.stock();

    expect((await admin.post(`/orders/${order.id}/confirm`)).body.shortfalls).toEqual(
      lacking.map((cell) => ({ ...cell, requested: 7, available: 0, short: 7 })),
    );
    expect(await farm.stock()).toEqual(before);
  });

  test.each([
    ['KES', [3, 0.335], [1, 1.005], 2.02],
    ['KES', [1, 0.0049], [1, 0.0049], 0],
    ['UGX', [3, 0.5], [5, 0.5], 5],
    ['EUR', [10_000_000, 0.1234], [7, 0.1], 1_234_000.7],
  ])('Given lines in %s of %j and %j, then the total of the rounded lines is %d', async (currency, a, b, total) => {
    expect((await farm.order(1, [], { currency, lines: [line(...a), line(...b)] })).total).toBe(total);
  });

  test.each([
    [
      [
        [1, 1],
        [0, 1],
      ],
      '422 lines.1.stems',
    ],
    [[[1, 0.00001]], '422 lines.0.price'],
    [[[1, -1]], '422 lines.0.price'],
    [[[10_000_000, 1_000_000]], '422 lines'],
    [[], '422 lines'],
  ])('Given the lines %j, then the answer is %s', async (lines, expected) => {
    expect(await outcome(attempt(farm, 'orders', { lines: lines.map((pair) => line(...pair)) }))).toBe(expected);
  });

  test("Given no currency, when an order is made, then it takes its customer's and keeps it", async () => {
    const customer = await make(farm, 'customers', { currency: 'EUR' });
    const order = await farm.order(1, [], { customer_id: customer.id, ship_date: daysAgo(-30) });
    await admin.update('customers', customer, { currency: 'USD' });

    expect([farm.customer.currency, (await farm.order(1)).currency]).toEqual(['KES', 'KES']);
    expect((await admin.update('orders', order, { awb: '1' })).currency).toBe('EUR');
  });
});

describe('Invoices', () => {
  test('Given an order, when it is invoiced early, twice, and after a void, then it has one live invoice', async () => {
    const order = await farm.order(100, ['confirm', 'pack']);
    const issue = () => admin.post('/invoices', { order_id: order.id });
    expect(await outcome(issue())).toBe('409 wrong_status');
    await admin.act('orders', order, 'ship');

    const { body: first } = await issue();
    expect(first).toMatchObject({ total: 1000, paid: 0, status: 'unpaid', issued_on: today(), due_on: daysAgo(-30) });
    expect(await outcome(issue())).toBe('409 duplicate');
    expect(await admin.act('invoices', first, 'void')).toMatchObject({ status: 'void', number: first.number });
    expect(await outcome(pay(first, 1))).toBe('409 wrong_status');
    expect((await issue()).body.number).not.toBe(first.number);
    expect(await outcome(admin.post(`/invoices/${first.id}/void`))).toBe('409 wrong_status');
    expect(await outcome(issue())).toBe('409 duplicate');
  });

  test('Given an order in euros, when it is invoiced, then it needs a rate, and one in shillings ignores it', async () => {
    const { id: order_id } = await shipped({ currency: 'EUR' });
    for (const rate of [undefined, 0, 1.0000001])
      expect(await outcome(admin.post('/invoices', { order_id, rate }))).toBe('422 rate');

    expect(await admin.create('invoices', { order_id, rate: 140.123455 })).toMatchObject({
      currency: 'EUR',
      total: 1000,
      revenue: 140_123.46,
    });
    expect((await invoiceOf({ rate: 140 })).revenue).toBe(1000);
  });

  test('Given an invoice of 1,000, when it is paid in parts, corrected and undone, then it follows and is never overpaid', async () => {
    const invoice = await invoiceOf({ issued_on: daysAgo(9) });
    const { body: first } = await pay(invoice, 999.7, { date: daysAgo(5) });
    expect(await stored(invoice)).toMatchObject({ status: 'part_paid', paid: 999.7 });
    expect(await outcome(admin.post(`/invoices/${invoice.id}/void`))).toBe('409 wrong_status');
    expect(await outcome(pay(invoice, 0.31))).toBe('409 overpayment');
    for (const amount of [0, -1, 0.001]) expect(await outcome(pay(invoice, amount))).toBe('422 amount');

    const { body: second } = await pay(invoice, 0.3);
    expect(await stored(invoice)).toMatchObject({ status: 'paid', paid: 1000, last_paid_on: today() });
    expect(await outcome(admin.patch(`/payments/${first.id}`, { amount: 999.71 }))).toBe('409 overpayment');
    await admin.remove('payments', second);
    expect(await stored(invoice)).toMatchObject({ status: 'part_paid', paid: 999.7, last_paid_on: daysAgo(5) });

    const other = await invoiceOf();
    await admin.update('payments', first, { invoice_id: other.id, amount: 1000 });
    expect(await stored(invoice)).toMatchObject({ status: 'unpaid', paid: 0, last_paid_on: null });
    expect((await stored(other)).status).toBe('paid');
  });

  test('Given an old paid invoice, when a payment is deleted, then tablets get it back with its other payments', async () => {
    const invoice = await invoiceOf({ issued_on: daysAgo(20) });
    const [kept, wrong] = await Promise.all([600, 400].map((amount) => pay(invoice, amount, { date: daysAgo(10) })));
    const tablet = followerOf(admin);
    await tablet.pull();
    await admin.remove('payments', wrong.body);

    await tablet.pull();
    expect([tablet.tables.invoices[invoice.id].paid, tablet.tables.payments[kept.body.id].amount]).toEqual([600, 600]);
  });

  test('Given 30-day terms, when 30 and 31 days have passed, then one with a balance is overdue, part-paid or not', async () => {
    await newFarm();
    const [due, late, part, paid] = await Promise.all(
      [30, 31, 31, 31].map((days) => invoiceOf({ issued_on: daysAgo(days) })),
    );
    await Promise.all([pay(part, 1), pay(paid, 1000)]);
    const thatAre = async (status) =>
      idsOf((await admin.list(`/invoices?status=${status}`)).filter((row) => row.status === status));

    expect([due.status, late.status]).toEqual(['unpaid', 'overdue']);
    expect(await Promise.all(['unpaid', 'overdue', 'part_paid', 'paid'].map(thatAre))).toEqual([
      [due.id],
      idsOf([late, part]),
      [],
      [paid.id],
    ]);
  });

  test('Numbering: given two tablets invoice at once, when one repeats and one is refused, then numbers are consecutive', async () => {
    await newFarm();
    const issue = ({ id }) => queued('invoices', 'create', randomUUID(), { order_id: id });
    const [first, second, early] = [issue(await shipped()), issue(await shipped()), issue(await farm.order(1))];
    await Promise.all([[early, first], [second], [first]].map((writes) => admin.sync({ writes, limit: 1 })));

    expect((await admin.list('/invoices')).map(({ number }) => number).sort()).toEqual(['INV-000001', 'INV-000002']);
  });

  test('Given a Ugandan company, when it invoices in dollars, then payments have cents and revenue is whole shillings', async () => {
    await newFarm({ country: 'UG' });
    const order = await shipped({ currency: 'USD', lines: [line(3, 0.35)] });
    const invoice = await admin.create('invoices', { order_id: order.id, rate: 3710 });

    expect(invoice).toMatchObject({ total: 1.05, revenue: 3896 });
    expect(await outcome(pay(invoice, 1.05))).toBe('201');
    expect(await outcome(attempt(farm, 'expenses', { amount: 10.5 }))).toBe('422 amount');
  });
});
