// Release 0.1.0 stored no meal on a stop and worked it out on each showing. These give what it stored a `meal`.
import { stopsByDay, stopsOfDay } from '../trips/ordering.js';
import { guessMeals } from './guess.js';

const ADDED_FIELDS = { link: null, truckStopId: null, sourceSeen: null };
const FIELDS_THAT_SET_THE_MEAL = ['type', 'time', 'activity', 'dayId', 'placeId'];

/** The meal of each of a day's stops, in order. */
export function mealsOfOldStops(day, dayStops, places) {
  // That release never read a title. Only in a calendar import, such as "Lunch at Myto", was that a fault.
  const stops = dayStops.map((stop) => (stop.calendarEventId ? stop : { ...stop, title: '' }));
  const guesses = guessMeals(day, stops, places);
  return stops.map((stop) => (guesses.has(stop) ? guesses.get(stop) : stop.meal));
}

/** A trip from a phone's cache. One that needs no upgrade is returned as it is. */
export function upgradeCachedTrip(trip) {
  if (trip.stops.every(({ meal }) => meal !== undefined)) return trip;
  const grouped = stopsByDay(trip.days, trip.stops);
  const stops = trip.days.flatMap((day) => {
    const meals = mealsOfOldStops(day, grouped.get(day.id), trip.places);
    return grouped.get(day.id).map((stop, i) => ({ ...ADDED_FIELDS, ...stop, meal: meals[i] }));
  });
  return { ...trip, stops };
}

/** An operation that 0.1.0 queued. `trip` is the upgraded trip with this operation and those before it applied. */
export function upgradeQueuedOperation(op, trip) {
  const stop = trip?.stops.find(({ id }) => id === op.targetId);
  if (!stop || op.changes?.meal !== undefined) return op;
  const dayStops = stopsOfDay(trip.stops, stop.dayId);
  const day = trip.days.find(({ id }) => id === stop.dayId);
  const asOld = dayStops.map((other) => (other === stop ? { ...stop, meal: undefined } : other));
  const meal = mealsOfOldStops(day, asOld, trip.places)[dayStops.indexOf(stop)];

  if (op.kind === 'restoreStop') return { ...op, stop: { ...ADDED_FIELDS, ...op.stop, meal } };
  const changesMeal = op.kind === 'editStop' && FIELDS_THAT_SET_THE_MEAL.some((field) => field in op.changes);
  return op.kind === 'addStop' || (changesMeal && meal !== stop.meal)
    ? { ...op, changes: { ...op.changes, meal } }
    : op;
}
