import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';

export const SessionsButton = memo(function SessionsButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="calendar-outline"
      label={t('All sessions')}
      onPress={() => router.navigate('/grading/sessions')}
    />
  );
});
