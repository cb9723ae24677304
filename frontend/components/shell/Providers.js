import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { Icon } from '../Icon';
import { colors, paperTheme } from '../theme';
import { Feedback } from './Feedback';
import { GestureRoot } from './GestureRoot';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

export function Providers({ children }) {
  return (
    <GestureRoot style={styles.root}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style="light" />
        {/* PaperProvider overwrites the theme's animation scale, so the theme is given again. */}
        <ThemeProvider theme={paperTheme}>
          {children}
          <Feedback />
        </ThemeProvider>
      </PaperProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
