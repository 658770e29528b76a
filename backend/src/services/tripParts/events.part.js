import { findEvents } from '../../models/events.js';

const SHOWN = [
  ...['id', 'title', 'description', 'link', 'source', 'sourceName', 'createdAt', 'changedAt', 'cancelledAt'],
  ...['venueName', 'address', 'lat', 'lng', 'cityId', 'cityName'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'allDay', 'timeZone'],
];

const inTrip = (event) =>
  event.hidden
    ? { id: event.id, hidden: true, removed: Boolean(event.removed) }
    : Object.fromEntries(SHOWN.map((field) => [field, event[field]]));

/** The events that stops were made from, by id, so that a change or cancellation shows on the stop and each opens offline. */
export default async (db, trip) => {
  const events = await findEvents(db, [...new Set(trip.stops.map((stop) => stop.eventId).filter(Boolean))]);
  return { events: Object.fromEntries(events.map((event) => [event.id, inTrip(event)])) };
};
