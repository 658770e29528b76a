import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { RoundButton, toastError } from '../../components';
import { t } from '../../i18n';
import { readTrip, tripActions, useSync } from '../../sync';

const hasStopLike = (trip, fields) =>
  Boolean(trip?.stops.some((stop) => ['dayId', 'title', 'lat', 'lng'].every((name) => stop[name] === fields[name])));

/** Adds a stop with one tap, and is a tick for as long as the day has it. */
export function AddChoiceButton({ tripId, fields, place, onAdded }) {
  const added = useSync(() => hasStopLike(readTrip(tripId), fields));
  const adding = useRef(false);
  const { title } = fields;

  async function add() {
    if (adding.current) return;
    adding.current = true;
    await tripActions.addStop(tripId, fields, { place }).then(onAdded, toastError);
    adding.current = false;
  }

  if (added) return <RoundButton disabled icon={Check} kind="plain" label={t('trips.addStop.isAdded', { title })} />;
  return <RoundButton icon={Plus} kind="soft" label={t('trips.addStop.add', { title })} onPress={add} />;
}
