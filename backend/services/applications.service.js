import { Op } from 'sequelize';
import { linesBarringHarvest, needsWeatherCaution, seasonOf, seasonUse } from '../../valueobjects/index.js';
import { RecordsService } from './records.service.js';
import { StoresService } from './stores.service.js';
import { WeatherService } from './weather.service.js';

export class ApplicationsService {
  /** Without a `weather` in the body, the farm's own reading at that time is taken, if there is one. */
  static async record(write) {
    const { work, input, warnings } = write;
    const recorded = await RecordsService.save(write);
    const weather = input.weather ?? (await readingFor(work, recorded)) ?? recorded.weather;
    const application = work.put('applications', { ...recorded, weather });
    StoresService.moveFor(write, application, { kind: 'application', at: application.applied_at });

    if (needsWeatherCaution(weather)) {
      warnings.push({ code: 'weather', message: 'It was windy or raining, so the product may drift or wash off.' });
    }
    warnings.push(...(await seasonWarnings(work, application)));
    return application;
  }

  static async harvestWarnings(work, blockId, date) {
    const running = await work.findOnce('applications', `barring/${date}`, {
      where: { no_harvest_until: { [Op.gte]: date } },
    });
    const barring = running.filter((application) => linesBarringHarvest(application, blockId, date).length);
    if (!barring.length) return [];
    const until = barring
      .map(({ no_harvest_until }) => no_harvest_until)
      .sort()
      .at(-1);
    return [{ code: 'phi', message: 'This block is inside a pre-harvest interval.', block_id: blockId, until }];
  }
}

async function readingFor(work, { block_ids, applied_at }) {
  const farmIds = [...new Set(block_ids.map((id) => work.peek('blocks', id).farm_id))];
  const [reading] = await work.find('weather-readings', WeatherService.freshAt(farmIds, applied_at));
  return reading;
}

async function seasonWarnings(work, application) {
  const limited = [...new Set(application.lines.map(({ item_id }) => item_id))]
    .map((id) => work.peek('items', id))
    .filter(({ max_per_season }) => max_per_season !== null);
  if (!limited.length) return [];
  const { from, to } = seasonOf(application.date);
  const earlier = await work.find('applications', {
    attributes: ['block_ids', 'lines'],
    where: {
      status: 'done',
      date: { [Op.between]: [from, to] },
      [Op.or]: limited.map(({ id }) => ({ lines: { [Op.substring]: id } })),
    },
  });
  await work.load(
    'blocks',
    earlier.flatMap(({ block_ids }) => block_ids),
  );
  const used = seasonUse([...earlier, application], (id) => work.peek('blocks', id));
  return limited.flatMap(({ id, max_per_season }) => {
    const block_ids = application.block_ids.filter((blockId) => used(id, blockId) > max_per_season);
    const message = "This is over the product's limit for the season.";
    return block_ids.length ? { code: 'season_limit', message, item_id: id, block_ids } : [];
  });
}
