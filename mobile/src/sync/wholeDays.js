import { swapOfDays, unswapOfDays } from '../../../domain/trips/daySwap.js';
import { duplicatesOfDay } from '../../../domain/trips/duplicates.js';

/**
 * Edits of whole days. Each is a run of ordinary `edits`, worked out in full first so that a limit refuses all of
 * them or none. Each takes two days' ids, and gives a function that undoes it.
 */
export function wholeDayActions({ edits, viewOf, newId }) {
  /** The trip as it now stands, and the two days. A change of dates may have removed one. */
  function read(tripId, dayIds) {
    const trip = viewOf(tripId);
    const days = dayIds.map((dayId) => trip?.days.find(({ id }) => id === dayId));
    if (!days.every(Boolean)) throw Object.assign(new Error('The day is gone.'), { code: 'day_gone' });
    return { trip, days };
  }

  async function queueSwap(tripId, { moves, dayEdits }) {
    for (const { dayId, changes, ...basis } of dayEdits) await edits.editDay(tripId, dayId, changes, basis);
    for (const { stopId, changes } of moves) await edits.editStop(tripId, stopId, changes);
  }

  return {
    async duplicateDay(tripId, dayIds) {
      const { trip, days } = read(tripId, dayIds);
      const added = [];
      for (const { copyOf, ...fields } of duplicatesOfDay(trip, ...days, newId))
        added.push(await edits.addStop(tripId, fields, { copyOf }));
      return async () => {
        for (const stopId of added) await edits.deleteStop(tripId, stopId);
      };
    },
    async swapDays(tripId, dayIds) {
      const { trip: before } = read(tripId, dayIds);
      await queueSwap(tripId, swapOfDays(before, dayIds));
      return async () => {
        const { trip } = read(tripId, dayIds);
        await queueSwap(tripId, unswapOfDays(trip, dayIds, before));
      };
    },
  };
}
