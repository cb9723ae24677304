import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, space } from './theme';

/** Stands where there is nothing yet, and says what to do next. Children are its buttons. */
export function Empty({ icon = 'file-tray-outline', hint, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} />
      </View>
      <Text tone="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('Loading')} size="large" color={colors.primary} style={styles.empty} />;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  disc: { padding: space.lg, borderRadius: 999, backgroundColor: colors.primarySoft },
  hint: { maxWidth: 460 },
});
