import { distanceM } from '../../../domain/geo/points.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { notMutedBy } from './mutes.js';
import { stripTable, stripsAround } from './nearby.js';
import { IS_PUBLIC } from './placeSearch.js';

const findListed = prepared((db, $) =>
  db
    .selectFrom(stripTable(db, $.strips).as('strip'))
    .crossJoin('places')
    .select(['places.id', 'lat', 'lng'])
    .distinct()
    .where(sql`places.band = strip.band and lng between west and east and lat between south and north`)
    .where(sql`"gfLevel" in (${sql.join(LISTED_LEVELS.map((level) => sql.lit(level)))})`)
    .where(IS_PUBLIC)
    .where(notMutedBy($.userId, 'places.createdBy')),
);

/** For each point, how many venues with a gluten-free listing lie within `radiusM` of it. */
export async function countListedNear(db, points, { radiusM, userId }) {
  const strips = JSON.stringify(points.flatMap((point) => stripsAround(point, radiusM)));
  const venues = await findListed(db, { strips, userId });
  return points.map((point) => venues.filter((venue) => distanceM(point, venue) <= radiusM).length);
}
