import { LRUCache } from 'lru-cache';
import { stopsByDay } from '../../../domain/trips/ordering.js';
import { summarizeTrip } from '../../../domain/trips/summary.js';
import { collectDefaults } from '../config/discover.js';
import { Serialized } from '../http/respond.js';
import { listDays } from '../models/days.js';
import { listMembers } from '../models/members.js';
import { listPlacesOfTrip } from '../models/places.js';
import { listStops } from '../models/stops.js';
import { findTrip } from '../models/trips.js';
import { notFound } from '../http/errors.js';
import { perServer } from '../runtime.js';
import { presentMember } from './members.view.js';
import { presentPlace } from './places.view.js';
import { withTimeZone } from '../services/trips/stopDetails.js';

const CACHED_CHARACTERS = 6_000_000;

// Each part is `async (db, trip) => fields`, and adds its feature's share of a trip.
const parts = await collectDefaults(new URL('tripParts/', import.meta.url), '.part.js');

/** The whole trip as a member with this role sees it. */
export async function loadTripView(db, tripId, role) {
  const row = await findTrip(db, tripId);
  if (!row) throw notFound('trip');
  const { hidden, ...fields } = row;
  const days = await listDays(db, tripId);
  const trip = {
    ...fields,
    status: hidden ? 'hidden' : fields.status,
    role,
    days,
    stops: [...stopsByDay(days, await listStops(db, tripId)).values()]
      .flat()
      .map((stop) => withTimeZone(stop, row.timeZone)),
    members: (await listMembers(db, tripId)).map((member) => presentMember(member, role)),
    places: Object.fromEntries((await listPlacesOfTrip(db, tripId)).map((place) => [place.id, presentPlace(place)])),
  };
  for (const part of parts) Object.assign(trip, await part(db, trip));
  return trip;
}

// `updatedAt` tells apart a deleted trip and a new one that reuses its id.
export const tripTag = ({ revision, role, updatedAt }) => `"${revision}-${role}-${updatedAt}"`;

// Everything that shows in a trip raises its revision, so an entry is right for as long as its tag matches, on any server.
const renderedTrips = perServer(
  () => new LRUCache({ maxSize: CACHED_CHARACTERS, sizeCalculation: (entry) => entry.json.length }),
);

async function rendered(server, membership, form, shape) {
  const key = `${form}${membership.role}${membership.id}`;
  const etag = tripTag(membership);
  const kept = renderedTrips(server).get(key);
  if (kept?.etag === etag) return kept;
  const fresh = new Serialized(
    JSON.stringify(shape(await loadTripView(server.db, membership.id, membership.role))),
    etag,
  );
  renderedTrips(server).set(key, fresh);
  return fresh;
}

export const renderTrip = (server, membership) => rendered(server, membership, 'whole', (trip) => trip);

export const renderTripSummary = (server, membership) => rendered(server, membership, 'card', summarizeTrip);
