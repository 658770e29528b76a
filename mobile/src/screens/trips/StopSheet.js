import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { hasLocation } from '../../../../domain/geo.js';
import { stopsOfDay } from '../../../../domain/ordering.js';
import { can } from '../../../../domain/permissions.js';
import { ListRow, Meta, Sheet, toastError } from '../../components';
import { dayTitle } from '../../components/DayPills';
import { useSetSheetHidden } from '../../components/Sheet';
import { NoteLine, stopKicker, StopListing } from '../../components/StopSummary';
import { t } from '../../i18n';
import { openInMapsApp } from '../../services/mapsApp';
import { tripActions, useSync } from '../../sync';
import { StopPhotos } from '../media/StopPhotos';
import { ActionGrid } from './ActionGrid';
import { deleteWithUndo } from './deleteWithUndo';
import { StopDining } from './slots/StopDining';

export function StopSheet({ trip, stop, onShowOnMap, onClose }) {
  const navigation = useNavigation();
  const setHidden = useSetSheetHidden();
  const [choosingDay, setChoosingDay] = useState(false);
  const editable = can(trip.role, 'edit');
  const place = trip.places[stop.placeId];
  const isLast = stop.orderIndex === stopsOfDay(trip.stops, stop.dayId).length - 1;

  const edit = (changes) => tripActions.editStop(trip.id, stop.id, changes).catch(toastError);
  const thenClose = (action) => () => {
    onClose();
    action();
  };
  const open = (screen, params) => thenClose(() => navigation.navigate(screen, params));
  const move = (target) => () => {
    // The sheet goes in the same drawing as the move, and stays if that is refused.
    const stopWatching = useSync.subscribe(() => setHidden(true));
    edit(target).finally(stopWatching);
  };
  const moveBy = (steps) => move({ dayId: stop.dayId, orderIndex: stop.orderIndex + steps });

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
        edit({ visited: !stop.visited }),
      ),
    place && action('trips.stop.placeDetails', Info, open('Place', { placeId: place.id, tripId: trip.id })),
    stop.eventId && action('trips.stop.eventDetails', Ticket, open('Event', { eventId: stop.eventId })),
    hasLocation(stop) && action('trips.stop.showOnMap', MapIcon, onShowOnMap),
    hasLocation(stop) &&
      action('trips.stop.openInMaps', Navigation, () => openInMapsApp(stop, stop.title).catch(toastError)),
    editable && stop.orderIndex > 0 && action('trips.stop.moveUp', ArrowUp, moveBy(-1), 'brown'),
    editable && !isLast && action('trips.stop.moveDown', ArrowDown, moveBy(1), 'brown'),
    editable &&
      trip.days.length > 1 &&
      action('trips.stop.moveToDay', CalendarDays, () => setChoosingDay(true), 'brown'),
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
      <StopListing stop={stop} place={place} />
      {stop.address ? <Meta icon={MapPin}>{stop.address}</Meta> : null}
      <NoteLine note={stop.note} notePrivate={stop.notePrivate} />
      <ActionGrid actions={actions.filter(Boolean)} />
      <StopDining trip={trip} stop={stop} onDone={onClose} />
      <StopPhotos trip={trip} stop={stop} onDone={onClose} />
    </Sheet>
  );
}
