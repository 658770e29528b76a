// Reads --box, --around and --radius.
import { OperatorError } from '../../http/errors.js';
import { searchCities } from '../../services/search/gazetteer.js';
import { squareAround } from '../boxes.js';

const DEFAULT_RADIUS_KM = 15;
const MAX_RADIUS_KM = 500;

function parseBox(text) {
  const numbers = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  const [west, south, east, north] = numbers;
  const isValid = -180 <= west && west < east && east <= 180 && -90 <= south && south < north && north <= 90;
  if (numbers.length === 4 && isValid) return { south, north, west, east };
  throw new OperatorError('--box takes WEST,SOUTH,EAST,NORTH in degrees, such as --box=12.4,41.85,12.56,41.95.');
}

/** `{ cutTo, city }`, either of which may be missing. */
export function areaFromOptions({ box, around, radius }) {
  if (box && around) throw new OperatorError('Give --box or --around, not both.');
  if (radius && !around) throw new OperatorError('--radius needs --around CITY.');
  if (!around) return { cutTo: box === undefined ? undefined : parseBox(box) };

  const radiusKm = Number(radius ?? DEFAULT_RADIUS_KM);
  if (!(radiusKm > 0 && radiusKm <= MAX_RADIUS_KM))
    throw new OperatorError(`--radius takes a number of kilometres, up to ${MAX_RADIUS_KM}.`);
  const [city] = searchCities(around, 1);
  if (!city) throw new OperatorError(`No town is called "${around}". Check the spelling, or use --box.`);
  return { cutTo: squareAround(city, radiusKm * 1000), city };
}
