import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { FairShare } from '../src/middleware/fairShare.js';
import { countAttempt } from '../src/models/attempts.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { publishTrip } from './support/community.js';
import { POSTGRES_URL } from './support/sandbox.js';

const LIMITED = { env: { RATE_LIMITS: 'on' } };
const LONGEST_NOTE = '🌾'.repeat(LIMITS.note);

/** Repeats a write until it is refused, and gives the refusal and how many were stored. */
async function untilRefused(write) {
  for (let stored = 0; stored < 100; stored += 1) {
    const reply = await write();
    if (!reply.ok) return { stored, reply };
  }
  return assert.fail('Nothing was refused.');
}

test('small requests that store a lot are counted by what they store', async (t) => {
  const api = await startApi(t, LIMITED);
  const [owner, copier] = [await api.user('O', { plus: true }), await api.user()];
  const { trip } = await publishTrip(owner);
  for (let i = 0; i < 50; i += 1) await addStop(owner, trip, 0, { note: LONGEST_NOTE, notePrivate: false });
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  const copy = () => copier.raw.post(`/community/trips/${id}/copy`, { startDate: '2030-07-01' });

  // Each copy holds 1 MB of notes.
  const { stored, reply } = await untilRefused(copy);
  assert.equal(stored, LIMITS.writtenMb.minute);
  assert.deepEqual([reply.status, reply.headers['retry-after']], [429, '60']);
  assert.match(reply.body.message, /10 MB in a minute/);
  await addStop(owner, trip, 0);
  api.clock.advance(MINUTE_MS);
  await copy().expect(201);
});

for (const [period, periodMs] of Object.entries({ day: DAY_MS, year: 365 * DAY_MS }))
  test(`at a ${period}’s budget an account can read, delete and sign out, but store no more on any server`, async (t) => {
    const api = await startApi(t, LIMITED);
    const owner = await api.user();
    const [trip, unwanted] = [await createTrip(owner), await createTrip(owner)];
    const almostAllKb = (LIMITS.writtenMb[period] - 0.1) * 1000;
    await countAttempt(api.db, `written-${period}:${owner.id}`, api.clock.now(), periodMs, Math.round(almostAllKb));
    const write = (client) => () =>
      client.raw.post(`/trips/${trip.id}/stops`, {
        dayId: trip.days[0].id,
        type: 'other',
        title: 'A',
        note: LONGEST_NOTE,
      });

    for (const client of [owner, apiClient((await api.startServer()).url, owner.token)]) {
      const { stored, reply } = await untilRefused(write(client));
      assert.ok(stored < 15 && reply.body.message.includes(`in a ${period}`), `${stored}: ${reply.body.message}`);
    }
    await owner.get(`/trips/${trip.id}`);
    await owner.delete(`/trips/${unwanted.id}`);
    await owner.post('/auth/logout');
  });

test('a caller’s calls take turns, slow ones are followed by a rest, and their time in a minute is limited', async (t) => {
  let nowMs = performance.now();
  t.mock.method(performance, 'now', () => nowMs);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const share = new FairShare();
  const outcomes = [];
  const call = (ms) =>
    share
      .takeTurn(() => share.charge(() => (nowMs += ms)))
      .then(
        () => outcomes.push(ms),
        ({ status }) => outcomes.push(status),
      );
  async function outcomesAfter(ms) {
    t.mock.timers.tick(ms);
    await setImmediate();
    return outcomes.splice(0);
  }

  for (const ms of [1, 2, 1100, 200, 3]) call(ms);
  assert.deepEqual(await outcomesAfter(0), [1, 2, 1100]);
  assert.deepEqual(await outcomesAfter(1000), []);
  assert.deepEqual(await outcomesAfter(200), [200]);
  assert.deepEqual(await outcomesAfter(300), [429]);
  nowMs += MINUTE_MS;
  call(4);
  assert.deepEqual(await outcomesAfter(0), [4]);
});

test('a slow write keeps its caller’s turn, and a call that only waits does not', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  for (const isWrite of [true, false]) {
    const share = new FairShare(() => 0);
    let nextStarted = false;
    share.takeTurn(() => new Promise(() => {}), { isWrite });
    share.takeTurn(() => (nextStarted = true));
    await setImmediate();
    t.mock.timers.tick(1000);
    await setImmediate();
    assert.equal(nextStarted, !isWrite);
  }
});

test(
  'a long SQLite transaction lets other requests read before it ends, and they see none of it',
  { skip: Boolean(POSTGRES_URL) },
  async (t) => {
    const api = await startApi(t);
    const { id } = await api.user('Before');
    const nameIn = async (db) =>
      (await db.selectFrom('users').select('displayName').where('id', '=', id).executeTakeFirst()).displayName;
    let seenMeanwhile;
    await api.db.transaction().execute(async (trx) => {
      await trx.updateTable('users').set({ displayName: 'After' }).where('id', '=', id).execute();
      setImmediate().then(() => (seenMeanwhile = nameIn(api.db)));
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60);
      await nameIn(trx);
      assert.equal(await seenMeanwhile, 'Before');
    });
  },
);
