import { useTranslation } from 'react-i18next';
import { Column, PendingMark, Row, space, Table, Tag, Text, useLayout } from '..';
import { formatNumber } from '../../../valueobjects/index.js';
import { ageText } from '../../utils/stock';

const dashForZero = (stems) => stems || '–';

function Age({ cell: { age, old } }) {
  const { t } = useTranslation();
  if (age === null) return <Text tone="muted">–</Text>;
  return (
    <Row gap={space.xs}>
      <Text tone={old ? 'amber' : undefined}>{ageText(age)}</Text>
      {old > 0 && <Tag tone="amber" label={t('{{stems}} old', { stems: formatNumber(old) })} />}
    </Row>
  );
}

/** A phone has no room for every column, so what needs attention stands under the name. */
function Name({ cell, compact }) {
  const { t } = useTranslation();
  return (
    <Column gap={2}>
      <Row gap={space.xs}>
        <Text variant="strong">{cell.name}</Text>
        {cell.pending && <PendingMark />}
      </Row>
      {compact && cell.short > 0 && (
        <Tag tone="red" label={t('Short by {{stems}}', { stems: formatNumber(cell.short) })} />
      )}
      {compact && cell.old > 0 && <Age cell={cell} />}
    </Column>
  );
}

export function StockTable({ cells, totals, onOpen, empty }) {
  const { t } = useTranslation();
  const { phone, wide } = useLayout();
  const stems = (key, title, more) => ({ key, title, numeric: true, width: 92, ...more });
  const columns = [
    {
      key: 'name',
      title: t('Variety and grade'),
      width: phone ? 170 : 204,
      render: (cell) => <Name cell={cell} compact={phone} />,
    },
    !phone && { key: 'age', title: t('Oldest'), width: wide ? 150 : 100, render: (cell) => <Age cell={cell} /> },
    stems('on_hand', t('On hand'), { tone: ({ on_hand }) => (on_hand < 0 ? 'red' : undefined) }),
    !phone && stems('allocated', t('Allocated'), { format: dashForZero }),
    stems('available', t('Available'), { tone: ({ available }) => (available ? 'green' : 'muted') }),
    !phone && stems('short', t('Short'), { format: dashForZero, tone: ({ short }) => (short ? 'red' : undefined) }),
    !phone &&
      stems('requested', t('Requested, 7 days'), {
        width: 96,
        format: dashForZero,
        tone: ({ requested, available }) => (requested > available ? 'amber' : undefined),
      }),
  ];
  return <Table columns={columns.filter(Boolean)} rows={cells} totals={totals} onRowPress={onOpen} empty={empty} />;
}
