import { sendAs } from '../api/client';
import { queryClient } from '../api/queryClient';
import { removeOutgoingFiles } from '../services/removeOutgoingFiles';
import { readToken, writeToken } from '../services/secureToken';
import { storage } from '../services/storage';
import { closeSync, openSync } from '../sync';
import { accountKey, expireSession, USER_KEY, useSession } from './session';

// Nothing of one account's outlives its session in memory.
useSession.subscribe((session, before) => {
  if (before.user && session.user?.id !== before.user.id) queryClient.clear();
  if (!before.token || session.token) return;
  closeSync();
  removeOutgoingFiles().catch(console.warn);
});

async function enter({ token, user }) {
  await openSync({ token, userId: user.id });
  useSession.setState({ token, user, endedBecause: null });
}

/** Needs no connection: only a real 401 ends a session. */
export async function restoreSession() {
  removeOutgoingFiles().catch(console.warn);
  try {
    const [token, user] = await Promise.all([readToken(), storage.getItem(USER_KEY)]);
    if (token && user) await enter({ token, user: JSON.parse(user) });
  } finally {
    useSession.setState({ restored: true });
  }
}

/** Takes the `{ token, user }` of a sign-in, a registration or a password change. */
export async function startSession(session) {
  // A password change has ended the old token, and a poll's 401 for it must not sign the user out meanwhile.
  if (useSession.getState().user?.id === session.user.id) useSession.setState({ token: session.token });
  await Promise.all([writeToken(session.token), storage.setItem(USER_KEY, JSON.stringify(session.user))]);
  await enter(session);
  queryClient.invalidateQueries();
}

/** Removes the cached trips. Unsent edits and own photos wait for the account's next sign-in, unless `forgetAll`. */
export async function signOut({ forgetAll = false, session = useSession.getState() } = {}) {
  const { token, user } = session;
  await expireSession(token, null);
  const prefix = accountKey(user.id, forgetAll ? '' : 'cache:');
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  // With no connection the token cannot be revoked, but it is gone from this phone.
  await sendAs(token, { method: 'post', url: '/auth/logout' }).catch(() => null);
}
