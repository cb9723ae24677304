import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { credentials } from '../../valueobjects/index.js';
import { AlertStrip, Button, Grid } from '../components';
import { ServerAddress } from '../components/shell/ServerAddress';
import { Welcome } from '../components/shell/Welcome';
import { useSession } from '../hooks/useSession';
import { useTypedForm } from '../hooks/useTypedForm';

const UI = { password: { input: { autoComplete: 'current-password' } } };

export default function SignIn() {
  const { t } = useTranslation();
  const { signIn, expired, serverUrl, setServerUrl } = useSession();
  const form = useTypedForm({ fields: credentials.fields, send: signIn, submitOnEnter: true });
  const ended = <AlertStrip tone="amber" text={t('Sign in again to carry on. Your unsent entries are kept.')} />;
  return (
    <Welcome title={t('Sign in')} submitTitle={t('Sign in')} form={form} ui={UI} above={expired && ended}>
      <Grid min={220}>
        <Button
          kind="secondary"
          icon="key-outline"
          title={t('I have a code')}
          onPress={() => router.navigate('/accept')}
        />
        <Button
          kind="secondary"
          icon="business-outline"
          title={t('New company')}
          onPress={() => router.navigate('/register')}
        />
      </Grid>
      {Platform.OS !== 'web' && <ServerAddress value={serverUrl} onSave={setServerUrl} />}
    </Welcome>
  );
}
