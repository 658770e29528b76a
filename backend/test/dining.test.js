import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pointText } from '../../domain/geo/points.js';
import { mealSlot } from '../../domain/meals/meals.js';
import { groceriesNear, planB } from '../../domain/meals/suggestions.js';
import { hoursState, spansOn } from '../../domain/places/openingHours.js';
import { stopFieldsFromPlace } from '../../domain/trips/stops.js';
import { insertPlaces } from '../src/models/places.js';
import { withHours } from '../src/services/places/openingHours.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';

const CITIES = [
  ROME,
  { cityId: '2643743', destinationCity: 'London' },
  { cityId: '5128581', destinationCity: 'New York' },
];

function suggestionsFor(member, trip, day, meal) {
  const { from, to, date, time } = mealSlot(trip, day, meal);
  const query = { from: pointText(from), to: pointText(to), date, time, meal, countryCode: trip.countryCode };
  return member.get('/meal-suggestions', query);
}

test('the first suggestion fills every lunch and dinner in Rome, London and New York, never when closed', async (t) => {
  const owner = await (await startApi(t, { starterPlaces: true })).user();
  for (const city of CITIES) {
    const { id, days } = await createTrip(owner, city);
    for (const [dayIndex, day] of days.entries()) {
      for (const meal of ['lunch', 'dinner']) {
        const trip = await owner.get(`/trips/${id}`);
        const [{ place }] = (await suggestionsFor(owner, trip, day, meal)).items;
        const { time, position } = mealSlot(trip, day, meal);
        await addStop(owner, trip, dayIndex, { ...stopFieldsFromPlace(place), time, orderIndex: position });
      }
    }
    const [{ stops }, { hours }] = [await owner.get(`/trips/${id}`), await owner.get(`/trips/${id}/dining`)];
    for (const stop of stops)
      assert.notEqual(
        hoursState(hours[stop.placeId], days.find((day) => day.id === stop.dayId).date, stop.time),
        'closed',
      );
  }
  const { items } = await owner.get('/trips');
  assert.deepEqual(
    items.map(({ meals }) => meals),
    CITIES.map(() => ({ planned: 6, total: 9 })),
  );
});

test('a dedicated kitchen within the allowed detour leads, however many places are nearer', async (t) => {
  const owner = await (await startApi(t, { starterPlaces: true })).user();
  const trip = await createTrip(owner, ROME);
  const [first, second] = (await suggestionsFor(owner, trip, trip.days[0], 'dinner')).items;
  assert.equal(first.place.gfLevel, 'dedicated');
  assert.ok(first.distanceM > 2500 && second.distanceM < 2500);
});

test('at least 90% of the starter places’ listed hours are read', async (t) => {
  const { server, db } = await startApi(t, { starterPlaces: true });
  const listed = await db.selectFrom('places').select('openingHours').where('openingHours', 'is not', null).execute();
  const read = await withHours(server, listed, { from: '2030-06-01', dayCount: 7, countryCode: 'IT' });
  const readCount = read.filter(({ hours }) => hours).length;
  t.diagnostic(`${readCount} of ${listed.length}`);
  assert.ok(listed.length > 1000 && readCount / listed.length >= 0.9);
});

test('hours run past midnight, follow the country’s holidays, and are unknown when unreadable', async (t) => {
  const { server } = await startApi(t);
  const texts = [
    'Fr 19:00-02:00',
    'Mo-Su 12:00-15:00; Dec 31 off; PH off',
    '24/7',
    'when we feel like it',
    'sunrise-sunset',
    'Mo-Sa',
    null,
  ];
  const places = texts.map((openingHours) => ({ openingHours }));
  const range = { from: '2030-05-24', dayCount: 14, countryCode: 'IT' };
  const [late, lunches, always, ...unknown] = (await withHours(server, places, range)).map(({ hours }) => hours);

  const lateStates = [
    ['2030-05-31', '01:00'],
    ['2030-05-31', '23:30'],
    ['2030-06-01', '01:59'],
    ['2030-06-01', '02:00'],
  ].map((when) => hoursState(late, ...when));
  assert.deepEqual(lateStates, ['closed', 'open', 'open', 'closed']);
  assert.deepEqual([spansOn(lunches, '2030-05-26'), spansOn(lunches, '2030-06-02')], [[['12:00', '15:00']], []]);
  assert.deepEqual(spansOn(always, '2030-06-01'), [['00:00', '24:00']]);
  assert.deepEqual(unknown, [null, null, null, null]);
});

test('a late night is kept whatever the next day’s own rule says, and is not added after a day off', async (t) => {
  const { server } = await startApi(t);
  // The spans of Saturday 1 June, Sunday and Monday.
  const expected = {
    'Mo-Fr 16:00-02:00; Sa 17:00-03:00': ['00:00-02:00 17:00-24:00', '00:00-03:00', '16:00-24:00'],
    'Tu-Sa 12:00-15:00,18:00-26:00; Su off': ['00:00-02:00 12:00-15:00 18:00-24:00', '00:00-02:00', ''],
    'Mo-Su 18:00-01:00; PH off': ['00:00-01:00 18:00-24:00', '00:00-01:00', '18:00-24:00'],
    'Mo-Su 18:00-01:00; Su 12:00-00:00': ['00:00-01:00 18:00-24:00', '00:00-01:00 12:00-24:00', '18:00-24:00'],
  };
  const places = Object.keys(expected).map((openingHours) => ({ openingHours }));
  const read = await withHours(server, places, { from: '2030-06-01', dayCount: 3, countryCode: 'IT' });
  const asText = (spans) => spans.map((span) => span.join('-')).join(' ');
  for (const { openingHours, hours } of read)
    assert.deepEqual(hours.week.map(asText), expected[openingHours], openingHours);
});

test('where public holidays are not known, the ordinary week is still read', async (t) => {
  const { server } = await startApi(t);
  const texts = [
    'Sa,Su,PH 10:00-22:00',
    'PH,Sa 10:00-22:00',
    'Mo-Su 10:00-22:00; PH off',
    'Sa 10:00-22:00, PH 12:00-14:00',
  ];
  const places = texts.map((openingHours) => ({ openingHours }));
  for (const countryCode of ['GB', 'EG', null]) {
    const read = await withHours(server, places, { from: '2030-06-01', dayCount: 1, countryCode });
    for (const { hours } of read) assert.deepEqual(spansOn(hours, '2030-06-01'), [['10:00', '22:00']]);
  }
});

test('hours are the same whatever the server’s own zone, on the nights when its clocks change', () => {
  const worker = new URL('../src/services/places/openingHoursWorker.js', import.meta.url);
  const task = JSON.stringify({ texts: ['Mo-Su 00:30-02:30'], from: '2030-03-01', dayCount: 60, countryCode: 'IT' });
  const script = `import read from '${worker}'; console.log(JSON.stringify(read(${task})[0]))`;
  for (const TZ of ['America/Los_Angeles', 'Europe/Berlin', 'America/Havana']) {
    const hours = JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', script], { env: { TZ } }));
    assert.deepEqual([hours.week[0], hours.exceptions], [[['00:30', '02:30']], {}]);
  }
});

test('a guide has Plan B and groceries, for members only, and no private or hidden place', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  const [owner, outsider] = [await api.user(), await api.user()];
  const here = { lat: 41.8986, lng: 12.4769 };
  const at = api.clock.instant();
  const shared = {
    ...here,
    type: 'restaurant',
    gfLevel: 'dedicated',
    sourceDate: at,
    createdAt: at,
    createdBy: outsider.id,
  };
  await insertPlaces(api.db, [
    { ...shared, id: randomUUID(), name: 'Secret pin', source: 'user', hidden: false },
    { ...shared, id: randomUUID(), name: 'Secret report', source: 'community', hidden: true },
  ]);
  const trip = await createTrip(owner);
  const lunch = await addStop(owner, trip, 0, { ...here, time: '13:00' });
  const hotel = await addStop(owner, trip, 0, { ...here, type: 'lodging' });

  const guide = await owner.get(`/trips/${trip.id}/dining`);
  assert.equal(planB(lunch, guide.nearby, trip.startDate).length, 3);
  assert.equal(groceriesNear(hotel, guide.nearby, trip.startDate).length, 3);
  assert.doesNotMatch(
    JSON.stringify([guide, await suggestionsFor(owner, trip, trip.days[0], 'lunch')]),
    /Secret|createdBy/,
  );
  assert.equal((await outsider.raw.get(`/trips/${trip.id}/dining`)).status, 404);
});

test('where no place is known there are no suggestions, and bad input is refused', async (t) => {
  const owner = await (await startApi(t)).user();
  const query = { from: '0,179.99', to: '0,-179.99', date: '2030-06-01', time: '13:00' };
  assert.deepEqual((await owner.get('/meal-suggestions', query)).items, []);
  for (const bad of [
    { from: '91,0' },
    { date: '2030-02-30' },
    { time: '25:00' },
    { meal: 'tea' },
    { countryCode: 'x' },
  ])
    assert.equal((await owner.raw.get('/meal-suggestions', { ...query, ...bad })).status, 400);
  const nowhere = await createTrip(owner, { cityId: null, destinationCity: 'Somewhere unlisted' });
  assert.deepEqual((await owner.get(`/trips/${nowhere.id}/dining`)).nearby, []);
});

test('hours that contradict themselves are unclear, and days with no times are unknown', async (t) => {
  const { server } = await startApi(t);
  const [monday, wednesday, saturday, sunday] = ['2030-06-03', '2030-06-05', '2030-06-08', '2030-06-09'];
  const split = 'Su-Fr 12:00-15:30; Mo-Sa 19:00-22:00';
  const cases = [
    [split, wednesday, '13:00', 'unclear'],
    [split, wednesday, '17:00', 'closed'],
    [split, wednesday, '20:00', 'open'],
    [split, saturday, '13:00', 'closed'],
    [split, sunday, '13:00', 'open'],
    [`${split}; Jun 05 off`, wednesday, '13:00', 'closed'],
    ['12:00-15:00; 19:00-01:00', monday, '13:00', 'unclear'],
    ['Su off; Mo-Su 10:00-20:00', sunday, '13:00', 'unclear'],
    ['Mo-Sa 10:00-20:00; Sa,Su off', saturday, '13:00', 'unclear'],
    ['Mo-Su 12:00-22:00; Su 12:00-15:00', sunday, '19:00', 'closed'],
    ['Mo-Su 12:00-22:00; Su,PH off', sunday, '13:00', 'closed'],
    ['Mo-Su 12:00-15:00, Fr,Sa 19:00-22:00', saturday, '13:00', 'open'],
    ['Mo-Fr 09:00-18:00; Mo-Fr 12:00-13:00 off', monday, '10:00', 'open'],
    ['Mo-Sa; Su 10:00-14:00', monday, '03:00', 'unknown'],
    ['Mo-Sa; Su 10:00-14:00', monday, null, 'unknown'],
    ['Mo-Sa; Su 10:00-14:00', sunday, '11:00', 'open'],
    ['Mo-Sa open; Su 18:00-02:00', wednesday, '11:00', 'unknown'],
  ];
  const places = cases.map(([openingHours]) => ({ openingHours }));
  const read = await withHours(server, places, { from: monday, dayCount: 7, countryCode: 'IT' });
  cases.forEach(([text, date, time, state], i) =>
    assert.equal(hoursState(read[i].hours, date, time), state, `${text} on ${date} at ${time}`),
  );
});
