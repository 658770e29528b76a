import { OPENS_SOON_MIN } from '../../../domain/meals/eatNow.js';
import { DINING_REACH_M } from '../../../domain/meals/suggestions.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { truckPhase } from '../../../domain/places/truckStops.js';
import { isRuledOut } from '../../../domain/places/visits.js';
import { findDedicatedEateries, findEateries } from '../models/dining.js';
import { nearestFirst, searchPlaces } from '../models/placeSearch.js';
import { listUpcomingTruckStops } from '../models/truckStops.js';
import { possiblyOpen, withHoursNow } from '../services/places/hoursNow.js';
import { travellerOf } from '../services/places/marks.js';
import { presentPlace, presentTruckStop } from '../views/places.view.js';

// Of each kind: how many of the nearest are `lookedAt`, and how many are given `withHours` listed and `withoutHours`.
const EATERIES = { lookedAt: 80, withHours: 20, withoutHours: 8 };
const DEDICATED = { lookedAt: 8, withHours: 3, withoutHours: 2 };
const GROCERIES = { lookedAt: 12, withHours: 4, withoutHours: 3 };
const TRUCKS = 10;

const findGroceries = (db, search) => searchPlaces(db, { ...search, types: ['grocery'], gfLevels: LISTED_LEVELS });

/** The phone ranks these itself, since it tells the server its position only to about a kilometre. */
export async function list(context) {
  const { db, user, query, now, at } = context;
  const { near } = query;
  const traveller = await travellerOf(context);

  async function candidates(find, { lookedAt, withHours, withoutHours }) {
    const nearest = await find(db, { near, userId: user.id, radiusM: DINING_REACH_M, limit: lookedAt });
    const offered = nearest.filter((place) => !isRuledOut(place, traveller));
    return [
      ...possiblyOpen(offered, now, OPENS_SOON_MIN).slice(0, withHours),
      ...offered.filter((place) => !place.openingHours).slice(0, withoutHours),
    ];
  }
  const found = [
    ...(await candidates(findEateries, EATERIES)),
    ...(await candidates(findDedicatedEateries, DEDICATED)),
    ...(await candidates(findGroceries, GROCERIES)),
  ];
  const places = [...new Map(found.map((place) => [place.id, place])).values()].sort(nearestFirst).map(presentPlace);

  const area = { ...near, radiusM: DINING_REACH_M };
  const trucks = await listUpcomingTruckStops(db, {
    userId: user.id,
    at,
    area,
    gfLevels: LISTED_LEVELS,
    limit: TRUCKS,
  });
  return {
    items: await withHoursNow(context, places, near),
    next: null,
    truckStops: trucks
      .filter((truck) => truckPhase(truck, now) === 'serving')
      .map((row) => presentTruckStop(row, user)),
  };
}
