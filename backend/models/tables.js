import * as accounts from './accounts.model.js';
import * as cropCare from './crop-care.model.js';
import * as finance from './finance.model.js';
import * as grading from './grading.model.js';
import * as production from './production.model.js';
import * as sales from './sales.model.js';
import * as setup from './setup.model.js';
import * as stores from './stores.model.js';
import * as sync from './sync.model.js';

/** @type {Record<string, import('./storage/table.js').Table>} */
export const TABLES = Object.fromEntries(
  [accounts, sync, setup, production, grading, sales, cropCare, stores, finance]
    .flatMap(({ tables }) => tables)
    .map((table) => [table.name, table]),
);
