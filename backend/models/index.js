import { RESOURCES } from '../../valueobjects/index.js';
import { serverModels } from './accounts.model.js';
import { connect, sequelize } from './storage/connection.js';
import { migrate } from './storage/migrator.js';
import { TABLES } from './tables.js';

export { inCompanyLock, readCounter, seqAt, settledCounter } from './storage/company-lock.js';
export { disconnect, inWritersTurn, isDatabaseFault, isSqlite, readSnapshot, sequelize } from './storage/connection.js';
export { loadDump, withDump } from './storage/dump.js';
export { migrate, requireKnown } from './storage/migrator.js';
export { limitSilence } from './storage/silence-limit.js';
export { isSqliteInUse, moveSqlite, removeSqlite } from './storage/sqlite-file.js';
export { deletionId } from './storage/unit-of-work.js';
export { TABLES };

/** Connects, and brings the schema up to date. */
export async function openDatabase(settings, migrationOptions) {
  connect(settings);
  for (const table of Object.values(TABLES)) table.attach();
  for (const [name, attributes] of Object.entries(serverModels)) sequelize.define(name, attributes);
  await migrate(migrationOptions);
}

const targetsOf = ({ resource, fields }) => (fields ? Object.values(fields).flatMap(targetsOf) : (resource ?? []));

/**
 * Every column that points to another resource, read off the records' fields. `inList` marks one that holds its ids
 * in JSON.
 * @type {{ from: string, column: string, to: string, inList: boolean }[]}
 */
export const ASSOCIATIONS = Object.values(RESOURCES).flatMap(({ name, fields }) =>
  Object.entries(fields).flatMap(([column, field]) =>
    targetsOf({ fields: { field } }).map((to) => ({ from: name, column, to, inList: field.kind !== 'ref' })),
  ),
);
