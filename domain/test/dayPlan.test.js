import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOf } from '../dates.js';
import { checkMeals, countMeals, isListedMeal, mealSlot } from '../meals/meals.js';
import { legsOfDay } from '../trips/legs.js';
import { outOfOrderIds, stopsOfDay, withStopPlaced } from '../trips/ordering.js';
import { lateStops, nextJourney } from '../trips/timing.js';

const june = (day) => `2030-06-0${day}`;
const DAYS = datesOf({ startDate: june(1), endDate: june(4) }).map((date) => ({ id: date, date, selfCatered: [] }));
const tripWith = (...stops) => ({
  timeZone: 'Europe/Rome',
  places: {},
  days: DAYS,
  stops: stops.map((stop, orderIndex) => ({ ...stop, orderIndex })),
});
const stop = (id, day, lat, fields) => ({ id, type: 'activity', dayId: june(day), lat, lng: 12, ...fields });
const stay = (id, day, until, lat, fields) =>
  stop(id, day, lat, { type: 'lodging', checkOutDate: june(until), ...fields });
const journey = (day, time, arrival) =>
  stop('train', day, 41.2, { type: 'transport', time, arrival: { lat: 43.2, lng: 12, ...arrival } });

const nameOf = ({ id, isArrival }) => (isArrival ? 'arrival' : id);
const legsByDay = (trip) =>
  DAYS.map((day) =>
    legsOfDay(trip, day)
      .map(({ from, to }) => `${nameOf(from)}-${nameOf(to)}`)
      .join(' '),
  );
const checksOn = (trip, day) => checkMeals(trip, DAYS[day - 1], stopsOfDay(trip.stops, june(day)));
const mealsOn = (trip, day) => checksOn(trip, day).map(({ state }) => state);

test('a day runs from stay to stay, and no leg spans a journey', () => {
  const trip = tripWith(
    stay('rome', 1, 3, 41),
    stop('forum', 2, 41.1),
    stop('nowhere', 2, null),
    journey(3, '10:00', { time: '11:30' }),
    stay('florence', 3, 4, 43),
    stop('uffizi', 3, 43.1),
  );
  assert.deepEqual(legsByDay(trip), [
    '',
    'rome-forum forum-rome',
    'rome-train arrival-florence florence-uffizi uffizi-florence',
    '',
  ]);
});

test('a night on a train ends one day and starts the next, and an unknown arrival joins nothing', () => {
  const withArrival = (arrival) => tripWith(stay('rome', 1, 4, 41), journey(2, '22:00', arrival), stop('duomo', 3, 43));
  const overnight = { date: june(3), time: '07:00' };
  assert.deepEqual(legsByDay(withArrival(overnight)).slice(1, 3), ['rome-train', 'arrival-duomo duomo-rome']);
  assert.equal(legsByDay(withArrival({ ...overnight, lat: null }))[2], 'duomo-rome');
});

test('a journey that is added later goes before the check-in that it leads to', () => {
  const placed = (...stops) => withStopPlaced(tripWith(...stops).stops, journey(3, '10:00', {})).map(({ id }) => id);
  assert.deepEqual(placed(stay('hotel', 3, 4, 43)), ['train', 'hotel']);
  assert.deepEqual(placed(stay('hotel', 3, 4, 43), stop('café', 3, 43, { time: '09:00' })), ['hotel', 'café', 'train']);
});

test('a hotel breakfast covers the mornings after, with no gluten claim, unless a journey leaves first', () => {
  const hotel = (fields) => stay('rome', 1, 3, 41, { hasBreakfast: true, ...fields });
  const breakfasts = (...stops) => [1, 2, 3, 4].map((day) => mealsOn(tripWith(...stops), day)[0]);
  assert.deepEqual(breakfasts(hotel()), ['gap', 'atStay', 'atStay', 'gap']);
  assert.deepEqual(breakfasts(hotel({ hasBreakfast: false })), ['gap', 'gap', 'gap', 'gap']);
  assert.equal(breakfasts(hotel(), journey(3, '06:00', { time: '07:30' }))[2], 'gap');
  const checked = breakfasts(hotel({ checkedAt: '2030-05-01T10:00:00Z' }))[1];
  assert.equal(checked, 'checkedAtStay');
  assert.ok(!isListedMeal(checked));
  assert.equal(countMeals(tripWith(hotel())).planned, 2);
});

test('meals during a journey are to be packed, and the next is looked for at its arrival', () => {
  const trip = tripWith(journey(2, '18:00', { date: june(3), time: '09:00' }));
  assert.deepEqual([...mealsOn(trip, 2), ...mealsOn(trip, 3)], ['gap', 'gap', 'packFood', 'packFood', 'gap', 'gap']);
  assert.equal(countMeals(trip).planned, 0);
  assert.equal(mealSlot(trip, DAYS[2], 'lunch').from.lat, 43.2);
  assert.equal(mealSlot(tripWith(journey(2, '10:00', { time: '11:30' })), DAYS[1], 'lunch').from.lat, 43.2);
});

test('a stop is late by the lengths and legs since the last time', () => {
  const late = (stops, minutesTo = {}) => {
    const legs = new Map(Object.entries(minutesTo).map(([id, minutes]) => [id, { durationS: minutes * 60 }]));
    return Object.fromEntries(lateStops(tripWith(...stops), DAYS[1], legs));
  };
  const forum = stop('forum', 2, 41, { time: '10:00', durationMin: 120 });
  const lunch = stop('lunch', 2, 41, { time: '12:30' });
  assert.deepEqual(late([forum, lunch], { lunch: 30 }), {});
  assert.deepEqual(late([forum, lunch], { lunch: 45 }), { lunch: 15 });
  assert.deepEqual(late([forum, stop('shop', 2, 41, { durationMin: 30 }), lunch], { shop: 5, lunch: 5 }), {
    lunch: 10,
  });
  assert.deepEqual(late([forum, { ...lunch, visited: true }], { lunch: 45 }), {});
  assert.deepEqual(late([journey(2, '10:00', { time: '12:20' }), lunch], { lunch: 20 }), { lunch: 10 });
  assert.deepEqual(late([journey(1, '22:00', { date: june(2), time: '12:40' }), lunch]), { lunch: 10 });
  // Driving west into another zone gains an hour.
  const zoned = [
    { ...forum, timeZone: 'America/Chicago' },
    { ...lunch, timeZone: 'America/Denver' },
  ];
  assert.deepEqual(late(zoned, { lunch: 100 }), { lunch: 10 });
});

test('a stop after a flight that lands earlier than it left is in order', () => {
  const stops = [journey(2, '21:00', { time: '09:00' }), stop('beach', 2, 21, { time: '12:00' })];
  assert.equal(outOfOrderIds(stops).size, 0);
});

test('the next journey is the first that has not left', () => {
  const trip = tripWith({ ...journey(4, '09:00', {}), id: 'home' }, journey(2, '10:00', {}));
  const nextAt = (instant) => nextJourney(trip, instant.slice(0, 10), Date.parse(instant))?.stop.id;
  assert.deepEqual(['2030-06-02T07:59Z', '2030-06-02T08:01Z', '2030-06-04T07:01Z'].map(nextAt), [
    'train',
    'home',
    undefined,
  ]);
});
