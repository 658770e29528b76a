import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as migration from '../src/migrations/97-safer-publishing.js';
import { findPublicationOfTrip } from '../src/models/publications.js';
import { storeSnapshot } from '../src/services/community/publishing.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { feedTitles, publishTrip } from './support/community.js';

async function setUp(t) {
  const api = await startApi(t);
  return { api, owner: await api.user('Anna', { plus: true }) };
}

test('a trip tells its owner when the public version differs, also after an undo and after Plus ends', async (t) => {
  const { api, owner } = await setUp(t);
  const { trip, stop } = await publishTrip(owner);
  const editor = await api.user('Ben');
  await api.addMember(trip, editor, 'editor');
  const path = `/trips/${trip.id}`;
  async function differs() {
    const { hasUnpublishedChanges } = await owner.get(path);
    assert.equal(hasUnpublishedChanges, (await owner.get(`${path}/publish`)).hasUnpublishedChanges);
    return hasUnpublishedChanges;
  }

  await editor.patch(`/stops/${stop.id}`, { note: 'Private', visited: true });
  assert.equal(await differs(), false);
  await editor.patch(`/stops/${stop.id}`, { time: '13:00' });
  assert.equal(await differs(), true);
  assert.equal((await editor.get(path)).hasUnpublishedChanges, false);
  await owner.post(`${path}/publish`);
  assert.equal(await differs(), false);

  await editor.delete(`/stops/${stop.id}`);
  assert.equal(await differs(), false);
  await editor.post(`/stops/${stop.id}/restore`);
  assert.equal(await differs(), true);
  await api.db.updateTable('users').set({ plusExpiresAt: '2000-01-01T00:00:00.000Z' }).execute();
  assert.equal(await differs(), true);
  await owner.delete(`${path}/publish`);
  assert.equal(await differs(), false);
});

test('the upgrade masks typed hotels and bookings that are already public, unless the owner chose to show them', async (t) => {
  const { api, owner } = await setUp(t);
  const trip = await createTrip(owner, { title: 'Old trip' });
  const titles = ['Hotel Artemide', 'Flight BA548', 'Colosseum', 'Hotel Eden'];
  const stops = [];
  for (const title of titles) stops.push(await addStop(owner, trip, 0, { title, type: 'activity' }));
  await owner.patch(`/stops/${stops[1].id}`, { title: 'Since renamed' });
  const { id } = await owner.post(`/trips/${trip.id}/publish`, { masks: { [stops[3].id]: false } });

  // The snapshot as the last release made it, with every title shown.
  const published = await findPublicationOfTrip(api.db, trip.id);
  const [day] = published.snapshot.days;
  day.stops = titles.map((title) => ({ ...day.stops[2], title }));
  await api.db.transaction().execute((trx) => storeSnapshot(trx, trip, published, 0));
  assert.deepEqual(await feedTitles(api.anonymous, { q: 'artemide' }), ['Old trip']);

  await api.db.schema.dropTable('deletedPhotos').execute();
  await migration.up(api.db);
  await api.jobs.drain();
  const shown = (await api.anonymous.get(`/community/trips/${id}`)).stops.map((stop) => stop.title);
  assert.deepEqual(shown, [undefined, undefined, 'Colosseum', 'Hotel Eden']);
  for (const q of ['artemide', 'ba548']) assert.deepEqual(await feedTitles(api.anonymous, { q }), []);
  assert.deepEqual(await feedTitles(api.anonymous, { q: 'colosseum' }), ['Old trip']);
});

test('clearing the home area makes the trip differ from a public version that masks a stop near it', async (t) => {
  const { owner } = await setUp(t);
  await owner.patch('/me', { homeLat: 41.9, homeLng: 12.5 });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { lat: 41.9, lng: 12.5 });
  await owner.post(`/trips/${trip.id}/publish`);
  assert.equal((await owner.get(`/trips/${trip.id}`)).hasUnpublishedChanges, false);
  await owner.patch('/me', { homeLat: null, homeLng: null });
  assert.equal((await owner.get(`/trips/${trip.id}`)).hasUnpublishedChanges, true);
});
