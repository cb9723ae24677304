import { router } from 'expo-router';
import { lineAmount, plusDays, RESOURCES } from '../../valueobjects/index.js';
import { cleanValue } from '../utils/formValues';
import { useRecordForm } from './useRecordForm';
import { useSession } from './useSession';
import { useFormInput } from './useTypedForm';

const FIELDS = RESOURCES.invoices.fields;

/** The form that invoices an order. `dueOn` and `revenue` are undefined until they can be worked out. */
export function useInvoiceForm(order) {
  const { company } = useSession();
  const form = useRecordForm('invoices', {
    initial: { order_id: order.id },
    only: ['order_id', 'issued_on', ...(order.currency === company.currency ? [] : ['rate'])],
    onSaved: ({ record }) => router.replace(`/invoices/${record.id}`),
  });
  const input = useFormInput(form);
  const rate = cleanValue(FIELDS.rate, input.rate);
  const issuedOn = cleanValue(FIELDS.issued_on, input.issued_on);
  const customer = form.find('customers', order.customer_id);
  return {
    form,
    customer,
    dueOn: issuedOn && customer && plusDays(issuedOn, customer.terms_days),
    revenue: rate && lineAmount(order.total, rate, company.currency),
  };
}
