import { Refusal } from '../../valueobjects/index.js';
import { SystemService } from '../services/system.service.js';

/** The one place where an error becomes an answer. No answer or log line carries a stack trace or a query. */
export function answerError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const refusal = refusalFor(error);
  if (!(error instanceof Refusal) && !(refusal?.status < 500)) {
    console.error(`${req.method} ${req.path} failed: ${error.name}: ${error.message}`);
  }
  if (refusal) return res.status(refusal.status).json(refusal);
  return res.status(500).json({ code: 'internal', message: 'Something went wrong on the server. Try again.' });
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (SystemService.isDatabaseFault(error)) {
    return new Refusal('unavailable', 'The server cannot use its database just now. Try again shortly.');
  }
  // Express's own, such as a path that cannot be decoded.
  return error.status >= 400 && error.status < 500 ? new Refusal('bad_request', 'The request is malformed.') : null;
}
