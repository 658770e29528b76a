// Every write of a visit report goes through this file, which keeps the counts on its venue's listings in step.
import { monthOf, NO_VISITS, QUESTIONS } from '../../../domain/places/visits.js';
import { inChunks, isOneOf } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { countRows, deleteMatching, updateById, upsert, valuesOf } from './queries.js';

const COUNT_NAMES = { fine: 'fine', ill: 'ill', did_not_eat: 'notEaten' };
const MONTH = sql`substr("visitedOn", 1, 7)`;

// An account has two reports of a venue only when two listings proved to be one. Its later visit is the one that counts.
const isLatestOfAuthor = (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('visitReports as later')
        .select('later.id')
        .whereRef('later.venueId', '=', 'visitReports.venueId')
        .whereRef('later.userId', '=', 'visitReports.userId')
        .where(sql`(later."visitedOn", later.id) > ("visitReports"."visitedOn", "visitReports".id)`),
    ),
  );

const publicReports = (db) =>
  db
    .selectFrom('visitReports')
    .where(sql`not hidden`)
    .where(isLatestOfAuthor);

const selectCounts = prepared((db, $) =>
  publicReports(db)
    .select(({ fn }) => ['venueId', 'outcome', fn.countAll().as('count'), fn.max('visitedOn').as('latest')])
    .where(isOneOf(db, 'venueId', $.venueIds))
    .groupBy(['venueId', 'outcome'])
    .orderBy('latest'),
);

const storeCounts = prepared((db, $) =>
  db
    .updateTable('places')
    .set({ visitsJson: $.visitsJson })
    .where((eb) => eb.or([eb('id', '=', $.venueId), eb('duplicateOf', '=', $.venueId)])),
);

/** Counts these venues' reports afresh and stores the result on their listings. No trip is revised. */
export async function recountVisits(db, venueIds) {
  for (const chunk of inChunks([...new Set(venueIds)])) {
    const counted = {};
    for (const { venueId, outcome, count, latest } of await selectCounts(db, { venueIds: JSON.stringify(chunk) })) {
      const visits = (counted[venueId] ??= { ...NO_VISITS });
      visits[COUNT_NAMES[outcome]] = Number(count);
      visits.latestMonth = monthOf(latest);
      if (outcome === 'ill') visits.illMonth = monthOf(latest);
    }
    for (const venueId of chunk)
      await storeCounts(db, { venueId, visitsJson: counted[venueId] ? JSON.stringify(counted[venueId]) : null });
  }
}

const selectFiledVenues = prepared((db, $) => {
  const filedIn = (table) =>
    db
      .selectFrom(table)
      .select(['placeId', 'venueId'])
      .where(isOneOf(db, 'placeId', $.placeIds));
  return filedIn('visitReports').union(filedIn('placeMarks'));
});

/**
 * Makes reports and marks follow their listings when venues merge or part. `venueIds` maps each of these `listings`
 * to the one that now stands for its venue.
 */
export async function refileVisits(db, listings, venueIds) {
  const filed = await selectFiledVenues(db, { placeIds: JSON.stringify([...venueIds.keys()]) });
  for (const { placeId, venueId } of filed) {
    if (venueId === venueIds.get(placeId)) continue;
    for (const table of ['visitReports', 'placeMarks'])
      await db
        .updateTable(table)
        .set({ venueId: venueIds.get(placeId) })
        .where('placeId', '=', placeId)
        .execute();
  }
  const counted = listings.filter(({ visitsJson }) => visitsJson);
  await recountVisits(db, [
    ...filed.flatMap(({ placeId, venueId }) => [venueId, venueIds.get(placeId)]),
    ...counted.map(({ id }) => venueIds.get(id)),
  ]);
}

const withVenues = (db) =>
  db
    .selectFrom('visitReports')
    .innerJoin('places', 'places.id', 'visitReports.venueId')
    .selectAll('visitReports')
    .select(['places.name as placeName', 'lat', 'lng']);

const ownReports = (db, userId) => withVenues(db).where('userId', '=', userId).where(isLatestOfAuthor);

export const findOwnVisitReport = (db, userId, venueId) =>
  ownReports(db, userId).where('venueId', '=', venueId).executeTakeFirst();

export const listOwnVisitReportsAt = (db, userId, venueIds) =>
  ownReports(db, userId)
    .where(isOneOf(db, 'venueId', JSON.stringify(venueIds)))
    .execute();

export const listOwnVisitReports = (db, userId, { after = '', limit }) =>
  ownReports(db, userId).where('visitReports.id', '>', after).orderBy('visitReports.id').limit(limit).execute();

const reportsBy = (db, userId) => db.selectFrom('visitReports').where('userId', '=', userId);

export const countOwnVisitReports = (db, userId) => countRows(reportsBy(db, userId));

/** A report with its venue's name and position, whoever wrote it. */
export const findVisitReport = (db, id) => withVenues(db).where('visitReports.id', '=', id).executeTakeFirst();

/** Latest month first. Within a month the order is that of the random ids, which tells nothing. `after` is `[month, id]`. */
export const listVisitReports = (db, venueId, { after, limit }) =>
  publicReports(db)
    .selectAll()
    .where('venueId', '=', venueId)
    .$if(Boolean(after), (query) => query.where(sql`(${MONTH}, id) < (${after[0]}, ${after[1]})`))
    .orderBy(MONTH, 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

/** `{ yes, no }` for each question about the kitchen. */
export async function countAnswers(db, venueId) {
  const rows = await publicReports(db)
    .select(({ fn }) => [...QUESTIONS, fn.countAll().as('count')])
    .where('venueId', '=', venueId)
    .groupBy(QUESTIONS)
    .execute();
  const total = (question, answer) => rows.reduce((sum, row) => sum + (row[question] === answer ? +row.count : 0), 0);
  return Object.fromEntries(
    QUESTIONS.map((question) => [question, { yes: total(question, true), no: total(question, false) }]),
  );
}

// Callers of the writes below hold `lockVenues`, or two reports made at once would each be counted without the other.

/** Stores the account's one report of a venue. */
export async function saveVisitReport(db, { id, ...fields }) {
  const { userId, venueId } = fields;
  const own = db.deleteFrom('visitReports').where('userId', '=', userId).where('venueId', '=', venueId);
  await own.where('id', '!=', id).execute();
  await upsert(db, 'visitReports', { id, ...fields }, ['id'], fields).execute();
  await recountVisits(db, [venueId]);
}

export async function deleteVisitReport(db, userId, venueId) {
  await deleteMatching(db, 'visitReports', { userId, venueId });
  await recountVisits(db, [venueId]);
}

export async function deleteVisitReportsOf(db, userId) {
  const venueIds = await valuesOf('venueId', reportsBy(db, userId));
  await deleteMatching(db, 'visitReports', { userId });
  await recountVisits(db, venueIds);
}

export async function flagVisitReport(db, id, { hidden, removed }) {
  const flagged = await updateById(db, 'visitReports', id, { hidden, removed }).returning('venueId').execute();
  await recountVisits(
    db,
    flagged.map(({ venueId }) => venueId),
  );
}
