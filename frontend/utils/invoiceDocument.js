import { formatDay, formatMoney, invoiceBalance, pricedLines } from '../../valueobjects/index.js';
import { htmlDocument } from './html';
import i18n from './i18n';
import { cellName } from './stock';

/** The columns of an order's or invoice's priced lines, on screen and on paper. */
export function lineColumns({ currency, nameOf, t }) {
  const format = (amount) => formatMoney(amount, currency);
  return [
    { key: 'variety_id', title: t('Variety and grade'), width: 190, format: (_id, line) => cellName(line, nameOf) },
    { key: 'stems', title: t('Stems'), numeric: true, width: 84 },
    { key: 'price', title: t('Price per stem'), numeric: true, width: 116, format },
    { key: 'amount', title: t('Amount'), numeric: true, width: 150, format },
  ];
}

/** The printed invoice. It goes to buyers and customs abroad, so it is in English whatever the app's language. */
export function invoiceDocument({ invoice, order, customer, company, nameOf }) {
  const t = i18n.getFixedT('en');
  const { number, currency, stems, total } = invoice;
  const money = (amount) => formatMoney(amount, currency);
  return htmlDocument({
    title: t('Commercial invoice'),
    company: company.name,
    language: 'en',
    sections: [
      {
        heading: invoice.status === 'void' ? t('VOID: this invoice is not to be paid') : undefined,
        details: [
          [t('Invoice number'), number],
          [t('Customer'), customer.name],
          [t('Country'), customer.country],
          [t('Issued on'), formatDay(invoice.issued_on)],
          [t('Due on'), formatDay(invoice.due_on)],
          [t('Shipped on'), formatDay(order.shipped_on)],
          [t('Airway bill'), order.awb],
          [t('Carrier'), order.carrier],
        ],
        columns: lineColumns({ currency, nameOf, t }),
        rows: pricedLines(invoice),
        totals: { stems, amount: total },
      },
      {
        details: [
          [t('Total'), money(total)],
          [t('Paid'), money(invoice.paid)],
          [t('Balance due'), money(invoiceBalance(invoice))],
        ],
      },
    ],
  });
}
