import { daysBetween } from '../core/calendar.js';
import * as f from '../core/fields.js';
import { currencyDecimals, minus, product, requireMinorUnits, sumOf, withinMaxAmount } from '../core/numbers.js';
import { invalid, wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';
import { FINANCE_ONLY } from './finance.vo.js';

export const PAYROLL_CATEGORY = 'Payroll';

export const employees = defineResource('employees', {
  ...FINANCE_ONLY,
  title: 'name',
  fields: {
    name: f.text(),
    id_no: f.optional(f.text(50)),
    rate_type: f.choice(['daily', 'monthly']),
    rate: f.money(),
    active: f.optional(f.flag(), true),
  },
  settle: ({ rate }, _before, { company }) => requireMinorUnits(rate, company.currency, 'rate'),
});

export const grossPay = ({ rate_type, rate, days }, workingDays, currency) =>
  product(rate, days, currencyDecimals(currency), rate_type === 'monthly' ? workingDays : 1);

function settle({ period_start, period_end, working_days, lines: given }, before, { get, company: { currency } }) {
  const periodDays = daysBetween(period_start, period_end) + 1;
  const tooMany = 'This is more days than the period has.';
  if (periodDays < 1) throw invalid({ period_end: 'This cannot be before the start.' });
  if (working_days > periodDays) throw invalid({ working_days: tooMany });
  f.requireDistinctLines(given, 'employee_id');
  const workedOut = new Map(before?.lines.map((line) => [line.employee_id, line]));

  const lines = given.map(({ employee_id, days, deductions }, index) => {
    const refuse = (name, message) => invalid({ [`lines.${index}.${name}`]: message });
    // A line keeps the rate that it was first worked out with.
    const { rate_type, rate } = workedOut.get(employee_id) ?? get('employees', employee_id) ?? {};
    if (!rate_type) throw refuse('employee_id', 'Choose one from the list.');
    if (days > periodDays) throw refuse('days', tooMany);
    if (rate_type === 'monthly' && !working_days)
      throw invalid({ working_days: 'Monthly pay needs the working days.' });
    requireMinorUnits(deductions, currency, `lines.${index}.deductions`);
    const gross = grossPay({ rate_type, rate, days }, working_days, currency);
    if (deductions > gross) throw refuse('deductions', 'Deductions cannot be more than the gross pay.');
    return { employee_id, days, rate_type, rate, gross, deductions, net: minus(gross, deductions) };
  });
  withinMaxAmount(
    sumOf(lines, ({ gross }) => gross),
    'lines',
  );
  return { lines, total: sumOf(lines, ({ net }) => net) };
}

/** `total` is the net pay of all lines. */
export const payRuns = defineResource('pay-runs', {
  ...FINANCE_ONLY,
  date: 'period_end',
  statuses: ['draft', 'approved', 'paid'],
  fields: {
    farm_id: f.ref('farms'),
    period_start: f.date(),
    period_end: f.date(),
    working_days: f.optional(f.nonZero(f.decimal(3, 0, 366))),
    lines: f.lines(
      { employee_id: f.ref('employees'), days: f.decimal(3, 0, 366), deductions: f.optional(f.money(), 0) },
      3000,
    ),
  },
  start: () => ({ status: 'draft', paid_on: null }),
  guard({ status }, after) {
    if (status === 'paid') throw wrongStatus('A paid run is locked.');
    if (after && status === 'approved')
      throw wrongStatus('An approved run cannot be edited. Delete it and make a new one.');
  },
  settle,
  actions: {
    approve: { from: ['draft'], to: 'approved', refusal: 'Only a draft run can be approved.' },
    pay: {
      from: ['approved'],
      to: 'paid',
      refusal: 'Only an approved run can be paid, and only once.',
      fields: { date: f.factDate() },
      apply: (_run, { date }) => ({ paid_on: date }),
    },
  },
  keptUntil: ({ paid_on }) => (paid_on ? forThreeDays(paid_on) : FOR_EVER),
});
