import { StoresService } from '../services/stores.service.js';
import { toCommand } from './requests.js';

export class StoresController {
  static move(request) {
    return toCommand(request, StoresService.move);
  }

  static receive(request) {
    return toCommand(request, StoresService.receive);
  }
}
