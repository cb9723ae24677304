import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { colors, tones, type } from './theme';

/** `variant` is a key of the theme's `type`; `tone` a key of its `tones`, or `white`. */
export const Text = memo(function Text({ variant = 'body', tone, align, style, ...props }) {
  const color = tone === 'white' ? colors.onStrong : (tones[tone]?.strong ?? colors.text);
  return <NativeText style={[type[variant], { color, textAlign: align }, style]} {...props} />;
});
