import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PUBLISH_LIMITS } from '../../domain/community/publishing.js';
import { updateTrip } from '../src/models/trips.js';
import { startApi } from './support/api.js';
import { publishTrip } from './support/community.js';

async function setUp(t) {
  const api = await startApi(t);
  const [owner, reader] = [await api.user('Anna', { plus: true }), await api.user('Reader')];
  async function publishAndSave(title) {
    const published = await publishTrip(owner, { title });
    await reader.put(`/saved-trips/${published.shared.id}`);
    api.clock.advance(1000);
    return published;
  }
  const titles = async (query) => (await reader.get('/saved-trips', query)).items.map(({ trip }) => trip && trip.title);
  return { api, owner, reader, publishAndSave, titles };
}

test('saved trips are the saver’s own, last saved first, and saving or removing twice is harmless', async (t) => {
  const { owner, reader, publishAndSave, titles } = await setUp(t);
  const { id } = (await publishAndSave('First')).shared;
  await publishAndSave('Second');
  await reader.put(`/saved-trips/${id}`);
  assert.deepEqual(await titles(), ['Second', 'First']);
  assert.deepEqual(await titles({ cursor: (await reader.get('/saved-trips', { limit: 1 })).next }), ['First']);
  assert.deepEqual((await owner.get('/saved-trips')).items, []);
  const isSavedBy = async (user) => (await user.get(`/community/trips/${id}`)).isSaved;
  assert.deepEqual([await isSavedBy(reader), await isSavedBy(owner)], [true, false]);

  await Promise.all([1, 2].map(() => reader.delete(`/saved-trips/${id}`)));
  assert.deepEqual(await titles(), ['Second']);
});

test('an unpublished or hidden trip shows nothing until it is back, and a deleted or muted one leaves', async (t) => {
  const { api, owner, reader, publishAndSave, titles } = await setUp(t);
  const { trip, shared } = await publishAndSave('Rome');
  await owner.delete(`/trips/${trip.id}/publish`);
  assert.deepEqual(await titles(), [null]);
  assert.equal((await reader.raw.put(`/saved-trips/${shared.id}`)).status, 404);
  await owner.post(`/trips/${trip.id}/publish`);
  assert.deepEqual(await titles(), ['Rome']);
  await updateTrip(api.db, trip.id, { hidden: true });
  assert.deepEqual(await titles(), [null]);
  await owner.delete(`/trips/${trip.id}`);
  assert.deepEqual(await titles(), []);

  const targetId = (await publishAndSave('Milan')).shared.id;
  await reader.post('/hidden-contributors', { targetType: 'trip', targetId });
  assert.deepEqual(await titles(), []);
});

test('one saved trip past the limit is refused', async (t) => {
  const { api, owner, reader } = await setUp(t);
  const dates = { startDate: '2030-06-01', endDate: '2030-06-01', updatedAt: '', noteUpdatedAt: '' };
  const ids = Array.from({ length: PUBLISH_LIMITS.savedTrips }, () => randomUUID());
  const tables = {
    trips: (id) => ({ id, ownerId: owner.id, title: 'Trip', destinationCity: 'Town', ...dates }),
    publications: (id) => ({ id, tripId: id, ownerId: owner.id }),
    savedTrips: (id) => ({ userId: reader.id, publicationId: id, createdAt: '' }),
  };
  for (const [table, toRow] of Object.entries(tables)) await api.db.insertInto(table).values(ids.map(toRow)).execute();

  const { shared } = await publishTrip(owner);
  assert.equal((await reader.raw.put(`/saved-trips/${shared.id}`)).body.code, 'limit_reached');
  await reader.delete(`/saved-trips/${ids[0]}`);
  assert.ok((await reader.raw.put(`/saved-trips/${shared.id}`)).ok);
});
