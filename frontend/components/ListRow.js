import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { PendingMark, StatusTag } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space, useLayout } from './theme';

/**
 * A two-line row. `value` stands at its right, `tags` beside its title, and `right` holds a control of its own.
 * On a phone the subtitle runs under the value, which would leave it no room.
 */
export function ListRow({ icon, title, subtitle, value, status, pending, tags, right, onPress }) {
  const { phone } = useLayout();
  const Frame = onPress ? Tap : View;
  const amount = value !== undefined && (
    <Text variant="strong" style={styles.value}>
      {value}
    </Text>
  );
  return (
    <View testID="row" style={styles.line}>
      <Frame onPress={onPress} style={[styles.row, phone && styles.tight]}>
        {icon && <Icon name={icon} size={26} />}
        <View style={styles.words}>
          <View style={styles.top}>
            <Row gap={space.sm} style={styles.head}>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              {status && <StatusTag status={status} />}
              {tags}
              {pending && <PendingMark />}
            </Row>
            {phone && amount}
          </View>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {!phone && amount}
        {onPress && <Icon name="chevron-forward" color={colors.muted} />}
      </Frame>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.line },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
  tight: { gap: space.sm, paddingHorizontal: space.md },
  top: { flexDirection: 'row', gap: space.sm },
  head: { flex: 1, rowGap: 2 },
  title: { flexShrink: 1 },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  right: { paddingRight: space.sm },
});
