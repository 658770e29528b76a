// Each kind of queued edit: the request that sends it, how it shows before the server has it,
// and how the server's reply is taken in. Applying one twice does no more than applying it once.
import { datesOf } from '../../../domain/dates.js';
import { dateOfDay, newDay } from '../../../domain/trips/days.js';
import { inIdeaOrder, isIdea, nextIdeaIndex, withHeart } from '../../../domain/trips/ideas.js';
import { withoutStop, withStopPlaced } from '../../../domain/trips/ordering.js';
import { datedChanges, movedDates } from '../../../domain/trips/schedule.js';
import { withCityZones, withZones } from '../../../domain/trips/stopZones.js';
import { isMove, moveTarget, newStop, stopEdits } from '../../../domain/trips/stops.js';
import { dayEdits, pick } from '../../../domain/trips/merging.js';
import { leftAfterSwap, replacementOf, untouchedSince } from '../../../domain/trips/swap.js';
import { stopIn } from './actions.js';

const findIn = (records, id) => records.find((record) => record.id === id);
const replaceIn = (records, changed) => records.map((record) => (record.id === changed.id ? changed : record));
const authorOf = (op) => ({ userId: op.userId, at: op.madeAt });
const stamped = (op) => ({ ...op.changes, updatedAt: op.madeAt, baseUpdatedAt: op.baseUpdatedAt, seen: op.seen });

const LINKED_LISTS = { place: 'places', event: 'events', truckStop: 'truckStops' };

/** Adds the place, event or truck that an edit links to, so that its claim shows before the server answers. */
const withLinked = (trip, op) =>
  Object.entries(LINKED_LISTS).reduce(
    (shown, [name, list]) =>
      op[name] && !shown[list]?.[op[name].id]
        ? { ...shown, [list]: { ...shown[list], [op[name].id]: op[name] } }
        : shown,
    trip,
  );

const landingDay = (trip, dayId) => findIn(trip.days, dayId) ?? trip.days.at(-1);

const withoutStopIn = (trip, stopId) =>
  findIn(trip.ideas, stopId)
    ? { ...trip, ideas: trip.ideas.filter(({ id }) => id !== stopId) }
    : { ...trip, stops: withoutStop(trip.stops, stopId) };

const withIdeas = (trip, ideas) => ({ ...trip, ideas: [...trip.ideas, ...ideas].sort(inIdeaOrder) });

/** Puts a stop on its day, or an idea among the ideas, from wherever it was. */
function placeStop(trip, stop, position) {
  const rest = withoutStopIn(trip, stop.id);
  if (isIdea(stop))
    return withIdeas(rest, [{ hearts: [], ...stop, orderIndex: position ?? nextIdeaIndex(rest.ideas) }]);
  const dayId = landingDay(trip, stop.dayId).id;
  return {
    ...rest,
    stops: withStopPlaced(rest.stops, { ...stop, dayId }, dayId === stop.dayId ? position : undefined),
  };
}

// The server leaves hearts off a stop. They stay here, to show if it goes back to the ideas with no signal.
const heartsKept = (trip, { id }) => pick(stopIn(trip, id) ?? {}, ['hearts']);

/**
 * A reply's position counts stops that this copy may lack, and the next poll puts right only those that changed.
 * So a stop that the write left as it was stays where it is.
 */
function positionOf(trip, stop) {
  const known = stopIn(trip, stop.id);
  return (known?.updatedAt === stop.updatedAt && known.dayId === stop.dayId ? known : stop).orderIndex;
}

const takeStop = (trip, stop, op) =>
  stop.deletedAt
    ? withoutStopIn(trip, stop.id)
    : placeStop(withLinked(trip, op), { ...heartsKept(trip, stop), ...stop }, positionOf(trip, stop));

/** Adds those of an edit's ideas that the trip does not have. `made(fields, i)` gives each. */
function withNewIdeas(trip, op, made) {
  const known = new Set([...trip.stops, ...trip.ideas].map(({ id }) => id));
  const fresh = op.ideas.filter(({ fields }) => !known.has(fields.id));
  const ideas = fresh.flatMap(({ fields }, i) => made(fields, i) ?? []);
  return fresh.length === 0 ? trip : withIdeas(fresh.reduce(withLinked, trip), ideas);
}

function withNewStop(trip, op, fields) {
  if (stopIn(trip, op.targetId)) return trip;
  const stop = newStop({ ...fields, id: op.targetId, tripId: trip.id }, authorOf(op));
  const dated = { ...stop, ...movedDates(stop, op.dayDate, landingDay(trip, stop.dayId).date) };
  return placeStop(withLinked(trip, op), withZones(trip, dated, op.zones), fields.orderIndex);
}

const withStopBack = (trip, op, stop) =>
  stopIn(trip, stop.id) ? trip : placeStop(withLinked(trip, op), stop, stop.orderIndex);

function withStopChanged(trip, stop, changes) {
  const list = isIdea(stop) ? 'ideas' : 'stops';
  return { ...trip, [list]: replaceIn(trip[list], { ...stop, ...changes }) };
}

function withHearts(trip, id, heartsFrom) {
  const idea = findIn(trip.ideas, id);
  return idea ? withStopChanged(trip, idea, { hearts: heartsFrom(idea.hearts) }) : trip;
}

const namedCity = ({ changes, city }) => 'cityId' in changes && { city: (changes.cityId && city) ?? null };

const withoutCollision = (trip, op) => ({
  ...trip,
  collisions: trip.collisions?.filter(({ id }) => id !== op.targetId),
});

function draftTrip(op) {
  const { changes, destination, dayCities, displayName, userId, madeAt } = op;
  const { dayIds, dayCityIds, ...fields } = changes;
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
    days: datesOf(fields).map((date, i) => ({
      ...newDay({ id: dayIds[i], tripId: fields.id, date }, authorOf(op)),
      cityId: dayCityIds?.[i] ?? null,
      city: dayCities?.[i] ?? null,
    })),
    stops: [],
    ideas: [],
    places: {},
    photos: [],
    collisions: [],
    members: [{ id: userId, userId, displayName, role: 'owner', state: 'active' }],
  };
}

export const OPERATIONS = {
  createTrip: {
    request: (op) => ({ method: 'post', url: '/trips', data: op.changes }),
    apply: (trip, op) => trip ?? draftTrip(op),
    take: (trip, created) => trip ?? created,
    alsoMade: (trip) => trip.days,
    versionOf: (trip) => trip.noteUpdatedAt,
  },
  editTripNote: {
    request: (op) => ({ method: 'patch', url: `/trips/${op.tripId}`, data: stamped(op) }),
    apply: (trip, op) => ({ ...trip, ...op.changes, noteUpdatedBy: op.userId }),
    take: (trip, { note, notePrivate, travelMode, noteUpdatedAt, noteUpdatedBy }) => ({
      ...trip,
      note,
      notePrivate,
      travelMode,
      noteUpdatedAt,
      noteUpdatedBy,
    }),
    versionOf: (trip) => trip.noteUpdatedAt,
  },
  editDay: {
    request: (op) => ({ method: 'patch', url: `/days/${op.targetId}`, data: stamped(op) }),
    apply: (trip, op) =>
      withCityZones({
        ...trip,
        days: trip.days.map((day) =>
          day.id === op.targetId
            ? { ...day, ...dayEdits(day, op.changes, op.seen), ...namedCity(op), updatedBy: op.userId }
            : day,
        ),
      }),
    take: (trip, day) => withCityZones({ ...trip, days: replaceIn(trip.days, day) }),
  },
  addStop: {
    request: (op) => ({
      method: 'post',
      url: `/trips/${op.tripId}/stops`,
      data: { ...op.changes, id: op.targetId, updatedAt: op.madeAt, dayDate: op.dayDate, copyOf: op.copyOf },
    }),
    apply: (trip, op) => withNewStop(trip, op, op.changes),
    take: takeStop,
  },
  editStop: {
    request: (op) => ({ method: 'patch', url: `/stops/${op.targetId}`, data: { ...stamped(op), dayDate: op.dayDate } }),
    apply(trip, op) {
      const stop = stopIn(trip, op.targetId);
      if (!stop) return trip;
      const { dayId, position } = moveTarget(stop, op.changes);
      const from = isIdea(stop) ? stop.lastDate : dateOfDay(trip, stop.dayId);
      const dates = { from, to: dayId ? landingDay(trip, dayId).date : from, dayDate: op.dayDate };
      const edits = datedChanges(stop, stopEdits(stop, op.changes, authorOf(op)), dates);
      // The version stays the server's, as the base of the next edit.
      const edited = withZones(trip, { ...stop, ...edits, dayId, updatedAt: stop.updatedAt }, op.zones);
      if (!isMove(op.changes)) return withStopChanged(withLinked(trip, op), edited);
      return placeStop(withLinked(trip, op), dayId ? edited : { ...edited, lastDate: from }, position);
    },
    take: takeStop,
  },
  deleteStop: {
    request: (op) => ({ method: 'delete', url: `/stops/${op.targetId}`, data: { seen: op.seen } }),
    apply: (trip, op) => withoutStopIn(trip, op.targetId),
    take: takeStop,
    // Neither this nor restoring sets the version, so the one in the reply may be another member's.
    keepsVersion: true,
  },
  restoreStop: {
    request: (op) => ({ method: 'post', url: `/stops/${op.targetId}/restore` }),
    apply: (trip, op) => withStopBack(trip, op, op.stop),
    take: takeStop,
    keepsVersion: true,
  },
  // The target of a swap and of its Undo is the new stop, and `stop` is the old one.
  swapStop: {
    request: (op) => ({
      method: 'post',
      url: `/stops/${op.stop.id}/swap`,
      data: { ...op.changes, id: op.targetId, updatedAt: op.madeAt, seen: op.seen },
    }),
    apply(trip, op) {
      const stop = stopIn(trip, op.stop.id);
      if (!stop || stopIn(trip, op.targetId)) return trip;
      const left = leftAfterSwap(stop);
      const rest = left ? withStopChanged(trip, stop, left) : withoutStopIn(trip, stop.id);
      return withNewStop(rest, op, replacementOf(stop, op.changes));
    },
    take: (trip, { original, replacement }, op) => takeStop(takeStop(trip, original, op), replacement, op),
    versionOf: ({ replacement }) => replacement.updatedAt,
  },
  unswapStop: {
    request: (op) => ({ method: 'post', url: `/stops/${op.targetId}/unswap`, data: { seen: op.seen } }),
    apply(trip, op) {
      if (!stopIn(trip, op.targetId)) return trip;
      const rest = withoutStopIn(trip, op.targetId);
      if (!op.taken) return withStopBack(rest, op, op.stop);
      const stop = stopIn(rest, op.stop.id);
      return stop ? withStopChanged(rest, stop, untouchedSince(stop, op.taken)) : rest;
    },
    take: (trip, { original, replacement }, op) => takeStop(takeStop(trip, replacement, op), original, op),
    keepsVersion: true,
  },
  addIdeas: {
    request: (op) => ({
      method: 'post',
      url: `/trips/${op.tripId}/ideas/batch`,
      data: { ideas: op.ideas.map(({ fields }) => fields), updatedAt: op.madeAt },
    }),
    apply(trip, op) {
      const [first, blank] = [nextIdeaIndex(trip.ideas), { tripId: trip.id, dayId: null, lastDate: null, hearts: [] }];
      return withNewIdeas(trip, op, (fields, i) =>
        newStop({ ...fields, ...blank, orderIndex: first + i }, authorOf(op)),
      );
    },
    // The server leaves out any that a companion has added meanwhile, and names theirs in `sameAs`.
    take: (trip, { items }, op) => withNewIdeas(trip, op, ({ id }) => findIn(items, id)),
    alsoMade: ({ items }, op) => items.filter(({ id }) => op.ideas.some(({ fields }) => fields.id === id)),
  },
  heartIdea: {
    request: (op) => ({ method: op.isHearted ? 'put' : 'delete', url: `/ideas/${op.targetId}/heart` }),
    apply: (trip, op) => withHearts(trip, op.targetId, (hearts) => withHeart(hearts, op.userId, op.isHearted)),
    take: (trip, { id, hearts }) => withHearts(trip, id, () => hearts),
    keepsVersion: true,
  },
  dismissCollision: {
    request: (op) => ({ method: 'delete', url: `/trips/${op.tripId}/collisions/${op.targetId}` }),
    apply: withoutCollision,
    take: (trip, _reply, op) => withoutCollision(trip, op),
    keepsVersion: true,
  },
};

/** False for an operation that changes nothing of the plan, which nobody needs to count or be warned about. */
export const isEdit = (op) => op.kind !== 'dismissCollision' && op.kind !== 'heartIdea';

/** A trip as the server last sent it, with the edits that still wait. */
export const withOperations = (trip, ops) =>
  ops.reduce(
    (current, op) => (current || op.kind === 'createTrip' ? OPERATIONS[op.kind].apply(current, op) : current),
    trip,
  );
