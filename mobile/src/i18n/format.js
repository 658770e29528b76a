import { deviceDate, formatDate, formatDateRange } from '../../../domain/dates.js';
import { eventDates } from '../../../domain/events/events.js';
import { timePart } from '../../../domain/localTime.js';
import { i18n } from '.';
import { METRES_PER_MILE, usesMiles } from './units';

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

const METRES_PER_FOOT = 0.3048;

const largeFigure = (value) => value.toFixed(value < 100 ? 1 : 0);
const smallFigure = (value) => Math.round(value / 10) * 10;

/** In kilometres or miles, however short. */
export const longDistanceText = (metres) =>
  usesMiles()
    ? i18n.t('travel.miles', { value: largeFigure(metres / METRES_PER_MILE) })
    : i18n.t('common.kilometres', { value: largeFigure(metres / 1000) });

export function distanceText(metres) {
  if (metres >= (usesMiles() ? METRES_PER_MILE / 10 : 995)) return longDistanceText(metres);
  return usesMiles()
    ? i18n.t('travel.feet', { value: smallFigure(metres / METRES_PER_FOOT) })
    : i18n.t('common.metres', { value: smallFigure(metres) });
}

export function durationText(seconds) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes % 60 === 0) return i18n.t('travel.wholeHours', { hours: minutes / 60 });
  return minutes < 60
    ? i18n.t('common.minutes', { value: minutes })
    : i18n.t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export const cityArea = (city) => [city.region, city.country].filter(Boolean).join(', ');

export const zoneText = ({ timeZone }) => i18n.t('events.localTime', { zone: timeZone.replaceAll('_', ' ') });
