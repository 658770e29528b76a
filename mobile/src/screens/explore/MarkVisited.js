import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { can } from '../../../../domain/trips/members.js';
import { Button, ListRow, Sheet, toast, toastError, toastWithUndo } from '../../components';
import { asksForReport } from '../../components/visits/venues';
import { i18n, useTranslation } from '../../i18n';
import { clockText, shortDay } from '../../i18n/format';
import { readTrip, tripActions, useSync, useTrip, useTripCards } from '../../sync';
import { Circle, CircleCheck } from '../../theme/icons';

/** The user's trips that have a stop or an idea at a place, as they stand on this phone. With `tripId`, only that one. */
export function useTripsAt(placeId, tripId) {
  useTripCards();
  useTrip(tripId);
  const sync = useSync();
  return useMemo(() => {
    const ids = tripId ? [tripId] : new Set([...Object.keys(sync.snapshots), ...sync.ops.map((op) => op.tripId)]);
    return [...ids]
      .map(readTrip)
      .filter((trip) => trip && [...trip.stops, ...trip.ideas].some((stop) => stop.placeId === placeId));
  }, [sync, placeId, tripId]);
}

/** Each stop at the place, as `{ trip, stop, day, dayNumber }`, earliest first. */
export const visitsAt = (placeId, trips) =>
  trips
    .flatMap((trip) =>
      trip.stops
        .filter((stop) => stop.placeId === placeId)
        .map((stop) => {
          const index = trip.days.findIndex((day) => day.id === stop.dayId);
          return { trip, stop, day: trip.days[index], dayNumber: index + 1 };
        }),
    )
    .sort((a, b) => a.day.date.localeCompare(b.day.date));

export const visitText = ({ stop, day, dayNumber }) =>
  [
    i18n.t('explore.visits.day', { number: dayNumber }),
    shortDay(day.date),
    clockText(stop.time),
    stop.visited && i18n.t('explore.visits.visited'),
  ]
    .filter(Boolean)
    .join(' · ');

const setVisited = ({ trip, stop }, visited) => tripActions.editStop(trip.id, stop.id, { visited });

async function toggle(visit, navigation) {
  const { trip, stop } = visit;
  const visited = !stop.visited;
  const message = i18n.t(visited ? 'explore.visits.marked' : 'explore.visits.unmarked');
  await setVisited(visit, visited);
  if (visited && asksForReport(trip, stop)) navigation.navigate('VisitReport', { tripId: trip.id, stopId: stop.id });
  else toastWithUndo(message, () => setVisited(visit, !visited));
}

/** A visit belongs to a stop, so with several stops at the place it asks which, and with none it offers to add one. */
export function MarkVisited({ visits, onAddToTrip, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const editable = visits.filter(({ trip }) => can(trip.role, 'edit'));
  if (visits.length > 0 && editable.length === 0) return null;
  const allVisited = editable.length > 0 && editable.every(({ stop }) => stop.visited);

  function press() {
    if (editable.length === 0)
      toast(t('explore.visits.needsStop'), { title: t('explore.visits.add'), onPress: onAddToTrip });
    else if (editable.length === 1) toggle(editable[0], navigation).catch(toastError);
    else setAsking(true);
  }

  function choose(visit) {
    setAsking(false);
    toggle(visit, navigation).catch(toastError);
  }

  return (
    <>
      <Button
        kind={allVisited ? 'soft' : 'secondary'}
        icon={allVisited ? CircleCheck : Circle}
        title={t(allVisited ? 'explore.visits.visited' : 'explore.visits.mark')}
        onPress={press}
        style={style}
      />
      {isAsking && (
        <Sheet title={t('explore.visits.which')} onClose={() => setAsking(false)}>
          {editable.map((visit) => (
            <ListRow
              key={visit.stop.id}
              icon={visit.stop.visited ? CircleCheck : Circle}
              title={visitText(visit)}
              detail={visit.trip.title}
              onPress={() => choose(visit)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
