import { randomUUID } from 'node:crypto';
import { refreshPushToken } from '../../models/push.js';
import { listCasesReportedBy, listTargetsBy } from '../../models/reports.js';
import { deleteSessionsOf } from '../../models/sessions.js';
import { deleteSuspensionOf, insertSuspension } from '../../models/suspensions.js';
import { lockUser } from '../../models/users.js';
import { withdrawEventsAndAlertsOf } from '../events/writing.js';
import { settleTarget } from './targets.js';

/** Works out again the flags of all that the account added or reported, and gives how many there are of each. */
async function settleTargetsOf(db, userId) {
  const [added, reported] = [await listTargetsBy(db, userId), await listCasesReportedBy(db, userId)];
  // The account's own submissions send no alerts: people had them before the suspension, and must not get them twice.
  for (const key of added) await settleTarget(db, key);
  for (const key of reported) await settleTarget(db, key, { resumeAlerts: true });
  return { submissions: added.length, reports: reported.length };
}

/**
 * Signs an account out and withdraws its submissions and reports. Its trips stay for their members.
 * `record` is `{ userId, cause, title?, moderatorId?, createdAt }`. Call this in a transaction.
 */
export async function suspend(db, record) {
  const { userId } = record;
  await lockUser(db, userId);
  const { id } = await insertSuspension(db, { ...record, id: randomUUID() });
  await deleteSessionsOf(db, userId);
  await refreshPushToken(db, userId);
  await withdrawEventsAndAlertsOf(db, userId);
  return { id, ...(await settleTargetsOf(db, userId)) };
}

/** Puts back what `suspend` withdrew, except what is hidden for a reason of its own. Call this in a transaction. */
export async function liftSuspension(db, userId) {
  await lockUser(db, userId);
  await deleteSuspensionOf(db, userId);
  return settleTargetsOf(db, userId);
}
