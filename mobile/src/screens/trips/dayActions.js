import { planOfDay } from '../../../../domain/trips/duplicates.js';
import { toastWithUndo } from '../../components';
import { i18n } from '../../i18n';
import { readTrip, tripActions } from '../../sync';

function numbersOf(tripId, dayIds) {
  const [from, to] = dayIds.map((dayId) => readTrip(tripId).days.findIndex(({ id }) => id === dayId) + 1);
  return { from, to };
}

export async function duplicateDay(tripId, dayIds) {
  const undo = await tripActions.duplicateDay(tripId, dayIds);
  const count = planOfDay(readTrip(tripId), dayIds[0]).length;
  toastWithUndo(i18n.t('duplicates.day.duplicate.done', { ...numbersOf(tripId, dayIds), count }), undo);
}

export async function swapDays(tripId, dayIds) {
  const undo = await tripActions.swapDays(tripId, dayIds);
  toastWithUndo(i18n.t('duplicates.day.swap.done', numbersOf(tripId, dayIds)), undo);
}
