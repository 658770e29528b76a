// Who hears about what, and how often. Every limit is inclusive.
import { addDays, DAY_MS, HOUR_MS } from '../dates.js';
import { localTimeAt, timePart } from '../localTime.js';
import { hasEnded } from '../trips/today.js';

export const ALERT_RULES = {
  cityRadiusM: 25_000,
  nearbyRadiusM: 10_000,
  eventLeadMs: 60 * DAY_MS,
  truckLeadMs: 6 * HOUR_MS,
  tripLeadDays: 30,
  newSpotKeptMs: 7 * DAY_MS,
  locationKeptMs: 2 * HOUR_MS,
  perDay: 5,
  unhurriedPerDay: 4,
  perAuthorPerDay: 2,
  wishlistCities: 100,
  hiddenContributors: 1000,
  pushDevices: 20,
};

/** The user's setting that turns each kind of alert on. */
export const ALERT_TOGGLES = { event: 'alertEvents', food_truck: 'alertFoodTrucks', new_spot: 'alertNewSpots' };

const LEAD_MS = { event: ALERT_RULES.eventLeadMs, food_truck: ALERT_RULES.truckLeadMs };

// A subject is the event, truck stop or place that an alert is about, with its `kind`.

export const windowOpensAtMs = ({ kind, startsAt }) => (startsAt ? Date.parse(startsAt) - LEAD_MS[kind] : 0);

const windowClosesAtMs = ({ endsAt, createdAt }) =>
  endsAt ? Date.parse(endsAt) : Date.parse(createdAt) + ALERT_RULES.newSpotKeptMs;

export const isWorthAlerting = (subject, nowMs) =>
  Boolean(subject) &&
  !subject.hidden &&
  !subject.cancelledAt &&
  nowMs >= windowOpensAtMs(subject) &&
  nowMs <= windowClosesAtMs(subject);

export const isTripSoon = (trip, today) =>
  !hasEnded(trip, today) && trip.startDate <= addDays(today, ALERT_RULES.tripLeadDays);

const isUrgent = ({ startsAt }, nowMs) => Boolean(startsAt) && Date.parse(startsAt) - nowMs <= ALERT_RULES.truckLeadMs;

// A user's `counts` are `{ sent, unhurried, waiting }`: the alerts sent in the last 24 hours, how many of those were
// new spots or had waited, and how many now wait for a free slot.

/** How many more new spots and waiting alerts may be sent. They leave the day's last slot for a truck that is due. */
export const slotsForWaiting = ({ sent, unhurried }) =>
  Math.max(0, Math.min(ALERT_RULES.perDay - sent, ALERT_RULES.unhurriedPerDay - unhurried));

/** A new alert joins those that already wait, unless it is due within hours. */
export function goesAtOnce(counts, subject, nowMs) {
  const slots = subject.kind === 'new_spot' ? slotsForWaiting(counts) : ALERT_RULES.perDay - counts.sent;
  return slots > 0 && (counts.waiting === 0 || isUrgent(subject, nowMs));
}

/**
 * Whose share of a person's day an alert about this subject uses, or null for what the operator loaded. Deleted
 * accounts have one share between them, so that deleting an account does not set its waiting alerts free.
 */
export const shareHolderOf = ({ kind, source, createdBy }) =>
  kind === 'food_truck' || source === 'community' ? (createdBy ?? 'deleted accounts') : null;

const turnOf = ({ startsAt, createdAt, id }) => (startsAt ? `0${startsAt}${id}` : `1${createdAt}${id}`);

/** Soonest start first, and new spots last. */
export const compareTurns = (a, b) => (turnOf(a) < turnOf(b) ? -1 : 1);

/** Times are HH:mm. Quiet hours include their start, end just before their end, and may cross midnight. */
export const isQuietAt = ({ start, end }, time) =>
  start <= end ? time >= start && time < end : time >= start || time < end;

export const isQuietNow = (hours, nowMs) =>
  Boolean(hours) && isQuietAt(hours, timePart(localTimeAt(nowMs, hours.timeZone)));

/** To about 1 km. */
export const coarsePosition = ({ lat, lng }) => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
