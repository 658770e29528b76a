import zoneAtPoint from '@photostructure/tz-lookup';
import ICAL from 'ical.js';
import { uidOfStop } from './importedStops.js';
import { addDays, HOUR_MS } from '../dates.js';
import { hasLocation } from '../geo/points.js';
import { stopsByDay } from '../trips/ordering.js';
import { stopState } from '../trips/stopState.js';
import { momentOfLocalTime, msToLocalTime, localTimeToMs } from '../localTime.js';

// ical.js leaves its continuation space out of the count, which makes lines one byte too long.
ICAL.foldLength = 74;

const utcText = (ms) => `${msToLocalTime(ms)}:00Z`;

// A carriage return would end the line early.
const text = (name, value) => (value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : []);

/** The server gives each stop its zone. One whose edit is still in the queue has none yet, or that of its old pin. */
function zoneOf(trip, stop) {
  if (stop.timeZone && !trip.pendingIds?.has(stop.id)) return stop.timeZone;
  return hasLocation(stop) ? zoneAtPoint(stop.lat, stop.lng) : trip.timeZone;
}

/** When a stop with a time starts. With no zone known, it is floating and `ms` only counts its clock. */
function startOf(trip, stop, date) {
  const [localTime, zone] = [`${date}T${stop.time}`, zoneOf(trip, stop)];
  return { isFloating: !zone, ms: zone ? momentOfLocalTime(localTime, zone) : localTimeToMs(localTime) };
}

const wholeDay = (date) => [
  ['dtstart', {}, 'date', date],
  ['dtend', {}, 'date', addDays(date, 1)],
  ['transp', {}, 'text', 'TRANSPARENT'],
];

/** A timed stop lasts an hour, or until the day's next one. */
function timingOf({ ms, isFloating }, dayStarts) {
  const later = dayStarts.filter((other) => other.isFloating === isFloating && other.ms > ms);
  const written = (at) => (isFloating ? `${msToLocalTime(at)}:00` : utcText(at));
  return [
    ['dtstart', {}, 'date-time', written(ms)],
    ['dtend', {}, 'date-time', written(Math.min(ms + HOUR_MS, ...later.map((other) => other.ms)))],
  ];
}

function detailsOf(stop, state, warning) {
  const where = state.where ?? stop;
  return [
    ...text('summary', stop.activity ? `${stop.activity}: ${stop.title}` : stop.title),
    ...text('status', state.isOff ? 'CANCELLED' : state.warning && 'TENTATIVE'),
    ...text('location', where.address),
    ...(hasLocation(where) ? [['geo', {}, 'float', [where.lat, where.lng]]] : []),
    ...text('description', [warning, !stop.notePrivate && stop.note].filter(Boolean).join('\n\n')),
  ];
}

/**
 * A trip as an .ics file, one event a stop. Private notes and links are left out, since calendars get shared.
 * `warningText(state)` words a stop's warning, and `hoursByPlace` is as for `stopState`.
 */
export function writeItinerary(trip, nowMs, { hoursByPlace, warningText } = {}) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const events = trip.days.flatMap(({ id, date }) => {
    const stops = grouped.get(id);
    const starts = new Map(stops.filter((stop) => stop.time).map((stop) => [stop, startOf(trip, stop, date)]));
    return stops.map((stop) => {
      const state = stopState(trip, stop, hoursByPlace);
      const properties = [
        ...text('uid', uidOfStop(stop)),
        ['dtstamp', {}, 'date-time', utcText(nowMs)],
        ['sequence', {}, 'integer', trip.revision ?? 0],
        ...(stop.time ? timingOf(starts.get(stop), [...starts.values()]) : wholeDay(date)),
        ...detailsOf(stop, state, warningText?.(state)),
      ];
      return ['vevent', properties, []];
    });
  });
  const header = [
    ...text('version', '2.0'),
    ...text('prodid', '-//Gluten Free Trip Planner//EN'),
    ['x-wr-calname', {}, 'unknown', trip.title.replace(/\s+/g, ' ')],
  ];
  return ICAL.stringify(['vcalendar', header, events]);
}
