import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { colors, space, TARGET, tones, useLayout } from '../theme';

export function Header({ title, onBack, offline }) {
  const { t } = useTranslation();
  const { phone } = useLayout();
  return (
    <View role="banner">
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
        <View style={styles.bar}>
          <View style={styles.side}>
            {onBack && <IconButton icon="arrow-back" label={t('Back')} color={colors.onStrong} onPress={onBack} />}
          </View>
          <Text
            role="heading"
            aria-level={1}
            variant={phone ? 'heading' : 'title'}
            tone="white"
            align="center"
            numberOfLines={phone ? 2 : 1}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.side} />
        </View>
      </SafeAreaView>
      {offline && (
        <View role="status" testID="offline" style={styles.offline}>
          <Icon name="cloud-offline" size={18} color={tones.amber.strong} />
          <Text variant="label" tone="amber" style={styles.words}>
            {t('No connection. Your entries are kept on this tablet.')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.primary },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  side: { width: TARGET },
  title: { flex: 1 },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: tones.amber.soft,
  },
  words: { flexShrink: 1 },
});
