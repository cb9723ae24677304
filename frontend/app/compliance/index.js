import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Empty, ListRow, Screen, Tabs } from '../../components';
import { ReportView } from '../../components/reports/ReportView';
import { IntervalTags } from '../../components/spraying/IntervalTags';
import { useBedIntervals } from '../../hooks/useBedIntervals';
import { useNames } from '../../hooks/useNames';
import { useReportView } from '../../hooks/useReportView';

function RunningIntervals({ blocks }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      {blocks.map(({ id, name, intervals }) => (
        <ListRow
          key={id}
          title={name}
          tags={<IntervalTags {...intervals} sprayDue={null} />}
          onPress={() => router.navigate(`/scouting/bed?block_id=${id}`)}
        />
      ))}
      {blocks.length === 0 && (
        <Empty icon="shield-checkmark-outline" hint={t('No block is closed to entry or harvest now.')} />
      )}
    </Card>
  );
}

export default function Compliance() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('use');
  const use = useReportView('compliance');
  const violations = useReportView('violations', { range: use.range, onRange: use.setRange });
  const { intervalsOf } = useBedIntervals();
  const closed = useNames()
    .optionsOf('blocks')
    .map(({ value: id, label: name }) => ({ id, name, intervals: intervalsOf(id) }))
    .filter(({ intervals }) => intervals.noEntryUntil || intervals.noHarvestUntil);
  const tabs = [
    { value: 'use', label: use.title },
    { value: 'violations', label: violations.title, count: violations.totals?.violations },
    { value: 'intervals', label: t('Running intervals'), count: closed.length },
  ];
  return (
    <Screen title={t('Compliance')}>
      <Tabs options={tabs} value={tab} onChange={setTab} />
      {tab === 'intervals' ? (
        <RunningIntervals blocks={closed} />
      ) : (
        <ReportView key={tab} report={tab === 'use' ? use : violations} />
      )}
    </Screen>
  );
}
