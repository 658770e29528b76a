import { LIMITS } from '../../../../domain/limits.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { clip } from '../../../../domain/text.js';
import { leftAfterSwap } from '../../../../domain/trips/swap.js';
import { toast, toastError } from '..';
import { i18n } from '../../i18n';
import { tripActions } from '../../sync';

/** What the new stop takes from one that it replaces. The note says which venue it was about. */
const inherited = ({ activity, title, note }) => ({
  activity,
  note: note && clip(i18n.t('meals.noteAbout', { title, note }), LIMITS.note),
});

/** Another venue is another stop, so that no check, visit, link or photo passes to it. */
export async function swapMeal(trip, stop, place) {
  const fields = {
    ...stopFieldsFromPlace(place),
    time: stop.time,
    meal: stop.meal,
    ...(!leftAfterSwap(stop) && inherited(stop)),
  };
  const undo = await tripActions.swapStop(trip.id, stop.id, fields, { place });
  toast(i18n.t('meals.swapped', { name: place.name }), {
    title: i18n.t('common.undo'),
    onPress: () => undo().catch(toastError),
  });
}
