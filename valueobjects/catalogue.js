import { company, users } from './records/accounts.vo.js';
import { applications, weatherReadings } from './records/applications.vo.js';
import { budgets, expenses } from './records/finance.vo.js';
import { gradedAdjustments, gradedStock } from './records/graded-stock.vo.js';
import { gradeCounts, gradingSessions, rejectCounts } from './records/grading.vo.js';
import { harvests } from './records/harvests.vo.js';
import { invoices, payments } from './records/invoices.vo.js';
import { customers, orders } from './records/orders.vo.js';
import { employees, payRuns } from './records/payroll.vo.js';
import { plantings } from './records/plantings.vo.js';
import { scoutObservations } from './records/scouting.vo.js';
import { blocks, farms, grades, rejectReasons, varieties } from './records/setup.vo.js';
import { items, purchaseOrders, stockMoves, suppliers } from './records/stores.vo.js';

/** Every resource by its name in the API. A resource comes after those that it refers to. */
export const RESOURCES = Object.fromEntries(
  [
    ...[company, users, farms, blocks, varieties, grades, rejectReasons],
    ...[plantings, harvests, gradingSessions, gradeCounts, rejectCounts, gradedStock, gradedAdjustments],
    ...[customers, orders, invoices, payments],
    ...[items, suppliers, stockMoves, purchaseOrders, scoutObservations, applications, weatherReadings],
    ...[expenses, budgets, employees, payRuns],
  ].map((resource) => [resource.name, resource]),
);

const METHODS = { update: 'PATCH', delete: 'DELETE' };

/** The HTTP method and path of a write. A verb is `create`, `update`, `delete` or the name of an action. */
export function requestFor(name, verb, id) {
  if (verb === 'create') return { method: 'POST', path: `/${name}` };
  const path = name === 'company' ? '/company' : `/${name}/${id}`;
  return METHODS[verb] ? { method: METHODS[verb], path } : { method: 'POST', path: `${path}/${verb}` };
}

export const LIMITS = { jsonBytes: 2 * 1024 * 1024, syncWrites: 1000, syncPage: 5000, listPage: 1000 };
