import { distanceM } from '../../../domain/geo/points.js';
import { GF_LEVELS, PLACE_TYPES } from '../../../domain/places/places.js';
import { isOneOf } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared, preparedByShape } from '../db/prepared.js';
import { notMutedBy } from './mutes.js';
import { stripsAround, stripTable } from './nearby.js';
import { hasRows } from './queries.js';

const FIRST_REACH_M = 300;
const FINEST_STEP_M = 50;
const NEWEST_READ = 2000;

/** What a search may find: of a venue's listings, only the one that stands for it. */
export const IS_PUBLIC = sql`not hidden and source <> 'user' and "duplicateOf" is null`;

// Reads only the places_search index. A cross join keeps the strips as SQLite's outer loop.
const inStrips = (db, $) =>
  db
    .selectFrom(stripTable(db, $.strips).as('strip'))
    .crossJoin('places')
    .select(['places.id', 'lat', 'lng'])
    .where(isOneOf(db, 'type', $.types))
    .where(isOneOf(db, 'gfLevel', $.gfLevels))
    .where(sql`places.band = strip.band and lng between west and east and lat between south and north`)
    .where(IS_PUBLIC)
    .where((eb) => eb.or([eb('createdBy', 'is', null), notMutedBy($.userId, 'places.createdBy')(eb)]))
    .limit($.cap);

// The index does not hold the category, so a search by it reads the rows that pass the other filters.
const findInStrips = preparedByShape((db, $, { byCategory, confirmedOnly }) =>
  inStrips(db, $)
    .$if(byCategory, (query) => query.where('category', '=', $.category))
    .$if(confirmedOnly, (query) => query.where(sql`not unconfirmed`)),
);

const selectByIds = prepared((db, $) =>
  db
    .selectFrom('places')
    .selectAll()
    .where(isOneOf(db, 'id', $.ids)),
);

/** A map from id to place. */
export const findPlacesById = async (db, ids) =>
  new Map((await selectByIds(db, { ids: JSON.stringify(ids) })).map((place) => [place.id, place]));

export const nearestFirst = (a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1);

// At the density seen so far, this much wider holds half as many again as are needed.
const growthFor = (shareFound) => Math.min(8, Math.max(1.3, Math.sqrt(1.5 / shareFound)));

/**
 * Looks for a circle that holds enough places but not far more. It widens while there are too few; a read that hits
 * its cap stops there and the circle narrows again. So the edge of a dense city costs no more than a village.
 */
async function findNearest(read, { near, radiusM, limit }) {
  let [tooFewM, enoughM, reachM, cap] = [0, Infinity, Math.min(FIRST_REACH_M, radiusM), 100 + limit * 3];
  for (;;) {
    const rows = await read(reachM, cap);
    const found = rows
      .map((row) => ({ id: row.id, distanceM: distanceM(near, row) }))
      .filter((row) => row.distanceM <= radiusM)
      .sort(nearestFirst)
      .slice(0, limit);
    // Even a read that was cut short shows a circle that is wide enough.
    enoughM = Math.min(enoughM, Math.floor(found[limit - 1]?.distanceM ?? Infinity) + 1);
    const isWhole = rows.length < cap;
    if (isWhole && reachM >= Math.min(enoughM, radiusM)) return found;

    if (isWhole) [tooFewM, reachM] = [reachM, reachM * growthFor(rows.length / limit)];
    else if (reachM - tooFewM <= FINEST_STEP_M) cap *= 4;
    else if (enoughM > (tooFewM + reachM) / 2) reachM = (tooFewM + reachM) / 2;
    reachM = Math.min(reachM, enoughM, radiusM);
  }
}

/** The nearest public places of any of these types and gluten levels, and of `category` if given, each with `distanceM`. */
export async function searchPlaces(db, search) {
  const { types = PLACE_TYPES, gfLevels = GF_LEVELS, category, confirmedOnly = false, userId, ...area } = search;
  const filters = {
    types: JSON.stringify(types),
    gfLevels: JSON.stringify(gfLevels),
    category: category ?? null,
    userId,
  };
  const shape = { byCategory: Boolean(category), confirmedOnly };
  const read = (reachM, cap) =>
    findInStrips(db, shape, { ...filters, cap, strips: JSON.stringify(stripsAround(area.near, reachM)) });
  const nearest = await findNearest(read, area);

  const places = await findPlacesById(
    db,
    nearest.map(({ id }) => id),
  );
  return nearest.filter(({ id }) => places.has(id)).map((found) => ({ ...places.get(found.id), ...found }));
}

/** Like `searchPlaces`, but unconfirmed submissions only fill what room is left, so that they cannot crowd listings out. */
export async function searchConfirmedFirst(db, search) {
  const confirmed = await searchPlaces(db, { ...search, confirmedOnly: true });
  if (confirmed.length === search.limit) return confirmed;
  const unconfirmed = (await searchPlaces(db, search)).filter((place) => place.unconfirmed);
  return [...confirmed, ...unconfirmed].slice(0, search.limit);
}

/** Filters only the latest public places, so that a filter that matches nothing does not read them all. */
export function listNewestPlaces(db, { types = PLACE_TYPES, gfLevels = GF_LEVELS, userId, limit }) {
  const newestFirst = (query) => query.selectAll().orderBy('createdAt', 'desc').orderBy('id', 'desc');
  const latest = newestFirst(db.selectFrom('places').where(IS_PUBLIC)).limit(NEWEST_READ);
  return newestFirst(db.selectFrom(latest.as('latest')))
    .where('type', 'in', types)
    .where('gfLevel', 'in', gfLevels)
    .where(notMutedBy(userId, 'latest.createdBy'))
    .limit(limit)
    .execute();
}

export const isPlaceInTripOf = (db, userId, placeId) =>
  hasRows(
    db
      .selectFrom('tripMembers')
      .innerJoin('stops', 'stops.tripId', 'tripMembers.tripId')
      .where('tripMembers.userId', '=', userId)
      .where('tripMembers.state', '=', 'active')
      .where('stops.placeId', '=', placeId)
      .where('stops.deletedAt', 'is', null),
  );
