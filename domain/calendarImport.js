// Occurrences come from a file (ics.js) or from the phone's calendar, in one form.
import { addDays, DAY_MS, toInstant } from './dates.js';
import { LIMITS } from './limits.js';
import { clip } from './text.js';
import { dateOfWall, isKnownZone, msToWall, timeOfWall, wallAt, wallToMs } from './wallClock.js';

const MAX_UID = 500;
const LODGING_WORDS = /\b(hotel|hostel|motel|airbnb|b&b|stay at)\b/i;

/** Whether an occurrence touches the dates `from` to `to`. Its end is exclusive. */
export const overlapsDates = ({ start, end }, from, to) =>
  start < addDays(to, 1) && (start >= from || end > `${from}T00:00`);

/** The dates to read for a trip: on another clock, an event can be a day out. */
export const datesToRead = (trip) => ({ from: addDays(trip.startDate, -1), to: addDays(trip.endDate, 1) });

/** An occurrence from one of expo-calendar's events. `phoneZone` defaults to this device's clock. */
export function occurrenceOfPhoneEvent(event, { platform, phoneZone }) {
  const [startMs, endMs] = [event.startDate, event.endDate ?? event.startDate].map((date) => new Date(date).getTime());
  const details = { uid: String(event.id), title: event.title?.trim() ?? '', location: event.location?.trim() ?? '' };
  // Android spells it with one l, and iOS with two.
  const status = ['canceled', 'cancelled'].includes(event.status) ? 'cancelled' : 'confirmed';

  if (event.allDay) {
    // Android stores UTC midnight to an exclusive end; iOS stores local midnight to 23:59:59.
    const start = `${dateOfWall(wallAt(startMs, platform === 'android' ? 'UTC' : phoneZone))}T00:00`;
    const dayCount = Math.max(1, Math.round((endMs - startMs) / DAY_MS));
    return { ...details, status, allDay: true, start, end: msToWall(wallToMs(start) + dayCount * DAY_MS) };
  }
  // iOS gives an abbreviation, which says nothing of summer time.
  const zone = event.timeZone?.includes('/') && isKnownZone(event.timeZone) ? event.timeZone : phoneZone;
  const [start, end] = [wallAt(startMs, zone), wallAt(endMs, zone)];
  return { ...details, status, allDay: false, start, end, startsAt: toInstant(startMs), endsAt: toInstant(endMs) };
}

const onClockOf = (occurrence, timeZone) =>
  occurrence.startsAt && timeZone
    ? {
        ...occurrence,
        start: wallAt(Date.parse(occurrence.startsAt), timeZone),
        end: wallAt(Date.parse(occurrence.endsAt), timeZone),
      }
    : occurrence;

/** Whether any occurrence in the trip's dates reads differently on the destination's clock than on its own. */
export const clocksDiffer = (occurrences, { startDate, endDate, timeZone }) =>
  occurrences.some((own) => {
    const there = onClockOf(own, timeZone);
    return there.start !== own.start && [own, there].some((reading) => overlapsDates(reading, startDate, endDate));
  });

/** The id of the event that an exported stop becomes, by which it is known when the file comes back. */
export const uidOfStop = (stop) => `${stop.id}@gluten-free-trip-planner`;

/**
 * The occurrences within a trip's dates that are not in it yet, earliest first, as `{ calendarEventId, title,
 * location, geo, date, time }`. An all-day event has no time, nor has one that began before the trip.
 */
export function offersFor(trip, occurrences, { destinationClock = false } = {}) {
  const taken = new Set(trip.stops.flatMap((stop) => [stop.calendarEventId, uidOfStop(stop)]));
  const offers = new Map();
  for (const given of occurrences) {
    // Repeats share one id, so the start is part of the name.
    const calendarEventId = `${clip(given.uid, MAX_UID)}@${given.startsAt ?? given.start}`;
    const occurrence = destinationClock ? onClockOf(given, trip.timeZone) : given;
    if (given.status === 'cancelled' || taken.has(calendarEventId) || taken.has(given.uid)) continue;
    if (!overlapsDates(occurrence, trip.startDate, trip.endDate)) continue;

    const beganEarlier = occurrence.start < trip.startDate;
    offers.set(calendarEventId, {
      calendarEventId,
      title: clip(given.title, LIMITS.stopTitle),
      location: clip(given.location.replace(/\s*\n\s*/g, ', '), LIMITS.address),
      geo: given.geo ?? null,
      date: beganEarlier ? trip.startDate : dateOfWall(occurrence.start),
      time: beganEarlier || given.allDay ? null : timeOfWall(occurrence.start),
    });
  }
  const sortKey = ({ date, time }) => wallToMs(`${date}T${time ?? '00:00'}`);
  return [...offers.values()].sort((a, b) => sortKey(a) - sortKey(b));
}

/** A stop's fields. `match` is the geocoder's answer; with none, the stop keeps the text and gets no pin. */
export function stopFieldsFromOffer({ calendarEventId, title, location, geo, time }, match) {
  const { lat, lng } = geo ?? match ?? { lat: null, lng: null };
  const matchedType = match?.type && match.type !== 'other' ? match.type : undefined;
  const type = matchedType ?? (LODGING_WORDS.test(title) ? 'lodging' : 'event');
  return { calendarEventId, type, title, address: location, time, lat, lng };
}
