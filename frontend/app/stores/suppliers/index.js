import { useTranslation } from 'react-i18next';
import { List, Screen } from '../../../components';
import { useRecordList } from '../../../hooks/useRecordList';

export default function Suppliers() {
  const { t } = useTranslation();
  return (
    <Screen title={t('Suppliers')} scroll={false} narrow>
      <List
        {...useRecordList('suppliers', '/stores/suppliers')}
        row={({ name, contact }) => ({ title: name, subtitle: contact })}
        icon="business-outline"
        empty={t('Add the suppliers that you buy from.')}
        addTitle={t('Add supplier')}
      />
    </Screen>
  );
}
