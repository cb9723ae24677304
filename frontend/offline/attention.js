// What a user can do about the entries that the server refused.
import { firstOpenBatch, groupBy, Refusal, RESOURCES, sessionId } from '../../valueobjects/index.js';
import { sameRecord } from './dependants.js';
import { draftEntry } from './drafts.js';
import { layWrite } from './effects.js';

const SESSIONS = 'grading-sessions';

/** A new count or reject for a closed session. A correction of a stored row cannot move, or it would count twice. */
export const isLateRow = ({ state, action, error }) =>
  state === 'refused' && action === 'create' && error.code === 'session_closed';

const refusedAmong = (store, ids) => store.entries.filter(({ id, state }) => state === 'refused' && ids.includes(id));

const heldOnSameRecord = (store, entry) =>
  store.entries.filter((other) => sameRecord(other, entry) && entry.holds.includes(other.id));

const waitingAgain = ({ error, holds, ...entry }) => ({ ...entry, state: 'waiting' });

/** What the user entered. */
export const inputOf = ({ body: { updated_at, seen_at, ...input } }) => input;

async function resolve({ store, sync }, work) {
  await store.change(async () => {
    await work();
    await store.notices.keepCurrent(store.queue.entries);
  });
  sync.soon();
}

/** Keeps a write that a form had refused for stock as a refused entry, for a fact that has happened all the same. */
export const setAside = ({ store, clock }, write, refusal) =>
  store.change(() => {
    const entry = draftEntry(store, store.view.draft(), { ...write, checkStock: false }, clock.instant());
    const seq = store.queue.nextSeq;
    const error = { ...refusal.toJSON(), status: refusal.status };
    return store.save([{ ...entry, seq, state: 'refused', error, holds: [] }]);
  });

/** Sends entries again as they are. */
export const retry = (user, ids) =>
  resolve(user, () => user.store.save(refusedAmong(user.store, ids).map(waitingAgain)));

/** Forgets entries. What means nothing without them goes too; whatever else they held is sent. */
export const discard = (user, ids) =>
  resolve(user, () => {
    const { store } = user;
    const withChanges = (entry) => [
      entry,
      ...(entry.action === 'create' ? heldOnSameRecord(store, entry) : []),
      ...store.entries.filter(({ id, replaces }) => replaces === entry.id && entry.holds.includes(id)),
    ];
    return store.drop(refusedAmong(store, ids).flatMap(withChanges));
  });

/** A session's id follows from its date, so correcting the date takes its rows and its close to another id. */
function redirected(store, { record_id: from, holds }, to) {
  return store.entries
    .filter(({ id }) => holds.includes(id))
    .map((held) => JSON.parse(JSON.stringify(held).replaceAll(from, to)));
}

/** An action whose time was left empty, such as recording a spray, happened when it was entered, however late it is fixed. */
function withEnteredTime({ resource, action, body }, input) {
  const fields = Object.entries(RESOURCES[resource].actions[action]?.fields ?? {});
  const unsaid = fields.filter(([name, { kind, fact }]) => kind === 'instant' && fact && !input[name]);
  return { ...input, ...Object.fromEntries(unsaid.map(([name]) => [name, body.updated_at])) };
}

/**
 * A new write in a refused one's place, and for the same record, so that it can never be stored beside it. A new
 * record keeps the time at which it was entered; any other write is made now, and so wins over earlier changes.
 */
function amended({ store, clock }, draft, entry, input) {
  const { id, seq, resource, action, record_id, base, body, error } = entry;
  const at = action === 'create' && body.updated_at < clock.instant() ? body.updated_at : clock.instant();
  const write = { resource, action, id: record_id, input: withEnteredTime(entry, input), base: error.current ?? base };
  const replacement = { ...draftEntry(store, draft, write, at), id, seq };
  if (replacement.record_id !== record_id) return [...redirected(store, entry, replacement.record_id), replacement];
  // The held writes were made on top of this one, and must not lose to its newer time.
  const followers = heldOnSameRecord(store, entry).map((held) => {
    const seen_at = draft.get(resource, record_id)?.updated_at;
    try {
      layWrite(draft, held, store.context);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
    }
    return { ...held, body: { ...held.body, seen_at } };
  });
  return [...followers, replacement];
}

/** Sends an entry again with corrected input, or without any, applies a stale edit once more. */
export const fix = (user, id, changes = {}) =>
  resolve(user, () => {
    const draft = user.store.view.draft();
    const entries = refusedAmong(user.store, [id]);
    return user.store.save(entries.flatMap((entry) => amended(user, draft, entry, { ...inputOf(entry), ...changes })));
  });

/** The sessions of a late row's farm and day. Those of an earlier week have left the cache, so the server is asked. */
async function sessionsBeside({ store, api, clock }, id) {
  const session = store.view.get(SESSIONS, id) ?? (await api.get(`/${SESSIONS}/${id}`));
  const { farm_id, date } = session;
  const sameDay = (other) => other.farm_id === farm_id && other.date === date;
  const cached = RESOURCES[SESSIONS].keptUntil({ status: 'closed', date }) > clock.instant().slice(0, 10);
  const older = cached ? [] : (await api.list(SESSIONS, { from: date, to: date })).data;
  return { farm_id, date, sessions: () => [...older, ...store.view.rows(SESSIONS)].filter(sameDay) };
}

/**
 * Moves late rows to the first batch of their date that is not closed, and opens that batch if need be.
 * @returns {Promise<string[]>} the ids of the sessions that took them
 */
export async function moveToOpenBatch(user, ids) {
  const { store, clock } = user;
  const lateRows = () => refusedAmong(store, ids).filter(isLateRow);
  const targets = [];
  for (const closedId of groupBy(lateRows(), ({ body }) => body.session_id).keys()) {
    const { farm_id, date, sessions } = await sessionsBeside(user, closedId);
    await resolve(user, async () => {
      const rows = lateRows().filter(({ body }) => body.session_id === closedId);
      if (rows.length === 0) return;
      const draft = store.view.draft();
      const input = { farm_id, date, batch: firstOpenBatch(sessions()) };
      const session_id = sessionId(input);
      // Opening a batch that exists changes nothing, and this way it is sure to be sent before the rows.
      const opening = draftEntry(store, draft, { resource: SESSIONS, action: 'create', input }, clock.instant());
      const moved = rows.flatMap((row) => amended(user, draft, row, { ...inputOf(row), session_id }));
      await store.save([{ ...opening, seq: rows[0].seq - 0.5 }, ...moved]);
      targets.push(session_id);
    });
  }
  return targets;
}
