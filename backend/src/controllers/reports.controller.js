import { randomUUID } from 'node:crypto';
import { REPORTS_TO_HIDE, countReports } from '../../../domain/reports.js';
import { idTaken, invalidField, notFound } from '../http/errors.js';
import { pageByOffset } from '../http/offsetPaging.js';
import { deleteMute, insertMute, listMutes } from '../models/mutes.js';
import { findOwnReport, insertReport, listReports, lockCaseOf, updateCase } from '../models/reports.js';
import { findTarget, flagTarget } from '../models/reportTargets.js';

const TARGET_NAMES = { place: 'place', event: 'event', truck_stop: 'food truck stop', trip: 'community trip' };

async function requireTarget(db, key) {
  const target = await findTarget(db, key);
  if (!target) throw notFound(TARGET_NAMES[key.targetType]);
  return target;
}

const presentReport = ({ targetType, targetId }, { id, reason, note, createdAt }) => ({
  id,
  targetType,
  targetId,
  reason,
  note,
  createdAt,
});

export async function create({ db, user, body, at }) {
  const { id = randomUUID(), reason, note, ...key } = body;
  const target = await requireTarget(db, key);
  const reported = await lockCaseOf(db, { ...key, tripId: target.tripId }, at);
  const earlier = await findOwnReport(db, key, user.id);
  if (earlier) return presentReport(key, earlier);

  const byAuthor = target.authorId === user.id;
  const row = { id, caseId: reported.id, reporterId: user.id, reason, note, byAuthor, createdAt: at };
  if (!(await insertReport(db, row))) throw idTaken();
  if (reported.state === 'restored') await updateCase(db, reported.id, { state: 'open', updatedAt: at });

  const reportCount = countReports(await listReports(db, reported.id));
  await flagTarget(db, reported, reportCount >= REPORTS_TO_HIDE ? { reportCount, hidden: true } : { reportCount });
  return presentReport(key, row);
}

export async function showOwn({ db, user, query }) {
  const { authorId } = await requireTarget(db, query);
  const report = await findOwnReport(db, query, user.id);
  return {
    report: report ? presentReport(query, report) : null,
    isOwn: authorId === user.id,
    canHideContributor: Boolean(authorId) && authorId !== user.id,
  };
}

export async function hideContributor({ db, user, body, at }) {
  const { authorId, title, hidden } = await requireTarget(db, body);
  if (!authorId) throw invalidField('targetId', 'This has no contributor to hide.');
  if (authorId === user.id) throw invalidField('targetId', 'You added this yourself.');
  return insertMute(db, {
    id: randomUUID(),
    userId: user.id,
    contributorId: authorId,
    targetType: body.targetType,
    title: hidden ? '' : title,
    createdAt: at,
  });
}

export const listHiddenContributors = ({ db, user, query }) =>
  pageByOffset(query, (count) => listMutes(db, user.id, count));

export async function showContributorAgain({ db, user, params }) {
  await deleteMute(db, user.id, params.id);
}
