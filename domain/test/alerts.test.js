import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { coarsePosition, isQuietAt, slotsForWaiting } from '../events/alerts.js';
import { firstSharedDate, stopFieldsFromEvent, tripDatesFor } from '../events/events.js';
import { distanceM } from '../geo/points.js';

const check = (...property) => fc.assert(fc.property(...property), { seed: 5 });
const time = fc.nat(1439).map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));

test('new spots and alerts that waited never pass four, nor take the day past five', () =>
  check(fc.nat(5), fc.nat(4), (sent, unhurried) => {
    const slots = slotsForWaiting({ sent, unhurried });
    return sent + slots <= 5 && unhurried + slots <= 4 && (sent + slots === 5 || unhurried + slots === 4);
  }));

test('quiet hours and their opposite split the day between them', () =>
  check(
    time,
    time,
    time,
    (start, end, now) => start === end || isQuietAt({ start, end }, now) !== isQuietAt({ start: end, end: start }, now),
  ));

test('a rounded position is within a kilometre', () =>
  check(
    fc.double({ min: -90, max: 90, noNaN: true }),
    fc.double({ min: -180, max: 180, noNaN: true }),
    (lat, lng) => distanceM({ lat, lng }, coarsePosition({ lat, lng })) < 1000,
  ));

test('a stop takes the first day that the trip and the event share, and a time only on opening day', () => {
  const fair = { localStart: '2030-06-02T18:00', localEnd: '2030-06-05T00:00' };
  const from = (startDate) => firstSharedDate(fair, { startDate, endDate: '2030-06-09' });
  assert.deepEqual(['2030-06-01', '2030-06-04', '2030-06-05'].map(from), ['2030-06-02', '2030-06-04', null]);
  assert.deepEqual(
    ['2030-06-02', '2030-06-04'].map((date) => stopFieldsFromEvent(fair, date).time),
    ['18:00', null],
  );
  assert.equal(firstSharedDate(fair, { startDate: '2030-06-01', endDate: '2030-06-09' }, '2030-06-03'), '2030-06-03');
  assert.deepEqual(tripDatesFor(fair, '2030-06-03'), { startDate: '2030-06-03', endDate: '2030-06-04' });
});
