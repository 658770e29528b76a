// An event's `localStart` and `localEnd` are what the venue's clocks show, as YYYY-MM-DDTHH:mm.
import { addDays, DAY_MS } from '../dates.js';
import { distanceM, hasLocation } from '../geo/points.js';
import { LIMITS } from '../limits.js';
import { clip, foldText, withoutDietWords } from '../text.js';
import { citiesOfDays } from '../trips/dayCity.js';
import { datePart, timePart } from '../localTime.js';
import { phrase } from '../messages.js';

export const EVENT_LIMITS = {
  title: 120,
  venueName: 120,
  description: 2000,
  sourceName: 80,
  days: 60,
  perAccount: 2000,
};

// A small correction of the pin does not count as a change of venue.
export const SAME_VENUE_M = 150;
export const SAME_AREA_M = 5000;
const COMMON_WORDS = new Set(['', 'the', 'a', 'of', 'in', 'at', 'and']);

export function eventStatus(event, nowMs) {
  if (event.hidden) return event.removed ? 'removed' : 'hidden';
  if (event.cancelledAt) return 'cancelled';
  return Date.parse(event.endsAt) < nowMs ? 'ended' : 'scheduled';
}

/** The status to show. An event that only left its calendar is treated as cancelled, but nobody has said that it is. */
export const shownStatus = ({ status, unlisted }) => (status === 'cancelled' && unlisted ? 'unlisted' : status);

/** Why these instants cannot be an event's, or null. */
export function timingProblem({ startsAt, endsAt }, nowMs) {
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
  if (end < start) return phrase('endsBeforeStart');
  if (end - start > EVENT_LIMITS.days * DAY_MS) return phrase('longEvent', { max: EVENT_LIMITS.days });
  return end < nowMs ? phrase('eventEnded') : null;
}

/** The dates that an event is on. One that ends at midnight is not on the day that follows. */
export function eventDates({ localStart, localEnd }) {
  const [startDate, lastDate] = [datePart(localStart), datePart(localEnd)];
  const endsAtMidnight = timePart(localEnd) === '00:00' && lastDate > startDate;
  return { startDate, endDate: endsAtMidnight ? addDays(lastDate, -1) : lastDate };
}

export const addressOf = ({ venueName, address }) => [...new Set([venueName, address])].filter(Boolean).join(', ');

const readsTheSame = (a, b) => foldText(a) === foldText(b);

/** The fields that record what an edit made `at` changes. A new time or venue upsets plans, and sets `changedAt`. */
export function changeStamps(before, after, at) {
  const rescheduled = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  const relocated = distanceM(before, after) > SAME_VENUE_M || !readsTheSame(addressOf(before), addressOf(after));
  return {
    ...(rescheduled && { rescheduledAt: at, changedAt: at }),
    ...(relocated && { relocatedAt: at, changedAt: at }),
    ...(!readsTheSame(before.title, after.title) && { renamedAt: at, formerTitle: before.title }),
  };
}

const CHANGE_STAMPS = { time: 'rescheduledAt', venue: 'relocatedAt', title: 'renamedAt' };

/** Which of `time`, `venue` and `title` have changed after an instant. */
export const changesSince = (event, instant) =>
  Object.keys(CHANGE_STAMPS).filter((change) => (event[CHANGE_STAMPS[change]] ?? '') > instant);

const tellingWords = (title) =>
  new Set(
    withoutDietWords(title)
      .split(' ')
      .filter((word) => !COMMON_WORDS.has(word)),
  );

function titlesAgree(a, b) {
  const [fewer, more] = [tellingWords(a), tellingWords(b)].sort((x, y) => x.size - y.size);
  return fewer.size > 0 && [...fewer].filter((word) => more.has(word)).length / fewer.size > 0.5;
}

/** On a shared date, and either at one venue or nearby under much the same title. */
export function isLikelyDuplicate(a, b) {
  const [first, second] = [eventDates(a), eventDates(b)];
  if (first.startDate > second.endDate || second.startDate > first.endDate) return false;
  const apartM = distanceM(a, b);
  return apartM <= SAME_VENUE_M || (apartM <= SAME_AREA_M && titlesAgree(a.title, b.title));
}

/** The first day of a trip that the event is on, leaving out those before `today`, or null. */
export function firstSharedDate(event, trip, today = trip.startDate) {
  const { startDate, endDate } = eventDates(event);
  const date = [startDate, trip.startDate, today].sort().at(-1);
  return date <= endDate && date <= trip.endDate ? date : null;
}

/** The day to plan the event on, as `{ index, day, city }`: of those that it is on, the first in the city nearest to it. */
export function dayForEvent(event, trip, today) {
  const [from, { endDate }] = [firstSharedDate(event, trip, today), eventDates(event)];
  const awayM = ({ city }) => (hasLocation(city) ? distanceM(city, event) : Number.MAX_SAFE_INTEGER);
  const shared = citiesOfDays(trip)
    .map((city, index) => ({ index, day: trip.days[index], city }))
    .filter(({ day }) => from && day.date >= from && day.date <= endDate);
  return shared.sort((a, b) => awayM(a) - awayM(b))[0] ?? null;
}

/** The dates of a trip started for the event, leaving out days that have passed. */
export function tripDatesFor(event, today) {
  const dates = eventDates(event);
  const startDate = today > dates.startDate && today <= dates.endDate ? today : dates.startDate;
  const lastAllowed = addDays(startDate, LIMITS.tripDays - 1);
  return { startDate, endDate: dates.endDate < lastAllowed ? dates.endDate : lastAllowed };
}

/** Only the first day has a known time: an event does not say when it opens on later days. */
export const stopFieldsFromEvent = (event, date) => ({
  eventId: event.id,
  type: 'event',
  title: event.title,
  lat: event.lat,
  lng: event.lng,
  address: clip(addressOf(event), LIMITS.address),
  time: !event.allDay && date === datePart(event.localStart) ? timePart(event.localStart) : null,
});
