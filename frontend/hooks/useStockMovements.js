import { useEffect, useState } from 'react';
import { useApi } from './useApi';
import { useEngine } from './useEngine';

const PAGE = 20;
const START = { rows: [], next: null, loading: true, offline: false, error: null };

/**
 * The movements behind a balance, newest first, as the server has them. They are fetched afresh when it changes.
 * @returns {{ rows: object[], more: boolean, loading: boolean, offline: boolean, error: Error|null,
 *   loadMore: () => Promise<void> }}
 */
export function useStockMovements({ id, on_hand, pending }) {
  const api = useApi();
  const online = useEngine((user) => user?.sync.online ?? false);
  const key = [id, on_hand, pending, online].join();
  const path = `/graded-stock/${id}/movements`;
  const [saved, setSaved] = useState(null);
  const state = saved?.key === key ? saved : { ...START, loading: online, offline: !online };

  useEffect(() => {
    if (!online) return undefined;
    let current = true;
    const settle = (outcome) => current && setSaved({ ...START, key, loading: false, ...outcome });
    api.get(path, { limit: PAGE }).then(
      ({ data, next }) => settle({ rows: data, next }),
      // The server has no balance for a cell that nothing has moved yet.
      (error) => settle(error.offline ? { offline: true } : { error: error.code === 'not_found' ? null : error }),
    );
    return () => (current = false);
  }, [api, key, online, path]);

  async function loadMore() {
    const { data, next } = await api.get(path, { limit: PAGE, after: state.next });
    setSaved((last) => (last === state ? { ...last, rows: [...last.rows, ...data], next } : last));
  }
  return { ...state, more: state.next !== null, loadMore };
}
