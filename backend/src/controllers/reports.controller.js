import { randomUUID } from 'node:crypto';
import { REPORT_GUARDS } from '../../../domain/community/reports.js';
import { DAY_MS, HOUR_MS, toInstant } from '../../../domain/dates.js';
import { ALERT_RULES } from '../../../domain/events/alerts.js';
import { phrase } from '../../../domain/messages.js';
import { idTaken, invalidField, limitReached, notFound } from '../http/errors.js';
import { pageByOffset } from '../http/paging.js';
import { countMutes, deleteMute, insertMute, listMutes } from '../models/mutes.js';
import { countCountedReports, findOwnReport, insertReport, lockCaseOf, updateCase } from '../models/reports.js';
import { findUser, lockUser } from '../models/users.js';
import { findTarget, reportedKeyOf, settleTarget } from '../services/moderation/targets.js';
import { presentMute, presentOwnReport } from '../views/moderation.view.js';

const TARGET_NAMES = {
  place: 'place',
  event: 'event',
  truck_stop: 'food truck stop',
  trip: 'community trip',
  visit_report: 'visit report',
};

// Whoever hid the author of a visit report could see which places and trips vanish, and so learn whose it is.
const hasContributor = ({ authorId, visit }) => Boolean(authorId) && !visit;

async function requireTarget(db, key) {
  const target = await findTarget(db, key);
  if (!target) throw notFound(TARGET_NAMES[key.targetType]);
  return target;
}

/** Anyone can make accounts on a public server, so reports from new or very busy accounts do not count towards hiding. */
async function wouldCount({ server, db, now }, reporter) {
  if (!server.settings.isPublic) return true;
  if (now - Date.parse(reporter.createdAt) < REPORT_GUARDS.accountAgeHours * HOUR_MS) return false;
  return (await countCountedReports(db, reporter.id, toInstant(now - DAY_MS))) < REPORT_GUARDS.countedPerDay;
}

export async function create(context) {
  const { db, user, body, at } = context;
  // Locked, so that reports sent at the same moment cannot all slip under the daily limit.
  const reporter = await lockUser(db, user.id);
  const { id = randomUUID(), reason, note } = body;
  const key = await reportedKeyOf(db, body);
  const target = await requireTarget(db, key);
  const reported = await lockCaseOf(db, { ...key, tripId: target.tripId }, at);
  const earlier = await findOwnReport(db, key, user.id);
  if (earlier) return presentOwnReport(key, earlier);

  const byAuthor = target.authorId === user.id;
  const uncounted = !(await wouldCount(context, reporter));
  const row = { id, caseId: reported.id, reporterId: user.id, reason, note, byAuthor, uncounted, createdAt: at };
  if (!(await insertReport(db, row))) throw idTaken();
  if (reported.state === 'restored') await updateCase(db, reported.id, { state: 'open', updatedAt: at });

  await settleTarget(db, key);
  return presentOwnReport(key, row);
}

export async function showOwn(context) {
  const { db, user, query } = context;
  const target = await requireTarget(db, query);
  const { authorId } = target;
  const report = await findOwnReport(db, await reportedKeyOf(db, query), user.id);
  return {
    report: report ? presentOwnReport(query, report) : null,
    isOwn: authorId === user.id,
    wouldCount: authorId !== user.id && (await wouldCount(context, await findUser(db, user.id))),
    canHideContributor: hasContributor(target) && authorId !== user.id,
  };
}

export async function hideContributor({ db, user, body, at }) {
  const target = await requireTarget(db, body);
  const { authorId, title, hidden } = target;
  if (!hasContributor(target)) throw invalidField('targetId', 'This has no contributor to hide.');
  if (authorId === user.id) throw invalidField('targetId', phrase('ownContribution'));
  if ((await countMutes(db, user.id)) >= ALERT_RULES.hiddenContributors)
    throw limitReached(phrase('mostHidden', { max: ALERT_RULES.hiddenContributors }));
  const mute = await insertMute(db, {
    id: randomUUID(),
    userId: user.id,
    contributorId: authorId,
    targetType: body.targetType,
    title: hidden ? '' : title,
    createdAt: at,
  });
  return presentMute(mute);
}

export const listHiddenContributors = ({ db, user, query }) =>
  pageByOffset(query, async (count) => (await listMutes(db, user.id, count)).map(presentMute));

export async function showContributorAgain({ db, user, params }) {
  await deleteMute(db, user.id, params.id);
}
