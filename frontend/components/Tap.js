import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../utils/secondTap';
import { TARGET } from './theme';

let lastPressed;

/**
 * Anything that is tapped: large enough for a glove, and dimmed while it is pressed. A double tap counts once, also
 * when its first half has put another control under the finger. A key that `repeats` takes both.
 */
export function Tap({ label, role = 'button', style, repeats, onPress, ...props }) {
  const id = useId();

  function press(event) {
    if (isSecondTap(event?.nativeEvent ?? {}) && !(repeats && lastPressed === id)) return;
    lastPressed = id;
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
