import { countReports, tallyReasons } from '../../../domain/reports.js';
import { instantAndId } from '../../../domain/schemas/cursors.js';
import { notFound } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { enqueueJob } from '../models/jobs.js';
import {
  dismissReports,
  insertDecision,
  listCases,
  listDecisions,
  listReports,
  updateCase,
} from '../models/reports.js';
import { findTarget, flagTarget } from '../models/reportTargets.js';
import { findSubject, scheduleAlerts } from '../services/alerts/fanOut.js';

/** Names neither the author nor the reporters. `content` is null for a trip that has since been unpublished. */
async function presentCase(db, { tripId: _tripId, ...moderationCase }) {
  const target = await findTarget(db, moderationCase);
  const reports = await listReports(db, moderationCase.id);
  return {
    ...moderationCase,
    content: target
      ? { title: target.title, hidden: target.hidden, gfLevel: target.gfLevel, texts: target.texts.filter(Boolean) }
      : null,
    reportCount: countReports(reports),
    reasons: tallyReasons(reports),
    reportedByAuthor: reports.some((report) => report.byAuthor && !report.dismissed),
    notes: reports.filter((report) => report.note && !report.dismissed).map((report) => report.note),
    decisions: await listDecisions(db, moderationCase.id),
  };
}

export async function list({ db, query: { state, cursor, limit } }) {
  const rows = await listCases(db, { state, after: readCursor(cursor, instantAndId), limit: limit + 1 });
  const { items, next } = toPage(rows, limit, (row) => [row.updatedAt, row.id]);
  return { items: await Promise.all(items.map((row) => presentCase(db, row))), next };
}

// Hiding holds back or drops a subject's alerts. Nobody who already has the alert gets a second.
const RESUME_ALERTS = {
  // An imported place may be from the starter data or a first import, which alert nobody.
  async place(db, placeId) {
    if ((await findSubject(db, 'new_spot', placeId)).source === 'community')
      await enqueueJob(db, 'place-added', { placeId });
  },
  truck_stop: (db, truckStopId) => enqueueJob(db, 'truck-stop-added', { truckStopId }),
  event: async (db, eventId) => scheduleAlerts(db, await findSubject(db, 'event', eventId)),
};

export async function decide({ db, user, params, body, at }) {
  const hidden = body.action === 'hide';
  const decided = await updateCase(db, params.id, { state: hidden ? 'hidden' : 'restored', updatedAt: at });
  if (!decided) throw notFound('case');

  const caseId = decided.id;
  const reportCount = countReports(await listReports(db, caseId));
  const number = (await listDecisions(db, caseId)).length + 1;
  await insertDecision(db, { ...body, caseId, number, moderatorId: user.id, reportCount, createdAt: at });
  if (!hidden) await dismissReports(db, caseId);
  await flagTarget(db, decided, { hidden, reportCount: hidden ? reportCount : 0 });
  if (!hidden) await RESUME_ALERTS[decided.targetType]?.(db, decided.targetId);
  return presentCase(db, decided);
}
