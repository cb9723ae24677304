import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMoney, lineAmount, sumOf } from '../../../../valueobjects/index.js';
import { Button, FormScreen, Text } from '../../../components';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSession } from '../../../hooks/useSession';
import { useFormInput } from '../../../hooks/useTypedForm';
import { editorExits } from '../../../utils/editorExits';
import { quantityText } from '../../../utils/quantities';

const amountOf = ({ qty, unit_price }, currency) => lineAmount(qty ?? 0, unit_price ?? 0, currency);

function Total({ form, currency }) {
  const total = sumOf(useFormInput(form).lines, (line) => amountOf(line, currency));
  return (
    <Text testID="purchase-total" variant="title" tone="main" align="right">
      {formatMoney(total, currency)}
    </Text>
  );
}

export default function PurchaseForm() {
  const { t } = useTranslation();
  const { id, item_id } = useLocalSearchParams();
  const { currency } = useSession().company;
  const initial = item_id ? { lines: [{ item_id }] } : undefined;
  const form = useRecordForm('purchase-orders', { id, initial, ...editorExits('/stores/purchases') });

  function lineSummary(line) {
    const item = form.find('items', line.item_id);
    if (!item) return null;
    return (
      <Text tone="muted">
        {t('In store: {{stock}}.', { stock: quantityText(item.stock, item) })}{' '}
        {t('Amount: {{amount}}.', { amount: formatMoney(amountOf(line, currency), currency) })}
      </Text>
    );
  }
  const ui = {
    supplier_id: { empty: t('There are no suppliers yet. Add them under Stores.') },
    lines: { label: t('Items'), extra: lineSummary },
    'lines.item_id': { empty: t('There are no items yet. Add them under Stores.') },
    'lines.unit_price': { suffix: currency },
  };
  const firstSupplier = !form.readOnly && form.optionsOf('suppliers').length === 0 && (
    <Button
      kind="secondary"
      icon="add"
      title={t('Add supplier')}
      onPress={() => router.navigate('/stores/suppliers/new')}
    />
  );
  return (
    <FormScreen
      form={form}
      ui={ui}
      title={form.isNew ? t('Add purchase order') : t('Edit purchase order')}
      above={firstSupplier}
      summary={<Total form={form} currency={currency} />}
    />
  );
}
