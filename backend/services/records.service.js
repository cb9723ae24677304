import { Op } from 'sequelize';
import { nextRecord, Refusal } from '../../valueobjects/index.js';
import { ASSOCIATIONS } from '../models/index.js';

/** Writes a record and nothing else. Plain resources need no more; the other services start from here. */
export class RecordsService {
  /**
   * @param {import('./writes.service.js').Write} write
   * @returns {Promise<object | null>} the record as stored, or null after a delete
   */
  static async save(write) {
    const { work, resource, id, current, context } = write;
    const record = nextRecord(resource, write, context);
    if (!record) {
      await requireUnused(work, resource.name, id);
      work.remove(resource.name, id);
      return null;
    }
    if (resource.unique) await requireUnique(work, resource, record, current);
    return work.put(resource.name, record);
  }

  /** `save`, with one more check of the new or edited record, which may refuse but never writes. */
  static checkedBy(check) {
    return async (write) => {
      const record = await RecordsService.save(write);
      if (record) await check(record, write);
      return record;
    };
  }
}

async function requireUnique(work, { name, unique: { field, keyOf, message } }, record, current) {
  const key = keyOf(record);
  if (current && keyOf(current) === key) return;
  if (await work.exists(name, { unique_key: key }))
    throw new Refusal('duplicate', message, { fields: { [field]: message } });
}

// Nobody can delete a balance, so the empty one that a corrected miscount leaves behind must block nothing.
const COUNTS_AS_USE = { 'graded-stock': { on_hand: { [Op.ne]: 0 } } };

async function requireUnused(work, name, id) {
  for (const { from, column, to, inList } of ASSOCIATIONS) {
    const where = { [column]: inList ? { [Op.substring]: id } : id, ...COUNTS_AS_USE[from] };
    if (to === name && (await work.exists(from, where))) {
      throw new Refusal('in_use', 'Other records refer to this, so it cannot be deleted.', { used_by: from });
    }
  }
}
