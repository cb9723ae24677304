import { useMemo } from 'react';
import { groupBy, RESOURCES, sumStems } from '../../valueobjects/index.js';
import { useHistory } from './useHistory';
import { usePlantings } from './usePlantings';
import { useToday } from './useToday';

/** What is recorded for one day, by block. A day before the working set is fetched, and is `incomplete` until then. */
export function useDayHarvests(date) {
  const today = useToday();
  const isOld = RESOURCES.harvests.keptUntil({ date }) < today;
  const { plantings } = usePlantings({ withUprooted: isOld });
  const { records, loading, more, error } = useHistory(
    'harvests',
    { from: date, to: date },
    { enabled: isOld, whole: true },
  );
  const day = useMemo(() => {
    const byPlanting = groupBy(records, ({ planting_id }) => planting_id);
    const entries = plantings.flatMap(({ id, block, variety }) =>
      (byPlanting.get(id) ?? []).map((harvest) => ({ ...harvest, block, variety })),
    );
    return { byPlanting, entries, stems: sumStems(records) };
  }, [records, plantings]);
  return { ...day, plantings, loading, incomplete: !loading && (more || Boolean(error)) };
}
