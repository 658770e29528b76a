import { useState } from 'react';
import { toast } from '../../components';
import { useTranslation } from '../../i18n';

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
