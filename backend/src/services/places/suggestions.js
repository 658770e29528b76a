import { LISTED_LEVELS } from '../../../../domain/places/places.js';
import { compareSuggestions } from '../../../../domain/places/venues.js';
import { searchConfirmedFirst, searchPlaces } from '../../models/placeSearch.js';

/** Listed places in an area. Dedicated ones are worth a longer walk, but take at most half of the list from what is close by. */
export async function suggestPlaces(db, area, limit) {
  const half = Math.ceil(limit / 2);
  const dedicated = await searchPlaces(db, { ...area, gfLevels: ['dedicated'], confirmedOnly: true, limit: half });
  const closeBy = await searchConfirmedFirst(db, { ...area, gfLevels: LISTED_LEVELS, limit });
  const distinct = new Map([...dedicated, ...closeBy].map((place) => [place.id, place]));
  return [...distinct.values()].slice(0, limit).sort(compareSuggestions);
}
