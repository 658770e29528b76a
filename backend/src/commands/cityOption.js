import { OperatorError } from '../http/errors.js';
import { searchCities } from '../services/search/gazetteer.js';

/** The town that `--city` names. It is printed, so that the operator sees a wrong namesake. */
export function cityCalled(name) {
  const [city] = searchCities(name, 1);
  if (!city) throw new OperatorError(`No city is called ${name}.`);
  console.log(`Looking for venues around ${[city.name, city.region, city.country].filter(Boolean).join(', ')}.`);
  return city;
}
