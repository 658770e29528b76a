import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isShortWalk } from '../../../../domain/trips/travel.js';
import { Button, GlutenLevel, ListRow, Meta, Row, SafetyNotice, Sheet, toastError } from '../../components';
import { addWithUndo, swapMeal } from '../../components/meals/mealActions';
import { callVenue } from '../../components/meals/VenueCheck';
import { kindText } from '../../components/places/foodKind';
import { OpenLine } from '../../components/places/OpenLine';
import { VisitGist } from '../../components/places/VisitGist';
import { useTranslation } from '../../i18n';
import { openDirectionsTo } from '../../services/otherApps';
import { useDirectionsApp } from '../../store/directions';
import { CalendarPlus, Info, MapPin, Navigation, Phone, RefreshCw } from '../../theme/icons';

export const getDirections = ({ place, distanceM }) =>
  openDirectionsTo(useDirectionsApp.getState().app, place, isShortWalk(distanceM) ? 'walk' : 'drive').catch(toastError);

/** `meal` is from `mealNow`. Groceries are no meal, so they replace nothing. */
function PlanRow({ trip, meal: { day, time, meal, planned }, option, onDone }) {
  const { t } = useTranslation();
  const isMeal = option.place.type !== 'grocery';
  const startsAt = option.status.opensAt ?? time;
  const run = (action) => () => {
    onDone();
    action().catch(toastError);
  };
  if (isMeal && planned)
    return (
      <ListRow
        icon={RefreshCw}
        title={t(`eatNow.replace.${meal}`)}
        detail={t('eatNow.replaces', { title: planned.title })}
        onPress={run(() => swapMeal(trip, planned, option, startsAt))}
      />
    );
  return (
    <ListRow
      icon={CalendarPlus}
      title={t(`eatNow.add.${isMeal ? meal : 'snack'}`)}
      onPress={run(() => addWithUndo(trip, option, { dayId: day.id, time: startsAt, meal: isMeal ? meal : null }))}
    />
  );
}

/** One option of Eat now. With `meal`, it can go into the trip. */
export function ChoiceSheet({ option, distance, trip, meal, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, truckStop, status } = option;

  function showDetails() {
    onClose();
    if (truckStop) navigation.navigate('TruckStop', { truckStopId: truckStop.id });
    else navigation.navigate('Place', { placeId: place.id, tripId: trip?.id });
  }

  return (
    <Sheet kicker={`${kindText(place)} · ${distance}`} title={place.name} onClose={onClose}>
      <GlutenLevel place={place} />
      <OpenLine status={status} />
      <VisitGist place={place} />
      {place.address ? <Meta icon={MapPin}>{place.address}</Meta> : null}
      <Row wrap>
        <Button
          icon={Navigation}
          title={t('eatNow.directions')}
          onPress={() => getDirections(option)}
          style={styles.action}
        />
        {place.phone ? (
          <Button
            kind="soft"
            icon={Phone}
            title={t('meals.venue.call')}
            label={t('meals.venue.callPlace', { name: place.name })}
            onPress={() => callVenue(place.phone, onClose)}
            style={styles.action}
          />
        ) : null}
      </Row>
      {meal && <PlanRow trip={trip} meal={meal} option={option} onDone={onClose} />}
      <ListRow
        icon={Info}
        title={t(truckStop ? 'meals.truckDetails' : 'trips.stop.placeDetails')}
        onPress={showDetails}
      />
      <SafetyNotice />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 130 } });
