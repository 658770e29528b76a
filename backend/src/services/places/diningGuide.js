// Gathers a trip's dining guide, which domain/meals/diningGuide.js describes.
import { setImmediate as otherRequests } from 'node:timers/promises';
import { hasLocation } from '../../../../domain/geo/points.js';
import { guideNeeds, spotOf } from '../../../../domain/meals/diningGuide.js';
import { DINING_REACH_M } from '../../../../domain/meals/suggestions.js';
import { routeOf } from '../../../../domain/trips/dayCity.js';
import { findEateries, findGroceriesAndBakeries } from '../../models/dining.js';
import { listPlacesOfTrip } from '../../models/places.js';
import { presentPlace, visitsOf } from '../../views/places.view.js';
import { eateriesAround, withHoursInTrip } from './tripDining.js';

export const CANDIDATES_PER_POINT = 14;
// A phone keeps a guide under one storage key, so a long trip gets fewer places for each stop.
const GUIDE_PLACES = 800;
const FEWEST_PER_SPOT = 4;
const MOST_ACROSS_CITY = 80;

export const withoutDistance = ({ distanceM: _distanceM, ...place }) => presentPlace(place);

/** What travellers reported of the trip's places, by place id. A place with no report is left out. */
export async function visitsInTrip({ db, trip }) {
  const reported = (await listPlacesOfTrip(db, trip.id)).filter(({ visitsJson }) => visitsJson);
  return Object.fromEntries(reported.map((place) => [place.id, visitsOf(place)]));
}

/** `trip` is the whole trip, from `loadTripView`. */
export async function diningGuideOf(context, trip) {
  const { server, db, user } = context;
  const covers = guideNeeds(trip);
  const share = Math.floor(GUIDE_PLACES / (covers.mealSpots.length + covers.grocerySpots.length));
  const limit = Math.max(FEWEST_PER_SPOT, Math.min(CANDIDATES_PER_POINT, share));

  const nearby = new Map();
  async function collect(spots, find) {
    for (const spot of spots) {
      const [lat, lng] = spot.split(',').map(Number);
      for (const place of await find({ lat, lng })) nearby.set(place.id, withoutDistance(place));
      // SQLite answers without ever yielding, so a long trip would hold up everyone else.
      await otherRequests();
    }
  }
  await collect(covers.mealSpots, (near) => eateriesAround(context, near, limit));
  const around = (near, most) => ({ near, userId: user.id, radiusM: DINING_REACH_M, limit: most });
  const groceries = (near) => findGroceriesAndBakeries(db, around(near, FEWEST_PER_SPOT));
  await collect(covers.grocerySpots, groceries);

  // Eat now is asked far from any planned meal, so the room that is left goes to the rest of each city.
  const citySpots = [...new Set(routeOf(trip).filter(hasLocation).map(spotOf))];
  const perCity = Math.min(MOST_ACROSS_CITY, Math.floor((GUIDE_PLACES - nearby.size) / citySpots.length));
  if (perCity > limit) {
    await collect(citySpots, (near) => findEateries(db, around(near, perCity)));
    await collect(citySpots, groceries);
  }

  const planned = await withHoursInTrip(server, trip, Object.values(trip.places));
  return {
    covers,
    hours: Object.fromEntries(planned.map(({ id, hours }) => [id, hours])),
    visits: await visitsInTrip(context),
    nearby: await withHoursInTrip(server, trip, [...nearby.values()]),
  };
}
