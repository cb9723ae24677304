import { SystemService } from '../services/system.service.js';

export class SystemController {
  static async health(_req, res) {
    res.json(await SystemService.health());
  }
}
