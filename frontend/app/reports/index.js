import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { canReadReport } from '../../../valueobjects/index.js';
import { Card, ListRow, Screen } from '../../components';
import { useSession } from '../../hooks/useSession';
import { REPORT_PRESENTATIONS } from '../../utils/reportPresentations';

export default function Reports() {
  const { t } = useTranslation();
  const { role } = useSession();
  return (
    <Screen title={t('Reports')} narrow>
      <Card flush>
        {Object.entries(REPORT_PRESENTATIONS)
          .filter(([name]) => canReadReport(role, name))
          .map(([name, { icon, title, about }]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(title)}
              subtitle={t(about)}
              onPress={() => router.navigate(`/reports/${name}`)}
            />
          ))}
      </Card>
    </Screen>
  );
}
