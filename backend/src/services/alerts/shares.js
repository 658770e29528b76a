import { ALERT_RULES, shareHolderOf } from '../../../../domain/events/alerts.js';
import { inChunks } from '../../db/columns.js';
import { findSubjects, listSentSince } from '../../models/alerts.js';

/**
 * On a public server one author gets only a share of each person's daily alerts. This reads what `userIds` were sent
 * after `since`: `isUsedUp(userId, subject)` asks about the subject's author, and `use` counts one more alert.
 */
export async function readShares(db, { isPublic }, userIds, since) {
  const counts = new Map();
  const keyOf = (userId, subject) => `${userId} ${shareHolderOf(subject)}`;
  const countOf = (userId, subject) => counts.get(keyOf(userId, subject)) ?? 0;
  const isLimited = (subject) => isPublic && shareHolderOf(subject) !== null;
  const shares = {
    isUsedUp: (userId, subject) => isLimited(subject) && countOf(userId, subject) >= ALERT_RULES.perAuthorPerDay,
    use: (userId, subject) => counts.set(keyOf(userId, subject), countOf(userId, subject) + 1),
  };
  if (!isPublic || userIds.length === 0) return shares;

  const sent = await listSentSince(db, userIds, since);
  const subjects = new Map();
  for (const refs of inChunks([...new Map(sent.map((alert) => [alert.refId, alert])).values()]))
    for (const [refId, subject] of await findSubjects(db, refs)) subjects.set(refId, subject);
  for (const { userId, refId } of sent) if (subjects.has(refId)) shares.use(userId, subjects.get(refId));
  return shares;
}
