// A published trip is a snapshot. `buildSnapshot` is the only way that anything gets into one, and it names each
// field that it takes. The server and the preview on the phone both call it.
import { isAtPublicPlace, isMasked, publicTitle, titleForReader } from './masking.js';
import { stopsByDay } from '../trips/ordering.js';

export const TRIP_TAGS = [
  'family',
  'budget',
  'road_trip',
  'city_break',
  'foodie',
  'outdoors',
  'solo',
  'couples',
  'self_catering',
  'accessible',
];

export const PUBLISH_LIMITS = { summary: 300, tags: 5, savedTrips: 200 };

/** The feed's length filters, in days. */
export const TRIP_LENGTHS = {
  short: { minDays: 1, maxDays: 3 },
  week: { minDays: 4, maxDays: 7 },
  long: { minDays: 8 },
};

export const FEED_SORTS = ['newest', 'meals', 'copied', 'nearest'];

/** The reason that this owner cannot publish, or null. */
export function publishBlocker({ plan, stopCount }) {
  if (plan !== 'plus') return 'needs_plus';
  return stopCount === 0 ? 'no_stops' : null;
}

const publicNote = (holder) => (holder.notePrivate === false ? holder.note : '');

const maskedStop = ({ type }) => ({ type, masked: true });

// A snapshot leaves out the optional fields that are not set. One that was published before such a field existed
// therefore still equals what publishing again would give.
const ifSet = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

// Showing a stop never shows its booking, its check-out or where and when a journey ends.
const shownStop = (stop, places) => ({
  type: stop.type,
  masked: false,
  title: publicTitle(stop),
  activity: stop.activity,
  time: stop.time,
  address: stop.address,
  lat: stop.lat,
  lng: stop.lng,
  placeId: isAtPublicPlace(stop, places) ? stop.placeId : null,
  note: publicNote(stop),
  meal: stop.meal,
  ...ifSet({ durationMin: stop.durationMin, mode: stop.type === 'transport' && stop.mode }),
});

/**
 * `snapshot` is all that the public gets. `sources` has the same shape and holds the private ids
 * that it was made from; it never leaves the server or the owner's phone.
 */
export function buildSnapshot(trip, { summary, tags, masks, home }) {
  const { days, places } = trip;
  const grouped = stopsByDay(days, trip.stops);
  return {
    snapshot: {
      title: trip.title,
      destinationCity: trip.destinationCity,
      cityId: trip.cityId,
      countryCode: trip.countryCode,
      ...ifSet({ travelMode: trip.travelMode }),
      month: Number(trip.startDate.slice(5, 7)),
      summary: summary.trim(),
      tags: TRIP_TAGS.filter((tag) => tags.includes(tag)),
      note: publicNote(trip),
      days: days.map((day) => ({
        note: publicNote(day),
        ...ifSet({ city: day.city && { id: day.city.id, name: day.city.name } }),
        stops: grouped
          .get(day.id)
          .map((stop) => (isMasked(stop, { masks, home, places }) ? maskedStop(stop) : shownStop(stop, places))),
      })),
    },
    sources: days.map((day) => ({ dayId: day.id, stopIds: grouped.get(day.id).map((stop) => stop.id) })),
  };
}

// The published fields that can decide whether a stop is masked.
const MASKED_BY = ['type', 'title', 'activity', 'address', 'lat', 'lng', 'placeId'];

/** Takes out of a snapshot what the trip has since deleted, masked or made private. It never adds anything. */
export function withdrawFromSnapshot({ snapshot, sources }, trip, { masks, home }) {
  const days = new Map(trip.days.map((day) => [day.id, day]));
  const stops = new Map(trip.stops.map((stop) => [stop.id, stop]));
  const keptNote = (published, holder) => (holder && publicNote(holder) ? published.note : '');

  function keptStops(published, stop) {
    if (!stop) return [];
    // The words that were published can be private even though the stop has since been given others.
    const isEdited = MASKED_BY.some((field) => stop[field] !== published[field]);
    const versions = isEdited ? [stop, { ...stop, ...published }] : [stop];
    if (published.masked || versions.some((version) => isMasked(version, { masks, home, places: trip.places })))
      return [maskedStop(published)];
    return [{ ...published, note: keptNote(published, stop) }];
  }

  return {
    snapshot: {
      ...snapshot,
      note: keptNote(snapshot, trip),
      days: snapshot.days.map((day, d) => ({
        ...day,
        note: keptNote(day, days.get(sources[d].dayId)),
        stops: day.stops.flatMap((stop, s) => keptStops(stop, stops.get(sources[d].stopIds[s]))),
      })),
    },
    sources: sources.map(({ dayId, stopIds }) => ({ dayId, stopIds: stopIds.filter((id) => stops.has(id)) })),
  };
}

export const stopsOfSnapshot = (snapshot) => snapshot.days.flatMap((day) => day.stops);

export const placeIdsOfSnapshot = (snapshot) => stopsOfSnapshot(snapshot).flatMap((stop) => stop.placeId ?? []);

/** A snapshot laid out like a trip, with flat `days` and `stops`. Their ids are only positions. */
export function itineraryOf({ days, ...outline }) {
  const dayId = (d) => `day-${d + 1}`;
  return {
    ...outline,
    dayCount: days.length,
    days: days.map((day, d) => ({ id: dayId(d), number: d + 1, note: day.note, city: day.city ?? null })),
    stops: days.flatMap((day, d) =>
      day.stops.map((stop, orderIndex) => ({
        id: `${dayId(d)}-stop-${orderIndex + 1}`,
        dayId: dayId(d),
        orderIndex,
        ...stop,
      })),
    ),
  };
}

/** Tells two snapshots apart, so that what is published is what was previewed. It is a checksum, not a secret. */
export function fingerprintOf(snapshot) {
  const json = JSON.stringify(snapshot);
  let [low, high] = [0x811c9dc5, 0x9e3779b9];
  for (let i = 0; i < json.length; i += 1) {
    low = Math.imul(low ^ json.charCodeAt(i), 0x01000193);
    high = Math.imul(high ^ low, 0x85ebca6b) ^ (high >>> 15);
  }
  return [json.length, low >>> 0, high >>> 0].map((part) => part.toString(36)).join('-');
}

/** A public stop as the fields of a new one. A masked stop keeps its slot, for the traveller to fill in. */
export function copiedStopFields(stop, places, t) {
  if (stop.masked) return { type: stop.type, title: t(`outside.titles.${stop.type}`) };
  const { type, activity, meal, time, address, lat, lng, note, placeId, durationMin, mode } = stop;
  const title = titleForReader(stop, t);
  return {
    ...{ type, title, activity, meal, time, address, lat, lng, note },
    ...ifSet({ durationMin, mode }),
    placeId: places[placeId] ? placeId : null,
  };
}
