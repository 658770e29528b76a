import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../../domain/geo/points.js';
import { inChunks } from '../src/db/columns.js';
import { searchFeed, toFeedRow } from '../src/models/publicationFeed.js';
import { ALL_DEDICATED_TAG } from '../src/models/publicationMeals.js';
import { recountSpot, spotOf } from '../src/models/publicationSpots.js';
import { toWordRows } from '../src/models/publicationWords.js';
import { startApi } from './support/api.js';

const SEED = 100;
const degrees = (bound) => fc.integer({ min: -bound * 20, max: bound * 20 }).map((n) => n / 20);
const position = fc.record({ lat: degrees(89), lng: degrees(179) });
const [crowded, ...scattered] = fc.sample(position, { seed: SEED, numRuns: 40, unbiased: true });

// Enough for common words, a pair of them that is rare, and a crowded position. Each takes its own path through the indexes.
const listingsOf = (ownerId) =>
  Array.from({ length: 2400 }, (_, n) => ({
    ...{ id: randomUUID(), tripId: randomUUID(), ownerId, cityId: null },
    ...{ publishedMs: n % 900, copyCount: n % 7, dayCount: 1 + (n % 11), mealScore: n % 17 },
    tags: [n % 3 ? 'budget' : 'family', ...(n % 19 < 4 ? [ALL_DEDICATED_TAG] : [])],
    position: n % 2 ? crowded : scattered[n % scattered.length],
    words: [
      n % 10 ? 'common' : 'scarce',
      `group${n % 13}`,
      ...(n % 7 < 5 ? ['early'] : []),
      ...(n % 7 > 1 ? ['late'] : []),
    ],
  }));

async function insertListings(db, listings) {
  const dates = { startDate: '2030-06-01', endDate: '2030-06-01', updatedAt: '', noteUpdatedAt: '' };
  const tables = {
    trips: ({ tripId, ownerId }) => ({ id: tripId, ownerId, title: 'Trip', destinationCity: 'Town', ...dates }),
    publications: ({ id, tripId, ownerId }) => ({ id, tripId, ownerId }),
    listings: toFeedRow,
    listingWords: (listing) => toWordRows(toFeedRow(listing), listing.words),
  };
  for (const [table, toRows] of Object.entries(tables))
    for (const chunk of inChunks(listings)) await db.insertInto(table).values(chunk.flatMap(toRows)).execute();
  for (const point of [crowded, ...scattered]) await recountSpot(db, spotOf(point));
}

function plainSearch(listings, { words, tag, dedicated, minDays, sort, near }) {
  const rank = (listing) =>
    ({ newest: 0, meals: listing.mealScore, copied: listing.copyCount, nearest: -distanceM(near, listing.position) })[
      sort
    ];
  return listings
    .filter((listing) => words.every((prefix) => listing.words.some((word) => word.startsWith(prefix))))
    .filter((listing) => (!tag || listing.tags.includes(tag)) && listing.dayCount >= minDays)
    .filter((listing) => !dedicated || listing.tags.includes(ALL_DEDICATED_TAG))
    .sort((a, b) => rank(b) - rank(a) || b.publishedMs - a.publishedMs || (a.id < b.id ? 1 : -1));
}

test('paging through the indexes gives what filtering and sorting the whole list gives', async (t) => {
  const api = await startApi(t);
  const listings = listingsOf((await api.user()).id);
  await insertListings(api.db, listings);

  const anySearch = fc.record({
    words: fc.subarray(['comm', 'gro', 'group1', 'scarce', 'early', 'late'], { maxLength: 3 }),
    tag: fc.constantFrom(undefined, 'family'),
    dedicated: fc.constantFrom(false, false, true),
    minDays: fc.constantFrom(1, 8),
    sort: fc.constantFrom('newest', 'meals', 'copied', 'nearest', 'nearest'),
    near: fc.oneof(fc.constant(crowded), position),
    limit: fc.integer({ min: 60, max: 300 }),
  });
  const rarePair = { words: ['early', 'late', 'comm'], minDays: 1, sort: 'nearest', near: crowded, limit: 300 };
  const property = fc.asyncProperty(anySearch, async (search) => {
    const found = [];
    let page;
    do {
      const last = found.at(-1);
      page = await searchFeed(api.db, { ...search, after: last && [last.rank, last.publishedMs, last.id] });
      found.push(...page);
    } while (page.length === search.limit);
    const ids = (rows) => rows.map((row) => row.id);
    assert.deepEqual(ids(found), ids(plainSearch(listings, search)));
  });
  await fc.assert(property, { seed: SEED, numRuns: 40, examples: [[rarePair]], endOnFailure: true });
});
