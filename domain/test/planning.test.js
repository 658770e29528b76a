import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, datesOf, toInstant } from '../dates.js';
import { planDateChange } from '../trips/days.js';
import { boxesAround, distanceM } from '../geo/points.js';
import { nextVersion } from '../trips/merging.js';
import { outOfOrderIds, stopsOfDay, withoutStop, withStopPlaced } from '../trips/ordering.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });
const DAY_IDS = ['a', 'b', 'c'];

test('after any adds, moves and deletes, each stop is there once and each day counts from zero', () => {
  const step = fc.record({
    id: fc.nat(7),
    dayId: fc.constantFrom(...DAY_IDS),
    position: fc.option(fc.nat(9), { nil: undefined }),
    remove: fc.boolean(),
  });
  check(fc.array(step, { maxLength: 40 }), (steps) => {
    let stops = [];
    const expectedDays = new Map();
    for (const { id, dayId, position, remove } of steps) {
      stops = remove ? withoutStop(stops, id) : withStopPlaced(stops, { id, dayId }, position);
      expectedDays[remove ? 'delete' : 'set'](id, dayId);
    }
    assert.equal(stops.length, expectedDays.size);
    assert.deepEqual(new Map(stops.map((stop) => [stop.id, stop.dayId])), expectedDays);
    for (const dayId of DAY_IDS) stopsOfDay(stops, dayId).forEach((stop, i) => assert.equal(stop.orderIndex, i));
  });
});

test('stops added with times, in any order, need no out-of-order hint', () => {
  check(fc.array(fc.option(fc.integer({ min: 10, max: 23 }))), (hours) => {
    const stops = hours.reduce(
      (all, hour, id) => withStopPlaced(all, { id, dayId: 'a', time: hour && `${hour}:00` }),
      [],
    );
    assert.equal(outOfOrderIds(stopsOfDay(stops, 'a')).size, 0);
  });
});

test('a change of dates keeps or displaces every stop, and keeps days in order', () => {
  const range = fc
    .tuple(fc.nat(20), fc.nat(10))
    .map(([from, extra]) => ({ startDate: addDays('2028-02-20', from), endDate: addDays('2028-02-20', from + extra) }));
  check(range, range, (before, after) => {
    const days = datesOf(before).map((date, id) => ({ id, date }));
    const { slots, displacedStops } = planDateChange(
      { days, stops: days.map(({ id }) => ({ dayId: id, orderIndex: 0 })) },
      after,
    );
    const kept = slots.filter((slot) => slot.day).map((slot) => slot.day.id);
    assert.deepEqual(
      slots.map((slot) => slot.date),
      datesOf(after),
    );
    assert.deepEqual(
      kept,
      kept.toSorted((a, b) => a - b),
    );
    assert.deepEqual([...kept, ...displacedStops.map((stop) => stop.dayId)].sort(), days.map((day) => day.id).sort());
  });
});

test('a stored version only rises, and an edit of the current one is never stale', () => {
  const moment = fc.integer({ min: 0, max: 50 });
  check(moment, moment, moment, fc.boolean(), (stored, made, now, sawCurrent) => {
    const version = nextVersion(
      toInstant(stored),
      { updatedAt: toInstant(made), baseUpdatedAt: sawCurrent ? toInstant(stored) : null },
      now,
    );
    assert.ok(
      version
        ? Date.parse(version) > stored && Date.parse(version) <= Math.max(now, stored + 1)
        : !sawCurrent && made <= stored,
    );
  });
});

test('the boxes around a circle hold every point in it, across longitude 180 too', () => {
  const offset = fc.integer({ min: -2000, max: 2000 }).map((n) => n / 1000);
  check(
    fc.integer({ min: -87, max: 87 }),
    fc.constantFrom(-179.9, 0, 179.9),
    offset,
    offset,
    (lat, lng, north, east) => {
      const point = { lat: lat + north, lng: ((lng + east + 540) % 360) - 180 };
      const boxes = boxesAround({ lat, lng }, distanceM({ lat, lng }, point) + 1);
      assert.ok(
        boxes.some(
          (box) => point.lat >= box.south && point.lat <= box.north && point.lng >= box.west && point.lng <= box.east,
        ),
      );
    },
  );
});
