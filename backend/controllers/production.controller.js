import { ProductionService } from '../services/production.service.js';
import { toCommand } from './requests.js';

export class ProductionController {
  static savePlanting(request) {
    return toCommand(request, ProductionService.savePlanting);
  }

  static saveHarvest(request) {
    return toCommand(request, ProductionService.saveHarvest);
  }
}
