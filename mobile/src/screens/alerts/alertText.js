import { deviceDate } from '../../../../domain/dates.js';
import { eventDates } from '../../../../domain/events.js';
import { timeOfWall } from '../../../../domain/wallClock.js';
import { t } from '../../i18n';
import { fullDate, shortDay } from '../../i18n/format';

const dayText = (date) => (date.slice(0, 4) === deviceDate(new Date()).slice(0, 4) ? shortDay(date) : fullDate(date));

export const zoneText = ({ timeZone }) => t('alerts.event.localTime', { zone: timeZone.replaceAll('_', ' ') });

/** When something is on, by its venue's clock. */
export function timesText({ localStart, localEnd, allDay }) {
  const { startDate, endDate } = eventDates({ localStart, localEnd });
  const [first, last] = [dayText(startDate), dayText(endDate)];
  if (allDay) return startDate === endDate ? first : `${first} – ${last}`;
  const [from, to] = [timeOfWall(localStart), timeOfWall(localEnd)];
  if (localStart === localEnd) return `${first}, ${from}`;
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
