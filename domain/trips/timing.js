// Whether a day's plan fits its times, and which journey comes next.
import { addDays, MINUTE_MS, SECOND_MS } from '../dates.js';
import { localTimeToMs, momentOfLocalTime } from '../localTime.js';
import { dateOfDay } from './days.js';
import { isJourney, journeyEnds, journeyTimes } from './journeys.js';
import { endsOfDay } from './legs.js';
import { outOfOrderIds, stopsOfDay } from './ordering.js';

const clockAt = (date, { time, timeZone }) => (time ? { localTime: `${date}T${time}`, timeZone, afterMs: 0 } : null);

// Zone arithmetic is slow, so it is left to the few days that cross from one zone to another.
function msBetween(from, to) {
  const crossesZones = from.timeZone && to.timeZone && from.timeZone !== to.timeZone;
  const msOf = ({ localTime, timeZone }) =>
    crossesZones ? momentOfLocalTime(localTime, timeZone) : localTimeToMs(localTime);
  return msOf(to) - msOf(from);
}

/**
 * How many minutes late the plan reaches each stop that it cannot reach in time, by stop id. It counts from the last
 * stop with a time, adding every length and leg since. `legs` are by id, with `durationS` where a route is known.
 * An unknown length or leg counts as nothing, so a warning is never a guess.
 */
export function lateStops(trip, day, legs) {
  const stops = stopsOfDay(trip.stops, day.id);
  const outOfOrder = outOfOrderIds(stops);
  const { start } = endsOfDay(trip, day);
  const late = new Map();
  let clock = start?.isArrival ? clockAt(day.date, start) : null;

  for (const stop of stops) {
    if (clock) clock.afterMs += (legs.get(stop.id)?.durationS ?? 0) * SECOND_MS;
    const due = clockAt(day.date, stop);
    const minutes = clock && due ? Math.round((clock.afterMs - msBetween(clock, due)) / MINUTE_MS) : 0;
    // A lodging's time is when its check-in opens, and a stop that is out of order has a hint of its own.
    const isAppointment = stop.type !== 'lodging' && !stop.visited && !outOfOrder.has(stop.id);
    if (minutes > 0 && isAppointment) late.set(stop.id, minutes);
    if (minutes <= 0 || stop.type !== 'lodging') clock = due ?? clock;

    if (isJourney(stop) && stop.arrival?.time) {
      const { arrival } = journeyEnds(trip, stop);
      clock = clockAt(arrival.date, arrival);
    } else if (clock) clock.afterMs += (stop.durationMin ?? 0) * MINUTE_MS;
  }
  return late;
}

/** The first journey that leaves after `ms`, as `{ stop, departsAtMs }`, or undefined. `today` is the date there. */
export function nextJourney(trip, today, ms) {
  // A journey that leaves from another zone may still be on yesterday's date.
  const earliest = addDays(today, -1);
  return trip.stops
    .filter((stop) => isJourney(stop) && stop.time && !stop.visited && dateOfDay(trip, stop.dayId) >= earliest)
    .map((stop) => ({ stop, departsAtMs: journeyTimes(trip, stop).departsAtMs }))
    .filter(({ departsAtMs }) => departsAtMs >= ms)
    .sort((a, b) => a.departsAtMs - b.departsAtMs)[0];
}
