import { LISTED_LEVELS } from '../../../domain/places.js';
import { compareSuggestions, distinctVenues } from '../../../domain/venues.js';
import { searchPlaces } from '../models/placeSearch.js';

/** Listed places in an area. Dedicated ones are worth a longer walk, but take at most half of the list from what is close by. */
export async function suggestPlaces(db, area, limit) {
  const dedicated = await searchPlaces(db, { ...area, gfLevels: ['dedicated'], limit: Math.ceil(limit / 2) });
  const closeBy = await searchPlaces(db, { ...area, gfLevels: LISTED_LEVELS, limit: limit * 2 });
  return distinctVenues([...dedicated, ...closeBy])
    .slice(0, limit)
    .sort(compareSuggestions);
}
