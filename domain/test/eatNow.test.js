import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { eatNow, mealNow, plannedPosition, positionNear } from '../meals/eatNow.js';
import { planB } from '../meals/suggestions.js';
import { NO_FILTERS, mergeResults } from '../places/explore.js';
import { foodKindOf } from '../places/foodKinds.js';
import { hoursState, packHours } from '../places/openingHours.js';
import { openStatus } from '../places/openNow.js';

const DATE = '2030-06-01';
const HERE = { lat: 0, lng: 0 };
const at = (time, date = DATE) => Date.parse(`${date}T${time}:00Z`);
const north = (metres) => ({ lat: metres / 111_195, lng: 0 });
const daily = (...spans) => packHours(DATE, [spans, spans]);
const ALL_DAY = daily(['00:00', '24:00']);

const place = (name, metres, fields) => ({
  ...{ id: name, name, type: 'restaurant', gfLevel: 'options', hours: ALL_DAY, timeZone: 'UTC' },
  ...north(metres),
  ...fields,
});

const openAt = (time, places, marks = {}) =>
  eatNow({ places }, { from: HERE, nowMs: at(time), traveller: { today: DATE, marks } }).open.map(
    (option) => option.place.name,
  );

test('a place says when it closes, also after midnight, or when it opens next', () => {
  const hours = daily(['00:00', '02:00'], ['12:00', '15:00'], ['19:00', '24:00']);
  const status = (time, of = hours) => openStatus(of, `${DATE}T${time}`);
  assert.deepEqual(status('12:00'), { state: 'open', closesAt: '15:00', closesSoon: false });
  assert.deepEqual(status('14:40'), { state: 'open', closesAt: '15:00', closesSoon: true });
  assert.deepEqual(status('15:00'), { state: 'closed', opensAt: '19:00', opensInMin: 240 });
  assert.deepEqual(status('23:50'), { state: 'open', closesAt: '02:00', closesSoon: false });
  assert.deepEqual(status('23:50', daily(['19:00', '24:00'])), { state: 'open', closesAt: '00:00', closesSoon: true });
  assert.deepEqual(status('23:50', ALL_DAY), { state: 'open', closesAt: null, closesSoon: false });
  assert.deepEqual(openStatus(hours, '2030-06-03T13:00'), { state: 'unknown' });
});

test('only a listed place whose hours surely hold the present minute is offered as open', () => {
  const clock = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const span = fc.tuple(clock, clock, fc.constantFrom(undefined, true, 'unclear'));
  const fields = fc.record({
    hours: fc.option(fc.array(span, { maxLength: 2 }).map((spans) => daily(...spans))),
    gfLevel: fc.constantFrom('options', 'unknown'),
    hidden: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 8 }), clock, (all, time) => {
      const places = all.map((each, i) => place(`Place ${i}`, i, each));
      const expected = places.filter(
        ({ hours, gfLevel, hidden }) => gfLevel === 'options' && !hidden && hoursState(hours, DATE, time) === 'open',
      );
      assert.deepEqual(
        openAt(time, places).sort(),
        expected.map(({ name }) => name),
      );
    }),
    { seed: 19, numRuns: 300 },
  );
});

test('open places rank by distance, kitchen, time left and reports, with each chain once', () => {
  const places = [
    place('Made someone ill', 10, { gfLevel: 'dedicated', visits: { fine: 0, ill: 1, illMonth: '2030-03' } }),
    place('Never again', 20, { brand: 'Chain' }),
    place('One traveller’s word', 30, { unconfirmed: true }),
    place('Closing', 40, { hours: daily(['11:00', '13:00']) }),
    place('Shut branch', 50, { brand: 'Chain', hours: daily(['13:00', '15:00']) }),
    place('Near', 200),
    place('Open branch', 300, { brand: 'Chain' }),
    place('Far branch', 400, { brand: 'Chain' }),
    place('Dedicated', 700, { gfLevel: 'dedicated' }),
    place('Dedicated across town', 5000, { gfLevel: 'dedicated' }),
    place('Next town', 16_000),
  ];
  assert.deepEqual(openAt('12:40', places, { 'Never again': 'never_again' }), [
    ...['Dedicated', 'Near', 'Open branch', 'Dedicated across town'],
    ...['Closing', 'One traveller’s word', 'Made someone ill'],
  ]);
});

function tripWith(...stops) {
  const days = [DATE, '2030-06-02'].map((date, i) => ({ id: `day${i}`, date }));
  const inOrder = stops.map((stop, i) => ({ id: stop.title, dayId: 'day1', type: 'activity', orderIndex: i, ...stop }));
  return { destinationCity: 'Town', timeZone: 'UTC', ...HERE, days, stops: inOrder };
}

test('with no position, the traveller is where the plan has got to', () => {
  const trip = tripWith(
    { title: 'Hotel', type: 'lodging', dayId: 'day0', checkOutDate: '2030-06-02', ...north(100) },
    { title: 'Museum', time: '10:00', ...north(200) },
    { title: 'No pin', time: '11:00' },
    {
      title: 'Train',
      type: 'transport',
      time: '14:00',
      ...north(300),
      arrival: { title: 'Port', time: '16:00', ...north(9e4) },
    },
  );
  const nameAt = (time) => plannedPosition(trip, at(time, '2030-06-02')).name;
  assert.deepEqual(['08:00', '12:40', '14:30', '16:00'].map(nameAt), ['Hotel', 'Museum', 'Train', 'Port']);
  assert.equal(plannedPosition(tripWith(), at('12:00')).name, 'Town');
  assert.equal(plannedPosition(trip, at('12:00', '2030-05-31')), null);
});

test('a choice replaces the meal of this hour, but never one that has been eaten', () => {
  const trip = tripWith({ title: 'Café', meal: 'breakfast', visited: true }, { title: 'Osteria', meal: 'lunch' });
  const mealAt = (time) => {
    const { meal, planned } = mealNow(trip, at(time, '2030-06-02'));
    return `${meal} ${planned?.title ?? '-'}`;
  };
  assert.deepEqual(['01:00', '10:00', '12:40', '19:00'].map(mealAt), [
    'snack -',
    'snack -',
    'lunch Osteria',
    'dinner -',
  ]);
});

test('Plan B is measured from the user only when they are in the stop’s town', () => {
  const stop = { title: 'Planned', placeId: 'Planned', time: '13:00', ...HERE };
  const places = [place('Planned', 0), place('By the stop', 100), place('By the user', 2000)];
  const first = (position) => planB(stop, places, DATE, undefined, positionNear(stop, position) ?? stop)[0].place.name;
  assert.deepEqual([north(1900), north(500_000), null].map(first), ['By the user', 'By the stop', 'By the stop']);
});

test('a search by words or for open places keeps the other saved results', () => {
  const saved = { area: HERE, places: [place('Pizza Gone', 1), place('Sushi', 2)], events: [], truckStops: [] };
  const left = (filters) =>
    mergeResults(saved, { ...saved, places: [] }, { ...NO_FILTERS, ...filters }).places.map(({ name }) => name);
  assert.deepEqual(left({ q: 'pizza' }), ['Sushi']);
  assert.deepEqual(left({ openNow: true }), ['Pizza Gone', 'Sushi']);
});

test('the kind of food is the dish, then the cuisine, then the category', () => {
  assert.equal(foodKindOf({ cuisine: ['italian', 'pizza'] }), 'pizza');
  assert.equal(foodKindOf({ cuisine: ['regional', 'greek'], category: 'cafe' }), 'greek');
  assert.equal(foodKindOf({ cuisine: ['pizza'], category: 'bakery' }), 'bakery');
  assert.equal(foodKindOf({ category: 'restaurant' }), null);
});
