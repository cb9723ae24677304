import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OrderForm } from '../../../components/orders/OrderForm';
import { useOrderForm } from '../../../hooks/useOrderForm';

export default function EditOrderRoute() {
  const { t } = useTranslation();
  const draft = useOrderForm({ id: useLocalSearchParams().id });
  return <OrderForm draft={draft} title={t('Edit order')} />;
}
