import {
  dayIn,
  fields as f,
  invalid,
  plusHours,
  quantityUsed,
  WEATHER_FRESH_HOURS,
  weatherReadings,
} from '../../valueobjects/index.js';
import { useRefusedRecords } from './useApplication';
import { useAttention } from './useAttention';
import { useFarmWeather } from './useFarmWeather';
import { useNames } from './useNames';
import { useRecordForm } from './useRecordForm';
import { useSeasonOveruse } from './useSeasonOveruse';
import { useFormInput } from './useTypedForm';
import { useWrites } from './useWrites';

const TYPED_WEATHER = { wind_ms: f.optional(weatherReadings.fields.wind_ms), rain: weatherReadings.fields.rain };

/** The weather of this afternoon says nothing about a spray at dawn. */
const describes = (reading, at) =>
  !at || (at >= plusHours(reading.at, -WEATHER_FRESH_HOURS) && at <= plusHours(reading.at, WEATHER_FRESH_HOURS));

const readingFor = (fetched, at) =>
  fetched && fetched !== 'unavailable' && describes(fetched, at) ? fetched : undefined;

const typedWeather = ({ wind_ms = null, rain }) => (wind_ms === null ? undefined : { wind_ms, rain });

function startingValues(application, refused) {
  if (!refused) return { water_l: application.water_l };
  const { applied_at = refused.at, operator, water_l = application.water_l, weather } = refused.input;
  return { applied_at, operator, water_l, wind_ms: weather?.wind_ms, rain: weather?.rain };
}

/**
 * The form that records an application, with what it comes to while it is typed. A record that the stock blocks is
 * kept under Needs attention, so that its blocks stay closed until it is recorded or discarded.
 */
export function useRecordApplication(application, onSaved) {
  const { id } = application;
  const { find } = useNames();
  const writes = useWrites();
  const { setAside } = useAttention('applications');
  const refused = useRefusedRecords(id);
  const fetched = useFarmWeather(find('blocks', application.block_ids[0])?.farm_id);

  async function send({ wind_ms, rain, ...given }) {
    const seen = readingFor(fetched, given.applied_at) ?? typedWeather({ wind_ms, rain });
    if (!seen && rain) throw invalid({ wind_ms: 'Give the wind as well as the rain.' });
    const input = { ...given, weather: seen ?? 'unavailable' };
    try {
      const result = await writes.act('applications', id, 'record', input);
      await refused.forget();
      return result;
    } catch (error) {
      if (error.code === 'insufficient_stock') {
        await setAside({ resource: 'applications', action: 'record', id, input }, error);
        await refused.forget();
      }
      throw error;
    }
  }

  const form = useRecordForm('applications', {
    id,
    action: 'record',
    only: ['applied_at', 'operator', 'water_l'],
    fields: TYPED_WEATHER,
    initial: startingValues(application, refused.last),
    send,
    onSaved,
  });
  const typed = useFormInput(form);
  const water = typed.water_l ?? application.water_l;
  const lines = application.lines.map((line) => ({
    ...line,
    item: find('items', line.item_id),
    qty_used: quantityUsed(line.dose_per_l, water),
  }));
  const day = typed.applied_at ? dayIn(form.timeZone, typed.applied_at) : form.today;
  const reading = readingFor(fetched, typed.applied_at);
  const keptAside = form.refusal?.code === 'insufficient_stock';
  return {
    form: { ...form, dirty: form.dirty && !keptAside },
    lines,
    keptAside,
    weather: reading ?? typedWeather(typed) ?? (fetched && 'unavailable'),
    weatherIsTyped: Boolean(fetched) && !reading,
    overuse: useSeasonOveruse({ ...application, lines }, day),
  };
}
