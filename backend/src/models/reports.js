import { withItsSeries } from './events.js';
import { randomUUID } from 'node:crypto';
import { countRows, findById, insertUnlessTaken, updateById, upsert, valuesOf } from './queries.js';

/** The target's case, opened if it has none, and locked until the transaction ends. */
export function lockCaseOf(db, { targetType, targetId, tripId }, at) {
  const opened = { id: randomUUID(), targetType, targetId, tripId, state: 'open', updatedAt: at };
  const locking = upsert(db, 'moderationCases', opened, ['targetType', 'targetId'], { targetType });
  return locking.returningAll().executeTakeFirstOrThrow();
}

/** Also locks the case. Undefined when there is none. */
export const updateCase = (db, id, changes) =>
  updateById(db, 'moderationCases', id, changes).returningAll().executeTakeFirst();

export const findCaseOfTrip = (db, tripId) =>
  db.selectFrom('moderationCases').selectAll().where('tripId', '=', tripId).executeTakeFirst();

/** Reads a target's case, if it has one, and locks it. */
export const lockCaseIfAny = (db, { targetType, targetId }) =>
  db
    .updateTable('moderationCases')
    .set({ targetType })
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .returningAll()
    .executeTakeFirst();

export const findCase = (db, id) => findById(db, 'moderationCases', id);

export const listCasesReportedBy = (db, userId) =>
  db
    .selectFrom('moderationCases')
    .selectAll()
    .where('id', 'in', db.selectFrom('reports').select('caseId').where('reporterId', '=', userId))
    .orderBy('id')
    .execute();

const withSuspensions = (db) => db.selectFrom('reports').leftJoin('suspensions', 'suspensions.userId', 'reporterId');

const hasActiveReport = (db) => (eb) =>
  eb.exists(
    withSuspensions(db)
      .select('reports.id')
      .whereRef('caseId', '=', 'moderationCases.id')
      .where('dismissed', '=', false)
      .where('suspensions.id', 'is', null),
  );

/** Open cases come longest waiting first, and decided ones latest first. `after` is `[updatedAt, id]`. */
export function listCases(db, { state, after, limit }) {
  const [direction, beyond] = state === 'open' ? ['asc', '>'] : ['desc', '<'];
  return db
    .selectFrom('moderationCases')
    .selectAll()
    .where('state', '=', state)
    .$if(state === 'open', (query) => query.where(hasActiveReport(db)))
    .$if(Boolean(after), (query) => query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), beyond, eb.tuple(...after))))
    .orderBy('updatedAt', direction)
    .orderBy('id', direction)
    .limit(limit)
    .execute();
}

/** Undefined when the id is taken. */
export const insertReport = (db, report) => insertUnlessTaken(db, 'reports', report, 'id');

export const findOwnReport = (db, { targetType, targetId }, reporterId) =>
  db
    .selectFrom('reports')
    .innerJoin('moderationCases', 'moderationCases.id', 'reports.caseId')
    .selectAll('reports')
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .where('reporterId', '=', reporterId)
    .executeTakeFirst();

/** Each has a `suspensionId` while its sender is suspended. */
export const listReports = (db, caseId) =>
  withSuspensions(db)
    .selectAll('reports')
    .select('suspensions.id as suspensionId')
    .where('caseId', '=', caseId)
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .execute();

/** How many of an account's reports since an instant counted when they were sent. */
export const countCountedReports = (db, reporterId, after) =>
  countRows(
    db
      .selectFrom('reports')
      .where('reporterId', '=', reporterId)
      .where('createdAt', '>', after)
      .where('uncounted', '=', false)
      .where('byAuthor', '=', false),
  );

export const dismissReports = (db, caseId) =>
  db.updateTable('reports').set({ dismissed: true }).where('caseId', '=', caseId).execute();

export const insertDecision = (db, decision) => db.insertInto('moderationDecisions').values(decision).execute();

/** Latest first. */
export const listDecisions = (db, caseId) =>
  db
    .selectFrom('moderationDecisions')
    .leftJoin('users', 'users.id', 'moderatorId')
    .select(['action', 'note', 'reportCount', 'moderationDecisions.createdAt', 'users.displayName as moderatorName'])
    .where('caseId', '=', caseId)
    .orderBy('number', 'desc')
    .execute();

/** An imported event loses its key when its calendar makes it private, and no report or moderator brings that back. */
export const flagEvent = (db, id, flags) =>
  db
    .updateTable('events')
    .set(flags)
    .where(withItsSeries(id))
    .where((eb) => eb.or([eb('source', '!=', 'calendar'), eb('importKey', 'is not', null)]))
    .execute();

/** `{ targetType, targetId }` for everything public that an account added. */
export async function listTargetsBy(db, userId) {
  const addedIn = (table) => db.selectFrom(table).where('createdBy', '=', userId);
  const queries = {
    place: addedIn('places').where('source', '=', 'community'),
    event: addedIn('events').where((eb) => eb('seriesId', 'is', null).or('seriesId', '=', eb.ref('id'))),
    truck_stop: addedIn('truckStops'),
    visit_report: db.selectFrom('visitReports').where('userId', '=', userId),
    trip: db.selectFrom('publications').where('ownerId', '=', userId).where('snapshot', 'is not', null),
  };
  const targets = [];
  for (const [targetType, query] of Object.entries(queries))
    for (const targetId of await valuesOf('id', query.orderBy('id'))) targets.push({ targetType, targetId });
  return targets;
}
