import { useState } from 'react';
import { addDays } from '../../../../domain/dates.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { likelyNights } from '../../../../domain/trips/likelyNights.js';
import { naturalPosition, stopsOfDay, withoutStop } from '../../../../domain/trips/ordering.js';
import { newStop } from '../../../../domain/trips/stops.js';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { keepingNotePrivate } from './NoteFields';
import { StopForm } from './StopForm';
import { WithTrip } from './WithTrip';

const WORDS = {
  lodging: { new: 'stopForm.stay.new', edit: 'stopForm.stay.edit', add: 'stopForm.stay.save' },
  transport: { new: 'stopForm.journey.new', edit: 'stopForm.journey.edit', add: 'stopForm.journey.save' },
  other: { new: 'trips.stop.new', edit: 'trips.stop.edit', add: 'trips.addStop.title' },
};

function startOf(trip, dayId, type) {
  const date = dateOfDay(trip, dayId);
  if (type === 'lodging') return { type, checkOutDate: date ? addDays(date, likelyNights(trip, dayId)) : null };
  return type === 'transport' ? { type, mode: 'train' } : { type: 'other' };
}

/**
 * Edits `stopId`, or with none writes a new stop for `dayId`, starting from a `title`, `address` and `link` or by dropping a `pin`.
 * The `type` lodging starts a stay, and transport a journey.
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
  type,
  pin,
  justAdded,
  navigation,
}) {
  const { t } = useTranslation();
  // The version that the user started from, whatever polls bring meanwhile.
  const [opened] = useState(trip.stops.find((stop) => stop.id === stopId));

  async function add(input, { place, zones }) {
    await tripActions.addStop(trip.id, input, { place, zones });
    navigation.popTo('Trip', { tripId: trip.id });
  }

  async function change(input, { changed, place, zones, seen = opened }) {
    const changes = keepingNotePrivate(Object.fromEntries(changed.map((name) => [name, input[name]])), input);
    if (justAdded && changes.time)
      changes.orderIndex = naturalPosition(stopsOfDay(withoutStop(trip.stops, stopId), input.dayId), changes.time);
    if (changed.length > 0) await tripActions.editStop(trip.id, stopId, changes, { place, zones, seen });
    leaveScreen(navigation);
  }

  const stop = opened ?? newStop({ dayId, title, address, link, ...startOf(trip, dayId, type) }, {});
  const words = WORDS[stop.type] ?? WORDS.other;
  if (opened)
    return <StopForm trip={trip} stop={stop} title={t(words.edit)} saveTitle={t('common.save')} onSave={change} />;
  return (
    <StopForm
      trip={trip}
      stop={stop}
      title={t(words.new)}
      saveTitle={t(words.add)}
      pinFirst={Boolean(pin)}
      onSave={add}
    />
  );
}
