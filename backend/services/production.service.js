import { Op } from 'sequelize';
import { invalid } from '../../valueobjects/index.js';
import { ApplicationsService } from './applications.service.js';
import { DayTotalsService } from './day-totals.service.js';
import { RecordsService } from './records.service.js';

const ofVariety = (harvest, { variety_id }) => ({ ...harvest, variety_id });

export class ProductionService {
  static async savePlanting(write) {
    const { work, current } = write;
    const planting = await RecordsService.save(write);
    if (!planting || !current) return planting;
    const hasHarvest = (date) => work.exists('harvests', { planting_id: planting.id, date });

    if (planting.planted_on > current.planted_on && (await hasHarvest({ [Op.lt]: planting.planted_on }))) {
      throw invalid({ planted_on: 'A harvest is recorded before this date.' });
    }
    if (write.input.stage === 'uprooted' && (await hasHarvest({ [Op.gt]: planting.stage_changed_on }))) {
      throw invalid({ date: 'A harvest is recorded after this date.' });
    }
    if (planting.variety_id !== current.variety_id) {
      const harvests = await work.find('harvests', { where: { planting_id: planting.id } });
      await work.load(
        'day-totals',
        harvests.map(({ date }) => date),
      );
      for (const harvest of harvests) {
        await DayTotalsService.move(work, 'harvested', ofVariety(harvest, current), ofVariety(harvest, planting));
      }
    }
    return planting;
  }

  static async saveHarvest(write) {
    const { work, current, warnings } = write;
    const harvest = await RecordsService.save(write);
    const plantingOf = ({ planting_id }) => work.peek('plantings', planting_id);
    const [before, after] = [current, harvest].map((row) => row && ofVariety(row, plantingOf(row)));
    await DayTotalsService.move(work, 'harvested', before, after);
    if (harvest)
      warnings.push(...(await ApplicationsService.harvestWarnings(work, plantingOf(harvest).block_id, harvest.date)));
    return harvest;
  }
}
