import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, NoRecordScreen } from '../../components';
import { OrderForm } from '../../components/orders/OrderForm';
import { useOrderForm } from '../../hooks/useOrderForm';
import { useRecordState } from '../../hooks/useRecord';
import { useRecordForm } from '../../hooks/useRecordForm';

function NewCustomer({ onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useRecordForm('customers', { onSaved });
  return <FormDialog form={form} title={t('Add customer')} width={680} onClose={onClose} />;
}

function NewOrder({ source, title }) {
  const draft = useOrderForm({ source });
  const [adding, setAdding] = useState(false);

  function choose({ record }) {
    draft.form.set('customer_id', record.id);
    draft.followCustomer(record);
    setAdding(false);
  }
  return (
    <OrderForm draft={draft} title={title} onAddCustomer={() => setAdding(true)}>
      {adding && <NewCustomer onSaved={choose} onClose={() => setAdding(false)} />}
    </OrderForm>
  );
}

/** `?copy=<order id>` starts from that order. */
export default function NewOrderRoute() {
  const { t } = useTranslation();
  const { copy } = useLocalSearchParams();
  const { record, loading } = useRecordState('orders', copy);
  const title = copy ? t('Copy to a new date') : t('Add order');
  if (!copy || record) return <NewOrder source={record} title={title} />;
  return <NoRecordScreen title={title} loading={loading} />;
}
