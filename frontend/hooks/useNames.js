import { useMemo } from 'react';
import { formatDay } from '../../valueobjects/index.js';
import { compareNames } from '../utils/words';
import { useEngineParts } from './useEngine';

const LISTS = [
  ...['farms', 'blocks', 'varieties', 'grades', 'reject-reasons', 'plantings'],
  ...['customers', 'items', 'suppliers', 'purchase-orders', 'employees'],
];
const UNKNOWN = '–';

const isOffered = (record) => !record.archived && record.active !== false && record.stage !== 'uprooted';
const byLength = (a, b) => a.record.min_cm - b.record.min_cm;
const byLabel = (a, b) => compareNames(a.label, b.label);

function namesIn(lists) {
  const find = (resource, id) => lists[resource]?.get(id);
  const describe = {
    // Two farms may each have a block A1.
    blocks: ({ name, farm_id }) => (lists.farms.size > 1 ? `${name} (${nameOf('farms', farm_id)})` : name),
    plantings: ({ block_id, variety_id }) => `${nameOf('blocks', block_id)} · ${nameOf('varieties', variety_id)}`,
    'purchase-orders': ({ supplier_id, ordered_on }) =>
      `${nameOf('suppliers', supplier_id)} · ${formatDay(ordered_on)}`,
  };

  function nameOf(resource, id) {
    const record = find(resource, id);
    return record ? (describe[resource]?.(record) ?? record.name ?? record.label) : UNKNOWN;
  }

  const sorted = {};
  function optionsOf(resource, chosen = [], filter = () => true) {
    sorted[resource] ??= [...(lists[resource]?.values() ?? [])]
      .map((record) => ({ value: record.id, label: nameOf(resource, record.id), record }))
      .sort(resource === 'grades' ? byLength : byLabel);
    return sorted[resource].filter(({ record }) => (isOffered(record) && filter(record)) || chosen.includes(record.id));
  }
  return { find, nameOf, optionsOf };
}

/**
 * The lists that other records refer to: `nameOf(resource, id)`, `find(resource, id)`, and
 * `optionsOf(resource, chosenIds?, filter?)`, which is sorted and leaves out what is archived unless it is chosen.
 */
export function useNames() {
  const lists = useEngineParts((user) =>
    Object.fromEntries(LISTS.map((name) => [name, user?.store.view.lookup(name)])),
  );
  return useMemo(() => namesIn(lists), [lists]);
}
