import { createSecretKey, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Refusal } from '../../valueobjects/index.js';
import { inWritersTurn, sequelize, TABLES } from '../models/index.js';

const LIFETIME = '30d';
let secret;

export class TokensService {
  /** The secret is made at first start and kept in the database, so all processes and a restored backup share it. */
  static async loadSecret() {
    const { secrets } = sequelize.models;
    const read = () => secrets.findByPk('token', { raw: true });
    if (!(await read())) {
      const made = { name: 'token', value: randomBytes(32).toString('hex') };
      await inWritersTurn(() => secrets.bulkCreate([made], { ignoreDuplicates: true }));
    }
    secret = createSecretKey((await read()).value, 'hex');
  }

  /** The claims are few and short, since the token goes with every poll. */
  static issue({ id, company_id, password_set_at }) {
    const options = { subject: id, expiresIn: LIFETIME, noTimestamp: true, header: { typ: undefined } };
    return jwt.sign({ co: company_id, pw: password_set_at }, secret, options);
  }

  /** The stored membership behind a token, so that a changed role or a removal takes effect on the next call. */
  static async userOf(token) {
    const claims = verified(token);
    const user = claims && (await TABLES.users.get(claims.co, claims.sub));
    if (!user || user.password_set_at !== claims.pw) throw new Refusal('unauthenticated', 'Sign in again.');
    return user;
  }
}

function verified(token) {
  try {
    return jwt.verify(token, secret, { algorithms: ['HS256'] });
  } catch {
    return null;
  }
}
