import { eventStatus } from '../../../domain/events/events.js';
import { authorFor } from '../services/places/authorship.js';

const SHOWN = [
  ...['id', 'title', 'description', 'link', 'source', 'sourceName', 'reportCount', 'hidden', 'removed'],
  ...['createdAt', 'updatedAt', 'changedAt', 'cancelledAt', 'revision'],
  ...['placeId', 'venueName', 'address', 'lat', 'lng', 'cityId', 'cityName'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'allDay', 'timeZone'],
];

export function presentEvent(event, { user, now }) {
  const createdBy = authorFor(user, event);
  const fields = Object.fromEntries(SHOWN.map((field) => [field, event[field]]));
  return { ...fields, createdBy, mine: createdBy !== null, status: eventStatus(event, now) };
}
