import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCalendar } from '../calendar/readCalendar.js';
import { addDays } from '../dates.js';
import { newsSince, reminderMoment } from '../events/reminders.js';
import { REPEATS, repeatsUntil, rhythmOf, weekOfMonth } from '../events/series.js';

const weekdayOf = (date) => ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'][new Date(date).getUTCDay()];

const RRULES = {
  weekly: () => 'WEEKLY',
  monthly: () => 'MONTHLY',
  monthly_weekday: (date) => `MONTHLY;BYDAY=${weekOfMonth(date) === 'last' ? -1 : weekOfMonth(date)}${weekdayOf(date)}`,
};

test('a series falls on the dates that a calendar gives for the same rule', () => {
  const check = (offset, repeats) => {
    const from = addDays('2031-01-01', offset);
    const to = addDays(from, 365);
    const event = `UID:a\nDTSTART:${from.replaceAll('-', '')}T220000\nDURATION:PT4H\nRRULE:FREQ=${RRULES[repeats](from)}`;
    const text = `BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`;
    const { occurrences } = readCalendar(text, { from, to, timeZone: 'UTC' });
    const [first, ...later] = occurrences.map(({ start, end }) => ({ localStart: start, localEnd: end }));
    assert.deepEqual(repeatsUntil(first, repeats, to), later);
    assert.equal(rhythmOf(occurrences.map(({ start }) => start.slice(0, 10))), repeats.split('_')[0]);
  };
  fc.assert(fc.property(fc.nat(730), fc.constantFrom(...REPEATS), check), { seed: 20, numRuns: 60 });
});

test('a fortnightly event is a series, and a yearly or single one is not', () => {
  const dates = [['2030-01-01', '2030-01-15'], ['2030-01-01', '2031-01-01'], ['2030-01-01'], []];
  assert.deepEqual(dates.map(rhythmOf), ['other', null, null, null]);
});

test('quiet hours do not put a reminder off until after the start', () => {
  const event = { localStart: '2030-06-02T00:30', startsAt: '2030-06-02T00:30:00Z', timeZone: 'UTC' };
  const at = (start, end) =>
    new Date(reminderMoment(event, { start, end, timeZone: 'UTC' })).toISOString().slice(8, 16);
  assert.deepEqual(
    [at('22:00', '07:00'), at('09:00', '15:00'), at('09:00', '01:00')],
    ['01T10:00', '01T15:00', '01T10:00'],
  );
});

test('news is a change to an event that was on, or its return', () => {
  const [on, cancelled, hidden] = ['scheduled', 'cancelled', 'hidden'].map((status) => ({ status, changedAt: null }));
  const moved = { ...on, changedAt: '2030-05-01' };
  for (const [before, after, news] of [
    [undefined, cancelled, null],
    [on, on, null],
    [on, moved, 'changed'],
    [moved, moved, null],
    [on, cancelled, 'cancelled'],
    [on, { ...cancelled, unlisted: true }, 'unlisted'],
    [on, hidden, 'removed'],
    [cancelled, hidden, null],
    [cancelled, on, 'restored'],
  ])
    assert.equal(newsSince(before, after), news);
});
