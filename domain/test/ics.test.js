import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { CalendarError, calendarText, readCalendar } from '../calendar/readCalendar.js';
import { momentOfLocalTime, msToLocalTime, localTimeAt } from '../localTime.js';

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
    const wall = localTimeAt(Date.UTC(2030, 0) + minutes * 60_000, zone);
    assert.equal(localTimeAt(momentOfLocalTime(wall, zone), zone), wall);
  });
  fc.assert(property, { seed: 7 });
});

const YEAR = { from: '2030-01-01', to: '2030-12-31', timeZone: 'UTC' };
const onlyOf = (...lines) => readCalendar(calendar(event(...lines)), YEAR).occurrences[0];

test('a Windows zone name needs no definition in the file', () => {
  const read = (zone) => onlyOf(`DTSTART;TZID=${zone}:20300604T180000`);
  assert.deepEqual(
    ['China Standard Time', 'GMT Standard Time', '"Eastern Standard Time"'].map((zone) => read(zone).startsAt),
    ['2030-06-04T10:00:00.000Z', '2030-06-04T17:00:00.000Z', '2030-06-04T22:00:00.000Z'],
  );
  assert.equal(read('China Standard Time').zone, 'Asia/Shanghai');
});

test('a position is read with a decimal comma, and is never half read', () => {
  const geoOf = (value) => onlyOf('DTSTART:20300604T180000', `GEO:${value}`).geo;
  for (const value of ['60.1699;24.9384', '60,1699;24,9384', '60\\,1699\\;24\\,9384', '60.1699, 24.9384'])
    assert.deepEqual(geoOf(value), { lat: 60.1699, lng: 24.9384 });
  for (const value of ['60°10′;24°56′', '60,1699', '0;0', '91;0']) assert.equal(geoOf(value), null);
});

test('a rule by week number is named as unreadable', () => {
  const text = calendar(event('DTSTART:20290514T090000', 'RRULE:FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO'));
  const { occurrences, unreadable } = readCalendar(text, YEAR);
  assert.deepEqual([occurrences, unreadable[0].title], [[], 'Dinner']);
  assert.match(unreadable[0].reason, /week number/);
});

test('other rules that would be misread are named too, and February 29th comes only in leap years', () => {
  for (const rule of [
    'YEARLY;BYDAY=20MO',
    'YEARLY;BYDAY=MO;BYSETPOS=1',
    'YEARLY;BYMONTHDAY=14',
    'WEEKLY;BYDAY=MO,TU;BYSETPOS=1',
  ])
    assert.equal(
      readCalendar(calendar(event('DTSTART:20290514T090000', `RRULE:FREQ=${rule}`)), YEAR).unreadable.length,
      1,
    );
  const leapDay = calendar(event('DTSTART:20240229T090000', 'RRULE:FREQ=YEARLY'));
  assert.deepEqual(startsOf(leapDay, { ...YEAR, to: '2032-12-31' }), ['2032-02-29T09:00']);
});

test('100 yearly rules from the year 1 are all read, and refused when each repeat must be counted', () => {
  const read = (rule) => {
    const yearly = (_, i) => event('DTSTART:00010611T090000', `RRULE:${rule}`).replace('UID:a', `UID:${i}`);
    const { occurrences, unreadable } = readCalendar(calendar(...Array.from({ length: 100 }, yearly)), JUNE);
    return [occurrences.length, unreadable.length];
  };
  assert.deepEqual(read('FREQ=YEARLY'), [100, 0]);
  assert.deepEqual(read('FREQ=YEARLY;BYDAY=MO,TU,WE,TH,FR,SA,SU'), [300, 0]);
  assert.deepEqual(read('FREQ=YEARLY;BYDAY=MO;COUNT=999999'), [0, 100]);
});

test('a calendar with 2,000 birthdays is read whole', () => {
  const birthday = (_, i) =>
    event(`DTSTART;VALUE=DATE:${1940 + (i % 80)}0611`, 'RRULE:FREQ=YEARLY').replace('UID:a', `UID:${i}`);
  assert.equal(startsOf(calendar(...Array.from({ length: 2000 }, birthday))).length, 2000);
});

test('4,000 excluded dates are all left out', () => {
  const hour = (i) => `${msToLocalTime(Date.UTC(2030, 0, 1, i)).replace(/[-:]/g, '')}00`;
  const excluded = Array.from({ length: 4000 }, (_, i) => `EXDATE;TZID=Asia/Tokyo:${hour(i)}`);
  const series = event(`DTSTART;TZID=Asia/Tokyo:${hour(0)}`, 'RRULE:FREQ=HOURLY;COUNT=4001', ...excluded);
  assert.deepEqual(startsOf(calendar(series), YEAR), [msToLocalTime(Date.UTC(2030, 0, 1, 4000))]);
});

test('skipping months and years gives what walking them gives', () => {
  const rules = ['MONTHLY', 'MONTHLY;BYDAY=2TU', 'MONTHLY;BYMONTHDAY=-1', 'YEARLY', 'YEARLY;BYMONTH=3,9;BYDAY=-1SU'];
  const dates = fc.oneof(
    fc.constantFrom('2024-02-29', '2025-01-31'),
    fc.nat(2500).map((days) => addDays(YEAR.from, -days)),
  );
  const property = fc.property(
    fc.constantFrom(...rules),
    fc.integer({ min: 1, max: 5 }),
    dates,
    (rule, every, date) => {
      const start = `DTSTART:${date.replaceAll('-', '')}T090000`;
      const read = (count) => startsOf(calendar(event(start, `RRULE:FREQ=${rule};INTERVAL=${every}${count}`)), YEAR);
      assert.deepEqual(read(''), read(';COUNT=9999'));
    },
  );
  fc.assert(property, { seed: 7, numRuns: 150 });
});

test('a file reads the same in any encoding, and folded at any byte', () => {
  const location = 'Hotel Kämp, Pohjoisesplanadi 29 – 上野“🍝”';
  const file = (text) => calendar(event('DTSTART:20300611T090000', `LOCATION:${text}`));
  const locationIn = (bytes) => readCalendar(calendarText(bytes), JUNE).occurrences[0].location;
  assert.equal(locationIn(Buffer.from(file('Hotel Kämp'), 'latin1')), 'Hotel Kämp');
  assert.equal(locationIn(Buffer.from(`\uFEFF${file(location)}`, 'utf16le')), location);
  assert.equal(locationIn(Buffer.from(`\uFEFF${file(`上“${location}`)}`, 'utf16le').swap16()), `上“${location}`);

  const clean = Buffer.from(file(location));
  for (let i = clean.indexOf('Hotel'); i < clean.indexOf('\r\nEND:VEVENT'); i += 1)
    for (const fold of ['\r\n ', '\n\t'])
      assert.equal(locationIn(Buffer.concat([clean.subarray(0, i), Buffer.from(fold), clean.subarray(i)])), location);
});

test('spaces at the ends of lines change nothing', () => {
  const clean = calendar(event('DTSTART:20300610T090000', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TU', 'GEO:60.17;24.94'));
  assert.deepEqual(readCalendar(clean.replaceAll('\r\n', ' \r\n'), JUNE), readCalendar(clean, JUNE));
  assert.equal(startsOf(clean).length, 2);
});
