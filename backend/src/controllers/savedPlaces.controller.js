import { instantAndId } from '../../../domain/schemas/cursors.js';
import { idTaken } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { deleteSavedPlace, findSavedPlace, listSavedPlaces } from '../models/savedPlaces.js';
import { openPlace } from '../services/places/access.js';
import { savePlace } from '../services/places/saving.js';
import { presentPlaceTo } from '../views/places.view.js';

export async function list({ db, user, query }) {
  const rows = await listSavedPlaces(db, user.id, {
    after: readCursor(query.cursor, instantAndId),
    limit: query.limit + 1,
  });
  const saved = rows.map(({ savedId, savedAt, ...place }) => ({
    id: savedId,
    userId: user.id,
    placeId: place.id,
    createdAt: savedAt,
    place: presentPlaceTo(user, place),
  }));
  return toPage(saved, query.limit, (item) => [item.createdAt, item.id]);
}

export async function save(context) {
  const { db, user, body, at } = context;
  const place = await openPlace(context, body.placeId);
  await savePlace(db, { id: body.id, userId: user.id, placeId: place.id, createdAt: at });
  const saved = await findSavedPlace(db, user.id, place.id);
  if (!saved) throw idTaken();
  return { ...saved, place: presentPlaceTo(user, place) };
}

export async function forget({ db, user, params }) {
  await deleteSavedPlace(db, user.id, params.placeId);
}
