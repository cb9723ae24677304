import { useMemo, useState } from 'react';
import { DEFAULT_BUNCH_SIZE, latestOf } from '../../valueobjects/index.js';
import { useNames } from './useNames';
import { useRecords } from './useRecords';
import { useRemembered } from './useRemembered';

/** The varieties cut on the session's day come first, then those cut on the days before it. */
function useVarieties(names, date) {
  const harvests = useRecords('harvests');
  return useMemo(() => {
    const lastCut = new Map();
    for (const harvest of harvests) {
      const id = names.find('plantings', harvest.planting_id)?.variety_id;
      if (harvest.date <= date) lastCut.set(id, latestOf(lastCut.get(id), harvest.date));
    }
    const rank = ({ value }) => (lastCut.get(value) === date ? 0 : lastCut.has(value) ? 1 : 2);
    // An archived variety is still graded for as long as it is cut.
    const options = names.optionsOf('varieties', [...lastCut.keys()]).sort((a, b) => rank(a) - rank(b));
    return options.map((option) => ({ ...option, cutToday: rank(option) === 0 }));
  }, [harvests, names, date]);
}

/** Commonest first, as of opening the screen: a tile must not move under a grader's finger. */
function useReasons(names) {
  const reasons = useRecords('reject-reasons');
  const rejects = useRecords('reject-counts');
  const [basis, setBasis] = useState({ reasons, rejects });
  if (basis.reasons !== reasons) setBasis({ reasons, rejects });
  return useMemo(() => {
    const uses = {};
    for (const { reason_id } of basis.rejects) uses[reason_id] = (uses[reason_id] ?? 0) + 1;
    return names.optionsOf('reject-reasons').sort((a, b) => (uses[b.value] ?? 0) - (uses[a.value] ?? 0));
  }, [basis, names]);
}

/** What a grader chooses from, and what stays chosen from one line to the next. */
export function useGradingChoices({ date }) {
  const names = useNames();
  const varieties = useVarieties(names, date);
  const [varietyId, chooseVariety] = useRemembered('grading-variety');
  const [bunchSize, setBunchSize] = useRemembered('bunch-size', DEFAULT_BUNCH_SIZE);
  const [loose, setLoose] = useRemembered('loose-stems', false);
  const sole = varieties.length === 1 ? varieties[0] : undefined;
  return {
    varieties,
    // Never a guess among several: stems entered under the wrong variety would look right.
    variety: varieties.find(({ value }) => value === varietyId) ?? sole,
    chooseVariety,
    grades: useMemo(() => names.optionsOf('grades'), [names]),
    reasons: useReasons(names),
    bunchSize,
    setBunchSize,
    loose,
    setLoose,
  };
}
