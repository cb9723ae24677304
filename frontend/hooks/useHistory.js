import { useCallback, useEffect, useMemo, useState } from 'react';
import { LIMITS } from '../../valueobjects/index.js';
import { fetchPage, matches, newestFirst } from '../offline/history.js';
import { engine } from './engine';
import { useEngineParts, useOnline } from './useEngine';
import { useRecords } from './useRecords';

const START = { ids: [], next: undefined, more: true, loading: true, offline: false, error: null };
const IDLE = { ...START, more: false, loading: false };

/**
 * A list that reaches beyond the working set: the cache and the pages fetched so far, newest first, with queued
 * writes laid over both. The first page is fetched at once, and `loadMore` fetches the next: a
 * `large` one for a search.
 * @param {object} [filters] as the API takes them: a parent such as `planting_id`, `status`, `from`, `to`
 * @param {{ enabled?: boolean, whole?: boolean }} [options] `enabled: false` asks the server nothing; `whole` fetches
 *   every page, for a figure that adds them up
 * @returns {{ records: object[], loadMore: Function, loading: boolean, more: boolean, offline: boolean,
 *   error: Error|null }}
 */
export function useHistory(resource, filters = {}, { enabled = true, whole = false } = {}) {
  const query = JSON.stringify(filters);
  const key = resource + query;
  const [saved, setSaved] = useState(null);
  const { ids, next, more, loading, large, offline, error } = !enabled ? IDLE : saved?.key === key ? saved : START;
  const online = useOnline();

  // A page is wanted whenever `loading` is set, or the last one failed and the connection is back.
  const wanted = loading || (offline && online);
  useEffect(() => {
    if (!wanted || !engine.user) return undefined;
    let current = true;
    const settle = (outcome) => current && setSaved({ ...START, key, ids, next, loading: false, ...outcome });
    fetchPage(engine.user, resource, JSON.parse(query), next, whole || large ? LIMITS.listPage : undefined).then(
      (page) => {
        const more = page.next !== null;
        settle({ ids: [...ids, ...page.ids], next: page.next, more, loading: whole && more });
      },
      (failure) => settle(failure.offline ? { offline: true } : { error: failure, more: false }),
    );
    return () => (current = false);
  }, [wanted, loading, key, resource, query, ids, next, whole, large]);

  const cached = useRecords(resource);
  const fetched = useEngineParts((user) => ids.map((id) => user?.store.view.get(resource, id)));
  const records = useMemo(() => {
    const given = JSON.parse(query);
    const byId = new Map([...fetched.filter(Boolean), ...cached].map((row) => [row.id, row]));
    return [...byId.values()].filter((row) => matches(resource, given, row)).sort(newestFirst(resource));
  }, [cached, fetched, resource, query]);

  const loadMore = useCallback(
    (page) =>
      setSaved((last) =>
        last?.key === key && last.more && !last.loading ? { ...last, ...page, loading: true } : last,
      ),
    [key],
  );
  return { records, loadMore, loading, more, offline, error };
}
