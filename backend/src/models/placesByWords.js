// Explore's search by name and kind of food. Unlike the search for a stop, it keeps to an area and forgives no typos.
import { boxesAround, distanceM, radians } from '../../../domain/geo/points.js';
import { GF_LEVELS, PLACE_TYPES } from '../../../domain/places/places.js';
import { pastPrefix } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { notMutedBy } from './mutes.js';
import { IS_PUBLIC, nearestFirst } from './placeSearch.js';

const idsWithWord = (db, word, boxes) =>
  db
    .selectFrom('placeWords')
    .select('placeId')
    .where('word', '>=', word)
    .where('word', '<', pastPrefix(word))
    .where((eb) =>
      eb.or(
        boxes.map((box) => eb.and([eb.between('lat', box.south, box.north), eb.between('lng', box.west, box.east)])),
      ),
    );

/** Orders as distance does within a city's reach, also across longitude 180, with arithmetic that both databases have. */
function flatDistanceFrom({ lat, lng }) {
  const apart = sql`abs(lng - ${lng})`;
  const east = sql`(180 - abs(180 - ${apart})) * ${Math.cos(radians(lat))}`;
  return sql`(lat - ${lat}) * (lat - ${lat}) + ${east} * ${east}`;
}

/** Like `searchPlaces`, for the places that have a word beginning with each of `words`. */
export async function searchPlacesByWords(db, search) {
  const { words, near, radiusM, types = PLACE_TYPES, gfLevels = GF_LEVELS, userId, limit } = search;
  const boxes = boxesAround(near, radiusM);
  const matching = words.map((word) => idsWithWord(db, word, boxes)).reduce((all, ids) => all.intersect(ids));
  const rows = await db
    // A cross join keeps the matches as SQLite's outer loop.
    .selectFrom(matching.distinct().as('matching'))
    .crossJoin('places')
    .whereRef('places.id', '=', 'matching.placeId')
    .selectAll('places')
    .where('type', 'in', types)
    .where('gfLevel', 'in', gfLevels)
    .where(IS_PUBLIC)
    .where(notMutedBy(userId, 'places.createdBy'))
    .orderBy(flatDistanceFrom(near))
    .limit(limit)
    .execute();
  return rows
    .map((place) => ({ ...place, distanceM: distanceM(near, place) }))
    .filter((place) => place.distanceM <= radiusM)
    .sort(nearestFirst);
}
