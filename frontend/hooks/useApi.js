import { useEngine } from './useEngine';

/**
 * The API module, for what needs a connection: `invite({ email, role })`, `weather(farmId)` (8 s at most),
 * `photo(photoPath)`, `get(path, params)`, `list(resource, params)`. A call throws a Refusal, with `offline: true` when
 * the server did not answer. Records are written with `useWrites`.
 */
export const useApi = () => useEngine((user) => user?.api);
