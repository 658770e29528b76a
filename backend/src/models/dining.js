import { findNearestPlaces } from './places.js';

const listed = (query) => query.where('gfLevel', '!=', 'unknown');
const eateries = (query) => listed(query).where('type', 'in', ['restaurant', 'food_truck']);

export const findEateries = (db, search) => findNearestPlaces(db, { ...search, narrow: eateries });

export const findDedicatedEateries = (db, search) =>
  findNearestPlaces(db, { ...search, narrow: (query) => eateries(query).where('gfLevel', '=', 'dedicated') });

export const findGroceriesAndBakeries = (db, search) =>
  findNearestPlaces(db, {
    ...search,
    narrow: (query) => listed(query).where((eb) => eb('type', '=', 'grocery').or('category', '=', 'bakery')),
  });
