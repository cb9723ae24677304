import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, Screen, Text } from '../components';
import { LanguageSwitch } from '../components/shell/LanguageSwitch';
import { ModuleButtons } from '../components/shell/ModuleButtons';
import { useSession } from '../hooks/useSession';
import { modulesFor } from '../utils/modules';
import { wordFor } from '../utils/words';

export default function Home() {
  const { t } = useTranslation();
  const { role, user, company } = useSession();
  const { own, others } = modulesFor(role);
  return (
    <Screen title={company.name}>
      <ModuleButtons main modules={own} onOpen={router.navigate} />
      <ModuleButtons modules={others} onOpen={router.navigate} />
      <Row style={{ justifyContent: 'space-between' }}>
        <Text tone="muted">
          {user.email} · {t(wordFor(role, 'role'))}
        </Text>
        <LanguageSwitch />
      </Row>
    </Screen>
  );
}
