import { useTranslation } from 'react-i18next';
import { Card, ListRow, Table, Tag, useLayout } from '..';
import { formatMoney, formatNumber, sumStems } from '../../../valueobjects/index.js';
import { lineColumns } from '../../utils/invoiceDocument';
import { cellName, stemsText } from '../../utils/stock';

/** What a line's cell has for its order. A shortage is red once the stems are promised, and amber before. */
export function SupplyTag({ supply: { available, short }, promised }) {
  const { t } = useTranslation();
  const figures = { stems: formatNumber(available), short: formatNumber(short) };
  if (!short) return <Tag tone="green" label={t('{{stems}} available', figures)} />;
  return <Tag tone={promised ? 'red' : 'amber'} label={t('{{stems}} available, short by {{short}}', figures)} />;
}

/** The priced lines of an order or invoice. Those that carry `available` show it. */
export function OrderLines({ lines, currency, total, promised, nameOf, onOpen }) {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const stems = sumStems(lines);
  const supplyOf = (line) => line.available !== undefined && <SupplyTag supply={line} promised={promised} />;

  if (phone) {
    return (
      <Card title={t('Lines')} flush>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={cellName(line, nameOf)}
            subtitle={`${stemsText(line.stems)} × ${formatMoney(line.price, currency)}`}
            value={formatMoney(line.amount, currency)}
            tags={supplyOf(line)}
            onPress={onOpen && (() => onOpen(line))}
          />
        ))}
        <ListRow title={t('Total')} subtitle={stemsText(stems)} value={formatMoney(total, currency)} />
      </Card>
    );
  }
  const [name, ...figures] = lineColumns({ currency, nameOf, t });
  const stock = supplyOf(lines[0]) ? [{ key: 'supply', title: t('Stock'), width: 190, render: supplyOf }] : [];
  return (
    <Card title={t('Lines')} flush>
      <Table
        columns={[name, ...stock, ...figures]}
        rows={lines}
        totals={{ stems, amount: total }}
        onRowPress={onOpen}
      />
    </Card>
  );
}
