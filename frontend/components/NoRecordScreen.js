import { useTranslation } from 'react-i18next';
import { Empty, Loading } from './Empty';
import { Screen } from './Screen';

/** Stands in for the page of a record that `useRecordState` has not found, or not yet. */
export function NoRecordScreen({ title, loading }) {
  const { t } = useTranslation();
  const hint = t('This record is not on this tablet. It was deleted, or it needs a connection.');
  return <Screen title={title}>{loading ? <Loading /> : <Empty icon="help-outline" hint={hint} />}</Screen>;
}
