import { isFoodType, LISTED_LEVELS, STOP_TYPES } from '../../../domain/places/places.js';
import { prepared } from '../db/prepared.js';
import { nearestFirst, searchConfirmedFirst, searchPlaces } from './placeSearch.js';

const FOOD_TYPES = STOP_TYPES.filter(isFoodType);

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
