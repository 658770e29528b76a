import { setImmediate as letOthersRun } from 'node:timers/promises';
import { compareTurns, isWorthAlerting, slotsForWaiting } from '../../../../domain/events/alerts.js';
import { DAY_MS, toInstant } from '../../../../domain/dates.js';
import { inChunks } from '../../db/columns.js';
import * as alerts from '../../models/alerts.js';
import { addToOutboxes } from '../../models/push.js';
import { audienceOf, bestMatches, groupByReason } from './audience.js';
import { readShares } from './shares.js';
import { findSubjectsAt } from './subjects.js';

const USERS_AT_ONCE = 100;

async function stillMatching(db, subject, userIds, nowMs) {
  if (!isWorthAlerting(subject, nowMs)) return new Map();
  const listeners = await alerts.filterListeners(db, userIds, subject);
  const matches = [];
  for await (const page of audienceOf(db, subject, nowMs, userIds)) matches.push(...page);
  return bestMatches(matches.filter(({ userId }) => listeners.has(userId)));
}

/** What these users wait for, in turn, as `{ subject, userIds }`. A subject that is gone counts as hidden. */
async function queueOf(db, userIds, nowMs) {
  const queue = new Map();
  for (const { userId, kind, refId } of await alerts.listWaiting(db, userIds)) {
    if (!queue.has(refId)) queue.set(refId, { kind, refId, subject: { id: refId, hidden: true }, userIds: [] });
    queue.get(refId).userIds.push(userId);
  }
  for (const refs of inChunks([...queue.values()]))
    for (const [refId, subject] of await findSubjectsAt(db, refs, nowMs)) queue.get(refId).subject = subject;
  return [...queue.values()].sort((a, b) => compareTurns(a.subject, b.subject));
}

async function releaseFor(db, userIds, { now, settings }) {
  await alerts.lockUsers(db, userIds);
  const nowMs = now();
  const [sentAt, since] = [toInstant(nowMs), toInstant(nowMs - DAY_MS)];
  const countsOf = await alerts.readAlertCounts(db, userIds, { since });
  const slots = new Map(userIds.map((userId) => [userId, slotsForWaiting(countsOf(userId))]));
  const shares = await readShares(db, settings, userIds, since);
  const queue = await queueOf(db, userIds, nowMs);

  for (const { subject, userIds: waiting } of queue) {
    const hasRoom = (userId) => slots.get(userId) > 0 && !shares.isUsedUp(userId, subject);
    // A match is checked only when its turn comes, so a long queue costs no more than a short one.
    const inTurn = isWorthAlerting(subject, nowMs) ? waiting.filter(hasRoom) : waiting;
    if (inTurn.length === 0) continue;
    const matches = await stillMatching(db, subject, inTurn, nowMs);
    const lapsed = inTurn.filter((userId) => !matches.has(userId));
    if (lapsed.length > 0) await alerts.dropWaiting(db, lapsed, subject.id);
    for (const { userIds: group, ...why } of groupByReason(matches.values())) {
      await alerts.sendWaiting(db, group, subject, { ...why, sentAt });
      await addToOutboxes(db, group, subject.id, sentAt);
      for (const userId of group) {
        slots.set(userId, slots.get(userId) - 1);
        shares.use(userId, subject);
      }
    }
  }
  await alerts.keepWaiting(db, userIds, since);
  for (const { subject, userIds: waiting } of queue) {
    const overShare = waiting.filter((userId) => shares.isUsedUp(userId, subject));
    if (overShare.length > 0) await alerts.markOverShare(db, overShare, subject.id);
  }
}

/** Sends the waiting alerts that now have a slot, and drops those that are no longer wanted. */
export async function releaseWaiting(server, signal) {
  const { db, now } = server;
  const since = toInstant(now() - DAY_MS);
  for (;;) {
    const userIds = await alerts.listUsersToRelease(db, since, USERS_AT_ONCE);
    if (userIds.length === 0) return;
    signal.throwIfAborted();
    await db.transaction().execute((trx) => releaseFor(trx, userIds, server));
    await letOthersRun();
  }
}
