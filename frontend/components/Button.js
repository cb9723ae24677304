import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { toastFailure } from '../utils/feedback';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, radius, space } from './theme';

const filled = (color) => ({ ground: color, edge: color, ink: colors.onStrong });
const outlined = (color) => ({ ground: colors.card, edge: color, ink: color });

const KINDS = {
  main: filled(colors.primary),
  green: filled(colors.green),
  red: filled(colors.red),
  secondary: outlined(colors.primary),
  danger: outlined(colors.red),
  quiet: { ground: 'transparent', edge: 'transparent', ink: colors.primary },
};
const DISABLED = { ground: colors.mutedSoft, edge: colors.mutedSoft, ink: colors.muted };

/** Ignores taps while the promise of the last one is unsettled, and shows what that promise throws. */
function useSinglePress(onPress) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press() {
    if (running.current) return;
    const work = onPress();
    if (!work?.then) return;
    running.current = true;
    setBusy(true);
    await work.catch(toastFailure);
    running.current = false;
    setBusy(false);
  }
  return [press, busy];
}

/** `kind`: main, secondary, green, red, danger (outlined red) or quiet. `onPress` may be async. */
export function Button({ title, icon, kind = 'main', large, disabled, loading, onPress, style, ...props }) {
  const [press, pressing] = useSinglePress(onPress);
  const busy = pressing || loading;
  const { ground, edge, ink } = disabled ? DISABLED : KINDS[kind];
  return (
    <Tap
      label={title}
      disabled={disabled || loading}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, large && styles.large, { backgroundColor: ground, borderColor: edge }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={large ? 'title' : 'heading'} align="center" style={[styles.title, { color: ink }]}>
        {title}
      </Text>
    </Tap>
  );
}

export function IconButton({ icon, label, color, disabled, onPress, style }) {
  const [press] = useSinglePress(onPress);
  return (
    <Tap label={label} disabled={disabled} repeats onPress={press} style={[styles.icon, style]}>
      <Icon name={icon} size={26} color={disabled ? colors.line : color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 1.5,
  },
  large: { minHeight: 64 },
  title: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
