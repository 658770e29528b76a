import { GF_LEVELS, isFoodType, STOP_TYPES } from '../../../domain/places.js';
import { findNearestPlaces } from './places.js';
import { searchPlaces } from './placeSearch.js';

const FOOD_TYPES = STOP_TYPES.filter(isFoodType);
const LISTED_LEVELS = GF_LEVELS.filter((level) => level !== 'unknown');

export const findEateries = (db, search) => searchPlaces(db, { ...search, types: FOOD_TYPES, gfLevels: LISTED_LEVELS });

export const findDedicatedEateries = (db, search) =>
  searchPlaces(db, { ...search, types: FOOD_TYPES, gfLevels: ['dedicated'] });

// A bakery is known only by its category, which the search index does not hold.
export const findGroceriesAndBakeries = (db, search) =>
  findNearestPlaces(db, {
    ...search,
    narrow: (query) =>
      query
        .where('gfLevel', 'in', LISTED_LEVELS)
        .where((eb) => eb('type', '=', 'grocery').or('category', '=', 'bakery')),
  });
