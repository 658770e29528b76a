import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MEALS } from '../trips/days.js';
import { guideCovers, guideNeeds } from '../meals/diningGuide.js';
import { checkMeals, countMeals, mealSlot } from '../meals/meals.js';
import { guessMeals, mealOfNewStop } from '../meals/guess.js';
import { groceriesNear, planB, suggestMeals } from '../meals/suggestions.js';
import { packHours, spansAsPosted } from '../places/openingHours.js';
import { outOfOrderIds } from '../trips/ordering.js';
import { nextStop } from '../trips/today.js';
import { leftAfterSwap } from '../trips/swap.js';

const DATE = '2030-06-01';
const DAY = { id: 'day', date: DATE, selfCatered: [] };
const PLACES = {
  listed: { name: 'A stop', gfLevel: 'options' },
  dedicated: { name: 'A stop', gfLevel: 'dedicated' },
  reported: { gfLevel: 'dedicated', hidden: true },
};

/** Stops with the meals that they are given, or else those that would be guessed. */
function stopsOf(...given) {
  const stops = given.map((stop, i) => ({
    id: `s${i}`,
    dayId: 'day',
    orderIndex: i,
    type: 'restaurant',
    title: 'A stop',
    ...stop,
  }));
  const guesses = guessMeals(DAY, stops, PLACES);
  return stops.map((stop) => ({ meal: guesses.get(stop), ...stop }));
}
const checksOf = (stops, day = DAY, hours) => checkMeals({ stops, days: [day], places: PLACES }, day, stops, hours);
const statesOf = (stops, day) => checksOf(stops, day).map(({ state }) => state);
const sight = (time, lng) => ({ type: 'activity', time, lat: 0, lng });
const placeAt = (name, lng, fields) => ({
  id: name,
  name,
  type: 'restaurant',
  gfLevel: 'options',
  lat: 0,
  lng,
  ...fields,
});
const openFor = (...spans) => ({ hours: packHours(DATE, [spans]) });
const namesOf = (options) => options.map(({ place }) => place.name);

test('each meal is listed, unlisted, self-catered or a gap', () => {
  const stops = stopsOf({ time: '12:30', placeId: 'listed' }, { time: '20:00', placeId: 'reported' });
  assert.deepEqual(statesOf(stops), ['gap', 'options', 'unlisted']);
  assert.deepEqual(statesOf(stops, { ...DAY, selfCatered: ['breakfast'] }), ['selfCatered', 'options', 'unlisted']);
  assert.deepEqual(countMeals({ days: [DAY], stops, places: PLACES }), { planned: 2, total: 3 });
});

test('a named meal beats the time, and a snack or a sight is no meal', () => {
  assert.deepEqual(statesOf(stopsOf({ time: '16:45', activity: 'Early dinner' })), ['gap', 'gap', 'unlisted']);
  assert.deepEqual(statesOf(stopsOf(sight('13:00', 0), { time: '16:30' })), ['gap', 'gap', 'gap']);
});

test('a listed café does not vouch for a lunch somewhere else', () => {
  const cafe = { time: '11:00', placeId: 'listed' };
  const lunchOf = (...stops) => checksOf(stopsOf(...stops))[1];
  for (const pizzeria of [{ time: '13:30', activity: 'Lunch' }, { time: '13:30' }]) {
    const { state, stop } = lunchOf(cafe, pizzeria);
    assert.deepEqual([state, stop.time], ['unlisted', '13:30']);
  }
  assert.equal(lunchOf({ ...cafe, activity: 'Lunch' }, { time: '15:00', activity: 'Coffee' }).state, 'options');
});

test('a meal at a closed hour says so until it is visited, and own food keeps its stop in view', () => {
  const hours = { listed: openFor(['11:00', '15:00']).hours };
  const dinnerOf = (fields, day = DAY) =>
    checksOf(stopsOf({ time: '22:30', placeId: 'listed', ...fields }), day, hours)[2];
  assert.deepEqual([dinnerOf().state, dinnerOf({ visited: true }).state], ['closed', 'options']);
  const { state, stop } = dinnerOf({ placeId: null }, { ...DAY, selfCatered: ['dinner'] });
  assert.deepEqual([state, stop.time], ['selfCatered', '22:30']);
});

test('a meal named at a hotel or a hand-written stop counts, and shopping for one does not', () => {
  const stops = stopsOf(
    { type: 'lodging', activity: 'Breakfast' },
    { type: 'grocery', activity: 'Buy lunch', placeId: 'listed' },
    { type: 'other', activity: 'Dinner with friends' },
  );
  assert.deepEqual(statesOf(stops), ['unlisted', 'gap', 'unlisted']);
});

test('untimed food stops take the meals that fit their position', () => {
  assert.deepEqual(statesOf(stopsOf({}, {})), ['gap', 'unlisted', 'unlisted']);
  assert.deepEqual(statesOf(stopsOf({}, sight('09:30', 0))), ['unlisted', 'gap', 'gap']);
  assert.deepEqual(statesOf(stopsOf(sight('17:00', 0), {})), ['gap', 'gap', 'unlisted']);
});

test('a slot lies between the stops around its hour, and breakfast starts from last night’s lodging', () => {
  const lodging = { type: 'lodging', dayId: 'eve', lat: 0, lng: 9 };
  const days = [{ id: 'eve', date: '2030-05-31', selfCatered: [] }, DAY];
  const trip = { days, stops: stopsOf(lodging, sight('10:00', 1), sight('15:00', 2)) };
  const slots = MEALS.map((meal) => mealSlot(trip, DAY, meal));
  assert.deepEqual(
    slots.map(({ position, from, to }) => [position, from.lng, to.lng]),
    [
      [0, 9, 1],
      [1, 1, 2],
      [2, 2, 2],
    ],
  );
  assert.equal(mealSlot({ days, stops: [], lat: null, lng: null }, DAY, 'lunch').from, undefined);
});

test('filling a slot closes its gap and puts no time out of order', () => {
  const stop = fc.record({ type: fc.constantFrom('activity', 'lodging', 'restaurant'), timed: fc.boolean() });
  const property = fc.property(fc.array(stop, { maxLength: 7 }), fc.constantFrom(...MEALS), (plan, meal) => {
    const stops = stopsOf(...plan.map(({ type, timed }, i) => ({ type, time: timed ? `${10 + 2 * i}:15` : null })));
    fc.pre(statesOf(stops)[MEALS.indexOf(meal)] === 'gap');
    const { position, time } = mealSlot({ days: [DAY], stops }, DAY, meal);
    const filled = stops.toSpliced(position, 0, {
      id: 'new',
      type: 'restaurant',
      placeId: 'listed',
      title: 'A stop',
      time,
      meal,
    });
    assert.equal(statesOf(filled)[MEALS.indexOf(meal)], 'options');
    assert.equal(outOfOrderIds(filled).size, 0);
  });
  fc.assert(property, { seed: 8 });
});

test('suggestions put dedicated first, then open, then least detour, and closed last', () => {
  const open = openFor(['12:00', '15:00']);
  const places = [
    placeAt('closed', 0.001, { gfLevel: 'dedicated', ...openFor(['18:00', '23:00']) }),
    placeAt('hours unknown', 0.002),
    placeAt('behind', -0.002, open),
    placeAt('on the way', 0.01, open),
    placeAt('dedicated', -0.01, { gfLevel: 'dedicated', ...open }),
    placeAt('dedicated but far', -0.1, { gfLevel: 'dedicated', ...open }),
    placeAt('no listing', 0.003, { gfLevel: 'unknown', ...open }),
    placeAt('already planned', 0.004, open),
  ];
  const slot = { meal: 'lunch', date: DATE, time: '13:00', from: { lat: 0, lng: 0 }, to: { lat: 0, lng: 0.02 } };
  assert.deepEqual(namesOf(suggestMeals(places, slot, [{ placeId: 'already planned' }])), [
    'dedicated',
    'on the way',
    'behind',
    'dedicated but far',
    'hours unknown',
    'closed',
  ]);
});

test('a café leads at breakfast, only if dedicated at lunch, and never at dinner', () => {
  const places = [
    placeAt('café', 0.001, { category: 'cafe' }),
    placeAt('trattoria', 0.002),
    placeAt('bakery', 0.003, { category: 'bakery', gfLevel: 'dedicated' }),
  ];
  const here = { lat: 0, lng: 0 };
  assert.deepEqual(
    MEALS.map((meal) => namesOf(suggestMeals(places, { meal, date: DATE, from: here, to: here })).join()),
    ['bakery,café,trattoria', 'bakery,trattoria,café', 'trattoria,bakery,café'],
  );
});

test('Plan B leaves out the stop’s own venue, and lodging gets groceries and bakeries', () => {
  const places = [
    placeAt('Da Rosa', 0.0001),
    placeAt('shut', 0.002, openFor()),
    placeAt('bakery', 0.003, { category: 'bakery' }),
    placeAt('grocer', 0.004, { type: 'grocery' }),
    placeAt('another town', 1),
  ];
  const stop = { title: 'Da Rosa', lat: 0, lng: 0, time: '13:00' };
  assert.deepEqual(namesOf(planB(stop, places, DATE)), ['bakery', 'shut']);
  assert.deepEqual(namesOf(groceriesNear(stop, places, DATE)), ['bakery', 'grocer']);
});

test('Plan B for a lunch or dinner is a restaurant before it is a nearer café', () => {
  const places = [placeAt('café', 0.001, { category: 'cafe' }), placeAt('trattoria', 0.005)];
  const firstAt = (meal) => namesOf(planB({ title: 'Da Rosa', lat: 0, lng: 0, meal }, places, DATE))[0];
  assert.deepEqual(MEALS.map(firstAt), ['café', 'trattoria', 'trattoria']);
});

test('hours past midnight are shown with the evening that they began on', () => {
  const late = [
    ['00:00', '01:00'],
    ['11:30', '24:00'],
  ];
  const hours = packHours(DATE, [late, late]);
  assert.deepEqual(spansAsPosted(hours, DATE, '20:00'), [['11:30', '01:00']]);
  assert.deepEqual(spansAsPosted(hours, DATE, '00:30'), [late[0], ['11:30', '01:00']]);
  assert.deepEqual(spansAsPosted(hours, '2030-06-02', null), [late[1]]);
});

test('a guide serves until the trip gains a food stop somewhere new or changes dates', () => {
  const trip = { ideas: [], days: [DAY], startDate: DATE, endDate: DATE, stops: stopsOf({ lat: 1, lng: 1 }) };
  const guide = { covers: guideNeeds(trip) };
  assert.ok(guideCovers(guide, { ...trip, stops: stopsOf({ lat: 1, lng: 1, time: '13:00' }, sight(null, 5)) }));
  assert.ok(!guideCovers(guide, { ...trip, stops: stopsOf({ lat: 1, lng: 2 }) }));
  assert.ok(!guideCovers(guide, { ...trip, endDate: '2030-06-02' }));
});

test('the next stop is the first that is neither visited nor left behind', () => {
  const stops = stopsOf({ visited: true }, {}, { time: '13:00' }, {}, { time: '19:00' });
  const nextAt = (time) => nextStop(stops, DATE, () => `${DATE}T${time}`)?.id;
  assert.deepEqual(['09:00', '14:00', '22:00'].map(nextAt), ['s1', 's3', undefined]);
});

test('the hotel that a day sets out from is not its next stop, and a table that is nearly due is', () => {
  const stops = stopsOf({ type: 'lodging' }, { type: 'activity' }, { time: '13:00' }, { type: 'lodging' });
  const nextAt = (time) => nextStop(stops, DATE, () => `${DATE}T${time}`)?.id;
  assert.deepEqual(['11:59', '12:00', '13:30', '13:31'].map(nextAt), ['s1', 's2', 's2', 's3']);
});

test('a stop that only mentions a meal is not where it is eaten', () => {
  const isMeal = (activity) => mealOfNewStop({ type: 'activity', title: 'Park', activity }) !== null;
  assert.deepEqual(['Picnic lunch', 'Tour after lunch', 'Pre-dinner walk'].map(isMeal), [true, false, false]);
});

test('a meal is guessed from the words, time, category and hours of a new stop', () => {
  const gelateria = { name: 'Fatamorgana', category: 'cafe' };
  const cases = [
    ['dinner', {}, { name: 'Sera', openingHours: 'Mo-Su 19:00-24:00' }],
    ['dinner', {}, { name: 'Notte', openingHours: '18:00-02:00' }],
    ['lunch', {}, { name: 'Giorno', openingHours: 'Mo-Fr 12:00-15:00,19:00-23:00' }],
    ['snack', { activity: 'Gelato', time: '15:30' }, gelateria],
    ['snack', { activity: 'Gelato', time: '17:00' }, gelateria],
    ['snack', { time: '19:00' }, gelateria],
    ['snack', { title: 'Gelateria del Teatro', time: '13:00' }],
    ['breakfast', { time: '08:00' }, { name: 'Forno', category: 'bakery' }],
    ['breakfast', { type: 'lodging', activity: 'Petit-déjeuner' }],
    ['dinner', { type: 'other', activity: 'Dîner chez Paul' }],
    ['lunch', { type: 'event', title: 'Lunch at Myto', time: '16:15' }],
    ['dinner', { type: 'event', title: 'Team dinner' }],
    ['dinner', { title: 'The Breakfast Club', time: '19:00' }],
    ['lunch', { activity: 'Classic diner', time: '12:00' }],
    [null, { type: 'activity', title: 'The Last Supper', time: '19:00' }],
    [null, { type: 'lodging', title: 'Rosa’s breakfast' }],
    [null, { meal: null, activity: 'Lunch', time: '13:00' }],
    ['dinner', { meal: 'dinner', activity: 'Lunch', time: '13:00' }],
  ];
  for (const [meal, fields, place] of cases) {
    const stop = { type: 'restaurant', title: place?.name ?? 'A stop', placeId: place && 'place', ...fields };
    assert.equal(mealOfNewStop(stop, { day: DAY, place }), meal, JSON.stringify(stop));
  }
});

test('only the meal field counts once a stop is made, and a dedicated kitchen differs from options', () => {
  const stops = stopsOf(
    { meal: 'dinner', activity: 'Lunch', time: '13:00', placeId: 'dedicated' },
    { meal: 'breakfast', placeId: 'listed' },
    { meal: 'snack', time: '13:00', placeId: 'dedicated' },
  );
  assert.deepEqual(statesOf(stops), ['options', 'gap', 'dedicated']);
});

test('Plan B puts a place listed as open before a nearer one with unknown hours, and an unconfirmed one after both', () => {
  const open = openFor(['12:00', '15:00']);
  const places = [
    placeAt('unconfirmed', 0.001, { ...open, gfLevel: 'dedicated', unconfirmed: true }),
    placeAt('unknown', 0.002),
    placeAt('open', 0.009, open),
  ];
  const here = { lat: 0, lng: 0 };
  const lunch = { meal: 'lunch', date: DATE, time: '13:00' };
  const expected = ['open', 'unknown', 'unconfirmed'];
  assert.deepEqual(namesOf(planB({ ...here, ...lunch, title: 'Da Rosa' }, places, DATE)), expected);
  assert.deepEqual(namesOf(suggestMeals(places, { ...lunch, from: here, to: here })), expected);
});

test('the next stop goes by the clock where each stop is', () => {
  const stops = stopsOf({ time: '12:00', timeZone: 'west' }, { time: '19:00' });
  const wallAtStop = ({ timeZone }) => `${DATE}T${timeZone === 'west' ? '12:00' : '13:00'}`;
  assert.equal(nextStop(stops, DATE, wallAtStop).id, 's0');
});

test('a lodging that gives up its breakfast keeps its time and whatever else is done there', () => {
  const leftOf = (activity) => leftAfterSwap({ type: 'lodging', time: '08:00', meal: 'breakfast', activity });
  assert.deepEqual(leftOf('Breakfast and check out'), { meal: null, activity: 'Check out' });
  assert.deepEqual(
    ['Petit-déjeuner', 'Breakfast before check-out', 'Pack, pay and go'].map((activity) => leftOf(activity).activity),
    ['', 'Breakfast before check-out', 'Pack, pay and go'],
  );
});

test('a dedicated ice cream shop is not the first suggestion for lunch', () => {
  const places = [placeAt('Gelateria Neve', 0.001, { gfLevel: 'dedicated' }), placeAt('trattoria', 0.005)];
  const here = { lat: 0, lng: 0 };
  assert.equal(namesOf(suggestMeals(places, { meal: 'lunch', date: DATE, from: here, to: here }))[0], 'trattoria');
});
