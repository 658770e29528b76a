import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cardOf, routeSketch, searchWordsOf } from '../community/card.js';
import { maskReason, publicTitle, withTitlesForReader } from '../community/masking.js';
import { STOP_TYPES } from '../places/places.js';
import {
  buildSnapshot,
  copiedStopFields,
  fingerprintOf,
  itineraryOf,
  withdrawFromSnapshot,
} from '../community/publishing.js';
import { publishWarnings } from '../community/publishWarnings.js';
import { newStop } from '../trips/stops.js';

const SEEDED = { seed: 6, numRuns: 200 };
const CHOICES = { summary: '', tags: [], masks: {} };

const tripWith = (stops, fields) => ({
  title: 'Trip',
  destinationCity: 'Rome',
  startDate: '2030-06-01',
  endDate: '2030-06-01',
  note: '',
  days: [{ id: 'd', note: '' }],
  members: [
    { displayName: 'Zoë Li' },
    { displayName: null, label: 'Grandma' },
    { displayName: '美咲' },
    { label: 'The Smiths' },
  ],
  stops: stops.map((stop, i) =>
    newStop({ id: `s${i}`, dayId: 'd', orderIndex: i, type: 'restaurant', title: 'Lunch', ...stop }, {}),
  ),
  ...fields,
});

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const anyStop = fc
  .tuple(position, fc.constantFrom(...STOP_TYPES), fc.string(), fc.string(), fc.boolean())
  .map(([where, type, title, note, notePrivate]) => ({ ...where, type, title, note, notePrivate }));

test('which stops are masked by default, and why', () => {
  const surroundings = { home: { lat: 0, lng: 0 }, places: { own: { source: 'user' }, osm: { source: 'osm' } } };
  const pin = { type: 'activity', title: 'Museum', lat: 10, lng: 10, address: '' };
  for (const [fields, reason] of [
    [{}, null],
    [{ type: 'lodging', placeId: 'osm' }, 'lodging'],
    [{ type: 'parking' }, 'parking'],
    [{ type: 'transport' }, 'transport'],
    [{ calendarEventId: 'c' }, 'calendar'],
    [{ lat: 0.0026, lng: 0, placeId: 'osm' }, 'home'],
    [{ lat: 0.0028, lng: 0 }, null],
    [{ lat: null, lng: null }, null],
    [{ type: 'other' }, 'pin'],
    [{ type: 'restaurant', placeId: 'own' }, 'pin'],
    [{ type: 'other', placeId: 'osm' }, null],
    [{ title: 'Bulevardi 7', address: 'Bulevardi 7, Helsinki' }, 'address'],
    ...['12 Elm Street', 'Hauptstraße 5', 'Via del Corso 18', '4 rue Cler', '41.8986, 12.4769'].map((title) => [
      { title },
      'address',
    ]),
    ...['Pier 39', '7-Eleven', 'Via Emilia'].map((title) => [{ title }, null]),
  ])
    assert.equal(maskReason({ ...pin, ...fields }, surroundings), reason, JSON.stringify(fields));
});

test('what a masked stop holds changes nothing public: not the snapshot, the drawing or the search words', () => {
  const publicForm = (stops) => {
    const { snapshot } = buildSnapshot(tripWith(stops), { ...CHOICES, masks: { s0: true } });
    return [snapshot, cardOf(snapshot), searchWordsOf(snapshot)];
  };
  const property = fc.property(anyStop, anyStop, fc.array(anyStop), (one, other, rest) => {
    assert.deepEqual(publicForm([one, ...rest]), publicForm([{ ...other, type: one.type }, ...rest]));
  });
  fc.assert(property, SEEDED);
});

test('withdrawing gives what publishing again would, when things were only taken away', () => {
  const fate = fc.constantFrom('keep', 'delete', 'mask', 'hideNote');
  const property = fc.property(fc.array(fc.tuple(anyStop, fate)), (plans) => {
    const before = tripWith(plans.map(([stop]) => stop));
    const fateOf = (stop) => plans[stop.orderIndex][1];
    const stops = before.stops
      .filter((stop) => fateOf(stop) !== 'delete')
      .map((stop) => (fateOf(stop) === 'hideNote' ? { ...stop, notePrivate: true } : stop));
    const masks = Object.fromEntries(stops.filter((stop) => fateOf(stop) === 'mask').map((stop) => [stop.id, true]));

    const withdrawn = withdrawFromSnapshot(buildSnapshot(before, CHOICES), { ...before, stops }, { masks });
    const rebuilt = buildSnapshot({ ...before, stops }, { ...CHOICES, masks });
    assert.deepEqual(withdrawn, rebuilt);
    assert.equal(fingerprintOf(withdrawn.snapshot), fingerprintOf(rebuilt.snapshot));
  });
  fc.assert(property, SEEDED);
});

test('a route drawing stays inside its square, and takes the short way over longitude 180', () => {
  const inside = (stops) => routeSketch(stops).every(([x, y]) => x >= 0 && x <= 100 && y >= 0 && y <= 100);
  fc.assert(fc.property(fc.array(position, { maxLength: 40 }), inside), SEEDED);
  const xs = routeSketch([179, -179].map((lng) => ({ lat: 0, lng }))).map(([x]) => x);
  assert.deepEqual(xs, [0, 100]);
});

test('warnings find names, emails, phone numbers and events', () => {
  const kindsIn = (stop) => {
    const trip = tripWith([{ notePrivate: false, ...stop }]);
    return publishWarnings(buildSnapshot(trip, CHOICES), trip).map((warning) => warning.kind);
  };
  for (const [note, kinds] of [
    ['zoe loved it', ['name']],
    ['Grandma’s pick', ['name']],
    ['美咲と行った', ['name']],
    ['Zoetrope museum, little lights', []],
    ['Write to a.b+c@example.co.uk.', ['email']],
    ['Ring +358 (0)9 123-4567', ['phone']],
    ['Open 11.30-14.00 until 2030-09-01, €12.50, bus 64', []],
    ['Booked for June 1st', ['date']],
    ['We came on 1.6.2030', ['date']],
    ['Closed from June 12', []],
    ['1/6 to 3/6', ['date']],
    ['Gebucht für den 1.6.', ['date']],
    ['Arriviamo il 1 giugno', ['date']],
    ['A walk of 1.6 km, open 24/7, 11/6', []],
    ['the best pizza', []],
    ['Tom Smith’s pick', ['name']],
  ])
    assert.deepEqual(kindsIn({ note }), kinds, note);
  assert.deepEqual(kindsIn({ type: 'event' }), ['event']);
  assert.deepEqual(kindsIn({ eventId: 'e' }), ['event']);
  assert.deepEqual(kindsIn({ type: 'event', calendarEventId: 'c' }), []);
});

test('text that names masked lodging is warned of', () => {
  const kindsFor = (title, note) => {
    const trip = tripWith([
      { type: 'lodging', title },
      { note, notePrivate: false },
    ]);
    return publishWarnings(buildSnapshot(trip, CHOICES), trip).map((warning) => warning.kind);
  };
  assert.deepEqual(kindsFor('Hotel Artemide', 'Five minutes from the Artemide'), ['lodgingName']);
  assert.deepEqual(kindsFor('Stay at Hotel Artemide, Rome', 'We slept at Hotel Artemide'), ['lodgingName']);
  assert.deepEqual(kindsFor('Apartment 2', 'Table for 2'), []);
  assert.deepEqual(kindsFor('Our hotel', 'Five minutes from our hotel'), []);
  assert.deepEqual(kindsFor('Hotel Rome', 'The best in Rome'), []);
});

test('public text that repeats a reference or a flight number is warned of', () => {
  const foundIn = (note) => {
    const flight = { type: 'transport', bookingRef: 'XK9P2L', serviceNumber: 'AZ 611' };
    const trip = tripWith([flight, { type: 'transport', serviceNumber: '64' }, { note, notePrivate: false }]);
    return publishWarnings(buildSnapshot(trip, CHOICES), trip).map((warning) => warning.found);
  };
  assert.deepEqual(['Quote xk9p2l', 'After AZ611 lands', 'Take bus 64'].map(foundIn), [['XK9P2L'], ['AZ 611'], []]);
});

test('a trip with no cities, lengths or journeys gives the snapshot that earlier versions published', () => {
  const { days } = buildSnapshot(tripWith([{}], { days: [{ id: 'd', note: '', city: null }] }), CHOICES).snapshot;
  const stop = { type: 'restaurant', masked: false, title: 'Lunch', activity: '', time: null, address: '' };
  const earlier = [
    { note: '', stops: [{ ...stop, lat: null, lng: null, placeId: null, note: '', meal: days[0].stops[0].meal }] },
  ];
  assert.equal(JSON.stringify(days), JSON.stringify(earlier));
});

test('a shown stop at masked lodging is warned of', () => {
  const hotel = { type: 'lodging', title: 'Hotel', lat: 41.9, lng: 12.5 };
  const trip = tripWith([hotel, { title: 'Breakfast', lat: 41.9001, lng: 12.5 }, { lat: 41.901, lng: 12.5 }]);
  const found = (masks) => publishWarnings(buildSnapshot(trip, { ...CHOICES, masks }), trip).map((one) => one.found);
  assert.deepEqual([found({}), found({ s0: false }), found({ s1: true })], [['Breakfast'], [], []]);
});

test('a journey named after an arrival that was too long to fit still goes by its mode', () => {
  const arrival = { title: 'Flat 4, 12 Via Roma, ring twice. '.repeat(7).slice(0, 200) };
  assert.equal(publicTitle({ mode: 'bus', title: `Bus to ${arrival.title}`.slice(0, 200), arrival }), 'Bus');
});

test('a journey that is published as “Train” is read and copied in the reader’s language', () => {
  const train = { type: 'transport', mode: 'train', lat: 41.9, lng: 12.5, arrival: { title: 'Firenze' } };
  const trip = tripWith([
    { ...train, title: 'Train to Firenze' },
    { ...train, title: 'The early one' },
  ]);
  const published = itineraryOf(buildSnapshot(trip, { ...CHOICES, masks: { s0: false, s1: false } }).snapshot);
  const t = (key) => ({ 'stopForm.modes.train': 'Zug' })[key];
  const titlesOf = (stops) => stops.map(({ title }) => title);
  assert.deepEqual(titlesOf(published.stops), ['Train', 'The early one']);
  assert.deepEqual(titlesOf(withTitlesForReader(published, t).stops), ['Zug', 'The early one']);
  assert.deepEqual(titlesOf(published.stops.map((stop) => copiedStopFields(stop, {}, t))), ['Zug', 'The early one']);
});
