import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';
import { ALERT_RULES } from '../../../../domain/events/alerts.js';
import { pointText } from '../../../../domain/geo/points.js';
import { localTimeAt } from '../../../../domain/localTime.js';
import { citiesAround, findCity } from '../search/gazetteer.js';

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

const WINTER_AND_SUMMER = [Date.UTC(2030, 0, 15), Date.UTC(2030, 6, 15)];
const clocksAgree = (a, b) => WINTER_AND_SUMMER.every((ms) => localTimeAt(ms, a) === localTimeAt(ms, b));

function findLocality(point) {
  const city =
    citiesAround(point, ALERT_RULES.cityRadiusM).sort((a, b) => pull(b) - pull(a))[0] ??
    citiesAround(point, REMOTE_M)[0];
  // Western Rome looks up as the Vatican's zone. Where the clocks agree, the city's own zone is the better name.
  const zone = zoneAt(point);
  const timeZone = city && clocksAgree(city.timeZone, zone) ? city.timeZone : zone;
  return { cityId: city?.id ?? null, cityName: city?.name ?? null, timeZone };
}

// A calendar's venues repeat, and each look-up reads every town around.
const localities = new LRUCache({ max: 1000, memoMethod: (_key, _stale, { context }) => findLocality(context) });

/** The city that a venue counts as being in, and its zone. */
export const localityOf = (point) => localities.memo(pointText(point), { context: point });

/** How far from its centre a city's events can be. An island or region reaches as far as it is wide. */
export const reachOf = ({ radiusKm }) => Math.max(ALERT_RULES.cityRadiusM, radiusKm * 1000);

/** Where a city's events are looked for. */
export const areaOfCity = (city) => ({ lat: city.lat, lng: city.lng, cityId: city.id, radiusM: reachOf(city) });

/** A newer list of towns may have dropped one that is followed. */
export const areaOfFollowedCity = (followed) =>
  areaOfCity(findCity(followed.cityId) ?? { ...followed, id: followed.cityId, radiusKm: 0 });
