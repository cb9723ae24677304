import { col, fn, Op } from 'sequelize';
import {
  emptyStock,
  gradedChanges,
  gradedStockId,
  isIntake,
  movedStock,
  requireCountedBalance,
  requireGradedStock,
  splitByAge,
  sumStems,
} from '../../valueobjects/index.js';
import { TABLES } from '../models/index.js';
import { ReadsService } from './reads.service.js';
import { RecordsService } from './records.service.js';

/** Where each kind of movement comes from, and what of that record explains it. */
const SOURCES = [
  { name: 'grading-sessions', kinds: ['graded'], details: ['farm_id', 'batch'] },
  { name: 'graded-adjustments', kinds: ['discard', 'correction'], details: ['reason'] },
  { name: 'orders', kinds: ['shipped'], details: ['customer_id'] },
];

export class GradedStockService {
  /** A write to an order or an adjustment: its record, and what that does to stock. */
  static async saveAndPost(write) {
    const record = await RecordsService.save(write);
    await GradedStockService.post(write, record);
    return record;
  }

  static async adjust(write) {
    const { counted, ...input } = write.input;
    requireCountedBalance(write.input, await write.work.get('graded-stock', gradedStockId(input)));
    return GradedStockService.saveAndPost({ ...write, input });
  }

  /** Deletes an unused variety or grade, and its balances, which are then empty. */
  static async deleteWithBalances(write) {
    const { work, resource, id } = write;
    await RecordsService.save(write);
    const where = resource.name === 'grades' ? { grade_id: id } : { variety_id: id };
    for (const stock of await work.find('graded-stock', { where })) work.remove('graded-stock', stock.id);
    return null;
  }

  /** Moves the balances by the difference between the write's record as it was and as it is. */
  static async post({ work, resource, id: ref_id, current, context: { at } }, record) {
    const changes = gradedChanges(resource.name, current, record);
    await work.load(
      'graded-stock',
      changes.map(({ id }) => id),
    );
    const stockOf = (id) => work.peek('graded-stock', id);
    requireGradedStock(changes, stockOf);

    for (const change of changes) {
      const { id: stock_id, kind, date, now } = change;
      const stock = stockOf(stock_id) ?? { ...emptyStock(change), company_id: work.companyId };
      work.put('graded-stock', { ...movedStock(stock, change), updated_at: stock.updated_at ?? at });
      if (!change.on_hand) continue;
      const id = `${stock_id}/${ref_id}`;
      if (now) work.put('graded-moves', { id, stock_id, ref_id, kind, date, stems: now.on_hand, at });
      else work.remove('graded-moves', id);
      if (isIntake(change)) work.atEnd(`ages/${stock_id}`, () => workOutAges(work, stock_id));
    }
  }

  /** The movements that add up to a balance's `on_hand`, newest date first. */
  static async movements(user, id, { after, limit }) {
    await ReadsService.get(user, 'graded-stock', id);
    const page = { by: ['date', 'id'], descending: true, after, limit, where: { stock_id: id } };
    const { rows, next } = await ReadsService.page(user.company_id, 'graded-moves', page);
    const sources = new Map();
    for (const { name, kinds, details } of SOURCES) {
      const ids = rows.filter(({ kind }) => kinds.includes(kind)).map(({ ref_id }) => ref_id);
      const found = await TABLES[name].find(user.company_id, { where: { id: ids }, attributes: ['id', ...details] });
      for (const { id, ...source } of found) sources.set(id, source);
    }
    const data = rows.map(({ ref_id, kind, date, stems, at }) => ({
      ref_id,
      kind,
      date,
      stems,
      at,
      ...sources.get(ref_id),
    }));
    return { data, next };
  }
}

/** Reads back only as many days as it takes to account for what is on hand. */
async function workOutAges(work, id) {
  const stock = work.peek('graded-stock', id);
  // The write that asked for this may have been refused.
  if (!stock) return;
  for (let days = 8; ; days *= 8) {
    const intakes = await work.find('graded-moves', {
      attributes: ['date', [fn('SUM', col('stems')), 'stems']],
      where: { stock_id: id, stems: { [Op.gt]: 0 } },
      group: ['date'],
      order: [['date', 'DESC']],
      limit: days,
    });
    if (intakes.length < days || sumStems(intakes) >= stock.on_hand) {
      work.put('graded-stock', { ...stock, by_age: splitByAge(intakes, stock.on_hand) });
      return;
    }
  }
}
