import { randomUUID } from 'node:crypto';
import { LISTED_LEVELS } from '../../../domain/places.js';
import { compareSuggestions, distinctVenues } from '../../../domain/venues.js';
import { idTaken } from '../http/errors.js';
import { pageByOffset } from '../http/offsetPaging.js';
import { enqueueJob } from '../models/jobs.js';
import { findPlace, insertPlaces } from '../models/places.js';
import { listNewestPlaces, searchPlaces } from '../models/placeSearch.js';
import { insertSavedPlace } from '../models/savedPlaces.js';
import { authorFor } from '../services/authorship.js';
import { openPlace } from '../services/placeAccess.js';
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

/** Dedicated places are worth a longer walk, but take at most half of the list from what is close by. */
export async function suggest(context) {
  const { db, query } = context;
  const nearest = (gfLevels, limit) => searchPlaces(db, { ...areaOf(context), gfLevels, limit });
  const dedicated = await nearest(['dedicated'], Math.ceil(query.limit / 2));
  const closeBy = await nearest(LISTED_LEVELS, query.limit * 2);
  const items = distinctVenues([...dedicated, ...closeBy])
    .slice(0, query.limit)
    .sort(compareSuggestions);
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
