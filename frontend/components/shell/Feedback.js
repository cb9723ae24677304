import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { feedback } from '../../utils/feedback';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Grid } from '../Layout';
import { Text } from '../Text';
import { colors, space } from '../theme';

const TOAST_MS = 3000;

function Question({ title, message, action, cancel, danger, answer }) {
  const { t } = useTranslation();
  const buttons = (
    <Grid min={140}>
      <Button kind="secondary" title={cancel ?? t('Cancel')} onPress={() => answer(false)} />
      <Button kind={danger ? 'red' : 'green'} title={action} onPress={() => answer(true)} />
    </Grid>
  );
  return (
    <Dialog title={title} width={480} onClose={() => answer(false)} actions={buttons}>
      {message ? <Text align="center">{message}</Text> : null}
    </Dialog>
  );
}

/** It lies over the header's title, the one place where it hides nothing that is tapped or typed. */
function Toast({ toast }) {
  const { top } = useSafeAreaInsets();
  const passing = toast.tone === 'green';
  useEffect(() => {
    if (!passing) return undefined;
    const timer = setTimeout(feedback.hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, passing]);
  return (
    <Portal>
      <View
        testID="toast"
        pointerEvents={passing ? 'none' : 'box-none'}
        style={[styles.place, { top: top + space.xs }]}
      >
        <AlertStrip {...toast} onDismiss={passing ? undefined : feedback.hideToast} style={styles.toast} />
      </View>
    </Portal>
  );
}

/** Draws what `confirm` and `toast` ask for. */
export function Feedback() {
  const { question, toast } = useSyncExternalStore(feedback.subscribe, feedback.read);
  return (
    <>
      {question && <Question {...question} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 56, right: 56, alignItems: 'center' },
  toast: { width: '100%', maxWidth: 600, boxShadow: `0 2px 8px ${colors.backdrop}` },
});
