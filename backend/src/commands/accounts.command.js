import { randomBytes } from 'node:crypto';
import { OperatorError } from '../http/errors.js';
import { deleteSessionsOf } from '../models/sessions.js';
import { findUserByEmail, updateUser } from '../models/users.js';
import { hashPassword } from '../services/passwords.js';

export async function requireAccount(db, email) {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No account has the email ${email}.`);
  return user;
}

export default [
  {
    name: 'moderator',
    args: ['EMAIL'],
    usage: '[--remove]',
    summary: 'Make an account a moderator, or stop it being one.',
    options: { remove: { type: 'boolean' } },
    async run({ db }, [email], { remove }) {
      const user = await requireAccount(db, email);
      await updateUser(db, user.id, { isModerator: !remove });
      console.log(`${user.email} is ${remove ? 'no longer' : 'now'} a moderator.`);
    },
  },
  {
    name: 'password',
    args: ['EMAIL'],
    summary: 'Give an account a new random password and sign it out everywhere.',
    async run(server, [email]) {
      const user = await requireAccount(server.db, email);
      const password = randomBytes(12).toString('base64url');
      const passwordHash = await hashPassword(server, password);
      await server.db.transaction().execute(async (trx) => {
        await updateUser(trx, user.id, { passwordHash });
        await deleteSessionsOf(trx, user.id);
      });
      console.log(`The new password for ${user.email} is: ${password}`);
    },
  },
];
