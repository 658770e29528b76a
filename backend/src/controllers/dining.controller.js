import { suggestMeals } from '../../../domain/meals/suggestions.js';
import { CANDIDATES_PER_POINT, diningGuideOf, visitsInTrip, withoutDistance } from '../services/places/diningGuide.js';
import { travellerOf } from '../services/places/marks.js';
import { withHours } from '../services/places/openingHours.js';
import { eateriesAround, MORNING_AFTER } from '../services/places/tripDining.js';
import { loadTripView } from '../views/trips.view.js';

const midpointOf = (a, b) => ({ lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 });

export async function suggest(context) {
  const { from, to = from, date, countryCode } = context.query;
  const found = new Map();
  for (const near of from.lat === to.lat && from.lng === to.lng ? [from] : [from, to, midpointOf(from, to)]) {
    for (const place of await eateriesAround(context, near, CANDIDATES_PER_POINT))
      found.set(place.id, withoutDistance(place));
  }

  const range = { from: date, dayCount: 1 + MORNING_AFTER, countryCode };
  const places = await withHours(context.server, [...found.values()], range);
  return { items: suggestMeals(places, { ...context.query, to }, [], await travellerOf(context)), next: null };
}

export const visits = visitsInTrip;

export const guide = async (context) =>
  diningGuideOf(context, await loadTripView(context.db, context.trip.id, context.trip.role));
