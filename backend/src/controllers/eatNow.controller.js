import { OPENS_SOON_MIN } from '../../../domain/meals/eatNow.js';
import { DINING_REACH_M } from '../../../domain/meals/suggestions.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { truckPhase } from '../../../domain/places/truckStops.js';
import { isRuledOut } from '../../../domain/places/visits.js';
import { findDedicatedEateries, findEateries } from '../models/dining.js';
import { nearestFirst, searchPlaces } from '../models/placeSearch.js';
import { listUpcomingTruckStops } from '../models/truckStops.js';
import { readUntilOpen, withHoursNow } from '../services/places/hoursNow.js';
import { travellerOf } from '../services/places/marks.js';
import { presentPlace, presentTruckStop } from '../views/places.view.js';

// Of each kind: how many of the nearest are `lookedAt`, and how many are given that are `open`. As many `others` are
// given that open soon, and as many again whose hours are unknown.
const EATERIES = { lookedAt: 80, open: 20, others: 8 };
const DEDICATED = { lookedAt: 8, open: 2, others: 2 };
const GROCERIES = { lookedAt: 12, open: 3, others: 3 };
const TRUCKS = 10;

const findGroceries = (db, search) => searchPlaces(db, { ...search, types: ['grocery'], gfLevels: LISTED_LEVELS });

async function trucksServing({ db, user, query, now, at }) {
  const area = { ...query.near, radiusM: DINING_REACH_M };
  const search = { userId: user.id, at, area, gfLevels: LISTED_LEVELS, limit: TRUCKS };
  const serving = (await listUpcomingTruckStops(db, search)).filter((row) => truckPhase(row, now) === 'serving');
  return serving.map((row) => presentTruckStop(row, user));
}

async function worthOffering(context, places, { open, others }) {
  const { near } = context.query;
  const read = await readUntilOpen(context, places, { near, limit: open, withinMin: OPENS_SOON_MIN });
  const withStatus = (isWanted) => read.filter(({ status }) => isWanted(status)).map(({ place }) => place);
  const unlisted = places.filter((place) => !place.openingHours).slice(0, others);
  const unsure = withStatus(({ state }) => state !== 'open' && state !== 'closed');
  return [
    ...withStatus(({ state }) => state === 'open'),
    ...withStatus(({ opensInMin }) => opensInMin <= OPENS_SOON_MIN).slice(0, others),
    ...[...unsure, ...(await withHoursNow(context, unlisted, near))].sort(nearestFirst).slice(0, others),
  ];
}

/** The phone ranks these itself, since it tells the server its position only to about a kilometre. */
export async function list(context) {
  const { db, user, query } = context;
  const traveller = await travellerOf(context);

  async function candidates(find, counts) {
    const search = { near: query.near, userId: user.id, radiusM: DINING_REACH_M, limit: counts.lookedAt };
    const offered = (await find(db, search)).map(presentPlace).filter((place) => !isRuledOut(place, traveller));
    return worthOffering(context, offered, counts);
  }

  // Hours are read in another thread, so the other searches run meanwhile.
  const [truckStops, ...found] = await Promise.all([
    trucksServing(context),
    candidates(findEateries, EATERIES),
    candidates(findDedicatedEateries, DEDICATED),
    candidates(findGroceries, GROCERIES),
  ]);
  const places = new Map(found.flat().map((place) => [place.id, place]));
  return { items: [...places.values()].sort(nearestFirst), next: null, truckStops };
}
