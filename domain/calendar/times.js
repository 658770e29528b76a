// A time in a calendar file, as `{ localTime, allDay, isUtc, zone, toMoment }`. `toMoment(localTime)` is missing when no zone
// applies, and `zone` when the zone has no IANA name.
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { HOUR_MS } from '../dates.js';
import { datePart, isKnownZone, isUtcName, momentOfLocalTime, msToLocalTime, localTimeToMs } from '../localTime.js';
import { message } from '../messages.js';

/** A file or an event that cannot be read. The message is fit to show to a user. */
export class CalendarError extends Error {}

// Also reads a date that is not marked VALUE=DATE, which ical.js hands over as "2030-06-01T::".
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)[:\d]*(Z)?|T::)?$/;

export const toIcalTime = (localTime) => ICAL.Time.fromDateTimeString(`${localTime}:00`);

const changesYearly = (definition) =>
  definition
    .getAllSubcomponents()
    .flatMap((part) => part.getAllProperties('rrule'))
    .map((property) => property.getFirstValue())
    .every(({ freq, parts }) => freq === 'YEARLY' && parts.BYMONTH?.length === 1 && !parts.BYMINUTE && !parts.BYSECOND);

const UTC = { isUtc: true, toMoment: localTimeToMs };

// In CLDR's table, territory 001 is a Windows zone's main city.
const ianaNameOf = (tzid) => (isKnownZone(tzid) ? tzid : findIana(tzid, '001').find(isKnownZone));

/** IANA and Windows names are trusted over the file's own definition, which is often years old. */
function findClock(tzid, calendar) {
  const zone = ianaNameOf(tzid);
  if (zone) return isUtcName(zone) ? UTC : { zone, toMoment: (localTime) => momentOfLocalTime(localTime, zone) };
  const defined = calendar.getTimeZoneByID(tzid);
  if (!defined || !changesYearly(defined.component)) return {};
  return { toMoment: (localTime) => localTimeToMs(localTime) - defined.utcOffset(toIcalTime(localTime)) * 1000 };
}

const clocksByCalendar = new WeakMap();

function clockOf(tzid, calendar) {
  if (!tzid) return {};
  const clocks = clocksByCalendar.get(calendar) ?? clocksByCalendar.set(calendar, new Map()).get(calendar);
  return clocks.get(tzid) ?? clocks.set(tzid, findClock(tzid, calendar)).get(tzid);
}

export function parseTime(text, clock) {
  const [, date, time, utc] = DATE_AND_TIME.exec(text) ?? [];
  const localTime = `${date}T${time ?? '00:00'}`;
  if (Number.isNaN(localTimeToMs(localTime)) || msToLocalTime(localTimeToMs(localTime)) !== localTime)
    throw new CalendarError(message('calendar.noSuchTime'));
  if (!time) return { localTime, allDay: true };
  return { localTime, allDay: false, ...(utc ? UTC : clock) };
}

/** Every value of a date property. A period counts as its start. */
export const timesOf = (event, name) =>
  event.getAllProperties(name).flatMap((property) => {
    const clock = clockOf(property.getParameter('tzid'), event.parent);
    return property.jCal.slice(3).map((value) => parseTime([value].flat()[0], clock));
  });

export const momentOf = (time) => time.toMoment?.(time.localTime);

/** The whole day that a mark names. Exchange writes a day as its local midnight, in UTC. */
export const dayNamedBy = ({ localTime, isUtc }) =>
  datePart(isUtc && !localTime.endsWith('59') ? msToLocalTime(localTimeToMs(localTime) + 12 * HOUR_MS) : localTime);

/** Gives `start => boolean`: whether one of these EXDATEs or RECURRENCE-IDs means it. Writers often leave out a mark's zone or time. */
export function namedByAny(marks) {
  const datesOf = (some) => new Set(some.map((mark) => datePart(mark.localTime)));
  const moments = new Set(marks.filter((mark) => mark.toMoment).map(momentOf));
  const [dates, datesWithoutZone] = [datesOf(marks), datesOf(marks.filter((mark) => !mark.toMoment))];
  const wholeDays = new Set(marks.map(dayNamedBy));
  return (start) => {
    const date = datePart(start.localTime);
    if (!start.toMoment) return (start.allDay ? wholeDays : dates).has(date);
    return datesWithoutZone.has(date) || (moments.size > 0 && moments.has(momentOf(start)));
  };
}
