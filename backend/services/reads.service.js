import { Op } from 'sequelize';
import { z } from 'zod';
import { dayIn, FOR_EVER, invalid, invoiceStatus, notFound, RESOURCES } from '../../valueobjects/index.js';
import { readSnapshot, seqAt, settledCounter, TABLES } from '../models/index.js';
import { decodeCursor, encodeCursor } from '../utils/cursor.util.js';

const DAY_OR_ID = z.string().regex(/^[\w/-]{1,80}$/);

export class ReadsService {
  static async today(companyId, options) {
    const { time_zone } = await TABLES.company.get(companyId, companyId, options);
    return dayIn(time_zone, Date.now());
  }

  /** A record as it is answered. An invoice falls overdue without being written. */
  static present(name, record, today) {
    return name === 'invoices' && !record.deleted ? { ...record, status: invoiceStatus(record, today) } : record;
  }

  static async get({ company_id }, name, id) {
    const record = await TABLES[name].get(company_id, id);
    if (!record) throw notFound();
    return ReadsService.present(name, record, await ReadsService.today(company_id));
  }

  /** @param {{ limit: number, after?: string, order?: 'newest', updated_since?: string }} query with its filters */
  static async list({ company_id }, name, { limit, after, order, updated_since, ...filters }) {
    const { time } = await settledCounter(company_id);
    const today = await ReadsService.today(company_id);
    const where = conditionsOf(RESOURCES[name], filters, today);
    const newest = order === 'newest';
    // An id never changes, so paging by it skips no row that is edited meanwhile.
    const by = newest && RESOURCES[name].date ? [RESOURCES[name].date, 'id'] : ['id'];
    const { rows, next } = updated_since
      ? await changedSince(company_id, name, where, { after, limit, updated_since })
      : await ReadsService.page(company_id, name, { by, descending: newest, after, limit, where });
    return { data: rows.map((record) => ReadsService.present(name, record, today)), next, server_time: time };
  }

  static async page(companyId, name, { by, descending, after, limit, where }) {
    const position = positionOf(z.array(DAY_OR_ID).length(by.length), after);
    const found = await TABLES[name].page(companyId, { by, descending, after: position }, { where, limit: limit + 1 });
    const rows = found.slice(0, limit);
    return { rows, next: found.length > limit ? encodeCursor(by.map((column) => rows.at(-1)[column])) : null };
  }

  /**
   * The first `limit` changes after a change number, oldest first, deletions included.
   * @returns {Promise<{ changes: { name: string, seq: number, record: object }[], more: boolean }>}
   */
  static async changesAfter(companyId, { names, deletedFrom, seq, limit, where, transaction }) {
    const read = (name, conditions) =>
      TABLES[name].page(
        companyId,
        { by: ['seq'], after: [seq] },
        { where: conditions, attributes: [...TABLES[name].attributes, 'seq'], limit: limit + 1, transaction },
      );
    const changes = [];
    for (const name of names) {
      for (const { seq, ...record } of await read(name, where)) changes.push({ name, seq, record });
    }
    for (const { resource, seq, record_id } of deletedFrom.length
      ? await read('deletions', { resource: deletedFrom })
      : []) {
      changes.push({ name: resource, seq, record: { id: record_id, deleted: true } });
    }
    return { changes: changes.sort((a, b) => a.seq - b.seq).slice(0, limit), more: changes.length > limit };
  }
}

function positionOf(schema, cursor) {
  if (!cursor) return null;
  const position = decodeCursor(schema, cursor);
  if (position === null) throw invalid({ after: 'Pass the "next" of the page before, with the same query.' });
  return position;
}

async function changedSince(companyId, name, where, { after, limit, updated_since }) {
  const seq = positionOf(z.int(), after) ?? seqAt(updated_since);
  const { changes, more } = await readSnapshot((transaction) =>
    ReadsService.changesAfter(companyId, { names: [name], deletedFrom: [name], seq, limit, where, transaction }),
  );
  return { rows: changes.map(({ record }) => record), next: more ? encodeCursor(changes.at(-1).seq) : null };
}

function conditionsOf({ name, date }, { from, to, status, invoiced, ...parents }, today) {
  const conditions = Object.entries(parents).flatMap(([column, id]) => (id ? { [column]: id } : []));
  // SQLite takes a range with one end to be most of the table, and would pass its index over.
  if (from || to) conditions.push({ [date]: { [Op.between]: [from ?? '', to ?? FOR_EVER] } });
  if (invoiced) conditions.push({ invoice_id: { [invoiced === 'true' ? Op.not : Op.is]: null } });
  if (status)
    conditions.push(name === 'invoices' ? { [Op.or]: status.map((one) => invoicesThatAre(one, today)) } : { status });
  return { [Op.and]: conditions };
}

function invoicesThatAre(status, today) {
  const owing = ['unpaid', 'part_paid'];
  if (status === 'overdue') return { status: owing, due_on: { [Op.lt]: today } };
  return owing.includes(status) ? { status, due_on: { [Op.gte]: today } } : { status };
}
