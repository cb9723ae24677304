import { useMemo } from 'react';
import { intervalsAfter } from '../../valueobjects/index.js';
import { bedIntervals } from '../utils/bedIntervals';
import { useAttention } from './useAttention';
import { useLookup } from './useLookup';
import { useSession } from './useSession';
import { useNow, useToday } from './useToday';

function asRecorded({ base, input, at }, items, timeZone) {
  const lines = base.lines.map(({ item_id }) => items.get(item_id) ?? {});
  return { ...base, status: 'done', lines, ...intervalsAfter(lines, input.applied_at ?? at, timeZone) };
}

/**
 * What sprays mean for each block: `intervalsOf(blockId, harvestDay?)`, which spreads into `IntervalTags`. A record
 * that is pending counts, and so does one that was refused, since the product is on the plants all the same.
 */
export function useBedIntervals() {
  const stored = useLookup('applications');
  const items = useLookup('items');
  const { entries } = useAttention('applications');
  const timeZone = useSession().company.time_zone;
  const now = useNow();
  const today = useToday();

  return useMemo(() => {
    const applications = new Map(stored);
    for (const entry of entries) {
      if (entry.action === 'record' && stored.get(entry.record_id)?.status !== 'done') {
        applications.set(entry.record_id, asRecorded(entry, items, timeZone));
      }
    }
    const intervalsOf = bedIntervals([...applications.values()], { now, today });
    return { intervalsOf: (blockId, harvestDay) => ({ ...intervalsOf(blockId, harvestDay), today, timeZone }) };
  }, [stored, items, entries, timeZone, now, today]);
}
