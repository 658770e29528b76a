import { eventStatus } from '../../../domain/events/events.js';
import { pick, publicOrigin } from '../http/respond.js';
import { authorFor } from './places.view.js';

const MOST_OTHER_DATES = 60;

const FIELDS_IN_TRIP = [
  ...['id', 'title', 'description', 'link', 'source', 'sourceName', 'createdAt', 'changedAt', 'cancelledAt'],
  ...['venueName', 'address', 'lat', 'lng', 'cityId', 'cityName'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'allDay', 'timeZone', 'seriesId', 'repeats', 'unlisted'],
];
const FIELDS = [...FIELDS_IN_TRIP, 'placeId', 'reportCount', 'hidden', 'removed', 'updatedAt', 'revision'];

export const eventLink = (context, id) => `${publicOrigin(context)}/events/${id}`;

export function presentEvent(event, context) {
  const createdBy = context.user ? authorFor(context.user, event) : null;
  const status = eventStatus(event, context.now);
  return { ...pick(event, FIELDS), createdBy, mine: createdBy !== null, status, url: eventLink(context, event.id) };
}

/** The other dates of a series that have not ended. */
export const presentOtherDates = (dates, event, { now, at }) =>
  dates
    .filter((date) => date.id !== event.id && !date.hidden && date.endsAt >= at)
    .slice(0, MOST_OTHER_DATES)
    .map((date) => ({
      ...pick(date, ['id', 'localStart', 'localEnd', 'allDay', 'unlisted']),
      status: eventStatus(date, now),
    }));

/** An event as every member of a trip sees it. */
export const presentEventInTrip = (event) =>
  event.hidden ? { id: event.id, hidden: true, removed: Boolean(event.removed) } : pick(event, FIELDS_IN_TRIP);
