import { literal, Op } from 'sequelize';
import { plusHours, Refusal } from '../../valueobjects/index.js';
import { inWritersTurn, sequelize } from '../models/index.js';

const MAX_FAILURES = 10;
const WINDOW_HOURS = 0.25;

/** Slows guessing per account, never per address: a whole farm shares one. Counts are stored, for all processes. */
export class ThrottleService {
  /** Runs `attempt`, which gives something falsy when it fails, unless `key` has failed too often. */
  static async limit(key, attempt) {
    await requireBelowLimit(key);
    const result = await attempt();
    // Guesses that were sent all at once passed the first check together.
    const failures = await requireBelowLimit(key);
    if (!result) await countFailure(key);
    else if (failures) await ThrottleService.clear(key);
    return result;
  }

  static clear(key) {
    return inWritersTurn(() => sequelize.models.failed_attempts.destroy({ where: { id: key } }));
  }
}

async function requireBelowLimit(id) {
  const where = { id, expires_at: { [Op.gt]: new Date().toISOString() } };
  const { failures = 0 } = (await sequelize.models.failed_attempts.findOne({ where, raw: true })) ?? {};
  if (failures >= MAX_FAILURES) {
    throw new Refusal(
      'too_many',
      'There were 10 failed tries for this account. Wait 15 minutes, or ask your admin for a new code.',
    );
  }
  return failures;
}

function countFailure(id) {
  const { failed_attempts: attempts } = sequelize.models;
  const now = new Date().toISOString();
  return inWritersTurn(async () => {
    await attempts.destroy({ where: { expires_at: { [Op.lte]: now } } });
    await attempts.bulkCreate([{ id, failures: 0, expires_at: plusHours(now, WINDOW_HOURS) }], {
      ignoreDuplicates: true,
    });
    await attempts.update({ failures: literal('failures + 1') }, { where: { id } });
  });
}
