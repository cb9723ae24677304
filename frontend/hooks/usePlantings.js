import { useMemo } from 'react';
import { byBlock } from '../utils/harvestSheet';
import { useHistory } from './useHistory';
import { useNames } from './useNames';

/**
 * Plantings by block, each with its `block` and `variety` named. The tablet holds the live ones; `withUprooted` fetches
 * those that were uprooted longer ago.
 */
export function usePlantings({ withUprooted = false } = {}) {
  const { nameOf } = useNames();
  const { records, loading, offline } = useHistory('plantings', {}, { enabled: withUprooted, whole: true });
  return { plantings: useMemo(() => byBlock(records, nameOf), [records, nameOf]), loading, offline };
}
