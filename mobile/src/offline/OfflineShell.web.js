import { useEffect } from 'react';
import { watchOtherTabs } from '../services/otherTabs';
import { readToken } from '../services/secureToken';
import { useSession } from '../store/session';

// Fetching the whole build should not compete with the first screen.
const KEEP_AFTER_MS = 1500;

function keepAppOffline() {
  navigator.serviceWorker?.register('/offline-worker.js', { updateViaCache: 'none' }).catch(console.warn);
}

/** Signing in or out in one tab does so in all, so none goes on showing or saving another account's trips. */
async function followSession() {
  if ((await readToken()) !== useSession.getState().token) window.location.reload();
}

/** Lets the web app start with no network, through public/offline-worker.js, and keeps its tabs on one account. */
export function OfflineShell() {
  const signedIn = useSession((session) => Boolean(session.token));

  useEffect(() => watchOtherTabs('session-token', followSession), []);

  useEffect(() => {
    if (!signedIn || __DEV__) return undefined;
    const timer = setTimeout(keepAppOffline, KEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [signedIn]);

  return null;
}
