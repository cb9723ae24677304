import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatInstant } from '../../../valueobjects/index.js';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { colors, radius, space } from '../theme';

/** Shows a one-time code. The server cannot show it again, so a stray tap outside does not close it. */
export function CodeDialog({ invite: { email, code, expires_at }, timeZone, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('One-time code')} actions={<Button title={t('Done')} onPress={onClose} />}>
      <Text align="center">{t('Give this code to {{email}}. It is shown only now.', { email })}</Text>
      <Text selectable testID="code" variant="figure" tone="main" align="center" style={styles.code}>
        {code}
      </Text>
      <Text tone="muted" align="center">
        {t('They tap “I have a code” on the sign-in screen. It works once, until {{time}}.', {
          time: formatInstant(expires_at, timeZone),
        })}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.lg, borderRadius: radius, backgroundColor: colors.primarySoft, letterSpacing: 2 },
});
