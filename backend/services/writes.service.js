import { setImmediate as nextTurn } from 'node:timers/promises';
import { v7 as uuidV7 } from 'uuid';
import {
  canRead,
  fieldsOf,
  forbidden,
  invalid,
  isStale,
  notFound,
  referencesIn,
  Refusal,
  staleRefusal,
  withFallbacks,
  writeContext,
} from '../../valueobjects/index.js';
import { deletionId, inCompanyLock } from '../models/index.js';
import { ReadsService } from './reads.service.js';

/**
 * @typedef {object} Command A parsed write, from a REST call or from a sync.
 * @property {object} [resource] missing when the path names no write
 * @property {string} verb
 * @property {string | null} id
 * @property {{ write_id?: string, updated_at?: string, seen_at?: string }} envelope
 * @property {boolean} permitted
 * @property {object} [input]
 * @property {Refusal} [refusal] what is wrong with the request. It waits, since a replay is answered whatever it holds
 * @property {string} [sessionId] the grading session that the body names
 * @property {(write: Write) => Promise<object | null>} perform the service that does it
 */

/**
 * @typedef {object} Write A command that has passed the checks common to all, with the records that it names loaded.
 * @property {import('../models/storage/unit-of-work.js').UnitOfWork} work
 * @property {object} resource
 * @property {string} verb
 * @property {string} id
 * @property {object} input
 * @property {object} [current]
 * @property {import('../../valueobjects/core/resource.js').WriteContext} context
 * @property {{ code: string, message: string }[]} warnings for the service to add to
 */

/** @typedef {{ status: number, record?: object, warnings?: object[], refusal?: Refusal }} Outcome */

// The embedded database answers without ever waiting, so a long batch would otherwise stall all reads.
const WRITES_PER_TURN = 100;

/** The one way in for every write to a resource. */
export class WritesService {
  /** @returns {Promise<Outcome[]>} once all that were accepted are on disk */
  static apply(user, commands) {
    const hints = { size: commands.length, needs: [['company', user.company_id], ...commands.flatMap(needsOf)] };
    return inCompanyLock(user.company_id, (work) => applyInOrder(work, user, commands), hints);
  }

  static async applyOne(user, command) {
    const [outcome] = await WritesService.apply(user, [command]);
    if (outcome.refusal) throw outcome.refusal;
    return outcome;
  }
}

function needsOf({ resource, verb, id, envelope, input }) {
  if (!resource) return [];
  const needs = input ? referencesIn(fieldsOf(resource, verb), input).map((to) => [to.resource, to.id]) : [];
  if (envelope.write_id) needs.push(['writes', envelope.write_id]);
  if (id) needs.push([resource.name, id]);
  if (id && verb === 'create') needs.push(['deletions', deletionId(resource.name, id)]);
  return needs;
}

async function applyInOrder(work, user, commands) {
  const refused = { records: new Set(), sessions: new Set() };
  const outcomes = [];
  for (const command of commands) {
    try {
      outcomes.push(await applyCommand(work, user, command, refused));
      work.keep();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      work.discard();
      noteRefused(work, command, refused);
      outcomes.push({ status: error.status, refusal: error });
    }
    if (outcomes.length % WRITES_PER_TURN === 0) await nextTurn();
  }
  return outcomes;
}

/** By id alone: a count that is turned into a reject keeps its id, and the reject must not be stored beside it. */
function noteRefused(work, command, { records, sessions }) {
  if (!command.resource) return;
  if (command.id) records.add(command.id);
  if (!command.resource.fields.session_id) return;
  sessions.add(command.sessionId).add(work.peek(command.resource.name, command.id)?.session_id);
}

async function applyCommand(work, user, command, refused) {
  const { resource, verb, envelope, input } = command;
  if (!resource) throw command.refusal;
  const context = writeContext({
    company: work.peek('company', user.company_id),
    user,
    get: (name, id) => work.peek(name, id),
    now: new Date().toISOString(),
    updatedAt: envelope.updated_at,
  });
  const answer = (record) => ReadsService.present(resource.name, record, context.today);
  const replayOf = async (id, warnings) => {
    const record = (await work.get(resource.name, id)) ?? { id, deleted: true };
    return { status: 200, record: canRead(user.role, resource.name) ? answer(record) : { id }, warnings };
  };

  const applied = envelope.write_id && work.peek('writes', envelope.write_id);
  if (applied) return replayOf(applied.record_id, applied.warnings ?? undefined);
  if (!command.permitted) throw forbidden();
  const id = command.id ?? (input && resource.idOf?.(withFallbacks(resource.fields, input, context)));
  if (verb === 'create' && id && (await wasEverStored(work, resource, id))) return replayOf(id);
  if (refused.records.has(id) || (verb === 'close' && refused.sessions.has(id))) {
    throw new Refusal('earlier_write_refused', 'An earlier entry that this one depends on was refused.');
  }

  const current = verb === 'create' ? undefined : work.peek(resource.name, id);
  if (verb !== 'create' && !current) throw notFound();
  if (command.refusal) throw command.refusal;
  if (current && isStale(resource, verb, current, envelope)) {
    throw staleRefusal(resource, answer(current));
  }
  await loadReferences(work, command, current);

  const write = { work, resource, verb, id: id ?? uuidV7(), input, current, context, warnings: [] };
  if (resource.notice && current && envelope.seen_at && envelope.seen_at !== current.updated_at) {
    write.warnings.push({
      code: 'overwrote',
      message: 'Someone else had changed this record. Yours is the newer change.',
    });
  }
  const record = await command.perform(write);
  const warnings = write.warnings.length ? write.warnings : undefined;
  if (envelope.write_id) work.put('writes', { id: envelope.write_id, record_id: write.id, warnings });
  return { status: verb === 'create' ? 201 : 200, record: answer(record ?? { ...current, deleted: true }), warnings };
}

const wasEverStored = async (work, { name }, id) =>
  (await work.get(name, id)) ?? (await work.get('deletions', deletionId(name, id)));

async function loadReferences(work, { resource, verb, input }, current) {
  const missing = referencesIn(fieldsOf(resource, verb), input).filter((to) => !work.peek(to.resource, to.id));
  if (missing.length) {
    throw invalid(Object.fromEntries(missing.map(({ path }) => [path, 'This does not exist, or it was deleted.'])));
  }
  if (!current) return;
  const idsByResource = {};
  for (const to of referencesIn(resource.fields, current)) (idsByResource[to.resource] ??= []).push(to.id);
  for (const [name, ids] of Object.entries(idsByResource)) await work.load(name, ids);
}
