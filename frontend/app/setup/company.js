import { useTranslation } from 'react-i18next';
import { COUNTRIES } from '../../../valueobjects/index.js';
import { Card, Details, FormScreen } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSession } from '../../hooks/useSession';

export default function Company() {
  const { t } = useTranslation();
  const { company } = useSession();
  const form = useRecordForm('company', { id: company.id });
  const ui = {
    name: { full: true },
    time_zone: { hint: t('It decides when the farm’s day begins.') },
    max_age_days: { hint: t('Graded stems older than this raise an alert.') },
  };
  return (
    <FormScreen form={form} title={t('Company')} ui={ui}>
      <Card>
        <Details
          rows={[
            [t('Country'), t(COUNTRIES[company.country]?.name ?? company.country)],
            [t('Currency'), company.currency],
          ]}
        />
      </Card>
    </FormScreen>
  );
}
