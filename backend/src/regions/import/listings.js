// Brings the `places` table up to date with a region's gluten listings.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openRegionIndex } from '../../models/regionIndex.js';
import { saveListings } from '../../services/places/listings.js';
import { REGION_FILES } from '../catalog.js';

// A country's box takes in parts of its neighbours, about which its extract says nothing.
const COVERED_WITHIN_M = 150;
const SAMPLED_WITHIN_M = 2000;
// A filtered extract keeps the odd venue whose point is part of a street or a wall: about one to 60 streets or fewer.
const MOST_STREETS_PER_VENUE = 15;

const readListings = async ({ folder }) => JSON.parse(await readFile(path.join(folder, REGION_FILES.listings)));

const isVenuePoint = ({ osmId, type }) => osmId?.startsWith('node/') && (type === 'restaurant' || type === 'grocery');

/** An extract that was filtered to streets or buildings lacks a venue whether or not it still exists. */
function isUnfilteredAround(index, place) {
  const entries = index.around(place, SAMPLED_WITHIN_M);
  const venues = entries.filter(isVenuePoint).length;
  return venues > 0 && venues * MOST_STREETS_PER_VENUE >= entries.filter(({ kind }) => kind === 'street').length;
}

/** A region's first import sends no alerts. Harmless to repeat. */
export async function updateListings(server, region, previous) {
  const listedBefore = new Set(previous?.hasSearch ? (await readListings(previous)).map(({ osmId }) => osmId) : []);
  const index = openRegionIndex(path.join(region.folder, REGION_FILES.search));
  const isCovered = (place) => listedBefore.has(place.osmId) || index.around(place, COVERED_WITHIN_M).length > 0;
  try {
    return await saveListings(server, {
      listings: await readListings(region),
      date: region.dataDate,
      announce: Boolean(previous?.hasSearch),
      unlisted: region.unlisted,
      covers: { box: region.box, holds: (place) => isCovered(place) && isUnfilteredAround(index, place) },
    });
  } finally {
    index.close();
  }
}
