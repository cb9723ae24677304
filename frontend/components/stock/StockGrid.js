import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, radius, Row, space, Table, Tap, Text, tones } from '..';
import { formatNumber, groupBy } from '../../../valueobjects/index.js';
import { stockTotals } from '../../utils/stock';

function GridCell({ cell, onOpen }) {
  const { t } = useTranslation();
  const { name, available, short, old, pending } = cell;
  const warning = short
    ? { tone: 'red', text: t('Short by {{stems}}', { stems: formatNumber(short) }) }
    : old > 0 && { tone: 'amber', text: t('{{stems}} old', { stems: formatNumber(old) }) };
  const figure = t('{{stems}} available', { stems: formatNumber(available) });
  return (
    <Tap
      label={[name, figure, warning?.text, pending && t('Pending')].filter(Boolean).join(', ')}
      onPress={() => onOpen(cell)}
      style={[styles.cell, warning && { backgroundColor: tones[warning.tone].soft }]}
    >
      <Row gap={space.xs}>
        {pending && <Icon name="time-outline" size={16} color={tones.amber.strong} />}
        <Text variant="strong" tone={available ? undefined : 'muted'}>
          {formatNumber(available)}
        </Text>
      </Row>
      {warning && (
        <Text variant="small" tone={warning.tone} align="right">
          {warning.text}
        </Text>
      )}
    </Tap>
  );
}

/** What can be sold, with a row for each variety and a column for each of `grades` (picker options). */
export function StockGrid({ cells, grades, onOpen, empty }) {
  const { t } = useTranslation();
  const rows = [...groupBy(cells, ({ variety_id }) => variety_id)].map(([id, own]) => ({
    id,
    own,
    variety: own[0].variety,
    available: stockTotals(own).available,
  }));
  const columns = [
    { key: 'variety', title: t('Stems available'), width: 120 },
    ...grades.map(({ value, label }) => ({
      key: value,
      title: label,
      numeric: true,
      width: 88,
      render({ own }) {
        const cell = own.find(({ grade_id }) => grade_id === value);
        return cell ? <GridCell cell={cell} onOpen={onOpen} /> : '–';
      },
    })),
    { key: 'available', title: t('Total'), numeric: true },
  ];
  const availableIn = (gradeId) => stockTotals(cells.filter(({ grade_id }) => grade_id === gradeId)).available;
  const totals = {
    ...Object.fromEntries(grades.map(({ value }) => [value, availableIn(value)])),
    available: stockTotals(cells).available,
  };
  return <Table columns={columns} rows={rows} totals={totals} empty={empty} pageSize={100} />;
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius,
  },
});
