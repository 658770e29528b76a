import { LIMITS } from '../../../../domain/limits.js';
import { isFoodType } from '../../../../domain/places.js';
import { stopFieldsFromPlace } from '../../../../domain/stops.js';
import { clip } from '../../../../domain/text.js';
import { toast, toastError } from '../../components';
import { t } from '../../i18n';
import { tripActions } from '../../sync';

/** Takes the meal off a stop, and gives the way back. A hotel or a park is there for more than the meal, so it stays. */
async function giveUp(trip, stop) {
  if (!isFoodType(stop.type)) {
    await tripActions.editStop(trip.id, stop.id, { activity: '', time: null });
    return () => tripActions.editStop(trip.id, stop.id, { activity: stop.activity, time: stop.time });
  }
  await tripActions.deleteStop(trip.id, stop.id);
  return () => tripActions.restoreStop(trip.id, stop, { place: trip.places[stop.placeId] });
}

/** Another venue is another stop, so that no check, visit or photo passes to it. The note says whom it was about. */
export async function swapMeal(trip, stop, place) {
  const { dayId, time, activity, title } = stop;
  const note = stop.note && clip(t('meals.noteAbout', { title, note: stop.note }), LIMITS.note);
  const fields = { ...stopFieldsFromPlace(place), dayId, orderIndex: stop.orderIndex + 1, time, activity, note };
  const addedId = await tripActions.addStop(trip.id, fields, { place });
  const takeBack = await giveUp(trip, stop);
  toast(t('meals.swapped', { name: place.name }), {
    title: t('common.undo'),
    onPress: () => tripActions.deleteStop(trip.id, addedId).then(takeBack).catch(toastError),
  });
}
