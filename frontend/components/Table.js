import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cellText } from '../utils/columns';
import { Empty } from './Empty';
import { Pager, usePage } from './Pager';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space, TARGET } from './theme';

const SCREENFUL = 12;

const widthOf = (column) => column.width ?? (column.numeric ? 96 : 140);

function Cell({ column, variant, tone, children }) {
  const width = widthOf(column);
  return (
    <View style={[styles.cell, { width, flexGrow: width }, column.numeric && styles.end]}>
      {typeof children === 'object' ? (
        children
      ) : (
        <Text variant={variant} tone={tone} style={column.numeric && styles.number}>
          {children}
        </Text>
      )}
    </View>
  );
}

/**
 * A zebra table that is paged when long and scrolls sideways when narrow. Columns are those of `utils/columns`, and
 * may add `width` (the least, in dp), `tone(row)` and `render(row)` for a cell that is more than text.
 * `totals` is one more row, of all pages.
 */
export function Table({ columns, rows, totals, onRowPress, empty, pageSize = 50, testID }) {
  const { t } = useTranslation();
  const page = usePage(rows.length, pageSize);
  // A new table paints its first rows at once, and the rest while the screen already answers.
  const drawn = useDeferredValue(pageSize, SCREENFUL);
  if (rows.length === 0) return <Empty hint={empty ?? t('Nothing to show yet.')} />;

  const shown = rows.slice(page.first, page.end).slice(0, drawn);
  const Line = onRowPress ? Tap : View;
  return (
    <View testID={testID}>
      <ScrollView horizontal tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={[styles.row, styles.head]}>
            {columns.map((column) => (
              <Cell key={column.key} column={column} variant="label" tone="main">
                {column.title}
              </Cell>
            ))}
          </View>
          {shown.map((row, index) => (
            <Line
              key={row.id ?? page.first + index}
              testID="row"
              onPress={onRowPress && (() => onRowPress(row))}
              style={[styles.row, index % 2 === 1 && styles.zebra]}
            >
              {columns.map((column) => (
                <Cell key={column.key} column={column} tone={column.tone?.(row)}>
                  {column.render ? column.render(row) : cellText(column, row)}
                </Cell>
              ))}
            </Line>
          ))}
          {totals && (
            <View testID="totals" style={[styles.row, styles.totals]}>
              {columns.map((column, index) => (
                <Cell key={column.key} column={column} variant="heading">
                  {column.key in totals ? cellText(column, totals) : index === 0 && t('Total')}
                </Cell>
              ))}
            </View>
          )}
        </View>
      </ScrollView>
      <Pager page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingHorizontal: space.sm },
  head: { minHeight: 40, backgroundColor: colors.primarySoft },
  zebra: { backgroundColor: colors.zebra },
  totals: { borderTopWidth: 2, borderTopColor: colors.primary },
  cell: { alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: space.xs },
  end: { alignItems: 'flex-end', paddingLeft: 0, paddingRight: space.lg },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
