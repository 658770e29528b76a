// Brings the `places` table up to date with listings from outside. Harmless to repeat.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { toInstant } from '../../../../domain/dates.js';
import { inChunks } from '../../db/columns.js';
import { enqueueJob } from '../../models/jobs.js';
import { findNewestOsmDate, hasNewerListingNear, listOsmClaims } from '../../models/osmListings.js';
import { insertPlaces, updatePlaces } from '../../models/places.js';
import { findPlacesById } from '../../models/placeSearch.js';
import { placeFromOsm, placeIdOf } from './osmPlaces.js';

// Small enough that a running server's writes never wait long.
const PER_TRANSACTION = 250;
// Newer data that lists a neighbour would have listed this venue too, had its claim still stood.
const NEWER_DATA_REACH_M = 1000;

// Reports and moderation are this server's own, and outlive every import.
const IMPORTED = [
  ...['name', 'type', 'category', 'lat', 'lng', 'address', 'phone', 'website', 'openingHours'],
  ...['cuisine', 'dietsJson', 'brand', 'latinName'],
  ...['gfLevel', 'gfNote', 'checkedOn', 'gfCheckedOn', 'sourceDate', 'sourceName'],
];

const idsOf = (places) => places.map(({ id }) => id);

function changesFor(stored, place) {
  const own = { ...stored, gfLevel: stored.ownLevel };
  const changed = IMPORTED.filter((column) => column in place && place[column] !== own[column]);
  return (
    changed.length > 0 && { id: place.id, ...Object.fromEntries(changed.map((column) => [column, place[column]])) }
  );
}

/** One alert for each new venue: none for a further listing of a venue that already had a claim. */
async function announceNewVenues(db, addedIds) {
  const added = await findPlacesById(db, addedIds);
  for (const { id, duplicateOf, sourcesJson } of added.values()) {
    const wasKnown = JSON.parse(sourcesJson ?? '[]').some(({ placeId }) => !added.has(placeId));
    if (!duplicateOf && !wasKnown) await enqueueJob(db, 'place-added', { placeId: id });
  }
}

async function saveChunk(db, places, { announce, isSuperseded }) {
  const known = await findPlacesById(db, idsOf(places));
  const [added, updated] = [[], []];
  for (const place of places) {
    const stored = known.get(place.id);
    const isOutdated = stored ? stored.sourceDate > place.sourceDate : await isSuperseded(db, place);
    if (!isOutdated) (stored ? updated : added).push(place);
  }
  await insertPlaces(db, added);
  await updatePlaces(db, updated.map((place) => changesFor(known.get(place.id), place)).filter(Boolean));
  await announceNewVenues(db, idsOf(added.filter(announce)));
  return { added: added.length, updated: updated.length, outdated: places.length - added.length - updated.length };
}

/**
 * Adds or updates `places` rows, unless what is stored is newer. `announce(place)` says whether a new one sends
 * alerts, and `isSuperseded(db, place)` whether it is too old to add.
 */
export async function savePlaces(db, places, { announce, isSuperseded = () => false }) {
  const counts = { added: 0, updated: 0, outdated: 0 };
  for (const chunk of inChunks(places, PER_TRANSACTION)) {
    const saved = await db.transaction().execute((trx) => saveChunk(trx, chunk, { announce, isSuperseded }));
    for (const key of Object.keys(counts)) counts[key] += saved[key];
    await letOthersRun();
  }
  return counts;
}

/** A place keeps its row, so stops and saves that point at it survive. Gives how many had a claim no newer than `date`. */
export async function withdrawClaims(db, ids, date) {
  let count = 0;
  for (const chunk of inChunks(ids, PER_TRANSACTION))
    await db.transaction().execute(async (trx) => {
      const changes = [...(await findPlacesById(trx, chunk)).values()]
        .filter(({ ownLevel, sourceDate }) => ownLevel !== 'unknown' && sourceDate <= date)
        .map(({ id }) => ({ id, gfLevel: 'unknown', gfNote: '', gfCheckedOn: null, sourceDate: date }));
      await updatePlaces(trx, changes);
      count += changes.length;
    });
  return count;
}

/**
 * Saves OpenStreetMap `listings` as of `date`. `announce` is true, false or a test of each new place.
 *
 * A claim is withdrawn only on evidence. `unlisted` names objects that the data holds without a claim. `covers` is
 * given only for data that holds every venue of an area: `{ box, holds(place) }`.
 */
export async function saveListings({ db, now }, { listings, date, announce, unlisted = [], covers }) {
  const listed = new Map(listings.map((listing) => [listing.osmId, listing]));
  const places = [...listed.values()].map((listing) => placeFromOsm(listing, date, toInstant(now())));
  const hasNewerData = (await findNewestOsmDate(db)) > date;
  const counts = await savePlaces(db, places, {
    announce: typeof announce === 'function' ? announce : () => announce,
    isSuperseded: (trx, place) => hasNewerData && hasNewerListingNear(trx, place, NEWER_DATA_REACH_M),
  });

  const inArea = covers ? await listOsmClaims(db, covers.box) : [];
  const lacking = inArea.filter((place) => !listed.has(place.osmId) && covers.holds(place)).map(({ osmId }) => osmId);
  const dropped = [...new Set([...unlisted, ...lacking])].filter((osmId) => !listed.has(osmId));
  return { ...counts, withdrawn: await withdrawClaims(db, dropped.map(placeIdOf), date) };
}
