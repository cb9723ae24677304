import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../valueobjects/index.js';
import {
  Button,
  Card,
  Column,
  Empty,
  FormDialog,
  Grid,
  ListRow,
  MonthInput,
  Screen,
  Split,
  Text,
} from '../../components';
import { MonthCalendar } from '../../components/spraying/MonthCalendar';
import { useCan } from '../../hooks/useCan';
import { useNames } from '../../hooks/useNames';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSprayCalendar } from '../../hooks/useSprayCalendar';
import { wordFor } from '../../utils/words';

function Rows({ applications, dated }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  return applications.map(({ id, type, date, block_ids, lines, standing, pending }) => {
    const blocks = block_ids.map((blockId) => nameOf('blocks', blockId)).join(', ');
    return (
      <ListRow
        key={id}
        title={lines.map(({ item_id }) => nameOf('items', item_id)).join(', ')}
        subtitle={[...(dated ? [formatDay(date)] : []), t(wordFor(type)), blocks].join(' · ')}
        status={standing}
        pending={pending}
        onPress={() => router.navigate(`/spraying/${id}`)}
      />
    );
  });
}

function WeatherReading({ onClose }) {
  const { t } = useTranslation();
  const form = useRecordForm('weather-readings', { onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Weather reading')} onClose={onClose}>
      <Text tone="muted">{t('Applications that are recorded in the next hour take this reading.')}</Text>
    </FormDialog>
  );
}

export default function Spraying() {
  const { t } = useTranslation();
  const { today, day, setDay, month, setMonth, byDay, overdue, incomplete } = useSprayCalendar();
  const [typingWeather, setTypingWeather] = useState(false);
  const can = useCan();
  const ofDay = byDay.get(day) ?? [];
  const actions = can('applications') && (
    <Grid>
      <Button
        kind="secondary"
        icon="partly-sunny"
        title={t('Weather reading')}
        onPress={() => setTypingWeather(true)}
      />
      <Button
        icon="add"
        title={t('Schedule application')}
        onPress={() => router.navigate(`/spraying/new?planned_on=${day}`)}
      />
    </Grid>
  );
  return (
    <Screen title={t('Spray and fertigation')} actions={actions}>
      <Split weights={[3, 2]}>
        <Column>
          <MonthInput label={t('Month')} value={month} onChange={setMonth} />
          <Card flush>
            <MonthCalendar month={month} byDay={byDay} today={today} value={day} onChange={setDay} />
          </Card>
          {incomplete && <Text tone="muted">{t('Older ones need a connection.')}</Text>}
        </Column>
        <Column>
          {overdue.length > 0 && (
            <Card title={t('Overdue')} tone="red" flush>
              <Rows applications={overdue} dated />
            </Card>
          )}
          <Card title={formatDay(day)} flush>
            <Rows applications={ofDay} />
            {ofDay.length === 0 && <Empty icon="water-outline" hint={t('No applications on this day.')} />}
          </Card>
        </Column>
      </Split>
      {typingWeather && <WeatherReading onClose={() => setTypingWeather(false)} />}
    </Screen>
  );
}
