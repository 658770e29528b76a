import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endsOfDay, legsOfDay } from '../trips/legs.js';
import { stopsOfDay, withStopPlaced } from '../trips/ordering.js';
import { movesBetween, reorderedDay, shorteningPlans, shorterOrder } from '../trips/shortening.js';
import { waysOf } from '../trips/travel.js';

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

const DAYS = [
  { id: 'eve', date: '2030-05-01' },
  { id: 'day', date: '2030-05-02' },
];
const dayOf = (...stops) =>
  stops.map((fields, i) => ({ id: i, dayId: 'day', orderIndex: i, type: 'other', lat: i / 1000, lng: 0, ...fields }));

function plansOf(stops, { travelMode, modes = ['drive', 'walk'] } = {}) {
  const trip = { days: DAYS, stops };
  const routeOf = ({ from, to }) => ({ durationS: 300, points: [from, to].map(({ lat, lng }) => [lat, lng]) });
  const routesOf = (leg) => Object.fromEntries(modes.map((mode) => [mode, routeOf(leg)]));
  const legs = legsOfDay(trip, DAYS[1]).map((leg) => ({ ...leg, ...waysOf(leg, routesOf(leg), travelMode) }));
  return shorteningPlans(legs, { travelMode, end: endsOfDay(trip, DAYS[1]).end });
}
const freeIds = (plans) => plans.map(({ points }) => points.filter(({ fixed }) => !fixed).map(({ stop }) => stop.id));
const idsAfter = (day, plans, orders) =>
  reorderedDay(
    day,
    plans.map((plan, i) => ({ ...plan, order: orders[i] })),
  ).map(({ id }) => id);

test('the start, lodging, and timed, visited or unlocated stops do not move', () => {
  const day = dayOf({}, {}, { lat: null }, { time: '12:00' }, {}, { visited: true }, { type: 'lodging' });
  assert.deepEqual(freeIds(plansOf(day)), [[1, 4]]);
  assert.deepEqual(idsAfter(day, plansOf(day), [[0, 3, 2, 1, 4, 5]]), [0, 4, 2, 3, 1, 5, 6]);
  assert.deepEqual(plansOf(day.slice(0, 4)), []);
});

test('a stop named for its meal does not move', () => {
  assert.deepEqual(freeIds(plansOf(dayOf({}, { meal: 'dinner' }, { meal: 'snack' }, {}))), [[2, 3]]);
});

test('a day is shortened from its stay and back, and no stop crosses a journey', () => {
  const hotel = { id: 'hotel', dayId: 'eve', type: 'lodging', lat: 0, lng: 0.001, checkOutDate: '2030-05-03' };
  // A round trip by boat ends where it began, so only its type parts the morning from the afternoon.
  const day = dayOf({}, {}, { type: 'transport', arrival: { lat: 0.002, lng: 0 } }, {}, {});
  const plans = plansOf([hotel, ...day]);
  assert.deepEqual(freeIds(plans), [
    [0, 1],
    [3, 4],
  ]);
  assert.deepEqual(
    plans.map(({ points }) => points.at(-1).stop.id),
    [2, 'hotel'],
  );
  assert.deepEqual(
    idsAfter(day, plans, [
      [0, 2, 1, 3],
      [0, 2, 1, 3],
    ]),
    [1, 0, 2, 4, 3],
  );
  assert.deepEqual(freeIds(plansOf([hotel, ...dayOf({}, {}, { lat: 0, lng: 0.001 })])), [[0, 1]]);
});

test('a day is shortened in the way that it is travelled, and only when it has routes', () => {
  const modes = (options, day = dayOf({}, {}, {})) => plansOf(day, options).map(({ mode }) => mode);
  assert.deepEqual(modes({}), ['drive']);
  assert.deepEqual(modes({ travelMode: 'walk' }), ['walk']);
  assert.deepEqual(modes({ travelMode: 'walk' }, dayOf({}, {}, { lat: 1 })), ['drive']);
  assert.deepEqual(modes({ modes: ['walk'] }), ['walk']);
  assert.deepEqual(modes({ modes: [] }), []);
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
