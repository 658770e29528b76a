import { hasLocation } from '../../../../domain/geo/points.js';
import { spotOf } from '../../../../domain/meals/diningGuide.js';
import { positionNear } from '../../../../domain/meals/eatNow.js';
import { DINING_REACH_M, groceriesNear, planB } from '../../../../domain/meals/suggestions.js';
import { whereAt } from '../../../../domain/trips/dayCity.js';
import { withIdeaPlaces } from '../../../../domain/trips/ideas.js';
import { can } from '../../../../domain/trips/members.js';
import { isFoodStop } from '../../../../domain/trips/stopState.js';
import { useOpenAround } from '../../api/eatNow';
import { useDiningGuide } from '../../api/meals';
import { useTraveller } from '../../api/visits';
import { Loading, Notice, Stack, Text, toastError } from '..';
import { SearchMapsButton } from '../places/NoListings';
import { useMinute } from '../../hooks/useLocalTime';
import { usePosition } from '../../hooks/usePosition';
import { useTranslation } from '../../i18n';
import { distanceText, radiusText } from '../../i18n/format';
import { space } from '../../theme';
import { EatNowButton } from './EatNowButton';
import { addWithUndo, swapMeal } from './mealActions';
import { VenueButtons, VenueCheck } from './VenueCheck';
import { PlaceOption } from './PlaceOption';

const NoneNear = ({ stop }) => {
  const { t } = useTranslation();
  return (
    <Notice message={t('meals.noneKnown', { distance: radiusText(DINING_REACH_M / 1000) })}>
      <SearchMapsButton near={stop} small kind="card" style={{ alignSelf: 'flex-start' }} />
    </Notice>
  );
};

/** Places near a stop, or near the user when their `position` is given. */
function Options({ trip, stop, position, date, time, find, searchedSpots, actionFor, onDone }) {
  const { t } = useTranslation();
  const { data: guide, isFetching } = useDiningGuide(trip.id);
  const aroundUser = useOpenAround(position).data?.places ?? [];
  const traveller = useTraveller();
  if (!position && !hasLocation(stop)) return <Text variant="meta">{t('meals.stopHasNoLocation')}</Text>;

  const known = new Map([...(guide?.nearby ?? []), ...aroundUser].map((place) => [place.id, place]));
  const options = find(stop, withIdeaPlaces([...known.values()], trip, guide), date, traveller, position ?? stop);
  if (options.length === 0) {
    // "We know of none" is only true of a spot that the server has searched.
    if (hasLocation(stop) && guide?.covers[searchedSpots].includes(spotOf(stop))) return <NoneNear stop={stop} />;
    return isFetching ? <Loading /> : <Notice message={t('meals.noneKept')} />;
  }
  return options.map(({ place, distanceM }) => (
    <PlaceOption
      key={place.id}
      {...{ trip, place, date, time }}
      distance={t(position ? 'eatNow.fromYouDistance' : 'meals.away', { distance: distanceText(distanceM) })}
      action={can(trip.role, 'edit') ? actionFor(place) : undefined}
      onLeave={onDone}
    />
  ));
}

const Section = ({ title, ...options }) => (
  <Stack gap="sm" style={{ marginTop: space.sm }}>
    <Text variant="kicker">{title}</Text>
    <Options {...options} />
  </Stack>
);

const useIsToday = (trip, stop) => whereAt(trip, useMinute()).day?.id === stop.dayId;

export function PlanB(props) {
  const { t } = useTranslation();
  const { trip, stop, onDone } = props;
  const isToday = useIsToday(trip, stop);
  const { position } = usePosition({ enabled: isToday });
  const swapAction = (place) => ({
    title: t('meals.swap'),
    label: t('meals.swapFor', { name: place.name }),
    onPress() {
      onDone();
      swapMeal(trip, stop, { place }).catch(toastError);
    },
  });
  return (
    <Section
      {...props}
      title={t('meals.planB')}
      time={stop.time}
      position={isToday ? positionNear(stop, position) : null}
      find={planB}
      searchedSpots="mealSpots"
      actionFor={swapAction}
    />
  );
}

/** Shops near `stop`. Add puts one at `placement`, a `dayId` and `orderIndex`, unless that day has it already. */
export function Groceries({ placement, ...props }) {
  const { t } = useTranslation();
  const { trip, onDone } = props;
  const isAdded = (place) => trip.stops.some(({ dayId, placeId }) => dayId === placement.dayId && placeId === place.id);
  const addAction = (place) =>
    !isAdded(place) && {
      title: t('meals.add'),
      label: t('meals.addPlace', { name: place.name }),
      onPress() {
        onDone();
        // Buying bread at a bakery is not a meal.
        addWithUndo(trip, { place }, { ...placement, meal: null }).catch(toastError);
      },
    };
  return (
    <Section
      title={t('meals.groceries')}
      {...props}
      find={groceriesNear}
      searchedSpots="grocerySpots"
      actionFor={addAction}
    />
  );
}

/** What a food stop's sheet leads with: Call, the card, and on the day itself, Eat now. `onDone` closes the sheet. */
export function FoodStopButtons({ trip, stop, onDone }) {
  const isToday = useIsToday(trip, stop);
  return (
    <VenueButtons trip={trip} stop={stop} onDone={onDone}>
      {isToday && <EatNowButton kind="soft" tripId={trip.id} onLeave={onDone} />}
    </VenueButtons>
  );
}

/** What can wait until further down a stop's sheet: the questions for the venue, and a lodging's groceries. */
export function StopDining(props) {
  const { stop } = props;
  const isFood = isFoodStop(stop);
  return (
    <>
      {(isFood || stop.hasBreakfast || stop.checkedAt) && (
        <VenueCheck {...props}>{!isFood && <VenueButtons {...props} />}</VenueCheck>
      )}
      {stop.type === 'lodging' && (
        <Groceries {...props} placement={{ dayId: stop.dayId, orderIndex: stop.orderIndex + 1 }} />
      )}
    </>
  );
}
