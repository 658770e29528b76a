import { DAY_MS, toInstant } from '../../../../domain/dates.js';
import { LIMITS } from '../../../../domain/limits.js';
import { listSessionsUsedSince } from '../../models/sessions.js';

// The installed app is known by the HTTP library that each system gives it.
const APP_SYSTEMS = [
  [/^okhttp\//, 'Android'],
  [/ CFNetwork\/.* Darwin\//, 'iOS'],
];

function describe(Bowser, userAgent) {
  const appSystem = APP_SYSTEMS.find(([pattern]) => pattern.test(userAgent))?.[1];
  if (appSystem) return { kind: 'app', browser: null, system: appSystem };
  const { browser, os, platform } = userAgent ? Bowser.parse(userAgent) : {};
  if (!browser?.name || !os.name) return { kind: 'unknown', browser: null, system: null };
  // "iPhone" and "iPad" tell a family's devices apart better than "iOS" does.
  return { kind: 'browser', browser: browser.name, system: (os.name === 'iOS' && platform.model) || os.name };
}

/** Where the user is signed in: the session with `currentId` first, and then by last use. */
export async function devicesOf({ db, user, now }, currentId) {
  const { default: Bowser } = await import('bowser');
  const sessions = await listSessionsUsedSince(db, user.id, now - LIMITS.sessionIdleDays * DAY_MS);
  return sessions
    .map(({ id, userAgent, createdAt, lastUsedMs }) => ({
      ...describe(Bowser, userAgent),
      isCurrent: id === currentId,
      signedInAt: createdAt,
      lastUsedAt: toInstant(id === currentId ? now : (lastUsedMs ?? Date.parse(createdAt))),
    }))
    .sort((a, b) => b.isCurrent - a.isCurrent || b.lastUsedAt.localeCompare(a.lastUsedAt));
}
