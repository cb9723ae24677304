import { useTranslation } from 'react-i18next';
import { invoiceBalance, invoiceStatus } from '../../valueobjects/index.js';
import { confirm, toastSaved } from '../utils/feedback';
import { invoiceDocument } from '../utils/invoiceDocument';
import { sharePdf } from '../utils/share';
import { useNames } from './useNames';
import { useRecord, useRecordState } from './useRecord';
import { useSession } from './useSession';
import { useToday } from './useToday';
import { useWrites } from './useWrites';

/** One invoice with its order. `share` is there once the invoice has its number and the order is on the tablet. */
export function useInvoice(id) {
  const { t } = useTranslation();
  const { record: invoice, loading } = useRecordState('invoices', id);
  const order = useRecord('orders', invoice?.order_id);
  const { company } = useSession();
  const { nameOf, find } = useNames();
  const today = useToday();
  const writes = useWrites();
  if (!invoice) return { loading };

  async function makeVoid() {
    const agreed = await confirm({
      title: t('Void this invoice?'),
      message: t('It keeps its number and leaves revenue. The order can then be invoiced again.'),
      action: t('Void invoice'),
      danger: true,
    });
    if (agreed) toastSaved(await writes.act('invoices', id, 'void'), t('Invoice voided.'));
  }

  const customer = find('customers', invoice.customer_id);
  const share = () => sharePdf(invoice.number, invoiceDocument({ invoice, order, customer, company, nameOf }));
  return {
    invoice,
    order,
    status: invoiceStatus(invoice, today),
    balance: invoiceBalance(invoice),
    share: invoice.number && order ? share : undefined,
    makeVoid: invoice.status !== 'void' && invoice.paid === 0 ? makeVoid : undefined,
  };
}
