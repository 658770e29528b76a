// Which stops and photos go into a poster or a reel.
import { useState } from 'react';
import { homeOf, isMaskedInCase, shownStops } from '../../../../domain/community/masking.js';
import { useMasks } from '../../api/publishing';
import { toast } from '../../components';
import { useTranslation } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';

/** `shownStops`, by the owner's choices and this user's home. */
export function useShownStops(trip, { withDoubtful } = {}) {
  const home = homeOf(useUser() ?? {});
  const { data: masks = {}, isFetching } = useMasks(trip);
  const offline = useOffline();
  const masking = { masks, home, places: trip.places };
  return {
    shown: shownStops(trip, masking, { withDoubtful }),
    hasDoubtful: trip.role === 'owner' && trip.stops.some((stop) => isMaskedInCase(stop, masking)),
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
