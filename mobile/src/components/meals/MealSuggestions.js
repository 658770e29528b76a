import { distanceM } from '../../../../domain/geo/points.js';
import { suggestMeals } from '../../../../domain/meals/suggestions.js';
import { cityOfDay } from '../../../../domain/trips/dayCity.js';
import { withIdeaPlaces } from '../../../../domain/trips/ideas.js';
import { can } from '../../../../domain/trips/members.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { useDiningGuide, useMealCandidates } from '../../api/meals';
import { useTraveller } from '../../api/visits';
import { LoadFailure, Loading, Meta, Notice, Text, toastError, toastWithUndo } from '..';
import { i18n, useTranslation } from '../../i18n';
import { clockText, distanceText } from '../../i18n/format';
import { tripActions } from '../../sync';
import { WifiOff } from '../../theme/icons';
import { NoPlaceKnown, PlaceOption } from './PlaceOption';

const NO_DETOUR_M = 50;

async function addMeal(trip, day, { meal, time, position }, place) {
  const fields = { ...stopFieldsFromPlace(place), dayId: day.id, time, meal, orderIndex: position };
  const { undo } = await tripActions.addToDay(trip.id, fields, { place });
  toastWithUndo(i18n.t('meals.added', { name: place.name, time: clockText(time) }), undo);
}

function distanceOf(option, isTravelling) {
  if (!isTravelling) return i18n.t('meals.away', { distance: distanceText(option.distanceM) });
  return option.detourM < NO_DETOUR_M
    ? i18n.t('meals.noDetour')
    : i18n.t('meals.detour', { distance: distanceText(option.detourM) });
}

/** Places for an empty meal: the server's, or with no connection those cached with the trip. */
export function MealSuggestions({ trip, day, stops, slot, onDone }) {
  const { t } = useTranslation();
  const candidates = useMealCandidates(slot, cityOfDay(trip, day.id).countryCode ?? undefined);
  const { data: guide } = useDiningGuide(trip.id);
  const traveller = useTraveller();
  if (!slot.from) return <Notice message={t('meals.noLocation')} />;
  if (!candidates.data && !candidates.error) return <Loading />;

  const options = suggestMeals(
    withIdeaPlaces(candidates.data ?? guide?.nearby ?? [], trip, guide),
    slot,
    stops,
    traveller,
  );
  if (options.length === 0) {
    if (candidates.data) return <NoPlaceKnown near={slot.from} onLeave={onDone} />;
    return <LoadFailure error={candidates.error} onRetry={candidates.refetch} />;
  }

  const isTravelling = distanceM(slot.from, slot.to) > 0;
  const addAction = (place) => ({
    title: t('meals.add'),
    label: t('meals.addPlace', { name: place.name }),
    onPress() {
      onDone();
      addMeal(trip, day, slot, place).catch(toastError);
    },
  });
  return (
    <>
      <Text variant="kicker">{t(isTravelling ? 'meals.suggestions' : 'meals.suggestionsNear')}</Text>
      {!candidates.data && <Meta icon={WifiOff}>{t('meals.fromKept')}</Meta>}
      {options.map((option) => (
        <PlaceOption
          key={option.place.id}
          trip={trip}
          place={option.place}
          distance={distanceOf(option, isTravelling)}
          date={slot.date}
          time={slot.time}
          action={can(trip.role, 'edit') ? addAction(option.place) : undefined}
          onLeave={onDone}
        />
      ))}
    </>
  );
}
