import { setImmediate as letOthersRun } from 'node:timers/promises';
import { ALERT_RULES, goesAtOnce, isWorthAlerting, windowOpensAtMs } from '../../../../domain/events/alerts.js';
import { DAY_MS, toInstant } from '../../../../domain/dates.js';
import { isPostgres } from '../../db/columns.js';
import { filterListeners, findSubjects, insertAlerts, lockUsers, readAlertCounts } from '../../models/alerts.js';
import { enqueueJob } from '../../models/jobs.js';
import { addToOutboxes } from '../../models/push.js';
import { audienceOf, bestMatches, groupByReason } from './audience.js';
import { readShares } from './shares.js';
import { findSubjectAt } from './subjects.js';

const PAGES_AT_ONCE = 4;
const JOB_KINDS = { event: 'alert-event', food_truck: 'alert-food_truck' };

export const findSubject = async (db, kind, refId) => (await findSubjects(db, [{ kind, refId }])).get(refId);

/** Queues the fan-out for the moment that the subject enters its window. Each kind has its own queue. */
export const scheduleAlerts = (db, subject) =>
  enqueueJob(db, JOB_KINDS[subject.kind], { refId: subject.id }, { runAtMs: windowOpensAtMs(subject) });

async function alertPage(db, subject, page, { now, settings }) {
  const matches = bestMatches(page);
  const userIds = [...matches.keys()];
  await lockUsers(db, userIds);
  const nowMs = now();
  const [at, since] = [toInstant(nowMs), toInstant(nowMs - DAY_MS)];
  const listeners = await filterListeners(db, userIds, subject);
  const countsOf = await readAlertCounts(db, userIds, { since, refId: subject.id });

  const untold = [...matches.values()].filter(({ userId }) => listeners.has(userId) && !countsOf(userId).told);
  const mayBeOverShare = userIds.filter((userId) => countsOf(userId).sent >= ALERT_RULES.perAuthorPerDay);
  const shares = await readShares(db, settings, mayBeOverShare, since);
  const [going, waiting, overShare] = [[], [], []];
  for (const match of untold) {
    if (shares.isUsedUp(match.userId, subject)) overShare.push(match);
    else (goesAtOnce(countsOf(match.userId), subject, nowMs) ? going : waiting).push(match);
  }

  for (const { userIds: group, ...why } of groupByReason(going)) {
    await insertAlerts(db, group, subject, { ...why, sentAt: at });
    await addToOutboxes(db, group, subject.id, at);
  }
  for (const { userIds: group, ...why } of groupByReason(waiting))
    await insertAlerts(db, group, subject, { ...why, since });
  for (const { userIds: group, ...why } of groupByReason(overShare))
    await insertAlerts(db, group, subject, { ...why, since, overShare: true });
}

const reasonOf = ([first]) => `${first?.reason} ${first?.reasonName}`;

/** Pages that can be written at once. An alert gives the first reason that matched, so each list has one reason. */
async function* sideBySide(pages, most) {
  let together = [];
  for await (const page of pages) {
    if (together.length === most || (together.length > 0 && reasonOf(together[0]) !== reasonOf(page))) {
      yield together;
      together = [];
    }
    together.push(page);
  }
  yield together;
}

/**
 * Alerts everyone whom the subject concerns, in one short transaction a page. A page skips people who already
 * have the alert, so a run that was cut short is simply run again.
 */
export async function fanOut(server, kind, refId, signal) {
  const { db, now } = server;
  const subject = await findSubjectAt(db, kind, refId, now());
  // A date that has joined a series since its job was queued is covered by the series' alert.
  if (!isWorthAlerting(subject, now()) || (subject.seriesId ?? refId) !== refId) return;
  // SQLite has one writer at a time.
  for await (const pages of sideBySide(audienceOf(db, subject, now()), isPostgres(db) ? PAGES_AT_ONCE : 1)) {
    signal.throwIfAborted();
    if (pages.some((page) => page.length > 0)) {
      // A long fan-out stops when its subject is hidden or cancelled.
      if (!isWorthAlerting(await findSubjectAt(db, kind, refId, now()), now())) return;
      await Promise.all(pages.map((page) => db.transaction().execute((trx) => alertPage(trx, subject, page, server))));
    }
    await letOthersRun();
  }
}
