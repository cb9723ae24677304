import { isSqlite, sequelize } from './connection.js';

// Under the 15 s after which a tablet gives up.
const SILENCE_MS = 8000;

/**
 * Drops any MySQL connection that falls silent, so that a database that hangs gives a 503, where it would otherwise
 * hold every connection and company lock for good. It is for serving only: a migration may be silent for minutes.
 */
export function limitSilence() {
  if (isSqlite()) return;
  sequelize.addHook('afterPoolAcquire', (connection) => {
    const { stream } = connection;
    if (stream.timeout) return;
    stream.setTimeout(SILENCE_MS, () => stream.destroy(new Error('The database did not answer in time.')));
    // The database may never hear that we hung up, and must then release this connection's locks by itself.
    connection.query(`SET SESSION wait_timeout = ${(2 * SILENCE_MS) / 1000}`, () => {});
  });
}
