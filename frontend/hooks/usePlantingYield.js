import { useState } from 'react';
import {
  forecastForWeek,
  isYielding,
  latestOf,
  plantedArea,
  RESOURCES,
  stemsPerSquareMetre,
  sumStems,
  weeklyYield,
  weeksIn,
} from '../../valueobjects/index.js';
import { RANGES } from '../utils/ranges';
import { useHistory } from './useHistory';
import { useLookup } from './useLookup';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

/**
 * A planting's forecast and harvests over a period, at first its last twelve weeks. The forecast needs no connection.
 * While some of the period's harvests are out of reach, `harvested` is null everywhere rather than too low.
 */
export function usePlantingYield(planting) {
  const today = useToday();
  const block = useLookup('blocks').get(planting.block_id);
  const neighbours = useRecords('plantings');
  const [chosen, setRange] = useState(null);
  const range = chosen ?? RANGES.weeks12.of(planting.stage === 'uprooted' ? planting.stage_changed_on : today);
  const from = latestOf(range.from, planting.planted_on);

  const reachesBack = RESOURCES.harvests.keptUntil({ date: from }) < today;
  const { records, loading, more, error } = useHistory(
    'harvests',
    { planting_id: planting.id, ...range },
    { enabled: reachesBack, whole: true },
  );
  const complete = !more && !error;
  const stemsIn = (days) =>
    complete ? sumStems(records.filter(({ date }) => date >= days.from && date <= days.to)) : null;
  const harvested = stemsIn(range);
  const area = plantedArea(planting, block, neighbours, today);

  return {
    today,
    range,
    setRange,
    harvested,
    block,
    area,
    loading,
    complete,
    log: records,
    forecast: isYielding(planting.stage) ? weeklyYield(planting) : 0,
    weeks: weeksIn(from, range.to).map((week) => ({
      week: week.week,
      forecast: forecastForWeek(planting, week.sunday),
      harvested: stemsIn(week),
    })),
    perSquareMetre: complete ? stemsPerSquareMetre(harvested, area) : null,
  };
}
