import { repeatsText } from '../../../domain/events/wording.js';
import { i18n } from '.';
import { timesText } from './format';

export const alertDetail = (alert) =>
  [alert.localStart ? timesText(alert) : i18n.t(`alerts.kinds.${alert.kind}`), repeatsText(alert, i18n.t), alert.where]
    .filter(Boolean)
    .join(' · ');

/** Why the alert came or, for an event that has since left that city, where it went. */
export function alertReason({ reason, reasonName, changes, cityName }) {
  if (!changes?.includes('city')) return i18n.t(`alerts.reasons.${reason}`, { city: reasonName });
  return i18n.t(cityName ? 'alerts.changes.city' : 'alerts.changes.away', { from: reasonName, to: cityName });
}

/** A few words for each of the time and the venue that has changed, while the event is still on. */
export const alertChanges = ({ status, changes = [] }) =>
  ['time', 'venue']
    .filter((change) => status === 'changed' && changes.includes(change))
    .filter((change) => change !== 'venue' || !changes.includes('city'))
    .map((change) => i18n.t(`alerts.changes.${change}`));

/** The alert about a series opens its next date, which is `eventId`. */
export const subjectScreen = ({ kind, refId, eventId }) =>
  ({
    event: ['Event', { eventId: eventId ?? refId }],
    food_truck: ['TruckStop', { truckStopId: refId }],
    new_spot: ['Place', { placeId: refId }],
  })[kind];
