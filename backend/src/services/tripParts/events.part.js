import { findEvents } from '../../models/events.js';

const SHOWN = [
  'id',
  'title',
  'venueName',
  'address',
  'lat',
  'lng',
  'localStart',
  'localEnd',
  'allDay',
  'changedAt',
  'cancelledAt',
];

const inTrip = (event) =>
  event.hidden ? { id: event.id, hidden: true } : Object.fromEntries(SHOWN.map((field) => [field, event[field]]));

/** The events that stops were made from, by id, so that a change or cancellation shows on the stop. */
export default async (db, trip) => {
  const events = await findEvents(db, [...new Set(trip.stops.map((stop) => stop.eventId).filter(Boolean))]);
  return { events: Object.fromEntries(events.map((event) => [event.id, inTrip(event)])) };
};
