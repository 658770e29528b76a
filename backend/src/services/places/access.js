import { isOpenTo } from '../../../../domain/community/reports.js';
import { phrase } from '../../../../domain/messages.js';
import { forbidden, invalidField, notFound, unavailable } from '../../http/errors.js';
import { findPlace } from '../../models/places.js';
import { isPlaceInTripOf } from '../../models/placeSearch.js';
import { findSavedPlace } from '../../models/savedPlaces.js';

async function mayOpen(db, place, user) {
  const isPublic = place.source !== 'user';
  if (isPublic ? isOpenTo(user, place) : place.createdBy === user.id) return true;
  // Users who saved a place or planned a stop there need to learn that it is under review.
  if (isPublic && (await findSavedPlace(db, user.id, place.id))) return true;
  return isPlaceInTripOf(db, user.id, place.id);
}

/** A private pin or a hidden place is "not found" for everyone who has no part in it. */
export async function openPlace({ db, user }, id) {
  const place = await findPlace(db, id);
  if (place && (await mayOpen(db, place, user))) return place;
  throw place && place.source !== 'user' ? unavailable('place', place) : notFound('place');
}

export async function openOwnPlace(context, id) {
  const place = await openPlace(context, id);
  if (place.createdBy !== context.user.id) throw forbidden(phrase('notPlaceAuthor'));
  return place;
}

/** The place that a stop or event names. One under review still counts, since the edit may have been queued before. */
export async function requireUsablePlace({ db, user }, id) {
  const place = await findPlace(db, id);
  if (!place || (place.source === 'user' && !(await mayOpen(db, place, user))))
    throw invalidField('placeId', 'We could not find that place.');
  return place;
}
