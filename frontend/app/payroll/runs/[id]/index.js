import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../../../valueobjects/index.js';
import {
  Button,
  Card,
  Details,
  FormDialog,
  Grid,
  IconButton,
  NoRecordScreen,
  RecordStatus,
  Screen,
  Table,
  Text,
  useLayout,
} from '../../../../components';
import { useMoney } from '../../../../hooks/useMoney';
import { periodOf, usePayRun } from '../../../../hooks/usePayRun';
import { useRecordForm } from '../../../../hooks/useRecordForm';

function PayDialog({ run, onClose }) {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useRecordForm('pay-runs', { id: run.id, action: 'pay', onSaved: onClose });
  const above = (
    <Text>{t('This books {{amount}} as Payroll expenses, and locks the run.', { amount: money(run.total) })}</Text>
  );
  return (
    <FormDialog form={form} title={t('Mark as paid')} submitTitle={t('Mark as paid')} above={above} onClose={onClose} />
  );
}

export default function PayRunScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { run, loading, farm, lines, totals, approve, remove, sharePayslip } = usePayRun(id);
  const money = useMoney();
  const { phone, wide } = useLayout();
  const [paying, setPaying] = useState(false);
  if (!run) return <NoRecordScreen title={t('Pay run')} loading={loading} />;

  const amount = (key, title) => ({ key, title, numeric: true, format: money });
  const payslip = (line) => (
    <IconButton
      icon="document-text-outline"
      label={t('Payslip for {{name}}', { name: line.name })}
      onPress={() => sharePayslip(line)}
    />
  );
  const workings = [
    { key: 'days', title: t('Days'), numeric: true, width: 64 },
    ...(wide ? [amount('rate', t('Rate'))] : []),
    amount('gross', t('Gross pay')),
    amount('deductions', t('Deductions')),
  ];
  const result = [
    amount('net', t('Net pay')),
    { key: 'payslip', title: t('Payslip'), numeric: true, width: 72, render: payslip },
  ];
  const columns = [
    { key: 'name', title: t('Employee'), width: phone ? 130 : 150 },
    ...(phone ? [...result, ...workings] : [...workings, ...result]),
  ];
  const draft = run.status === 'draft';
  const actions = run.status !== 'paid' && (
    <Grid min={110}>
      <Button kind="danger" icon={wide && 'trash-outline'} title={t('Delete')} onPress={remove} />
      {draft && (
        <Button
          kind="secondary"
          icon={wide && 'create-outline'}
          title={t('Edit')}
          onPress={() => router.navigate(`/payroll/runs/${id}/edit`)}
        />
      )}
      {/* A button of its own for each step, since Approve ignores taps until the server has answered. */}
      <Button
        key={run.status}
        kind="green"
        title={draft ? t('Approve') : t('Mark as paid')}
        onPress={draft ? approve : () => setPaying(true)}
      />
    </Grid>
  );
  const status = <RecordStatus status={run.status} pending={run.pending} />;
  return (
    <Screen title={t('Pay run')} actions={actions}>
      <Card title={periodOf(run)}>
        <Details
          rows={[
            [t('Status'), status],
            [t('Farm'), farm],
            [t('Working days'), run.working_days],
            [t('Paid on'), run.paid_on && formatDay(run.paid_on)],
            [t('Net pay'), money(run.total)],
          ]}
        />
      </Card>
      <Card flush>
        <Table columns={columns} rows={lines} totals={totals} />
      </Card>
      {paying && <PayDialog run={run} onClose={() => setPaying(false)} />}
    </Screen>
  );
}
