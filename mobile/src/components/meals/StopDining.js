import { isFoodStop } from '../../../../domain/trips/stopState.js';
import { spotOf } from '../../../../domain/meals/diningGuide.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { DINING_REACH_M, groceriesNear, planB } from '../../../../domain/meals/suggestions.js';
import { can } from '../../../../domain/trips/members.js';
import { LIMITS } from '../../../../domain/limits.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { clip } from '../../../../domain/text.js';
import { leftAfterSwap } from '../../../../domain/trips/swap.js';
import { useDiningGuide } from '../../api/meals';
import { useTraveller } from '../../api/visits';
import { Loading, Notice, Stack, Text, toastError, toastWithUndo } from '..';
import { SearchMapsButton } from '../places/NoListings';
import { i18n, useTranslation } from '../../i18n';
import { distanceText } from '../../i18n/format';
import { space } from '../../theme';
import { tripActions } from '../../sync';
import { VenueCheck } from './VenueCheck';
import { PlaceOption } from './PlaceOption';

/** What the new stop takes from one that it replaces. The note says which venue it was about. */
const inherited = ({ activity, title, note }) => ({
  activity,
  note: note && clip(i18n.t('meals.noteAbout', { title, note }), LIMITS.note),
});

/** Another venue is another stop, so that no check, visit, link or photo passes to it. */
async function swapMeal(trip, stop, place) {
  const fields = {
    ...stopFieldsFromPlace(place),
    time: stop.time,
    meal: stop.meal,
    ...(!leftAfterSwap(stop) && inherited(stop)),
  };
  const undo = await tripActions.swapStop(trip.id, stop.id, fields, { place });
  toastWithUndo(i18n.t('meals.swapped', { name: place.name }), undo);
}

const NoneNear = ({ stop }) => {
  const { t } = useTranslation();
  return (
    <Notice message={t('meals.noneKnown', { distance: t('common.kilometres', { value: DINING_REACH_M / 1000 }) })}>
      <SearchMapsButton near={stop} small kind="card" style={{ alignSelf: 'flex-start' }} />
    </Notice>
  );
};

function Options({ trip, stop, date, time, find, searchedSpots, actionFor, onDone }) {
  const { t } = useTranslation();
  const { data: guide, isFetching } = useDiningGuide(trip.id);
  const traveller = useTraveller();
  if (!hasLocation(stop)) return <Text variant="meta">{t('meals.stopHasNoLocation')}</Text>;

  const options = guide ? find(stop, guide.nearby, date, traveller) : [];
  if (options.length === 0) {
    // "We know of none" is only true of a spot that the server has searched.
    if (guide?.covers[searchedSpots].includes(spotOf(stop))) return <NoneNear stop={stop} />;
    return isFetching ? <Loading /> : <Notice message={t('meals.noneKept')} />;
  }
  return options.map(({ place, distanceM }) => (
    <PlaceOption
      key={place.id}
      {...{ trip, place, date, time }}
      distance={t('meals.away', { distance: distanceText(distanceM) })}
      action={actionFor?.(place)}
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

export function PlanB(props) {
  const { t } = useTranslation();
  const { trip, stop, onDone } = props;
  const swapAction = (place) => ({
    title: t('meals.swap'),
    label: t('meals.swapFor', { name: place.name }),
    onPress() {
      onDone();
      swapMeal(trip, stop, place).catch(toastError);
    },
  });
  return (
    <Section
      {...props}
      title={t('meals.planB')}
      time={stop.time}
      find={planB}
      searchedSpots="mealSpots"
      actionFor={can(trip.role, 'edit') ? swapAction : undefined}
    />
  );
}

export const Groceries = (props) => {
  const { t } = useTranslation();
  return <Section title={t('meals.groceries')} {...props} find={groceriesNear} searchedSpots="grocerySpots" />;
};

/** The food part of a stop's sheet: checking with the venue, other places nearby and groceries. `onDone` closes the stop's sheet. */
export function StopDining(props) {
  const isFood = isFoodStop(props.stop);
  return (
    <>
      {(isFood || props.stop.hasBreakfast || props.stop.checkedAt) && <VenueCheck {...props} />}
      {isFood && <PlanB {...props} />}
      {props.stop.type === 'lodging' && <Groceries {...props} />}
    </>
  );
}
