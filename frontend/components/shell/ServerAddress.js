import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { failureText } from '../../utils/feedback';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field, Input } from '../Input';

/** Where an installed app finds the farm's server. The web app is served by it, and needs no such setting. */
export function ServerAddress({ value, onSave }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value ? null : '');
  const [error, setError] = useState(null);
  if (typed === null)
    return <Button kind="quiet" icon="server-outline" title={value} onPress={() => setTyped(value)} />;

  async function save() {
    // The system would refuse every request, which would look like a lack of signal.
    if (Platform.OS === 'android' && !__DEV__ && /^\s*http:/i.test(typed)) {
      return setError(t('This app needs an address that starts with https://.'));
    }
    try {
      await onSave(typed);
      setError(null);
      setTyped(null);
    } catch (refusal) {
      setError(failureText(refusal));
    }
  }
  const label = t('Server address');
  return (
    <Card>
      <Field label={label} hint={t('Ask your admin for it.')} error={error}>
        <Input
          label={label}
          value={typed}
          onChangeText={setTyped}
          error={error}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Field>
      <Button kind="secondary" title={t('Use this server')} onPress={save} />
    </Card>
  );
}
