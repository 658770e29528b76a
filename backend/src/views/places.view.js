import { claimOf } from '../../../domain/places/claims.js';
import { NO_VISITS } from '../../../domain/places/visits.js';
import { DEFAULT_LANGUAGE } from '../../../domain/i18n/languages.js';
import { pick } from '../http/respond.js';

/** The `createdBy` that a user is told: their own id for what they added, and never anyone else's. */
export const authorFor = (user, { createdBy }) => (createdBy === user.id ? createdBy : null);

export const visitsOf = ({ visitsJson }) => (visitsJson ? JSON.parse(visitsJson) : NO_VISITS);

/** A place as anyone may see it, with its venue's one claim. A new column stays private until it is listed here. */
export function presentPlace(place) {
  const claim = claimOf(place, place.sourcesJson && JSON.parse(place.sourcesJson));
  // Spreading objects into one this large is slow enough to show in a list of fifty.
  const shown = {
    id: place.id,
    venueId: place.duplicateOf ?? place.id,
    name: place.name,
    type: place.type,
    category: place.category,
    latinName: place.latinName,
    brand: place.brand,
    cuisine: place.cuisine?.split(';') ?? [],
    diets: place.dietsJson ? JSON.parse(place.dietsJson) : {},
    lat: place.lat,
    lng: place.lng,
    address: place.address,
    phone: place.phone,
    website: place.website,
    openingHours: place.openingHours,
    source: place.source,
    sourceName: place.sourceName,
    sourceDate: place.sourceDate,
    osmId: place.osmId,
    checkedOn: place.checkedOn,
    gfCheckedOn: place.hidden ? null : place.gfCheckedOn,
    gfLevel: claim.gfLevel,
    gfNote: claim.gfNote,
    gfSources: claim.gfSources,
    gfDisputed: claim.gfDisputed,
    visits: visitsOf(place),
    unconfirmed: place.unconfirmed,
    hidden: place.hidden,
    removed: place.removed,
    reportCount: place.reportCount,
    createdAt: place.createdAt,
  };
  if (place.distanceM !== undefined) shown.distanceM = place.distanceM;
  return shown;
}

/** Without `visits`, so that a report need not revise every trip that stops there. */
export function presentPlaceInTrip(place) {
  const { visits: _visits, ...shown } = presentPlace(place);
  return shown;
}

/** Its author also learns that it is theirs, and what they `submitted`, which the venue's claim may differ from. */
export function presentPlaceTo(user, place) {
  const createdBy = authorFor(user, place);
  const submitted = { gfLevel: place.ownLevel, gfNote: place.gfNote };
  return Object.assign(presentPlace(place), { createdBy }, createdBy && !place.hidden && { submitted });
}

export const presentSavedPlace = (user, { id, createdAt }, place) => ({
  id,
  userId: user.id,
  placeId: place.id,
  createdAt,
  place: presentPlaceTo(user, place),
});

const TRUCK_STOP_FIELDS = [
  ...['id', 'truckName', 'lat', 'lng', 'address', 'createdAt', 'changedAt', 'reportCount', 'hidden', 'removed'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'timeZone'],
];

export function presentTruckStop(truckStop, user) {
  const origin = { source: 'community', sourceDate: (truckStop.changedAt ?? truckStop.createdAt).slice(0, 10) };
  return {
    ...pick(truckStop, TRUCK_STOP_FIELDS),
    ...origin,
    ...claimOf({ ...truckStop, ...origin }),
    createdBy: user ? authorFor(user, truckStop) : null,
  };
}

/** A food truck stop as every member of a trip sees it. */
export const presentTruckStopInTrip = (truckStop) =>
  truckStop.hidden
    ? { id: truckStop.id, hidden: true, removed: truckStop.removed, gfLevel: 'unknown' }
    : presentTruckStop(truckStop);

export const presentCity = (city) =>
  pick(city, ['id', 'name', 'region', 'country', 'countryCode', 'lat', 'lng', 'timeZone', 'population', 'radiusKm']);

/** The gazetteer names countries in English, and a phone has no Intl.DisplayNames to translate them with. */
export const presentCityIn = (language, city) => ({
  ...presentCity(city),
  ...(language !== DEFAULT_LANGUAGE && {
    country: new Intl.DisplayNames(language, { type: 'region' }).of(city.countryCode),
  }),
});
