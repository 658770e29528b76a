import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stopFieldsFromEvent } from '../../domain/events/events.js';
import { stopFieldsFromPlace } from '../../domain/trips/stops.js';
import { keepStop, seenFields, updateFromPlace, updateFromSource } from '../../domain/trips/stopSource.js';
import { stopState } from '../../domain/trips/stopState.js';
import { up as addMeals } from '../src/migrations/91-stop-meals.js';
import { northOf } from './support/alerts.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addModerator, decideFirstCase, reportByStrangers } from './support/moderation.js';
import { addPlace, addTruckStop, PANTHEON } from './support/places.js';

const SECOND_DAY = { startsAt: '2030-06-02T12:00', endsAt: '2030-06-02T15:00' };

/** The trip's first stop, its state, and the edit behind "Update this stop". */
async function firstStop(member, { id }) {
  const trip = await member.get(`/trips/${id}`);
  const [stop] = trip.stops;
  const state = stopState(trip, stop);
  const update = () => member.patch(`/stops/${stop.id}`, updateFromSource(stop, state.source, trip.days));
  return { trip, stop, state, update };
}

async function planEvent(t, stopFields) {
  const api = await startApi(t);
  const [owner, author] = [await api.user(), await api.user()];
  const venue = { venueName: 'Mercato', address: 'Via Roma 1', ...PANTHEON };
  const event = await author.post('/events', { title: 'Pizza fair', ...venue, ...SECOND_DAY });
  const trip = await createTrip(owner);
  const stop = await addStop(owner, trip, 1, { ...stopFieldsFromEvent(event, '2030-06-02'), ...stopFields });
  return {
    change: (changes) => author.patch(`/events/${event.id}`, changes),
    edit: (changes) => owner.patch(`/stops/${stop.id}`, changes),
    read: () => firstStop(owner, trip),
  };
}

test('the API guesses a meal once, and takes the caller’s own', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner);
  const place = await addPlace(owner, { name: 'Sera', gfLevel: 'options' });
  await api.db.updateTable('places').set({ openingHours: '19:00-24:00' }).execute();
  const mealOf = async (day, fields) => (await addStop(owner, trip, day, fields)).meal;

  assert.equal(await mealOf(0, stopFieldsFromPlace(place)), 'dinner');
  assert.deepEqual([await mealOf(1), await mealOf(1)], ['lunch', 'dinner']);
  assert.equal(await mealOf(2, { time: '13:00', meal: null }), null);
  await assert.rejects(mealOf(2, { meal: 'elevenses' }), /400/);

  const path = `/stops/${(await addStop(owner, trip, 2, { time: '13:00' })).id}`;
  assert.equal((await owner.patch(path, { time: '20:00', activity: 'Dinner' })).meal, 'lunch');
  assert.equal((await owner.patch(path, { meal: 'snack' })).meal, 'snack');
});

test('a stop has the zone of its own position, or else the trip’s', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner);
  const points = [{}, { lat: 41.9022, lng: 12.4539 }, { lat: 35.687, lng: -105.938 }];
  const zones = ['Europe/Rome', 'Europe/Rome', 'America/Denver'];
  for (const [i, point] of points.entries()) assert.equal((await addStop(owner, trip, 0, point)).timeZone, zones[i]);
  const { stops } = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual(
    stops.map(({ timeZone }) => timeZone),
    zones,
  );
  assert.equal((await owner.patch(`/stops/${stops[0].id}`, points[2])).timeZone, 'America/Denver');
});

test('a meal is published and copied, and a link is not', async (t) => {
  const api = await startApi(t);
  const [owner, reader] = [await api.user('Owner', { plus: true }), await api.user()];
  const trip = await createTrip(owner);
  await assert.rejects(addStop(owner, trip, 0, { link: 'javascript:alert(1)' }), /400/);
  const stop = await addStop(owner, trip, 0, { time: '13:00', meal: 'dinner', link: 'https://example.com/XK9P2L' });
  assert.equal(stop.link, 'https://example.com/XK9P2L');

  await owner.post(`/trips/${trip.id}/publish`, {});
  const [{ id }] = (await reader.get('/community/trips')).items;
  const published = await reader.get(`/community/trips/${id}`);
  const copy = await reader.post(`/community/trips/${id}/copy`, { startDate: '2030-07-01' });
  assert.deepEqual([published.stops[0].meal, copy.stops[0].meal], ['dinner', 'dinner']);
  assert.doesNotMatch(JSON.stringify([published, copy]), /XK9P2L/);
});

test('a truck’s stop shows its claim, follows its changes, and loses the claim when it is hidden', async (t) => {
  const api = await startApi(t);
  const [owner, author] = [await api.user(), await api.user()];
  const truck = await addTruckStop(author, { gfLevel: 'dedicated', gfNote: 'No wheat aboard', ...SECOND_DAY });
  const trip = await createTrip(owner);
  const fields = { type: 'food_truck', title: truck.truckName, time: '12:00', ...PANTHEON };
  await assert.rejects(addStop(owner, trip, 1, { ...fields, truckStopId: trip.id }), /400/);
  await addStop(owner, trip, 1, { ...fields, truckStopId: truck.id });

  const { claim, mealState } = (await firstStop(owner, trip)).state;
  assert.deepEqual([mealState, claim.source, claim.sourceDate], ['dedicated', 'community', '2030-05-01']);

  const moved = { ...northOf(PANTHEON, 900), startsAt: '2030-06-02T13:00', endsAt: '2030-06-02T15:00' };
  await author.patch(`/truck-stops/${truck.id}`, moved);
  const changed = await firstStop(owner, trip);
  assert.deepEqual([changed.state.warning, changed.state.mealState], ['changed', 'closed']);
  await changed.update();
  const { stop, state } = await firstStop(owner, trip);
  assert.deepEqual([stop.time, stop.lat, state.warning, state.mealState], ['13:00', moved.lat, null, 'dedicated']);

  await reportByStrangers(api, { targetType: 'truck_stop', targetId: truck.id }, 3);
  const hidden = await firstStop(owner, trip);
  assert.deepEqual([hidden.state.warning, hidden.state.mealState], ['hidden', 'unlisted']);
  assert.doesNotMatch(JSON.stringify(hidden.trip), /dedicated|No wheat/);
  await decideFirstCase(await addModerator(api), 'hide', 'Made up');
  assert.equal((await firstStop(owner, trip)).state.warning, 'removed');
});

test('a retyped venue marks the stop through other edits, and the update keeps the traveller’s title and time', async (t) => {
  const { change, edit, read } = await planEvent(t, { title: 'Our pizza day', time: '14:00' });
  assert.equal((await read()).state.warning, null);
  await change({ venueName: 'Palazzo', address: 'Via Appia 9' });
  await edit({ note: 'Bring cash' });

  const { state, update } = await read();
  assert.deepEqual([state.moved, state.renamed, state.where.address], [true, false, 'Palazzo, Via Appia 9']);
  const { title, time, address } = await update();
  assert.deepEqual([title, time, address], ['Our pizza day', '14:00', 'Palazzo, Via Appia 9']);
  assert.equal((await read()).state.warning, null);
});

test('a stop whose place is corrected to another spot says so, and can follow it with its claim', async (t) => {
  const api = await startApi(t);
  const [owner, author] = [await api.user(), await api.user()];
  const place = await addPlace(author, { gfLevel: 'dedicated', address: 'Via Roma 1' });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, stopFieldsFromPlace(place));

  await author.patch(`/places/${place.id}`, { lat: PANTHEON.lat + 0.001, lng: PANTHEON.lng });
  assert.equal((await firstStop(owner, trip)).state.warning, null);

  await author.patch(`/places/${place.id}`, { lat: PANTHEON.lat + 0.02, lng: PANTHEON.lng, address: 'Via Appia 9' });
  const { stop, state } = await firstStop(owner, trip);
  assert.deepEqual([state.warning, state.where.address], ['moved', 'Via Appia 9']);
  assert.equal((await owner.get('/trips')).items[0].warningCount, 1);

  await owner.patch(`/stops/${stop.id}`, updateFromPlace(state.where));
  const after = await firstStop(owner, trip);
  assert.deepEqual(
    [after.stop.address, after.state.warning, after.state.claim.gfLevel],
    ['Via Appia 9', null, 'dedicated'],
  );
});

test('a published trip says that a withdrawn place is removed, not under review', async (t) => {
  const api = await startApi(t);
  const [owner, author] = [await api.user('Owner', { plus: true }), await api.user()];
  const place = await addPlace(author, { gfLevel: 'dedicated' });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, stopFieldsFromPlace(place));
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  await author.delete(`/places/${place.id}`);
  const published = await author.get(`/community/trips/${id}`);
  assert.equal(stopState({ places: published.places }, published.stops[0]).warning, 'removed');
});

test('a stop follows its event to another name and day, or stays as it is', async (t) => {
  const { change, edit, read } = await planEvent(t);
  await change({ title: 'Pasta fair', startsAt: '2030-06-03T18:00', endsAt: '2030-06-03T21:00' });
  const { trip, update } = await read();
  const { title, dayId, time } = await update();
  assert.deepEqual([title, dayId, time], ['Pasta fair', trip.days[2].id, '18:00']);

  await change({ startsAt: '2030-06-09T18:00', endsAt: '2030-06-09T21:00' });
  await edit(keepStop((await read()).state.source));
  assert.equal((await read()).state.warning, 'otherDay');
});

test('a stop that was queued before its event moved is marked when it arrives', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const event = await owner.post('/events', { title: 'Pizza fair', ...PANTHEON, ...SECOND_DAY });
  const trip = await createTrip(owner);
  await owner.patch(`/events/${event.id}`, northOf(PANTHEON, 2000));
  await addStop(owner, trip, 1, { ...stopFieldsFromEvent(event, '2030-06-02'), ...seenFields({ event }) });
  const { state } = await firstStop(owner, trip);
  assert.deepEqual([state.warning, state.moved, state.where.address], ['changed', true, '']);
});

test('the migration gives stored, deleted and published stops their meals, and phones fetch them', async (t) => {
  const api = await startApi(t);
  const { db } = api;
  const owner = await api.user('Owner', { plus: true });
  const trip = await createTrip(owner);
  const plan = [{ type: 'lodging', activity: 'Breakfast' }, {}, { activity: 'Gelato', time: '15:30' }, {}];
  for (const fields of plan) await addStop(owner, trip, 0, fields);
  const deleted = await addStop(owner, trip, 1, { time: '20:00' });
  await owner.delete(`/stops/${deleted.id}`);
  await owner.post(`/trips/${trip.id}/publish`, {});
  const { revision } = await owner.get(`/trips/${trip.id}`);

  // Back to the tables and snapshot of the release before.
  const readSnapshot = async () => (await db.selectFrom('publications').select('snapshot').executeTakeFirst()).snapshot;
  const snapshot = await readSnapshot();
  await db
    .updateTable('publications')
    .set({ snapshot: snapshot.replace(/,"meal":(null|"\w+")/g, '') })
    .execute();
  await db.schema.dropIndex('stops_truckStopId').execute();
  for (const column of ['meal', 'link', 'sourceSeen', 'truckStopId'])
    await db.schema.alterTable('stops').dropColumn(column).execute();
  await addMeals(db);

  const stops = await db
    .selectFrom('stops')
    .select('meal')
    .orderBy('deletedAt', (by) => by.nullsFirst())
    .orderBy('orderIndex')
    .execute();
  assert.deepEqual(
    stops.map(({ meal }) => meal),
    ['breakfast', 'lunch', 'snack', 'dinner', 'dinner'],
  );
  assert.equal(await readSnapshot(), snapshot);
  assert.equal((await db.selectFrom('trips').select('revision').executeTakeFirst()).revision, revision + 1);
});
