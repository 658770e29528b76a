import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CORRIDOR_M, isLongDrive } from '../../../../domain/meals/longDrives.js';
import { cityOfDay } from '../../../../domain/trips/dayCity.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { can } from '../../../../domain/trips/members.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { Button, LoadFailure, Loading, Meta, Notice, SafetyNotice, Sheet, Text, toastError, toastWithUndo } from '..';
import { isRuledOut } from '../../../../domain/places/visits.js';
import { useTraveller } from '../../api/visits';
import { useDriveFood } from '../../api/longDrives';
import { i18n, useTranslation } from '../../i18n';
import { distanceText, longDistanceText } from '../../i18n/format';
import { space } from '../../theme';
import { TriangleAlert, Utensils, WifiOff } from '../../theme/icons';
import { tripActions, useCachedTrip } from '../../sync';
import { PlaceOption } from './PlaceOption';

const NO_DETOUR_M = 100;
const AT_START_M = 1000;
// A shorter stretch is soon driven, so it is stated without a warning.
const PACK_FOOD_M = 60_000;

/** Before the stop that the leg leads to, or last on the day for the way back to its stay. */
function positionOn(trip, leg) {
  const next = trip.stops.find(({ id }) => id === leg.id);
  if (next) return { dayId: next.dayId, orderIndex: next.orderIndex };
  return { dayId: leg.dayId, orderIndex: stopsOfDay(trip.stops, leg.dayId).length };
}

async function addOnTheWay(trip, leg, place) {
  const fields = { ...stopFieldsFromPlace(place), ...positionOn(trip, leg) };
  const stopId = await tripActions.addStop(trip.id, fields, { place });
  toastWithUndo(i18n.t('longDrives.added', { name: place.name }), () => tripActions.deleteStop(trip.id, stopId));
}

/** The line that was sent cuts the road's corners, so its distances are stretched to the road's own length. */
const drivenText = ({ roadM, lengthM }, metres) => longDistanceText(roadM ? (metres * roadM) / lengthM : metres);

function whereText(food, { alongM, detourM }) {
  const along = i18n.t(alongM < AT_START_M ? 'longDrives.atStart' : 'longDrives.along', {
    distance: drivenText(food, alongM),
  });
  const detour = i18n.t(detourM < NO_DETOUR_M ? 'meals.noDetour' : 'meals.detour', { distance: distanceText(detourM) });
  return `${along} · ${detour}`;
}

function LongestGap({ food, leg }) {
  const { t } = useTranslation();
  const { fromM, toM } = food.longestGap;
  const warning = { tone: 'warning', icon: TriangleAlert };
  if (food.items.length === 0)
    return <Notice {...warning} title={t('longDrives.noneTitle')} message={t('longDrives.none')} />;

  const nameAt = (metres) => food.items.find(({ alongM }) => alongM === metres)?.place.name;
  const ends = { from: nameAt(fromM) ?? leg.from.title, to: nameAt(toM) ?? leg.to.title };
  const isLong = toM - fromM >= PACK_FOOD_M;
  return (
    <Notice
      {...(isLong && warning)}
      title={t('longDrives.gapTitle', { length: drivenText(food, toM - fromM), context: !food.roadM && 'straight' })}
      message={[t('longDrives.gap', ends), isLong && t('longDrives.pack')].filter(Boolean).join(' ')}
    />
  );
}

function PlacesAlong({ trip, leg, onDone }) {
  const { t } = useTranslation();
  const { dayId } = positionOn(trip, leg);
  const date = dateOfDay(trip, dayId);
  const countryCode = cityOfDay(trip, dayId).countryCode ?? undefined;
  const { data: food, error, refetch } = useDriveFood(trip.id, leg, { date, countryCode });
  const traveller = useTraveller();
  if (!food) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Loading />;

  // The list may have been saved before a place was marked.
  const items = food.items.filter(({ place }) => !isRuledOut(place, traveller));
  const width = longDistanceText(CORRIDOR_M);
  const addAction = (place) => ({
    title: t('meals.add'),
    label: t('meals.addPlace', { name: place.name }),
    onPress() {
      onDone();
      addOnTheWay(trip, leg, place).catch(toastError);
    },
  });
  return (
    <>
      {error && <Meta icon={WifiOff}>{t('longDrives.saved')}</Meta>}
      <LongestGap food={food} leg={leg} />
      <Text variant="meta">
        {t(food.roadM ? 'longDrives.routed' : 'longDrives.noRoute', { width })} {t('longDrives.detours')}
      </Text>
      {items.map((item) => (
        <PlaceOption
          key={item.place.id}
          trip={trip}
          place={item.place}
          distance={whereText(food, item)}
          date={date}
          action={can(trip.role, 'edit') ? addAction(item.place) : undefined}
          onLeave={onDone}
        />
      ))}
      <SafetyNotice />
    </>
  );
}

function DriveFoodSheet({ leg, onClose }) {
  const { t } = useTranslation();
  const trip = useCachedTrip(leg.to.tripId);
  const kicker = t('longDrives.ends', { from: leg.from.title, to: leg.to.title });
  return (
    <Sheet kicker={kicker} title={t('longDrives.title')} onClose={onClose}>
      {trip && <PlacesAlong trip={trip} leg={leg} onDone={onClose} />}
    </Sheet>
  );
}

/** The button under a long drive of the user's own trip. For any other leg it draws nothing. */
export function DriveFood({ leg }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!leg.to.tripId || !isLongDrive(leg)) return null;
  return (
    <>
      <Button
        small
        kind="soft"
        icon={Utensils}
        title={t('longDrives.title')}
        label={t('longDrives.open', { to: leg.to.title })}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && <DriveFoodSheet leg={leg} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: 29, marginBottom: space.sm } });
