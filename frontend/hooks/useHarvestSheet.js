import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, sumStems } from '../../valueobjects/index.js';
import { failureText, toast, toastSaved } from '../utils/feedback';
import { doubtAbout, readStems, saveLines, sheetLines } from '../utils/harvestSheet';
import { useLeaveGuard } from '../utils/navigation';
import { search } from '../utils/search';
import { useAttention } from './useAttention';
import { useBedIntervals } from './useBedIntervals';
import { useDayHarvests } from './useDayHarvests';
import { useIsMounted } from './useIsMounted';
import { useKeptSheet } from './useKeptSheet';
import { useToday } from './useToday';
import { useWrites } from './useWrites';

const blocksOf = (lines) => [...new Set(lines.map(({ block }) => block))];
const wordsOf = ({ block, variety }) => `${block} ${variety}`;
const without = (byId, ids) => Object.fromEntries(Object.entries(byId).filter(([id]) => !ids.includes(id)));

/** One day's harvest: a count typed for each planting, and all of them saved at once. */
export function useHarvestSheet() {
  const { t } = useTranslation();
  const today = useToday();
  const { several } = useWrites();
  const { intervalsOf } = useBedIntervals();
  const isOpen = useIsMounted();
  const attention = useAttention('harvests');
  const [chosenDate, setDate] = useState(null);
  const [query, setQuery] = useState('');
  const [saving, setSaving] = useState(false);
  /** By planting: `{ text, day, stems, error?, shown?, refusal? }`. A typing error is `shown` once its box is left. */
  const [typed, setTyped] = useState({});

  // A sheet that is begun before midnight keeps its day.
  const date = chosenDate ?? Object.values(typed)[0]?.day ?? today;
  const day = useDayHarvests(date);
  const typedIds = Object.keys(typed);
  useLeaveGuard(saving ? Object.values(typed).some(({ error }) => error) : typedIds.length > 0);
  // While it is being saved its counts are in the queue, and must not come back as well.
  useKeptSheet(typedIds.length > 0 && !saving ? typed : null, (kept) => {
    setTyped((all) => ({ ...kept, ...all }));
    toast(t('The counts that you had typed are back. They are not saved yet.'), 'amber');
  });

  function chooseDate(chosen) {
    if (!chosen) return;
    // Today is not pinned, so that a sheet left open overnight turns to the new day.
    setDate(chosen === today ? null : chosen);
    setTyped((all) => Object.fromEntries(Object.entries(all).map(([id, line]) => [id, { ...line, day: chosen }])));
  }

  const type = useCallback(
    (id, text) =>
      setTyped((all) => (text ? { ...all, [id]: { text, day: date, ...readStems(text) } } : without(all, [id]))),
    [date],
  );
  const check = useCallback(
    (id) => setTyped((all) => (all[id]?.error ? { ...all, [id]: { ...all[id], shown: true } } : all)),
    [],
  );

  const intervals = useMemo(
    () => new Map(day.plantings.map(({ block_id }) => [block_id, intervalsOf(block_id, date)])),
    [day.plantings, intervalsOf, date],
  );
  const lines = sheetLines(day.plantings, today, typedIds).map((planting) => {
    const { text = '', stems = 0, error, shown, refusal } = typed[planting.id] ?? {};
    const recorded = day.byPlanting.get(planting.id);
    return {
      planting,
      text,
      stems,
      recorded,
      block: planting.block,
      variety: planting.variety,
      intervals: intervals.get(planting.block_id),
      error: refusal ?? (shown ? t(error) : undefined),
      doubt: stems && !saving ? doubtAbout(stems, planting, recorded) : undefined,
    };
  });
  const counted = lines.filter(({ stems }) => stems);
  const barred = counted.filter((line) => line.intervals.noHarvestUntil);

  function announce(saved) {
    const text = t('Saved {{stems}} stems.', { stems: formatNumber(sumStems(saved.map(({ input }) => input))) });
    // The server may know of a spray that this tablet has not heard of, and the other way round.
    const early = counted.filter((line) => {
      const result = saved.find(({ input }) => input.planting_id === line.planting.id);
      return result && (result.warnings.length > 0 || barred.includes(line));
    });
    if (early.length === 0) return toastSaved({ pending: saved.some(({ pending }) => pending) }, text);
    toast(
      `${text} ${t('Cut inside a pre-harvest interval: {{blocks}}.', { blocks: blocksOf(early).join(', ') })}`,
      'amber',
    );
  }

  async function save() {
    if (!typedIds.length) return toast(t('Type the stems beside a planting first.'), 'amber');
    setSaving(true);
    const inputs = counted.map(({ planting, stems }) => ({ planting_id: planting.id, date, stems }));
    const results = await saveLines(inputs, several).finally(() => setSaving(false));
    const refusals = new Map(results.map(({ input, refusal }) => [input.planting_id, refusal && failureText(refusal)]));
    setTyped(
      Object.fromEntries(
        Object.entries(typed)
          .filter(([id, { error }]) => error || refusals.get(id))
          .map(([id, line]) => [id, { ...line, shown: Boolean(line.error), refusal: refusals.get(id) }]),
      ),
    );
    setQuery('');
    const saved = results.filter(({ refusal }) => !refusal);
    if (saved.length) announce(saved);
    // A refused count is back in its box, and must not wait under Needs attention as well.
    const setAside = results.flatMap(({ entryId }) => entryId ?? []);
    if (setAside.length && isOpen()) await attention.discard(setAside);
  }

  return {
    today,
    date,
    query,
    setQuery,
    type,
    check,
    save,
    saving,
    setDate: chooseDate,
    hasPlantings: lines.length > 0,
    lines: search(lines, query, wordsOf),
    entries: useMemo(() => search(day.entries, query, wordsOf), [day.entries, query]),
    day,
    toSave: { stems: sumStems(counted), lines: counted.length },
    faulty: lines.filter(({ error }) => error),
    barredBlocks: blocksOf(barred),
    refusedEarlier: saving ? 0 : attention.entries.length,
  };
}
