import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Empty } from '../Empty';
import { Text } from '../Text';

/** What expo-router shows instead of a blank page when a screen throws. */
export function ErrorBoundary({ error, retry }) {
  const { t } = useTranslation();
  return (
    <Empty icon="alert-circle-outline" hint={t('This screen could not be shown. Your saved entries are safe.')}>
      <Text testID="crash" variant="small" tone="muted">
        {error.message}
      </Text>
      <Button title={t('Try again')} onPress={retry} />
    </Empty>
  );
}
