import { useTranslation } from 'react-i18next';
import { toastFailure } from '../../utils/feedback';
import { chooseLanguage, LANGUAGES } from '../../utils/i18n';
import { Chips } from '../Tabs';

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      wrap
      label={t('Language')}
      options={LANGUAGES}
      value={i18n.language}
      onChange={(language) => chooseLanguage(language).catch(toastFailure)}
    />
  );
}
