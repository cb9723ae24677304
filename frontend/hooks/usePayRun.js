import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber, monthEnd, monthStart, sumOf } from '../../valueobjects/index.js';
import { confirm, confirmDelete, toastSaved } from '../utils/feedback';
import { htmlDocument } from '../utils/html';
import { useGoBack } from '../utils/navigation';
import { sharePdf } from '../utils/share';
import { useMoney } from './useMoney';
import { useNames } from './useNames';
import { useRecordState } from './useRecord';
import { useRecordForm } from './useRecordForm';
import { useSession } from './useSession';
import { useToday } from './useToday';
import { useWrites } from './useWrites';

export const periodOf = ({ period_start, period_end }) => `${formatDay(period_start)} – ${formatDay(period_end)}`;

/** A new run starts as this month, with a line for every active employee. */
export function usePayRunForm(id, onCreated) {
  const today = useToday();
  const lines = useNames()
    .optionsOf('employees')
    .map(({ value }) => ({ employee_id: value }));
  const fresh = {
    initial: { period_start: monthStart(today), period_end: monthEnd(today), lines },
    onSaved: onCreated,
  };
  const form = useRecordForm('pay-runs', { id, ...(id === 'new' && fresh) });

  function fillEmptyDays() {
    const { working_days, lines: typed } = form.read();
    typed.forEach(({ days }, index) => days === null && working_days && form.set(`lines.${index}.days`, working_days));
  }
  return { form, fillEmptyDays };
}

export function usePayRun(id) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { record: run, loading } = useRecordState('pay-runs', id);
  const { find, nameOf } = useNames();
  const writes = useWrites();
  const goBack = useGoBack();
  const money = useMoney();
  if (!run) return { loading };

  const lines = run.lines.map((line) => ({
    ...line,
    id: line.employee_id,
    name: nameOf('employees', line.employee_id),
  }));
  const totalOf = (column) => sumOf(lines, (line) => line[column]);

  async function approve() {
    const message = t('Its net pay is {{amount}}. An approved run can no longer be edited.', {
      amount: money(run.total),
    });
    if (await confirm({ title: t('Approve this pay run?'), message, action: t('Approve') })) {
      toastSaved(await writes.act('pay-runs', id, 'approve'));
    }
  }

  async function remove() {
    if (!(await confirmDelete())) return;
    toastSaved(await writes.remove('pay-runs', id), t('Deleted.'));
    goBack();
  }

  function sharePayslip({ employee_id, name, days, rate_type, rate, gross, deductions, net }) {
    const monthly = rate_type === 'monthly';
    const details = [
      [t('Employee'), name],
      [t('ID number'), find('employees', employee_id)?.id_no],
      [t('Farm'), nameOf('farms', run.farm_id)],
      [t('Period'), periodOf(run)],
      [t('Paid on'), run.paid_on && formatDay(run.paid_on)],
      [t('Days worked'), monthly ? `${formatNumber(days)} / ${formatNumber(run.working_days)}` : days],
      [monthly ? t('Monthly rate') : t('Daily rate'), money(rate)],
    ];
    const pay = {
      columns: [
        { key: 'part', title: t('Pay') },
        { key: 'amount', title: t('Amount'), numeric: true, format: money },
      ],
      rows: [
        { part: t('Gross pay'), amount: gross },
        { part: t('Deductions'), amount: deductions },
      ],
      totals: { part: t('Net pay'), amount: net },
    };
    const title = run.status === 'draft' ? t('Draft payslip') : t('Payslip');
    return sharePdf(
      `payslip-${name}-${run.period_end}`,
      htmlDocument({ title, company: company.name, sections: [{ details }, pay] }),
    );
  }

  const totals = { gross: totalOf('gross'), deductions: totalOf('deductions'), net: run.total };
  return { run, farm: nameOf('farms', run.farm_id), lines, totals, approve, remove, sharePayslip };
}
