import { serverForFile } from '../../backend/__tests__/support/server.js';
import { clientOf, daysAgo, today } from '../../backend/__tests__/support/client.js';
import { oldStems, ORDER_STATUSES, RESOURCES, ROLES } from '../../valueobjects/index.js';
import { createSampleFarm } from '../sample-farm.js';

const server = serverForFile();
const valuesOf = (rows, column) => [...new Set(rows.map((row) => row[column]))].sort();

test('Given an empty server, when the sample farm is generated, then every module has something to show', async () => {
  const signIns = await createSampleFarm(server.url);
  const admin = clientOf(server.url, signIns.admin);
  const all = {};
  for (const name of Object.keys(RESOURCES).filter((name) => name !== 'company')) {
    all[name] = await admin.list(`/${name}?limit=1000&order=newest`);
  }

  expect(Object.keys(signIns).sort()).toEqual(ROLES.toSorted());
  expect(Object.keys(all).filter((name) => !all[name].length)).toEqual([]);
  expect(all['grading-sessions'].filter(({ status }) => status === 'open')).toMatchObject([{ date: today() }]);
  expect(all['graded-stock'].filter(({ short }) => short)).toHaveLength(1);
  expect(all['graded-stock'].some((stock) => oldStems(stock, today(), 4))).toBe(true);
  expect(valuesOf(all.orders, 'status')).toEqual(ORDER_STATUSES.toSorted());
  expect(valuesOf(all.orders, 'currency')).toEqual(['EUR', 'KES', 'USD']);
  expect(valuesOf(all.invoices, 'status')).toEqual(expect.arrayContaining(['overdue', 'paid', 'part_paid', 'unpaid']));
  expect(all.items.filter(({ low }) => low)).toHaveLength(2);
  expect(all['scout-observations'].some(({ alert_open }) => alert_open)).toBe(true);
  expect(valuesOf((await admin.report('violations', daysAgo(7), today())).rows, 'kind')).toEqual(['phi']);
}, 120_000);
