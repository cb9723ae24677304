import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Grid } from '../../../components';
import { CodeDialog } from '../../../components/setup/CodeDialog';
import { useApi } from '../../../hooks/useApi';
import { useRecordForm } from '../../../hooks/useRecordForm';

const UI = { role: { chips: true, full: true } };

export default function User() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const api = useApi();
  const form = useRecordForm('users', { id });
  const [invite, setInvite] = useState(null);
  const email = form.record?.email;

  const reset = async () => setInvite({ email, ...(await api.invite({ email })) });
  const remove = () =>
    form.remove({
      title: t('Remove this user?'),
      message: t('{{email}} can no longer sign in. What they recorded stays.', { email }),
      action: t('Remove user'),
    });
  return (
    <FormScreen form={form} title={email ?? t('Users')} ui={UI} removable={false}>
      <Grid min={220}>
        <Button kind="secondary" icon="key-outline" title={t('Reset password')} onPress={reset} />
        <Button kind="danger" icon="person-remove-outline" title={t('Remove user')} onPress={remove} />
      </Grid>
      {invite && <CodeDialog invite={invite} timeZone={form.timeZone} onClose={() => setInvite(null)} />}
    </FormScreen>
  );
}
