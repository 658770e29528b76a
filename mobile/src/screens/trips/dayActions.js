// Edits of a whole day. Each is a run of queued edits, worked out in full first so that a limit refuses all or none.
import { swapOfDays, unswapOfDays } from '../../../../domain/trips/daySwap.js';
import { duplicatesOfDay } from '../../../../domain/trips/duplicates.js';
import { toastWithUndo } from '../../components';
import { i18n } from '../../i18n';
import { newId } from '../../services/newId';
import { readTrip, tripActions } from '../../sync';

/** The trip as it now stands, with the two `days` and their numbers. A change of dates may have removed one. */
function readDays(tripId, dayIds) {
  const trip = readTrip(tripId);
  const indexes = dayIds.map((dayId) => trip?.days.findIndex(({ id }) => id === dayId) ?? -1);
  if (indexes.includes(-1)) throw new Error(i18n.t('duplicates.day.gone'));
  return { trip, days: indexes.map((i) => trip.days[i]), numbers: { from: indexes[0] + 1, to: indexes[1] + 1 } };
}

export async function duplicateDay(tripId, dayIds) {
  const { trip, days, numbers } = readDays(tripId, dayIds);
  const added = [];
  for (const fields of duplicatesOfDay(trip, ...days, newId)) added.push(await tripActions.addStop(tripId, fields));
  toastWithUndo(i18n.t('duplicates.day.duplicate.done', { ...numbers, count: added.length }), async () => {
    for (const stopId of added) await tripActions.deleteStop(tripId, stopId);
  });
}

async function queueSwap(trip, { moves, dayEdits }) {
  // The notes come from `trip`, so a poll that brings a newer one meanwhile must not count as having been read.
  for (const { dayId, changes, city } of dayEdits)
    await tripActions.editDay(trip.id, dayId, changes, { city, seen: trip.days.find(({ id }) => id === dayId) });
  for (const { stopId, changes } of moves) await tripActions.editStop(trip.id, stopId, changes);
}

export async function swapDays(tripId, dayIds) {
  const { trip: before, numbers } = readDays(tripId, dayIds);
  await queueSwap(before, swapOfDays(before, dayIds));
  toastWithUndo(i18n.t('duplicates.day.swap.done', numbers), async () => {
    const { trip } = readDays(tripId, dayIds);
    await queueSwap(trip, unswapOfDays(trip, dayIds, before));
  });
}
