import { fields, parseInput } from '../../valueobjects/index.js';
import { GradedStockService } from '../services/graded-stock.service.js';
import { pagingFields, pathId, toCommand } from './requests.js';

const pagingSchema = fields.schemaOf(pagingFields());

export class GradedStockController {
  static saveAndPost(request) {
    return toCommand(request, GradedStockService.saveAndPost);
  }

  static adjust(request) {
    return toCommand(request, GradedStockService.adjust);
  }

  static deleteWithBalances(request) {
    return toCommand(request, GradedStockService.deleteWithBalances);
  }

  static async movements(req, res) {
    res.json(await GradedStockService.movements(req.user, pathId(req.params.id), parseInput(pagingSchema, req.query)));
  }
}
