import { randomUUID } from 'node:crypto';
import { idTaken } from '../http/errors.js';
import { pageByOffset } from '../http/offsetPaging.js';
import { enqueueJob } from '../models/jobs.js';
import { findPlace, insertPlaces } from '../models/places.js';
import { listNewestPlaces, searchPlaces } from '../models/placeSearch.js';
import { insertSavedPlace } from '../models/savedPlaces.js';
import { authorFor } from '../services/authorship.js';
import { openPlace } from '../services/placeAccess.js';
import { suggestPlaces } from '../services/placeSuggestions.js';
import { presentPlace } from '../services/placeView.js';

const presentTo = (user) => (place) => ({ ...presentPlace(place), createdBy: authorFor(user, place) });

const areaOf = ({ user, query }) => ({
  near: query.near,
  radiusM: query.radiusKm * 1000,
  types: query.type,
  userId: user.id,
});

export async function list(context) {
  const { db, query } = context;
  const find = query.near ? searchPlaces : listNewestPlaces;
  const { items, next } = await pageByOffset(query, (limit) =>
    find(db, { ...areaOf(context), gfLevels: query.gfLevel, limit }),
  );
  return { items: items.map(presentTo(context.user)), next };
}

export async function suggest(context) {
  const items = await suggestPlaces(context.db, areaOf(context), context.query.limit);
  return { items: items.map(presentTo(context.user)), next: null };
}

export const show = async (context) => presentTo(context.user)(await openPlace(context, context.params.id));

export async function create({ db, user, body, at }) {
  const { id = randomUUID(), ...fields } = body;
  const repeated = await findPlace(db, id);
  if (!repeated)
    await insertPlaces(db, [{ ...fields, id, sourceDate: at.slice(0, 10), createdBy: user.id, createdAt: at }]);

  const place = repeated ?? (await findPlace(db, id));
  if (place.createdBy !== user.id) throw idTaken();
  if (repeated) return presentTo(user)(place);

  // A private pin is in no search, so the saved list is where its owner finds it again.
  if (place.source === 'user')
    await insertSavedPlace(db, { id: randomUUID(), userId: user.id, placeId: id, createdAt: at });
  else await enqueueJob(db, 'place-added', { placeId: id });
  return presentTo(user)(place);
}
