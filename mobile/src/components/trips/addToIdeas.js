import { i18n } from '../../i18n';
import { openTrip } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { toast } from '../ui/Toast';

/** Adds to a trip's ideas from outside the trip, and says so with a way to go there. `title` names what was added. */
export async function addToIdeas(tripId, ideas, title) {
  const ids = await tripActions.addIdeas(tripId, ideas);
  toast(i18n.t(ids.length > 0 ? 'ideas.added' : 'ideas.already', { title }), {
    title: i18n.t('trips.addTo.open'),
    onPress: () => openTrip(tripId, ids.length > 0 ? { view: 'ideas' } : {}),
  });
}
