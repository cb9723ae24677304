import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  DateInput,
  Empty,
  Loading,
  Screen,
  SearchBox,
  space,
  Tabs,
  useLayout,
} from '../../components';
import { DayEntries } from '../../components/harvest/DayEntries';
import { HarvestDialog } from '../../components/harvest/HarvestDialog';
import { SaveBar } from '../../components/harvest/SaveBar';
import { Sheet } from '../../components/harvest/Sheet';
import { useCan } from '../../hooks/useCan';
import { useHarvestForm } from '../../hooks/useHarvestForm';
import { useHarvestSheet } from '../../hooks/useHarvestSheet';
import { useSyncState } from '../../hooks/useSyncState';

const Correction = (props) => <HarvestDialog {...useHarvestForm(props)} />;

function NoPlantings() {
  const { t } = useTranslation();
  if (!useSyncState().ready) return <Loading />;
  return (
    <Empty icon="leaf-outline" hint={t('Nothing is planted yet. Add a planting, and it gets a line on this sheet.')}>
      <Button icon="add" title={t('Add planting')} onPress={() => router.navigate('/plantings/new')} />
    </Empty>
  );
}

export default function Harvest() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const writable = useCan()('harvests');
  const sheet = useHarvestSheet();
  const column = useRef(null);
  const [tab, setTab] = useState('sheet');
  const [correcting, setCorrecting] = useState(null);
  const { day } = sheet;
  const tabs = [
    { value: 'sheet', label: t('Enter') },
    { value: 'recorded', label: t('Recorded'), count: day.entries.length },
  ];

  return (
    <Screen title={t('Harvest')} scroll={false} narrow={!writable}>
      <View style={styles.tools}>
        <SearchBox
          value={sheet.query}
          onChange={sheet.setQuery}
          onSubmitEditing={() => column.current?.focusFirst()}
          style={styles.fill}
        />
        <View style={styles.date}>
          <DateInput label={t('Harvest date')} value={sheet.date} max={sheet.today} onChange={sheet.setDate} />
        </View>
      </View>
      {writable && sheet.date !== sheet.today && (
        <AlertStrip
          tone="amber"
          text={t('This sheet is for {{day}}. Tap to change it to today.', { day: formatDay(sheet.date) })}
          onPress={() => sheet.setDate(sheet.today)}
        />
      )}
      {day.incomplete && (
        <AlertStrip
          tone="amber"
          text={t('What is already recorded for this day cannot be shown without a connection.')}
        />
      )}
      {sheet.refusedEarlier > 0 && (
        <AlertStrip
          text={t('{{count}} harvests were refused and are not counted.', { count: sheet.refusedEarlier })}
          onPress={() => router.navigate('/sync')}
        />
      )}
      {writable && !wide && <Tabs options={tabs} value={tab} onChange={setTab} />}
      <View style={styles.panes}>
        {writable && (wide || tab === 'sheet') && (
          <View style={styles.sheet}>
            {sheet.hasPlantings ? (
              <>
                <Sheet
                  ref={column}
                  lines={sheet.lines}
                  disabled={sheet.saving}
                  onType={sheet.type}
                  onLeave={sheet.check}
                />
                <SaveBar
                  toSave={sheet.toSave}
                  faulty={sheet.faulty}
                  barredBlocks={sheet.barredBlocks}
                  onSave={sheet.save}
                />
              </>
            ) : (
              <NoPlantings />
            )}
          </View>
        )}
        {(!writable || wide || tab === 'recorded') && (
          <DayEntries
            entries={sheet.entries}
            stems={day.stems}
            loading={day.loading}
            onOpen={writable ? setCorrecting : undefined}
          />
        )}
      </View>
      {correcting && <Correction id={correcting} onClose={() => setCorrecting(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
  date: { width: 164 },
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  sheet: { flex: 2, gap: space.md },
});
