import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen } from '../../../../components';
import { usePayRunForm } from '../../../../hooks/usePayRun';
import { useSession } from '../../../../hooks/useSession';

export default function PayRunFormScreen() {
  const { t } = useTranslation();
  const { id = 'new' } = useLocalSearchParams();
  const { form, fillEmptyDays } = usePayRunForm(id, ({ record }) => router.replace(`/payroll/runs/${record.id}`));
  const employees = form.optionsOf(
    'employees',
    form.record?.lines.map(({ employee_id }) => employee_id),
  );
  const ui = {
    working_days: { hint: t('Monthly pay is shared over these days.') },
    lines: { label: t('Employees'), addTitle: t('Add employee') },
    'lines.employee_id': { options: employees },
    'lines.days': { label: t('Days worked') },
    'lines.deductions': { suffix: useSession().company.currency },
  };
  return (
    <FormScreen form={form} title={form.isNew ? t('New pay run') : t('Edit pay run')} ui={ui} removable={false}>
      <Button kind="secondary" title={t('Fill empty days with the working days')} onPress={fillEmptyDays} />
    </FormScreen>
  );
}
