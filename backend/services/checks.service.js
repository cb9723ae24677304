import { Refusal, requireOwnBand } from '../../valueobjects/index.js';

/** The checks of plain resources that need other rows. Each may refuse, and none writes. */
export class ChecksService {
  static async gradeHasOwnBand(grade, { work }) {
    requireOwnBand(grade, await work.find('grades'));
  }

  /** Quantities on record would silently change their meaning. */
  static async itemKeepsUnitOnceMoved(item, { work, current }) {
    if (current && current.unit !== item.unit && (await work.exists('stock-moves', { item_id: item.id }))) {
      const message = 'The unit cannot change once the item has stock movements. Add a new item instead.';
      throw new Refusal('in_use', message, { fields: { unit: message } });
    }
  }
}
