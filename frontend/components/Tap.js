import { Pressable } from 'react-native';
import { TARGET } from './theme';

/** Anything that is tapped: large enough for a glove, and dimmed while it is pressed. */
export function Tap({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [{ minHeight: TARGET, minWidth: TARGET }, style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
