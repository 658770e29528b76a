import { randomUUID } from 'node:crypto';
import { PLACE_LIMITS } from '../../../../domain/places/places.js';
import { limitReached } from '../../http/errors.js';
import { lockUsers } from '../../models/alerts.js';
import { countSavedPlaces, insertSavedPlace } from '../../models/savedPlaces.js';

/** Call it in a transaction, which a refusal rolls back. */
export async function savePlace(db, { id = randomUUID(), ...saved }) {
  await lockUsers(db, [saved.userId]);
  const [{ numInsertedOrUpdatedRows }] = await insertSavedPlace(db, { id, ...saved });
  if (numInsertedOrUpdatedRows > 0 && (await countSavedPlaces(db, saved.userId)) > PLACE_LIMITS.saved)
    throw limitReached(`You can save at most ${PLACE_LIMITS.saved} places. Remove one first.`);
}
