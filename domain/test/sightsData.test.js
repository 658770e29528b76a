import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSights } from '../../scripts/sightLists.js';
import { distanceM } from '../geo/points.js';

const CATEGORIES =
  'landmark museum religious castle historic park nature beach viewpoint market square street district entertainment zoo station';

const MOST_VISITED = `Amsterdam, Antalya, Athens, Bali, Bangkok, Barcelona, Beijing, Berlin, Budapest, Cairo, Cancún,
  Copenhagen, Delhi, Dubai, Dublin, Florence, Guangzhou, Ho Chi Minh City, Hong Kong, Istanbul, Kuala Lumpur, Kyoto,
  Las Vegas, Lisbon, London, Los Angeles, Macau, Madrid, Marrakesh, Mecca, Miami, Milan, Moscow, Mumbai, Munich,
  New York, Orlando, Osaka, Paris, Pattaya, Phuket, Prague, Rome, San Francisco, Seoul, Shanghai, Shenzhen, Singapore,
  Sydney, Taipei, Tokyo, Toronto, Venice, Vienna`.split(/,\s+/);

// Wide enough for the longest day trip, Aswan to Abu Simbel, and narrow enough to catch a lost minus sign.
const FARTHEST_M = 300_000;

const sights = readSights();
const byDestination = new Map(sights.map((sight) => [sight.destination, []]));
for (const sight of sights) byDestination.get(sight.destination).push(sight);

test('ships 3,000 sights in 150 destinations, with 25 in each of the most visited cities', () => {
  assert.ok(sights.length >= 3000, `${sights.length} sights`);
  assert.ok(byDestination.size >= 150, `${byDestination.size} destinations`);
  const thin = MOST_VISITED.filter((city) => (byDestination.get(city) ?? []).length < 25);
  assert.deepEqual(thin, []);
});

test('every sight has a name, country, category, position and length of visit', () => {
  for (const sight of sights) {
    const label = `${sight.destination}: ${sight.name}`;
    assert.ok(sight.destination && sight.name, label);
    assert.match(sight.country, /^[A-Z]{2}$/, label);
    assert.ok(CATEGORIES.split(' ').includes(sight.category), label);
    assert.ok(Math.abs(sight.lat) <= 90 && Math.abs(sight.lng) <= 180, label);
    assert.ok(Number.isInteger(sight.visitMin) && sight.visitMin >= 15 && sight.visitMin <= 600, label);
  }
});

test('a destination has one country, ranks without gaps and no name twice', () => {
  for (const [destination, list] of byDestination) {
    assert.equal(new Set(list.map((sight) => sight.country)).size, 1, destination);
    assert.equal(new Set(list.map((sight) => sight.name)).size, list.length, destination);
    list.forEach((sight, index) => assert.equal(sight.rank, index + 1, `${destination}: ${sight.name}`));
  }
});

test("every sight is within a day trip of its destination's best-known one", () => {
  const strays = sights.filter((sight) => distanceM(sight, byDestination.get(sight.destination)[0]) > FARTHEST_M);
  assert.deepEqual(strays, []);
});
