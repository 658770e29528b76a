import { useRef, useState } from 'react';
import { hasLocation } from '../../../../domain/geo/points.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { RoundButton, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { readTrip, tripActions, useSync } from '../../sync';
import { Check, Plus } from '../../theme/icons';
import { deleteWithUndo } from './tripChanges';

const DOUBLE_TAP_MS = 700;

/** A day may begin and end at its lodging, so that counts as added only while it is the last stop. */
function idOfStopLike(trip, fields) {
  const dayStops = stopsOfDay(trip?.stops ?? [], fields.dayId);
  const candidates = fields.type === 'lodging' ? dayStops.slice(-1) : dayStops;
  const identifying = hasLocation(fields) ? ['title', 'lat', 'lng'] : ['title', 'lat', 'address', 'link'];
  return candidates.find((stop) => identifying.every((name) => stop[name] === (fields[name] ?? null)))?.id;
}

/** Adds a stop with one tap, and is a tick for as long as the day has it. A second tap takes back the first. */
export function AddChoiceButton({ tripId, fields, place, onAdded }) {
  const { t } = useTranslation();
  const stopId = useSync(() => idOfStopLike(readTrip(tripId), fields));
  const [ownId, setOwnId] = useState(null);
  const busy = useRef(false);
  const addedAt = useRef(0);
  const { title } = fields;

  async function press() {
    if (busy.current) return;
    busy.current = true;
    await (stopId ? remove() : add()).catch(toastError);
    busy.current = false;
  }

  async function add() {
    const id = await tripActions.addStop(tripId, fields, { place });
    setOwnId(id);
    addedAt.current = Date.now();
    onAdded(id);
  }

  async function remove() {
    if (Date.now() - addedAt.current >= DOUBLE_TAP_MS) await deleteWithUndo(tripId, stopId);
  }

  if (!stopId) return <RoundButton icon={Plus} kind="soft" label={t('trips.addStop.add', { title })} onPress={press} />;
  if (stopId === ownId)
    return <RoundButton icon={Check} kind="primary" label={t('trips.addStop.remove', { title })} onPress={press} />;
  return <RoundButton disabled icon={Check} kind="plain" label={t('trips.addStop.isAdded', { title })} />;
}
