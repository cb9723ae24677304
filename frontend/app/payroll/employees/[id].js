import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSession } from '../../../hooks/useSession';

export default function EmployeeScreen() {
  const { t } = useTranslation();
  const form = useRecordForm('employees', { id: useLocalSearchParams().id });
  const ui = {
    rate: { suffix: useSession().company.currency },
    active: { hint: t('Only active employees are put on a new pay run.') },
  };
  return <FormScreen form={form} title={form.isNew ? t('Add employee') : t('Employee')} ui={ui} />;
}
