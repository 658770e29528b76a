import { distanceM } from '../../../domain/geo.js';
import { GF_LEVELS, STOP_TYPES } from '../../../domain/places.js';
import { inChunks, isPostgres } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { notMutedBy } from './mutes.js';
import { stripTable, stripsAround } from './nearby.js';

const FIRST_REACH_M = 300;
const FINEST_STEP_M = 50;
const NEWEST_READ = 2000;

const oneOf = (db, column, json) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select jsonb_array_elements_text(${json}::jsonb)))`
    : sql`${sql.ref(column)} in (select value from json_each(${json}))`;

// Reads only the places_search index. A cross join keeps the strips as SQLite's outer loop.
const inStrips = (db, $) =>
  db
    .selectFrom(stripTable(db, $.strips).as('strip'))
    .crossJoin('places')
    .select(['places.id', 'lat', 'lng'])
    .where(oneOf(db, 'type', $.types))
    .where(oneOf(db, 'gfLevel', $.gfLevels))
    .where(sql`places.band = strip.band and lng between west and east and lat between south and north`)
    .where(sql`not hidden and source <> 'user'`)
    .where((eb) => eb.or([eb('createdBy', 'is', null), notMutedBy($.userId, 'places.createdBy')(eb)]))
    .limit($.cap);

const findInStrips = prepared(inStrips);

// The index does not hold the category, so this one reads the rows that pass the other filters.
const findCategoryInStrips = prepared((db, $) => inStrips(db, $).where('category', '=', $.category));

export const nearestFirst = (a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1);

/**
 * Looks for a circle that holds enough places but not far more. It widens while there are too few; a read that hits
 * its cap stops there and the circle narrows again. So the edge of a dense city costs no more than a village.
 */
async function findEnough(read, { near, radiusM, limit }) {
  let [tooFewM, tooManyM, reachM, cap] = [0, null, Math.min(FIRST_REACH_M, radiusM), 200 + limit * 4];
  for (;;) {
    const rows = await read(reachM, cap);
    // At the density seen so far, this much wider holds half as many again as are needed.
    const growth = Math.min(4, Math.max(1.3, Math.sqrt((1.5 * limit) / rows.length)));
    if (rows.length === cap) tooManyM = reachM;
    else {
      const found = rows
        .map((row) => ({ id: row.id, distanceM: distanceM(near, row) }))
        .filter((row) => row.distanceM <= reachM);
      if (found.length >= limit || reachM === radiusM) return found;
      tooFewM = reachM;
    }
    if (tooManyM === null) reachM = Math.min(reachM * growth, radiusM);
    else if (tooManyM - tooFewM > FINEST_STEP_M) reachM = (tooFewM + tooManyM) / 2;
    else [reachM, tooManyM, cap] = [tooManyM, null, cap * 4];
  }
}

/** The nearest public places of any of these types and gluten levels, and of `category` if given, each with `distanceM`. */
export async function searchPlaces(db, { types = STOP_TYPES, gfLevels = GF_LEVELS, category, userId, ...area }) {
  const filters = { types: JSON.stringify(types), gfLevels: JSON.stringify(gfLevels), category, userId };
  const find = category ? findCategoryInStrips : findInStrips;
  const read = (reachM, cap) => find(db, { ...filters, cap, strips: JSON.stringify(stripsAround(area.near, reachM)) });
  const nearest = (await findEnough(read, area)).sort(nearestFirst).slice(0, area.limit);

  const places = new Map();
  for (const ids of inChunks(nearest.map(({ id }) => id)))
    for (const place of await db.selectFrom('places').selectAll().where('id', 'in', ids).execute())
      places.set(place.id, place);
  return nearest.filter(({ id }) => places.has(id)).map((found) => ({ ...places.get(found.id), ...found }));
}

/** Filters only the latest public places, so that a filter that matches nothing does not read them all. */
export function listNewestPlaces(db, { types = STOP_TYPES, gfLevels = GF_LEVELS, userId, limit }) {
  const newestFirst = (query) => query.selectAll().orderBy('createdAt', 'desc').orderBy('id', 'desc');
  const latest = newestFirst(db.selectFrom('places').where(sql`not hidden and source <> 'user'`)).limit(NEWEST_READ);
  return newestFirst(db.selectFrom(latest.as('latest')))
    .where('type', 'in', types)
    .where('gfLevel', 'in', gfLevels)
    .where(notMutedBy(userId, 'latest.createdBy'))
    .limit(limit)
    .execute();
}

export const isPlaceInTripOf = async (db, userId, placeId) =>
  Boolean(
    await db
      .selectFrom('tripMembers')
      .innerJoin('stops', 'stops.tripId', 'tripMembers.tripId')
      .select('stops.id')
      .where('tripMembers.userId', '=', userId)
      .where('tripMembers.state', '=', 'active')
      .where('stops.placeId', '=', placeId)
      .where('stops.deletedAt', 'is', null)
      .limit(1)
      .executeTakeFirst(),
  );
