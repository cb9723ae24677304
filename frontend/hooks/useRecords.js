import { useEngine } from './useEngine';

const NONE = [];

/**
 * A resource's working set, in no set order, with queued writes laid over it. The array is shared, and the same until
 * the resource changes: copy it before sorting. A row or balance that a queued write has touched has `pending: true`,
 * and a written row has `pending_actions`, such as `['create', 'confirm']`.
 */
export const useRecords = (resource) => useEngine((user) => user?.store.view.rows(resource) ?? NONE);
