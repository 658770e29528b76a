// An area is the square round a point that a trip asked for. Its id is the name of the region that it becomes.
import { hash } from 'node:crypto';
import { DAY_MS } from '../../../../../domain/dates.js';
import { boxHolds } from '../../../../../domain/geo/points.js';
import { townAt } from '../../../services/search/gazetteer.js';
import { squareAround } from '../../boxes.js';
import { outlineHolds } from '../../outline.js';
import { slugOf } from '../source.js';

const RADIUS_M = 12_000;
// Anyone can read a region's box, so its centre must not be a stop, which may be someone's home.
const CENTRE_GRID_DEGREES = 0.05;
const POINT_GRID_DEGREES = 0.001;
const OLD_AFTER_MS = 90 * DAY_MS;

const onGrid = (degrees, step) => Number((Math.round(degrees / step) * step).toFixed(3));
const snapped = ({ lat, lng }, step) => ({ lat: onGrid(lat, step), lng: onGrid(lng, step) });

/** A point as an area stores it, to about 100 m. */
export const roughly = (point) => snapped(point, POINT_GRID_DEGREES);

export function areaAround({ lat, lng }) {
  const town = slugOf(townAt({ lat, lng })?.name ?? '') || 'area';
  return { id: `${town.slice(0, 50)}-${hash('sha1', `${lat},${lng}`).slice(0, 6)}`, lat, lng };
}

export const boxOfArea = (area) => squareAround(snapped(area, CENTRE_GRID_DEGREES), RADIUS_M);

/** A box near a border reaches past the extract that it was cut from, and has no streets there. */
export const regionHolds = ({ box, automatic }, point) =>
  boxHolds(box, point) && (!automatic || outlineHolds(automatic.outline, point));

export const isOld = (dataMs, nowMs) => nowMs - dataMs > OLD_AFTER_MS;
