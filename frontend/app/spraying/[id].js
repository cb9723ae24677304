import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatInstant } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  Card,
  Details,
  FormDialog,
  Grid,
  NoRecordScreen,
  RecordStatus,
  RefusalStrip,
  Screen,
  Text,
} from '../../components';
import { ProductsTable } from '../../components/spraying/ProductsTable';
import { WeatherStrip } from '../../components/spraying/WeatherStrip';
import { useApplication } from '../../hooks/useApplication';
import { useNames } from '../../hooks/useNames';
import { useRecordApplication } from '../../hooks/useRecordApplication';
import { useSession } from '../../hooks/useSession';
import { standingOf } from '../../hooks/useSprayCalendar';
import { useToday } from '../../hooks/useToday';
import { quantityText } from '../../utils/quantities';
import { wordFor } from '../../utils/words';

function KeptAside() {
  const { t } = useTranslation();
  return (
    <Text tone="red">
      {t('Not recorded. This tablet still shows its blocks as sprayed. Record it again once the stock is right.')}
    </Text>
  );
}

function RecordDialog({ application, onClose }) {
  const { t } = useTranslation();
  const { form, lines, keptAside, weather, weatherIsTyped, overuse } = useRecordApplication(application, onClose);
  const ui = {
    applied_at: { full: true },
    water_l: { required: true },
    wind_ms: { hidden: !weatherIsTyped, hint: t('Type it in if you measured it.') },
    rain: { hidden: !weatherIsTyped },
  };
  const cautions = (
    <>
      <WeatherStrip weather={weather} timeZone={form.timeZone} />
      {overuse.map(({ item, blockIds }) => (
        <AlertStrip
          key={item.id}
          tone="amber"
          text={t('This takes {{product}} over its season limit of {{limit}} on {{blocks}}.', {
            product: item.name,
            limit: quantityText(item.max_per_season, item),
            blocks: blockIds.map((id) => form.nameOf('blocks', id)).join(', '),
          })}
        />
      ))}
    </>
  );
  return (
    <FormDialog
      {...{ form, ui, onClose }}
      title={t('Record application')}
      submitTitle={t('Confirm')}
      width={720}
      above={cautions}
      remedy={keptAside && <KeptAside />}
    >
      <ProductsTable lines={lines} />
    </FormDialog>
  );
}

function Facts({ application }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const today = useToday();
  const timeZone = useSession().company.time_zone;
  const { block_ids, planned_on, water_l, applied_at, operator, weather, no_entry_until, no_harvest_until } =
    application;
  const status = <RecordStatus status={standingOf(application, today)} pending={application.pending} />;
  const rows = [
    [t('Status'), status],
    [t('Blocks'), block_ids.map((id) => nameOf('blocks', id)).join(', ')],
    [t('Planned on'), formatDay(planned_on)],
    [t('Water (L)'), water_l],
    [t('Applied at'), applied_at && formatInstant(applied_at, timeZone)],
    [t('Operator'), operator],
    [t('No entry until'), no_entry_until && formatInstant(no_entry_until, timeZone)],
    [t('No harvest through'), no_harvest_until && formatDay(no_harvest_until)],
  ];
  return (
    <Card>
      <Details rows={rows} />
      {weather && <WeatherStrip weather={weather} timeZone={timeZone} />}
    </Card>
  );
}

export default function Application() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { application, loading, lines, open, refusal, cancel, withdraw } = useApplication(id);
  const { nameOf } = useNames();
  const [recording, setRecording] = useState(false);
  if (!application) return <NoRecordScreen title={t('Application')} loading={loading} />;
  const record = (
    <Button kind="green" icon="checkmark" title={t('Record application')} onPress={() => setRecording(true)} />
  );
  return (
    <Screen title={t(wordFor(application.type))} narrow actions={open && record}>
      {!recording && (
        <RefusalStrip refusal={refusal} nameOf={nameOf}>
          <KeptAside />
          <Button kind="danger" title={t('Nothing was applied')} onPress={withdraw} />
        </RefusalStrip>
      )}
      <Facts application={application} />
      <Card title={t('Products')} flush>
        <ProductsTable lines={lines} recorded={application.status === 'done'} />
      </Card>
      {open && (
        <Grid min={240}>
          <Button
            kind="secondary"
            icon="create-outline"
            title={t('Edit')}
            onPress={() => router.navigate(`/spraying/edit?id=${id}`)}
          />
          {!refusal && <Button kind="danger" icon="close" title={t('Cancel application')} onPress={cancel} />}
        </Grid>
      )}
      {recording && <RecordDialog application={application} onClose={() => setRecording(false)} />}
    </Screen>
  );
}
