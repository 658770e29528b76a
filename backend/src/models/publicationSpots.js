// Where published trips lie. A position is a point on a unit sphere, where straight distance sorts as
// distance over the ground does, with no special case for the poles or longitude 180.
import { hasLocation } from '../../../domain/geo/points.js';
import { sql } from '../db/kysely.js';
import { upsert } from './queries.js';

// A trip with no position lies off the sphere, and so sorts last.
const NOWHERE = { x: 0, y: 0, z: 4 };
const EARTH_RADIUS_KM = 6371;
const REACHES = [...[60, 500, 2000, 7000].map((km) => km / EARTH_RADIUS_KM), 6];
const FIRST_RUN_TRIPS = 100;
const MOST_SPOTS_IN_A_RUN = 1000;

export function onSphere(point) {
  const [lat, lng] = [point.lat, point.lng].map((degrees) => (degrees * Math.PI) / 180);
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

/** A spot stays after its trips are deleted, so for privacy it is never more precise than a town. */
export const spotOf = (point) =>
  hasLocation(point)
    ? onSphere({ lat: Math.round(point.lat * 20) / 20, lng: Math.round(point.lng * 20) / 20 })
    : NOWHERE;

export const closenessTo = ({ x, y, z }) =>
  sql`(0 - (x - ${x}) * (x - ${x}) - (y - ${y}) * (y - ${y}) - (z - ${z}) * (z - ${z}))`;

/** A count only sizes the runs below, so one that is too high after a removal costs nothing but a query. */
export function recountSpot(db, { x, y, z }) {
  const count = db
    .selectFrom('listings')
    .select(db.fn.countAll().as('count'))
    .where((eb) => eb.and({ z, x, y }));
  return upsert(db, 'listingSpots', { z, x, y, count }, ['z', 'x', 'y'], { count: sql`excluded.count` }).execute();
}

/** The circle grows, so that far spots are read only when near ones run out. */
async function* spotsOutward(db, centre, fromRank) {
  const closeness = closenessTo(centre);
  let unread = [closeness, '<=', fromRank];
  for (const reach of REACHES) {
    const edge = -(reach ** 2);
    if (fromRank < edge) continue;
    yield db
      .selectFrom('listingSpots')
      .select(['x', 'y', 'z', 'count', closeness.as('rank')])
      .where((eb) => eb.between('z', centre.z - reach, centre.z + reach))
      .where(closeness, '>=', edge)
      .where(...unread)
      .orderBy('rank', 'desc')
      .execute();
    unread = [closeness, '<', edge];
  }
}

/**
 * Lists of spots, nearest first, each holding few enough trips to sort quickly. A crowded spot is a run of its own.
 * A caller that asks for more has a narrow search, so each run may hold as many trips as all before it.
 */
export async function* runsOutward(db, centre, fromRank) {
  let passed = 0;
  for await (const spots of spotsOutward(db, centre, fromRank)) {
    let [run, held] = [[], 0];
    for (const spot of spots) {
      const isFull = held + spot.count > Math.max(FIRST_RUN_TRIPS, passed) || run.length >= MOST_SPOTS_IN_A_RUN;
      // Equally near spots stay together, since their trips interleave by date.
      if (isFull && run.length > 0 && run.at(-1).rank !== spot.rank) {
        yield run;
        [run, held, passed] = [[], 0, passed + held];
      }
      run.push(spot);
      held += spot.count;
    }
    if (run.length > 0) yield run;
    passed += held;
  }
}
