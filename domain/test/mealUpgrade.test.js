import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MEALS } from '../trips/days.js';
import { checkMeals, isListedMeal } from '../meals/meals.js';
import { upgradeCachedTrip, upgradeQueuedOperation } from '../meals/upgrade.js';

const PLACES = {
  options: { name: 'Mama', gfLevel: 'options' },
  dedicated: { name: 'Voglia', gfLevel: 'dedicated' },
  evening: { name: 'Sera', gfLevel: 'options', openingHours: '19:00-24:00' },
  gelateria: { name: 'Fatamorgana', gfLevel: 'dedicated', category: 'cafe' },
};

// How release 0.1.0 worked out a day's chips, to compare with.
const HOURS = { breakfast: ['05:00', '10:59'], lunch: ['11:00', '15:59'], dinner: ['17:00', '23:59'] };
const WORDS = { breakfast: /\bbreakfast\b/i, lunch: /\b(lunch|brunch)\b/i, dinner: /\b(dinner|supper)\b/i };
const named = ({ activity }) => MEALS.find((meal) => WORDS[meal].test(activity.replace(/\b(after|pre)[ -]\w+/gi, '')));
const isFood = (stop) =>
  ['restaurant', 'food_truck'].includes(stop.type) || (!['grocery', 'parking'].includes(stop.type) && named(stop));

function releasedStates(day, stops) {
  const byMeal = { breakfast: [], lunch: [], dinner: [] };
  const unstated = [];
  for (const stop of stops.filter(isFood)) {
    const meal = named(stop) ?? MEALS.find((each) => HOURS[each][0] <= stop.time && stop.time <= HOURS[each][1]);
    if (meal) byMeal[meal].push(stop);
    else if (!stop.time) unstated.push(stop);
  }
  unstated.forEach((stop, i) => {
    const after = stops.slice(0, stop.orderIndex).findLast(({ time }) => time)?.time ?? '00:00';
    const before = stops.slice(stop.orderIndex).find(({ time }) => time)?.time ?? '23:59';
    const empty = MEALS.filter((meal) => byMeal[meal].length === 0 && !day.selfCatered.includes(meal));
    const fitting = empty.filter((meal) => HOURS[meal][1] >= after && HOURS[meal][0] <= before);
    byMeal[fitting[0] === 'breakfast' && fitting.length > unstated.length - i ? fitting[1] : fitting[0]]?.push(stop);
  });
  return MEALS.map((meal) => {
    const deciding = byMeal[meal].some(named) ? byMeal[meal].filter(named) : byMeal[meal];
    if (deciding.length > 0 && deciding.every(({ placeId }) => placeId)) return 'listed';
    if (day.selfCatered.includes(meal)) return 'selfCatered';
    return deciding.length > 0 ? 'unlisted' : 'gap';
  });
}

const BLANK = { dayId: 'day', type: 'restaurant', title: 'A stop', activity: '', time: null, placeId: null };
const oldTrip = (stops, selfCatered = []) => ({
  days: [{ id: 'day', date: '2030-06-01', selfCatered }],
  places: PLACES,
  stops: stops.map((stop, orderIndex) => ({ ...BLANK, id: `s${orderIndex}`, orderIndex, ...stop })),
});
const mealsOf = (...stops) => upgradeCachedTrip(oldTrip(stops)).stops.map(({ meal }) => meal);

test('a trip stored with no meal fields shows the same meals once it has them', () => {
  const stop = fc.record({
    type: fc.constantFrom('restaurant', 'restaurant', 'food_truck', 'lodging', 'grocery', 'activity'),
    title: fc.constantFrom('Mama', 'The Breakfast Club', 'Dinner at Mo’s'),
    activity: fc.constantFrom('', '', '', 'Breakfast', 'Brunch', 'Early dinner', 'Tour after lunch', 'Coffee'),
    time: fc.constantFrom(null, null, '02:00', '08:30', '11:00', '13:00', '15:59', '16:30', '17:00', '21:00'),
    placeId: fc.constantFrom(null, 'options', 'dedicated'),
  });
  const property = fc.property(fc.array(stop, { maxLength: 6 }), fc.subarray(MEALS), (stops, selfCatered) => {
    const old = oldTrip(stops, selfCatered);
    const trip = upgradeCachedTrip(old);
    const states = checkMeals(trip, trip.days[0], trip.stops).map(({ state }) =>
      isListedMeal(state) ? 'listed' : state,
    );
    assert.deepEqual(states, releasedStates(old.days[0], old.stops));
    assert.equal(upgradeCachedTrip(trip), trip);
  });
  fc.assert(property, { seed: 14, numRuns: 1500 });
});

test('the meals that were shown wrongly are put right', () => {
  assert.deepEqual(mealsOf({ placeId: 'evening' }), ['dinner']);
  assert.deepEqual(mealsOf({ activity: 'Gelato', time: '15:30' }, { placeId: 'gelateria', time: '17:00' }), [
    'snack',
    'snack',
  ]);
  assert.deepEqual(mealsOf({ type: 'lodging', activity: 'Petit-déjeuner' }), ['breakfast']);
  assert.deepEqual(mealsOf({ type: 'event', title: 'Lunch at Myto', calendarEventId: 'a@b' }), ['lunch']);
});

test('a queued edit that made lunch a dinner still does, and one of the note is left alone', () => {
  const trip = upgradeCachedTrip(oldTrip([{ time: '13:00' }]));
  const edit = (changes) => {
    const op = { kind: 'editStop', targetId: 's0', changes };
    return upgradeQueuedOperation(op, { ...trip, stops: [{ ...trip.stops[0], ...changes }] }).changes;
  };
  assert.deepEqual(edit({ time: '20:00' }), { time: '20:00', meal: 'dinner' });
  assert.deepEqual(edit({ time: '13:30' }), { time: '13:30' });
  assert.deepEqual(edit({ note: 'Window seat' }), { note: 'Window seat' });
});
