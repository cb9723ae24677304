import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, monthStart } from '../../../valueobjects/index.js';
import { List, MonthInput, Screen, Tabs, Tag } from '../../components';
import { ReportCaveats, ReportView } from '../../components/reports/ReportView';
import { useBudgets, useExpenses } from '../../hooks/useFinance';
import { useHistory } from '../../hooks/useHistory';
import { useMoney } from '../../hooks/useMoney';
import { useNames } from '../../hooks/useNames';
import { useReportView } from '../../hooks/useReportView';
import { useToday } from '../../hooks/useToday';
import { dotted } from '../../utils/words';

const opener =
  (list) =>
  ({ id }) =>
    router.navigate(`/finance/${list}/${id}`);

function Expenses({ month, filters }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const money = useMoney();
  const row = ({ category, amount, date, farm_id, supplier_id, pay_run_id, employees }) => ({
    title: category,
    subtitle: dotted(
      formatDay(date),
      nameOf('farms', farm_id),
      supplier_id && nameOf('suppliers', supplier_id),
      pay_run_id && t('{{count}} employees', { count: employees }),
    ),
    value: money(amount),
  });
  return (
    <List
      {...useExpenses(month)}
      filters={filters}
      row={row}
      onOpen={({ id, pay_run_id }) =>
        router.navigate(pay_run_id ? `/payroll/runs/${pay_run_id}` : `/finance/expenses/${id}`)
      }
      onAdd={() => router.navigate('/finance/expenses/new')}
      addTitle={t('Add expense')}
      icon="wallet-outline"
      empty={t('No expenses in this month. Record what the farm spends to see its profit.')}
    />
  );
}

function SupplierPayments() {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const money = useMoney();
  const orders = useHistory('purchase-orders');
  return (
    <List
      {...orders}
      records={orders.records.filter(({ status }) => status !== 'draft')}
      row={({ supplier_id, ordered_on, status, total }) => ({
        title: nameOf('suppliers', supplier_id),
        subtitle: t('Ordered {{date}}', { date: formatDay(ordered_on) }),
        value: money(total),
        status,
      })}
      onOpen={opener('purchases')}
      icon="cube-outline"
      empty={t('Purchase orders appear here to be paid once the storekeeper has sent them.')}
    />
  );
}

function Budgets({ month, filters }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { report, ...budgets } = useBudgets(month);
  const unknown = report.loading ? undefined : t('What was spent needs a connection.');
  return (
    <List
      {...budgets}
      filters={filters}
      note={report.totals && budgets.records.length > 0 && <ReportCaveats report={report} />}
      row={({ category, amount, spent }) => ({
        title: category,
        subtitle: spent === null ? unknown : t('Spent {{amount}}', { amount: money(spent) }),
        value: money(amount),
        tags: spent > amount && <Tag tone="red" label={t('Over budget')} />,
      })}
      onOpen={opener('budgets')}
      onAdd={() => router.navigate(`/finance/budgets/new?month=${month}`)}
      addTitle={t('Add budget')}
      icon="calculator-outline"
      empty={t('No budgets for this month yet.')}
    />
  );
}

const ProfitAndLoss = () => <ReportView report={useReportView('pnl')} />;

const VIEWS = { expenses: Expenses, suppliers: SupplierPayments, budgets: Budgets, pnl: ProfitAndLoss };

export default function FinanceScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('expenses');
  const [month, setMonth] = useState(monthStart(useToday()));
  const View = VIEWS[tab];
  const tabs = [
    { value: 'expenses', label: t('Expenses') },
    { value: 'suppliers', label: t('Supplier payments') },
    { value: 'budgets', label: t('Budgets') },
    { value: 'pnl', label: t('Profit and loss') },
  ];
  return (
    <Screen title={t('Finance')} scroll={tab === 'pnl'}>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      <View month={month} filters={<MonthInput label={t('Month')} value={month} onChange={setMonth} />} />
    </Screen>
  );
}
