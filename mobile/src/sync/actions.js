import { mealInTrip } from '../../../domain/meals/guess.js';
import { dateOfDay } from '../../../domain/trips/days.js';
import { ideaLimitProblem } from '../../../domain/trips/ideas.js';
import { holdsDates } from '../../../domain/trips/schedule.js';
import { moveTarget, stopLimitProblem } from '../../../domain/trips/stops.js';
import { seenFor, textsOf } from '../../../domain/trips/merging.js';
import { seenFields } from '../../../domain/trips/stopSource.js';
import { leftAfterSwap, takenBySwap } from '../../../domain/trips/swap.js';

export const refusal = (code) => Object.assign(new Error(code), { code });

/** A stop or an idea. */
export const stopIn = (trip, stopId) =>
  trip?.stops.find(({ id }) => id === stopId) ?? trip?.ideas.find(({ id }) => id === stopId);

/** A stop, a day, or for the trip's own id its note and travel mode, each with `updatedAt` and `updatedBy`. */
export function findRecord(trip, id) {
  if (trip?.id !== id) return stopIn(trip, id) ?? trip?.days.find((day) => day.id === id);
  const { note, notePrivate, travelMode, noteUpdatedAt: updatedAt, noteUpdatedBy: updatedBy } = trip;
  return { id, note, notePrivate, travelMode, updatedAt, updatedBy };
}

/** The kind of edit that changes the record with this id. */
export function editKindFor(trip, id) {
  if (id === trip.id) return 'editTripNote';
  return trip.days.some((day) => day.id === id) ? 'editDay' : 'editStop';
}

function requireRoom(trip, dayId, { adding }) {
  const problem =
    dayId === null
      ? ideaLimitProblem(trip.ideas.length + 1)
      : stopLimitProblem({
          dayCount: trip.stops.filter((stop) => stop.dayId === dayId).length,
          tripCount: adding ? trip.stops.length : 0,
        });
  if (problem) throw new Error(problem);
}

/** A check-out or arrival goes with the date of its stop's day, which may change while the edit waits. */
const dayDateFor = (trip, dayId, changes) => (trip && holdsDates(changes) ? dateOfDay(trip, dayId) : undefined);

/**
 * The edits that can be queued. `edit(kind, tripId, targetId, details)` saves one; `details` gets the trip as it then
 * stands. `linked` is the `{ place, event, truckStop }` that a stop links to, with any `zones` for
 * `withZones`. A form gives `seen`, the record as
 * its user last read it, which polls may have overtaken.
 */
export function editActions({ edit, newId, userId }) {
  function basisOf(trip, targetId, changes, seen) {
    const current = findRecord(trip, targetId);
    const read = seen ?? current;
    // If only the user has written since the form opened, they have seen the current version.
    const baseUpdatedAt = (current?.updatedBy === userId ? current : read)?.updatedAt;
    return { changes, baseUpdatedAt, seen: read && seenFor(read, changes) };
  }

  const removalOf = (stop) => ({ title: stop?.title, seen: stop && textsOf(stop) });

  return {
    /** `dayCities` has the city, or null, for each of `fields.dayCityIds`. */
    createTrip(fields, { dayCount, destination, dayCities, displayName }) {
      const id = newId();
      return edit('createTrip', id, id, () => ({
        changes: { ...fields, id, dayIds: Array.from({ length: dayCount }, () => newId()) },
        destination,
        dayCities,
        displayName,
      }));
    },
    editTripNote: (tripId, changes, { seen } = {}) =>
      edit('editTripNote', tripId, tripId, (trip) => basisOf(trip, tripId, changes, seen)),
    /** A change of `cityId` gives its `city` too, to show until the server answers. */
    editDay: (tripId, dayId, changes, { seen, city } = {}) =>
      edit('editDay', tripId, dayId, (trip) => ({
        city,
        ...basisOf(trip, dayId, changes, seen),
        date: (findRecord(trip, dayId) ?? seen)?.date,
      })),
    addStop: (tripId, fields, linked = {}) =>
      edit('addStop', tripId, newId(), (trip) => {
        if (trip) requireRoom(trip, fields.dayId, { adding: true });
        const changes = trip ? { ...fields, meal: mealInTrip(trip, fields, linked.place) } : fields;
        const dayDate = dayDateFor(trip, fields.dayId, fields);
        return { ...linked, changes: { ...changes, ...seenFields(linked) }, dayDate, title: fields.title };
      }),
    editStop: (tripId, stopId, changes, { seen, ...linked } = {}) =>
      edit('editStop', tripId, stopId, (trip) => {
        const stop = stopIn(trip, stopId);
        const { dayId } = moveTarget(stop ?? {}, changes);
        if (stop && dayId !== stop.dayId) requireRoom(trip, dayId, { adding: !stop.dayId });
        const dayDate = dayDateFor(trip, dayId, changes);
        return { ...linked, ...basisOf(trip, stopId, changes, seen), dayDate, title: (stop ?? seen)?.title };
      }),
    deleteStop: (tripId, stopId) => edit('deleteStop', tripId, stopId, (trip) => removalOf(stopIn(trip, stopId))),
    restoreStop: (tripId, stop, linked = {}) =>
      edit('restoreStop', tripId, stop.id, () => ({ ...linked, stop, title: stop.title })),

    /** Moves a stop's meal to a new stop with these fields. Gives a function that undoes it. */
    async swapStop(tripId, stopId, fields, linked = {}) {
      let undoing;
      const id = await edit('swapStop', tripId, newId(), (trip) => {
        const stop = stopIn(trip, stopId);
        if (!stop) throw refusal('stop_gone');
        if (leftAfterSwap(stop)) requireRoom(trip, stop.dayId, { adding: true });
        undoing = { stop, taken: takenBySwap(stop), place: trip.places[stop.placeId] };
        return { ...linked, ...removalOf(stop), stop, changes: { meal: stop.meal, ...fields, ...seenFields(linked) } };
      });
      return () =>
        edit('unswapStop', tripId, id, (trip) => ({ ...undoing, ...removalOf(stopIn(trip, id)), title: fields.title }));
    },
  };
}
