import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Screen, Tabs, Tag } from '../../components';
import { useHistory } from '../../hooks/useHistory';
import { useMoney } from '../../hooks/useMoney';
import { useNames } from '../../hooks/useNames';
import { periodOf } from '../../hooks/usePayRun';
import { useRecordList } from '../../hooks/useRecordList';

function Runs({ onAddEmployee }) {
  const { t } = useTranslation();
  const { nameOf, optionsOf } = useNames();
  const money = useMoney();
  const staffed = optionsOf('employees').length > 0;
  return (
    <List
      {...useHistory('pay-runs')}
      row={(run) => ({
        title: periodOf(run),
        subtitle: `${nameOf('farms', run.farm_id)} · ${t('{{count}} employees', { count: run.lines.length })}`,
        value: money(run.total),
        status: run.status,
      })}
      onOpen={({ id }) => router.navigate(`/payroll/runs/${id}`)}
      onAdd={staffed ? () => router.navigate('/payroll/runs/new') : onAddEmployee}
      addTitle={staffed ? t('Add pay run') : t('Add employee')}
      icon="cash-outline"
      empty={staffed ? t('No pay runs yet.') : t('Add your employees, then make a pay run.')}
    />
  );
}

function Employees({ list }) {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <List
      {...list}
      row={({ name, id_no, rate_type, rate, active }) => ({
        title: name,
        subtitle: id_no,
        value:
          rate_type === 'daily'
            ? t('{{amount}} a day', { amount: money(rate) })
            : t('{{amount}} a month', { amount: money(rate) }),
        tags: !active && <Tag tone="muted" label={t('Not active')} />,
      })}
      addTitle={t('Add employee')}
      icon="people-outline"
      empty={t('No employees yet.')}
    />
  );
}

export default function PayrollScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('runs');
  const employees = useRecordList('employees', '/payroll/employees');
  const tabs = [
    { value: 'runs', label: t('Pay runs') },
    { value: 'employees', label: t('Employees') },
  ];
  function addEmployee() {
    setTab('employees');
    employees.onAdd();
  }
  return (
    <Screen title={t('Payroll')} scroll={false} narrow>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      {tab === 'runs' ? <Runs onAddEmployee={addEmployee} /> : <Employees list={employees} />}
    </Screen>
  );
}
