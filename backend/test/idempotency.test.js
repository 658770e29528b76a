import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runOnce } from '../src/middleware/idempotency.js';
import { deleteUser } from '../src/models/accountDeletion.js';
import { ROME, startApi } from './support/api.js';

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
