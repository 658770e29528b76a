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
import { Button, ListRow, Meta, Row, Sheet, toast, toastError } from '../../components';
import { dayTitle } from '../../components/DayPills';
import { NoteLine, stopKicker, StopListing } from '../../components/StopSummary';
import { t } from '../../i18n';
import { openInMapsApp } from '../../services/mapsApp';
import { tripActions } from '../../sync';
import { StopPhotos } from '../media/StopPhotos';
import { StopDining } from './slots/StopDining';

async function deleteWithUndo(trip, stop) {
  await tripActions.deleteStop(trip.id, stop.id);
  const undo = () => tripActions.restoreStop(trip.id, stop, { place: trip.places[stop.placeId] }).catch(toastError);
  toast(t('trips.stop.deleted', { title: stop.title }), { title: t('common.undo'), onPress: undo });
}

const Action = (props) => <Button small kind="soft" style={{ flexGrow: 1 }} {...props} />;

export function StopSheet({ trip, stop, onShowOnMap, onClose }) {
  const navigation = useNavigation();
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
  const moveBy = (steps) => thenClose(() => edit({ dayId: stop.dayId, orderIndex: stop.orderIndex + steps }));

  if (choosingDay) {
    return (
      <Sheet kicker={t('trips.stop.moveToDay')} title={stop.title} onClose={onClose}>
        {trip.days.map((day, i) => day.id !== stop.dayId && <ListRow key={day.id} icon={CalendarDays} title={dayTitle(day, i)} onPress={thenClose(() => edit({ dayId: day.id }))} />)}
      </Sheet>
    );
  }

  return (
    <Sheet kicker={stopKicker(stop)} title={stop.title} onClose={onClose}>
      <StopListing stop={stop} place={place} />
      {stop.address ? <Meta icon={MapPin}>{stop.address}</Meta> : null}
      <NoteLine note={stop.note} notePrivate={stop.notePrivate} />
      <Row wrap>
        {editable && <Action kind="primary" icon={Pencil} title={t('common.edit')} onPress={open('StopEditor', { tripId: trip.id, stopId: stop.id })} />}
        {editable && <Action icon={CircleCheck} title={t(stop.visited ? 'trips.stop.markUnvisited' : 'trips.stop.markVisited')} onPress={() => edit({ visited: !stop.visited })} />}
        {place && <Action icon={Info} title={t('trips.stop.placeDetails')} onPress={open('Place', { placeId: place.id, tripId: trip.id })} />}
        {stop.eventId && <Action icon={Ticket} title={t('trips.stop.eventDetails')} onPress={open('Event', { eventId: stop.eventId })} />}
        {hasLocation(stop) && <Action icon={MapIcon} title={t('trips.stop.showOnMap')} onPress={onShowOnMap} />}
        {hasLocation(stop) && <Action icon={Navigation} title={t('trips.stop.openInMaps')} onPress={() => openInMapsApp(stop, stop.title).catch(toastError)} />}
      </Row>
      {editable && (
        <Row wrap>
          {stop.orderIndex > 0 && <Action kind="secondary" icon={ArrowUp} title={t('trips.stop.moveUp')} onPress={moveBy(-1)} />}
          {!isLast && <Action kind="secondary" icon={ArrowDown} title={t('trips.stop.moveDown')} onPress={moveBy(1)} />}
          {trip.days.length > 1 && <Action kind="secondary" icon={CalendarDays} title={t('trips.stop.moveToDay')} onPress={() => setChoosingDay(true)} />}
          <Action kind="danger" icon={Trash} title={t('common.delete')} onPress={thenClose(() => deleteWithUndo(trip, stop).catch(toastError))} />
        </Row>
      )}
      <StopPhotos trip={trip} stop={stop} onDone={onClose} />
      <StopDining trip={trip} stop={stop} onDone={onClose} />
    </Sheet>
  );
}
