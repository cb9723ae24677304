import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { isSecondTap } from '../utils/secondTap';
import { TitleBar } from './Card';
import { radius, space, useLayout } from './theme';

/**
 * A card over the page, shown for as long as it is rendered. `actions` stay in sight under the content.
 * It is drawn outside the screen, so call navigation hooks in the screen and pass their results in.
 */
export function Dialog({ title, tone, onClose, actions, scroll = true, width = 560, children }) {
  const layout = useLayout();
  // The second half of the double tap that opened it lands on the backdrop.
  const dismiss = (press) => isSecondTap(press?.nativeEvent ?? {}) || onClose?.();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" pointerEvents="box-none" style={styles.fill}>
        <View pointerEvents="box-none" style={styles.fill}>
          <PaperDialog
            visible
            onDismiss={dismiss}
            style={[styles.dialog, { width: Math.min(width, layout.width - space.xl) }]}
          >
            <View role="dialog" aria-label={title} style={styles.frame}>
              <TitleBar title={title} tone={tone} />
              {scroll ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.body, styles.shrink]}>{children}</View>
              )}
              {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  dialog: { alignSelf: 'center', maxHeight: '92%', marginHorizontal: 0, marginVertical: 0, borderRadius: radius },
  // Paper gives a dialog's first child a top margin, which the title bar must not have.
  frame: { marginTop: 0, flexShrink: 1, borderRadius: radius, overflow: 'hidden' },
  body: { padding: space.lg, gap: space.md },
  actions: { padding: space.lg, paddingTop: space.xs },
});
