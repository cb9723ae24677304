import { Op } from 'sequelize';
import { requireReportRange } from '../../valueobjects/index.js';
import { readSnapshot, TABLES } from '../models/index.js';
import { compliance, violations } from './reports/compliance.report.js';
import { inventory } from './reports/inventory.report.js';
import { pnl, sales } from './reports/money.report.js';
import { grading, production, rejects } from './reports/stems.report.js';

const BUILDERS = { production, grading, rejects, inventory, compliance, violations, sales, pnl };

/**
 * @typedef {object} Source One company's tables as of one moment.
 * @property {(name: string, options?: object) => Promise<object[]>} find
 * @property {(name: string, options?: object) => Promise<Map<string, object>>} byId
 * @property {(name: string, options: object) => Promise<object[]>} sums
 */

export class ReportsService {
  /** @returns {Promise<{ rows: object[], totals: object }>} */
  static build({ company_id }, name, query) {
    requireReportRange(query);
    return readSnapshot((transaction) => {
      const reading = (method) => (table, options) => TABLES[table][method](company_id, { ...options, transaction });
      const source = { find: reading('find'), byId: reading('byId'), sums: reading('sums') };
      return BUILDERS[name](source, { ...query, inRange: { [Op.between]: [query.from, query.to] } });
    });
  }
}
