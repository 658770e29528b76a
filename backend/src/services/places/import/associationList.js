// Saves an association's list. Its rows have no ids, so a second run knows them by name and address.
import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../../../domain/dates.js';
import { distanceM } from '../../../../../domain/geo/points.js';
import { foldText } from '../../../../../domain/text.js';
import { SAME_NAME_WITHIN_M, venueKeyOf } from '../../../../../domain/places/venues.js';
import { listAssociationPlaces } from '../../../models/osmListings.js';
import { searchCities } from '../../search/gazetteer.js';
import { geocodeText } from '../../search/geocode.js';
import { savePlaces, withdrawClaims } from '../listings.js';
import { readRecord } from './listRows.js';

const SAME_TOWN_M = 30_000;

/** A claim at the wrong address is worse than none, so a row needs a matching house number, or a name and no other address. */
async function locate(server, { fields, street, near }) {
  const find = async (text) => {
    const found = await geocodeText(server, text, near);
    return found && distanceM(found, near) <= SAME_TOWN_M ? found : undefined;
  };
  const { houseNumber } = venueKeyOf({ name: '', address: street });
  const named = await find(street ? `${fields.name}, ${street}` : fields.name);
  const isAtDoor = (found) =>
    found && houseNumber && `${found.name} ${found.address}`.match(/\d+/g)?.includes(houseNumber);
  const hasName = (found) => found && venueKeyOf(found).name === venueKeyOf(fields).name;
  if (hasName(named) || isAtDoor(named)) return named;
  if (!houseNumber) return undefined;

  const [addressed, namesake] = [await find(street), await find(fields.name)];
  return [addressed, hasName(namesake) && namesake].find(isAtDoor);
}

/** Gives `take(row, test)`, which hands out each stored listing of a row's name at most once. */
function storedListings(stored) {
  const byName = new Map();
  for (const place of stored) {
    const name = foldText(place.name);
    if (!byName.has(name)) byName.set(name, new Set());
    byName.get(name).add(place);
  }
  return {
    take({ fields }, test) {
      const namesakes = byName.get(foldText(fields.name)) ?? [];
      for (const place of namesakes) if (test(place)) return namesakes.delete(place) && place;
      return undefined;
    },
    rest: () => [...byName.values()].flatMap((namesakes) => [...namesakes]),
  };
}

function isUnchanged({ fields, point, near }, place) {
  if (point) return distanceM(point, place) <= SAME_NAME_WITHIN_M;
  return foldText(place.address) === foldText(fields.address) && (!near || distanceM(near, place) <= SAME_TOWN_M);
}

function readRows(records, { level, near }) {
  const [rows, skipped, seen, cities] = [[], [], new Set(), new Map()];
  const cityNamed = (name) => cities.get(name) ?? cities.set(name, searchCities(name, 1)[0]).get(name);
  for (const { label, record, problem } of records) {
    const row = {
      ...(problem ? { problem } : readRecord(record, level)),
      label: `${label} ${record.name ?? ''}`.trim(),
    };
    const key = JSON.stringify([row.fields, row.point, row.isListed]);
    if (row.problem) skipped.push({ label: row.label, reason: row.problem });
    else if (!seen.has(key)) rows.push({ ...row, near: row.point ?? near ?? (row.city && cityNamed(row.city)) });
    seen.add(key);
  }
  return { rows, skipped };
}

/**
 * Gives the counts, the `skipped` rows, and the names of earlier listings that the file lacks. Those keep their
 * claim, since an association may publish one file for each town.
 */
export async function saveAssociationList(server, records, { sourceName, date, announce, ...options }) {
  const { rows, skipped } = readRows(records, options);
  const stored = storedListings(await listAssociationPlaces(server.db, sourceName));
  for (const row of rows) row.stored = stored.take(row, (place) => isUnchanged(row, place));

  const [places, delisted] = [[], []];
  const origin = { source: 'association', sourceName, sourceDate: date, createdAt: toInstant(server.now()) };
  for (const row of rows) {
    const point = row.point ?? row.stored ?? (row.isListed && row.near && (await locate(server, row)));
    // Otherwise a venue that has moved would also stay listed at its old address.
    const known = row.stored ?? (point && stored.take(row, (place) => distanceM(point, place) <= SAME_TOWN_M));
    if (!row.isListed) delisted.push(known?.id);
    else if (point)
      places.push({ ...row.fields, ...origin, id: known?.id ?? randomUUID(), lat: point.lat, lng: point.lng });
    else
      skipped.push({
        label: row.label,
        reason: row.near ? 'its address was not found' : 'it has no position or known city (give --city)',
      });
  }

  return {
    ...(await savePlaces(server.db, places, { announce })),
    withdrawn: await withdrawClaims(server.db, delisted.filter(Boolean), date),
    leftOut: delisted.length,
    skipped,
    absent: stored
      .rest()
      .filter(({ ownLevel }) => ownLevel !== 'unknown')
      .map(({ name }) => name),
  };
}
