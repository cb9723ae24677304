import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../Screen';
import { Tabs } from '../Tabs';

/** The frame of the three lists of Stores. Each has its own `path`, so that a form can return to it. */
export function StoresScreen({ path, children }) {
  const { t } = useTranslation();
  const tabs = [
    { value: '/stores', label: t('Items') },
    { value: '/stores/purchases', label: t('Purchase orders') },
    { value: '/stores/suppliers', label: t('Suppliers') },
  ];
  return (
    <Screen title={t('Stores')} scroll={false} narrow>
      <Tabs options={tabs} value={path} onChange={(next) => next !== path && router.replace(next)} />
      {children}
    </Screen>
  );
}
