import { DataTypes } from 'sequelize';
import * as c from './storage/columns.js';
import { resourceTable, Table } from './storage/table.js';

export const tables = [
  resourceTable('company', {
    name: c.text(),
    country: c.text(2),
    currency: c.text(3),
    time_zone: c.text(),
    max_age_days: c.whole(),
  }),
  // A token names the `password_set_at` that it was issued under, so a new password ends all earlier tokens.
  resourceTable('users', { email: c.text(200), role: c.text(20), password_set_at: c.instant() }),
  // The id is the invited email.
  new Table('invites', { role: c.text(20), code_hash: c.text(64), expires_at: c.instant() }),
];

const key = (length) => ({ type: DataTypes.STRING(length), primaryKey: true });

/** What is looked up before the company is known. These are ordinary Sequelize models. */
export const serverModels = {
  accounts: { email: key(200), company_id: c.uuid().type, user_id: c.uuid().type, password_hash: c.text().type },
  failed_attempts: { id: key(220), failures: DataTypes.INTEGER, expires_at: c.instant().type },
  secrets: { name: key(50), value: c.text(200).type },
};
