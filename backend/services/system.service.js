import { disconnect, isDatabaseFault, openDatabase, sequelize } from '../models/index.js';
import { TokensService } from './tokens.service.js';

export class SystemService {
  static async open(settings) {
    await openDatabase(settings);
    await TokensService.loadSecret();
  }

  static close() {
    return disconnect();
  }

  static async health() {
    await sequelize.authenticate();
    return { status: 'ok', server_time: new Date().toISOString() };
  }

  static isDatabaseFault(error) {
    return isDatabaseFault(error);
  }
}
