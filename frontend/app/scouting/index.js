import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../valueobjects/index.js';
import { Button, Card, Column, Empty, ListRow, Loading, Screen, Split, Text } from '../../components';
import { BedGrid } from '../../components/scouting/BedGrid';
import { SeverityTag } from '../../components/scouting/Severity';
import { useCan } from '../../hooks/useCan';
import { useNames } from '../../hooks/useNames';
import { useResolveAlert, useScouting } from '../../hooks/useScouting';
import { useSyncState } from '../../hooks/useSyncState';

function Alerts({ alerts }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const resolve = useResolveAlert();
  const any = alerts.length > 0;
  return (
    <Card title={t('Open alerts ({{alerts}})', { alerts: alerts.length })} tone={any ? 'red' : 'main'} flush={any}>
      {!any && <Text tone="muted">{t('None. An observation of severity 3 or 4 raises one.')}</Text>}
      {alerts.map((alert) => (
        <ListRow
          key={alert.id}
          title={alert.pest}
          subtitle={`${nameOf('blocks', alert.block_id)} · ${formatDay(alert.date)}`}
          tags={<SeverityTag severity={alert.severity} />}
          pending={alert.pending}
          onPress={() => router.navigate(`/scouting/${alert.id}`)}
          right={resolve && <Button kind="secondary" title={t('Resolve')} onPress={() => resolve(alert)} />}
        />
      ))}
    </Card>
  );
}

function NoBeds() {
  const { t } = useTranslation();
  const can = useCan();
  if (!useSyncState().ready) return <Loading />;
  return (
    <Empty icon="grid-outline" hint={t('There are no blocks yet. The farm admin adds them under Set-up.')}>
      {can('blocks') && (
        <Button icon="add" title={t('Add block')} onPress={() => router.navigate('/setup/blocks/new')} />
      )}
    </Empty>
  );
}

export default function Scouting() {
  const { t } = useTranslation();
  const { farms, alerts } = useScouting();
  const can = useCan();
  const add = can('scout-observations') && farms.length > 0 && (
    <Button icon="add" title={t('Add observation')} onPress={() => router.navigate('/scouting/new')} />
  );
  return (
    <Screen title={t('Scouting')} actions={add}>
      <Split weights={[1, 2]}>
        <Alerts alerts={alerts} />
        <Column>
          {farms.length === 0 && <NoBeds />}
          {farms.map(({ id, name, beds }) => (
            <Card key={id} title={name} flush>
              <BedGrid beds={beds} onOpen={(bed) => router.navigate(`/scouting/bed?block_id=${bed.id}`)} />
            </Card>
          ))}
        </Column>
      </Split>
    </Screen>
  );
}
