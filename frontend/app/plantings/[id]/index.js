import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../../valueobjects/index.js';
import {
  Button,
  Card,
  Column,
  Details,
  NoRecordScreen,
  PendingMark,
  Row,
  Screen,
  space,
  Split,
  Table,
} from '../../../components';
import { HarvestDialog } from '../../../components/harvest/HarvestDialog';
import { StageDialog } from '../../../components/plantings/StageDialog';
import { StageTimeline } from '../../../components/plantings/StageTimeline';
import { YieldCard } from '../../../components/plantings/YieldCard';
import { IntervalTags } from '../../../components/spraying/IntervalTags';
import { useBedIntervals } from '../../../hooks/useBedIntervals';
import { useCan } from '../../../hooks/useCan';
import { useHarvestForm } from '../../../hooks/useHarvestForm';
import { useNames } from '../../../hooks/useNames';
import { usePlantingYield } from '../../../hooks/usePlantingYield';
import { useRecordState } from '../../../hooks/useRecord';
import { useSession } from '../../../hooks/useSession';
import { stagesOpenTo, useStageForm } from '../../../hooks/useStageForm';

const HarvestEntry = (props) => <HarvestDialog {...useHarvestForm(props)} />;
const StageChange = (props) => <StageDialog {...useStageForm(props)} />;

function HarvestLog({ planting, log }) {
  const { t } = useTranslation();
  const writable = useCan()('harvests');
  const [open, setOpen] = useState(null);
  const columns = [
    { key: 'date', title: t('Date'), width: 110, format: formatDay },
    { key: 'pending', title: '', width: 110, render: ({ pending }) => (pending ? <PendingMark /> : null) },
    { key: 'stems', title: t('Stems'), numeric: true },
  ];
  return (
    <Card title={t('Harvest log')} flush>
      {writable && planting.stage !== 'uprooted' && (
        <Button icon="add" title={t('Add harvest')} onPress={() => setOpen('new')} style={{ margin: space.md }} />
      )}
      <Table
        columns={columns}
        rows={log}
        pageSize={14}
        empty={t('No harvest in this period.')}
        onRowPress={writable ? ({ id }) => setOpen(id) : undefined}
      />
      {open && <HarvestEntry id={open} planting={planting} onClose={() => setOpen(null)} />}
    </Card>
  );
}

function Growth({ planting }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const writable = useCan()('plantings');
  const [changing, setChanging] = useState(false);
  return (
    <Column>
      <Card title={t('Stage')}>
        <StageTimeline planting={planting} />
        {writable && stagesOpenTo(role, planting).length > 0 && (
          <Button icon="arrow-forward" title={t('Change stage')} onPress={() => setChanging(true)} />
        )}
      </Card>
      <Card>
        <Details
          rows={[
            [t('Plants'), planting.plants],
            [t('Stems per plant per week'), planting.stems_per_plant_week],
            [t('Last change'), planting.pending && <PendingMark />],
          ]}
        />
        {writable && (
          <Button
            kind="secondary"
            icon="create-outline"
            title={t('Edit planting')}
            onPress={() => router.navigate(`/plantings/${planting.id}/edit`)}
          />
        )}
      </Card>
      {changing && <StageChange planting={planting} onClose={() => setChanging(false)} />}
    </Column>
  );
}

function PlantingPage({ planting }) {
  const { nameOf } = useNames();
  const intervals = useBedIntervals().intervalsOf(planting.block_id);
  const performance = usePlantingYield(planting);
  return (
    <Screen title={`${nameOf('blocks', planting.block_id)} · ${nameOf('varieties', planting.variety_id)}`}>
      {(intervals.noEntryUntil || intervals.noHarvestUntil || intervals.sprayDue) && (
        <Row gap={space.sm}>
          <IntervalTags {...intervals} />
        </Row>
      )}
      <Split weights={[1, 2.4]}>
        <Growth planting={planting} />
        <Column>
          <YieldCard performance={performance} />
          <HarvestLog planting={planting} log={performance.log} />
        </Column>
      </Split>
    </Screen>
  );
}

export default function Planting() {
  const { t } = useTranslation();
  const { record, loading } = useRecordState('plantings', useLocalSearchParams().id);
  if (record) return <PlantingPage planting={record} />;
  return <NoRecordScreen title={t('Planting')} loading={loading} />;
}
