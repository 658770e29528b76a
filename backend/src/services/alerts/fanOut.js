import { setImmediate as letOthersRun } from 'node:timers/promises';
import { goesAtOnce, isWorthAlerting, windowOpensAtMs } from '../../../../domain/alerts.js';
import { DAY_MS, toInstant } from '../../../../domain/dates.js';
import { filterListeners, findSubjects, insertAlerts, lockUsers, readStandings } from '../../models/alerts.js';
import { enqueueJob } from '../../models/jobs.js';
import { addToOutboxes } from '../../models/push.js';
import { audienceOf, bestMatches, groupByReason } from './audience.js';

export const findSubject = async (db, kind, refId) => (await findSubjects(db, [{ kind, refId }])).get(refId);

/** Queues the fan-out for the moment that the subject enters its window. Each kind has its own lane. */
export const scheduleAlerts = (db, subject) =>
  enqueueJob(db, `alert-${subject.kind}`, { refId: subject.id }, { runAtMs: windowOpensAtMs(subject) });

async function alertPage(db, subject, page, now) {
  const matches = bestMatches(page);
  const userIds = [...matches.keys()];
  await lockUsers(db, userIds);
  const nowMs = now();
  const [at, since] = [toInstant(nowMs), toInstant(nowMs - DAY_MS)];
  const listeners = await filterListeners(db, userIds, subject);
  const standingOf = await readStandings(db, userIds, { since, refId: subject.id });

  const untold = [...matches.values()].filter(({ userId }) => listeners.has(userId) && !standingOf(userId).told);
  const goes = ({ userId }) => goesAtOnce(standingOf(userId), subject, nowMs);
  for (const { userIds: group, ...why } of groupByReason(untold.filter(goes))) {
    await insertAlerts(db, group, subject, { ...why, sentAt: at });
    await addToOutboxes(db, group, subject.id, at);
  }
  for (const { userIds: group, ...why } of groupByReason(untold.filter((each) => !goes(each))))
    await insertAlerts(db, group, subject, { ...why, since });
}

/**
 * Alerts everyone whom the subject concerns, in one short transaction a page. A page skips people who already
 * have the alert, so a run that was cut short is simply run again.
 */
export async function fanOut({ db, now }, kind, refId, signal) {
  const subject = await findSubject(db, kind, refId);
  if (!isWorthAlerting(subject, now())) return;
  for await (const page of audienceOf(db, subject, now())) {
    signal.throwIfAborted();
    if (page.length > 0) {
      // A long fan-out stops when its subject is hidden or cancelled.
      if (!isWorthAlerting(await findSubject(db, kind, refId), now())) return;
      await db.transaction().execute((trx) => alertPage(trx, subject, page, now));
    }
    await letOthersRun();
  }
}
