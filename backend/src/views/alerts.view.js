import { changesSince, eventStatus } from '../../../domain/events/events.js';
import { pick } from '../http/respond.js';
import { citiesOf } from '../services/alerts/audience.js';
import { findSubjectsAt } from '../services/alerts/subjects.js';
import { presentEvent } from './events.view.js';

/** What has changed since the alert was sent. `city` means that the event has left the city that the alert was for. */
function changesOf(event, { sentAt, reasonName }) {
  const changes = changesSince(event, sentAt);
  const leftCity = changes.includes('venue') && !citiesOf(event).some((city) => city.name === reasonName);
  return {
    changes: leftCity ? [...changes, 'city'] : changes,
    formerTitle: changes.includes('title') ? event.formerTitle : null,
  };
}

const DETAILS = {
  event(event, alert) {
    return {
      ...pick(event, ['title', 'cityName', 'localStart', 'localEnd', 'allDay', 'repeats', 'unlisted']),
      eventId: event.eventId ?? event.id,
      where: event.venueName || event.cityName,
      ...changesOf(event, alert),
    };
  },
  food_truck: ({ truckName, address, localStart, localEnd }) => ({
    title: truckName,
    where: address,
    localStart,
    localEnd,
  }),
  new_spot: ({ name, address }) => ({ title: name, where: address }),
};

function statusOf(alert, subject, nowMs) {
  const status = subject ? eventStatus(subject, nowMs) : 'removed';
  if (status !== 'scheduled') return status;
  return subject.revision > alert.sentRevision ? 'changed' : 'current';
}

/** Alerts with their subjects as they are now. A user has one alert for each subject, so the two share an id. */
export async function presentAlerts(db, alerts, nowMs) {
  const subjects = await findSubjectsAt(db, alerts, nowMs);
  return alerts.map((alert) => {
    const { userId, kind, refId, sentAt, reason, reasonName, readRevision } = alert;
    const subject = subjects.get(refId);
    const status = statusOf(alert, subject, nowMs);
    const read = readRevision >= (subject?.revision ?? 0);
    return {
      id: refId,
      userId,
      kind,
      refId,
      sentAt,
      read,
      reason,
      reasonName,
      status,
      ...(subject && !subject.hidden && DETAILS[kind](subject, alert)),
    };
  });
}

export const presentFollowedCity = (context, followed, eventCount, nextEvent) => ({
  ...pick(followed, ['id', 'userId', 'cityId', 'cityName', 'region', 'countryCode', 'lat', 'lng', 'createdAt']),
  eventCount,
  nextEvent: nextEvent ? presentEvent(nextEvent, context) : null,
});

export const presentQuietHours = (hours) => hours && pick(hours, ['start', 'end', 'timeZone']);
