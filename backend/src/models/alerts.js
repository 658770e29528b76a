import { ALERT_TOGGLES } from '../../../domain/events/alerts.js';
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { isOneOf, isPostgres, textsIn } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { notMutedBy } from './mutes.js';
import { valuesOf } from './queries.js';

const SUBJECT_TABLES = { event: 'events', food_truck: 'truckStops', new_spot: 'places' };

/** The events, truck stops and places that `refs` (`{ kind, refId }`) are about, by id, each with its `kind`. */
export async function findSubjects(db, refs) {
  const subjects = new Map();
  for (const [kind, table] of Object.entries(SUBJECT_TABLES)) {
    const ids = refs.filter((ref) => ref.kind === kind).map((ref) => ref.refId);
    if (ids.length === 0) continue;
    for (const row of await db.selectFrom(table).selectAll().where('id', 'in', ids).execute())
      subjects.set(row.id, { revision: 0, ...row, kind });
  }
  return subjects;
}

/** Holds these users' rows until the transaction ends, so that two servers cannot both see a free slot. */
export async function lockUsers(db, userIds) {
  // SQLite has one writer at a time.
  if (isPostgres(db))
    await db.selectFrom('users').select('id').where('id', 'in', userIds).orderBy('id').forNoKeyUpdate().execute();
}

/** Those of these users who have this kind of alert on, did not post the subject and have not muted its author. */
export async function filterListeners(db, userIds, { kind, createdBy }) {
  const muters = db
    .selectFrom('mutedContributors')
    .select('userId')
    .whereRef('userId', '=', 'users.id')
    .where('contributorId', '=', createdBy);
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where(ALERT_TOGGLES[kind], '=', true)
    .$if(Boolean(createdBy), (query) => query.where('id', '!=', createdBy).where((eb) => eb.not(eb.exists(muters))))
    .execute();
  return new Set(rows.map((row) => row.id));
}

// "The last 24 hours" ends a day from now, so that alerts stamped by a clock that had jumped ahead use no slots.
const untilOf = (since) => toInstant(Date.parse(since) + 2 * DAY_MS);

const sentBetween = ({ since, until }) => sql`"sentAt" > ${since} and "sentAt" < ${until}`;

// Each count is one short range of an index, so years of old alerts cost a fan-out nothing.
const selectAlertCounts = prepared((db, $) => {
  const count = (condition) => sql`(select count(*) from alerts where "userId" = given.value and ${condition})`;
  return sql`select given.value as "userId",
    ${count(sentBetween($))} as sent,
    ${count(sql`${sentBetween($)} and (waited or kind = 'new_spot')`)} as unhurried,
    ${count(sql`"sentAt" is null and not "overShare"`)} as waiting,
    ${count(sql`"refId" = ${$.refId}`)} as told
    from ${textsIn(db, $.userIds)} as given`;
});

/** Gives `userId => counts` (see domain/events/alerts.js). `told` is 1 when the user already has an alert about `refId`. */
export async function readAlertCounts(db, userIds, { since, refId = '' }) {
  const rows = await selectAlertCounts(db, { userIds: JSON.stringify(userIds), since, until: untilOf(since), refId });
  const byUser = new Map(rows.map((row) => [row.userId, row]));
  return (userId) => byUser.get(userId);
}

const selectSentSince = prepared((db, $) =>
  db
    .selectFrom('alerts')
    .select(['userId', 'kind', 'refId'])
    .where(isOneOf(db, 'userId', $.userIds))
    .where(sentBetween($)),
);

export const listSentSince = (db, userIds, since) =>
  selectSentSince(db, { userIds: JSON.stringify(userIds), since, until: untilOf(since) });

const oldestSentSince = (userId, since) =>
  sql`coalesce((select min(sent."sentAt") from alerts sent where sent."userId" = ${userId} and ${sentBetween({ since, until: untilOf(since) })}), ${since})`;

/** One alert for each user. With no `sentAt` they wait. */
export function insertAlerts(db, userIds, subject, { reason, reasonName, sentAt, since, overShare }) {
  const values = {
    userId: sql.ref('users.id'),
    refId: sql.val(subject.id),
    kind: sql.val(subject.kind),
    reason: sql.val(reason),
    reasonName: sql.val(reasonName),
    sentRevision: sql.lit(subject.revision),
    ...(sentAt ? { sentAt: sql.val(sentAt) } : { waitsBehind: oldestSentSince(sql.ref('users.id'), since) }),
    ...(overShare && { overShare: sql.lit(true) }),
  };
  const selection = Object.entries(values).map(([column, value]) => value.as(column));
  return db
    .insertInto('alerts')
    .columns(Object.keys(values))
    .expression(db.selectFrom('users').select(selection).where('id', 'in', userIds))
    .execute();
}

/** Users whose waiting alerts may have a free slot, now that alerts sent up to `since` no longer count. */
export async function listUsersToRelease(db, since, limit) {
  const due = db
    .selectFrom('alerts')
    .where((eb) => eb('waitsBehind', '<=', since).or('waitsBehind', '>=', untilOf(since)));
  return [...new Set(await valuesOf('userId', due.limit(limit)))];
}

export const listWaiting = (db, userIds) =>
  db
    .selectFrom('alerts')
    .select(['userId', 'kind', 'refId'])
    .where('userId', 'in', userIds)
    .where('sentAt', 'is', null)
    .execute();

export const sendWaiting = (db, userIds, subject, { reason, reasonName, sentAt }) =>
  db
    .updateTable('alerts')
    .set({ reason, reasonName, sentAt, waitsBehind: null, waited: true, sentRevision: subject.revision })
    .where('userId', 'in', userIds)
    .where('refId', '=', subject.id)
    .execute();

export const dropWaiting = (db, userIds, refId) =>
  db.deleteFrom('alerts').where('userId', 'in', userIds).where('refId', '=', refId).execute();

export const markOverShare = (db, userIds, refId) =>
  db.updateTable('alerts').set({ overShare: true }).where('userId', 'in', userIds).where('refId', '=', refId).execute();

/** Sets when the alerts that still wait are next looked at, and clears their `overShare`. */
export const keepWaiting = (db, userIds, since) =>
  db
    .updateTable('alerts')
    .set({ waitsBehind: oldestSentSince(sql.ref('alerts.userId'), since), overShare: false })
    .where('userId', 'in', userIds)
    .where('sentAt', 'is', null)
    .execute();

const subjectAuthor = sql`case alerts.kind ${sql.join(
  Object.entries(SUBJECT_TABLES).map(
    ([kind, table]) =>
      sql`when ${sql.lit(kind)} then (select "createdBy" from ${sql.table(table)} as subject where subject.id = alerts."refId")`,
  ),
  sql` `,
)} end`;

// A hidden contributor's alerts are kept, so that they still count towards the day and come back if the user asks.
const shownTo = (userId) => (eb) => eb.and([eb('userId', '=', userId), notMutedBy(userId, subjectAuthor)(eb)]);

const sentTo = (userId) => (eb) => eb.and([shownTo(userId)(eb), eb('sentAt', 'is not', null)]);

// Reading is recorded against the event's revision, so one write to an event makes all its alerts unread again.
const subjectRevision = sql`coalesce((select revision from events where events.id = alerts."refId"), 0)`;

export const listAlerts = (db, userId, { before, limit }) =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where(sentTo(userId))
    .$if(Boolean(before), (query) => query.where((eb) => eb(eb.refTuple('sentAt', 'refId'), '<', eb.tuple(...before))))
    .orderBy('sentAt', 'desc')
    .orderBy('refId', 'desc')
    .limit(limit)
    .execute();

export const findAlerts = (db, userId, refIds) =>
  db.selectFrom('alerts').selectAll().where(sentTo(userId)).where('refId', 'in', refIds).orderBy('sentAt').execute();

const countWhere = (condition) => sql`count(case when ${condition} then 1 end)`;

export const countAlerts = (db, userId) =>
  db
    .selectFrom('alerts')
    .select([countWhere(sql`"sentAt" is not null`).as('unread'), countWhere(sql`"sentAt" is null`).as('waiting')])
    .where(shownTo(userId))
    .where('readRevision', '<', subjectRevision)
    .executeTakeFirstOrThrow();

/** With no `refIds`, all of them. */
export const markAlertsRead = (db, userId, refIds) =>
  db
    .updateTable('alerts')
    .set({ readRevision: subjectRevision })
    .where(sentTo(userId))
    .$if(Boolean(refIds), (query) => query.where('refId', 'in', refIds))
    .execute();

/** Deletes every alert, sent or waiting, about what this account posted. */
export async function deleteAlertsByAuthor(db, authorId) {
  const [events, ...others] = Object.values(SUBJECT_TABLES).map((table) =>
    db.selectFrom(table).select('id').where('createdBy', '=', authorId),
  );
  for (const table of ['alerts', 'pushOutbox'])
    await db.deleteFrom(table).where('refId', 'in', events.unionAll(others)).execute();
}
