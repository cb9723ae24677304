import { col, fn, Op } from 'sequelize';
import { RESOURCES } from '../../../valueobjects/index.js';
import { day, derived, instant, text, uuid, whole } from './columns.js';
import { runPrepared, sequelize } from './connection.js';

const ROWS_PER_STATEMENT = 50;
/** A list of ids is padded to one of these lengths, so that a few statements serve every read. */
const IDS_PER_STATEMENT = [1, 16, 256];

const quoted = (names) => names.map((name) => `\`${name}\``).join();
const placeholders = (count) => `(${Array(count).fill('?')})`;

/**
 * One company-owned table, keyed by company and id, so that no id can reach or clash with another company's record.
 * It reads and writes plain records, without model instances.
 */
export class Table {
  /** @param {string} name the resource's name, or a name in the same style for a table of the server's own */
  constructor(name, columns) {
    this.name = name;
    this.tableName = name.replaceAll('-', '_');
    this.columns = { id: text(200), company_id: uuid(), ...columns };
    const entries = Object.entries(this.columns);
    this.attributes = entries.filter(([name, { derive }]) => !derive && name !== 'seq').map(([name]) => name);
    this.decoders = entries.filter(([, { decode }]) => decode);
    this.entries = entries;
  }

  attach() {
    const attributes = this.entries.map(([name, { type }]) => [
      name,
      { type, primaryKey: name === 'id' || name === 'company_id' },
    ]);
    this.model = sequelize.define(this.tableName, Object.fromEntries(attributes));
  }

  /** A company's records. `where` and the other options are Sequelize's, and compare with stored values. */
  async find(companyId, { where, attributes = this.attributes, ...options } = {}) {
    const rows = await this.model.findAll({
      ...options,
      attributes,
      where: { ...where, company_id: companyId },
      raw: true,
    });
    return this.#decoded(rows);
  }

  #decoded(rows) {
    for (const [name, { decode }] of this.decoders) {
      if (!rows.length || !(name in rows[0])) continue;
      for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
    }
    return rows;
  }

  async get(companyId, id, options) {
    const [record] = await this.getAll(companyId, [id], options);
    return record;
  }

  /** The records that exist of some ids. @param {{ transaction?: object }} [options] */
  async getAll(companyId, ids, options) {
    const rows = [];
    const most = IDS_PER_STATEMENT.at(-1);
    for (let start = 0; start < ids.length; start += most) {
      const chunk = ids.slice(start, start + most);
      const length = IDS_PER_STATEMENT.find((length) => length >= chunk.length);
      const padding = Array(length - chunk.length).fill(chunk[0]);
      rows.push(...(await runPrepared(this.#selectSql(length), [companyId, ...chunk, ...padding], options)));
    }
    return this.#decoded(rows);
  }

  /** @returns {Promise<Map<string, object>>} */
  async byId(companyId, options) {
    return new Map((await this.find(companyId, options)).map((record) => [record.id, record]));
  }

  /** The sums of the `of` columns for each value of the `by` columns. */
  sums(companyId, { by, of, also = [], ...options }) {
    const attributes = [...by, ...of.map((name) => [fn('SUM', col(name)), name]), ...also];
    return this.find(companyId, { ...options, attributes, group: by });
  }

  /**
   * The records after a position, in the order of some columns that end with a unique one.
   * @param {{ by: string[], after?: unknown[], descending?: boolean }} order
   */
  page(companyId, { by, after, descending }, { where, ...options }) {
    const [beyond, from] = descending ? [Op.lt, Op.lte] : [Op.gt, Op.gte];
    const [first, second] = by;
    const conditions = [];
    if (after && second) {
      // The first condition repeats what the second implies, so that an index can seek to the position.
      conditions.push(
        { [first]: { [from]: after[0] } },
        { [Op.or]: [{ [first]: { [beyond]: after[0] } }, { [second]: { [beyond]: after[1] } }] },
      );
    } else if (after) {
      conditions.push({ [first]: { [beyond]: after[0] } });
    }
    const order = by.map((name) => [name, descending ? 'DESC' : 'ASC']);
    return this.find(companyId, { ...options, order, where: { [Op.and]: [...conditions, where ?? {}] } });
  }

  /** Inserts or replaces whole records. Values are bound, so statements repeat and users' text is never SQL. */
  async save(companyId, records, { transaction, nextSeq }) {
    for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
      const chunk = records.slice(start, start + ROWS_PER_STATEMENT);
      const bind = [];
      for (const record of chunk) {
        for (const [name, { derive, encode }] of this.entries) {
          if (name === 'company_id') bind.push(companyId);
          else if (name === 'seq') bind.push(nextSeq());
          else {
            const value = (derive ? derive(record) : record[name]) ?? null;
            bind.push(encode && value !== null ? encode(value) : value);
          }
        }
      }
      await runPrepared(this.#replaceSql(chunk.length), bind, { transaction });
    }
  }

  remove(companyId, ids, { transaction }) {
    return this.model.destroy({ where: { company_id: companyId, id: ids }, transaction });
  }

  #selects = [];
  #replaces = [];

  #selectSql(ids) {
    return (this.#selects[ids] ??=
      `SELECT ${quoted(this.attributes)} FROM \`${this.tableName}\` WHERE company_id = ? AND id IN ${placeholders(ids)}`);
  }

  #replaceSql(rows) {
    return (this.#replaces[rows] ??=
      `REPLACE INTO \`${this.tableName}\` (${quoted(Object.keys(this.columns))}) ` +
      `VALUES ${Array(rows).fill(placeholders(this.entries.length))}`);
  }
}

/** The table of an API resource. `seq` is the company's change number at which the row was last stored. */
export function resourceTable(name, columns) {
  const { keptUntil, unique } = RESOURCES[name];
  return new Table(name, {
    ...columns,
    updated_at: instant(),
    seq: whole(),
    ...(keptUntil && { kept_until: derived(day(), keptUntil) }),
    ...(unique && { unique_key: derived(text(255), unique.keyOf) }),
  });
}
