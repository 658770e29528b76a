import assert from 'node:assert/strict';
import { test } from 'node:test';
import { citiesOfDays } from '../../domain/trips/dayCity.js';
import { swapOfDays } from '../../domain/trips/daySwap.js';
import { withStopPlaced } from '../../domain/trips/ordering.js';
import { addStop, createTrip, startApi, titlesByDay } from './support/api.js';
import { assertRefused } from './support/places.js';
import { startDevice } from './support/sync/device.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

const FLORENCE = '3176959';

/** Day 1 has Forno and a two-night stay. Day 2, in Florence, has a museum and a night train. */
async function italianTrip(t) {
  const world = await sharedTrip(t);
  const { maria, trip, phone } = world;
  await addStop(maria, trip, 0, { type: 'lodging', title: 'Hotel', checkOutDate: '2030-06-03', bookingRef: 'REF-1' });
  const museum = await addStop(maria, trip, 1, { type: 'activity', title: 'Uffizi', calendarEventId: 'uffizi' });
  await maria.patch(`/stops/${museum.id}`, { visited: true, venueChecked: true });
  const arrival = { title: 'Venice', lat: 45.44, lng: 12.32, date: '2030-06-03', time: '07:00' };
  const booking = { mode: 'train', seat: 'SEAT-2', bookingRef: 'REF-2' };
  await addStop(maria, trip, 1, { type: 'transport', title: 'Train', time: '22:00', arrival, ...booking });
  await maria.patch(`/days/${trip.days[1].id}`, { cityId: FLORENCE, note: 'Early start', selfCatered: ['dinner'] });
  await phone.sync();
  phone.online = false;
  world.api.clock.advance(60_000);
  return { ...world, dayIds: trip.days.map(({ id }) => id), read: () => maria.get(`/trips/${trip.id}`) };
}

const named = ({ stops }, title) => stops.findLast((stop) => stop.title === title);
const outline = (trip) => trip.days.map((day, i) => [citiesOfDays(trip)[i].name, day.note, ...day.selfCatered].join());

test('a duplicated trip has the plan on new dates, and nothing of the first occasion', async (t) => {
  const { maria, tom, trip, read } = await italianTrip(t);
  const copy = await tom.post(`/trips/${trip.id}/duplicate`, { startDate: '2031-02-27' });
  const source = await read();

  assert.deepEqual(
    [copy.endDate, copy.status, copy.ownerId, copy.members.length],
    ['2031-03-01', 'private', tom.id, 1],
  );
  assert.deepEqual(await titlesByDay(tom, copy), await titlesByDay(maria, trip));
  assert.deepEqual(outline(copy), outline(source));
  assert.deepEqual(
    [named(copy, 'Hotel').checkOutDate, named(copy, 'Train').arrival.date],
    ['2031-03-01', '2031-03-01'],
  );
  assert.deepEqual([named(copy, 'Forno').note, named(copy, 'Forno').notePrivate], ['Door code 4711', true]);
  assert.ok(named(source, 'Uffizi').checkedAt && copy.stops.every((stop) => !stop.visited && !stop.checkedAt));
  assert.ok(named(copy, 'Uffizi').calendarEventId, 'so that publishing masks it');
  const ids = [source, ...source.days, ...source.stops, maria].map(({ id }) => id);
  for (const text of ['REF-', 'SEAT-', ...ids]) assert.ok(!JSON.stringify(copy).includes(text), text);
  await assertRefused(tom.raw.post(`/trips/${trip.id}/duplicate`, { startDate: '2199-12-31' }), { status: 400 });
});

test('a stop that the owner masked is masked in a duplicated trip too, and one that they showed is not shown', async (t) => {
  const { maria, tom, trip, read } = await italianTrip(t);
  const source = await read();
  const masks = { [named(source, 'Forno').id]: true, [named(source, 'Hotel').id]: false };
  await maria.patch(`/trips/${trip.id}/publish`, { masks });
  const copy = await tom.post(`/trips/${trip.id}/duplicate`, { startDate: '2031-02-27' });
  assert.deepEqual((await tom.get(`/trips/${copy.id}/publish`)).choices.masks, { [named(copy, 'Forno').id]: true });
});

test('a stop near the owner’s home is masked in a companion’s duplicate', async (t) => {
  const { maria, tom, trip } = await italianTrip(t);
  const home = { lat: 41.8986, lng: 12.4769 };
  await maria.patch('/me', { homeLat: home.lat, homeLng: home.lng });
  await addStop(maria, trip, 2, { type: 'activity', title: 'Playground', ...home });
  const copy = await tom.post(`/trips/${trip.id}/duplicate`, { startDate: '2031-02-27' });
  const { masks } = (await tom.get(`/trips/${copy.id}/publish`)).choices;
  assert.equal(masks[named(copy, 'Playground').id], true);
});

test('a stop that the owner masked is masked on a day that a companion duplicated', async (t) => {
  const { maria, trip, stop, phone, dayIds, read } = await italianTrip(t);
  await maria.patch(`/trips/${trip.id}/publish`, { masks: { [stop.id]: true } });
  await phone.actions.duplicateDay(trip.id, [dayIds[0], dayIds[2]]);
  await phone.sync();
  const { masks } = (await maria.get(`/trips/${trip.id}/publish`)).choices;
  assert.deepEqual(masks, { [stop.id]: true, [named(await read(), 'Forno').id]: true });
  assert.equal(Object.keys(masks).length, 2);
});

test('a day duplicated offline repeats its stops but no stay or booking, and Undo takes them away', async (t) => {
  const { maria, trip, phone, dayIds, read } = await italianTrip(t);
  await phone.actions.duplicateDay(trip.id, [dayIds[0], dayIds[2]]);
  const undo = await phone.actions.duplicateDay(trip.id, [dayIds[1], dayIds[2]]);
  await phone.sync();
  assert.deepEqual((await titlesByDay(maria, trip))[2], ['Forno', 'Uffizi', 'Train']);
  const { arrival, seat, bookingRef } = named(await read(), 'Train');
  assert.deepEqual([arrival.date, seat, bookingRef], ['2030-06-04', null, null]);

  await undo();
  await phone.sync();
  assert.deepEqual(await titlesByDay(maria, trip), [['Forno', 'Hotel'], ['Uffizi', 'Train'], ['Forno']]);
});

test('days swapped offline keep what a companion wrote meanwhile, and so does Undo', async (t) => {
  const { api, maria, trip, stop, phone, dayIds, read } = await italianTrip(t);
  const before = await read();
  const undo = await phone.actions.swapDays(trip.id, dayIds.slice(0, 2));
  api.clock.advance(60_000);
  await maria.patch(`/stops/${stop.id}`, { note: 'Ask for Anna' });
  await addStop(maria, trip, 1, { title: 'Gelato' });
  await phone.sync();

  const swapped = await read();
  assert.deepEqual(await titlesByDay(maria, trip), [['Uffizi', 'Train', 'Hotel'], ['Forno', 'Gelato'], []]);
  assert.deepEqual(outline(swapped), ['Florence,Early start,dinner', 'Rome,', 'Florence,']);
  assert.equal(named(swapped, 'Forno').note, 'Ask for Anna');
  assert.equal(named(swapped, 'Hotel').checkOutDate, '2030-06-03');
  assert.equal(named(swapped, 'Train').arrival.date, '2030-06-02');

  await undo();
  await phone.sync();
  assert.deepEqual(await titlesByDay(maria, trip), [['Forno', 'Hotel'], ['Uffizi', 'Train', 'Gelato'], []]);
  assert.deepEqual(outline(await read()), outline(before));
  assert.deepEqual(phone.state().notices, []);
});

test('public notes that change days leave the published trip, and stay public for its next update', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Olivia', { plus: true });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { lat: 41.9, lng: 12.48 });
  const dayIds = trip.days.slice(0, 2).map(({ id }) => id);
  for (const [i, id] of dayIds.entries()) await owner.patch(`/days/${id}`, { note: `Tip ${i}`, notePrivate: false });
  await owner.post(`/trips/${trip.id}/publish`, {});
  const [{ id }] = (await owner.get('/community/trips')).items;
  const publicText = async () => JSON.stringify(await owner.get(`/community/trips/${id}`));
  assert.match(await publicText(), /Tip 0/);

  const phone = await startDevice(api, owner);
  await phone.sync();
  await phone.actions.swapDays(trip.id, dayIds);
  await phone.sync();
  assert.doesNotMatch(await publicText(), /Tip/);
  const { days } = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual(
    days.slice(0, 2).map((day) => [day.note, day.notePrivate]),
    [
      ['Tip 1', false],
      ['Tip 0', false],
    ],
  );
});

test('a swap never overfills a day on the way, and two full days are refused before any move', () => {
  const days = ['a', 'b'].map((id) => ({ id, note: '', selfCatered: [] }));
  const fill = (dayId, length) => Array.from({ length }, (_, i) => ({ id: dayId + i, dayId, orderIndex: i }));
  let stops = [...fill('a', 100), ...fill('b', 99)];
  for (const { stopId, changes } of swapOfDays({ days, stops }, ['a', 'b']).moves) {
    stops = withStopPlaced(stops, { ...stops.find(({ id }) => id === stopId), ...changes }, changes.orderIndex);
    assert.ok(stops.every(({ orderIndex }) => orderIndex < 100));
  }
  assert.ok(stops.every(({ id, dayId, orderIndex }) => id === (dayId === 'a' ? 'b' : 'a') + orderIndex));
  assert.throws(() => swapOfDays({ days, stops: [...fill('a', 100), ...fill('b', 100)] }, ['a', 'b']), /100/);
});

test('a swap with a day at a free-text destination leaves every day its city', () => {
  const days = ['a', 'b', 'c'].map((id) => ({ id, note: '', selfCatered: [] }));
  days[2].city = { id: FLORENCE, name: 'Florence' };
  const trip = { cityId: null, destinationCity: 'The farm', days, stops: [] };
  assert.deepEqual(swapOfDays(trip, ['a', 'c']).dayEdits, []);
});
