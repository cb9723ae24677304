import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Tap } from '../Tap';
import { DateBox } from './DateBox';

// The picker works in the tablet's own zone. Text goes in and out in that same zone, so no day can shift.
const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const toDate = (mode, text) => (text ? parseISO(mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`) : new Date());

/** Picks a day as `YYYY-MM-DD`, no later than `max`, or with `mode="time"` a time as `HH:mm`. */
export function DateInput({ label, mode = 'date', value, onChange, max, error, disabled }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(null);
  const settings = { mode, maximumDate: max ? parseISO(`${max}T23:59`) : undefined };

  function take(date) {
    setDraft(null);
    onChange(format(date, PATTERNS[mode]));
  }
  function open() {
    const start = toDate(mode, value || max);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...settings,
      value: start,
      is24Hour: true,
      onValueChange: (_event, date) => take(date),
    });
  }
  return (
    <>
      <Tap label={label} accessibilityHint={value || undefined} disabled={disabled} onPress={open}>
        <DateBox {...{ mode, value, error, disabled }} />
      </Tap>
      {draft && (
        <Dialog
          title={label}
          width={400}
          onClose={() => setDraft(null)}
          actions={<Button title={t('Done')} onPress={() => take(draft)} />}
        >
          <DateTimePicker
            {...settings}
            value={draft}
            locale="en-GB"
            display={mode === 'date' ? 'inline' : 'spinner'}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Dialog>
      )}
    </>
  );
}
