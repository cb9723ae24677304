import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';

export default function CustomerRoute() {
  const { t } = useTranslation();
  const form = useRecordForm('customers', { id: useLocalSearchParams().id });
  const ui = {
    terms_days: { hint: t('An invoice is due this many days after it is issued.') },
    currency: { hint: t('New orders are priced in it, such as KES, EUR or USD.') },
  };
  return <FormScreen form={form} title={form.isNew ? t('Add customer') : t('Customer')} ui={ui} />;
}
