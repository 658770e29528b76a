// Events and truck stops are searched alike: public, not yet over, in an area and on some dates, soonest first.
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { EVENT_LIMITS } from '../../../domain/events/events.js';
import { boxesAround } from '../../../domain/geo/points.js';
import { LONGEST_STAY_DAYS } from '../../../domain/places/truckStops.js';
import { sql } from '../db/kysely.js';
import { notMutedBy } from './mutes.js';
import { inBoxAround } from './nearby.js';

const RADIANS = Math.PI / 180;
const LONGEST_DAYS = { events: EVENT_LIMITS.days, truckStops: LONGEST_STAY_DAYS };

function inCircle(centre, radiusM) {
  const [{ south, north }] = boxesAround(centre, radiusM);
  const widest = Math.sin((Math.max(north - centre.lat, centre.lat - south) * RADIANS) / 2) ** 2;
  const haversine = (column) => sql`power(sin(radians(${sql.ref(column)} - ${centre[column]}) / 2), 2)`;
  const chord = sql`${haversine('lat')} + cos(radians(lat)) * ${Math.cos(centre.lat * RADIANS)} * ${haversine('lng')}`;
  return (eb) => eb.and([inBoxAround(centre, radiusM)(eb), eb(chord, '<=', widest)]);
}

export const isOnOrAfter = (table, date) => (eb) =>
  eb.or([eb(`${table}.localEnd`, '>', `${date}T00:00`), eb(`${table}.localStart`, '>=', date)]);

/** `area` is `{ lat, lng, radiusM, cityId? }`, and `from` and `to` are dates at the venue. */
export function upcoming(db, table, { userId, at, area, from, to }) {
  const notOver = (eb) => eb('endsAt', '>=', at);
  // Each way of being in the area repeats the time, so that each is one range of its own index.
  const inArea = (eb) =>
    eb.or(
      [inCircle(area, area.radiusM)(eb), ...(area.cityId ? [eb('cityId', '=', area.cityId)] : [])].map((here) =>
        eb.and([here, notOver(eb)]),
      ),
    );
  // With no area the index of starts is walked, from the earliest start of anything that can still be on.
  const anywhere = (eb) =>
    eb.and([notOver(eb), eb('startsAt', '>=', toInstant(Date.parse(at) - LONGEST_DAYS[table] * DAY_MS))]);
  return db
    .selectFrom(table)
    .where(area ? inArea : anywhere)
    .where('hidden', '=', false)
    .where(notMutedBy(userId, `${table}.createdBy`))
    .$if(Boolean(from), (query) => query.where(isOnOrAfter(table, from)))
    .$if(Boolean(to), (query) => query.where('localStart', '<=', `${to}T23:59`));
}

/** `after` is the `[startsAt, id]` of the last row seen. */
export const soonestFirst = (query, { after, limit }) =>
  query
    .selectAll()
    .$if(Boolean(after), (rest) => rest.where((eb) => eb(eb.refTuple('startsAt', 'id'), '>', eb.tuple(...after))))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit)
    .execute();
