import { randomUUID } from 'node:crypto';
import { inChunks, isOneOf } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared, preparedByShape } from '../db/prepared.js';
import { notMutedBy } from './mutes.js';
import { insertUnlessTaken, updateById, upsert, valuesOf } from './queries.js';

const JSON_COLUMNS = ['tags', 'card', 'snapshot', 'sources', 'levels'];

const convertJson = (convert) => (row) =>
  row &&
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value !== null && JSON_COLUMNS.includes(column) ? convert(value) : value,
    ]),
  );
const fromRow = convertJson(JSON.parse);
const toRow = convertJson(JSON.stringify);

/** `snapshot` is null unless the trip is published now. */
export const findPublicationOfTrip = async (db, tripId) =>
  fromRow(await db.selectFrom('publications').selectAll().where('tripId', '=', tripId).executeTakeFirst());

/** Creates or changes the trip's publication. The caller holds the trip's lock. */
export async function savePublication(db, trip, fields) {
  const changes = { ownerId: trip.ownerId, ...toRow(fields) };
  const saving = upsert(db, 'publications', { id: randomUUID(), tripId: trip.id, ...changes }, ['tripId'], changes);
  return fromRow(await saving.returningAll().executeTakeFirstOrThrow());
}

/** A trip that is published now, with `hidden` set while it is under review. One that `viewerId` muted is left out. */
export const findPublished = async (db, id, viewerId) =>
  fromRow(
    await db
      .selectFrom('publications')
      .innerJoin('trips', 'trips.id', 'publications.tripId')
      .select(['publications.id', 'tripId', 'publications.ownerId', 'copyCount', 'snapshot', 'trips.hidden'])
      .select(['levels', 'reportsBy'])
      .where('publications.id', '=', id)
      .where('snapshot', 'is not', null)
      .$if(Boolean(viewerId), (query) => query.where(notMutedBy(viewerId, 'publications.ownerId')))
      .executeTakeFirst(),
  );

const selectCards = prepared((db, $) =>
  db
    .selectFrom('publications')
    .select(['id', 'copyCount', 'card'])
    .where(isOneOf(db, 'id', $.ids)),
);

export async function listCards(db, ids) {
  const rows = await selectCards(db, { ids: JSON.stringify(ids) });
  const byId = new Map(rows.map((row) => [row.id, fromRow(row)]));
  return ids.map((id) => byId.get(id)).filter((row) => row?.card);
}

/** Each account counts once, however many copies it makes. */
export async function countCopy(db, publicationId, userId) {
  if (!(await insertUnlessTaken(db, 'publicationCopiers', { publicationId, userId }))) return;
  for (const table of ['publications', 'listings'])
    await updateById(db, table, publicationId, { copyCount: sql`"copyCount" + 1` }).execute();
}

/** The owner's own show-or-mask choices, by stop id. */
export async function listMasks(db, tripId) {
  const rows = await db.selectFrom('stopMasks').select(['stopId', 'masked']).where('tripId', '=', tripId).execute();
  return Object.fromEntries(rows.map(({ stopId, masked }) => [stopId, masked]));
}

/** False, with nothing saved, when an id is not one of the trip's stops. Deleted stops count, since Undo revives them. */
export async function saveMasks(db, tripId, masks) {
  const known = new Set(await valuesOf('id', db.selectFrom('stops').where('tripId', '=', tripId)));
  const rows = Object.entries(masks).map(([stopId, masked]) => ({ stopId, tripId, masked }));
  if (!rows.every((row) => known.has(row.stopId))) return false;
  for (const chunk of inChunks(rows))
    await upsert(db, 'stopMasks', chunk, ['stopId'], { masked: sql`excluded.masked` }).execute();
  return true;
}

export async function dropMasks(db, stopIds) {
  for (const chunk of inChunks(stopIds)) await db.deleteFrom('stopMasks').where('stopId', 'in', chunk).execute();
}

const selectPublicPlaces = preparedByShape((db, $, columns) => {
  const query = db
    .selectFrom('places')
    .where(isOneOf(db, 'id', $.ids))
    .where('source', '!=', 'user');
  return columns ? query.select(columns) : query.selectAll();
});

/** Public places as they are today, by id. `columns` narrows the rows. */
export async function findPublicPlaces(db, ids, columns) {
  const places = await selectPublicPlaces(db, columns, { ids: JSON.stringify(ids) });
  return Object.fromEntries(places.map((place) => [place.id, place]));
}

/** As much of today's public places as tells their gluten level. */
export const findPlaceLevels = (db, ids) =>
  findPublicPlaces(db, [...new Set(ids)], ['id', 'gfLevel', 'unconfirmed', 'hidden']);
