import ICAL from 'ical.js';
import { uidOfStop } from '../calendarImport.js';
import { addDays, HOUR_MS } from '../dates.js';
import { hasLocation } from '../geo.js';
import { stopsByDay } from '../ordering.js';
import { momentOfWall, msToWall, wallToMs } from '../wallClock.js';

// ical.js leaves its continuation space out of the count, which makes lines one byte too long.
ICAL.foldLength = 74;

const utcText = (ms) => `${msToWall(ms)}:00Z`;

// A carriage return would end the line early.
const text = (name, value) => (value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : []);

/** A timed stop lasts an hour, or until the next one. With no zone known, its time is written as floating. */
function timingOf(stop, dayStops, date, timeZone) {
  if (!stop.time) {
    return [
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', addDays(date, 1)],
      ['transp', {}, 'text', 'TRANSPARENT'],
    ];
  }
  const msAt = (time) => (timeZone ? momentOfWall(`${date}T${time}`, timeZone) : wallToMs(`${date}T${time}`));
  const written = (ms) => (timeZone ? utcText(ms) : `${msToWall(ms)}:00`);
  const startMs = msAt(stop.time);
  const [nextTime] = dayStops.flatMap(({ time }) => (time && time > stop.time ? [time] : [])).sort();
  const endMs = Math.min(startMs + HOUR_MS, nextTime ? Math.max(startMs, msAt(nextTime)) : Infinity);
  return [
    ['dtstart', {}, 'date-time', written(startMs)],
    ['dtend', {}, 'date-time', written(endMs)],
  ];
}

/** A trip as an .ics file, one event a stop. Private notes are left out, since calendars get shared. */
export function writeItinerary(trip, nowMs) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const events = trip.days.flatMap((day) =>
    grouped
      .get(day.id)
      .map((stop) => [
        'vevent',
        [
          ...text('uid', uidOfStop(stop)),
          ['dtstamp', {}, 'date-time', utcText(nowMs)],
          ['sequence', {}, 'integer', trip.revision ?? 0],
          ...timingOf(stop, grouped.get(day.id), day.date, trip.timeZone),
          ...text('summary', stop.activity ? `${stop.activity}: ${stop.title}` : stop.title),
          ...text('location', stop.address),
          ...(hasLocation(stop) ? [['geo', {}, 'float', [stop.lat, stop.lng]]] : []),
          ...text('description', stop.notePrivate ? '' : stop.note),
        ],
        [],
      ]),
  );
  const header = [
    ...text('version', '2.0'),
    ...text('prodid', '-//Gluten Free Trip Planner//EN'),
    ['x-wr-calname', {}, 'unknown', trip.title.replace(/\s+/g, ' ')],
  ];
  return ICAL.stringify(['vcalendar', header, events]);
}
