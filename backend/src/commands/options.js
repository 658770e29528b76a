// The options that the commands which load events and listings share.
import { EVENT_LIMITS } from '../../../domain/events/events.js';
import { codePointCount } from '../../../domain/text.js';
import { OperatorError } from '../http/errors.js';
import { searchCities } from '../services/search/gazetteer.js';

/** The town that `--city` names. It is printed, so that the operator sees a wrong namesake. */
export function cityCalled(name) {
  const [city] = searchCities(name, 1);
  if (!city) throw new OperatorError(`No city is called ${name}.`);
  console.log(`Looking for venues around ${[city.name, city.region, city.country].filter(Boolean).join(', ')}.`);
  return city;
}

export function sourceNameOf(source) {
  const name = source?.trim();
  if (name && codePointCount(name) > EVENT_LIMITS.sourceName)
    throw new OperatorError(`--source can be at most ${EVENT_LIMITS.sourceName} characters.`);
  return name;
}
