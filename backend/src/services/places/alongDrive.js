import { setImmediate as otherRequests } from 'node:timers/promises';
import { SEARCH_RADIUS_M, searchPoints } from '../../../../domain/meals/longDrives.js';
import { isFoodType, LISTED_LEVELS, PLACE_TYPES } from '../../../../domain/places/places.js';
import { searchPlaces } from '../../models/placeSearch.js';

const TYPES = [...PLACE_TYPES.filter(isFoodType), 'grocery'];
const PER_POINT = 4;

async function listedAround(db, search) {
  const nearest = await searchPlaces(db, search);
  if (nearest.length < PER_POINT) return nearest;
  // In a town, the nearest few must not hide a dedicated kitchen, nor submissions hide every listing.
  const confirmed = { ...search, confirmedOnly: true };
  return [
    ...nearest,
    ...(nearest.some((place) => place.unconfirmed) ? await searchPlaces(db, confirmed) : []),
    ...(await searchPlaces(db, { ...confirmed, gfLevels: ['dedicated'] })),
  ];
}

/** A few listed places to eat or shop from around each part of a line, so that a city costs little more than a village. */
export async function findListedAlong({ db, user }, line) {
  const search = { types: TYPES, gfLevels: LISTED_LEVELS, userId: user.id, radiusM: SEARCH_RADIUS_M, limit: PER_POINT };
  const found = new Map();
  for (const near of searchPoints(line)) {
    for (const { distanceM: _distanceM, ...place } of await listedAround(db, { ...search, near }))
      found.set(place.id, place);
    // SQLite answers without ever yielding, so a long drive would hold up everyone else.
    await otherRequests();
  }
  return [...found.values()];
}
