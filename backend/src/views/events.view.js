import { eventStatus } from '../../../domain/events/events.js';
import { pick } from '../http/respond.js';
import { authorFor } from './places.view.js';

const FIELDS_IN_TRIP = [
  ...['id', 'title', 'description', 'link', 'source', 'sourceName', 'createdAt', 'changedAt', 'cancelledAt'],
  ...['venueName', 'address', 'lat', 'lng', 'cityId', 'cityName'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'allDay', 'timeZone'],
];
const FIELDS = [...FIELDS_IN_TRIP, 'placeId', 'reportCount', 'hidden', 'removed', 'updatedAt', 'revision'];

export function presentEvent(event, { user, now }) {
  const createdBy = authorFor(user, event);
  return { ...pick(event, FIELDS), createdBy, mine: createdBy !== null, status: eventStatus(event, now) };
}

/** An event as every member of a trip sees it. */
export const presentEventInTrip = (event) =>
  event.hidden ? { id: event.id, hidden: true, removed: Boolean(event.removed) } : pick(event, FIELDS_IN_TRIP);
