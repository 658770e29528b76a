import { randomBytes } from 'node:crypto';
import { toInstant } from '../../../domain/dates.js';
import { describeDatabase } from '../config/settings.js';
import { OperatorError } from '../http/errors.js';
import { findUserByEmail, updateUser } from '../models/users.js';
import { endPlus, grantPlus } from '../services/accounts/billing.js';
import { liftSuspension, suspend } from '../services/moderation/suspension.js';
import { hashPassword } from '../services/accounts/passwords.js';
import { makeResetLink, RESET_LINK_HOURS, resetPassword } from '../services/accounts/recovery.js';

async function requireAccount({ db, settings }, email) {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No account in ${describeDatabase(settings)} has the email ${email}.`);
  return user;
}

export default [
  {
    name: 'moderator',
    args: ['EMAIL'],
    usage: '[--remove]',
    summary: 'Make an account a moderator, or stop it being one.',
    options: { remove: { type: 'boolean' } },
    async run(server, [email], { remove }) {
      const user = await requireAccount(server, email);
      await updateUser(server.db, user.id, { isModerator: !remove });
      console.log(`${user.email} is ${remove ? 'no longer' : 'now'} a moderator.`);
    },
  },
  {
    name: 'suspend',
    args: ['EMAIL'],
    usage: '[--remove]',
    summary: 'Bar an account from signing in and withdraw its submissions and reports, or undo that.',
    options: { remove: { type: 'boolean' } },
    async run(server, [email], { remove }) {
      const user = await requireAccount(server, email);
      const record = { userId: user.id, cause: 'operator', createdAt: toInstant(server.now()) };
      const { submissions, reports } = await server.db
        .transaction()
        .execute((trx) => (remove ? liftSuspension(trx, user.id) : suspend(trx, record)));
      console.log(`${user.email} is ${remove ? 'no longer' : 'now'} suspended.`);
      console.log(`Submissions ${remove ? 'put back' : 'withdrawn'}: ${submissions}. Reports: ${reports}.`);
    },
  },
  {
    name: 'plan',
    args: ['EMAIL', 'plus|free'],
    summary: 'Give an account a year of Plus, or put it back on the free plan.',
    async run(server, [email, plan]) {
      const { db, now } = server;
      if (plan !== 'plus' && plan !== 'free') throw new OperatorError('The plan must be plus or free.');
      const { id } = await requireAccount(server, email);
      const user = await (plan === 'plus' ? grantPlus(db, id, now()) : endPlus(db, id));
      console.log(
        plan === 'plus'
          ? `${user.email} has Plus until ${user.plusExpiresAt.slice(0, 10)}.`
          : `${user.email} is on the free plan.`,
      );
    },
  },
  {
    name: 'reset-link',
    args: ['EMAIL'],
    summary: 'Print a one-time link with which the account’s owner sets a new password.',
    async run(server, [email]) {
      const user = await requireAccount(server, email);
      const link = await makeResetLink(server, user.id);
      console.log(`This link sets the password of ${user.email}. It works once, within ${RESET_LINK_HOURS} hours:`);
      console.log(link);
      if (!server.settings.publicUrl) console.log('PUBLIC_URL is not set, so the link opens only on this computer.');
    },
  },
  {
    name: 'password',
    args: ['EMAIL'],
    summary: 'Give an account a new random password and sign it out everywhere.',
    async run(server, [email]) {
      const user = await requireAccount(server, email);
      const password = randomBytes(12).toString('base64url');
      const passwordHash = await hashPassword(server, password);
      await server.db.transaction().execute((trx) => resetPassword(trx, user.id, passwordHash));
      console.log(`The new password for ${user.email} is: ${password}`);
    },
  },
];
