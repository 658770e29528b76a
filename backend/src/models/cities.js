// The world's towns, from GeoNames, and the islands, regions and parks of data/destinations, which have a `radiusKm`.
// They never change at run time, so they are a read-only file that scripts/build/gazetteer.step.js makes,
// whichever database holds the users' data.
import Database from 'better-sqlite3';
import { GAZETTEER_FILE } from '../config/paths.js';
import { rowReader } from '../db/sqliteRows.js';

const CITY =
  'cast(cities.id as text) as id, name, region, country, countryCode, lat, lng, timeZone, population, radiusKm';
const CANDIDATES = 200;

let queries;

function openQueries() {
  const file = new Database(GAZETTEER_FILE, { readonly: true, fileMustExist: true });
  const reader = (sql) => rowReader(file.prepare(sql));
  const byPrefix = (table) =>
    reader(`
      select ${CITY}, area, score from (
        select cityId, max(weight * case when folded = :prefix then 8 else 1 end) as score from ${table}
        where folded >= :prefix and folded < :prefix || char(1114111) group by cityId order by score desc limit ${CANDIDATES}
      ) join cities on cities.id = cityId order by score desc`);
  return {
    byId: reader(`select ${CITY} from cities where id = ?`),
    areaById: reader('select area from cities where id = ?'),
    byPrefix: byPrefix('names'),
    byShortPrefix: byPrefix('majorNames'),
    byName: reader(`select ${CITY} from names join cities on cities.id = cityId where folded = ? order by weight desc`),
    byCountry: reader(
      `select ${CITY} from countryNames join cities on cities.id = cityId where folded = ? order by population desc`,
    ),
    byAnyMajorName: reader(`
      select ${CITY} from majorNames join cities on cities.id = cityId
      where folded in (select value from json_each(?)) order by weight desc`),
    inBox: reader(`select ${CITY} from cities
      where lat between :south and :north and lng between :west and :east and radiusKm = 0`),
    areas: reader(`select ${CITY} from cities where radiusKm > 0`)([]),
  };
}

export const cityQuery = (name) => (queries ??= openQueries())[name];
