import { useTranslation } from 'react-i18next';
import { List, Screen } from '../../components';
import { useRecordList } from '../../hooks/useRecordList';
import { dotted } from '../../utils/words';

export default function CustomersRoute() {
  const { t } = useTranslation();
  const list = useRecordList('customers', '/customers');
  const termsOf = (days) => (days ? t('{{days}}-day terms', { days }) : t('Pays on invoice'));
  const row = ({ name, country, currency, terms_days }) => ({
    title: name,
    subtitle: dotted(country, currency, termsOf(terms_days)),
  });
  return (
    <Screen title={t('Customers')} scroll={false} narrow>
      <List
        {...list}
        row={row}
        icon="people"
        empty={t('No customers yet. Add the first one to take an order.')}
        addTitle={t('Add customer')}
      />
    </Screen>
  );
}
