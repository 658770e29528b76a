import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runOnce } from '../src/middleware/idempotency.js';
import { deleteUser } from '../src/models/accountDeletion.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';

test('repeats that arrive before the first write is on disk all get its reply', async (t) => {
  const api = await startApi(t);
  const req = { method: 'POST', path: '/trips', headers: { 'idempotency-key': 'once' } };
  const context = { db: api.db, req, user: await api.user(), at: api.clock.instant() };
  const replies = await Promise.all([1, 2, 3].map((attempt) => runOnce(context, () => ({ attempt }))));
  assert.equal(new Set(replies.map((reply) => reply.json)).size, 1);
});

test('a create that is sent five times at once with one id succeeds each time, and is stored once', async (t) => {
  const author = await (await startApi(t)).user();
  const where = { lat: 41.9, lng: 12.5, startsAt: '2030-05-02T10:00:00Z', endsAt: '2030-05-02T12:00:00Z' };
  const five = (call) => Promise.all(Array.from({ length: 5 }, call));
  for (const path of ['/places', '/events', '/truck-stops']) {
    const body = { id: randomUUID(), name: 'Forno', title: 'Forno', truckName: 'Forno', type: 'restaurant', ...where };
    await five(() => author.post(path, body));
    assert.equal((await author.get(path)).items.length, 1);
  }
});

test('a write whose account is deleted while it is under way is refused, and is no fault of the server’s', async (t) => {
  const api = await startApi(t);
  const trip = { title: 'Rome', ...ROME, startDate: '2030-06-01', endDate: '2030-06-01' };
  for (const [method, path, body] of [
    ['post', '/trips', trip],
    ['patch', '/me', { displayName: 'Late' }],
  ]) {
    const user = await api.user();
    const transaction = api.db.transaction.bind(api.db);
    const deletingFirst = () => ({
      execute: (write) => deleteUser(api.db, user.id).then(() => transaction().execute(write)),
    });
    t.mock.method(api.db, 'transaction', deletingFirst, { times: 1 });
    assert.equal((await user.raw[method](path, body)).status, 404);
  }
});

const send = async (user, key, method, path, body) =>
  (await user.raw[method](path, body).set('Idempotency-Key', key)).body;

test('a key sent again with other input is refused, and never answered with the earlier result', async (t) => {
  const owner = await (await startApi(t)).user();
  const invites = `/trips/${(await createTrip(owner)).id}/invites`;
  const first = (await send(owner, 'one', 'post', invites, { role: 'editor' })).data;
  assert.equal((await send(owner, 'one', 'post', invites, { role: 'editor' })).data.inviteCode, first.inviteCode);
  assert.equal((await send(owner, 'one', 'post', invites, { role: 'viewer' })).code, 'key_reused');
});

test('settling a key gives the reply of a write that was saved, and shuts out one that was not', async (t) => {
  const api = await startApi(t);
  const [owner, other] = [await api.user(), await api.user()];
  const trip = await createTrip(owner);
  const invites = `/trips/${trip.id}/invites`;
  const invite = (await send(owner, 'arrived', 'post', invites, { role: 'editor' })).data;
  assert.deepEqual(await owner.post('/requests/arrived/settle'), { saved: true, reply: invite });
  assert.deepEqual(await other.post('/requests/arrived/settle'), { saved: false, reply: null });

  assert.deepEqual(await owner.post('/requests/late/settle'), { saved: false, reply: null });
  assert.equal((await send(owner, 'late', 'post', invites, { role: 'viewer' })).code, 'key_abandoned');
  assert.equal((await owner.get(`/trips/${trip.id}`)).members.length, 2);
});

test('no stored reply grows with the trip, and a repeat still gets the whole record', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  await owner.post('/billing/purchase');
  const trip = await createTrip(owner);
  for (let i = 0; i < 5; i += 1)
    await addStop(owner, trip, 0, { type: 'restaurant', note: 'n'.repeat(4000), notePrivate: false });
  const twice = async (method, path, body) => {
    const key = randomUUID();
    const first = (await send(owner, key, method, path, body)).data;
    assert.deepEqual((await send(owner, key, method, path, body)).data, first);
    assert.equal(first.stops.length, 5);
    return first;
  };
  await twice('patch', `/trips/${trip.id}`, { title: 'Again' });
  await twice('patch', `/trips/${trip.id}/publish`, { summary: 'Five lunches' });
  const { id } = await twice('post', `/trips/${trip.id}/publish`, {});
  await twice('post', `/community/trips/${id}/copy`, { startDate: '2031-01-01' });

  const stored = await api.db.selectFrom('replies').select('json').execute();
  assert.equal(stored.length, 4);
  for (const { json } of stored) assert.ok(json.length < 100, json);
});

test('a repeat of a merged edit still says what was not saved', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner);
  const edit = { note: 'Early', seen: { note: '' }, updatedAt: api.clock.instant(1000), merge: true };
  api.clock.advance(2000);
  await owner.patch(`/trips/${trip.id}`, { note: 'Late' });
  for (let i = 0; i < 2; i += 1) {
    const { note, unsaved, collided } = (await send(owner, 'merged', 'patch', `/trips/${trip.id}`, edit)).data;
    assert.deepEqual([note, unsaved, collided], ['Late', ['note'], true]);
  }
});
