// The events and food trucks that a trip's day can offer.
import { hasLocation } from '../geo/points.js';
import { datePart, timePart } from '../localTime.js';
import { routeOf } from '../trips/dayCity.js';
import { eventDates, stopFieldsFromEvent } from './events.js';

/** The run of days that the trip spends in a day's city, as `{ city, from, to, firstDayIndex }`. Free text has none. */
export function visitOfDay(trip, dayId) {
  const index = trip.days.findIndex(({ id }) => id === dayId);
  const city = routeOf(trip).find((each) => index >= each.firstDayIndex && index < each.firstDayIndex + each.dayCount);
  if (!city?.id || !hasLocation(city)) return null;
  const { firstDayIndex, dayCount } = city;
  return { city, firstDayIndex, from: trip.days[firstDayIndex].date, to: trip.days[firstDayIndex + dayCount - 1].date };
}

export const stopFieldsFromTruck = ({ id, truckName, lat, lng, address, localStart }, date = datePart(localStart)) => ({
  truckStopId: id,
  type: 'food_truck',
  title: truckName,
  lat,
  lng,
  address,
  time: date === datePart(localStart) ? timePart(localStart) : null,
});

/**
 * What is on at `date` and not yet in the trip, as `{ subject, fields, records }`: the last two are for `addStop`.
 * What starts that day comes first, so that a month-long fair does not hide each day's own events.
 */
export function offersOn(date, { events, truckStops }, stops, nowMs) {
  const planned = new Set(stops.flatMap(({ eventId, truckStopId }) => [eventId, truckStopId]));
  function isOffered(subject) {
    const { startDate, endDate } = eventDates(subject);
    return startDate <= date && date <= endDate && !planned.has(subject.id) && Date.parse(subject.endsAt) >= nowMs;
  }
  const turnOf = ({ subject }) => `${Number(subject.localStart < date)}${subject.localStart}`;
  return [
    ...events
      .filter(isOffered)
      .map((event) => ({ subject: event, fields: stopFieldsFromEvent(event, date), records: { event } })),
    ...truckStops
      .filter(isOffered)
      .map((truck) => ({ subject: truck, fields: stopFieldsFromTruck(truck, date), records: { truckStop: truck } })),
  ].sort((a, b) => turnOf(a).localeCompare(turnOf(b)));
}
