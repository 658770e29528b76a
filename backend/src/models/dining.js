import { isFoodType, LISTED_LEVELS, PLACE_TYPES } from '../../../domain/places/places.js';
import { distanceM } from '../../../domain/geo/points.js';
import { prepared } from '../db/prepared.js';
import { sql } from '../db/kysely.js';
import { IS_PUBLIC, nearestFirst, searchConfirmedFirst, searchPlaces } from './placeSearch.js';
import { notMutedBy } from './mutes.js';
import { stripsAround, stripTable } from './nearby.js';

const FOOD_TYPES = PLACE_TYPES.filter(isFoodType);

export const findEateries = (db, search) =>
  searchConfirmedFirst(db, { ...search, types: FOOD_TYPES, gfLevels: LISTED_LEVELS });

export const findDedicatedEateries = (db, search) =>
  searchPlaces(db, { ...search, types: FOOD_TYPES, gfLevels: ['dedicated'], confirmedOnly: true });

export async function findGroceriesAndBakeries(db, search) {
  const listed = { ...search, gfLevels: LISTED_LEVELS };
  const groceries = await searchPlaces(db, { ...listed, types: ['grocery'] });
  const bakeries = await searchPlaces(db, { ...listed, types: FOOD_TYPES, category: 'bakery' });
  return [...groceries, ...bakeries].sort(nearestFirst).slice(0, search.limit);
}

const selectMealsOfDay = prepared((db, $) =>
  db
    .selectFrom('stops')
    .select(['time', 'meal'])
    .where('dayId', '=', $.dayId)
    .where('deletedAt', 'is', null)
    .orderBy('orderIndex'),
);

export const listMealsOfDay = (db, dayId) => selectMealsOfDay(db, { dayId });

const findListed = prepared((db, $) =>
  db
    .selectFrom(stripTable(db, $.strips).as('strip'))
    .crossJoin('places')
    .select(['places.id', 'lat', 'lng'])
    .distinct()
    .where(sql`places.band = strip.band and lng between west and east and lat between south and north`)
    .where(sql`"gfLevel" in (${sql.join(LISTED_LEVELS.map((level) => sql.lit(level)))})`)
    .where(IS_PUBLIC)
    .where(notMutedBy($.userId, 'places.createdBy')),
);

/** For each point, how many venues with a gluten-free listing lie within `radiusM` of it. */
export async function countListedNear(db, points, { radiusM, userId }) {
  const strips = JSON.stringify(points.flatMap((point) => stripsAround(point, radiusM)));
  const venues = await findListed(db, { strips, userId });
  return points.map((point) => venues.filter((venue) => distanceM(point, venue) <= radiusM).length);
}

// These take the room of places that visit reports or a mark rule out.
const SPARE_SUGGESTIONS = 8;

/**
 * Listed places in an area, a few more than `limit`, in the order in which they earn a spot in the list.
 * Dedicated ones are worth a longer walk, but take at most half of the list from what is close by.
 */
export async function findPlacesToSuggest(db, area, limit) {
  const half = Math.ceil(limit / 2);
  const dedicated = await searchPlaces(db, { ...area, gfLevels: ['dedicated'], confirmedOnly: true, limit: half });
  const closeBy = await searchConfirmedFirst(db, {
    ...area,
    gfLevels: LISTED_LEVELS,
    limit: limit + SPARE_SUGGESTIONS,
  });
  const distinct = new Map([...dedicated, ...closeBy].map((place) => [place.id, place]));
  return [...distinct.values()];
}
