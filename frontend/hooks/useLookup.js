import { useEngine } from './useEngine';

const NONE = new Map();

/** The rows of `useRecords` as a Map by id. */
export const useLookup = (resource) => useEngine((user) => user?.store.view.lookup(resource) ?? NONE);
