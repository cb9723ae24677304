import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { minus } from '../../../../valueobjects/index.js';
import { AlertStrip, FormScreen, SuggestingInput } from '../../../components';
import { useCategories } from '../../../hooks/useFinance';
import { useMoney } from '../../../hooks/useMoney';
import { useRecord } from '../../../hooks/useRecord';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSession } from '../../../hooks/useSession';
import { useFormInput } from '../../../hooks/useTypedForm';

/** A supplier's bill can differ from the order, so paying more is allowed, though not unnoticed. */
function Overpayment({ form, balance }) {
  const { t } = useTranslation();
  const money = useMoney();
  const over = minus(useFormInput(form).amount ?? 0, Math.max(0, balance));
  if (over <= 0) return null;
  return (
    <AlertStrip
      tone="amber"
      text={t('This is {{amount}} more than is left to pay on the purchase order.', { amount: money(over) })}
    />
  );
}

/** An expense. With `?po_id=` it is a new payment against that purchase order, and `amount` is what is left to pay. */
export default function ExpenseScreen() {
  const { t } = useTranslation();
  const { id, po_id, amount } = useLocalSearchParams();
  const { company } = useSession();
  const expense = useRecord('expenses', id === 'new' ? undefined : id);
  const order = useRecord('purchase-orders', po_id ?? expense?.po_id);
  const locked = Boolean(expense?.pay_run_id);
  const initial = po_id && {
    po_id,
    supplier_id: order?.supplier_id,
    amount: Number(amount) > 0 ? Number(amount) : undefined,
  };
  const form = useRecordForm('expenses', {
    id,
    initial,
    locked,
    only: ['category', 'amount', 'date', 'farm_id', 'supplier_id', 'po_id'],
  });
  const ui = {
    category: { control: SuggestingInput, suggestions: useCategories(), full: true },
    amount: { suffix: company.currency },
    supplier_id: { disabled: Boolean(order) },
    po_id: { hidden: true },
  };
  const title = po_id || order ? t('Supplier payment') : form.isNew ? t('Add expense') : t('Expense');
  const above = locked && (
    <AlertStrip tone="muted" text={t('This expense comes from a paid pay run, so it cannot be changed.')} />
  );
  const summary = po_id && amount ? <Overpayment form={form} balance={Number(amount) || 0} /> : null;
  return <FormScreen form={form} title={title} ui={ui} above={above} summary={summary} />;
}
