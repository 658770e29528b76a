import { countReports, isCounted, isActiveReport, tallyReasons } from '../../../domain/community/reports.js';
import { pick } from '../http/respond.js';
import { findCaseOfTrip, listDecisions, listReports } from '../models/reports.js';
import { isSuspended } from '../models/suspensions.js';
import { findTarget } from '../services/moderation/targets.js';

/** A report as its sender sees it. */
export const presentOwnReport = ({ targetType, targetId }, report) => ({
  ...pick(report, ['id', 'reason', 'note', 'createdAt']),
  targetType,
  targetId,
});

const presentReport = (report) => ({
  id: report.id,
  reason: report.reason,
  note: report.note,
  counted: isCounted(report),
  byAuthor: report.byAuthor,
  canSuspend: Boolean(report.reporterId),
  createdAt: report.createdAt,
});

/** Names neither the author nor the reporters. `content` is null for a trip that has since been unpublished. */
export async function presentCase(db, { id, targetType, targetId, state, updatedAt }) {
  const target = await findTarget(db, { targetType, targetId });
  const reports = (await listReports(db, id)).filter(isActiveReport);
  const authorSuspended = await isSuspended(db, target?.authorId);
  return {
    ...{ id, targetType, targetId, state, updatedAt },
    content: target
      ? { ...pick(target, ['title', 'hidden', 'gfLevel', 'visit']), texts: target.texts.filter(Boolean) }
      : null,
    authorSuspended,
    canSuspendAuthor: Boolean(target?.authorId) && !authorSuspended,
    reportCount: countReports(reports),
    reasons: tallyReasons(reports),
    reportedByAuthor: reports.some((report) => report.byAuthor),
    notes: reports.map((report) => report.note).filter(Boolean),
    reports: reports.map(presentReport),
    decisions: await listDecisions(db, id),
  };
}

/** Who the contributor is stays unknown to the one who hides them. */
export const presentMute = (mute) => pick(mute, ['id', 'targetType', 'title', 'createdAt']);

export const presentSuspension = (suspension) =>
  pick(suspension, ['id', 'cause', 'title', 'moderatorName', 'createdAt']);

/** Tells the owner of a hidden trip why. Reporters' own words could give them away, so only their reasons are told. */
export async function whyTripIsHidden(db, trip) {
  const reported = trip.status === 'hidden' && trip.role === 'owner' && (await findCaseOfTrip(db, trip.id));
  if (!reported) return null;
  const reviewed = reported.state === 'hidden';
  const reasons = tallyReasons(await listReports(db, reported.id)).map(({ reason }) => reason);
  const note = reviewed ? (await listDecisions(db, reported.id))[0].note : '';
  return { reviewed, reasons, note };
}
