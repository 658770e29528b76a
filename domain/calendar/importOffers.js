// Occurrences come from a file (readCalendar.js) or from the phone's calendar, in one form.
import { calendarEventIdOf, findImportedStops, uidOfStop } from './importedStops.js';
import { addDays, DAY_MS, toInstant } from '../dates.js';
import { SAME_VENUE_M } from '../events/events.js';
import { distanceM } from '../geo/points.js';
import { LIMITS } from '../limits.js';
import { clip } from '../text.js';
import { isIdea } from '../trips/ideas.js';
import { cityOfDay } from '../trips/dayCity.js';
import { datePart, isKnownZone, isUtcName, msToLocalTime, timePart, localTimeAt, localTimeToMs } from '../localTime.js';

const LODGING_WORDS = /\b(hotel|hostel|motel|airbnb|b&b|stay at)\b/i;

/** Whether an occurrence touches the dates `from` to `to`. Its end is exclusive. */
export const overlapsDates = ({ start, end }, from, to) =>
  start < addDays(to, 1) && (start >= from || end > `${from}T00:00`);

/** The dates to read for a trip: in another time zone, an event can fall a day earlier or later. */
export const datesToRead = (trip) => ({ from: addDays(trip.startDate, -1), to: addDays(trip.endDate, 1) });

/** An occurrence from one of expo-calendar's events. `phoneZone` defaults to this device's clock. */
export function occurrenceOfPhoneEvent(event, { platform, phoneZone }) {
  const [startMs, endMs] = [event.startDate, event.endDate ?? event.startDate].map((date) => new Date(date).getTime());
  const repeats = event.recurrenceRule || event.isDetached || event.originalId;
  const details = {
    uid: String(event.id),
    // Android gives a repeat that was moved an id of its own, and iOS tells where its series had put it.
    ...(event.originalId && { seriesUid: String(event.originalId) }),
    repeatOf: repeats ? toInstant(new Date(event.originalStartDate ?? event.startDate).getTime()) : null,
    title: event.title?.trim() ?? '',
    location: event.location?.trim() ?? '',
  };
  // Android spells it with one l, and iOS with two.
  const status = ['canceled', 'cancelled'].includes(event.status) ? 'cancelled' : 'confirmed';

  if (event.allDay) {
    // Android stores UTC midnight to an exclusive end; iOS stores local midnight to 23:59:59.
    const start = `${datePart(localTimeAt(startMs, platform === 'android' ? 'UTC' : phoneZone))}T00:00`;
    const dayCount = Math.max(1, Math.round((endMs - startMs) / DAY_MS));
    return { ...details, status, allDay: true, start, end: msToLocalTime(localTimeToMs(start) + dayCount * DAY_MS) };
  }
  const isUtc = isUtcName(event.timeZone);
  // iOS gives an abbreviation, which says nothing of summer time.
  const zone = !isUtc && event.timeZone?.includes('/') && isKnownZone(event.timeZone) ? event.timeZone : null;
  const [start, end] = [startMs, endMs].map((ms) => localTimeAt(ms, zone ?? phoneZone));
  const instants = { startsAt: toInstant(startMs), endsAt: toInstant(endMs) };
  return { ...details, status, allDay: false, isUtc, zone, start, end, ...instants };
}

/** An occurrence as clocks in the zone show it. With no zone, or no instant, it stays as the calendar wrote it. */
const onClockOf = (occurrence, timeZone) =>
  occurrence.startsAt && timeZone
    ? {
        ...occurrence,
        start: localTimeAt(Date.parse(occurrence.startsAt), timeZone),
        end: localTimeAt(Date.parse(occurrence.endsAt), timeZone),
      }
    : occurrence;

/** An all-day event has no time, nor has one that starts outside the trip's dates: it goes on the nearest day. */
function dateAndTime(trip, occurrence, timeZone) {
  const { start, allDay } = onClockOf(occurrence, timeZone);
  const date = [trip.startDate, datePart(start), trip.endDate].sort()[1];
  return { date, time: allDay || date !== datePart(start) ? null : timePart(start) };
}

/** The day that an occurrence falls on, by the clock of that day's own city. A change of zone can leave none: then the written one. */
function dayOfOccurrence(trip, occurrence) {
  const { date } = dateAndTime(trip, occurrence);
  const written = trip.days.findIndex((day) => day.date === date);
  const fallsOn = (day) => day && datePart(onClockOf(occurrence, cityOfDay(trip, day.id).timeZone).start) === day.date;
  return [0, -1, 1].map((offset) => trip.days[written + offset]).find(fallsOn) ?? trip.days[written];
}

/** Whether the stop's time is not the one that the calendar shows. A UTC time is never shown as written. */
export const isConverted = ({ occurrence, time }) =>
  Boolean(time) && !occurrence.isUtc && time !== timePart(occurrence.start);

/**
 * What can be imported into a trip, earliest first, as `{ calendarEventId, title, location, geo, date, time,
 * occurrence }`. An occurrence that is in the trip already is offered only if it has moved, with `update` (see
 * `findImportedStops`).
 *
 * A stop's time is on the clock where the stop is, so an event's time is converted unless `asWritten`. A day in a
 * typed destination has no clock: there a UTC event `needsClock` until the user's choice is given as `chosenZone`.
 */
export function offersFor(trip, occurrences, { asWritten = false, chosenZone = null } = {}) {
  const { stops, ideas = [] } = trip;
  const exported = new Set([...stops, ...ideas].map(uidOfStop));
  const imported = findImportedStops([...stops, ...ideas], occurrences);
  const offers = new Map();
  for (const occurrence of occurrences) {
    const update = imported.get(occurrence);
    // A stop that was moved to the ideas has no day to keep up to date.
    const isCurrent = update && (isIdea(update.stop) || (!update.retimed && !update.relocated));
    const isInTrip = exported.has(occurrence.uid) || isCurrent;
    if (occurrence.status === 'cancelled' || isInTrip) continue;

    const keepsClock = asWritten && !occurrence.isUtc;
    const stopZone = update && !update.relocated ? update.stop.timeZone : null;
    const cityZone = cityOfDay(trip, dayOfOccurrence(trip, occurrence).id).timeZone;
    const knownZone = stopZone ?? occurrence.geoZone ?? cityZone ?? (occurrence.isUtc ? chosenZone : null);
    const timeZone = keepsClock ? null : knownZone;
    const readings = [onClockOf(occurrence, timeZone), ...(occurrence.isUtc ? [] : [occurrence])];
    if (!readings.some((reading) => overlapsDates(reading, trip.startDate, trip.endDate))) continue;

    const calendarEventId = calendarEventIdOf(occurrence);
    offers.set(calendarEventId, {
      calendarEventId,
      title: clip(occurrence.title, LIMITS.stopTitle),
      location: clip(occurrence.location.replace(/\s*\n\s*/g, ', '), LIMITS.address),
      geo: occurrence.geo ?? null,
      ...dateAndTime(trip, occurrence, timeZone),
      occurrence,
      update,
      keepsClock,
      needsClock: Boolean(occurrence.isUtc) && !timeZone,
    });
  }
  const sortKey = ({ date, time }) => localTimeToMs(`${date}T${time ?? '00:00'}`);
  return [...offers.values()].sort((a, b) => sortKey(a) - sortKey(b));
}

/** Whether any event reads differently on its stop's clock than in the calendar. */
export const clocksDiffer = (trip, occurrences) =>
  offersFor(trip, occurrences).some((offer) => {
    const written = dateAndTime(trip, offer.occurrence);
    return !offer.occurrence.isUtc && (written.date !== offer.date || written.time !== offer.time);
  });

/** Whether importing the offer sets a venue. An update that is only a new time leaves the stop's own. */
export const setsVenue = ({ update }) => !update || update.relocated;

/**
 * The `fields` to add a stop with, or to change the offer's stop by, and the listed `place` that they link to.
 * `match` is the geocoder's answer for the location. With no match or position, the stop keeps the text and has no pin.
 */
export function stopFromOffer(trip, offer, match) {
  const { calendarEventId, title, location, geo, occurrence } = offer;
  // The calendar's own position is trusted over a name that was found somewhere else.
  const venue = geo && match && distanceM(geo, match) > SAME_VENUE_M ? null : match;
  const { date, time } = venue?.timeZone && !offer.keepsClock ? dateAndTime(trip, occurrence, venue.timeZone) : offer;
  const timing = { calendarEventId, dayId: trip.days.find((day) => day.date === date).id, time };
  if (!setsVenue(offer)) return { fields: timing };

  const place = venue?.place;
  const { lat, lng } = place ?? geo ?? venue ?? { lat: null, lng: null };
  const matchedType = venue?.type === 'other' ? undefined : venue?.type;
  const type = matchedType ?? (LODGING_WORDS.test(title) ? 'lodging' : 'event');
  return { fields: { ...timing, type, title, address: location, lat, lng, placeId: place?.id ?? null }, place };
}
