import { setImmediate as otherRequests } from 'node:timers/promises';
import { daysToDraft, draftDays } from '../../../domain/drafts/draft.js';
import { notFound } from '../http/errors.js';
import { travellerOf } from '../services/places/marks.js';
import { withHoursInTrip } from '../services/places/tripDining.js';
import { gatherForDraft } from '../services/trips/draftSources.js';
import { presentPlace } from '../views/places.view.js';
import { loadTripView } from '../views/trips.view.js';

export async function propose(context) {
  const { dayIds, pace, variant } = context.body;
  const trip = await loadTripView(context.db, context.trip.id, context.trip.role);
  if (dayIds?.some((dayId) => !trip.days.some(({ id }) => id === dayId))) throw notFound('day');

  const outlines = daysToDraft(trip, { dayIds, pace }, context.now);
  if (outlines.length === 0) return { days: [], places: {} };

  const { sightLists, places } = await gatherForDraft(context, trip, outlines);
  const dates = { startDate: outlines[0].day.date, endDate: outlines.at(-1).day.date };
  const presented = places.map(({ distanceM: _distanceM, ...place }) => presentPlace(place));
  const eateries = await withHoursInTrip(context.server, { ...trip, ...dates }, presented);
  const traveller = await travellerOf(context);
  const drafted = new Map();
  for (const day of draftDays(trip, outlines, { sightLists, eateries, variant, traveller })) {
    drafted.set(day.dayId, day);
    await otherRequests();
  }

  const days = outlines.map(({ day }) => drafted.get(day.id));
  const chosen = new Set(days.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
  return {
    days,
    places: Object.fromEntries(eateries.filter(({ id }) => chosen.has(id)).map((place) => [place.id, place])),
  };
}
