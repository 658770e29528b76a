import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markOutliers, mergeResults, narrowResults, nextDays, NO_FILTERS, touchesDates } from '../places/explore.js';
import { GF_LEVELS } from '../places/places.js';

const NOW = Date.parse('2030-05-01T12:00:00Z');
const area = { lat: 0, lng: 0 };
const timed = (start, end) => ({ ...area, localStart: start, localEnd: end, endsAt: `${end}:00Z` });

test('kept results never show a weaker claim than the filter asks for', () => {
  const level = fc.constantFrom(...GF_LEVELS);
  const property = fc.property(fc.array(level), level, (levels, wanted) => {
    const tomorrow = timed('2030-05-02T10:00', '2030-05-02T12:00');
    const items = levels.map((gfLevel, i) => ({ ...tomorrow, name: `Place ${i}`, lat: i, gfLevel }));
    const found = narrowResults(
      { area, places: items, truckStops: items, events: [tomorrow] },
      { ...NO_FILTERS, level: wanted },
      NOW,
    );
    const strongEnough = levels.filter((gfLevel) => GF_LEVELS.indexOf(gfLevel) <= GF_LEVELS.indexOf(wanted));
    for (const list of [found.places, found.truckStops])
      assert.deepEqual(
        list.map((item) => item.gfLevel),
        strongEnough,
      );
    assert.deepEqual(found.events, []);
  });
  fc.assert(property, { seed: 5 });
});

test('kept events and trucks go once they have ended', () => {
  const items = [timed('2030-05-01T09:00', '2030-05-01T12:00'), timed('2030-05-01T09:00', '2030-05-01T12:01')];
  const { events, truckStops } = narrowResults({ area, places: [], events: items, truckStops: items }, NO_FILTERS, NOW);
  assert.deepEqual([events.length, truckStops.length], [1, 1]);
});

test('a range of dates includes both of its ends, and anything that runs through it', () => {
  const week = nextDays('2030-05-01', 7);
  assert.ok(touchesDates(timed('2030-05-07T23:00', '2030-05-08T01:00'), week));
  assert.ok(touchesDates(timed('2030-04-20T10:00', '2030-05-20T10:00'), week));
  assert.ok(!touchesDates(timed('2030-05-08T00:00', '2030-05-08T01:00'), week));
  assert.ok(!touchesDates(timed('2030-04-30T20:00', '2030-04-30T23:59'), week));
});

test('a far result is an outlier among many, and never among a few', () => {
  const outliers = (...distances) =>
    markOutliers(distances.map((distanceM) => ({ distanceM }))).filter((result) => result.outlier);
  assert.deepEqual(outliers(1, 2, 2, 3, 3, 3, 4, 4, 6, 25), [{ distanceM: 25, outlier: true }]);
  assert.deepEqual(outliers(1, 2, 25), []);
});

test('what was seen under another filter is kept, unless this search should have found it again', () => {
  const place = (id, lat, gfLevel) => ({ id, lat, lng: 0, gfLevel });
  const results = (places, rest) => ({ area, places, events: [], truckStops: [], hasMore: false, ...rest });
  const event = { id: 'fair', ...timed('2030-05-02T10:00', '2030-05-02T12:00') };
  const merged = (earlier, fresh, filters) => {
    const { places, events } = mergeResults(earlier, fresh, { ...NO_FILTERS, ...filters });
    return [...places, ...events].map(({ id, gfLevel }) => `${id} ${gfLevel ?? ''}`.trim());
  };
  const earlier = results([place('a', 0.1, 'options'), place('b', 0.2, 'dedicated'), place('c', 0.9, 'dedicated')], {
    events: [event],
  });

  const dedicated = results([place('c', 0.9, 'dedicated')]);
  assert.deepEqual(merged(earlier, dedicated, { level: 'dedicated' }), ['c dedicated', 'a options', 'fair']);
  const firstPage = results([place('b', 0.2, 'options')], { hasMore: true });
  assert.deepEqual(merged(earlier, firstPage), ['b options', 'c dedicated']);
});
