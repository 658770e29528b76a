import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { stopsOfDay, withStopPlaced } from '../trips/ordering.js';
import { canShorten, movesBetween, reorderedDay, shorteningPlan, shorterOrder } from '../trips/shortening.js';

const SEEDED = { seed: 11, numRuns: 100 };
const costOf = (durations, order) => order.slice(1).reduce((sum, to, i) => sum + durations[order[i]][to], 0);
const listOf = (item, length) => fc.array(item, { minLength: length, maxLength: length });

test('a proposal visits every stop once, keeps fixed ones in place and is never slower', () => {
  const days = fc
    .integer({ min: 2, max: 14 })
    .chain((count) => fc.tuple(listOf(listOf(fc.nat(900), count), count), listOf(fc.boolean(), count)));
  fc.assert(
    fc.property(days, ([durations, isFixed]) => {
      const [order, given] = [shorterOrder(durations, isFixed), [...isFixed.keys()]];
      assert.deepEqual(
        order.toSorted((a, b) => a - b),
        given,
      );
      assert.ok(given.every((i) => !isFixed[i] || order[i] === i));
      assert.ok(costOf(durations, order) <= costOf(durations, given));
    }),
    SEEDED,
  );
});

test('stops along one road are put in road order, for a short day and a long one', () => {
  for (const kilometres of [
    [0, 3, 1, 2],
    [0, 9, 2, 11, 5, 1, 7, 12, 3, 10, 4, 8, 6],
  ]) {
    const durations = kilometres.map((from) => kilometres.map((to) => Math.abs(from - to)));
    const order = shorterOrder(
      durations,
      kilometres.map((km) => km === 0),
    );
    assert.deepEqual(
      order.map((i) => kilometres[i]),
      [...kilometres.keys()],
    );
  }
});

test('the start, lodging, and timed, visited or unlocated stops do not move', () => {
  const at = { lat: 0, lng: 0, type: 'other' };
  const day = [
    at,
    { ...at },
    { lat: null },
    { ...at, time: '12:00' },
    { ...at },
    { ...at, visited: true },
    { ...at, type: 'lodging' },
  ];
  assert.deepEqual(
    shorteningPlan(day).map(({ fixed }) => fixed),
    [true, false, true, false, true, true],
  );
  assert.deepEqual(
    reorderedDay(day, [0, 3, 2, 1, 4, 5]).map((stop) => day.indexOf(stop)),
    [0, 4, 2, 3, 1, 5, 6],
  );
  assert.deepEqual([canShorten(day), canShorten(day.slice(0, 4))], [true, false]);
});

test('a stop named for its meal does not move', () => {
  const food = { lat: 0, lng: 0, type: 'restaurant', title: 'Forno' };
  const day = [food, { ...food, meal: 'dinner' }, { ...food, meal: 'snack' }];
  assert.deepEqual(
    shorteningPlan(day).map(({ fixed }) => fixed),
    [true, true, false],
  );
});

test('the moves reach the wanted order, whatever was added or deleted since', () => {
  const someIds = fc.shuffledSubarray([...'abcdefgh']);
  fc.assert(
    fc.property(someIds, someIds, (current, wanted) => {
      let stops = current.map((id, orderIndex) => ({ id, orderIndex, dayId: 'day' }));
      for (const { id, orderIndex } of movesBetween(current, wanted))
        stops = withStopPlaced(stops, { id, dayId: 'day' }, orderIndex);
      const result = stopsOfDay(stops, 'day').map(({ id }) => id);
      assert.deepEqual(
        result.filter((id) => wanted.includes(id)),
        wanted.filter((id) => current.includes(id)),
      );
      assert.ok(current.every((id, i) => wanted.includes(id) || result[i] === id));
    }),
    SEEDED,
  );
});
