import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { REPORTS } from '../../valueobjects/index.js';
import { engine } from './engine';
import { useEngineParts, useOnline } from './useEngine';

/** On a busy farm the data changes with every sync, and each answer costs the farm money: a long one waits longer. */
const pauseAfter = (rows = 0) => Math.min(5 * 60_000, Math.max(15_000, 100 * rows));
const NO_ROWS = [];

/**
 * A report from the server. Offline it gives the last answer to the same question, with its time in `at`; without one,
 * `rows` is empty and `totals` and `at` are null. It holds no queued writes, and refreshes when its data has changed
 * while its screen is in front. With `params` null nothing is asked.
 * @returns {{ rows: object[], totals: object|null, at: string|null, loading: boolean, offline: boolean,
 *   error: Error|null, csv: () => Promise<string> }}
 */
export function useReport(name, params) {
  const query = params ? JSON.stringify(params) : null;
  const key = query && name + query;
  const [saved, setSaved] = useState(null);
  const state = saved?.key === key ? saved : null;
  const focused = useIsFocused();
  const online = useOnline();
  const sources = useEngineParts((user) => REPORTS[name].sources.map((resource) => user?.store.cache.tables[resource]));
  const asked = useRef({});

  useEffect(() => {
    const { reports } = engine.user ?? {};
    const last = asked.current;
    if (!focused) last.at = 0;
    if (!key || !reports || !focused) return undefined;
    if (last.key === key && last.sources === sources && last.online === online) return undefined;

    const ask = async () => {
      const turn = (asked.current = { key, sources, online, at: Date.now() });
      const show = (change) =>
        asked.current === turn && setSaved((shown) => ({ ...(shown?.key === key && shown), key, ...change }));
      const given = JSON.parse(query);
      if (last.key !== key) show({ answer: await reports.last(name, given), loading: true });
      await reports.fetch(name, given).then(
        (answer) => {
          turn.rows = answer.rows.length;
          show({ answer, loading: false, failure: null });
        },
        async (failure) => {
          const answer = failure.offline && (await reports.last(name, given));
          show({ ...(answer && { answer }), loading: false, failure });
        },
      );
    };
    const pause = pauseAfter(last.rows);
    const dueIn = last.key === key && last.online === online ? last.at + pause - Date.now() : 0;
    const timer = setTimeout(ask, Math.min(pause, Math.max(0, dueIn)));
    return () => clearTimeout(timer);
  }, [key, name, query, sources, online, focused]);

  const csv = useCallback(() => engine.user.api.csv(name, JSON.parse(query)), [name, query]);
  const { rows = NO_ROWS, totals = null, at = null } = state?.answer ?? {};
  const failure = state?.failure ?? null;
  const offline = Boolean(failure?.offline);
  return {
    rows,
    totals,
    at,
    loading: Boolean(key) && (state?.loading ?? true),
    offline,
    error: offline ? null : failure,
    csv,
  };
}
