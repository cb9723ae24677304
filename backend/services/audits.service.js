import { isDeepStrictEqual } from 'node:util';
import { readSnapshot, TABLES } from '../models/index.js';
import { auditGradedStock } from './audits/graded-stock.audit.js';
import { auditDayTotals, auditSessions } from './audits/grading.audit.js';
import { auditInvoices, auditItems, auditOrders } from './audits/ledgers.audit.js';

const AUDITS = [auditSessions, auditGradedStock, auditDayTotals, auditItems, auditInvoices, auditOrders];
const PAGE = 100;

/** @typedef {{ company: string, table: string, id: string, figure: string, stored: unknown, expected: unknown }} Mismatch */

/** Works every stored figure out again from its facts. It reads a page at a time, and writes nothing. */
export class AuditsService {
  /**
   * Safe while servers are running, since each company is read as of one moment.
   * @param {(mismatch: Mismatch) => void} report
   * @returns {Promise<{ companies: number, figures: number, mismatches: number }>}
   */
  static async run(report) {
    const companies = await TABLES.company.model.findAll({ attributes: ['id', 'name'], raw: true });
    const counts = { companies: companies.length, figures: 0, mismatches: 0 };
    for (const { id: companyId, name: company } of companies) {
      /** Holds each of the `figures` against the same field of a record, which may be missing. */
      function compare(table, id, record, figures) {
        for (const [figure, expected] of Object.entries(figures)) {
          const stored = record?.[figure];
          counts.figures += 1;
          if (stored === expected || isDeepStrictEqual(stored, expected)) continue;
          counts.mismatches += 1;
          report({ company, table, id, figure, stored, expected });
        }
      }
      await readSnapshot(async (transaction) => {
        for (const audit of AUDITS) await audit(booksOf(companyId, transaction), compare);
      });
    }
    return counts;
  }
}

/** One company's tables, inside one snapshot. */
function booksOf(companyId, transaction) {
  return {
    find: (name, options) => TABLES[name].find(companyId, { ...options, transaction }),
    byId: (name, options) => TABLES[name].byId(companyId, { ...options, transaction }),
    sums: (name, options) => TABLES[name].sums(companyId, { ...options, transaction }),
    async *pages(name) {
      for (let after; ;) {
        const records = await TABLES[name].page(companyId, { by: ['id'], after }, { limit: PAGE, transaction });
        if (!records.length) return;
        yield { records, ids: records.map(({ id }) => id) };
        after = [records.at(-1).id];
      }
    },
  };
}
