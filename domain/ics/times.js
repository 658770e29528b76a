// A time in a calendar file, as `{ wall, allDay, isUtc, toMoment }`. `toMoment(wall)` is missing when no zone applies.
import ICAL from 'ical.js';
import { HOUR_MS } from '../dates.js';
import { dateOfWall, isKnownZone, momentOfWall, msToWall, wallToMs } from '../wallClock.js';

/** A file or an event that cannot be read. The message is fit to show to a user. */
export class CalendarError extends Error {}

// Also reads a date that is not marked VALUE=DATE, which ical.js hands over as "2030-06-01T::".
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)[:\d]*(Z)?|T::)?$/;

export const toIcalTime = (wall) => ICAL.Time.fromDateTimeString(`${wall}:00`);

const changesYearly = (definition) =>
  definition
    .getAllSubcomponents()
    .flatMap((part) => part.getAllProperties('rrule'))
    .map((property) => property.getFirstValue())
    .every(({ freq, parts }) => freq === 'YEARLY' && parts.BYMONTH?.length === 1 && !parts.BYMINUTE && !parts.BYSECOND);

/** IANA names are trusted over the file's own definition, which is often years old. Outlook's names need it. */
function clockOf(tzid, calendar) {
  if (isKnownZone(tzid)) return (wall) => momentOfWall(wall, tzid);
  const defined = tzid && calendar.getTimeZoneByID(tzid);
  if (!defined || !changesYearly(defined.component)) return undefined;
  return (wall) => wallToMs(wall) - defined.utcOffset(toIcalTime(wall)) * 1000;
}

export function parseTime(text, toMoment) {
  const [, date, time, utc] = DATE_AND_TIME.exec(text) ?? [];
  const wall = `${date}T${time ?? '00:00'}`;
  if (Number.isNaN(wallToMs(wall)) || msToWall(wallToMs(wall)) !== wall)
    throw new CalendarError('It has a date or time that does not exist.');
  if (!time) return { wall, allDay: true };
  return { wall, allDay: false, isUtc: Boolean(utc), toMoment: utc ? wallToMs : toMoment };
}

/** Every value of a date property. A period counts as its start. */
export const timesOf = (event, name) =>
  event.getAllProperties(name).flatMap((property) => {
    const toMoment = clockOf(property.getParameter('tzid'), event.parent);
    return property.jCal.slice(3).map((value) => parseTime([value].flat()[0], toMoment));
  });

export const momentOf = (time) => time.toMoment?.(time.wall);

/** The whole day that a mark names. Exchange writes a day as its local midnight, in UTC. */
export const dayNamedBy = ({ wall, isUtc }) =>
  dateOfWall(isUtc && !wall.endsWith('59') ? msToWall(wallToMs(wall) + 12 * HOUR_MS) : wall);

/** Whether an EXDATE or RECURRENCE-ID means this start. Writers often leave out its zone or its time. */
export function refersTo(mark, start) {
  if (Math.abs(wallToMs(mark.wall) - wallToMs(start.wall)) > 48 * HOUR_MS) return false;
  if (mark.toMoment && start.toMoment) return momentOf(mark) === momentOf(start);
  return (start.allDay ? dayNamedBy(mark) : dateOfWall(mark.wall)) === dateOfWall(start.wall);
}
