import { invoiceNumber, latestOf, withPayment } from '../../valueobjects/index.js';
import { RecordsService } from './records.service.js';

export class InvoicesService {
  /** The number is taken under the company's lock, in the invoice's own draft, so there is no gap or repeat. */
  static async issue(write) {
    const { work, input } = write;
    const order = work.peek('orders', input.order_id);
    await work.load('customers', [order.customer_id]);
    const invoice = await RecordsService.save(write);
    const last_number = ((await work.get('numberings', 'invoices'))?.last_number ?? 0) + 1;
    work.put('numberings', { id: 'invoices', last_number });
    work.put('orders', { ...order, invoice_id: invoice.id });
    return work.put('invoices', { ...invoice, number: invoiceNumber(last_number) });
  }

  static async void(write) {
    const { work } = write;
    const invoice = await RecordsService.save(write);
    work.put('orders', { ...work.peek('orders', invoice.order_id), invoice_id: null });
    return invoice;
  }

  static async savePayment(write) {
    const { work, current } = write;
    const payment = await RecordsService.save(write);
    const pay = ({ invoice_id, date }, amount) =>
      work.put('invoices', withPayment(work.peek('invoices', invoice_id), amount, date));
    if (current) {
      const siblings = await work.find('payments', { where: { invoice_id: current.invoice_id } });
      const others = siblings.filter(({ id }) => id !== current.id);
      const last_paid_on = latestOf(...others.map(({ date }) => date));
      work.put('invoices', { ...pay(current, -current.amount), last_paid_on });
      // An invoice that owes again returns to the tablets, which have dropped its other payments.
      for (const other of others) work.put('payments', other);
    }
    if (payment) pay(payment, payment.amount);
    return payment;
  }
}
