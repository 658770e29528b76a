import { countReports } from '../../../domain/community/reports.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { phrase } from '../../../domain/messages.js';
import { forbidden, notFound } from '../http/errors.js';
import { pageByOffset, readCursor, toPage } from '../http/paging.js';
import {
  dismissReports,
  findCase,
  insertDecision,
  listCases,
  listDecisions,
  listReports,
  updateCase,
} from '../models/reports.js';
import { findSuspension, listSuspensions } from '../models/suspensions.js';
import { findUser } from '../models/users.js';
import { liftSuspension, suspend } from '../services/moderation/suspension.js';
import { findTarget, settleTarget } from '../services/moderation/targets.js';
import { presentCase, presentSuspension } from '../views/moderation.view.js';

export async function list({ db, query: { state, cursor, limit } }) {
  const rows = await listCases(db, { state, after: readCursor(cursor, instantAndId), limit: limit + 1 });
  const { items, next } = toPage(rows, limit, (row) => [row.updatedAt, row.id]);
  return { items: await Promise.all(items.map((row) => presentCase(db, row))), next };
}

export async function decide({ db, user, params, body, at }) {
  const hidden = body.action === 'hide';
  const decided = await updateCase(db, params.id, { state: hidden ? 'hidden' : 'restored', updatedAt: at });
  if (!decided) throw notFound('case');

  const caseId = decided.id;
  const reportCount = countReports(await listReports(db, caseId));
  const number = (await listDecisions(db, caseId)).length + 1;
  await insertDecision(db, { ...body, caseId, number, moderatorId: user.id, reportCount, createdAt: at });
  if (!hidden) await dismissReports(db, caseId);
  await settleTarget(db, decided, { resumeAlerts: true });
  return presentCase(db, decided);
}

export async function suspendAccount({ db, user, body: { caseId, reportId }, at }) {
  const moderationCase = await findCase(db, caseId);
  if (!moderationCase) throw notFound('case');
  const target = await findTarget(db, moderationCase);
  const userId = reportId
    ? (await listReports(db, caseId)).find(({ id }) => id === reportId)?.reporterId
    : target?.authorId;
  if (!userId) throw notFound('account');
  if ((await findUser(db, userId)).isModerator) throw forbidden(phrase('isModerator'));

  const cause = reportId ? 'reporter' : 'author';
  return suspend(db, { userId, cause, title: target?.title, moderatorId: user.id, createdAt: at });
}

export const listSuspended = ({ db, query }) =>
  pageByOffset(query, async (count) => (await listSuspensions(db, count)).map(presentSuspension));

export async function lift({ db, params }) {
  const suspension = await findSuspension(db, params.id);
  if (!suspension) throw notFound('suspension');
  await liftSuspension(db, suspension.userId);
}
