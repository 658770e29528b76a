import { bandOf, inBoxAround } from './nearby.js';
import { hasRows } from './queries.js';

/** The date of the newest OpenStreetMap data that has been imported, or undefined. */
export async function findNewestOsmDate(db) {
  const newest = db.selectFrom('places').select(db.fn.max('sourceDate').as('date')).where('source', '=', 'osm');
  return (await newest.executeTakeFirst()).date ?? undefined;
}

export const hasNewerListingNear = (db, place, radiusM) =>
  hasRows(
    db
      .selectFrom('places')
      .where('source', '=', 'osm')
      .where(inBoxAround(place, radiusM))
      .where('sourceDate', '>', place.sourceDate),
  );

/** Places imported from OpenStreetMap with a gluten claim of their own, in `box` if it is given. */
export const listOsmClaims = (db, box) =>
  db
    .selectFrom('places')
    .where('source', '=', 'osm')
    .where('ownLevel', '!=', 'unknown')
    .where('osmId', 'is not', null)
    .select(['id', 'osmId', 'lat', 'lng'])
    .$if(Boolean(box), (query) =>
      query.where((eb) =>
        eb.and([
          eb.between('band', bandOf(box.south), bandOf(box.north)),
          eb.between('lng', box.west, box.east),
          eb.between('lat', box.south, box.north),
        ]),
      ),
    )
    .execute();

export const listAssociationPlaces = (db, sourceName) =>
  db
    .selectFrom('places')
    .select(['id', 'name', 'address', 'lat', 'lng', 'ownLevel'])
    .where('source', '=', 'association')
    .where('sourceName', '=', sourceName)
    .execute();
