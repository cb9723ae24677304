import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Grid, Input } from '../../../../components';
import { usePayRunForm } from '../../../../hooks/usePayRun';
import { useSession } from '../../../../hooks/useSession';

function WorkingDays({ label, value, onChange, error, inputRef, look: { onFill } }) {
  const { t } = useTranslation();
  return (
    <Grid min={260}>
      <Input ref={inputRef} label={label} inputMode="decimal" value={value} onChangeText={onChange} error={error} />
      <Button kind="secondary" title={t('Fill empty days with the working days')} onPress={onFill} />
    </Grid>
  );
}

export default function PayRunFormScreen() {
  const { t } = useTranslation();
  const { id = 'new' } = useLocalSearchParams();
  const { form, fillEmptyDays } = usePayRunForm(id, ({ record }) => router.replace(`/payroll/runs/${record.id}`));
  const employees = form.optionsOf(
    'employees',
    form.record?.lines.map(({ employee_id }) => employee_id),
  );
  const ui = {
    working_days: {
      hint: t('Monthly pay is shared over these days.'),
      control: WorkingDays,
      onFill: fillEmptyDays,
      full: true,
    },
    lines: { label: t('Employees'), addTitle: t('Add employee') },
    'lines.employee_id': { options: employees },
    'lines.days': { label: t('Days worked') },
    'lines.deductions': { suffix: useSession().company.currency },
  };
  return <FormScreen form={form} title={form.isNew ? t('Add pay run') : t('Edit pay run')} ui={ui} removable={false} />;
}
