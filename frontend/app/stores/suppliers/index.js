import { useTranslation } from 'react-i18next';
import { List } from '../../../components';
import { StoresScreen } from '../../../components/stores/StoresScreen';
import { useRecordList } from '../../../hooks/useRecordList';

export default function Suppliers() {
  const { t } = useTranslation();
  return (
    <StoresScreen path="/stores/suppliers">
      <List
        {...useRecordList('suppliers', '/stores/suppliers')}
        row={({ name, contact }) => ({ title: name, subtitle: contact })}
        icon="business-outline"
        empty={t('Add the suppliers that you buy from.')}
        addTitle={t('Add supplier')}
      />
    </StoresScreen>
  );
}
