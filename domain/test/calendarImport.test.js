import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clocksDiffer, occurrenceOfPhoneEvent, offersFor, stopFromOffer } from '../calendar/importOffers.js';
import { datesOf } from '../dates.js';
import { readCalendar } from '../calendar/readCalendar.js';
import { writeItinerary } from '../calendar/writeCalendar.js';
import { keepStop } from '../trips/stopSource.js';
import { replacementOf } from '../trips/swap.js';

const tripOn = (startDate, endDate, timeZone) => {
  const days = datesOf({ startDate, endDate }).map((date) => ({ id: date, date }));
  return { title: 'Trip', startDate, endDate, timeZone, days, stops: [], places: {} };
};
const JUNE = tripOn('2030-06-10', '2030-06-12', 'Europe/Rome');
const IN_ROME = { platform: 'ios', phoneZone: 'Europe/Rome' };

const phoneEvent = (startDate, endDate, fields, phone = IN_ROME) =>
  occurrenceOfPhoneEvent({ id: 'a', title: 'Dinner', location: null, startDate, endDate, ...fields }, phone);
const whenOffered = (...args) => offersFor(...args).map(({ date, time }) => [date, time]);

test('a one-day trip offers an event that evening', () => {
  const trip = tripOn('2030-12-25', '2030-12-25', 'Europe/Rome');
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
  const stops = [stopFromOffer(JUNE, offersFor(JUNE, events)[1]).fields];
  assert.deepEqual(whenOffered({ ...JUNE, stops }, events), [
    ['2030-06-10', '09:00'],
    ['2030-06-12', '09:00'],
  ]);
});

test('an imported event that has become an idea is not offered again, even at a new time', () => {
  const at = (hour) => [phoneEvent(`2030-06-11T${hour}:00:00Z`, `2030-06-11T${hour}:30:00Z`)];
  const ideas = [{ ...stopFromOffer(JUNE, offersFor(JUNE, at(10))[0]).fields, dayId: null }];
  for (const hour of [10, 14]) assert.deepEqual(offersFor({ ...JUNE, ideas }, at(hour)), []);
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
  assert.ok(clocksDiffer(JUNE, events));
  assert.deepEqual(whenOffered(JUNE, events, { asWritten: true }), [['2030-06-11', '19:00']]);
  assert.deepEqual(whenOffered(JUNE, events), [['2030-06-12', '01:00']]);
  const stops = offersFor(JUNE, events).map((offer) => stopFromOffer(JUNE, offer).fields);
  assert.deepEqual(offersFor({ ...JUNE, stops }, events, { asWritten: true }), []);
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

const inFile = (trip, ...events) => {
  const lines = events.flatMap((event) => ['BEGIN:VEVENT', 'UID:a', 'SUMMARY:Lunch', ...event, 'END:VEVENT']);
  const text = ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n');
  return readCalendar(text, { from: trip.startDate, to: trip.endDate, timeZone: trip.timeZone }).occurrences;
};

/** The trip with every offer added, as it is while the stops wait in the queue. */
function withImported(trip, occurrences, match) {
  const stops = offersFor(trip, occurrences).map((offer, orderIndex) => ({
    id: `stop ${orderIndex}`,
    orderIndex,
    ...stopFromOffer(trip, offer, match).fields,
  }));
  return { ...trip, stops };
}

const startsIn = (trip) => exported(trip).map(({ startsAt }) => startsAt);

test('a New York flight in a Rome trip exports at its own instant, with a pin or without', () => {
  const rome = tripOn('2027-03-20', '2027-03-27', 'Europe/Rome');
  const flight = ['DTSTART;TZID=America/New_York:20270320T162000', 'LOCATION:JFK'];
  const airport = { lat: 40.64, lng: -73.78, timeZone: 'America/New_York' };
  for (const [trip, time] of [
    [withImported(rome, inFile(rome, flight), airport), '16:20'],
    [withImported(rome, inFile(rome, [...flight, 'GEO:40.64;-73.78'])), '16:20'],
    [withImported(rome, inFile(rome, flight)), '21:20'],
  ])
    assert.deepEqual([trip.stops[0].time, ...startsIn(trip)], [time, '2027-03-20T20:20:00.000Z']);
});

test('dinner in Santa Fe on a trip to Austin exports on Santa Fe’s clock, also while it is in the queue', () => {
  const austin = tripOn('2027-06-03', '2027-06-06', 'America/Chicago');
  const dinner = { id: 'a', dayId: '2027-06-04', title: 'Dinner', time: '19:00', lat: 35.687, lng: -105.938 };
  for (const trip of [
    { ...austin, stops: [{ ...dinner, timeZone: 'America/Denver' }] },
    { ...austin, stops: [dinner], pendingIds: new Set(['a']) },
    { ...austin, stops: [{ ...dinner, timeZone: 'America/Chicago' }], pendingIds: new Set(['a']) },
  ])
    assert.deepEqual(startsIn(trip), ['2027-06-05T01:00:00.000Z']);
});

test('whatever the zones of the event, its venue and the trip, importing and exporting keeps the instant', () => {
  const venues = [
    { lat: 35.68, lng: 139.69, timeZone: 'Asia/Tokyo' },
    { lat: 35.687, lng: -105.938, timeZone: 'America/Denver' },
    undefined,
  ];
  const zones = fc.constantFrom('Europe/Rome', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland');
  const hours = fc.nat(23).map((hour) => String(hour).padStart(2, '0'));
  const property = fc.property(zones, zones, fc.constantFrom(...venues), hours, (own, there, venue, hour) => {
    const trip = tripOn('2030-06-10', '2030-06-12', there);
    const events = inFile(trip, [`DTSTART;TZID=${own}:20300611T${hour}1500`]);
    assert.deepEqual(startsIn(withImported(trip, events, venue)), [events[0].startsAt]);
  });
  fc.assert(property, { seed: 3 });
});

test('a UTC event in a trip with a typed destination needs a clock, unless its position gives one', () => {
  const typed = { ...JUNE, timeZone: null };
  const read = (lines, options) => offersFor(typed, inFile(typed, ['DTSTART:20300611T100000Z', ...lines]), options)[0];
  assert.equal(read([]).needsClock, true);
  for (const offer of [read([], { chosenZone: 'Asia/Tokyo' }), read(['GEO:35.68;139.69'])])
    assert.deepEqual([offer.needsClock, offer.time], [false, '19:00']);
});

const at = (time, ...lines) => [`DTSTART;TZID=Europe/Rome:203006${time}00`, ...lines];
const updatesFor = (trip, ...events) =>
  offersFor(trip, inFile(trip, ...events)).map((offer) => [offer.update?.stop.id, offer.date, offer.time]);

test('an event that moved is offered as an update of its time, and of its venue only if that moved too', () => {
  const trip = withImported(JUNE, inFile(JUNE, at('11T1300', 'LOCATION:Myto')));
  assert.deepEqual(updatesFor(trip, at('11T1300', 'LOCATION:Myto')), []);
  assert.deepEqual(updatesFor(trip, at('12T1330', 'LOCATION:Myto')), [['stop 0', '2030-06-12', '13:30']]);

  const editFor = (event) => stopFromOffer(trip, offersFor(trip, inFile(trip, event))[0]).fields;
  const later = editFor(at('11T1330', 'LOCATION:Myto'));
  assert.deepEqual(Object.keys(later), ['calendarEventId', 'dayId', 'time']);
  assert.deepEqual(
    updatesFor({ ...trip, stops: [{ ...trip.stops[0], ...later }] }, at('11T1330', 'LOCATION:Myto')),
    [],
  );
  assert.equal(editFor(at('11T1300', 'LOCATION:Kämp')).address, 'Kämp');
});

test('an event whose stop was swapped for another venue is not offered again', () => {
  const lunch = at('11T1300', 'LOCATION:Myto');
  const trip = withImported(JUNE, inFile(JUNE, lunch), { lat: 41.9, lng: 12.5, type: 'restaurant' });
  const swapped = { ...trip, stops: [replacementOf(trip.stops[0], { id: 'other', title: 'Mama Eat' })] };
  assert.deepEqual(updatesFor(swapped, lunch), []);
});

test('each repeat keeps its own stop when it, or its whole series, moves', () => {
  const series = (time) => at(`10T${time}`, 'RRULE:FREQ=DAILY');
  const trip = withImported(JUNE, inFile(JUNE, series('0900')));
  const moved = at('12T0800', 'RECURRENCE-ID;TZID=Europe/Rome:20300611T090000');
  assert.deepEqual(updatesFor(trip, series('0900'), moved), [['stop 1', '2030-06-12', '08:00']]);
  assert.deepEqual(updatesFor({ ...trip, stops: trip.stops.slice(1) }, series('0930')), [
    [undefined, '2030-06-10', '09:30'],
    ['stop 1', '2030-06-11', '09:30'],
    ['stop 2', '2030-06-12', '09:30'],
  ]);
});

test('a repeat that Android gave an id of its own when it moved is an update', () => {
  const repeat = phoneEvent('2030-06-11T07:00:00Z', null, { recurrenceRule: { frequency: 'daily' } });
  const moved = phoneEvent('2030-06-11T07:30:00Z', null, { id: 'b', originalId: 'a' });
  assert.equal(offersFor(withImported(JUNE, [repeat]), [moved])[0].update.stop.id, 'stop 0');
});

test('ids stored by version 0.1.0 still match', () => {
  const stored = (calendarEventId) => ({ ...JUNE, stops: [{ id: 'old', calendarEventId }] });
  const timed = stored('a@2030-06-11T11:00:00.000Z');
  assert.deepEqual(updatesFor(timed, at('11T1300', 'LOCATION:Myto')), []);
  assert.deepEqual(updatesFor(timed, at('11T1330')), [['old', '2030-06-11', '13:30']]);
  assert.deepEqual(updatesFor(timed, at('11T1300', 'RRULE:FREQ=DAILY')), [[undefined, '2030-06-12', '13:00']]);
  assert.deepEqual(updatesFor(stored('a@2030-06-11T00:00'), ['DTSTART;VALUE=DATE:20300611']), []);
  assert.deepEqual(updatesFor(stored('a@2030-06-11T18:00'), ['DTSTART;TZID=China Standard Time:20300611T180000']), []);
});

test('a location that is a listed place links to it, unless the calendar’s own position is elsewhere', () => {
  const myto = { lat: 41.9, lng: 12.5, type: 'restaurant', place: { id: 'myto', lat: 41.9, lng: 12.5 } };
  const linkOf = (...lines) =>
    withImported(JUNE, inFile(JUNE, at('11T1300', 'LOCATION:Myto', ...lines)), myto).stops[0];
  assert.deepEqual(
    [linkOf().placeId, linkOf().type, linkOf('GEO:41.9003;12.5').placeId],
    ['myto', 'restaurant', 'myto'],
  );
  assert.deepEqual([linkOf('GEO:41.95;12.5').placeId, linkOf('GEO:41.95;12.5').lat], [null, 41.95]);
});

test('an export says that a stop’s event is cancelled or has moved, and never holds the stop’s link', () => {
  const fair = { title: 'Lunch', address: 'Via Appia 1', lat: 41.9, lng: 12.5 };
  const times = { localStart: '2030-06-11T12:00', localEnd: '2030-06-11T15:00' };
  const stop = {
    ...fair,
    eventId: 'fair',
    ...keepStop({ ...fair, ...times }),
    link: 'https://example.com/XK9P2L',
  };
  const fileFor = (changes) => {
    const trip = { ...tripWith(stop), events: { fair: { ...fair, ...times, ...changes } } };
    return writeItinerary(trip, 0, { warningText: (state) => state.warning });
  };
  assert.doesNotMatch(fileFor({}), /STATUS|DESCRIPTION|XK9P2L/);
  assert.match(fileFor({ cancelledAt: '2030-06-01' }), /STATUS:CANCELLED.*DESCRIPTION:cancelled/s);
  assert.match(fileFor({ address: 'Via Cassia 9' }), /STATUS:TENTATIVE.*LOCATION:Via Cassia 9.*DESCRIPTION:changed/s);
});
