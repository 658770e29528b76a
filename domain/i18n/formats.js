// How dates, times and distances are written, for the app's screens and the server's pages alike.
import dayjs from 'dayjs';
import { deviceDate } from '../dates.js';
import { eventDates } from '../events/events.js';
import { timePart } from '../localTime.js';
import { travelTotals } from '../trips/travel.js';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];
const MOST_ROUTE_NAMES = 4;

export const regionUsesMiles = (regionCode) => MILE_REGIONS.includes(regionCode);

function dateFormats({ t, language, uses12Hours }) {
  const written = (date, pattern) => dayjs.utc(date).locale(language()).format(pattern);
  /** `style` is a key of the language's `formats`. */
  const dateText = (date, style) => written(date, t(`formats.${style}`));
  const shortDay = (date) => dateText(date, 'shortDay');
  const fullDate = (date) => dateText(date, 'fullDate');
  const dayText = (date) => (date.slice(0, 4) === deviceDate(new Date()).slice(0, 4) ? shortDay(date) : fullDate(date));
  /** A stop may have no time, which stays as it is. */
  const clockText = (time) => (time && uses12Hours() ? written(`2000-01-01T${time}`, 'h:mm\u00a0A') : time);

  /** An instant, on the device's own clock. */
  const momentText = (instant) =>
    `${dateText(deviceDate(instant), 'dayAndMonth')}, ${clockText(dayjs(instant).format('HH:mm'))}`;

  function dateRangeText({ startDate, endDate }) {
    const end = fullDate(endDate);
    if (startDate === endDate) return end;
    const sharesUpTo = (length) => startDate.slice(0, length) === endDate.slice(0, length);
    if (sharesUpTo(7)) return `${dateText(startDate, 'dayOfMonth')}–${end}`;
    return `${dateText(startDate, sharesUpTo(4) ? 'dayAndMonth' : 'fullDate')} – ${end}`;
  }

  /** When something is on, by its venue's clock. */
  function timesText({ localStart, localEnd, allDay }) {
    const { startDate, endDate } = eventDates({ localStart, localEnd });
    const [first, last] = [dayText(startDate), dayText(endDate)];
    if (allDay) return startDate === endDate ? first : `${first} – ${last}`;
    const [from, to] = [clockText(timePart(localStart)), clockText(timePart(localEnd))];
    if (localStart === localEnd) return `${first}, ${from}`;
    return startDate === endDate ? `${first}, ${from}–${to}` : `${first}, ${from} – ${last}, ${to}`;
  }

  const monthName = (month) => written(Date.UTC(2000, month - 1), 'MMMM');

  return { dateText, shortDay, fullDate, monthName, dateRangeText, clockText, momentText, timesText };
}

function distanceFormats({ t, language, usesMiles }) {
  const figure = (value, decimals) => value.toFixed(decimals).replace('.', (0.5).toLocaleString(language())[1]);
  const largeFigure = (value) => figure(value, value < 100 ? 1 : 0);
  const smallFigure = (value) => Math.round(value / 10) * 10;

  /** In kilometres or miles, however short. */
  const longDistanceText = (metres) =>
    usesMiles()
      ? t('travel.miles', { value: largeFigure(metres / METRES_PER_MILE) })
      : t('common.kilometres', { value: largeFigure(metres / 1000) });

  function distanceText(metres) {
    if (metres >= (usesMiles() ? METRES_PER_MILE / 10 : 995)) return longDistanceText(metres);
    return usesMiles()
      ? t('travel.feet', { value: smallFigure(metres / METRES_PER_FOOT) })
      : t('common.metres', { value: smallFigure(metres) });
  }

  /** A round number of kilometres, in the reader's units. */
  function radiusText(km) {
    if (!usesMiles()) return t('common.kilometres', { value: km });
    const miles = Number(((km * 1000) / METRES_PER_MILE).toFixed(1));
    return t('travel.miles', { value: figure(miles, Number.isInteger(miles) ? 0 : 1) });
  }

  return { longDistanceText, distanceText, radiusText };
}

function travelFormats({ t }, { distanceText, longDistanceText }) {
  function durationText(seconds) {
    const minutes = Math.max(1, Math.round(seconds / 60));
    if (minutes % 60 === 0) return t('travel.wholeHours', { hours: minutes / 60 });
    return minutes < 60
      ? t('common.minutes', { value: minutes })
      : t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  /** The way that the trip uses comes first. A leg with no route shows its straight line, never a guessed time. */
  function legText(leg) {
    if (!leg.available)
      return t(leg.pending ? 'travel.straight' : 'travel.unavailable', {
        // Two stops on one square would read "0.0 km".
        distance: (leg.straightLineM < 100 ? distanceText : longDistanceText)(leg.straightLineM),
      });
    const timeBy = (mode) => leg[mode] && t(`travel.time.${mode}`, { time: durationText(leg[mode].durationS) });
    // Two doors on a car-free street join the road at the same point.
    const distance = distanceText(Math.max(leg.distanceM, leg.straightLineM));
    return [timeBy(leg.mode), distance, timeBy(leg.mode === 'walk' ? 'drive' : 'walk')].filter(Boolean).join(' · ');
  }

  /** A day's time on the move, or null while none of its legs has a route. */
  function travelTotalText(dayLegs) {
    const totals = travelTotals(dayLegs);
    if (totals.length === 0) return null;
    const times = totals
      .map(({ mode, durationS }) => t(`travel.total.${mode}`, { time: durationText(durationS) }))
      .join(', ');
    if (dayLegs.some((leg) => !leg.available)) return t('travel.total.atLeast', { times });
    return `${times}, ${longDistanceText(totals.reduce((sum, { distanceM }) => sum + distanceM, 0))}`;
  }

  /** "Rome → Florence → Venice". A long route keeps its ends, and counts the cities between. */
  function routeText(names) {
    const between = t('cities.more', { count: names.length - 2 });
    return (names.length > MOST_ROUTE_NAMES ? [names[0], between, names.at(-1)] : names).join(' → ');
  }

  return { durationText, legText, travelTotalText, routeText };
}

/** `reader` has `t`, `language()`, `usesMiles()` and `uses12Hours()`. They are functions because the app's can change. */
export function createFormats(reader) {
  const distances = distanceFormats(reader);
  return {
    ...dateFormats(reader),
    ...distances,
    ...travelFormats(reader, distances),
    cityArea: (city) => [city.region, city.country].filter(Boolean).join(', '),
    zoneText: ({ timeZone }) => reader.t('events.localTime', { zone: timeZone.replaceAll('_', ' ') }),
  };
}
