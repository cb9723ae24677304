import { Op } from 'sequelize';
import { notFound, plusHours, Refusal, WEATHER_FRESH_HOURS } from '../../valueobjects/index.js';
import { TABLES } from '../models/index.js';

// A station's clock may run a little ahead of the server's.
const CLOCK_SLACK_HOURS = 5 / 60;

export class WeatherService {
  /** The query for some farms' latest reading in the hour before an instant. */
  static freshAt(farmIds, at) {
    return {
      attributes: ['wind_ms', 'rain', 'at'],
      where: {
        farm_id: farmIds,
        at: { [Op.gt]: plusHours(at, -WEATHER_FRESH_HOURS), [Op.lte]: plusHours(at, CLOCK_SLACK_HOURS) },
      },
      order: [
        ['at', 'DESC'],
        ['seq', 'DESC'],
      ],
      limit: 1,
    };
  }

  static async current({ company_id }, farmId) {
    if (!(await TABLES.farms.get(company_id, farmId))) throw notFound();
    const query = WeatherService.freshAt([farmId], new Date().toISOString());
    const [reading] = await TABLES['weather-readings'].find(company_id, query);
    if (!reading) throw new Refusal('unavailable', 'This farm has no weather reading from the last hour.');
    return reading;
  }
}
