import { useState } from 'react';
import { naturalPosition, stopsOfDay, withoutStop } from '../../../../domain/trips/ordering.js';
import { newStop } from '../../../../domain/trips/stops.js';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { keepingNotePrivate } from './NoteFields';
import { StopForm } from './StopForm';
import { WithTrip } from './WithTrip';

/**
 * Edits `stopId`, or with none writes a new stop for `dayId`, starting from a `title`, `address` and `link` or by dropping a `pin`.
 * A stop that was `justAdded` still counts as new, so its time decides where it goes.
 */
export default function StopEditorScreen({ route: { params }, navigation }) {
  return (
    <WithTrip tripId={params.tripId}>{(trip) => <Editor trip={trip} {...params} navigation={navigation} />}</WithTrip>
  );
}

function Editor({
  trip,
  stopId,
  dayId = trip.days[0].id,
  title = '',
  address = '',
  link = null,
  pin,
  justAdded,
  navigation,
}) {
  const { t } = useTranslation();
  // The version that the user started from, whatever polls bring meanwhile.
  const [opened] = useState(trip.stops.find((stop) => stop.id === stopId));

  async function add(input, { place }) {
    await tripActions.addStop(trip.id, input, { place });
    navigation.popTo('Trip', { tripId: trip.id });
  }

  async function change(input, { changed, place, seen = opened }) {
    const names = changed.some((name) => name === 'lat' || name === 'lng') ? [...changed, 'lat', 'lng'] : changed;
    const changes = keepingNotePrivate(Object.fromEntries(names.map((name) => [name, input[name]])), input);
    if (justAdded && changes.time)
      changes.orderIndex = naturalPosition(stopsOfDay(withoutStop(trip.stops, stopId), input.dayId), changes.time);
    if (names.length > 0) await tripActions.editStop(trip.id, stopId, changes, { place, seen });
    leaveScreen(navigation);
  }

  if (opened)
    return (
      <StopForm trip={trip} stop={opened} title={t('trips.stop.edit')} saveTitle={t('common.save')} onSave={change} />
    );
  return (
    <StopForm
      trip={trip}
      stop={newStop({ dayId, title, address, link, type: 'other' }, {})}
      title={t('trips.stop.new')}
      saveTitle={t('trips.addStop.title')}
      pinFirst={Boolean(pin)}
      onSave={add}
    />
  );
}
