import { parseInput, REPORTS } from '../../valueobjects/index.js';
import { ReportsService } from '../services/reports.service.js';
import { toCsv } from '../utils/csv.util.js';

export class ReportsController {
  static async get(name, req, res) {
    const query = parseInput(REPORTS[name].schema, req.query);
    const report = await ReportsService.build(req.user, name, query);
    if (query.format !== 'csv') res.json(report);
    else res.attachment(`${name}-${query.from}-to-${query.to}.csv`).send(toCsv(REPORTS[name].columns, report.rows));
  }
}
