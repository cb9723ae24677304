import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components';
import { useRecordForm } from '../../../hooks/useRecordForm';

export default function Supplier() {
  const { t } = useTranslation();
  const form = useRecordForm('suppliers', { id: useLocalSearchParams().id });
  return <FormScreen form={form} title={form.isNew ? t('Add supplier') : t('Supplier')} />;
}
