import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { directionParts, isWorthAsking, waysOf } from '../trips/travel.js';

const LEG = { from: { lat: 0, lng: 0 }, to: { lat: 0.01, lng: 0 }, straightLineM: 1112 };
const minutes = (count, startLat = 0) => ({
  durationS: count * 60,
  points: [
    [startLat, 0],
    [0.01, 0],
  ],
});

test('a walk shows when it is short or no car can go, and a trip on foot uses it', () => {
  const shown = (routes, travelMode) => {
    const { drive, walk, mode, durationS } = waysOf(LEG, routes, travelMode);
    return [Boolean(drive), Boolean(walk), mode, durationS && durationS / 60];
  };
  assert.deepEqual(shown({ drive: minutes(5), walk: minutes(30) }), [true, true, 'drive', 5]);
  assert.deepEqual(shown({ drive: minutes(5), walk: minutes(30) }, 'walk'), [true, true, 'walk', 30]);
  assert.deepEqual(shown({ drive: minutes(5), walk: minutes(31) }, 'walk'), [true, false, 'drive', 5]);
  assert.deepEqual(shown({ walk: minutes(40) }, 'drive'), [false, true, 'walk', 40]);
  const fromAFarRoad = minutes(7, 0.007);
  assert.deepEqual(shown({ drive: fromAFarRoad, walk: minutes(21) }), [false, true, 'walk', 21]);
  assert.deepEqual(shown({ drive: fromAFarRoad }), [true, false, 'drive', 7]);
  assert.deepEqual(shown({}, 'walk'), [false, false, 'walk', undefined]);
});

test('a walk that could not show is not asked for', () => {
  const asks = (straightLineM, drive) => isWorthAsking('walk', { straightLineM }, drive);
  assert.deepEqual([asks(2000, { available: true }), asks(4000, { available: true })], [true, false]);
  assert.deepEqual([asks(4000, { reason: 'no_road' }), asks(200, { reason: 'no_coverage' })], [true, false]);
});

test('a day’s directions hold every leg once and nothing else, within the app’s limit', () => {
  const steps = fc.array(fc.record({ mode: fc.constantFrom('walk', 'drive', 'drive'), afterJourney: fc.boolean() }));
  fc.assert(
    fc.property(steps, fc.nat(3), (day, limit) => {
      const legs = day.map(({ mode, afterJourney }, i) => ({
        mode,
        from: { lat: i, lng: Number(afterJourney) },
        to: { lat: i + 1, lng: 0 },
      }));
      const parts = directionParts(legs, () => limit);
      assert.ok(parts.every(({ points }) => points.length - 2 <= limit));
      const opened = parts.flatMap(({ mode, points }) =>
        points.slice(1).map((to, i) => ({ mode, from: points[i], to })),
      );
      assert.deepEqual(opened, legs);
    }),
    { seed: 17, numRuns: 100 },
  );
});
