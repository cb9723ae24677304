import { useEffect, useState } from 'react';
import { fetchRecord } from '../offline/history.js';
import { engine } from './engine';
import { useEngine, useOnline } from './useEngine';

/**
 * One record, and why it is not there if it is not: still `loading`, out of reach while `offline`, or `missing`.
 * A record outside the working set is fetched, and can then be edited like any other.
 */
export function useRecordState(resource, id) {
  const record = useEngine((user) => (id ? user?.store.view.get(resource, id) : undefined));
  const online = useOnline();
  const [failed, setFailed] = useState(null);
  const wanted = Boolean(id) && !record;
  const key = `${resource}/${id}/${online}`;

  useEffect(() => {
    if (!wanted || !engine.user) return;
    fetchRecord(engine.user, resource, id).then(
      () => setFailed({ key, offline: false }),
      (error) => setFailed({ key, offline: Boolean(error.offline) }),
    );
  }, [wanted, resource, id, key]);

  const settled = wanted && failed?.key === key;
  return {
    record,
    loading: wanted && !settled,
    offline: settled && failed.offline,
    missing: settled && !failed.offline,
  };
}

/** One record with queued writes laid over it, or undefined. See `useRecordState`. */
export const useRecord = (resource, id) => useRecordState(resource, id).record;
