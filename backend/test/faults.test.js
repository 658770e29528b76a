import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import pino from 'pino';
import { sql } from '../src/db/kysely.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { killDuringWrites } from './support/killing.js';
import { NEEDS_FFMPEG } from './support/media.js';
import { createSandbox, POSTGRES_URL } from './support/sandbox.js';

test(
  'killing the server loses no acknowledged write and neither loses nor doubles an alert, reel, idea, drafted stop or event',
  NEEDS_FFMPEG,
  async (t) => {
    const sandbox = await createSandbox();
    t.after(sandbox.remove);
    const { writes, ...counts } = await killDuringWrites(sandbox.env, 3);
    assert.ok(writes > 0);
    assert.deepEqual(counts, { lost: 0, plans: 3, events: 3, alerts: 3, reels: 3, playable: 3, videoFiles: 3 });
  },
);

/** Caps the file's size, which makes SQLite fail exactly as it does on a full disk. */
async function fullDisk(api) {
  const capPages = (pages) =>
    api.db.transaction().execute((trx) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(trx));
  return { url: api.url, fail: () => capPages(1), recover: () => capPages(1_000_000) };
}

/** A second server that reaches the test's database through a relay, which can be cut. */
async function lostConnection(api, t) {
  const database = new URL(api.env.DATABASE_URL);
  const sockets = new Set();
  let up = true;
  let tries = 0;
  const relay = net.createServer((client) => {
    if (!up && ++tries % 5 === 1) return client.destroy();
    const upstream = net.connect(database.port || 5432, database.hostname);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => socket.destroy()));
    // A database that is going down refuses some clients, and fails the first query of others.
    client
      .on('data', (bytes) => up || !bytes.includes('set ') || client.destroy())
      .on('close', () => upstream.destroy());
    return client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  t.after(() => relay.close());
  const { url } = await api.startServer({
    DATABASE_URL: Object.assign(new URL(database), { host: `127.0.0.1:${relay.address().port}` }).href,
  });
  function fail() {
    up = false;
    for (const socket of sockets) socket.destroy();
  }
  return { url, fail, recover: () => (up = true) };
}

test(`${POSTGRES_URL ? 'a lost database connection' : 'a full disk'} gives 503, and service resumes by itself`, async (t) => {
  const api = await startApi(t, { log: pino({ level: 'silent' }) });
  const storage = await (POSTGRES_URL ? lostConnection : fullDisk)(api, t);
  const owner = apiClient(storage.url, (await api.user()).token);
  const trip = await createTrip(owner);
  const stop = { dayId: trip.days[0].id, type: 'other', title: 'Stop', note: 'x'.repeat(5000) };

  await storage.fail();
  const replies = await Promise.all(Array.from({ length: 20 }, () => owner.raw.post(`/trips/${trip.id}/stops`, stop)));
  const refused = replies.filter((reply) => reply.status !== 201);
  assert.deepEqual([...new Set(refused.map((reply) => `${reply.status} ${reply.body.code}`))], ['503 unavailable']);

  await storage.recover();
  await addStop(owner, trip, 0, stop);
  assert.equal((await owner.get(`/trips/${trip.id}`)).stops.length, replies.length - refused.length + 1);
});

test('a running server gets over a column that a migration adds', async (t) => {
  const api = await startApi(t, { log: pino({ level: 'silent' }) });
  const user = await api.user();
  const search = () => user.raw.get('/places', { near: '41.9,12.5' });
  await search();
  await sql`alter table places add column extra text`.execute(api.db);
  for (let connection = 0; connection < 16; connection += 1) await search();
  assert.equal((await search()).status, 200);
});
