// What happens to the places and truck stops that users add: correction, withdrawal and moderation.
import { randomUUID } from 'node:crypto';
import { PLACE_LIMITS } from '../../../../domain/places/places.js';
import { phrase } from '../../../../domain/messages.js';
import { limitReached } from '../../http/errors.js';
import { enqueueJob } from '../../models/jobs.js';
import { deletePinIfUnused, findPlace, insertPlaces, listPlaceIdsBy, updatePlaces } from '../../models/places.js';
import { countSavedPlaces, deleteSavedPlace, insertSavedPlace } from '../../models/savedPlaces.js';
import { reviseTripsAtTruckStop, updateTruckStop } from '../../models/truckStops.js';
import { lockUsers } from '../../models/alerts.js';

/** Call it in a transaction, which a refusal rolls back. */
export async function savePlace(db, { id = randomUUID(), ...saved }) {
  await lockUsers(db, [saved.userId]);
  const inserted = await insertSavedPlace(db, { id, ...saved });
  if (inserted && (await countSavedPlaces(db, saved.userId)) > PLACE_LIMITS.saved)
    throw limitReached(phrase('mostSaved', { max: PLACE_LIMITS.saved }));
}

/** `hidden` takes it out of every list, `removed` says that no review is pending, and `withdrawn` makes that final. */
export const WITHDRAWN = { hidden: true, removed: true, withdrawn: true };

/** Another listing of a venue that is already known is not a new spot. */
async function announce(db, place) {
  if (place.source === 'community' && !place.duplicateOf) await enqueueJob(db, 'place-added', { placeId: place.id });
}

export async function addSubmission(db, { announce: isAnnounced = true, ...fields }) {
  const { id, createdBy, createdAt } = fields;
  await insertPlaces(db, [fields]);
  const place = await findPlace(db, id);
  if (place.createdBy !== createdBy) return place;

  if (place.source === 'user') {
    // A private pin is in no search, so the saved list is where its owner finds it again.
    await savePlace(db, { userId: createdBy, placeId: id, createdAt });
    if ((await listPlaceIdsBy(db, createdBy, 'user')).length > PLACE_LIMITS.pins)
      throw limitReached(phrase('mostPins', { max: PLACE_LIMITS.pins }));
  }
  if (isAnnounced) await announce(db, place);
  return place;
}

export async function correctPlace(db, stored, changes, at) {
  const own = { gfLevel: stored.ownLevel, gfNote: stored.gfNote };
  // Correcting a phone number must not make an old claim look fresh.
  const restatesClaim = Object.keys(own).some((field) => field in changes && changes[field] !== own[field]);
  await updatePlaces(db, [{ ...changes, ...(restatesClaim && { sourceDate: at.slice(0, 10) }), id: stored.id }]);
  const place = await findPlace(db, stored.id);
  if (place.lat !== stored.lat || place.lng !== stored.lng) await announce(db, place);
  return place;
}

/** The row stays for the stops and saves that point at it, which then show it as removed. */
export async function withdrawPlace(db, { id, createdBy }) {
  await updatePlaces(db, [{ id, ...WITHDRAWN }]);
  await deleteSavedPlace(db, createdBy, id);
  await deletePinIfUnused(db, id);
}

/** Undefined when it has been withdrawn. */
export async function changeTruckStop(db, id, changes) {
  await reviseTripsAtTruckStop(db, id);
  return updateTruckStop(db, id, changes);
}

/** `flags` has any of `reportCount`, `hidden` and `removed`. */
export const flagPlace = (db, id, flags) => updatePlaces(db, [{ ...flags, id }]);

export const flagTruckStop = changeTruckStop;
