import { match } from 'path-to-regexp';
import { canWrite, Refusal, requestFor, RESOURCES } from '../../valueobjects/index.js';
import { AccountsController } from '../controllers/accounts.controller.js';
import { ApplicationsController } from '../controllers/applications.controller.js';
import { GradedStockController } from '../controllers/graded-stock.controller.js';
import { GradingController } from '../controllers/grading.controller.js';
import { InvoicesController } from '../controllers/invoices.controller.js';
import { PayrollController } from '../controllers/payroll.controller.js';
import { ProductionController } from '../controllers/production.controller.js';
import { RecordsController } from '../controllers/records.controller.js';
import { ScoutingController } from '../controllers/scouting.controller.js';
import { StoresController } from '../controllers/stores.controller.js';

/** A row for each verb and action of a resource. `controller` takes all that `others` does not name. */
function writesOf(name, controller = RecordsController.save, others = {}) {
  const resource = RESOURCES[name];
  return [...resource.verbs, ...Object.keys(resource.actions)].map((verb) => ({
    ...requestFor(name, verb, ':id'),
    resource,
    verb,
    permission: (role) => canWrite(role, name, verb),
    controller: others[verb] ?? controller,
  }));
}

/** Every write, for the REST routes and for `/sync` alike. Who may do each is stated with its record. */
export const WRITES = [
  writesOf('company'),
  writesOf('users', AccountsController.saveUser),
  writesOf('farms'),
  writesOf('blocks'),
  writesOf('varieties', RecordsController.save, { delete: GradedStockController.deleteWithBalances }),
  writesOf('grades', RecordsController.saveGrade, { delete: GradedStockController.deleteWithBalances }),
  writesOf('reject-reasons'),
  writesOf('plantings', ProductionController.savePlanting),
  writesOf('harvests', ProductionController.saveHarvest),
  writesOf('grading-sessions', RecordsController.save, {
    close: GradingController.close,
    reopen: GradingController.reopen,
  }),
  writesOf('grade-counts', GradingController.saveRow),
  writesOf('reject-counts', GradingController.saveRow),
  writesOf('graded-adjustments', GradedStockController.adjust),
  writesOf('customers'),
  writesOf('orders', GradedStockController.saveAndPost),
  writesOf('invoices', InvoicesController.issue, { void: InvoicesController.void }),
  writesOf('payments', InvoicesController.savePayment),
  writesOf('scout-observations', ScoutingController.save),
  writesOf('applications', RecordsController.save, { record: ApplicationsController.record }),
  writesOf('weather-readings'),
  writesOf('items', RecordsController.saveItem),
  writesOf('suppliers'),
  writesOf('stock-moves', StoresController.move),
  writesOf('purchase-orders', RecordsController.save, { receive: StoresController.receive }),
  writesOf('expenses'),
  writesOf('budgets'),
  writesOf('employees'),
  writesOf('pay-runs', PayrollController.save, { approve: RecordsController.save, pay: PayrollController.pay }),
].flat();

const WRITES_BY_RESOURCE = new Map(Object.keys(RESOURCES).map((name) => [name, []]));
for (const write of WRITES)
  WRITES_BY_RESOURCE.get(write.resource.name).push({ ...write, matches: match(write.path, { decode: false }) });

const isRecordPath = match('/:name{/:id}', { decode: false });

export const noSuchCall = () => new Refusal('not_found', 'The API has no such call.');

/**
 * Finds a write in the table and has its controller parse it. The permission is only noted here, since a write that
 * was applied before is answered as such even when the user's role has changed since.
 * @returns {import('../services/writes.service.js').Command}
 */
export function commandFor(user, method, path, body) {
  const candidates = typeof path === 'string' && WRITES_BY_RESOURCE.get(path.split('/', 2)[1]);
  if (!candidates) return { refusal: noSuchCall() };
  for (const { method: expected, matches, resource, verb, permission, controller } of candidates) {
    const found = method === expected && matches(path);
    if (!found) continue;
    const id = resource.name === 'company' ? user.company_id : found.params.id;
    return controller({ resource, verb, id, body, permitted: permission(user.role) });
  }
  return {
    refusal: isRecordPath(path)
      ? new Refusal('not_allowed', 'This kind of record cannot be changed in that way.')
      : noSuchCall(),
  };
}
