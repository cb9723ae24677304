import { useTranslation } from 'react-i18next';
import { acceptance } from '../../valueobjects/index.js';
import { Text } from '../components';
import { Welcome } from '../components/shell/Welcome';
import { useSession } from '../hooks/useSession';
import { useTypedForm } from '../hooks/useTypedForm';

export default function Accept() {
  const { t } = useTranslation();
  const { accept } = useSession();
  const form = useTypedForm({ fields: acceptance.fields, send: accept, submitOnEnter: true });
  const ui = {
    code: { input: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' } },
    password: { label: t('New password'), hint: t('At least 8 characters.'), input: { autoComplete: 'new-password' } },
  };
  const about = (
    <Text tone="muted">
      {t('Your admin gives you a code to join the company, or when you have forgotten your password.')}
    </Text>
  );
  return (
    <Welcome title={t('Use a code')} submitTitle={t('Set password and sign in')} form={form} ui={ui} above={about} />
  );
}
