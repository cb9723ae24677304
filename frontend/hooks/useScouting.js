import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fields as f, groupBy, nameKey, newestObservationFirst } from '../../valueobjects/index.js';
import { toastFailure, toastSaved } from '../utils/feedback';
import { useGoBack } from '../utils/navigation';
import { useBedIntervals } from './useBedIntervals';
import { useCan } from './useCan';
import { useNames } from './useNames';
import { useRecordForm } from './useRecordForm';
import { useRecords } from './useRecords';
import { useWrites } from './useWrites';

const OBSERVATIONS = 'scout-observations';
const PESTS_OFFERED = 8;
const PHOTO_FIELD = { photo: f.optional(f.text(2000)) };

function useNewestObservations() {
  const observations = useRecords(OBSERVATIONS);
  return useMemo(() => [...observations].sort(newestObservationFirst), [observations]);
}

/** Each farm's beds with their latest observation and intervals, and the open alerts, worst first. */
export function useScouting() {
  const observations = useNewestObservations();
  const { optionsOf, nameOf } = useNames();
  const { intervalsOf } = useBedIntervals();
  const onBed = groupBy(observations, ({ block_id }) => block_id);
  const beds = optionsOf('blocks').map(({ record }) => {
    const seen = onBed.get(record.id) ?? [];
    const hasAlert = seen.some(({ alert_open }) => alert_open);
    return { ...record, latest: seen[0], hasAlert, intervals: intervalsOf(record.id) };
  });
  return {
    farms: [...groupBy(beds, ({ farm_id }) => farm_id)].map(([id, own]) => ({
      id,
      name: nameOf('farms', id),
      beds: own,
    })),
    alerts: observations.filter(({ alert_open }) => alert_open).sort((a, b) => b.severity - a.severity),
  };
}

/** `resolve(observation)`, or undefined for a role that may not. */
export function useResolveAlert() {
  const { t } = useTranslation();
  const writes = useWrites();
  const can = useCan();
  if (!can(OBSERVATIONS, 'resolve')) return undefined;
  return async ({ id }) => toastSaved(await writes.act(OBSERVATIONS, id, 'resolve'), t('Alert resolved.'));
}

export function useRecentPests() {
  const byName = groupBy(useNewestObservations(), ({ pest }) => nameKey(pest));
  return [...byName.values()].slice(0, PESTS_OFFERED).map(([newest]) => newest.pest);
}

/** The observation's form, with a `photo` that is queued after it, so that a failed photo costs no observation. */
export function useObservationForm(id, blockId) {
  const writes = useWrites();
  const goBack = useGoBack();
  const form = useRecordForm(OBSERVATIONS, {
    id,
    initial: blockId ? { block_id: blockId } : undefined,
    only: ['block_id', 'pest', 'severity', 'count', 'observed_at', 'note'],
    fields: PHOTO_FIELD,
    prepare: ({ photo, ...observation }) => observation,
    async onSaved({ record }) {
      const { photo } = form.read();
      if (photo) await writes.attachPhoto(record.id, photo).catch(toastFailure);
      goBack();
    },
  });
  return form;
}
