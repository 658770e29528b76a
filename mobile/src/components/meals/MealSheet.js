import { isListedMeal, mealSlot } from '../../../../domain/meals/meals.js';
import { can } from '../../../../domain/trips/members.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { ListRow, SafetyNotice, Sheet, StopMarker, SwitchRow, toastError } from '..';
import { StopClaim } from '../trips/StopSummary';
import { StopWarning } from '../trips/StopWarning';
import { useTranslation } from '../../i18n';
import { clockText, shortDay } from '../../i18n/format';
import { tripActions } from '../../sync';
import { CookingPot } from '../../theme/icons';
import { GroceriesBefore, JourneyMeal, StayBreakfast } from './MealAway';
import { MealSuggestions } from './MealSuggestions';
import { PlanB } from './StopDining';

/** One meal of one day. `check` is its entry from `checkMeals`. */
export function MealSheet({ trip, day, stops, check: { meal, state, stop, stay, journey }, hours, onClose }) {
  const { t } = useTranslation();
  const slot = mealSlot(trip, day, meal);
  const shown = stop && stopState(trip, stop, hours);
  const time = state === 'gap' || journey ? slot.time : stop?.time;
  // A hotel's breakfast may have nothing safe, so other places stay on offer.
  const offersPlaces = state === 'gap' || (Boolean(stay) && state !== 'selfCatered');

  function setSelfCatered(isOn) {
    const selfCatered = [...day.selfCatered.filter((other) => other !== meal), ...(isOn ? [meal] : [])];
    tripActions.editDay(trip.id, day.id, { selfCatered }).catch(toastError);
  }

  return (
    <Sheet
      kicker={[shortDay(day.date), clockText(time)].filter(Boolean).join(' · ')}
      title={t(`meals.names.${meal}`)}
      onClose={onClose}
    >
      {stop && (
        <ListRow start={<StopMarker type={stop.type} />} title={stop.title}>
          <StopClaim state={shown} />
          <StopWarning state={shown} />
        </ListRow>
      )}
      {stay && <StayBreakfast stay={stay} />}
      {journey && <JourneyMeal trip={trip} journey={journey} />}
      {!isListedMeal(state) && (
        <SwitchRow
          icon={CookingPot}
          title={t('meals.selfCatered')}
          detail={t('meals.selfCateredDetail')}
          value={state === 'selfCatered'}
          onChange={setSelfCatered}
          disabled={!can(trip.role, 'edit')}
        />
      )}
      {journey && <GroceriesBefore trip={trip} journey={journey} onDone={onClose} />}
      {offersPlaces && <MealSuggestions trip={trip} day={day} stops={stops} slot={slot} onDone={onClose} />}
      {stop && <PlanB trip={trip} stop={stop} date={day.date} onDone={onClose} />}
      {(stop || journey || offersPlaces) && <SafetyNotice />}
    </Sheet>
  );
}
