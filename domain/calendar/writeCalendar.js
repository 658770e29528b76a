import zoneAtPoint from '@photostructure/tz-lookup';
import ICAL from 'ical.js';
import { uidOfStop } from './importedStops.js';
import { publicTitle } from '../community/masking.js';
import { addDays, daysBetween, HOUR_MS, MINUTE_MS } from '../dates.js';
import { addressOf, eventDates } from '../events/events.js';
import { hasLocation } from '../geo/points.js';
import { cityOfDay } from '../trips/dayCity.js';
import { isJourney, journeyEnds, journeyTimes } from '../trips/journeys.js';
import { stopsByDay } from '../trips/ordering.js';
import { nightsOf } from '../trips/stays.js';
import { stopState } from '../trips/stopState.js';
import { momentOfLocalTime, msToLocalTime, localTimeToMs } from '../localTime.js';

// ical.js leaves its continuation space out of the count, which makes lines one byte too long.
ICAL.foldLength = 74;

const utcText = (ms) => `${msToLocalTime(ms)}:00Z`;

// A carriage return would end the line early.
const text = (name, value) => (value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : []);

function calendarOf(name, events, moreHeader = []) {
  const header = [
    ...text('version', '2.0'),
    ...text('prodid', '-//Gluten Free Trip Planner//EN'),
    ['x-wr-calname', {}, 'unknown', name.replace(/\s+/g, ' ')],
    ...moreHeader,
  ];
  return ICAL.stringify(['vcalendar', header, events]);
}

/** The server gives each position its zone. A stop whose edit is still in the queue has none yet, or that of its old pin. */
function withZones(trip, stop) {
  const isSettled = !trip.pendingIds?.has(stop.id);
  const zoneOf = (end) => (isSettled && end.timeZone) || (hasLocation(end) ? zoneAtPoint(end.lat, end.lng) : null);
  return {
    ...stop,
    timeZone: zoneOf(stop) ?? cityOfDay(trip, stop.dayId).timeZone,
    arrival: stop.arrival && { ...stop.arrival, timeZone: zoneOf(stop.arrival) },
  };
}

/** When a stop with a time starts. With no zone known, it is floating and `ms` only counts its clock. */
function startOf({ time, timeZone }, date) {
  const localTime = `${date}T${time}`;
  return { isFloating: !timeZone, ms: timeZone ? momentOfLocalTime(localTime, timeZone) : localTimeToMs(localTime) };
}

const wholeDays = (date, count) => [
  ['dtstart', {}, 'date', date],
  ['dtend', {}, 'date', addDays(date, count)],
  ['transp', {}, 'text', 'TRANSPARENT'],
];

/** When a journey arrives, counted as its start is. Null when that is not known. */
function arrivalOf(trip, stop, { isFloating }) {
  const { arrival } = journeyEnds(trip, stop);
  if (!arrival.time) return null;
  return isFloating ? localTimeToMs(`${arrival.date}T${arrival.time}`) : journeyTimes(trip, stop).arrivesAtMs;
}

/** A journey lasts until it arrives, and another stop for its length. With neither, an hour or until the day's next stop. */
function endOf(trip, stop, start, dayStarts) {
  const arrivesAtMs = isJourney(stop) ? arrivalOf(trip, stop, start) : null;
  if (arrivesAtMs !== null && arrivesAtMs > start.ms) return arrivesAtMs;
  if (stop.durationMin) return start.ms + stop.durationMin * MINUTE_MS;
  const later = dayStarts.filter((other) => other.isFloating === start.isFloating && other.ms > start.ms);
  return Math.min(start.ms + HOUR_MS, ...later.map((other) => other.ms));
}

function timingOf(trip, stop, date, dayStarts) {
  const nights = nightsOf(trip, stop);
  if (nights > 0) return wholeDays(date, nights);
  if (!stop.time) {
    const laterDays = isJourney(stop) ? daysBetween(date, journeyEnds(trip, stop).arrival.date) : 0;
    return wholeDays(date, 1 + Math.max(0, laterDays));
  }
  const start = startOf(stop, date);
  const written = (at) => (start.isFloating ? `${msToLocalTime(at)}:00` : utcText(at));
  return [
    ['dtstart', {}, 'date-time', written(start.ms)],
    ['dtend', {}, 'date-time', written(endOf(trip, stop, start, dayStarts))],
  ];
}

function detailsOf(trip, stop, state, { t, clockText, warningText }) {
  const warning = warningText?.(state);
  const where = state.where ?? stop;
  // A stay takes whole days, which have no place for a time.
  const checkIn = stop.time && nightsOf(trip, stop) > 0 && t?.('outside.checkIn', { time: clockText(stop.time) });
  return [
    ...text('summary', [stop.activity, publicTitle(stop, t)].filter(Boolean).join(': ')),
    ...text('status', state.isOff ? 'CANCELLED' : state.warning && 'TENTATIVE'),
    ...text('location', where.address),
    ...(hasLocation(where) ? [['geo', {}, 'float', [where.lat, where.lng]]] : []),
    ...text('description', [warning, checkIn, !stop.notePrivate && stop.note].filter(Boolean).join('\n\n')),
  ];
}

/**
 * A trip as an .ics file, one event a stop. Private notes, booking details and where a journey ends are left out,
 * since calendars get shared. `t`, `clockText` and `warningText` are the reader's, and `hoursByPlace` is as for `stopState`.
 */
export function writeItinerary(trip, nowMs, { hoursByPlace, ...wording } = {}) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const events = trip.days.flatMap(({ id, date }) => {
    const stops = grouped.get(id);
    const starts = stops.filter((stop) => stop.time).map((stop) => startOf(withZones(trip, stop), date));
    return stops.map((stop) => {
      const state = stopState(trip, stop, hoursByPlace);
      const properties = [
        ...text('uid', uidOfStop(stop)),
        ['dtstamp', {}, 'date-time', utcText(nowMs)],
        ['sequence', {}, 'integer', trip.revision ?? 0],
        ...timingOf(trip, withZones(trip, stop), date, starts),
        ...detailsOf(trip, stop, state, wording),
      ];
      return ['vevent', properties, []];
    });
  });
  return calendarOf(trip.title, events);
}

const REFRESH_EVERY = 'PT12H';

function timingOfEvent(event) {
  const { startDate, endDate } = eventDates(event);
  if (event.allDay) return wholeDays(startDate, daysBetween(startDate, endDate) + 1);
  // The standard has no event that ends as it starts: one with no length has no end.
  const end = event.endsAt > event.startsAt ? [['dtend', {}, 'date-time', utcText(Date.parse(event.endsAt))]] : [];
  // These are things that the reader might go to, so they do not make the reader look busy.
  return [['dtstart', {}, 'date-time', utcText(Date.parse(event.startsAt))], ...end, ...text('transp', 'TRANSPARENT')];
}

/** Public events, each with its `url`, as a calendar to subscribe to. The same events give the same text. */
export function writeEvents(name, events) {
  const propertiesOf = (event) => [
    ...text('uid', `${event.id}@events.gluten-free-trip-planner`),
    ['dtstamp', {}, 'date-time', utcText(Date.parse(event.updatedAt))],
    ['sequence', {}, 'integer', event.revision],
    ...timingOfEvent(event),
    ...text('summary', event.title),
    ...text('status', event.cancelledAt ? 'CANCELLED' : 'CONFIRMED'),
    ...text('location', addressOf(event) || event.cityName),
    ['geo', {}, 'float', [event.lat, event.lng]],
    ...text('description', event.description),
    ['url', {}, 'uri', event.url],
  ];
  return calendarOf(
    name,
    events.map((event) => ['vevent', propertiesOf(event), []]),
    [
      ['refresh-interval', {}, 'duration', REFRESH_EVERY],
      ['x-published-ttl', {}, 'unknown', REFRESH_EVERY],
    ],
  );
}
