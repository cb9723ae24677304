import { ROLES } from './core/resource.js';
import * as f from './core/fields.js';
import { invalid } from './core/refusal.js';

const report = (columns, sources, { readers = ROLES, filters = {} } = {}) => ({
  columns: columns.split(' '),
  sources: sources.split(' '),
  readers,
  schema: f.schemaOf({ from: f.date(), to: f.date(), format: f.optional(f.choice(['json', 'csv'])), ...filters }),
});

/** Each report's row columns in order, the resources whose changes can alter it, and who may read it. */
export const REPORTS = {
  production: report('week variety forecast harvested', 'plantings harvests varieties', {
    filters: { planting_id: f.optional(f.id()) },
  }),
  grading: report(
    'date variety harvested graded rejected grade_out_pct reject_pct',
    'harvests plantings grading-sessions varieties',
  ),
  rejects: report('week variety reason stems', 'reject-counts varieties reject-reasons', {
    filters: { variety_id: f.optional(f.id()) },
  }),
  inventory: report('item unit opening received issued applied adjusted closing', 'items'),
  compliance: report(
    'product active_ingredient farm block applications qty unit rei_hours phi_days',
    'applications items blocks',
  ),
  violations: report(
    'date kind farm block product applied_on barred_until stems qty limit',
    'applications harvests items',
  ),
  sales: report('customer currency invoices stems total paid balance revenue', 'invoices customers', {
    readers: ['sales', 'finance'],
  }),
  pnl: report('category amount budget', 'invoices expenses budgets', { readers: ['finance'] }),
};

export function requireReportRange({ from, to }) {
  if (to < from) throw invalid({ to: 'This cannot be before the start.' });
  if (to > `${Number(from.slice(0, 4)) + 10}${from.slice(4)}`)
    throw invalid({ to: 'A report covers at most ten years.' });
}
