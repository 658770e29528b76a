// Which stops and photos go into a poster or a reel.
import { useState } from 'react';
import { homeOf, isMasked, isMaskedInCase } from '../../../../domain/community/masking.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { useMasks } from '../../api/publishing';
import { toast } from '../../components';
import { useTranslation } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';

/** The stops that publishing would show, in order. `withDoubtful` adds those that it masks only as a precaution. */
export function useShownStops(trip, { withDoubtful } = {}) {
  const home = homeOf(useUser() ?? {});
  const { data: masks = {}, isFetching } = useMasks(trip);
  const offline = useOffline();
  const masking = { masks, home, places: trip.places };
  const stops = [...stopsByDay(trip.days, trip.stops).values()].flat();
  return {
    shown: stops.filter((stop) => !isMasked(stop, masking) || (withDoubtful && isMaskedInCase(stop, masking))),
    hasDoubtful: trip.role === 'owner' && stops.some((stop) => isMaskedInCase(stop, masking)),
    isChecking: isFetching && !offline,
  };
}

/** Up to `max` of the photos, in their own order. It starts with the first of `suggested`. */
export function usePhotoChoice(photos, max, suggested = photos) {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState(null);
  const chosen = pickedIds ? photos.filter(({ id }) => pickedIds.includes(id)) : suggested.slice(0, max);
  const chosenIds = chosen.map(({ id }) => id);
  function toggle({ id }) {
    if (chosenIds.includes(id)) setPickedIds(chosenIds.filter((other) => other !== id));
    else if (chosen.length < max) setPickedIds([...chosenIds, id]);
    else toast(t('media.reel.full'));
  }
  return { chosen, chosenIds, toggle };
}
