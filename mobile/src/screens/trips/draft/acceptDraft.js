import { toastWithUndo } from '../../../components';
import { i18n } from '../../../i18n';
import { readTrip, tripActions } from '../../../sync';

/** Queues one drafted stop, and gives a function that undoes it. An idea moves to the day with all that it holds. */
async function addDrafted(tripId, { ideaId, ...fields }, places) {
  const { dayId, time, meal, durationMin, orderIndex } = fields;
  if (!ideaId) {
    const stopId = await tripActions.addStop(tripId, fields, { place: places[fields.placeId] });
    return () => tripActions.deleteStop(tripId, stopId);
  }
  // A companion may have planned or removed the idea since the draft was made.
  if (!readTrip(tripId).ideas.some(({ id }) => id === ideaId)) return async () => {};
  return tripActions.planIdea(tripId, ideaId, { dayId, time, meal, durationMin, orderIndex });
}

/** Adds the stops of these drafted days as ordinary edits, and offers one Undo for them all. */
export async function acceptDraft(tripId, days, places) {
  const undos = [];
  for (const stop of days.flatMap(({ stops }) => stops)) undos.unshift(await addDrafted(tripId, stop, places));
  toastWithUndo(i18n.t('drafts.added', { count: days.length }), async () => {
    for (const undo of undos) await undo();
  });
}
