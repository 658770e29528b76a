// Each kind of queued edit: the request that sends it, how it shows before the server has it,
// and how the server's reply is taken in. Applying one twice does no more than applying it once.
import { datesOf } from '../../../domain/dates.js';
import { newDay } from '../../../domain/days.js';
import { withoutStop, withStopPlaced } from '../../../domain/ordering.js';
import { isMove, moveTarget, newStop, stopEdits } from '../../../domain/stops.js';

const findIn = (records, id) => records.find((record) => record.id === id);
const replaceIn = (records, changed) => records.map((record) => (record.id === changed.id ? changed : record));
const authorOf = (op) => ({ userId: op.userId, at: op.madeAt });
const stamped = (op) => ({ ...op.changes, updatedAt: op.madeAt, baseUpdatedAt: op.baseUpdatedAt });
const withPlace = (trip, place) =>
  place && !trip.places[place.id] ? { ...trip, places: { ...trip.places, [place.id]: place } } : trip;

function placeStop(trip, stop, position) {
  const dayId = findIn(trip.days, stop.dayId) ? stop.dayId : trip.days.at(-1).id;
  return {
    ...trip,
    stops: withStopPlaced(trip.stops, { ...stop, dayId }, dayId === stop.dayId ? position : undefined),
  };
}

const takeStop = (trip, stop, op) =>
  stop.deletedAt
    ? { ...trip, stops: withoutStop(trip.stops, stop.id) }
    : placeStop(withPlace(trip, op.place), stop, stop.orderIndex);

function draftTrip({ changes: { dayIds, ...fields }, destination, displayName, userId, madeAt }) {
  return {
    note: '',
    notePrivate: true,
    ...destination,
    ...fields,
    ownerId: userId,
    role: 'owner',
    status: 'private',
    revision: 0,
    noteUpdatedAt: madeAt,
    days: datesOf(fields).map((date, i) => newDay({ id: dayIds[i], tripId: fields.id, date }, { userId, at: madeAt })),
    stops: [],
    places: {},
    photos: [],
    members: [{ id: userId, userId, displayName, role: 'owner', state: 'active' }],
  };
}

export const OPERATIONS = {
  createTrip: {
    request: (op) => ({ method: 'post', url: '/trips', data: op.changes }),
    apply: (trip, op) => trip ?? draftTrip(op),
    take: (trip, created) => trip ?? created,
    versionOf: (trip) => trip.noteUpdatedAt,
  },
  editTripNote: {
    request: (op) => ({ method: 'patch', url: `/trips/${op.tripId}`, data: stamped(op) }),
    apply: (trip, op) => ({ ...trip, ...op.changes, noteUpdatedBy: op.userId }),
    take: (trip, { note, notePrivate, noteUpdatedAt, noteUpdatedBy }) => ({
      ...trip,
      note,
      notePrivate,
      noteUpdatedAt,
      noteUpdatedBy,
    }),
    versionOf: (trip) => trip.noteUpdatedAt,
  },
  editDay: {
    request: (op) => ({ method: 'patch', url: `/days/${op.targetId}`, data: stamped(op) }),
    apply: (trip, op) => ({
      ...trip,
      days: trip.days.map((day) => (day.id === op.targetId ? { ...day, ...op.changes, updatedBy: op.userId } : day)),
    }),
    take: (trip, day) => ({ ...trip, days: replaceIn(trip.days, day) }),
  },
  addStop: {
    request: (op) => ({
      method: 'post',
      url: `/trips/${op.tripId}/stops`,
      data: { ...op.changes, id: op.targetId, updatedAt: op.madeAt },
    }),
    apply(trip, op) {
      if (findIn(trip.stops, op.targetId)) return trip;
      return placeStop(
        withPlace(trip, op.place),
        newStop({ ...op.changes, id: op.targetId, tripId: trip.id }, authorOf(op)),
        op.changes.orderIndex,
      );
    },
    take: takeStop,
  },
  editStop: {
    request: (op) => ({ method: 'patch', url: `/stops/${op.targetId}`, data: stamped(op) }),
    apply(trip, op) {
      const stop = findIn(trip.stops, op.targetId);
      if (!stop) return trip;
      // The version stays the server's, as the base of the next edit.
      const edited = { ...stop, ...stopEdits(stop, op.changes, authorOf(op)), updatedAt: stop.updatedAt };
      if (!isMove(op.changes)) return { ...withPlace(trip, op.place), stops: replaceIn(trip.stops, edited) };
      const { dayId, position } = moveTarget(stop, op.changes);
      return placeStop(withPlace(trip, op.place), { ...edited, dayId }, position);
    },
    take: takeStop,
  },
  deleteStop: {
    request: (op) => ({ method: 'delete', url: `/stops/${op.targetId}` }),
    apply: (trip, op) => ({ ...trip, stops: withoutStop(trip.stops, op.targetId) }),
    take: takeStop,
    // Neither sets the version, so the one in its reply may be another member's.
    keepsVersion: true,
  },
  restoreStop: {
    request: (op) => ({ method: 'post', url: `/stops/${op.targetId}/restore` }),
    apply: (trip, op) =>
      findIn(trip.stops, op.targetId) ? trip : placeStop(withPlace(trip, op.place), op.stop, op.stop.orderIndex),
    take: takeStop,
    keepsVersion: true,
  },
};

/** A trip as the server last sent it, with the edits that still wait. */
export const withOperations = (trip, ops) =>
  ops.reduce(
    (current, op) => (current || op.kind === 'createTrip' ? OPERATIONS[op.kind].apply(current, op) : current),
    trip,
  );
