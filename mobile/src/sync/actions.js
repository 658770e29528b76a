import { stopLimitProblem } from '../../../domain/stops.js';

const stopIn = (trip, stopId) => trip?.stops.find((stop) => stop.id === stopId);

function requireRoom(trip, dayId, { adding }) {
  const problem = stopLimitProblem({
    dayCount: trip.stops.filter((stop) => stop.dayId === dayId).length,
    tripCount: adding ? trip.stops.length : 0,
  });
  if (problem) throw new Error(problem);
}

/** The edits that can be queued. `edit(kind, tripId, targetId, details)` saves one; `details` gets the trip as it then stands. */
export function editActions({ edit, newId, userId }) {
  // A form gives the version that it opened with. If only the user has written since, they have seen the current one.
  const baseOf = (given, current, author) => (author === userId ? current : (given ?? current));

  return {
    createTrip(fields, { dayCount, destination, displayName }) {
      const id = newId();
      return edit('createTrip', id, id, () => ({
        changes: { ...fields, id, dayIds: Array.from({ length: dayCount }, () => newId()) },
        destination,
        displayName,
      }));
    },
    editTripNote: (tripId, changes, { baseUpdatedAt } = {}) =>
      edit('editTripNote', tripId, tripId, (trip) => ({
        changes,
        baseUpdatedAt: baseOf(baseUpdatedAt, trip?.noteUpdatedAt, trip?.noteUpdatedBy),
      })),
    editDay: (tripId, dayId, changes, { baseUpdatedAt } = {}) =>
      edit('editDay', tripId, dayId, (trip) => {
        const day = trip?.days.find(({ id }) => id === dayId);
        return { changes, baseUpdatedAt: baseOf(baseUpdatedAt, day?.updatedAt, day?.updatedBy) };
      }),
    addStop: (tripId, changes, { place } = {}) =>
      edit('addStop', tripId, newId(), (trip) => {
        if (trip) requireRoom(trip, changes.dayId, { adding: true });
        return { changes, place, title: changes.title };
      }),
    editStop: (tripId, stopId, changes, { place, title, baseUpdatedAt } = {}) =>
      edit('editStop', tripId, stopId, (trip) => {
        const stop = stopIn(trip, stopId);
        if (stop && changes.dayId && changes.dayId !== stop.dayId) requireRoom(trip, changes.dayId, { adding: false });
        const base = baseOf(baseUpdatedAt, stop?.updatedAt, stop?.updatedBy);
        return { changes, place, title: stop?.title ?? title, baseUpdatedAt: base };
      }),
    deleteStop: (tripId, stopId) =>
      edit('deleteStop', tripId, stopId, (trip) => ({ title: stopIn(trip, stopId)?.title })),
    restoreStop: (tripId, stop, { place } = {}) =>
      edit('restoreStop', tripId, stop.id, () => ({ stop, place, title: stop.title })),
  };
}
