import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clocksDiffer, occurrenceOfPhoneEvent, offersFor, stopFieldsFromOffer } from '../calendarImport.js';
import { readCalendar } from '../ics.js';
import { writeItinerary } from '../ics/itinerary.js';

const JUNE = { startDate: '2030-06-10', endDate: '2030-06-12', timeZone: 'Europe/Rome', stops: [] };
const IN_ROME = { platform: 'ios', phoneZone: 'Europe/Rome' };

const phoneEvent = (startDate, endDate, fields, phone = IN_ROME) =>
  occurrenceOfPhoneEvent({ id: 'a', title: 'Dinner', location: null, startDate, endDate, ...fields }, phone);
const whenOffered = (...args) => offersFor(...args).map(({ date, time }) => [date, time]);

test('a one-day trip offers an event that evening', () => {
  const trip = { ...JUNE, startDate: '2030-12-25', endDate: '2030-12-25' };
  const event = phoneEvent('2030-12-25T17:00:00Z', '2030-12-25T19:00:00Z');
  assert.deepEqual(whenOffered(trip, [event]), [['2030-12-25', '18:00']]);
});

test('an all-day event is one stop with no time, from Android in Los Angeles and from iOS in Athens', () => {
  const android = { platform: 'android', phoneZone: 'America/Los_Angeles' };
  const ios = { platform: 'ios', phoneZone: 'Europe/Athens' };
  for (const event of [
    phoneEvent('2030-06-11T00:00:00Z', '2030-06-12T00:00:00Z', { allDay: true }, android),
    phoneEvent('2030-06-10T21:00:00Z', '2030-06-11T20:59:59Z', { allDay: true }, ios),
  ]) {
    assert.deepEqual(whenOffered(JUNE, [event]), [['2030-06-11', null]]);
    assert.deepEqual(whenOffered({ ...JUNE, startDate: '2030-06-12' }, [event]), []);
  }
});

test('importing one repeat of a daily event leaves the others on offer', () => {
  const events = [10, 11, 12].map((day) => phoneEvent(`2030-06-${day}T07:00:00Z`, `2030-06-${day}T08:00:00Z`));
  const stops = [stopFieldsFromOffer(offersFor(JUNE, events)[1], null)];
  assert.deepEqual(whenOffered({ ...JUNE, stops }, events), [
    ['2030-06-10', '09:00'],
    ['2030-06-12', '09:00'],
  ]);
});

test('a stay that runs past the trip’s end is offered at its start, and one that began earlier on the first day', () => {
  const late = phoneEvent('2030-06-12T13:00:00Z', '2030-06-13T09:00:00Z');
  const early = phoneEvent('2030-06-08T13:00:00Z', '2030-06-10T09:00:00Z');
  assert.deepEqual(whenOffered(JUNE, [late, early]), [
    ['2030-06-10', null],
    ['2030-06-12', '15:00'],
  ]);
});

test('cancelled events and those outside the dates are not offered', () => {
  const cancelled = phoneEvent('2030-06-11T13:00:00Z', '2030-06-11T14:00:00Z', { status: 'canceled' });
  assert.deepEqual(offersFor(JUNE, [cancelled, phoneEvent('2030-06-13T13:00:00Z', '2030-06-13T14:00:00Z')]), []);
});

test('an event on another clock can be read on either, and is the same event on both', () => {
  const events = [phoneEvent('2030-06-11T23:00:00Z', '2030-06-12T00:00:00Z', { timeZone: 'America/New_York' })];
  assert.ok(clocksDiffer(events, JUNE));
  assert.deepEqual(whenOffered(JUNE, events), [['2030-06-11', '19:00']]);
  assert.deepEqual(whenOffered(JUNE, events, { destinationClock: true }), [['2030-06-12', '01:00']]);
  const stops = offersFor(JUNE, events).map((offer) => stopFieldsFromOffer(offer, null));
  assert.deepEqual(offersFor({ ...JUNE, stops }, events, { destinationClock: true }), []);
});

const tripWith = (stop) => ({
  ...JUNE,
  title: 'Rome',
  days: [{ id: 'day', date: '2030-06-11' }],
  stops: [{ id: 'stop', dayId: 'day', orderIndex: 0, title: 'Lunch', notePrivate: true, ...stop }],
});
const exported = (trip) =>
  readCalendar(writeItinerary(trip, 0), { from: trip.startDate, to: trip.endDate, timeZone: trip.timeZone })
    .occurrences;

test('an exported stop reads back with its title and time, and is not offered to its own trip', () => {
  const titles = fc.string({ unit: fc.constantFrom(...'aé日🍝,;:"\\ n'), maxLength: 120 }).map((title) => `<${title}>`);
  const times = fc.constantFrom(null, '00:00', '13:00', '23:59');
  const property = fc.property(titles, times, fc.constantFrom(null, 'Asia/Tokyo'), (title, time, timeZone) => {
    const trip = { ...tripWith({ title, time }), timeZone };
    const offers = offersFor({ ...trip, stops: [] }, exported(trip));
    assert.deepEqual(
      offers.map((offer) => [offer.title, offer.date, offer.time]),
      [[title, '2030-06-11', time]],
    );
    assert.deepEqual(offersFor(trip, exported(trip)), []);
  });
  fc.assert(property, { seed: 3 });
});

test('an export has public notes and positions, and never a private note', () => {
  assert.doesNotMatch(writeItinerary(tripWith({ note: 'Door code 4711' }), 0), /4711/);
  const [event] = exported(tripWith({ note: 'Book\r\nahead', notePrivate: false, lat: 41.9, lng: 12.5 }));
  assert.deepEqual([event.description, event.geo], ['Book\nahead', { lat: 41.9, lng: 12.5 }]);
});
