// Keeps each venue's one claim stored on all of its listings, so that a filter or a ranking reads it like any column.
import { boxesAround } from '../../../domain/geo/points.js';
import { settleClaims, twinFinder, venueIdsOf } from '../../../domain/places/claims.js';
import { firstWordOf, SAME_NAME_WITHIN_M } from '../../../domain/places/venues.js';
import { inChunks, isPostgres } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared, slotsFor } from '../db/prepared.js';
import { reviseTripsAtPlaces } from './trips.js';
import { boxTable } from './nearby.js';
import { rescoreTripsAt } from './publicationMeals.js';
import { refileVisits } from './visitReports.js';

const SETTLED_COLUMNS = ['gfLevel', 'sourcesJson', 'unconfirmed', 'duplicateOf'];
// Any number that no other advisory lock uses.
const VENUE_LOCK = 9001;

/** Take it before changing a place. Two listings of one venue that were written at once would not see each other. */
export async function lockVenues(db) {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${sql.lit(VENUE_LOCK)})`.execute(db);
}

// A private pin has no first word, so it is never found. `offset 0` keeps PostgreSQL to one index lookup a box.
const selectNamesakes = prepared((db, $) => {
  const inBox = sql`"firstWord" = box.word and lat between south and north and lng between west and east`;
  const boxes = boxTable(db, $.boxes, 'word', 'text');
  const ids = isPostgres(db)
    ? sql`id = any(array(select id from ${boxes} box, lateral (select id from places where ${inBox} offset 0) p))`
    : sql`id in (select id from ${boxes} box cross join places where ${inBox})`;
  return db.selectFrom('places').selectAll().where(ids);
});

function findNamesakes(db, listings) {
  const boxes = listings.flatMap((listing) =>
    boxesAround(listing, SAME_NAME_WITHIN_M).map(({ south, north, west, east }) => [
      firstWordOf(listing.name),
      ...[south, north, west, east],
    ]),
  );
  return selectNamesakes(db, { boxes: JSON.stringify(boxes) });
}

/** These listings as they are stored, their twins, and the twins of those: all whose claim a change can reach. */
async function findAffected(db, changed) {
  const affected = new Map();
  for (let reached = changed; reached.length > 0;) {
    const [ids, twinsOf] = [new Set(reached.map(({ id }) => id)), twinFinder(reached)];
    const found = (await findNamesakes(db, reached)).filter(
      (place) => !affected.has(place.id) && (ids.has(place.id) || !twinsOf(place).next().done),
    );
    for (const place of found) affected.set(place.id, place);
    reached = found.filter((place) => !ids.has(place.id));
  }
  return [...affected.values()];
}

const storeClaim = prepared((db, $) =>
  db.updateTable('places').set(slotsFor($, SETTLED_COLUMNS)).where('id', '=', $.id),
);

/**
 * Settles again the venues of listings that were just written, and tells the trips whose claims changed.
 * Give a listing that was renamed or moved both as it was and as it is.
 */
export async function settleVenues(db, changed) {
  const affected = await findAffected(db, changed);
  const claims = settleClaims(affected);
  const restated = [];
  for (const place of affected) {
    const { gfSources, ...claim } = claims.get(place.id);
    const settled = { ...claim, sourcesJson: gfSources && JSON.stringify(gfSources) };
    if (SETTLED_COLUMNS.every((column) => settled[column] === place[column])) continue;
    await storeClaim(db, { ...settled, id: place.id });
    restated.push(place.id);
  }
  await refileVisits(db, affected, venueIdsOf(affected, claims));
  for (const ids of inChunks(restated)) await reviseTripsAtPlaces(db, ids);
  const releveled = [...changed, ...affected].filter(
    ({ id, gfLevel, unconfirmed }) => gfLevel !== claims.get(id)?.gfLevel || unconfirmed !== claims.get(id).unconfirmed,
  );
  await rescoreTripsAt(
    db,
    releveled.map(({ id }) => id),
  );
}
