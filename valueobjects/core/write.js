// What a write does to its own record. The server stores the result; a tablet shows it while the write is queued.
import { dayIn } from './calendar.js';
import { id, instant, optional, parseInput, schemaOf, withFallbacks } from './fields.js';
import { invalid, Refusal, wrongStatus } from './refusal.js';

const envelopeSchema = schemaOf({
  write_id: optional(id()),
  updated_at: optional(instant()),
  seen_at: optional(instant()),
});
const newIdSchema = schemaOf({ id: optional(id()) });

/** The `write_id`, `updated_at` and `seen_at` of a body; null where left out. */
export const parseEnvelope = (body) => parseInput(envelopeSchema, body);
export const parseNewId = (body) => parseInput(newIdSchema, body).id;

/** @returns {import('./resource.js').WriteContext} A time in the future counts as now. */
export function writeContext({ company, user, get, now, updatedAt }) {
  const at = updatedAt && updatedAt < now ? updatedAt : now;
  return { company, user, get, at, day: dayIn(company.time_zone, at), today: dayIn(company.time_zone, now) };
}

/** The fields that a verb takes. A verb is `create`, `update`, `delete` or the name of an action. */
export const fieldsOf = (resource, verb) => (verb === 'delete' ? {} : (resource.actions[verb] ?? resource).fields);

/** Checks a body's shape and gives the clean input. */
export function parseWrite(resource, verb, body) {
  if (verb === 'delete') return {};
  if (verb === 'create') return parseInput(resource.createSchema, body);
  if (verb !== 'update') return parseInput(resource.actions[verb].schema, body);
  const changes = parseInput(resource.updateSchema, body);
  return Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
}

/** Whether a write loses to a newer change of its record. One without a time is being made now, and never does. */
export function isStale(resource, verb, current, { updated_at, seen_at }) {
  const newerWins = verb === 'update' || verb === 'delete' || resource.actions[verb]?.newerWins;
  return Boolean(newerWins && updated_at) && updated_at < current.updated_at && seen_at !== current.updated_at;
}

/**
 * The record after a write, or null after a delete. Throws a Refusal for whatever can be judged from the record and
 * those that it refers to.
 * @param {{ verb: string, id?: string, input: object, current?: object }} write `input` is from `parseWrite`
 * @param {import('./resource.js').WriteContext} context
 */
export function nextRecord(resource, { verb, id, input, current }, context) {
  const fields = fieldsOf(resource, verb);
  requirePastFacts(fields, input, context);
  if (verb === 'create') return created(resource, id, withFallbacks(fields, input, context), context);
  if (verb === 'delete') {
    resource.guard?.(current, null, context);
    return null;
  }
  const next =
    verb === 'update'
      ? edited(resource, current, input, context)
      : acted(resource.actions[verb], current, withFallbacks(fields, input, context), context);
  return { ...next, updated_at: stampAfter(current.updated_at, context.at) };
}

/** `parseWrite` and `nextRecord` in one step, from a body as it is sent. */
export const applyWrite = (resource, { verb, id, body, current }, context) =>
  nextRecord(resource, { verb, id, current, input: parseWrite(resource, verb, body) }, context);

function created(resource, id, input, context) {
  const derivedId = resource.idOf?.(input);
  if (derivedId && id && id !== derivedId) {
    throw invalid({ id: 'This id is not the one derived from the farm, date and batch.' });
  }
  const record = {
    id: derivedId ?? id,
    company_id: context.company.id,
    ...input,
    ...resource.start?.(input, context),
    updated_at: context.at,
  };
  return Object.assign(record, resource.settle?.(record, null, context));
}

function edited(resource, current, changes, context) {
  const record = { ...current, ...changes };
  resource.guard?.(current, record, context);
  return Object.assign(record, resource.settle?.(record, current, context));
}

function acted({ from, to, refusal, apply }, current, input, context) {
  if (from && !from.includes(current.status)) throw wrongStatus(refusal);
  return { ...current, ...(to && { status: to }), ...apply?.(current, input, context) };
}

/** An older write that is still taken moves `updated_at` on by a millisecond, so that others can tell it changed. */
const stampAfter = (stored, at) => (at >= stored ? at : new Date(Date.parse(stored) + 1).toISOString());

function requirePastFacts(fields, input, { company, today }) {
  for (const [name, { fact, kind }] of Object.entries(fields)) {
    if (!fact || !input[name]) continue;
    const day = kind === 'date' ? input[name] : dayIn(company.time_zone, input[name]);
    // A five-digit year would sort before today.
    if (day > today || day.length > 10) throw invalid({ [name]: 'This cannot be after today.' });
  }
}

export const staleRefusal = (resource, current) =>
  new Refusal('stale', 'Someone changed this record after you did, so their version stands.', {
    current,
    notice: Boolean(resource.notice),
  });
