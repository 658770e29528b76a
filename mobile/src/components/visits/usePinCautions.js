import { useCallback } from 'react';
import { illMonthFor, isRuledOut } from '../../../../domain/places/visits.js';
import { useTripHours } from '../../api/meals';
import { useTraveller } from '../../api/visits';
import { useTranslation } from '../../i18n';
import { illnessText } from '../../i18n/stopTexts';

/**
 * A function that gives a map's pin its `caution`: a recent illness, or the user's "Never again". A pin has a `place`,
 * or the `placeId` of one of the trip's places, whose reports are in the trip's guide.
 */
export function usePinCautions(tripId) {
  const { t } = useTranslation();
  const traveller = useTraveller();
  const illMonths = useTripHours(tripId)?.illMonths;
  return useCallback(
    (pin) => {
      const place = pin.place ?? { id: pin.placeId };
      const month = illMonthFor(place, traveller) ?? illMonths?.[place.id];
      const caution = isRuledOut(place, traveller) ? t('visits.marked.never_again') : month && illnessText(month);
      return caution ? { ...pin, caution } : pin;
    },
    [t, traveller, illMonths],
  );
}
