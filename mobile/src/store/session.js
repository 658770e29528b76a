import { create } from 'zustand';
import { eraseToken } from '../services/secureToken';
import { storage } from '../services/storage';

export const USER_KEY = 'user';

/** `endedBecause` is what Sign-in says about the last session: `expired`, `passwordChanged` or `accountDeleted`. */
export const useSession = create(() => ({ restored: false, token: null, user: null, endedBecause: null }));

export const useUser = () => useSession((session) => session.user);

/** The server says which plan is in force, since a phone's clock can be wrong and an operator can end a plan early. */
export const useIsPlus = () => useSession(({ user }) => user?.plan === 'plus');

/** Where an account's data lives on the phone. Keys under `cache:` are removed at sign-out. */
export const accountKey = (userId, name) => `account:${userId}:${name}`;

/** Takes a fresh copy of the signed-in user from any reply. */
export async function setUser(user) {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

/** Leads to Sign-in. The account's trips and queue stay on the phone for when it signs in again. */
export async function expireSession(token, endedBecause = 'expired') {
  if (useSession.getState().token !== token) return;
  useSession.setState({ token: null, user: null, endedBecause });
  await Promise.all([eraseToken(), storage.removeItem(USER_KEY)]);
}
