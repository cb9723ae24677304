import { fields, parseInput } from '../../valueobjects/index.js';
import { ApplicationsService } from '../services/applications.service.js';
import { WeatherService } from '../services/weather.service.js';
import { toCommand } from './requests.js';

const weatherSchema = fields.schemaOf({ farm_id: fields.id() });

export class ApplicationsController {
  static record(request) {
    return toCommand(request, ApplicationsService.record);
  }

  static async weather(req, res) {
    res.json(await WeatherService.current(req.user, parseInput(weatherSchema, req.query).farm_id));
  }
}
