import { forbidden } from '../../valueobjects/index.js';
import { TokensService } from '../services/tokens.service.js';

export async function authenticate(req, _res, next) {
  req.user = await TokensService.userOf(req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
  next();
}

/** @param {(role: string, ...rest: string[]) => boolean} may one of the shared permission functions */
export const permit =
  (may, ...rest) =>
  (req, _res, next) =>
    next(may(req.user.role, ...rest) ? undefined : forbidden());
