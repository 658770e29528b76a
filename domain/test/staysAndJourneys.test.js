import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOf } from '../dates.js';
import { mealOfNewStop } from '../meals/guess.js';
import { journeyDuring, journeyTimes } from '../trips/journeys.js';
import { bothTexts, seenFor, textsOf, unseenFields } from '../trips/merging.js';
import { nightsOf, nightsWithoutLodging, stayOn } from '../trips/stays.js';
import { newStop, stopEdits } from '../trips/stops.js';

const june = (day) => `2030-06-0${day}`;
const tripWith = (...stops) => ({
  timeZone: 'Europe/Rome',
  days: datesOf({ startDate: june(1), endDate: june(6) }).map((date) => ({ id: date, date })),
  stops,
});
const stay = (from, to) => ({ type: 'lodging', dayId: june(from), checkOutDate: june(to) });
const nightTrain = { type: 'transport', dayId: june(4), time: '19:00', arrival: { date: june(5), time: '08:30' } };

test('a stay covers its nights up to the check-out, and a night away inside it wins', () => {
  const [base, away] = [stay(1, 5), stay(2, 3)];
  const trip = tripWith(away, base);
  assert.deepEqual(
    trip.days.map(({ date }) => stayOn(trip, date)),
    [base, away, base, base, null, null],
  );
  assert.equal(nightsOf(trip, base), 4);
});

test('nights with no lodging are named once there is a stay, except the last day and a night train', () => {
  assert.deepEqual(nightsWithoutLodging(tripWith(nightTrain)), []);
  assert.deepEqual(nightsWithoutLodging(tripWith(stay(1, 3), nightTrain)), [june(3), june(5)]);
});

test('a night train is under way at dinner and at breakfast', () => {
  const during = (day, time) => journeyDuring(tripWith(nightTrain), june(day), time) === nightTrain;
  assert.deepEqual(
    [during(4, '13:00'), during(4, '19:30'), during(5, '08:00'), during(5, '13:00')],
    [false, true, true, false],
  );
});

test('a flight over the date line lands the day before, seven hours later', () => {
  const arrival = { date: june(1), time: '12:30', timeZone: 'Pacific/Honolulu' };
  const flight = { type: 'transport', dayId: june(2), time: '00:30', timeZone: 'Asia/Tokyo', arrival };
  const trip = tripWith(flight);
  assert.deepEqual(journeyTimes(trip, flight), {
    departsAtMs: Date.parse('2030-06-01T15:30Z'),
    arrivesAtMs: Date.parse('2030-06-01T22:30Z'),
  });
  assert.equal(journeyDuring(trip, june(2), '07:00'), flight);
  assert.equal(journeyDuring(trip, june(2), '13:00'), null);
});

test('a journey is never guessed to be a meal', () => {
  assert.equal(mealOfNewStop({ type: 'transport', title: 'Dinner', activity: 'Lunch on board', time: '13:00' }), null);
});

test('two seats can both be kept, but not two links', () => {
  assert.equal(bothTexts('seat', '12A', '12B'), '12A / 12B');
  assert.equal(bothTexts('link', 'https://a.example', 'https://b.example'), null);
});

test('a reference is unseen by a phone that cached the stop before stops had one', () => {
  const cached = { type: 'lodging', title: 'Hotel', activity: '', note: '' };
  const stored = newStop({ ...cached, bookingRef: 'REF-1' }, {});
  assert.deepEqual(unseenFields(stored, seenFor(cached, { bookingRef: 'REF-2', phone: '555' })), ['bookingRef']);
  assert.deepEqual(unseenFields(stored, textsOf(cached)), ['bookingRef']);
});

test('a check made for dinner at a hotel does not pass to its breakfast', () => {
  const hotel = newStop({ ...stay(1, 3), title: 'Hotel', meal: 'dinner', checkedAt: 'then' }, {});
  const checkAfter = (stop, changes) => ({ ...stop, ...stopEdits(stop, changes, { at: 'now' }) }).checkedAt;
  assert.equal(checkAfter(hotel, { hasBreakfast: true }), null);
  assert.equal(checkAfter({ ...hotel, meal: 'breakfast' }, { hasBreakfast: true }), 'then');
  assert.equal(checkAfter({ ...hotel, hasBreakfast: true }, { hasBreakfast: true }), 'then');
});
