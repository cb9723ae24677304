import { Op } from 'sequelize';
import { z } from 'zod';
import { canRead, RESOURCES, ROLES } from '../../valueobjects/index.js';
import { readCounter, readSnapshot, settledCounter, TABLES } from '../models/index.js';
import { decodeCursor, encodeCursor } from '../utils/cursor.util.js';
import { ReadsService } from './reads.service.js';
import { WritesService } from './writes.service.js';

const SYNCED = Object.values(RESOURCES).filter(({ synced }) => synced);

const key = z.string().regex(/^[\w-]{1,36}$/);
const cursorSchema = z.object({
  role: z.enum(ROLES),
  // The last commit that the tablet has heard of, and the last change that it has been sent.
  commit: z.int(),
  seq: z.int(),
  // While the working set is being sent: as of which day, and how far it has got.
  set: z
    .object({
      today: z.iso.date(),
      name: z.enum(SYNCED.map(({ name }) => name)),
      after: z.array(key).max(2).nullable(),
    })
    .optional(),
});

export class SyncService {
  /** Applies a tablet's queued writes, then gives the next page of what it lacks. */
  static async exchange(user, { commands, cursor, limit }) {
    const outcomes = commands.length ? await WritesService.apply(user, commands) : [];
    const position = cursor ? decodeCursor(cursorSchema, cursor) : null;
    const { counter, time } = await settledCounter(user.company_id);
    const isUpToDate = position?.role === user.role && !position.set && position.seq === counter.last_seq;
    const pulled = isUpToDate
      ? { changes: {}, cursor, more: false, reset: false }
      : await readSnapshot((transaction) => pull(user, { position, hadCursor: Boolean(cursor), limit }, transaction));
    return { outcomes, ...pulled, server_time: time };
  }
}

async function pull({ company_id: companyId, role }, { position, hadCursor, limit }, transaction) {
  const counter = await readCounter(companyId, { transaction });
  const today = await ReadsService.today(companyId, { transaction });
  const names = SYNCED.map(({ name }) => name).filter((name) => canRead(role, name));
  const canContinue =
    position?.role === role &&
    (!position.set || names.includes(position.set.name)) &&
    (position.commit === counter.last_seq ||
      (await TABLES.commits.get(companyId, String(position.commit), { transaction })));
  const from = canContinue ? position : { seq: counter.last_seq, set: { today, name: names[0], after: null } };

  const reader = { companyId, counter, names, limit, transaction };
  const { rows, ...next } = from.set ? await workingSetPage(reader, from) : await changesPage(reader, from);
  const changes = {};
  for (const { name, record } of rows) (changes[name] ??= []).push(ReadsService.present(name, record, today));
  return {
    changes,
    cursor: encodeCursor({ role, commit: counter.last_seq, ...next }),
    more: Boolean(next.set) || next.seq < counter.last_seq,
    reset: hadCursor && !canContinue,
    // A changed role starts the working set afresh, so this is where a tablet learns of it.
    ...(!canContinue && { role }),
    ...(!canContinue && next.set && { total: await workingSetSize(reader, today) }),
  };
}

async function changesPage({ companyId, counter, names, limit, transaction }, { seq }) {
  const hasChanged = (name) => counter.heads[name] > seq;
  const { changes, more } = await ReadsService.changesAfter(companyId, {
    names: names.filter(hasChanged),
    deletedFrom: hasChanged('deletions') ? names : [],
    seq,
    limit,
    transaction,
  });
  return { rows: changes, seq: more ? changes.at(-1).seq : counter.last_seq };
}

/** Whatever changes while the set is being paged has a later change number than `seq`, and follows it. */
async function workingSetPage({ companyId, counter, names, limit, transaction }, { seq, set }) {
  const rows = [];
  for (const name of names.slice(names.indexOf(set.name))) {
    if (!counter.heads[name]) continue;
    const { where, by } = await workingSetOf(companyId, name, set.today, transaction);
    const room = limit - rows.length;
    const after = name === set.name && set.after?.length === by.length ? set.after : null;
    const found = await TABLES[name].page(companyId, { by, after }, { where, limit: room + 1, transaction });
    for (const record of found.slice(0, room)) rows.push({ name, record });
    if (found.length > room) {
      const last = found[room - 1];
      const valueOf = (column) => (column === 'kept_until' ? RESOURCES[name].keptUntil(last) : last[column]);
      return { rows, seq, set: { today: set.today, name, after: last ? by.map(valueOf) : null } };
    }
  }
  return { rows, seq };
}

/** For the progress bar of a first sync that takes several pages. */
async function workingSetSize({ companyId, names, transaction }, today) {
  let size = 0;
  for (const name of names) {
    const { where } = await workingSetOf(companyId, name, today, transaction);
    size += await TABLES[name].model.count({ where: { ...where, company_id: companyId }, transaction });
  }
  return size;
}

/** Which rows of a resource a tablet holds, and an indexed order in which to page them. */
async function workingSetOf(companyId, name, today, transaction) {
  const { keptUntil, keptWith } = RESOURCES[name];
  if (keptUntil) return { where: { kept_until: { [Op.gte]: today } }, by: ['kept_until', 'id'] };
  if (!keptWith) return { by: ['id'] };
  const { where } = await workingSetOf(companyId, keptWith.resource, today, transaction);
  const parents = await TABLES[keptWith.resource].find(companyId, { where, attributes: ['id'], transaction });
  return { where: { [keptWith.key]: parents.map(({ id }) => id) }, by: [keptWith.key, 'id'] };
}
