import { LIMITS } from '../../../../domain/limits.js';
import { clip } from '../../../../domain/text.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { leftAfterSwap } from '../../../../domain/trips/swap.js';
import { i18n } from '../../i18n';
import { tripActions } from '../../sync';
import { toastWithUndo } from '../ui/Toast';

/** A stop's fields at a `place`, or at the `truckStop` that the place stands for, and the record that it links to. */
function stopAt({ place, truckStop }) {
  const fields = stopFieldsFromPlace(place);
  return truckStop ? [{ ...fields, placeId: null, truckStopId: truckStop.id }, { truckStop }] : [fields, { place }];
}

/** What the new stop takes from one that it replaces. The note says which venue it was about. */
const inherited = ({ activity, title, note }) => ({
  activity,
  note: note && clip(i18n.t('meals.noteAbout', { title, note }), LIMITS.note),
});

/** Another venue is another stop, so that no check, visit, link or photo passes to it. */
export async function swapMeal(trip, stop, venue, time = stop.time) {
  const [fields, linked] = stopAt(venue);
  const taken = { time, meal: stop.meal, ...(!leftAfterSwap(stop) && inherited(stop)) };
  const undo = await tripActions.swapStop(trip.id, stop.id, { ...fields, ...taken }, linked);
  toastWithUndo(i18n.t('meals.swapped', { name: fields.title }), undo);
}

/** `placement` has the new stop's `dayId`, and any of its `orderIndex`, `time` and `meal`. */
export async function addWithUndo(trip, venue, placement) {
  const [fields, linked] = stopAt(venue);
  const stopId = await tripActions.addStop(trip.id, { ...fields, ...placement }, linked);
  toastWithUndo(i18n.t('eatNow.added', { name: fields.title }), () => tripActions.deleteStop(trip.id, stopId));
}
