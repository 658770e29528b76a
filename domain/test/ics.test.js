import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { CalendarError, readCalendar } from '../ics.js';
import { momentOfWall, wallAt } from '../wallClock.js';

const JUNE = { from: '2030-06-10', to: '2030-06-12', timeZone: 'Europe/Rome' };
const event = (...lines) => ['BEGIN:VEVENT', 'UID:a', 'SUMMARY:Dinner', ...lines, 'END:VEVENT'].join('\r\n');
const calendar = (...parts) => ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR'].join('\r\n');
const startsOf = (text, range = JUNE) => readCalendar(text, range).occurrences.map(({ start }) => start);

test('a zoned time keeps its own clock, a UTC time takes the reader’s, and a floating time has no instant', () => {
  const read = (line) => readCalendar(calendar(event(line)), JUNE).occurrences.map((o) => [o.start, o.startsAt])[0];
  assert.deepEqual(read('DTSTART;TZID=America/Chicago:20300610T090000'), [
    '2030-06-10T09:00',
    '2030-06-10T14:00:00.000Z',
  ]);
  assert.deepEqual(read('DTSTART:20300609T230000Z'), ['2030-06-10T01:00', '2030-06-09T23:00:00.000Z']);
  assert.deepEqual(read('DTSTART:20300610T090000'), ['2030-06-10T09:00', null]);
});

test('Outlook’s zone names are read from the file', () => {
  const zone = ['BEGIN:VTIMEZONE', 'TZID:Tokyo Standard Time', 'BEGIN:STANDARD', 'DTSTART:16010101T000000'];
  const offsets = ['TZOFFSETFROM:+0900', 'TZOFFSETTO:+0900', 'END:STANDARD', 'END:VTIMEZONE'];
  const text = calendar(...zone, ...offsets, event('DTSTART;TZID="Tokyo Standard Time":20300611T190000'));
  assert.equal(readCalendar(text, JUNE).occurrences[0].startsAt, '2030-06-11T10:00:00.000Z');
});

test('an all-day event ends before its last date, marked as a date or not', () => {
  assert.deepEqual(startsOf(calendar(event('DTSTART;VALUE=DATE:20300609', 'DTEND;VALUE=DATE:20300610'))), []);
  assert.deepEqual(startsOf(calendar(event('DTSTART:20300609', 'DTEND:20300611'))), ['2030-06-09T00:00']);
});

test('repeats leave out excluded days and follow a moved one', () => {
  const series = event('DTSTART;TZID=Europe/Rome:20100101T090000', 'RRULE:FREQ=DAILY', 'EXDATE:20300610T070000Z');
  const moved = event('RECURRENCE-ID;TZID=Europe/Rome:20300611T090000', 'DTSTART;TZID=Europe/Rome:20300611T150000');
  assert.deepEqual(startsOf(calendar(series, moved)), ['2030-06-11T15:00', '2030-06-12T09:00']);
});

test('UNTIL and COUNT end a series', () => {
  const daily = (end) =>
    startsOf(calendar(event('DTSTART;TZID=Europe/Rome:20300609T090000', `RRULE:FREQ=DAILY;${end}`)));
  for (const end of ['COUNT=3', 'UNTIL=20300611T070000Z', 'UNTIL=20300611'])
    assert.deepEqual(daily(end), ['2030-06-10T09:00', '2030-06-11T09:00']);
});

test('a runaway or broken event is named, and the rest are still read', () => {
  const runaways = ['FREQ=SECONDLY', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=DAILY;INTERVAL=999999999'];
  const broken = runaways.map((rule) => event('DTSTART:20200101T090000', `RRULE:${rule}`));
  const text = calendar(...broken, event('DTSTART:20300231T090000'), event(), event('DTSTART:20300611T090000'));
  const { occurrences, unreadable } = readCalendar(text, JUNE);
  assert.deepEqual([occurrences.length, unreadable.length], [1, 5]);
});

test('a file that is not a calendar, or is cut short, says so', () => {
  for (const text of ['', 'Subject,Start', 'BEGIN:VCALENDAR\r\nBEGIN:VEVENT'])
    assert.throws(() => readCalendar(text, JUNE), CalendarError);
});

test('skipping ahead to the range gives what walking the whole series gives', () => {
  const rules = fc.constantFrom(
    'DAILY',
    'WEEKLY',
    'WEEKLY;BYDAY=MO,TH',
    'WEEKLY;WKST=SU;BYDAY=SU,WE',
    'DAILY;BYDAY=TU',
  );
  const range = { ...JUNE, to: '2030-07-20' };
  const property = fc.property(rules, fc.integer({ min: 1, max: 5 }), fc.nat(400), (rule, interval, daysAgo) => {
    const start = `DTSTART:${addDays(JUNE.from, -daysAgo).replaceAll('-', '')}T090000`;
    const read = (count) => startsOf(calendar(event(start, `RRULE:FREQ=${rule};INTERVAL=${interval}${count}`)), range);
    assert.deepEqual(read(''), read(';COUNT=9999'));
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a wall clock leads back to a moment that shows it', () => {
  const zones = fc.constantFrom('Europe/Rome', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland');
  const property = fc.property(zones, fc.nat(1_000_000), (zone, minutes) => {
    const wall = wallAt(Date.UTC(2030, 0) + minutes * 60_000, zone);
    assert.equal(wallAt(momentOfWall(wall, zone), zone), wall);
  });
  fc.assert(property, { seed: 7 });
});
