import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AlertStrip,
  Button,
  Card,
  Column,
  Empty,
  Figure,
  Grid,
  Row,
  Screen,
  Split,
  Text,
  useLayout,
} from '../components';
import { FirstSteps } from '../components/home/FirstSteps';
import { LanguageSwitch } from '../components/shell/LanguageSwitch';
import { ModuleButtons } from '../components/shell/ModuleButtons';
import { useDashboard } from '../hooks/useDashboard';
import { useFirstRun } from '../hooks/useFirstRun';
import { useHomeAlerts } from '../hooks/useHomeAlerts';
import { useSession } from '../hooks/useSession';
import { useSyncState } from '../hooks/useSyncState';
import { modulesFor } from '../utils/modules';
import { wordFor } from '../utils/words';

// Home stays mounted under every other screen. Each part follows its own data, so a count renders no buttons again.

function Alerts() {
  const alerts = useHomeAlerts().map(({ text, path }) => (
    <AlertStrip key={path} text={text} onPress={() => router.navigate(path)} style={styles.alert} />
  ));
  return alerts.length > 0 && <Grid min={360}>{alerts}</Grid>;
}

function Cards({ besideSteps }) {
  const { ready } = useSyncState();
  const { phone, wide } = useLayout();
  const [core, farm] = useDashboard();
  const figure = ({ path, value, ...card }) => (
    <Figure key={path} {...card} value={ready ? value : null} onPress={() => router.navigate(path)} />
  );
  if (phone) return <Grid>{[...core, ...farm].map(figure)}</Grid>;
  return (
    <Column>
      <Grid min={besideSteps && wide ? 220 : 170}>{core.map(figure)}</Grid>
      <Grid>{farm.map(figure)}</Grid>
    </Column>
  );
}

function Overview() {
  const { t } = useTranslation();
  const { needsFarm, canAddFarm, steps } = useFirstRun();
  return (
    <Split>
      {needsFarm && (
        <Card title={t('Set up your first farm')}>
          <Empty icon="home-outline" hint={t('Blocks and grading sessions belong to a farm. An admin adds it.')}>
            {canAddFarm && (
              <Button icon="add" title={t('Add farm')} onPress={() => router.navigate('/setup/farms/new')} />
            )}
          </Empty>
        </Card>
      )}
      {steps.length > 0 && <FirstSteps steps={steps} onOpen={router.navigate} />}
      <Cards besideSteps={needsFarm || steps.length > 0} />
    </Split>
  );
}

export default function Home() {
  const { t } = useTranslation();
  const { role, user, company } = useSession();
  const { own, others } = modulesFor(role);
  return (
    <Screen title={company.name}>
      <Alerts />
      <ModuleButtons main modules={own} onOpen={router.navigate} />
      <Overview />
      <ModuleButtons modules={others} onOpen={router.navigate} />
      <Row style={styles.account}>
        <Text tone="muted">
          {user.email} · {t(wordFor(role, 'role'))}
        </Text>
        <LanguageSwitch />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ alert: { flexGrow: 1 }, account: { justifyContent: 'space-between' } });
