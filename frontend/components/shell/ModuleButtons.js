import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, radius, space, surface, useLayout } from '../theme';

const HALF_GAP = space.md / 2;

/** Large icon buttons for `modules`. `main` ones are filled, and share their row out among themselves. */
export function ModuleButtons({ modules, main, onOpen }) {
  const { t } = useTranslation();
  const { phone, wide, height } = useLayout();
  const roomy = !phone && height >= 780;
  const columns = phone ? 2 : wide && !main ? 6 : 4;
  return (
    <View style={styles.grid}>
      {modules.map(({ path, title, icon }) => (
        <View
          key={path}
          style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }, main && styles.grow]}
        >
          <Tap
            label={t(title)}
            onPress={() => onOpen(path)}
            style={[
              styles.button,
              main ? styles.main : styles.other,
              roomy && { minHeight: (main ? 128 : 92) * (wide ? 1 : 1.4) },
            ]}
          >
            <Icon name={icon} size={main ? 38 : 28} color={main ? colors.onStrong : colors.primary} />
            <Text variant={main ? 'title' : 'heading'} tone={main ? 'white' : 'main'} align="center">
              {t(title)}
            </Text>
          </Tap>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  grow: { flexGrow: 1 },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.sm },
  main: { minHeight: 108, borderRadius: radius, backgroundColor: colors.primary },
  other: { ...surface, minHeight: 80 },
});
