import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/dates.js';
import { i18n } from '../i18n';
import { storage } from '../services/storage';
import { signOut, startSession } from '../store/account';
import { useConnection } from '../store/connection';
import { forgetPhotosOf } from '../store/photos';
import { accountKey, expireSession, setUser, useSession } from '../store/session';
import { api, refreshUser, RequestError } from './client';
import { isReplyLost } from './lostReplies';

// Checking a password takes the server a moment, so a write that has just been cut off may not be finished.
const FINISH_MS = 1500;
export const waitForServer = () => new Promise((resolve) => setTimeout(resolve, FINISH_MS));

/** Changing the password and deleting the account both end the session. This key says which of them was asked for. */
const askedKey = (userId) => accountKey(userId, 'session-ending');

async function explainEnd(session) {
  const asked = await storage.getItem(askedKey(session.user.id));
  if (!asked) return;
  await storage.removeItem(askedKey(session.user.id));
  if (asked === 'accountDeleted') {
    await signOut({ forgetAll: true, session });
    await forgetPhotosOf(session.user.id);
  }
  if (!useSession.getState().token) useSession.setState({ endedBecause: asked });
}

useSession.subscribe((session, before) => {
  if (before.token && !session.token && session.endedBecause === 'expired') explainEnd(before);
});

let sessionEndingCalls = 0;

/** Keeps the plan and the rest of the user as the server has them. A screen that depends on the plan asks again. */
export const useFreshUser = () =>
  useQuery({
    queryKey: ['me'],
    async queryFn() {
      const { user } = useSession.getState();
      const wasQuiet = sessionEndingCalls === 0;
      await refreshUser();
      // The session is alive, so a change whose reply was lost earlier did not happen.
      if (wasQuiet && sessionEndingCalls === 0) await storage.removeItem(askedKey(user.id));
      return null;
    },
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: 5 * MINUTE_MS,
  });

const lostReply = (code) => new RequestError(0, { code, message: i18n.t(`sending.${code}`) });

/**
 * Makes a call that ends the session if it works. Gives its reply, or null when the reply was lost and the session
 * has ended. If the server cannot be asked, the sign-in screen gives the reason once the session is found to have ended.
 */
async function endSessionWith(reason, call) {
  const key = askedKey(useSession.getState().user.id);
  const startedOffline = useConnection.getState().offline;
  sessionEndingCalls += 1;
  try {
    await storage.setItem(key, reason);
    return await call();
  } catch (error) {
    if (!isReplyLost(error)) {
      await storage.removeItem(key);
      throw error;
    }
    if (!startedOffline) await waitForServer();
    const check = await refreshUser().catch((checkError) => checkError);
    if (check?.status === 401) return null;
    if (check) throw startedOffline ? error : lostReply('outcome_unknown');
    await storage.removeItem(key);
    throw lostReply('not_saved');
  } finally {
    sessionEndingCalls -= 1;
  }
}

/** Signing in twice does no harm, so a lost reply is simply asked for again. */
export async function signIn(credentials) {
  const logIn = () => api.send('post', '/auth/login', credentials);
  await startSession(await logIn().catch((error) => (isReplyLost(error) ? logIn() : Promise.reject(error))));
}

/** If the account was made and only the reply lost, now or on an earlier try, the same password opens it. */
export async function register(input) {
  try {
    await startSession(await api.send('post', '/auth/register', input));
  } catch (error) {
    if (!isReplyLost(error) && error.code !== 'email_taken') throw error;
    if (isReplyLost(error)) await waitForServer();
    await signIn({ email: input.email, password: input.password }).catch((signInError) => {
      throw isReplyLost(error) && signInError.status === 401 ? lostReply('not_saved') : error;
    });
  }
}

export const acceptDisclaimer = async () => setUser(await api.post('/me/disclaimer'));

export const changeProfile = async (changes) => setUser(await api.patch('/me', changes));

export async function changePassword(passwords) {
  const { id, email } = useSession.getState().user;
  const session = await endSessionWith('passwordChanged', () => api.send('post', '/me/password', passwords));
  await (session ? startSession(session) : signIn({ email, password: passwords.newPassword }));
  await storage.removeItem(askedKey(id));
}

export const useDeletionLosses = () =>
  useQuery({ queryKey: ['deletion'], queryFn: () => api.get('/me/deletion'), gcTime: 0 });

/** The phone is cleared when the session ends, whichever request is first to notice that. */
export async function deleteAccount(input) {
  const { token } = useSession.getState();
  await endSessionWith('accountDeleted', () => api.send('delete', '/me', input));
  await expireSession(token);
}
