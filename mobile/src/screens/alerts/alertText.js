import { eventDates } from '../../../../domain/events.js';
import { timeOfWall } from '../../../../domain/wallClock.js';
import { t } from '../../i18n';
import { shortDay } from '../../i18n/format';

/** When something is on, by its venue's clock. */
export function timesText({ localStart, localEnd, allDay }) {
  const { startDate, endDate } = eventDates({ localStart, localEnd });
  const [first, last] = [shortDay(startDate), shortDay(endDate)];
  if (allDay) return startDate === endDate ? first : `${first} – ${last}`;
  const [from, to] = [timeOfWall(localStart), timeOfWall(localEnd)];
  return startDate === endDate ? `${first}, ${from}–${to}` : `${first}, ${from} – ${last}, ${to}`;
}

export const alertDetail = (alert) =>
  [alert.localStart ? timesText(alert) : t(`alerts.kinds.${alert.kind}`), alert.where].filter(Boolean).join(' · ');

export const alertReason = (alert) => t(`alerts.reasons.${alert.reason}`, { city: alert.reasonName });

export const subjectScreen = ({ kind, refId }) =>
  ({
    event: ['Event', { eventId: refId }],
    food_truck: ['TruckStop', { truckStopId: refId }],
    new_spot: ['Place', { placeId: refId }],
  })[kind];
