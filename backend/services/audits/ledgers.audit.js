import { Op } from 'sequelize';
import { INPUT_STOCK_SOURCES, inputChanges, plus, withPayment, withStock } from '../../../valueobjects/index.js';

async function sumsBy(books, name, key, amount, where) {
  return new Map((await books.sums(name, { by: [key], of: [amount], where })).map((row) => [row[key], row[amount]]));
}

/** An item's stock, and the sum of its moves, against what was received, applied, issued and adjusted. */
export async function auditItems(books, compare) {
  const posted = new Map();
  for (const name of INPUT_STOCK_SOURCES) {
    for await (const { records } of books.pages(name)) {
      // A move with a `ref_id` only repeats what its purchase order or application posts.
      for (const record of records.filter(({ ref_id }) => !ref_id)) {
        for (const { item_id, qty } of inputChanges(name, null, record)) {
          posted.set(item_id, plus(posted.get(item_id) ?? 0, qty));
        }
      }
    }
  }
  const moved = await sumsBy(books, 'stock-moves', 'item_id', 'qty');
  for (const item of await books.find('items')) {
    const { stock, low } = withStock(item, posted.get(item.id) ?? 0);
    compare('items', item.id, { ...item, moved: moved.get(item.id) ?? 0 }, { stock, low, moved: stock });
  }
}

export async function auditInvoices(books, compare) {
  for await (const { records, ids } of books.pages('invoices')) {
    const payments = await sumsBy(books, 'payments', 'invoice_id', 'amount', { invoice_id: ids });
    for (const invoice of records) {
      const { paid, status } = withPayment({ ...invoice, paid: 0 }, payments.get(invoice.id) ?? 0, invoice.issued_on);
      compare('invoices', invoice.id, invoice, { paid, status });
    }
  }
}

export async function auditOrders(books, compare) {
  for await (const { records, ids } of books.pages('orders')) {
    const invoices = await books.find('invoices', {
      attributes: ['id', 'order_id'],
      where: { order_id: ids, status: { [Op.ne]: 'void' } },
    });
    for (const order of records) {
      // Two live invoices for one order match no stored id.
      const live = invoices.filter(({ order_id }) => order_id === order.id).map(({ id }) => id);
      compare('orders', order.id, order, { invoice_id: live.join(' and ') || null });
    }
  }
}
