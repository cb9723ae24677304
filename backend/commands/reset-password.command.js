import { invitation } from '../../valueobjects/index.js';
import { AccountsService } from '../services/accounts.service.js';
import { SystemService } from '../services/system.service.js';
import { UsersService } from '../services/users.service.js';

/** It gives the same one-time code as an admin would, so no password passes through a terminal or its history. */
export function resetPassword(settings, typed) {
  const email = invitation.fields.email.schema.safeParse(typed).data;
  return SystemService.using(settings, async () => {
    const account = email && (await AccountsService.find(email));
    if (!account) throw new Error(`No account has the email ${typed}.`);
    const { code, expires_at } = await UsersService.invite(account, { email });
    console.log(`The code for ${email} is ${code}. It works once, until ${expires_at.slice(0, 10)}.`);
    console.log('On the sign-in screen, choose "I have a code" and set a new password.');
  });
}
