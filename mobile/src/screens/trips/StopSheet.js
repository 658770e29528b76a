import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { can } from '../../../../domain/trips/members.js';
import { isFoodStop, stopState } from '../../../../domain/trips/stopState.js';
import { useTripHours } from '../../api/meals';
import { ListRow, Meta, Sheet, toastError } from '../../components';
import { dayTitle } from '../../components/trips/DayPills';
import { NoteLine, StopClaim } from '../../components/trips/StopSummary';
import { IllnessLine } from '../../components/trips/StopWarning';
import { StopVisits } from '../../components/visits/StopVisits';
import { asksForReport } from '../../components/visits/venues';
import { useTranslation } from '../../i18n';
import { stopKicker } from '../../i18n/stopTexts';
import { tripActions, useSync } from '../../sync';
import { HoursLine } from '../../components/meals/HoursLine';
import { StopPhotos } from '../../components/photos/StopPhotos';
import { FoodStopButtons, PlanB, StopDining } from '../../components/meals/StopDining';
import { ArrowDown, ArrowUp, CalendarDays, CircleCheck, Lightbulb, MapPin, Pencil, Trash } from '../../theme/icons';
import { ActionGrid } from './ActionGrid';
import { StopLink, venueActions } from './stopLinks';
import { deleteWithUndo, moveToIdeasWithUndo } from './tripChanges';
import { StopBooking, StopTimes } from './StopBooking';
import { StopChangeNotice } from './StopChangeNotice';

/** A truck or event shows its own times instead of opening hours, and a visited stop needs neither. */
const showsHours = (stop, place, state) =>
  !stop.visited &&
  !state.source &&
  !place?.hidden &&
  (isFoodStop(stop) || stop.type === 'grocery' || Boolean(place?.openingHours));

export function StopSheet({ trip, stop, onShowOnMap, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosingDay, setChoosingDay] = useState(false);
  const editable = can(trip.role, 'edit');
  const place = trip.places[stop.placeId];
  const state = stopState(trip, stop, useTripHours(trip.id));
  const where = state.where ?? stop;
  const isLast = stop.orderIndex === stopsOfDay(trip.stops, stop.dayId).length - 1;

  const edit = (changes) => tripActions.editStop(trip.id, stop.id, changes).catch(toastError);
  const thenClose = (action) => () => {
    onClose();
    action();
  };
  const open = (screen, params) => thenClose(() => navigation.navigate(screen, params));
  const move = (target) => () => {
    // The sheet closes as soon as the move is in the queue, and stays open if it could not be queued.
    const stopWatching = useSync.subscribe(onClose);
    edit(target).finally(stopWatching);
  };
  const moveBy = (steps) => move({ dayId: stop.dayId, orderIndex: stop.orderIndex + steps });

  async function toggleVisited() {
    await tripActions.editStop(trip.id, stop.id, { visited: !stop.visited });
    if (!stop.visited && asksForReport(trip, stop)) open('VisitReport', { tripId: trip.id, stopId: stop.id })();
  }

  if (choosingDay && editable) {
    return (
      <Sheet kicker={t('trips.stop.moveToDay')} title={stop.title} onClose={onClose}>
        {trip.days.map(
          (day, i) =>
            day.id !== stop.dayId && (
              <ListRow key={day.id} icon={CalendarDays} title={dayTitle(day, i)} onPress={move({ dayId: day.id })} />
            ),
        )}
      </Sheet>
    );
  }

  const action = (key, icon, onPress, tone) => ({ title: t(key), icon, onPress, tone });
  const actions = [
    editable && action('common.edit', Pencil, open('StopEditor', { tripId: trip.id, stopId: stop.id })),
    editable &&
      action(stop.visited ? 'trips.stop.markUnvisited' : 'trips.stop.markVisited', CircleCheck, () =>
        toggleVisited().catch(toastError),
      ),
    ...venueActions({ trip, stop, state, open, onShowOnMap }),
  ];
  const rearranging = [
    editable && stop.orderIndex > 0 && action('trips.stop.moveUp', ArrowUp, moveBy(-1), 'brown'),
    editable && !isLast && action('trips.stop.moveDown', ArrowDown, moveBy(1), 'brown'),
    editable &&
      trip.days.length > 1 &&
      action('trips.stop.moveToDay', CalendarDays, () => setChoosingDay(true), 'brown'),
    editable &&
      action(
        'ideas.moveTo',
        Lightbulb,
        thenClose(() => moveToIdeasWithUndo(trip.id, stop).catch(toastError)),
        'brown',
      ),
    editable &&
      action(
        'common.delete',
        Trash,
        thenClose(() => deleteWithUndo(trip.id, stop.id).catch(toastError)),
        'danger',
      ),
  ];

  return (
    <Sheet kicker={stopKicker(stop)} title={stop.title} onClose={onClose}>
      <StopClaim state={state} />
      <IllnessLine state={state} />
      <StopChangeNotice trip={trip} stop={stop} state={state} onDone={onClose} />
      {showsHours(stop, place, state) && <HoursLine hours={state.hours} date={state.date} time={stop.time} />}
      {isFoodStop(stop) && <FoodStopButtons trip={trip} stop={stop} onDone={onClose} />}
      {where.address && !isJourney(stop) ? <Meta icon={MapPin}>{where.address}</Meta> : null}
      <StopTimes trip={trip} stop={stop} />
      <StopBooking stop={stop} onDone={onClose} />
      <NoteLine note={stop.note} notePrivate={stop.notePrivate} />
      <StopLink stop={stop} />
      {isFoodStop(stop) && <PlanB trip={trip} stop={stop} date={state.date} onDone={onClose} />}
      <StopVisits trip={trip} stop={stop} onDone={onClose} />
      <ActionGrid actions={actions.filter(Boolean)} />
      <StopDining trip={trip} stop={stop} date={state.date} onDone={onClose} />
      <StopPhotos trip={trip} stop={stop} onDone={onClose} />
      {editable && <ActionGrid actions={rearranging.filter(Boolean)} />}
    </Sheet>
  );
}
