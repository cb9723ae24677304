/** Every way in which the API says no, with its HTTP status. Programs depend on these codes. */
const STATUS_BY_CODE = {
  bad_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  not_allowed: 405,
  stale: 409,
  insufficient_stock: 409,
  session_closed: 409,
  planting_uprooted: 409,
  wrong_status: 409,
  in_use: 409,
  duplicate: 409,
  overpayment: 409,
  last_admin: 409,
  earlier_write_refused: 409,
  too_large: 413,
  invalid: 422,
  too_many: 429,
  unavailable: 503,
};

/**
 * A request that is turned down and has changed nothing. The message is a fixed sentence, so that the app can
 * translate it; whatever varies (`fields`, `shortfalls`, `current`) goes in `details`.
 */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    Object.assign(this, details, { code, details, status: STATUS_BY_CODE[code] });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** @param {Record<string, string>} fields a message for each field path, such as `lines.0.stems` */
export const invalid = (fields) => new Refusal('invalid', 'Some fields need correcting.', { fields });

export const notFound = () => new Refusal('not_found', 'This record does not exist, or it was deleted.');

export const forbidden = () => new Refusal('forbidden', 'Your role cannot do this. Ask your admin.');

export const wrongStatus = (message) => new Refusal('wrong_status', message);
