import { toInstant } from '../dates.js';

/**
 * Decides an edit against the stored version.
 * Returns the version to store, which always rises, or null when the edit is stale.
 * An edit with no base may send back the version that it saw as its `updatedAt`.
 */
export function nextVersion(storedAt, { updatedAt, baseUpdatedAt = updatedAt }, nowMs) {
  const stored = Date.parse(storedAt);
  const madeAt = updatedAt ? Math.min(Date.parse(updatedAt), nowMs) : nowMs;
  const sawCurrent = Boolean(baseUpdatedAt) && Date.parse(baseUpdatedAt) === stored;
  // Rising versions can run a few milliseconds ahead of the clock; an edit made right now still beats them.
  if (!sawCurrent && madeAt <= stored && madeAt < nowMs) return null;
  return toInstant(Math.max(madeAt, stored + 1));
}
