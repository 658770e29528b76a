import { useEffect } from 'react';
import { useTranslation } from '../i18n';
import { watchOtherTabs } from '../services/otherTabs';
import { readToken } from '../services/secureToken';
import { useSession } from '../store/session';

// Fetching the whole build should not compete with the first screen.
const KEEP_AFTER_MS = 1500;

function keepAppOffline(language) {
  const worker = `/offline-worker.js?language=${language}`;
  navigator.serviceWorker?.register(worker, { updateViaCache: 'none' }).catch(console.warn);
  // Without this, a browser that is short of room may clear the saved trips and the unsent edits.
  navigator.storage?.persist().catch(console.warn);
}

/** A browser looks for a newer build when a page loads, but an installed app may stay open for weeks. */
async function lookForNewerBuild() {
  if (document.hidden) return;
  // With no signal it fails, and the next look will do.
  await (await navigator.serviceWorker?.getRegistration())?.update().catch(() => null);
}

/** Signing in or out in one tab does so in all, so none goes on showing or saving another account's trips. */
async function followSession() {
  if ((await readToken()) !== useSession.getState().token) window.location.reload();
}

/** Lets the web app start with no network, through public/offline-worker.js, and keeps its tabs on one account. */
export function OfflineShell() {
  const language = useTranslation().i18n.resolvedLanguage;
  const signedIn = useSession((session) => Boolean(session.token));

  useEffect(() => watchOtherTabs('session-token', followSession), []);

  useEffect(() => {
    if (!signedIn || __DEV__) return undefined;
    const timer = setTimeout(keepAppOffline, KEEP_AFTER_MS, language);
    document.addEventListener('visibilitychange', lookForNewerBuild);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', lookForNewerBuild);
    };
  }, [signedIn, language]);

  return null;
}
