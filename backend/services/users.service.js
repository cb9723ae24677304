import { createHash, randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { invalid, plusHours, Refusal } from '../../valueobjects/index.js';
import { inCompanyLock, sequelize, TABLES } from '../models/index.js';
import { AccountsService } from './accounts.service.js';
import { RecordsService } from './records.service.js';
import { ThrottleService } from './throttle.service.js';

// Without the letters and digits that are mistaken for each other.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const CODE_LENGTH = 10;
const CODE_HOURS = 7 * 24;

const hashOf = (code) => createHash('sha256').update(code).digest('hex');
const badCode = () => invalid({ code: 'This code is wrong, used or expired. Ask your admin for a new one.' });

export class UsersService {
  /** For a member this is a password reset, which keeps the role. A new code replaces that email's earlier one. */
  static async invite({ company_id }, { email, role }) {
    const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    const expires_at = plusHours(new Date().toISOString(), CODE_HOURS);
    await inCompanyLock(company_id, async (work) => {
      const account = await ownAccount(work, email);
      if (!account && !role) throw invalid({ role: 'Fill this in.' });
      work.put('invites', { id: email, role, code_hash: hashOf(code), expires_at });
    });
    await ThrottleService.clear(`accept/${email}`);
    return { code, expires_at };
  }

  static async accept({ email, code, password }) {
    const where = { id: email, code_hash: hashOf(code), expires_at: { [Op.gt]: new Date().toISOString() } };
    const found = await ThrottleService.limit(`accept/${email}`, () =>
      TABLES.invites.model.findOne({ where, raw: true }),
    );
    if (!found) throw badCode();
    const passwordHash = await AccountsService.hash(password);
    const user = await inCompanyLock(found.company_id, async (work) => {
      const invite = await work.get('invites', email);
      if (invite?.code_hash !== where.code_hash) throw badCode();
      const account = await ownAccount(work, email);
      work.remove('invites', email);
      return account
        ? AccountsService.setPassword(work, account, passwordHash)
        : AccountsService.addMember(work, { email, role: invite.role, passwordHash });
    });
    await ThrottleService.clear(`login/${email}`);
    return AccountsService.signInOf(user);
  }

  /** A change of role, or a removal. */
  static async save(write) {
    const { work, current } = write;
    const user = await RecordsService.save(write);
    const anotherAdmin = { role: 'admin', id: { [Op.ne]: current.id } };
    if (current.role === 'admin' && user?.role !== 'admin' && !(await work.exists('users', anotherAdmin))) {
      throw new Refusal('last_admin', 'A company needs an admin. Make someone else admin first.');
    }
    if (!user) {
      work.remove('invites', current.email);
      await sequelize.models.accounts.destroy({ where: { email: current.email }, transaction: work.transaction });
    }
    return user;
  }
}

/** The email's account if it has one, which must be in this company. */
async function ownAccount(work, email) {
  const account = await AccountsService.find(email, work.transaction);
  if (account && account.company_id !== work.companyId) throw AccountsService.emailTaken();
  return account;
}
