// What changed in a trip since a revision, read from its history. Any revision that the history does not fully explain
// gives the whole trip instead, so a new kind of write is safe before it is listed here.
import { hasLocation } from '../../../domain/geo/points.js';
import { cityOfDay } from '../../../domain/trips/dayCity.js';
import { isIdea } from '../../../domain/trips/ideas.js';
import { pick, Serialized } from '../http/respond.js';
import { isListed, listChangesAround } from '../models/changes.js';
import { listCollisions } from '../models/collisions.js';
import { listDays } from '../models/days.js';
import { findPhoto } from '../models/photos.js';
import { findPlacesById } from '../models/placeSearch.js';
import { findStops } from '../models/stops.js';
import { findTrip } from '../models/trips.js';
import { loadForPublishing } from '../services/community/publishing.js';
import { presentPhoto } from './media.view.js';
import { hasUnpublishedChanges } from './publish.view.js';
import {
  linkedIds,
  loadIdeaViews,
  loadLinked,
  presentDay,
  presentLastChange,
  presentStop,
  renderTrip,
  tripTag,
} from './trips.view.js';

// Past this, the whole trip is no larger.
const MOST_CHANGES = 300;

const PART_OF_KIND = {
  stop_added: 'stops',
  stop_changed: 'stops',
  stop_moved: 'stops',
  stop_removed: 'stops',
  stop_restored: 'stops',
  ideas_added: 'stops',
  idea_imported: 'stops',
  hearts_changed: 'stops',
  day_changed: 'days',
  trip_note: 'note',
  trip_changed: 'outline',
  photo_added: 'photos',
  collision: 'collisions',
  collision_seen: 'collisions',
};

// Dates and cities reach further than their own record: to other days, and to the clock of every stop.
const FAR_REACHING_FIELDS = ['cityId', 'destinationCity', 'startDate', 'endDate'];

const NOTE_FIELDS = ['note', 'notePrivate'];
const OUTLINE_FIELDS = ['title', 'travelMode'];
const NOTE_VERSION_FIELDS = ['noteUpdatedAt', 'noteUpdatedBy'];

/** The ids that changed in each part of the trip, or null if the history cannot tell. */
function changedParts(changes, revisionCount) {
  if (new Set(changes.map(({ revision }) => revision)).size !== revisionCount) return null;
  const parts = {};
  for (const { kind, targetId, details } of changes) {
    const part = PART_OF_KIND[kind];
    if (!part || details.fields?.some((field) => FAR_REACHING_FIELDS.includes(field))) return null;
    (parts[part] ??= new Set()).add(targetId);
  }
  return parts;
}

async function loadPhotos(db, ids = []) {
  const photos = [];
  for (const id of ids) photos.push(await findPhoto(db, id));
  return photos.filter(Boolean).map(presentPhoto);
}

async function loadRecords(db, trip, parts) {
  const changed = parts.stops ? await findStops(db, [...parts.stops]) : [];
  const live = changed.filter(({ deletedAt }) => !deletedAt);
  // A stop with no position is on the clock of its day's city.
  const days = parts.days || !live.every(hasLocation) ? (await listDays(db, trip.id)).map(presentDay) : [];
  const placeIds = linkedIds(live, 'placeId');
  const places = placeIds.length > 0 ? [...(await findPlacesById(db, placeIds)).values()] : [];
  return {
    days: days.filter(({ id }) => parts.days?.has(id)),
    stops: live
      .filter((stop) => !isIdea(stop))
      .map((stop) => presentStop(stop, cityOfDay({ ...trip, days }, stop.dayId))),
    ideas: await loadIdeaViews(db, trip, live.filter(isIdea)),
    removedIds: changed.filter(({ deletedAt }) => deletedAt).map(({ id }) => id),
    ...(await loadLinked(db, live, places)),
    photos: await loadPhotos(db, parts.photos),
    ...(parts.collisions && { collisions: await listCollisions(db, { tripId: trip.id }) }),
  };
}

async function loadPublishedState(db, { id, role, status }) {
  if (role !== 'owner' || status === 'private') return {};
  const { trip } = await loadForPublishing(db, id);
  return { hasUnpublishedChanges: await hasUnpublishedChanges(db, { ...trip, role }) };
}

async function loadChanges(db, membership, since) {
  const { id, revision } = membership;
  if (since > revision || revision - since > MOST_CHANGES) return null;
  const history = await listChangesAround(db, { tripId: id, since, limit: MOST_CHANGES });
  const changes = history.filter((change) => change.revision > since);
  const parts = history.length < MOST_CHANGES && changedParts(changes, revision - since);
  if (!parts) return null;

  const records = { ...(await loadRecords(db, membership, parts)), ...(await loadPublishedState(db, membership)) };
  // Read last. If a write came in meanwhile, the positions above may belong to a later order than the changes do.
  const row = await findTrip(db, id);
  if (row?.revision !== revision) return null;
  const listed = history.filter(isListed);
  return {
    since,
    ...pick(row, ['id', 'revision', 'updatedAt']),
    ...(parts.note && pick(row, NOTE_FIELDS)),
    ...((parts.note || parts.outline) && pick(row, [...OUTLINE_FIELDS, ...NOTE_VERSION_FIELDS])),
    ...records,
    previousChangeAt: listed.find((change) => change.revision <= since)?.createdAt ?? null,
    lastChange: presentLastChange(listed[0]),
  };
}

export async function renderChanges(server, membership, since) {
  const changes = await loadChanges(server.db, membership, since);
  return changes ? new Serialized(JSON.stringify(changes), tripTag(membership)) : renderTrip(server, membership);
}
