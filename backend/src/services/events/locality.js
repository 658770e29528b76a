import { createRequire } from 'node:module';
import { ALERT_RULES } from '../../../../domain/alerts.js';
import { citiesAround } from '../gazetteer.js';

const require = createRequire(import.meta.url);

const IN_TOWN_M = 3000;
const REMOTE_M = 100_000;

// The gazetteer lists districts and suburbs too. Weighing size against distance gives "Rome", not "Trevi".
const pull = (city) => city.population / (city.distanceM + 2000) ** 2;

/** The zone lookup is rough near borders, so it gives way when every town close by disagrees with it. */
export function zoneAt(point) {
  const lookedUp = require('@photostructure/tz-lookup')(point.lat, point.lng);
  const zones = citiesAround(point, IN_TOWN_M).map((city) => city.timeZone);
  return zones.length === 0 || zones.includes(lookedUp) ? lookedUp : zones[0];
}

/** The city that a venue counts as being in, and its zone. */
export function localityOf(point) {
  const city =
    citiesAround(point, ALERT_RULES.cityRadiusM).sort((a, b) => pull(b) - pull(a))[0] ??
    citiesAround(point, REMOTE_M)[0];
  return { cityId: city?.id ?? null, cityName: city?.name ?? null, timeZone: zoneAt(point) };
}

/** Where a city's events are looked for. */
export const areaOfCity = ({ lat, lng }, cityId) => ({ lat, lng, cityId, radiusM: ALERT_RULES.cityRadiusM });
