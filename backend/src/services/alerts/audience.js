// Who a subject concerns, and why. New alerts and waiting ones are both checked here.
import { ALERT_RULES, isTripSoon } from '../../../../domain/events/alerts.js';
import { distanceM } from '../../../../domain/geo/points.js';
import { datePart, localTimeAt } from '../../../../domain/localTime.js';
import * as audiences from '../../models/audiences.js';
import { reachOf, zoneAt } from '../events/locality.js';
import { citiesAround, findCity, listAreas } from '../search/gazetteer.js';

const WIDEST_HOME_M = 50_000;
const { cityRadiusM, nearbyRadiusM, locationKeptMs } = ALERT_RULES;

const todayAt = (subject, nowMs) => datePart(localTimeAt(nowMs, subject.timeZone ?? zoneAt(subject)));
const match = ({ userId }, reason, reasonName = null) => ({ userId, reason, reasonName });

/** The event's own city first, then the towns around it, nearest first, then the islands and regions that it is in. */
export const citiesOf = (event) => [
  ...(event.cityId ? [findCity(event.cityId)] : []).filter(Boolean),
  ...citiesAround(event, cityRadiusM).filter((city) => city.id !== event.cityId),
  ...listAreas().filter((area) => distanceM(area, event) <= reachOf(area)),
];

async function* byCity(db, event, nowMs, userIds) {
  const cities = citiesOf(event);
  if (cities.length === 0) return;
  const cityIds = cities.map((city) => city.id);

  const followed = await audiences.followedAmong(db, cityIds);
  for (const city of cities.filter(({ id }) => followed.has(id)))
    for await (const rows of audiences.followersOf(db, city.id, userIds))
      yield rows.map((row) => match(row, 'wishlist', city.name));

  const destinations = await audiences.destinationsAmong(db, cityIds);
  const dayCities = await audiences.dayCitiesAmong(db, cityIds);
  for (const city of cities) {
    const readers = [
      destinations.has(city.id) && audiences.travellersTo,
      dayCities.has(city.id) && audiences.travellersThrough,
    ];
    for (const travellers of readers.filter(Boolean))
      for await (const rows of travellers(db, city.id, todayAt(city, nowMs), userIds))
        yield rows.map((row) => match(row, 'trip', city.name));
  }
}

async function* byHome(db, subject, _nowMs, userIds) {
  for await (const rows of audiences.homesAround(db, subject, WIDEST_HOME_M, userIds))
    yield rows.filter((home) => distanceM(home, subject) <= home.homeRadiusKm * 1000).map((row) => match(row, 'home'));
}

async function* byCurrentLocation(db, subject, nowMs, userIds) {
  const isFresh = ({ seenAt }) => Math.abs(nowMs - Date.parse(seenAt)) <= locationKeptMs;
  for await (const rows of audiences.locationsAround(db, subject, nearbyRadiusM, userIds))
    yield rows
      .filter((row) => isFresh(row) && distanceM(row, subject) <= nearbyRadiusM)
      .map((row) => match(row, 'nearby'));
}

async function* byPlannedStop(db, subject, nowMs, userIds) {
  const today = todayAt(subject, nowMs);
  for await (const rows of audiences.plannedStopsAround(db, subject, nearbyRadiusM, today, userIds))
    yield rows
      .filter((stop) => isTripSoon(stop, today) && distanceM(stop, subject) <= nearbyRadiusM)
      .map((stop) => match(stop, 'trip', (stop.dayCityId && findCity(stop.dayCityId)?.name) ?? stop.destinationCity));
}

const RULES = { event: [byCity], food_truck: [byHome, byCurrentLocation], new_spot: [byHome, byPlannedStop] };

/** Short pages of `{ userId, reason, reasonName }`, best reason first. A user can appear more than once. */
export async function* audienceOf(db, subject, nowMs, userIds) {
  for (const rule of RULES[subject.kind]) yield* rule(db, subject, nowMs, userIds);
}

/** Gathers matches that can be written by one statement, as `{ userIds, reason, reasonName }`. */
export function groupByReason(matches) {
  const groups = new Map();
  for (const { userId, reason, reasonName } of matches) {
    const key = `${reason} ${reasonName}`;
    if (!groups.has(key)) groups.set(key, { userIds: [], reason, reasonName });
    groups.get(key).userIds.push(userId);
  }
  return [...groups.values()];
}

/** Each user's first match, by user. */
export const bestMatches = (matches) => new Map([...matches].reverse().map((each) => [each.userId, each]));
