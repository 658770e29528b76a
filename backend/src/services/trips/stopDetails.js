// What the server works out for a stop, whichever way it was made.
import tzLookup from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import { clamp, hasLocation } from '../../../../domain/geo/points.js';
import { mealOfNewStop } from '../../../../domain/meals/guess.js';
import { isFoodType } from '../../../../domain/places/places.js';
import { seenFields } from '../../../../domain/trips/stopSource.js';
import { invalidField } from '../../http/errors.js';
import { findLandingDay } from '../../models/days.js';
import { listMealsOfDay } from '../../models/dining.js';
import { findEvent } from '../../models/events.js';
import { findPlace } from '../../models/places.js';
import { findTruckStop } from '../../models/truckStops.js';
import { localityOf } from '../events/locality.js';

export async function guessMeal(db, tripId, fields) {
  const place = fields.placeId && (await findPlace(db, fields.placeId));
  // Only a food stop with no time depends on the rest of its day.
  const day = isFoodType(fields.type) && !fields.time && (await findLandingDay(db, tripId, fields.dayId));
  return mealOfNewStop(fields, day ? { place, day, dayStops: await listMealsOfDay(db, day.id) } : { place });
}

/** The `sourceSeen` of a stop that an edit or its creation links to an event or truck. */
export async function sourceDetails(db, { eventId, truckStopId, sourceSeen }) {
  const event = eventId && (await findEvent(db, eventId));
  const truckStop = truckStopId && (await findTruckStop(db, truckStopId));
  if (truckStopId && !truckStop) throw invalidField('truckStopId', 'We could not find that food truck stop.');
  // A phone sends what it saw, since the event may have changed while the stop waited in its queue.
  return sourceSeen ? { sourceSeen } : seenFields({ event, truckStop });
}

/** The fields that a new stop gets without asking. `fields` are the request's, with `dayId` and any `orderIndex`. */
export const newStopDetails = async (db, tripId, fields) => ({
  meal: fields.meal === undefined ? await guessMeal(db, tripId, fields) : fields.meal,
  ...(await sourceDetails(db, fields)),
});

const BORDER_REACH_DEGREES = 0.1;

/** The zone table is quick, but rough near a border. There the towns around decide, which takes a millisecond. */
function findZone(point) {
  const zoneBeside = (north, east) =>
    tzLookup(
      clamp(point.lat + north * BORDER_REACH_DEGREES, -90, 90),
      clamp(point.lng + east * BORDER_REACH_DEGREES, -180, 180),
    );
  const zone = zoneBeside(0, 0);
  const isInside = [-1, 1].every((step) => zoneBeside(step, 0) === zone && zoneBeside(0, step) === zone);
  return isInside ? zone : localityOf(point).timeZone;
}

// Stops within about a kilometre share one look-up, which keeps a long trip quick to open.
const zones = new LRUCache({ max: 20_000, memoMethod: (_key, _stale, { context }) => findZone(context) });

/** The zone of a stop's own position, or else the trip's. */
export function timeZoneOfStop(stop, tripZone) {
  if (!hasLocation(stop)) return tripZone;
  const point = { lat: Math.round(stop.lat * 100) / 100, lng: Math.round(stop.lng * 100) / 100 };
  return zones.memo(`${point.lat} ${point.lng}`, { context: point });
}
