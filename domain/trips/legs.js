// How a day's stops join up: from last night's stay, through the stops, to tonight's stay.
import { distanceM, hasLocation } from '../geo/points.js';
import { dateOfDay } from './days.js';
import { isJourney } from './journeys.js';
import { stopsOfDay } from './ordering.js';
import { isStay, stayBefore, stayOn } from './stays.js';

/** Where a journey ends, in the shape of a stop, so that a leg can start there. It has the journey's id. */
export const arrivalOf = ({ id, type, mode, arrival }) => ({ ...arrival, id, type, mode, isArrival: true });

/**
 * What a day starts and ends with. `start` is the arrival of a journey that ends today and began on an earlier day,
 * or else last night's stay. `end` is tonight's stay, unless the night is spent on a journey. Either may be null.
 */
export function endsOfDay(trip, day) {
  const stops = trip.stops.filter((stop) => isStay(stop) || (isJourney(stop) && stop.arrival?.date));
  if (stops.length === 0) return { start: null, end: null };

  const plan = { days: trip.days, stops };
  const leftOn = (journey) => dateOfDay(trip, journey.dayId);
  const underWay = stops.filter((stop) => isJourney(stop) && leftOn(stop) <= day.date && day.date <= stop.arrival.date);
  const lastNight = underWay.findLast((journey) => leftOn(journey) < day.date);
  const arrival = lastNight?.arrival.date === day.date ? arrivalOf(lastNight) : null;
  return {
    start: lastNight ? arrival : stayBefore(plan, day.date),
    end: underWay.some((journey) => journey.arrival.date > day.date) ? null : stayOn(plan, day.date),
  };
}

/** The id of the leg from a day's last stop back to its stay. Any other leg has the id of the stop that it leads to. */
export const homeLegId = (dayId) => `home ${dayId}`;

/**
 * A day's legs in order, as `{ id, dayId, from, to, straightLineM }`. Stops with no location are skipped. No leg spans
 * a journey: the one after it starts at its arrival, and there is none if that has no location.
 */
export function legsOfDay(trip, day) {
  const { start, end } = endsOfDay(trip, day);
  const legs = [];
  let from = start;
  function goTo(to, id) {
    if (!hasLocation(to)) return;
    const straightLineM = hasLocation(from) ? distanceM(from, to) : null;
    // Breakfast at the hotel, or a check-in that ends the day, needs no leg from or back to that hotel.
    const staysPut = straightLineM === 0 && (from === start || id !== to.id);
    if (straightLineM !== null && !staysPut) legs.push({ id, dayId: day.id, from, to, straightLineM });
    from = to;
  }
  for (const stop of stopsOfDay(trip.stops, day.id)) {
    goTo(stop, stop.id);
    if (isJourney(stop)) from = arrivalOf(stop);
  }
  goTo(end, homeLegId(day.id));
  return legs;
}
