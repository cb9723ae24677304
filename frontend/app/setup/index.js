import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { canRead } from '../../../valueobjects/index.js';
import { Card, ListRow, Screen } from '../../components';
import { useNames } from '../../hooks/useNames';
import { useSession } from '../../hooks/useSession';
import { SETUP_LISTS } from '../../utils/setupLists';

export default function Setup() {
  const { t } = useTranslation();
  const { role, company } = useSession();
  const { optionsOf } = useNames();
  const open = (page) => () => router.navigate(`/setup/${page}`);
  return (
    <Screen title={t('Set-up')} narrow>
      <Card flush>
        {Object.entries(SETUP_LISTS).map(([list, { icon, title, about }]) => (
          <ListRow
            key={list}
            icon={icon}
            title={t(title)}
            subtitle={t(about)}
            value={optionsOf(list).length}
            onPress={open(list)}
          />
        ))}
      </Card>
      <Card flush>
        {canRead(role, 'users') && (
          <ListRow
            icon="people-outline"
            title={t('Users')}
            subtitle={t('Invitations, roles and forgotten passwords')}
            onPress={open('users')}
          />
        )}
        <ListRow
          icon="business-outline"
          title={t('Company')}
          subtitle={`${company.name} · ${company.currency}`}
          onPress={open('company')}
        />
      </Card>
    </Screen>
  );
}
