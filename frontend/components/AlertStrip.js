import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, TARGET, tones } from './theme';

const ICONS = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
  main: 'information-circle',
  muted: 'lock-closed',
};

/** Something that the user must know, red unless told. With `onPress` it leads to the cure. */
export function AlertStrip({ text, tone = 'red', icon = ICONS[tone], onPress, onDismiss, children, style }) {
  const { t } = useTranslation();
  const { strong, soft } = tones[tone];
  const Frame = onPress ? Tap : View;
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.strip, { backgroundColor: soft, borderColor: `${strong}55` }, style]}
    >
      <Frame onPress={onPress} style={styles.body}>
        <Icon name={icon} size={24} color={strong} />
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {text}
          </Text>
          {children}
        </View>
        {onPress && <Icon name="chevron-forward" color={strong} />}
      </Frame>
      {onDismiss && <IconButton icon="close" label={t('Dismiss')} color={strong} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: radius, borderWidth: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.xs },
});
