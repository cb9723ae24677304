import { v7 as uuidV7 } from 'uuid';
import { dayIn, inputChanges, plus, requireInputStock, withStock } from '../../valueobjects/index.js';
import { RecordsService } from './records.service.js';

export class StoresService {
  static async move(write) {
    const move = await RecordsService.save(write);
    changeStock(write, move);
    return move;
  }

  static async receive(write) {
    const order = await RecordsService.save(write);
    StoresService.moveFor(write, order, { kind: 'receive', at: write.context.at });
    return order;
  }

  /** Changes stock by what a purchase order or an application now accounts for, with a move for each item. */
  static moveFor(write, record, { kind, at }) {
    const { work, context } = write;
    for (const { item_id, qty } of changeStock(write, record)) {
      work.put('stock-moves', {
        id: uuidV7(),
        item_id,
        kind,
        qty,
        ref_id: record.id,
        at,
        date: dayIn(context.company.time_zone, at),
        updated_at: context.at,
      });
    }
  }
}

function changeStock({ work, resource, current }, record) {
  const changes = inputChanges(resource.name, current, record);
  const itemOf = (id) => work.peek('items', id);
  requireInputStock(changes, itemOf);
  for (const { item_id, qty } of changes)
    work.put('items', withStock(itemOf(item_id), plus(itemOf(item_id).stock, qty)));
  return changes;
}
