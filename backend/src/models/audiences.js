// The people whom a subject may concern, a page at a time. With `userIds`, only those people are read.
import { boxesAround } from '../../../domain/geo/points.js';
import { sql } from '../db/kysely.js';
import { valuesOf } from './queries.js';

const PAGE_SIZE = 250;

/** Walks a query in the order of `keys` (result name to column), starting after the values in `start`. */
async function* pagesOf(query, keys, start, { userColumn, userIds }) {
  const columns = Object.values(keys);
  if (userIds) {
    yield await query.where(userColumn, 'in', userIds).execute();
    return;
  }
  const ordered = columns.reduce((sorted, column) => sorted.orderBy(column), query).limit(PAGE_SIZE);
  const key = sql.join(columns.map((column) => sql.ref(column)));
  for (let after = start; after;) {
    const rows = await ordered.where(sql`(${key}) > (${sql.join(after)})`).execute();
    yield rows;
    after = rows.length === PAGE_SIZE && Object.keys(keys).map((name) => rows.at(-1)[name]);
  }
}

/** Pages of the rows in the box around a circle. The caller checks the exact distance. */
async function* pagesAround(query, { lat, lng, keys, centre, radiusM, ...who }) {
  for (const { south, north, west, east } of boxesAround(centre, radiusM)) {
    // The walk starts at the southern edge, with no condition for it: given a second lower bound, SQLite rereads from it for each page.
    const inBox = query.where(lat, '<=', north).where((eb) => eb.between(lng, west, east));
    yield* pagesOf(inBox, { lat, ...keys }, [south, ...Object.keys(keys).map(() => '')], who);
  }
}

const withActiveMembers = (query) =>
  query.innerJoin('tripMembers', 'tripMembers.tripId', 'trips.id').where('tripMembers.state', '=', 'active');

const cityIdsAmong = async (query, cityIds) =>
  new Set(await valuesOf('cityId', query.distinct().where('cityId', 'in', cityIds)));

export const followedAmong = (db, cityIds) => cityIdsAmong(db.selectFrom('wishlistCities'), cityIds);

export const destinationsAmong = (db, cityIds) => cityIdsAmong(db.selectFrom('trips'), cityIds);

export const dayCitiesAmong = (db, cityIds) => cityIdsAmong(db.selectFrom('tripDays'), cityIds);

export const followersOf = (db, cityId, userIds) =>
  pagesOf(db.selectFrom('wishlistCities').select('userId').where('cityId', '=', cityId), { userId: 'userId' }, [''], {
    userColumn: 'userId',
    userIds,
  });

const travellers = (db, whichTrips, today, userIds) =>
  pagesOf(
    withActiveMembers(db.selectFrom('trips'))
      .select(['trips.id as tripId', 'tripMembers.userId'])
      .where(...whichTrips)
      .where('trips.endDate', '>=', today),
    { tripId: 'trips.id', userId: 'tripMembers.userId' },
    ['', ''],
    { userColumn: 'tripMembers.userId', userIds },
  );

export const travellersTo = (db, cityId, today, userIds) =>
  travellers(db, ['trips.cityId', '=', cityId], today, userIds);

/** The members of trips with a day that names the city. */
export function travellersThrough(db, cityId, today, userIds) {
  const tripIds = db.selectFrom('tripDays').select('tripDays.tripId').where('tripDays.cityId', '=', cityId);
  return travellers(db, ['trips.id', 'in', tripIds], today, userIds);
}

export const homesAround = (db, centre, radiusM, userIds) =>
  pagesAround(db.selectFrom('users').select(['id as userId', 'homeLat as lat', 'homeLng as lng', 'homeRadiusKm']), {
    lat: 'homeLat',
    lng: 'homeLng',
    keys: { userId: 'id' },
    centre,
    radiusM,
    userColumn: 'id',
    userIds,
  });

export const locationsAround = (db, centre, radiusM, userIds) =>
  pagesAround(db.selectFrom('userLocations').selectAll(), {
    lat: 'lat',
    lng: 'lng',
    keys: { userId: 'userId' },
    centre,
    radiusM,
    userColumn: 'userId',
    userIds,
  });

/** The city that a stop's day names, or else the latest day before it. Null while the trip is at its destination. */
const dayCityOfStop = (eb) =>
  eb
    .selectFrom('tripDays as own')
    .innerJoin('tripDays as earlier', 'earlier.tripId', 'own.tripId')
    .select('earlier.cityId')
    .whereRef('own.id', '=', 'stops.dayId')
    .whereRef('earlier.date', '<=', 'own.date')
    .where('earlier.removed', '=', false)
    .where('earlier.cityId', 'is not', null)
    .orderBy('earlier.date', 'desc')
    .limit(1)
    .as('dayCityId');

/** One row for each stop and active member, of trips that end on `endingFrom` or later. */
export const plannedStopsAround = (db, centre, radiusM, endingFrom, userIds) =>
  pagesAround(
    withActiveMembers(db.selectFrom('stops').innerJoin('trips', 'trips.id', 'stops.tripId'))
      .select(['stops.id', 'stops.lat', 'stops.lng', 'stops.tripId', 'tripMembers.userId'])
      .select(['trips.destinationCity', 'trips.startDate', 'trips.endDate', dayCityOfStop])
      .where('stops.deletedAt', 'is', null)
      .where('stops.dayId', 'is not', null)
      .where('trips.endDate', '>=', endingFrom),
    {
      lat: 'stops.lat',
      lng: 'stops.lng',
      keys: { tripId: 'stops.tripId', id: 'stops.id', userId: 'tripMembers.userId' },
      centre,
      radiusM,
      userColumn: 'tripMembers.userId',
      userIds,
    },
  );
