// Nearby queries without a spatial extension: rows carry their band of latitude, and an index on
// (band, lng) turns a box into a few short range scans on either database.
import { boxesAround, clamp } from '../../../domain/geo/points.js';
import { isPostgres } from '../db/columns.js';
import { sql } from '../db/kysely.js';

const BANDS_PER_DEGREE = 50;

export const bandOf = (lat) => Math.floor((lat + 90) * BANDS_PER_DEGREE);

/** A `where` condition for the box around a circle. Check the exact distance on the rows that it returns. */
export const inBoxAround = (centre, radiusM) => (eb) =>
  eb.or(
    boxesAround(centre, radiusM).map(({ south, north, west, east }) => {
      const bands = Array.from({ length: bandOf(north) - bandOf(south) + 1 }, (_, i) => bandOf(south) + i);
      return eb.and([eb('band', 'in', bands), eb.between('lng', west, east), eb.between('lat', south, north)]);
    }),
  );

const RADIANS = Math.PI / 180;
const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;
const cos = (degrees) => Math.cos(degrees * RADIANS);

/**
 * The circle as `[band, south, north, west, east]` strips, nearest first, each only as wide as the circle is in
 * that band. Unlike a box, they have no corners that could hold a whole city.
 */
export function stripsAround(centre, radiusM) {
  const [{ south, north }] = boxesAround(centre, radiusM);
  const angle = Math.max(north - centre.lat, centre.lat - south);
  const widestLat = Math.asin(clamp(Math.sin(centre.lat * RADIANS) / cos(angle), -1, 1)) / RADIANS;

  const strips = [];
  for (let band = bandOf(south); band <= bandOf(north); band += 1) {
    const lat = clamp(widestLat, band / BANDS_PER_DEGREE - 90, (band + 1) / BANDS_PER_DEGREE - 90);
    const share = (haversine(angle) - haversine(lat - centre.lat)) / (cos(centre.lat) * cos(lat));
    const reach = (2 * Math.asin(Math.sqrt(clamp(share, 0, 1)))) / RADIANS;
    const [west, east] = reach >= 180 ? [-180, 180] : [centre.lng - reach, centre.lng + reach];
    strips.push([band, south, north, west, east]);
    if (west < -180) strips.push([band, south, north, west + 360, 180]);
    if (east > 180) strips.push([band, south, north, -180, east - 360]);
  }
  return strips.sort(([a], [b]) => Math.abs(a - bandOf(centre.lat)) - Math.abs(b - bandOf(centre.lat)));
}

/** A table of `key, south, north, west, east` from rows given as JSON text, so that one statement serves any boxes. */
export const boxTable = (db, json, key, keyType) =>
  isPostgres(db)
    ? sql`(select (s->>0)::${sql.raw(keyType)} as ${sql.ref(key)}, (s->>1)::float8 as south, (s->>2)::float8 as north,
        (s->>3)::float8 as west, (s->>4)::float8 as east from jsonb_array_elements(${json}::jsonb) s)`
    : sql`(select value->>0 as ${sql.ref(key)}, value->>1 as south, value->>2 as north, value->>3 as west, value->>4 as east
        from json_each(${json}) limit -1 offset 0)`;

export const stripTable = (db, json) => boxTable(db, json, 'band', 'int');
