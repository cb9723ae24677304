import bcrypt from 'bcrypt';
import { UniqueConstraintError } from 'sequelize';
import { v7 as uuidV7 } from 'uuid';
import {
  DEFAULT_MAX_AGE_DAYS,
  fitsPasswordHash,
  Refusal,
  STARTER_GRADES,
  STARTER_REJECT_REASONS,
  withCountryDefaults,
} from '../../valueobjects/index.js';
import { inCompanyLock, sequelize, TABLES } from '../models/index.js';
import { ThrottleService } from './throttle.service.js';
import { TokensService } from './tokens.service.js';

const HASH_COST = 10;
// Compared against when the email is unknown, so that the answer takes as long.
const NOBODYS_HASH = bcrypt.genSaltSync(HASH_COST).padEnd(60, '.');

/** An account is an email and a password. It belongs to one company, where its `users` record holds the role. */
export class AccountsService {
  static find(email, transaction) {
    return sequelize.models.accounts.findByPk(email, { raw: true, transaction });
  }

  static hash(password) {
    return bcrypt.hash(password, HASH_COST);
  }

  static async register({ email, password, company, farm }) {
    const details = withCountryDefaults(company);
    const passwordHash = await AccountsService.hash(password);
    const companyId = uuidV7();
    const user = await inCompanyLock(companyId, (work) => {
      const updated_at = new Date().toISOString();
      const add = (name, record) => work.put(name, { id: uuidV7(), archived: false, updated_at, ...record });
      add('company', { id: companyId, max_age_days: DEFAULT_MAX_AGE_DAYS, ...details });
      add('farms', farm);
      for (const grade of STARTER_GRADES) add('grades', grade);
      for (const label of STARTER_REJECT_REASONS) add('reject-reasons', { label });
      return AccountsService.addMember(work, { email, role: 'admin', passwordHash });
    });
    return AccountsService.signInOf(user);
  }

  static async login({ email, password }) {
    const account = await ThrottleService.limit(`login/${email}`, async () => {
      const found = await AccountsService.find(email);
      const matches = await bcrypt.compare(password, found?.password_hash ?? NOBODYS_HASH);
      return matches && fitsPasswordHash(password) && found;
    });
    const user = account && (await TABLES.users.get(account.company_id, account.user_id));
    if (!user) throw new Refusal('unauthenticated', 'The email or the password is wrong.');
    return AccountsService.signInOf(user);
  }

  /** The account is stored at once, outside the draft, so nothing may refuse after this. */
  static async addMember(work, { email, role, passwordHash }) {
    const { companyId: company_id, transaction } = work;
    const now = new Date().toISOString();
    const user = { id: uuidV7(), company_id, email, role, password_set_at: now, updated_at: now };
    try {
      const account = { email, company_id, user_id: user.id, password_hash: passwordHash };
      await sequelize.models.accounts.create(account, { transaction });
    } catch (error) {
      throw error instanceof UniqueConstraintError ? AccountsService.emailTaken() : error;
    }
    return work.put('users', user);
  }

  /** Ends the user's earlier tokens. As with `addMember`, nothing may refuse after this. */
  static async setPassword(work, { email, user_id }, passwordHash) {
    const user = await work.get('users', user_id);
    await sequelize.models.accounts.update(
      { password_hash: passwordHash },
      { where: { email }, transaction: work.transaction },
    );
    return work.put('users', { ...user, password_set_at: new Date().toISOString() });
  }

  static emailTaken() {
    const message = 'This email already has an account.';
    return new Refusal('duplicate', message, { fields: { email: message } });
  }

  static async signInOf(user) {
    const { id, name, country, currency, time_zone } = await TABLES.company.get(user.company_id, user.company_id);
    return {
      token: TokensService.issue(user),
      role: user.role,
      user: { id: user.id, email: user.email },
      company: { id, name, country, currency, time_zone },
    };
  }
}
