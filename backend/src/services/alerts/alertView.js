import { eventStatus } from '../../../../domain/events.js';
import { findSubjects } from '../../models/alerts.js';

const DETAILS = {
  event: ({ title, venueName, cityName, localStart, localEnd, allDay }) => ({
    title,
    where: venueName || cityName,
    localStart,
    localEnd,
    allDay,
  }),
  food_truck: ({ truckName, address, localStart, localEnd }) => ({
    title: truckName,
    where: address,
    localStart,
    localEnd,
  }),
  new_spot: ({ name, address }) => ({ title: name, where: address }),
};

function statusOf(alert, subject, nowMs) {
  const status = subject ? eventStatus(subject, nowMs) : 'hidden';
  if (status !== 'scheduled') return status;
  return subject.revision > alert.sentRevision ? 'changed' : 'current';
}

/** Alerts with their subjects as they are now. A user has one alert for each subject, so the two share an id. */
export async function presentAlerts(db, alerts, nowMs) {
  const subjects = await findSubjects(db, alerts);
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
      ...(status !== 'hidden' && DETAILS[kind](subject)),
    };
  });
}
