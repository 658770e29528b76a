// Every write of a place goes through this file, which keeps its venue's claim and the text index in step.
import { firstWordOf } from '../../../domain/places/venues.js';
import { inChunks } from '../db/columns.js';
import { prepared } from '../db/prepared.js';
import { bandOf } from './nearby.js';
import { findPlacesById } from './placeSearch.js';
import { indexPlaces, reindexPlace } from './placeWords.js';
import { reviseTripsAtPlaces } from './trips.js';
import { lockVenues, settleVenues } from './venues.js';
import { findById, updateById, valuesOf } from './queries.js';

const INDEXED = ['name', 'latinName', 'category', 'cuisine', 'lat', 'lng'];

const isPublic = ({ source }) => source !== 'user';

const lookupColumns = (place) => ({
  band: bandOf(place.lat),
  firstWord: isPublic(place) ? firstWordOf(place.name) : null,
});

/** A caller's `gfLevel` is that one listing's claim. `settleVenues` then replaces `gfLevel` with the venue's claim. */
const levelColumns = ({ gfLevel }) => gfLevel && { ownLevel: gfLevel };

/** Skips places whose id is taken. */
export async function insertPlaces(db, places) {
  await lockVenues(db);
  for (const chunk of inChunks(places)) {
    const inserted = await db
      .insertInto('places')
      .values(chunk.map((place) => ({ ...place, ...levelColumns(place), ...lookupColumns(place) })))
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'address', 'source', ...INDEXED])
      .execute();
    await indexPlaces(db, inserted);
    await settleVenues(db, inserted.filter(isPublic));
  }
}

/** Each change is an `id` and the fields to set. What its author withdrew never changes again. */
export async function updatePlaces(db, changes) {
  if (changes.length === 0) return;
  await lockVenues(db);
  const ids = changes.map(({ id }) => id);
  const stored = await findPlacesById(db, ids);
  await reviseTripsAtPlaces(db, ids);
  const versions = [];
  for (const { id, ...fields } of changes) {
    const before = stored.get(id);
    if (!before || before.withdrawn) continue;
    const after = { ...before, ...fields };
    await updateById(db, 'places', id, { ...fields, ...levelColumns(fields), ...lookupColumns(after) }).execute();
    if (INDEXED.some((column) => before[column] !== after[column])) await reindexPlace(db, after);
    versions.push(before, after);
  }
  await settleVenues(db, versions.filter(isPublic));
}

/** A pin that a stop or an event names must stay, since it is what marks that stop as private. */
export const deletePinIfUnused = (db, id) =>
  db
    .deleteFrom('places')
    .where('id', '=', id)
    .where('source', '=', 'user')
    .where(({ and, not, exists, selectFrom }) =>
      and(['stops', 'events'].map((table) => not(exists(selectFrom(table).select('id').where('placeId', '=', id))))),
    )
    .execute();

export const listPlaceIdsBy = (db, userId, source) =>
  valuesOf(
    'id',
    db.selectFrom('places').where('createdBy', '=', userId).where('source', '=', source).where('withdrawn', '=', false),
  );

export const findPlace = (db, id) => findById(db, 'places', id);

const selectPlacesOfTrip = prepared((db, $) =>
  db
    .selectFrom('places')
    .selectAll()
    .where(
      'id',
      'in',
      db.selectFrom('stops').select('placeId').where('tripId', '=', $.tripId).where('deletedAt', 'is', null),
    ),
);

export const listPlacesOfTrip = (db, tripId) => selectPlacesOfTrip(db, { tripId });
