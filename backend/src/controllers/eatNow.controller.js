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
// Reading a place's hours takes about a millisecond, which is most of a request.
const EATERIES = { lookedAt: 80, withHours: 16, withoutHours: 8 };
const DEDICATED = { lookedAt: 8, withHours: 2, withoutHours: 2 };
const GROCERIES = { lookedAt: 12, withHours: 3, withoutHours: 3 };
const TRUCKS = 10;

const findGroceries = (db, search) => searchPlaces(db, { ...search, types: ['grocery'], gfLevels: LISTED_LEVELS });

async function trucksServing({ db, user, query, now, at }) {
  const area = { ...query.near, radiusM: DINING_REACH_M };
  const search = { userId: user.id, at, area, gfLevels: LISTED_LEVELS, limit: TRUCKS };
  const serving = (await listUpcomingTruckStops(db, search)).filter((row) => truckPhase(row, now) === 'serving');
  return serving.map((row) => presentTruckStop(row, user));
}

/** The phone ranks these itself, since it tells the server its position only to about a kilometre. */
export async function list(context) {
  const { db, user, query, now } = context;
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
  const readHours = (places) => withHoursNow(context, places.map(presentPlace), near);

  const eateries = await candidates(findEateries, EATERIES);
  const isNew = (place) => !eateries.some(({ id }) => id === place.id);
  // Hours are read in another thread, so the other searches run meanwhile.
  const [truckStops, ...places] = await Promise.all([
    trucksServing(context),
    readHours(eateries),
    candidates(findDedicatedEateries, DEDICATED).then((dedicated) => readHours(dedicated.filter(isNew))),
    candidates(findGroceries, GROCERIES).then(readHours),
  ]);
  return { items: places.flat().sort(nearestFirst), next: null, truckStops };
}
