import { GradingService } from '../services/grading.service.js';
import { toCommand } from './requests.js';

export class GradingController {
  static saveRow(request) {
    return toCommand(request, GradingService.saveRow);
  }

  static close(request) {
    return toCommand(request, GradingService.close);
  }

  static reopen(request) {
    return toCommand(request, GradingService.reopen);
  }
}
