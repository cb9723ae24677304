import { useWindowDimensions } from 'react-native';
// Not by its other name, MD3LightTheme, which Paper's Babel plugin answers with the whole library.
import { DefaultTheme } from 'react-native-paper';
import { colors } from '../utils/colors';

export { colors };

/** What a colour means. `strong` carries white text; `soft` is a ground for `strong` text. Both pass WCAG AA. */
export const tones = {
  main: { strong: colors.primary, soft: colors.primarySoft },
  green: { strong: colors.green, soft: colors.greenSoft },
  red: { strong: colors.red, soft: colors.redSoft },
  amber: { strong: colors.amber, soft: colors.amberSoft },
  muted: { strong: colors.muted, soft: colors.mutedSoft },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = 8;

/** The smallest side of anything that is tapped, in dp. */
export const TARGET = 48;

export const type = {
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
};

const card = {
  backgroundColor: colors.card,
  borderRadius: radius,
  borderWidth: 1,
  borderColor: colors.line,
};

/** A white card on the page. */
export const surface = { ...card, overflow: 'hidden' };

/** The same for a list that fills its place. Any `overflow` of ours, even undefined, would stop it scrolling on a tablet. */
export const listSurface = { ...card, flex: 1 };

/** How many screenfuls of a long list are kept drawn. React Native's 21 makes every change to it slow. */
export const LIST_WINDOW = 5;

export const paperTheme = {
  ...DefaultTheme,
  roundness: radius / 4,
  // Menus and dialogs appear at once: a grader's next tap should never land on something still moving.
  animation: { scale: 0 },
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onStrong,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    surfaceVariant: colors.primarySoft,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.red,
    backdrop: colors.backdrop,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card])),
  },
};

/** `phone` is under 600 dp, `wide` a tablet in landscape; a tablet in portrait is neither. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, phone: width < 600, wide: width >= 1000 };
}
