import { canWrite, forbidden, parseWrite, Refusal, RESOURCES, writeContext } from '../../valueobjects/index.js';
import { layWrite } from './effects.js';
import { MAX_REQUEST_CHARS } from './pace.js';

/**
 * @typedef {object} Write What a user wants done.
 * @property {string} resource
 * @property {string} action `create`, `update`, `delete`, or an action of the resource
 * @property {string} [id] the record; a new one gets an id unless it is given here or in `input`
 * @property {object} [input]
 * @property {boolean} [checkStock] false leaves the stock to the server, which may know better
 * @property {string} [seenAt] the `updated_at` of the record when the form was opened; its present one unless given
 */

/** Only what the user gave is sent, in its clean form. The server fills in the rest from `updated_at`. */
function cleanInput({ resource, action, input = {} }) {
  if (action === 'photo') return input;
  const parsed = parseWrite(RESOURCES[resource], action, input);
  return Object.fromEntries(Object.entries(parsed).filter(([name]) => input[name] !== undefined));
}

/** A session's id follows from its farm, date and batch, of which the last two may be left out. */
function derivedId(resource, input, context) {
  const { idOf, fields } = RESOURCES[resource];
  return idOf?.({ ...input, date: input.date ?? context.day, batch: input.batch ?? fields.batch.fallback });
}

/**
 * Checks a write by the shared rules, against `draft`, and lays it there.
 * @param {Write} write
 * @param {string} at when the user made it
 * @returns {Omit<import('./queue.js').Entry, 'seq'>}
 */
export function draftEntry(store, draft, write, at) {
  const { resource, action, checkStock = true } = write;
  const { context } = store;
  if (!canWrite(context.user.role, resource, action === 'photo' ? 'update' : action)) throw forbidden();
  const input = cleanInput(write);
  const isNew = action === 'create';
  const givenId = resource === 'company' ? context.company.id : (write.id ?? write.input?.id);
  const record_id =
    (isNew && derivedId(resource, input, writeContext({ ...context, now: at }))) || (givenId ?? store.newId());
  const { pending, pending_actions, pending_photo, ...base } = draft.get(resource, record_id) ?? write.base ?? {};
  const write_id = store.newId();
  const entry = {
    id: write_id,
    by: context.user.email,
    write_id,
    resource,
    record_id,
    action,
    body: { ...input, updated_at: at, ...(!isNew && { seen_at: write.seenAt ?? base.updated_at }) },
    ...(!isNew && base.id && { base }),
    ...(!isNew && !store.cache.tables[resource]?.has(record_id) && !pending && { uncached: true }),
    state: 'waiting',
  };
  if (JSON.stringify(entry).length > MAX_REQUEST_CHARS)
    throw new Refusal('too_large', 'This entry is too large to send.');
  layWrite(draft, entry, { ...context, checkStock });
  return entry;
}
