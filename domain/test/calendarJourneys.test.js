import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occurrenceOfPhoneEvent, offersFor } from '../calendar/importOffers.js';
import { writeItinerary } from '../calendar/writeCalendar.js';
import { datesOf } from '../dates.js';
import { dayForEvent } from '../events/events.js';
import { newStop } from '../trips/stops.js';
import { wordingFor } from '../../backend/src/services/wording.js';

const english = await wordingFor();

const TOKYO = { id: '1', name: 'Tokyo', lat: 35.55, lng: 139.78, timeZone: 'Asia/Tokyo' };
const HONOLULU = { id: '2', name: 'Honolulu', lat: 21.32, lng: -157.92, timeZone: 'Pacific/Honolulu' };
const AUSTIN = { id: '3', name: 'Austin', lat: 30.2, lng: -97.67, timeZone: 'America/Chicago' };
const SANTA_FE = { id: '4', name: 'Santa Fe', lat: 35.62, lng: -106.09, timeZone: 'America/Denver' };

/** 10 to 13 June, in `first` and from the 12th in `second`. A day's id is its date. */
function tripThrough(first, second, stops = []) {
  const dates = { startDate: '2030-06-10', endDate: '2030-06-13' };
  return {
    ...{ ...first, ...dates, title: 'Trip', cityId: first.id, destinationCity: first.name, places: {} },
    days: datesOf(dates).map((date) => ({ id: date, date, city: date === '2030-06-12' ? second : null })),
    stops: stops.map((stop, i) => ({
      ...newStop({ id: `s${i}`, orderIndex: i, type: 'activity', title: 'Stop' }, {}),
      ...stop,
    })),
  };
}

const spans = (trip) =>
  [...writeItinerary(trip, 0).matchAll(/DTSTART.*:(\w+)\r\nDTEND.*:(\w+)/g)].map((match) => match.slice(1));

const at = ({ lat, lng }) => ({ lat, lng });
const journey = (from, dayId, time, arrival) => ({ type: 'transport', ...from, dayId, time, arrival });

test('Tokyo to Honolulu is exported from its departure to its arrival on the day before', () => {
  const flight = journey(at(TOKYO), '2030-06-12', '00:55', { ...at(HONOLULU), date: '2030-06-11', time: '13:10' });
  assert.deepEqual(spans(tripThrough(TOKYO, HONOLULU, [flight])), [['20300611T155500Z', '20300611T231000Z']]);
});

test('Austin to Santa Fe ends on Santa Fe’s clock, with or without pins, and while its edit waits', () => {
  const expected = [['20300611T140000Z', '20300612T150000Z']];
  const lands = { date: '2030-06-12', time: '09:00' };
  const tripWith = (from, to) =>
    tripThrough(AUSTIN, SANTA_FE, [journey(from, '2030-06-11', '09:00', { ...to, ...lands })]);
  assert.deepEqual(spans(tripWith(at(AUSTIN), at(SANTA_FE))), expected);
  assert.deepEqual(spans(tripWith({}, {})), expected);
  const moved = tripWith(at(AUSTIN), { ...at(SANTA_FE), timeZone: 'Asia/Tokyo' });
  assert.deepEqual(spans({ ...moved, pendingIds: new Set(['s0']) }), expected);
});

test('a stay covers its nights, a journey with no times its dates, and a stop its length', () => {
  const trip = tripThrough(AUSTIN, SANTA_FE, [
    { type: 'lodging', dayId: '2030-06-10', time: '15:00', checkOutDate: '2030-06-12' },
    journey({}, '2030-06-11', null, { date: '2030-06-12' }),
    { dayId: '2030-06-13', time: '10:00', durationMin: 150 },
  ]);
  assert.deepEqual(spans(trip), [
    ['20300610', '20300612'],
    ['20300611', '20300613'],
    ['20300613T160000Z', '20300613T183000Z'],
  ]);
  assert.match(writeItinerary(trip, 0, english), /DESCRIPTION:Check-in 15:00/);
});

test('an imported event is read on the clock of the city that its day is in', () => {
  const offered = (startDate) => {
    const event = occurrenceOfPhoneEvent({ id: 'a', startDate, timeZone: 'UTC' }, { phoneZone: TOKYO.timeZone });
    return offersFor(tripThrough(TOKYO, HONOLULU), [event]).map(({ date, time }) => `${date} ${time}`)[0];
  };
  assert.equal(offered('2030-06-11T10:00:00Z'), '2030-06-11 19:00');
  assert.equal(offered('2030-06-13T05:00:00Z'), '2030-06-12 19:00');
  assert.equal(offered('2030-06-14T05:00:00Z'), '2030-06-13 19:00');
});

test('an event goes on the first of its days that the trip spends in its city', () => {
  const fair = { ...at(SANTA_FE), localStart: '2030-06-09T10:00', localEnd: '2030-06-14T18:00' };
  const dateFor = (event, today) => dayForEvent(event, tripThrough(AUSTIN, SANTA_FE), today)?.day.date;
  assert.equal(dateFor(fair), '2030-06-12');
  assert.equal(dateFor(fair, '2030-06-13'), '2030-06-13');
  assert.equal(dateFor({ ...fair, ...at(AUSTIN) }), '2030-06-10');
  assert.equal(dateFor(fair, '2030-06-14'), undefined);
});
