import { api } from '../api/client';
import { setUser } from '../store/session';

async function planAfter(path) {
  const user = await api.post(path, undefined, { repeatable: true });
  await setUser(user);
  return user.plan;
}

/**
 * How Plus is bought. This is the local version: the server flips the plan and no money is charged.
 * A version for the app stores would send their receipts to the same two calls.
 */
export const Billing = {
  /** `{ plan, mode }`, where `mode` is `local`, or `off` when the server does not sell Plus. */
  getPlan: () => api.get('/billing'),
  /** Both give the plan now in force, and update the signed-in user. */
  purchase: () => planAfter('/billing/purchase'),
  restore: () => planAfter('/billing/restore'),
};
