import { useMemo } from 'react';
import { attachPhoto, saveWrites } from '../offline/writes.js';
import { engine } from './engine';
import { useIsMounted } from './useIsMounted';

/**
 * Saves on the tablet and sends. Each call resolves `{ record, pending, warnings }` or throws a Refusal, in which case
 * nothing is left queued. Online it waits up to 3 s for the server's answer; `{ wait: false }` skips that, and a later
 * refusal goes to Needs attention. `{ seenAt }` is the record's `updated_at` when the form was opened.
 *
 * `several([{ resource, action, id?, input? }], options)` checks and queues all or none, and resolves an array. An
 * `action` is `create`, `update`, `delete` or an action's name; a thrown Refusal has the `index` of its write. If the
 * server stores some and refuses others, it resolves: the refused ones carry `refusal` and wait under Needs attention.
 */
export function useWrites() {
  const isOpen = useIsMounted();

  return useMemo(() => {
    const several = (writes, { wait } = {}) => saveWrites(engine.user, writes, { wait, isOpen });
    const one = async (write, { seenAt, wait } = {}) => (await several([{ ...write, seenAt }], { wait }))[0];
    return {
      create: (resource, input, options) => one({ resource, action: 'create', input }, options),
      update: (resource, id, input, options) => one({ resource, action: 'update', id, input }, options),
      remove: (resource, id, options) => one({ resource, action: 'delete', id }, options),
      act: (resource, id, action, input, options) => one({ resource, action, id, input }, options),
      several,
      /** An id ahead of its write, for a caller that must know the record before it is saved. */
      newId: engine.newId,
      attachPhoto: (observationId, uri) => attachPhoto(engine.user, observationId, uri),
    };
  }, [isOpen]);
}
