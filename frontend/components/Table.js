import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { cellText } from '../utils/columns';
import { Empty } from './Empty';
import { Pager, usePage } from './Pager';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space, TARGET } from './theme';

const SCREENFUL = 12;
const DIGIT_WIDTH = 9;
const TITLE_LETTER_WIDTH = 7.5;

/** A column holds the longest word of its title, and its longest number, since an amount that wraps is misread. */
function withWidth(column, rows) {
  const word = Math.max(...column.title.split(' ').map(({ length }) => length));
  const least = Math.max(column.width ?? (column.numeric ? 96 : 140), word * TITLE_LETTER_WIDTH + space.lg);
  if (!column.numeric || column.render) return { ...column, width: least };
  const longest = Math.max(...rows.map((row) => cellText(column, row).length));
  return { ...column, width: Math.max(least, longest * DIGIT_WIDTH + space.lg) };
}

/** Holds the first column still while the others scroll sideways. Only a browser has sticky positions. */
function usePinning() {
  const [x] = useState(() => new Animated.Value(0));
  if (Platform.OS === 'web') return { pin: styles.sticky };
  return {
    pin: { transform: [{ translateX: x }] },
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
  };
}

function Cell({ column, variant, tone, pin, children }) {
  const { width } = column;
  const Frame = pin ? Animated.View : View;
  return (
    <Frame style={[styles.cell, { width, flexGrow: width }, column.numeric && styles.end, pin]}>
      {typeof children === 'object' ? (
        children
      ) : (
        <Text variant={variant} tone={tone} style={column.numeric && styles.number}>
          {children}
        </Text>
      )}
    </Frame>
  );
}

/**
 * A zebra table that is paged when long. When narrow it scrolls sideways under its first column. Columns are those of
 * `utils/columns`, and may add `width` (the least, in dp), `tone(row)` and `render(row)` for a cell that is more than
 * text. `totals` is one more row, of all pages.
 */
export function Table({ columns, rows, totals, onRowPress, empty, pageSize = 50, testID }) {
  const { t } = useTranslation();
  const page = usePage(rows.length, pageSize);
  // A new table paints its first rows at once, and the rest while the screen already answers.
  const drawn = useDeferredValue(pageSize, SCREENFUL);
  const { pin, onScroll } = usePinning();
  const [room, setRoom] = useState(0);
  if (rows.length === 0) return <Empty hint={empty ?? t('Nothing to show yet.')} />;

  const paged = rows.slice(page.first, page.end);
  const shown = paged.slice(0, drawn);
  const sized = columns.map((column) => withWidth(column, totals ? [...paged, totals] : paged));
  const pinOf = (index, ground) => index === 0 && [styles.first, pin, ground];
  // A column can end exactly at the edge, and then nothing shows that more follow.
  const overflows = room > 0 && sized.reduce((sum, { width }) => sum + width, 0) > room + space.lg;
  const Line = onRowPress ? Tap : View;
  return (
    <View testID={testID} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {overflows && (
        <Text variant="small" tone="muted" align="right" style={[styles.blue, styles.hint]}>
          {t('Swipe sideways for more columns')} ›
        </Text>
      )}
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        onScroll={onScroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={styles.grow}>
          <View style={[styles.row, styles.head, styles.blue]}>
            {sized.map((column, place) => (
              <Cell key={column.key} column={column} pin={pinOf(place, styles.blue)} variant="label" tone="main">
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
              {sized.map((column, place) => (
                <Cell
                  key={column.key}
                  column={column}
                  pin={pinOf(place, index % 2 === 1 && styles.zebra)}
                  tone={column.tone?.(row)}
                >
                  {column.render ? column.render(row) : cellText(column, row)}
                </Cell>
              ))}
            </Line>
          ))}
          {totals && (
            <View testID="totals" style={[styles.row, styles.totals]}>
              {sized.map((column, index) => (
                <Cell key={column.key} column={column} pin={pinOf(index)} variant="heading">
                  {column.key in totals ? cellText(column, totals) : index === 0 && t('Total')}
                </Cell>
              ))}
            </View>
          )}
        </View>
      </Animated.ScrollView>
      <Pager page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  hint: { paddingHorizontal: space.lg, paddingTop: space.xs },
  head: { minHeight: 40 },
  blue: { backgroundColor: colors.primarySoft },
  zebra: { backgroundColor: colors.zebra },
  totals: { borderTopWidth: 2, borderTopColor: colors.primary },
  cell: { alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: space.xs },
  first: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: 0,
    backgroundColor: colors.card,
  },
  sticky: { position: 'sticky', left: 0 },
  end: { alignItems: 'flex-end', paddingLeft: 0, paddingRight: space.lg },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
