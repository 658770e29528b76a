import { deviceDate, formatDate, formatDateRange } from '../../../domain/dates.js';
import { eventDates } from '../../../domain/events/events.js';
import { timePart } from '../../../domain/localTime.js';
import { i18n } from '.';

export const shortDay = (date) => formatDate(date, 'ddd, D MMM');

export const fullDate = (date) => formatDate(date, 'D MMM YYYY');

export const dateRangeText = (range) => formatDateRange(range);

const dayText = (date) => (date.slice(0, 4) === deviceDate(new Date()).slice(0, 4) ? shortDay(date) : fullDate(date));

/** When something is on, by its venue's clock. */
export function timesText({ localStart, localEnd, allDay }) {
  const { startDate, endDate } = eventDates({ localStart, localEnd });
  const [first, last] = [dayText(startDate), dayText(endDate)];
  if (allDay) return startDate === endDate ? first : `${first} – ${last}`;
  const [from, to] = [timePart(localStart), timePart(localEnd)];
  if (localStart === localEnd) return `${first}, ${from}`;
  return startDate === endDate ? `${first}, ${from}–${to}` : `${first}, ${from} – ${last}, ${to}`;
}

export const kilometresText = (metres) =>
  i18n.t('common.kilometres', { value: (metres / 1000).toFixed(metres < 100_000 ? 1 : 0) });

export const distanceText = (metres) =>
  metres < 995 ? i18n.t('common.metres', { value: Math.round(metres / 10) * 10 }) : kilometresText(metres);

export function durationText(seconds) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return minutes < 60
    ? i18n.t('common.minutes', { value: minutes })
    : i18n.t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export const cityArea = (city) => [city.region, city.country].filter(Boolean).join(', ');

export const zoneText = ({ timeZone }) => i18n.t('events.localTime', { zone: timeZone.replaceAll('_', ' ') });
