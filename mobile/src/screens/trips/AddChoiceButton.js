import { useRef, useState } from 'react';
import { hasLocation } from '../../../../domain/geo/points.js';
import { findIdeaFor } from '../../../../domain/trips/ideas.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { RoundButton, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { readTrip, tripActions, useSync } from '../../sync';
import { Check, Plus } from '../../theme/icons';
import { deleteWithUndo } from './tripChanges';

const DOUBLE_TAP_MS = 700;

/** A day may begin and end at its lodging, so that counts as added only while it is the last stop. */
function idOfStopLike(trip, fields) {
  if (fields.dayId === null) return trip && findIdeaFor(trip, fields)?.id;
  const dayStops = stopsOfDay(trip?.stops ?? [], fields.dayId);
  const candidates = fields.type === 'lodging' ? dayStops.slice(-1) : dayStops;
  if (fields.id) return dayStops.find(({ id }) => id === fields.id)?.id;
  const identifying = hasLocation(fields) ? ['title', 'lat', 'lng'] : ['title', 'lat', 'address', 'link'];
  return candidates.find((stop) => identifying.every((name) => stop[name] === (fields[name] ?? null)))?.id;
}

/** Gives the new record's `id`, and for an idea that moved to a day, the `undo` that moves it back. */
async function addChoice(tripId, { dayId, ...fields }, place) {
  if (dayId) {
    const wasIdea = findIdeaFor(readTrip(tripId), fields);
    const { id, undo } = await tripActions.addToDay(tripId, { ...fields, dayId }, { place });
    return { id, undo: wasIdea && undo };
  }
  const [id] = await tripActions.addIdeas(tripId, [{ ...fields, place }]);
  if (!id) throw new Error(i18n.t('ideas.already', { title: fields.title }));
  return { id };
}

/**
 * Adds a stop with one tap, or with a `dayId` of null an idea, and is a tick for as long as that is there. A second tap
 * takes back the first.
 */
export function AddChoiceButton({ tripId, fields, place, onAdded }) {
  const { t } = useTranslation();
  const [own, setOwn] = useState({});
  // An idea keeps its own name on moving to a day, so it may not look like the row that added it.
  const stopId = useSync(() => idOfStopLike(readTrip(tripId), own.undo ? { ...fields, id: own.id } : fields));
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
    const added = await addChoice(tripId, fields, place);
    setOwn(added);
    addedAt.current = Date.now();
    onAdded(added.id);
  }

  async function remove() {
    if (Date.now() - addedAt.current >= DOUBLE_TAP_MS) await (own.undo ? own.undo() : deleteWithUndo(tripId, stopId));
  }

  if (!stopId) return <RoundButton icon={Plus} kind="soft" label={t('trips.addStop.add', { title })} onPress={press} />;
  if (stopId === own.id)
    return <RoundButton icon={Check} kind="primary" label={t('trips.addStop.remove', { title })} onPress={press} />;
  return <RoundButton disabled icon={Check} kind="plain" label={t('trips.addStop.isAdded', { title })} />;
}
