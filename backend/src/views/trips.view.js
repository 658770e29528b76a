import { LRUCache } from 'lru-cache';
import { hasLocation } from '../../../domain/geo/points.js';
import { citiesOfDays, cityOfDay } from '../../../domain/trips/dayCity.js';
import { isIdea } from '../../../domain/trips/ideas.js';
import { stopsByDay } from '../../../domain/trips/ordering.js';
import { summarizeTrip } from '../../../domain/trips/summary.js';
import { notFound } from '../http/errors.js';
import { pick, Serialized } from '../http/respond.js';
import { findLastChange } from '../models/changes.js';
import { listCollisions } from '../models/collisions.js';
import { listDays } from '../models/days.js';
import { listDeletedPhotoIds, listPhotos } from '../models/photos.js';
import { findEvents } from '../models/events.js';
import { listHearts, listHeartsOf } from '../models/hearts.js';
import { listMembers } from '../models/members.js';
import { listPlacesOfTrip } from '../models/places.js';
import { listIdeas, listStops } from '../models/stops.js';
import { findTrip } from '../models/trips.js';
import { findTruckStops } from '../models/truckStops.js';
import { perServer } from '../runtime.js';
import { findCity } from '../services/search/gazetteer.js';
import { timeZoneOfStop } from '../services/trips/stopDetails.js';
import { presentEventInTrip } from './events.view.js';
import { presentPhoto } from './media.view.js';
import { presentMember } from './members.view.js';
import { whyTripIsHidden } from './moderation.view.js';
import { presentCity, presentPlaceInTrip, presentTruckStopInTrip } from './places.view.js';
import { hasUnpublishedChanges } from './publish.view.js';

const CACHED_CHARACTERS = 6_000_000;

const TRIP_FIELDS = [
  ...['id', 'ownerId', 'title', 'startDate', 'endDate', 'coverPhotoId', 'travelMode', 'revision', 'updatedAt'],
  ...['destinationCity', 'cityId', 'countryCode', 'timeZone', 'lat', 'lng'],
  ...['note', 'notePrivate', 'noteUpdatedAt', 'noteUpdatedBy'],
];
const DAY_FIELDS = ['id', 'tripId', 'date', 'note', 'notePrivate', 'selfCatered', 'cityId', 'updatedBy', 'updatedAt'];

/** `city` is the one that this day names, if any. `cityOfDay` gives the one in force. */
export function presentDay(day) {
  const city = day.cityId && findCity(day.cityId);
  return { ...pick(day, DAY_FIELDS), city: city ? presentCity(city) : null };
}

// Written out, because with `pick` a trip of 200 stops is noticeably slower to open.
export const presentStop = (stop, city) => ({
  id: stop.id,
  tripId: stop.tripId,
  dayId: stop.dayId,
  orderIndex: stop.orderIndex,
  type: stop.type,
  meal: stop.meal,
  title: stop.title,
  time: stop.time,
  activity: stop.activity,
  link: stop.link,
  durationMin: stop.durationMin,
  phone: stop.phone,
  bookingRef: stop.bookingRef,
  checkOutDate: stop.checkOutDate,
  hasBreakfast: stop.hasBreakfast,
  mode: stop.mode,
  serviceNumber: stop.serviceNumber,
  seat: stop.seat,
  arrival: stop.arrival && { ...stop.arrival, timeZone: timeZoneOfStop(stop.arrival, null) },
  lat: stop.lat,
  lng: stop.lng,
  address: stop.address,
  placeId: stop.placeId,
  eventId: stop.eventId,
  truckStopId: stop.truckStopId,
  calendarEventId: stop.calendarEventId,
  sourceSeen: stop.sourceSeen,
  note: stop.note,
  notePrivate: stop.notePrivate,
  visited: stop.visited,
  checkedBy: stop.checkedBy,
  checkedAt: stop.checkedAt,
  updatedBy: stop.updatedBy,
  updatedAt: stop.updatedAt,
  deletedAt: stop.deletedAt,
  timeZone: timeZoneOfStop(stop, city.timeZone),
});

const presentIdea = (idea, trip, hearts = []) => ({
  ...presentStop(idea, trip),
  lastDate: idea.lastDate ?? null,
  hearts,
});

export async function loadIdeaViews(db, trip, ideas) {
  const hearts = ideas.length > 0 && (await listHearts(db, trip.id));
  return ideas.map((idea) => presentIdea(idea, trip, hearts.get(idea.id)));
}

/** One stop or idea, outside its trip. Only a stop with no position needs its day's city, so only then are the days read. */
export async function loadStopView(db, trip, stop) {
  if (isIdea(stop)) return presentIdea(stop, trip, await listHeartsOf(db, stop.id));
  const days = hasLocation(stop) ? [] : (await listDays(db, trip.id)).map(presentDay);
  return presentStop(stop, cityOfDay({ ...trip, days }, stop.dayId));
}

export const presentChange = (change) =>
  pick(change, ['revision', 'userId', 'displayName', 'kind', 'targetId', 'memberName', 'details', 'createdAt']);

const byId = (rows, present) => Object.fromEntries(rows.map((row) => [row.id, present(row)]));

export const linkedIds = (stops, field) => [...new Set(stops.flatMap((stop) => stop[field] ?? []))];

/** What stops and ideas were made from, so that a change or cancellation shows on the stop and each opens offline. */
export const loadLinked = async (db, stops, places) => ({
  places: byId(places, presentPlaceInTrip),
  events: byId(await findEvents(db, linkedIds(stops, 'eventId')), presentEventInTrip),
  truckStops: byId(await findTruckStops(db, linkedIds(stops, 'truckStopId')), presentTruckStopInTrip),
});

export const presentLastChange = (change) =>
  change ? pick(change, ['revision', 'userId', 'kind', 'targetId', 'createdAt']) : null;

/** The whole trip as a member with this role sees it. */
export async function loadTripView(db, tripId, role) {
  const row = await findTrip(db, tripId);
  if (!row) throw notFound('trip');
  const days = (await listDays(db, tripId)).map(presentDay);
  const cities = new Map(citiesOfDays({ ...row, days }).map((city, i) => [days[i].id, city]));
  const stops = [...stopsByDay(days, await listStops(db, tripId)).values()].flat();
  const ideas = await listIdeas(db, tripId);
  const trip = {
    ...pick(row, TRIP_FIELDS),
    ...(row.copiedLevels && { copiedLevels: JSON.parse(row.copiedLevels) }),
    status: row.hidden ? 'hidden' : row.status,
    role,
    // How far an island or region reaches from the trip's position. It is 0 for a town.
    destinationRadiusKm: (row.cityId && findCity(row.cityId)?.radiusKm) || 0,
    days,
    stops: stops.map((stop) => presentStop(stop, cities.get(stop.dayId))),
    ideas: await loadIdeaViews(db, row, ideas),
    members: (await listMembers(db, tripId)).map((member) => presentMember(member, role)),
    ...(await loadLinked(db, [...stops, ...ideas], await listPlacesOfTrip(db, tripId))),
    photos: (await listPhotos(db, tripId)).map(presentPhoto),
    deletedPhotoIds: await listDeletedPhotoIds(db, tripId),
    // Texts that collided, each for the `userId` who has yet to look. Every member can read them in the history too.
    collisions: await listCollisions(db, { tripId }),
    // Lets a phone name who made a change that leaves no row to carry a name, such as removing a stop.
    lastChange: presentLastChange(await findLastChange(db, { tripId })),
  };
  return {
    ...trip,
    moderation: await whyTripIsHidden(db, trip),
    hasUnpublishedChanges: await hasUnpublishedChanges(db, trip),
  };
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
  const cached = renderedTrips(server).get(key);
  if (cached?.etag === etag) return cached;
  const fresh = new Serialized(
    JSON.stringify(shape(await loadTripView(server.db, membership.id, membership.role))),
    etag,
  );
  renderedTrips(server).set(key, fresh);
  return fresh;
}

export const renderTrip = (server, membership) => rendered(server, membership, 'whole', (trip) => trip);

export const renderTripSummary = (server, membership) => rendered(server, membership, 'card', summarizeTrip);
