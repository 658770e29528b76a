import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { batched } from '../src/db/batched.js';
import { backlogOf } from '../src/middleware/overload.js';
import { createTrip, startApi } from './support/api.js';

test('lookups that arrive together or during a query share one, and a failure reaches only its own callers', async () => {
  const queries = [];
  const find = batched((_db, keys) => new Promise((resolve, reject) => queries.push({ keys, resolve, reject })));
  const db = {};
  const first = Promise.all([find(db, 'a'), find(db, 'z')]);
  await setImmediate();
  const later = Promise.all(['a', 'b', 'b', 'c'].map((key) => find(db, key)));
  queries[0].reject(new Error('lost'));
  await assert.rejects(first, /lost/);
  await setImmediate();
  queries[1].resolve([{ key: 'b' }, { key: 'a' }]);
  assert.deepEqual(await later, [{ key: 'a' }, { key: 'b' }, { key: 'b' }, undefined]);
  assert.deepEqual(
    queries.map(({ keys }) => keys),
    [
      ['a', 'z'],
      ['a', 'b', 'c'],
    ],
  );
});

test('an unchanged poll is one query, and polls at the same moment each get their own answer', async (t) => {
  const api = await startApi(t);
  const [maria, tom] = [await api.user('Maria'), await api.user('Tom')];
  const trip = await createTrip(maria);
  const poll = (user, id, etag = '') => user.raw.get(`/trips/${id}`).set('If-None-Match', etag);
  const { etag } = (await poll(maria, trip.id)).headers;

  const queries = t.mock.method(api.server.db.getExecutor(), 'executeQuery');
  assert.equal((await poll(maria, trip.id, etag)).status, 304);
  assert.equal(queries.mock.callCount(), 1);

  const polls = [poll(maria, trip.id, etag), poll(tom, trip.id, etag), poll(maria, '%00', etag), poll(maria, trip.id)];
  assert.deepEqual(
    (await Promise.all(polls)).map(({ status }) => status),
    [304, 404, 400, 200],
  );
});

test('a server with too much waiting, or whose thread stays behind, refuses at once until it has caught up', async (t) => {
  const api = await startApi(t);
  const maria = await api.user('Maria');
  const backlog = backlogOf(api.server);
  async function assertRefusing() {
    const { status, headers, body } = await maria.raw.get('/trips');
    assert.deepEqual([status, body.code], [503, 'overloaded']);
    assert.ok(Number(headers['retry-after']) >= 5);
  }

  let answer;
  const stalled = new Promise((resolve) => (answer = resolve));
  for (let i = 0; i < 1000; i += 1) backlog.waitFor(stalled);
  await assertRefusing();
  answer();
  backlog.noteDelay(5000);
  await maria.get('/trips');

  for (const ms of [600, 600]) backlog.noteDelay(ms);
  await assertRefusing();
  backlog.noteDelay(1);
  await maria.get('/trips');
});
