import { distanceM, hasLocation } from '../geo/points.js';
import { foldText } from '../text.js';
import { stopsByDay } from '../trips/ordering.js';
import { readsLikeAddress, readsLikeBooking, readsLikeLodging } from '../trips/writtenStop.js';

const HOME_MASK_RADIUS_M = 300;
const MASKED_TYPES = ['lodging', 'parking', 'transport'];

/** Whether the stop is at a place that everyone can look up, rather than at somebody's own pin. */
export const isAtPublicPlace = (stop, places) => Boolean(stop.placeId) && places?.[stop.placeId]?.source !== 'user';

const isAtPostedVenue = (stop) => Boolean(stop.eventId || stop.truckStopId);

/** Whether a member chose the stop's name or position, rather than taking them from a listed place, event or truck. */
export const isWrittenByUser = (stop, places) =>
  isAtPublicPlace(stop, places) ? stop.title !== places?.[stop.placeId]?.name : !isAtPostedVenue(stop);

function isTitledByAddress({ title, address }) {
  const folded = foldText(title);
  return (Boolean(folded) && ` ${foldText(address ?? '')} `.includes(` ${folded} `)) || readsLikeAddress(title);
}

/** Whether the stop's own words read like `lodging`, a `booking` or an `address`, whatever its type. Else null. */
function privateReading(stop, places) {
  const { title, activity, address, link } = stop;
  // A listed place's name and position are public, but text that a member added to them may be private.
  if (isAtPublicPlace(stop, places))
    return readsLikeBooking(`${title.replace(places?.[stop.placeId]?.name ?? '', '')}\n${activity ?? ''}`)
      ? 'booking'
      : null;
  const said = [title, activity].filter(Boolean);
  // A public event may well be held at a hotel.
  const where = isAtPostedVenue(stop) ? [] : [address, link].filter(Boolean);
  if ([...said, ...where].some(readsLikeLodging)) return 'lodging';
  if (said.some(readsLikeBooking)) return 'booking';
  return isTitledByAddress(stop) || readsLikeAddress(activity ?? '') ? 'address' : null;
}

const REMEMBERED_READINGS = 10_000;
const readings = new Map();

/** Every edit of a published trip asks about all its stops again, and matching the word lists is most of that work. */
function rememberedReading(stop, places) {
  const { title, activity, address, link } = stop;
  const place = isAtPublicPlace(stop, places) && (places?.[stop.placeId]?.name ?? '');
  const key = JSON.stringify([title, activity, address, link, place, isAtPostedVenue(stop)]);
  if (readings.size > REMEMBERED_READINGS) readings.clear();
  if (!readings.has(key)) readings.set(key, privateReading(stop, places));
  return readings.get(key);
}

const isNearHome = (stop, home) =>
  hasLocation(home) && hasLocation(stop) && distanceM(home, stop) <= HOME_MASK_RADIUS_M;

/** Why a stop is masked unless its owner says otherwise, or null. `places` is the trip's places by id. */
export function maskReason(stop, { home, places } = {}) {
  if (MASKED_TYPES.includes(stop.type)) return stop.type;
  if (isNearHome(stop, home)) return 'home';
  const reading = rememberedReading(stop, places);
  if (reading) return reading;
  if (stop.calendarEventId) return 'calendar';
  if (isAtPublicPlace(stop, places)) return null;
  if (stop.placeId) return 'pin';
  if (stop.type !== 'other') return null;
  return hasLocation(stop) ? 'pin' : 'written';
}

/** `masks` holds the owner's own choices by stop id, which beat the default either way. */
export const isMasked = (stop, { masks, ...surroundings }) => masks[stop.id] ?? maskReason(stop, surroundings) !== null;

/** Masked by the owner's choice or for being near their home. Under another owner, nothing else would mask it. */
export const isMaskedForOwner = (stop, { masks, home }) => masks[stop.id] ?? isNearHome(stop, home);

/** Masked only because nobody has said that it is harmless, as a dropped pin or a calendar entry is. */
export const isMaskedInCase = (stop, { masks, ...surroundings }) =>
  !(stop.id in masks) && ['calendar', 'pin', 'written'].includes(maskReason(stop, surroundings));

const JOURNEY_TITLES = { flight: 'Flight', train: 'Train', bus: 'Bus', ferry: 'Ferry' };
// A title may hold only the start of a long name.
const TELLING_LENGTH = 60;

const englishJourneyTitle = (mode) => JOURNEY_TITLES[mode] ?? 'Journey';

const journeyTitle = (mode, t) => t(mode in JOURNEY_TITLES ? `stopForm.modes.${mode}` : 'common.stopTypes.transport');

/**
 * The app names a journey after where it ends, which is private. Outside the trip, such a journey is only "Train".
 * `t` is the reader's. A published snapshot has no one reader, and is in English until `titleForReader`.
 */
export function publicTitle({ title, mode, arrival }, t) {
  const place = foldText(arrival?.title ?? '').slice(0, TELLING_LENGTH);
  if (!place || !foldText(title).includes(place)) return title;
  return t ? journeyTitle(mode, t) : englishJourneyTitle(mode);
}

/** A published stop's title, with the "Train" of `publicTitle` in the reader's language. */
export const titleForReader = ({ type, title, mode }, t) =>
  type === 'transport' && title === englishJourneyTitle(mode) ? journeyTitle(mode, t) : title;

export const withTitlesForReader = (itinerary, t) => ({
  ...itinerary,
  stops: itinerary.stops.map((stop) => ({ ...stop, title: titleForReader(stop, t) })),
});

/** The stops that publishing would show, in order. `withDoubtful` adds those that it masks only as a precaution. */
export function shownStops(trip, { masks, home }, { withDoubtful } = {}) {
  const masking = { masks, home, places: trip.places };
  const stops = [...stopsByDay(trip.days, trip.stops).values()].flat();
  return stops.filter((stop) => !isMasked(stop, masking) || (withDoubtful && isMaskedInCase(stop, masking)));
}

export const homeOf = (user) => ({ lat: user.homeLat, lng: user.homeLng });
