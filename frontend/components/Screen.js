import { useNavigation } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space, useLayout } from './theme';

/**
 * The frame of every page. `scroll={false}` is for a page that holds its own list; `narrow` centres a form;
 * `actions` are buttons that stay in sight under the content.
 */
export function Screen({ title, scroll = true, narrow, actions, children }) {
  const { phone } = useLayout();
  const headerHeight = useHeaderHeight();
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const column = [styles.column, narrow && styles.narrow, { padding: phone ? space.md : space.lg }];
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      {/* Android draws edge to edge and no longer resizes the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={column}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {actions ? <View style={[column, styles.actions]}>{actions}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 1440, alignSelf: 'center', gap: space.md },
  narrow: { maxWidth: 860 },
  actions: { paddingTop: space.sm, paddingBottom: space.md },
});
