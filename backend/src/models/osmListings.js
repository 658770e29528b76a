import { bandOf, inBoxAround } from './nearby.js';
import { reindexPlace } from './placeWords.js';

// Reports and moderation are this server's own, and outlive every import.
const IMPORTED =
  'name type category lat lng address gfLevel checkedOn gfCheckedOn sourceDate phone website openingHours'.split(' ');

const osmPlaces = (db) => db.selectFrom('places').selectAll().where('source', '=', 'osm');

export function findOsmPlaces(db, places) {
  const ids = places.map(({ id }) => id);
  return osmPlaces(db).where('id', 'in', ids).execute();
}

export const hasNewerListingNear = async (db, place, radiusM) =>
  Boolean(
    await osmPlaces(db)
      .where(inBoxAround(place, radiusM))
      .where('sourceDate', '>', place.sourceDate)
      .limit(1)
      .executeTakeFirst(),
  );

/** Imported places with a gluten claim that is no newer than `date`. */
export const listClaimsInBox = (db, { south, north, west, east }, date) =>
  osmPlaces(db)
    .where((eb) =>
      eb.and([
        eb.between('band', bandOf(south), bandOf(north)),
        eb.between('lng', west, east),
        eb.between('lat', south, north),
      ]),
    )
    .where('gfLevel', '!=', 'unknown')
    .where('sourceDate', '<=', date)
    .execute();

/** Does nothing if the stored place is newer. */
export async function updateOsmPlace(db, place) {
  const updated = await db
    .updateTable('places')
    .set({ ...Object.fromEntries(IMPORTED.map((column) => [column, place[column]])), band: bandOf(place.lat) })
    .where('id', '=', place.id)
    .where('sourceDate', '<=', place.sourceDate)
    .returning('id')
    .executeTakeFirst();
  if (updated) await reindexPlace(db, place);
}
