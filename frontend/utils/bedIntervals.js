import { barsEntry, compareText, groupBy, latestOf, linesBarringHarvest } from '../../valueobjects/index.js';

/**
 * @typedef {object} BedIntervals What holds on one block. Each is null when it does not.
 * @property {string|null} noEntryUntil an instant
 * @property {string|null} noHarvestUntil the last barred day
 * @property {string|null} sprayDue the planned day of the first spray that is scheduled and not recorded
 */

/** @returns {(blockId: string, harvestDay?: string) => BedIntervals} */
export function bedIntervals(applications, { now, today }) {
  const onBlock = groupBy(
    applications.flatMap((application) => application.block_ids.map((blockId) => ({ blockId, application }))),
    ({ blockId }) => blockId,
  );
  return (blockId, harvestDay = today) => {
    const all = (onBlock.get(blockId) ?? []).map(({ application }) => application);
    const barringEntry = all.filter((one) => barsEntry(one, blockId, now));
    const barringHarvest = all.filter((one) => linesBarringHarvest(one, blockId, harvestDay).length > 0);
    const due = all.filter(({ status, type }) => status === 'scheduled' && type === 'spray');
    return {
      noEntryUntil: latestOf(...barringEntry.map((one) => one.no_entry_until)),
      noHarvestUntil: latestOf(...barringHarvest.map((one) => one.no_harvest_until)),
      sprayDue: due.map((one) => one.planned_on).sort(compareText)[0] ?? null,
    };
  };
}
