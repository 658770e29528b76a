// Nearby queries without a spatial extension: rows carry their band of latitude, and an index on
// (band, lng) turns a box into a few short range scans on either database.
import { boxesAround } from '../../../domain/geo.js';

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
