import { useEffect, useMemo } from 'react';
import {
  compareText,
  firstOpenBatch,
  gradingFigures,
  RESOURCES,
  sessionId,
  sumOf,
  sumStems,
  ungraded,
} from '../../valueobjects/index.js';
import { useLookup } from './useLookup';
import { useNames } from './useNames';
import { useRecordState } from './useRecord';
import { useRecords } from './useRecords';
import { useRemembered } from './useRemembered';
import { useToday } from './useToday';

const SESSIONS = 'grading-sessions';

/** A batch that nobody has entered anything in yet. Its first line opens it. */
const unopened = (place) => ({
  ...place,
  id: sessionId(place),
  status: 'open',
  ...gradingFigures(0, 0),
  unopened: true,
});

function todaysSession(sessions, farm_id, date) {
  const newestFirst = sessions
    .filter((one) => one.farm_id === farm_id && one.date === date)
    .sort((a, b) => b.batch - a.batch);
  return newestFirst.find(({ status }) => status === 'open') ?? newestFirst[0] ?? unopened({ farm_id, date, batch: 1 });
}

/** The sessions of earlier days that were never closed, oldest first. */
export const leftOpenAmong = (sessions, today) =>
  sessions.filter(({ status, date }) => status === 'open' && date < today).sort((a, b) => compareText(a.date, b.date));

/** The session with this id, or without one, the session that today's entries go into on the chosen farm. */
export function useGradingSession(id) {
  const today = useToday();
  const sessions = useRecords(SESSIONS);
  const named = useRecordState(SESSIONS, id);
  const farms = useNames().optionsOf('farms');
  const [chosenFarm, chooseFarm] = useRemembered('grading-farm');
  const farmId = (farms.find(({ value }) => value === chosenFarm) ?? farms[0])?.value;
  // A farm that is added later may sort first, and must not take over a tablet in the middle of a shift.
  const soleFarm = farms.length === 1 ? farmId : null;
  useEffect(() => {
    if (soleFarm && soleFarm !== chosenFarm) chooseFarm(soleFarm);
  }, [soleFarm, chosenFarm, chooseFarm]);
  const current = useMemo(() => farmId && todaysSession(sessions, farmId, today), [sessions, farmId, today]);
  const session = id ? named.record : current;

  const ofFarm = sessions.filter(({ farm_id }) => farm_id === session?.farm_id);
  const ofDay = ofFarm.filter(({ date }) => date === session.date);
  return {
    session,
    loading: named.loading,
    farms: id ? [] : farms,
    chooseFarm,
    isPast: session?.date < today,
    leftOpen: leftOpenAmong(ofFarm, today).filter((one) => one.id !== session.id),
    /** The batch that follows a closed session, unless the tablet no longer knows that day's other batches. */
    nextBatch: ofDay.length ? firstOpenBatch(ofDay) : null,
    day: useDayFigures(session, ofDay, today),
  };
}

/** The running line: the farm's whole day, over all its batches. `harvested` is null for a day no longer on the tablet. */
function useDayFigures(session, ofDay, today) {
  const { farm_id, date } = session ?? {};
  const harvests = useRecords('harvests');
  const plantings = useLookup('plantings');
  const blocks = useLookup('blocks');
  const harvested = useMemo(() => {
    if (!date || RESOURCES.harvests.keptUntil({ date }) < today) return null;
    const farmOf = ({ planting_id }) => blocks.get(plantings.get(planting_id)?.block_id)?.farm_id;
    return sumStems(harvests.filter((harvest) => harvest.date === date && farmOf(harvest) === farm_id));
  }, [harvests, plantings, blocks, farm_id, date, today]);

  const total = (figure) => sumOf(ofDay.length || !session ? ofDay : [session], (one) => one[figure]);
  const figures = { harvested, graded: total('graded'), rejected: total('rejected') };
  return { ...figures, left: harvested === null ? null : ungraded(figures) };
}
