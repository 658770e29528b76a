import assert from 'node:assert/strict';
import { test } from 'node:test';
import { venueOf } from '../../domain/trips/stops.js';
import { addStop, createTrip, startApi, titlesByDay } from './support/api.js';

async function emptyTrip(t) {
  const api = await startApi(t);
  const owner = await api.user();
  return { api, owner, trip: await createTrip(owner) };
}

test('a timed stop goes where it fits, and an untimed one last', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  for (const [title, time] of [
    ['A', '09:00'],
    ['B', '12:00'],
    ['C', null],
    ['Between', '10:30'],
  ])
    await addStop(owner, trip, 0, { title, time });
  assert.deepEqual((await titlesByDay(owner, trip))[0], ['A', 'Between', 'B', 'C']);
});

test('zero is a coordinate, and half a position is refused', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  assert.equal((await addStop(owner, trip, 0, { lat: 0, lng: 0 })).lat, 0);
  assert.equal((await addStop(owner, trip, 0)).lat, null);
  await assert.rejects(addStop(owner, trip, 0, { lat: 41.9 }), /400/);
});

test('a move sent twice at once happens once, and leaves its neighbour’s version alone', async (t) => {
  const { api, owner, trip } = await emptyTrip(t);
  const [a, b] = [await addStop(owner, trip, 0, { title: 'A' }), await addStop(owner, trip, 0, { title: 'B' })];
  api.clock.advance(1000);
  const move = {
    dayId: trip.days[1].id,
    orderIndex: 0,
    baseUpdatedAt: a.updatedAt,
    updatedAt: api.clock.instant(-500),
  };
  const replies = await Promise.all(
    [1, 2].map(() => owner.raw.patch(`/stops/${a.id}`, move).set('Idempotency-Key', 'move-a')),
  );

  assert.deepEqual(
    replies.map((reply) => reply.status),
    [200, 200],
  );
  assert.deepEqual(await titlesByDay(owner, trip), [['B'], ['A'], []]);
  const neighbour = (await owner.get(`/trips/${trip.id}`)).stops[0];
  assert.deepEqual([neighbour.orderIndex, neighbour.updatedAt], [0, b.updatedAt]);
});

test('the later write wins, and the loser gets the newer stop', async (t) => {
  const { api, owner, trip } = await emptyTrip(t);
  const stop = await addStop(owner, trip, 0);
  api.clock.advance(60_000);
  const edit = (note, offsetMs) =>
    owner.raw.patch(`/stops/${stop.id}`, {
      note,
      updatedAt: api.clock.instant(offsetMs),
      baseUpdatedAt: stop.updatedAt,
    });

  assert.equal((await edit('second', -20_000)).status, 200);
  const stale = await edit('first', -30_000);
  assert.deepEqual([stale.status, stale.body.data.note], [409, 'second']);
  assert.equal((await edit('fast clock', 3_600_000)).body.data.updatedAt, api.clock.instant());
});

test('a deleted stop is not revived by a replayed create or an edit, only by Undo', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const stop = await addStop(owner, trip, 0, { title: 'A' });
  await addStop(owner, trip, 0, { title: 'B' });
  await owner.delete(`/stops/${stop.id}`);
  await addStop(owner, trip, 0, { id: stop.id, title: 'A' });
  assert.equal((await owner.raw.patch(`/stops/${stop.id}`, { note: 'late' })).body.code, 'stop_deleted');
  assert.deepEqual((await titlesByDay(owner, trip))[0], ['B']);
  await owner.post(`/stops/${stop.id}/restore`);
  assert.deepEqual((await titlesByDay(owner, trip))[0], ['A', 'B']);
});

test('a stop cannot be put on another trip’s day', async (t) => {
  const { api, owner, trip } = await emptyTrip(t);
  const other = await createTrip(await api.user());
  const stop = await addStop(owner, trip, 0);
  assert.equal((await owner.raw.patch(`/stops/${stop.id}`, { dayId: other.days[0].id })).status, 400);
});

test('adds that race never pass the day’s limit', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const results = await Promise.allSettled(Array.from({ length: 105 }, () => addStop(owner, trip, 0)));
  const refused = results.filter((result) => result.status === 'rejected');
  assert.equal(refused.length, 5);
  assert.match(refused[0].reason.message, /at most 100 stops/);
  assert.deepEqual(
    (await owner.get(`/trips/${trip.id}`)).stops.map((stop) => stop.orderIndex),
    [...Array(100).keys()],
  );
});

test('a check with the venue survives nudging the pin, but not a move to another venue', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const path = `/stops/${(await addStop(owner, trip, 0, { lat: 41.9, lng: 12.5 })).id}`;
  await owner.patch(path, { venueChecked: true });
  assert.equal((await owner.patch(path, { lat: 41.9001, lng: 12.5 })).checkedBy, owner.id);
  assert.equal((await owner.patch(path, { title: 'Pizzeria', lat: 41.91, lng: 12.5 })).checkedBy, null);
});

test('a check made offline does not land on a stop that has become another venue', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const stop = await addStop(owner, trip, 0, { lat: 41.9, lng: 12.5 });
  const [path, check] = [`/stops/${stop.id}`, { venueChecked: true, checkedVenue: venueOf(stop) }];
  assert.equal((await owner.patch(path, check)).checkedBy, owner.id);
  assert.equal((await owner.patch(path, { ...check, title: 'Pizzeria', lat: 41.91, lng: 12.5 })).checkedBy, null);
  assert.equal((await owner.raw.patch(path, check)).body.code, 'venue_changed');
});

test('Undo does not double a calendar stop that was imported again', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const fields = { title: 'Dinner', calendarEventId: 'dinner@2030-06-01' };
  const first = await addStop(owner, trip, 0, fields);
  await owner.delete(`/stops/${first.id}`);
  await addStop(owner, trip, 0, fields);
  assert.equal((await owner.raw.post(`/stops/${first.id}/restore`)).body.code, 'already_imported');
  assert.deepEqual((await titlesByDay(owner, trip))[0], ['Dinner']);
});

test('a companion can plan a second stop at a private pin of the trip, and an outsider cannot', async (t) => {
  const { api, owner, trip } = await emptyTrip(t);
  const [editor, outsider] = [await api.user(), await api.user()];
  const pin = await owner.post('/places', { name: 'Nonna', type: 'other', lat: 41.9, lng: 12.5, source: 'user' });
  await addStop(owner, trip, 0, { placeId: pin.id });
  await api.addMember(trip, editor, 'editor');
  assert.equal((await addStop(editor, trip, 1, { placeId: pin.id })).lat, 41.9);
  await assert.rejects(addStop(outsider, await createTrip(outsider), 0, { placeId: pin.id }), /400/);
});

test('edits queued for a removed day can make its note private, but not grow it past the limit', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const removed = `/days/${trip.days[2].id}`;
  await owner.patch(removed, { note: 'Door code 4411', notePrivate: false });
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02', confirm: true });

  const lastDay = await owner.patch(removed, { notePrivate: true });
  assert.deepEqual([lastDay.id, lastDay.note, lastDay.notePrivate], [trip.days[1].id, 'Door code 4411', true]);
  await owner.patch(`/days/${lastDay.id}`, { note: 'Pack' });
  await assert.rejects(owner.patch(removed, { note: 'x'.repeat(5000) }), /at most 5,000 characters/);
});

test('a note rewritten for a removed day shows once, and replaces nobody else’s', async (t) => {
  const { api, owner, trip } = await emptyTrip(t);
  const companion = await api.user('Tom');
  await api.addMember(trip, companion, 'editor');
  const removed = `/days/${trip.days[2].id}`;
  await owner.patch(`/days/${trip.days[1].id}`, { note: 'Pack' });
  await owner.patch(removed, { note: 'Bakery' });
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02', confirm: true });

  assert.equal((await companion.patch(removed, { note: 'Bakery at 9' })).note, 'Pack\n\nBakery at 9');
  assert.equal((await companion.patch(removed, { note: 'Bakery at 10' })).note, 'Pack\n\nBakery at 10');
  assert.equal((await owner.patch(removed, { note: 'Market' })).note, 'Pack\n\nBakery at 10\n\nMarket');
});

test('a stop moved away from its place no longer shows that place’s listing', async (t) => {
  const { owner, trip } = await emptyTrip(t);
  const place = await owner.post('/places', {
    name: 'Forno',
    type: 'restaurant',
    gfLevel: 'dedicated',
    lat: 41.9,
    lng: 12.5,
  });
  const path = `/stops/${(await addStop(owner, trip, 0, { placeId: place.id })).id}`;
  assert.equal((await owner.patch(path, { lat: 41.9001, lng: 12.5 })).placeId, place.id);
  assert.equal((await owner.patch(path, { lat: 41.95, lng: 12.5 })).placeId, null);
});
