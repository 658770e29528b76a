import { OperatorError } from '../http/errors.js';
import { endPlus, grantPlus } from '../services/billing.js';
import { requireAccount } from './accounts.command.js';

export default {
  name: 'plan',
  args: ['EMAIL', 'plus|free'],
  summary: 'Give an account a year of Plus, or put it back on the free plan.',
  async run({ db, now }, [email, plan]) {
    if (plan !== 'plus' && plan !== 'free') throw new OperatorError('The plan must be plus or free.');
    const { id } = await requireAccount(db, email);
    const user = await (plan === 'plus' ? grantPlus(db, id, now()) : endPlus(db, id));
    console.log(
      plan === 'plus'
        ? `${user.email} has Plus until ${user.plusExpiresAt.slice(0, 10)}.`
        : `${user.email} is on the free plan.`,
    );
  },
};
