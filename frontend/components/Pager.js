import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { colors, space } from './theme';

/** Which of `count` things are on show: from `first` up to but not including `end`. `show(index)` turns to one. */
export function usePage(count, size) {
  const [wanted, show] = useState(0);
  const first = Math.floor(Math.max(0, Math.min(wanted, count - 1)) / size) * size;
  return { first, end: Math.min(first + size, count), count, size, show };
}

/** Turns the `page` of `usePage`, if there is more than one. */
export function Pager({ page: { first, end, count, size, show } }) {
  const { t } = useTranslation();
  if (count <= size) return null;
  return (
    <View style={styles.pager}>
      <Text tone="muted">{t('{{first}}–{{last}} of {{all}}', { first: first + 1, last: end, all: count })}</Text>
      <IconButton
        icon="chevron-back"
        label={t('Previous page')}
        disabled={first === 0}
        onPress={() => show(first - size)}
      />
      <IconButton icon="chevron-forward" label={t('Next page')} disabled={end === count} onPress={() => show(end)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
