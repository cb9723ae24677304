import { router } from 'expo-router';
import { useMemo } from 'react';
import { RESOURCES } from '../../valueobjects/index.js';
import { compareNames } from '../utils/words';
import { useCan } from './useCan';
import { useRecords } from './useRecords';

function usualOrder({ title, date }) {
  if (title) return (a, b) => compareNames(a[title], b[title]);
  return (a, b) => compareNames(b[date] ?? '', a[date] ?? '');
}

/**
 * The props of a `List` of one resource: by name or newest first, and archived records last.
 * A row opens `<path>/<id>`, and Add, for a role that may, `<path>/new`.
 */
export function useRecordList(resource, path, order) {
  const all = useRecords(resource);
  const can = useCan();
  const records = useMemo(() => {
    const compare = order ?? usualOrder(RESOURCES[resource]);
    return [...all].sort((a, b) => Boolean(a.archived) - Boolean(b.archived) || compare(a, b));
  }, [all, order, resource]);
  return {
    records,
    onOpen: ({ id }) => router.navigate(`${path}/${id}`),
    onAdd: can(resource, 'create') ? () => router.navigate(`${path}/new`) : undefined,
  };
}
