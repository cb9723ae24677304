import { up as firstRelease } from './001-first-release.migration.js';

/**
 * In the order in which they run. A released migration never changes. On SQLite use `ALTER TABLE`, since Sequelize's
 * `changeColumn`, `removeColumn` and `renameColumn` rebuild the table without its keys.
 */
export const MIGRATIONS = { '001-first-release': firstRelease };
