import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, tones, type } from './theme';

// A browser turns these into classes once, where inline styles are worked out again on every render.
const VARIANTS = StyleSheet.create(type);
const INKS = StyleSheet.create({
  plain: { color: colors.text },
  white: { color: colors.onStrong },
  ...Object.fromEntries(Object.entries(tones).map(([name, { strong }]) => [name, { color: strong }])),
});
const ALIGNMENTS = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });

/** `variant` is a key of the theme's `type`; `tone` a key of its `tones`, or `white`. */
export const Text = memo(function Text({ variant = 'body', tone, align, style, ...props }) {
  return <NativeText style={[VARIANTS[variant], INKS[tone] ?? INKS.plain, ALIGNMENTS[align], style]} {...props} />;
});
