import zoneAtPoint from '@photostructure/tz-lookup';
import ICAL from 'ical.js';
import { DAY_MS, toInstant } from '../dates.js';
import { msToLocalTime, localTimeAt, localTimeToMs } from '../localTime.js';
import { decodeText } from '../decodeText.js';
import { overlapsDates } from './importOffers.js';
import { walkRule } from './repeats.js';
import { CalendarError, momentOf, namedByAny, timesOf } from './times.js';
import { createWorkLimit } from './workLimit.js';
import { message } from '../messages.js';

export { CalendarError };

const [CR, LF, SPACE, TAB] = [13, 10, 32, 9];

const continuesCharacter = (byte) => byte >= 0x80 && byte < 0xc0;

/** The length of a line fold at `i` that splits a UTF-8 character, or 0. Other folds are left to the parser. */
function splitAt(bytes, i) {
  if (!(bytes[i - 1] >= 0x80)) return 0;
  const breakLength = Number(bytes[i] === CR) + Number(bytes[bytes[i] === CR ? i + 1 : i] === LF);
  const isFold = breakLength > 0 && [SPACE, TAB].includes(bytes[i + breakLength]);
  return isFold && continuesCharacter(bytes[i + breakLength + 1]) ? breakLength + 1 : 0;
}

/** The text of an .ics file. Some writers fold a line after 75 bytes even inside a character, so that is undone first. */
export function calendarText(bytes) {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  for (let i = 0; i < bytes.length; i += 1) {
    i += splitAt(bytes, i);
    joined[length++] = bytes[i];
  }
  return decodeText(joined.subarray(0, length));
}

const MAX_OCCURRENCES = 20_000;

function parseCalendars(text) {
  // Lines are unfolded first, since a space before a fold is part of the text and one at the end of a line is not.
  const lines = text
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n');
  const source = lines.map((line) => line.trimEnd()).join('\n');
  if (!/^BEGIN:VCALENDAR/i.test(source)) throw new CalendarError(message('calendar.notCalendar'));
  try {
    // ical.js would read "60,1699" as 60, so GEO is given a name under which it stays text.
    const parsed = ICAL.parse(source.replace(/^GEO(?=[;:])/gim, 'X-GEO-TEXT'));
    const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.map((calendar) => new ICAL.Component(calendar));
  } catch (error) {
    throw new CalendarError(message('calendar.damaged', { detail: error.message.slice(0, 120) }));
  }
}

const textOf = (event, name) =>
  String(event.getFirstProperty(name)?.jCal[3] ?? '')
    .replaceAll('\0', '')
    .trim();

// The standard asks for "60.1699;24.9384". Writers also use their own decimal comma, or a comma between the two.
const GEO_FORMS = [
  /^([-+]?\d+(?:[.,]\d+)?) *; *([-+]?\d+(?:[.,]\d+)?)$/,
  /^(?:geo:)?([-+]?\d+\.\d+) *, *([-+]?\d+\.\d+)(?:[,;].*)?$/,
];

function pointIn(text) {
  const [, ...numbers] = GEO_FORMS.map((form) => form.exec(text.replaceAll('\\', ''))).find(Boolean) ?? [];
  const [lat, lng] = numbers.map((number) => Number(number.replace(',', '.')));
  // Some calendars write 0;0 for "no position".
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng) ? { lat, lng } : null;
}

// The standard says to treat a class that is not known as private.
const isPrivate = (event) => !['', 'PUBLIC'].includes(textOf(event, 'class').toUpperCase());

const uidOf = (event) => textOf(event, 'uid') || textOf(event, 'summary');

function detailsOf(event) {
  const geo = pointIn(textOf(event, 'x-geo-text')) ?? pointIn(textOf(event, 'x-apple-structured-location'));
  return {
    title: textOf(event, 'summary'),
    location: textOf(event, 'location'),
    geo,
    geoZone: geo && zoneAtPoint(geo.lat, geo.lng),
    description: textOf(event, 'description'),
    url: textOf(event, 'url'),
    status: textOf(event, 'status').toLowerCase() || 'confirmed',
  };
}

function statedLengthMs(event, start, end) {
  const lengthMs = end
    ? localTimeToMs(end.localTime) - localTimeToMs(start.localTime)
    : (event.getFirstPropertyValue('duration')?.toSeconds() ?? 0) * 1000;
  return Math.max(lengthMs, start.allDay ? DAY_MS : 0);
}

// A flight can end in another time zone than it starts in. Zones are slow to work out, so this waits until it is needed.
const trueLengthMs = (event, start, end) =>
  end?.toMoment && start.toMoment ? Math.max(0, momentOf(end) - momentOf(start)) : statedLengthMs(event, start, end);

function timingOf(time, lengthMs, timeZone) {
  const moment = momentOf(time);
  const start = time.isUtc ? localTimeAt(moment, timeZone) : time.localTime;
  const [startsAt, endsAt] = [0, lengthMs].map((afterMs) => (time.toMoment ? toInstant(moment + afterMs) : null));
  const { allDay, isUtc = false, zone = null } = time;
  return { allDay, isUtc, zone, start, end: msToLocalTime(localTimeToMs(start) + lengthMs), startsAt, endsAt };
}

function occurrencesOf(event, { from, to, timeZone, movedByUid, privateUids }, spend) {
  const [first] = timesOf(event, 'dtstart');
  if (!first) throw new CalendarError(message('calendar.noStart'));
  const details = detailsOf(event);
  const uid = uidOf(event);
  const [end] = timesOf(event, 'dtend');
  // Two days each way covers any difference between the event's clock and the reader's.
  const span = {
    fromMs: Date.parse(from) - statedLengthMs(event, first, end) - 2 * DAY_MS,
    toMs: Date.parse(to) + 3 * DAY_MS,
  };

  const [replaces] = timesOf(event, 'recurrence-id');
  const rules = replaces ? [] : event.getAllProperties('rrule').map((property) => property.getFirstValue());
  const starts = [first, ...timesOf(event, 'rdate'), ...rules.flatMap((rule) => walkRule(rule, first, span, spend))];
  const isNear = (time) => localTimeToMs(time.localTime) >= span.fromMs && localTimeToMs(time.localTime) <= span.toMs;
  const near = starts.filter(isNear);
  if (near.length === 0) return [];

  const moved = replaces ? [] : (movedByUid.get(uid) ?? []);
  spend(moved.length + near.length - 1);
  const marks = [...timesOf(event, 'exdate'), ...moved.flatMap((other) => timesOf(other, 'recurrence-id'))].filter(
    isNear,
  );
  spend(marks.length);
  const isDropped = namedByAny(marks);
  const repeats = Boolean(replaces) || rules.length > 0 || event.hasProperty('rdate');
  const lengthMs = trueLengthMs(event, first, end);

  return near
    .filter((time) => !isDropped(time))
    .map((time) => {
      const timing = timingOf(time, lengthMs, timeZone);
      const original = replaces ? timingOf(replaces, 0, timeZone) : timing;
      return {
        uid,
        recurrenceId: repeats ? (replaces ?? time).localTime : null,
        repeatOf: repeats ? (original.startsAt ?? original.start) : null,
        isPrivate: isPrivate(event) || privateUids.has(uid),
        ...details,
        ...timing,
      };
    })
    .filter((occurrence) => overlapsDates(occurrence, from, to));
}

/**
 * An .ics file's `name`, its `occurrences` that touch the dates `from` to `to`, earliest first, and its `unreadable`
 * events, as `{ uid, title, reason }`. It `isEmpty` with no event on any date. Throws a CalendarError when the file as
 * a whole cannot be read.
 *
 * An occurrence has `uid`, `title`, `location`, `geo` with its `geoZone`, `description`, `url`, `isPrivate`, `status`
 * (`confirmed`, `tentative` or `cancelled`), `allDay`, and:
 * - `start` and the exclusive `end`, as YYYY-MM-DDTHH:mm on the event's own clock, whose IANA name is `zone` if it has
 *   one. When `isUtc`, they are put in `timeZone`.
 * - `startsAt` and `endsAt` as instants, or null when the file names no zone: see `momentOfLocalTime`.
 * - `recurrenceId` and `repeatOf`, null unless it repeats: where its series put it, even if it was then moved. The
 *   first is as the file writes it, and the second an instant where there is one.
 */
export function readCalendar(text, { from, to, timeZone }) {
  const calendars = parseCalendars(text);
  // ical.js leaves the escapes in properties that it does not know.
  const name = textOf(calendars[0], 'x-wr-calname').replace(/\\(.)/g, '$1');
  const events = calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent'));
  const movedByUid = new Map();
  for (const event of events.filter((each) => each.hasProperty('recurrence-id'))) {
    const uid = textOf(event, 'uid');
    if (!movedByUid.has(uid)) movedByUid.set(uid, []);
    movedByUid.get(uid).push(event);
  }

  // A repeat that was moved out of a private series is private too.
  const series = events.filter((event) => !event.hasProperty('recurrence-id'));
  const privateUids = new Set(series.filter(isPrivate).map((event) => textOf(event, 'uid')));

  const reading = { from, to, timeZone, movedByUid, privateUids };
  const limitForEvent = createWorkLimit();
  const found = new Map();
  const unreadable = [];
  for (const event of events) {
    try {
      for (const occurrence of occurrencesOf(event, reading, limitForEvent()))
        found.set(`${occurrence.uid} ${occurrence.start}`, occurrence);
    } catch (error) {
      const reason = error instanceof CalendarError ? error.message : message('calendar.unknownDates');
      unreadable.push({ uid: uidOf(event), title: textOf(event, 'summary'), reason });
    }
    if (found.size > MAX_OCCURRENCES) throw new CalendarError(message('calendar.tooMany', { max: MAX_OCCURRENCES }));
  }
  return {
    name,
    isEmpty: events.length === 0,
    occurrences: [...found.values()].sort((a, b) => localTimeToMs(a.start) - localTimeToMs(b.start)),
    unreadable,
  };
}
