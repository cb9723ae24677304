import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber, isYielding, weeklyYield } from '../../../valueobjects/index.js';
import { AlertStrip, Chips, List, Screen } from '../../components';
import { useCan } from '../../hooks/useCan';
import { usePlantings } from '../../hooks/usePlantings';
import { useSyncState } from '../../hooks/useSyncState';
import { dotted, wordFor } from '../../utils/words';

export default function Plantings() {
  const { t } = useTranslation();
  const can = useCan();
  const { ready } = useSyncState();
  const [uprooted, setUprooted] = useState(false);
  const { plantings, loading, offline } = usePlantings({ withUprooted: uprooted });
  const inGround = plantings.filter(({ stage }) => stage !== 'uprooted');
  const options = [
    { value: false, label: t('In the ground'), count: inGround.length },
    { value: true, label: t('Uprooted') },
  ];

  const row = (planting) => ({
    title: `${planting.block} · ${planting.variety}`,
    subtitle: dotted(
      t('{{plants}} plants, {{day}}', { plants: formatNumber(planting.plants), day: formatDay(planting.planted_on) }),
      isYielding(planting.stage) && t('{{stems}} stems/week', { stems: formatNumber(weeklyYield(planting)) }),
    ),
    status: planting.stage,
    keywords: t(wordFor(planting.stage)),
  });
  return (
    <Screen title={t('Plantings')} scroll={false} narrow>
      {offline && <AlertStrip tone="amber" text={t('Plantings that were uprooted earlier need a connection.')} />}
      <List
        records={uprooted ? plantings.filter(({ stage }) => stage === 'uprooted') : inGround}
        row={row}
        loading={loading || !ready}
        filters={<Chips label={t('Show')} options={options} value={uprooted} onChange={setUprooted} />}
        icon="leaf-outline"
        empty={uprooted ? t('Nothing has been uprooted.') : t('Add what grows in each block, to record its harvests.')}
        addTitle={t('Add planting')}
        onAdd={can('plantings', 'create') ? () => router.navigate('/plantings/new') : undefined}
        onOpen={({ id }) => router.navigate(`/plantings/${id}`)}
      />
    </Screen>
  );
}
