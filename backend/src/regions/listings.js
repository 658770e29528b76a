// Brings the `places` table up to date with a region's gluten listings.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '../../../domain/dates.js';
import { inChunks } from '../db/columns.js';
import { enqueueJob } from '../models/jobs.js';
import { findOsmPlaces, hasNewerListingNear, listClaimsInBox, updateOsmPlace } from '../models/osmListings.js';
import { insertPlaces } from '../models/places.js';
import { openRegionIndex } from '../models/regionIndex.js';
import { reviseTripsAtPlaces } from '../models/trips.js';
import { placeFromOsm } from '../services/osmPlaces.js';
import { REGION_FILES } from './catalog.js';

// Small enough that a running server's writes never wait long.
const PER_TRANSACTION = 100;
// Newer data that lists a neighbour would have listed this venue too, had its claim still stood.
const NEWER_DATA_REACH_M = 1000;
// A country's box takes in parts of its neighbours, about which its extract says nothing.
const COVERED_WITHIN_M = 150;

const readListings = async ({ folder }) => JSON.parse(await readFile(path.join(folder, REGION_FILES.listings)));

async function applyListings(db, places, { announce }) {
  const known = await findOsmPlaces(db, places);
  const outcome = { added: [], updated: [], outdated: [] };
  for (const place of places) {
    const stored = known.find(({ id }) => id === place.id);
    const isOutdated = stored
      ? stored.sourceDate > place.sourceDate
      : await hasNewerListingNear(db, place, NEWER_DATA_REACH_M);
    if (isOutdated) outcome.outdated.push(place);
    else outcome[stored ? 'updated' : 'added'].push(place);
  }

  await db.transaction().execute(async (trx) => {
    await insertPlaces(trx, outcome.added);
    if (announce) for (const { id } of outcome.added) await enqueueJob(trx, 'place-added', { placeId: id });
    await rewrite(trx, outcome.updated);
  });
  return outcome;
}

async function rewrite(trx, places) {
  if (places.length === 0) return;
  const ids = places.map(({ id }) => id);
  await reviseTripsAtPlaces(trx, ids);
  for (const place of places) await updateOsmPlace(trx, place);
}

async function findDroppedClaims(db, region, listings, previous) {
  const idsOf = (some) => new Set(some.map(({ osmId }) => osmId));
  const [listed, listedBefore] = [idsOf(listings), idsOf(previous?.hasSearch ? await readListings(previous) : [])];
  const claims = await listClaimsInBox(db, region.box, region.dataDate);
  const index = openRegionIndex(path.join(region.folder, REGION_FILES.search));
  const isCovered = (place) => listedBefore.has(place.osmId) || index.around(place, COVERED_WITHIN_M).length > 0;
  const dropped = claims.filter((place) => !listed.has(place.osmId) && isCovered(place));
  index.close();
  return dropped;
}

/** A venue whose claim was dropped keeps its row, so stops and saves that point at it survive. Harmless to repeat. */
export async function updateListings({ db, now }, region, previous) {
  const listings = await readListings(region);
  const counts = { added: 0, updated: 0, outdated: 0 };
  for (const chunk of inChunks(listings, PER_TRANSACTION)) {
    const places = chunk.map((listing) => placeFromOsm(listing, region.dataDate, toInstant(now())));
    const outcome = await applyListings(db, places, { announce: Boolean(previous?.hasSearch) });
    for (const key of Object.keys(counts)) counts[key] += outcome[key].length;
  }

  const dropped = await findDroppedClaims(db, region, listings, previous);
  for (const chunk of inChunks(dropped, PER_TRANSACTION)) {
    const withdrawn = chunk.map((place) => ({
      ...place,
      gfLevel: 'unknown',
      gfCheckedOn: null,
      sourceDate: region.dataDate,
    }));
    await db.transaction().execute((trx) => rewrite(trx, withdrawn));
  }
  return { ...counts, withdrawn: dropped.length };
}
