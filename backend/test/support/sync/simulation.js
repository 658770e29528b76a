// Three phones run the app's real queue against the real API, over a network that misbehaves as a seed dictates.
import assert from 'node:assert/strict';
import { HOUR_MS } from '../../../../domain/dates.js';
import { listChanges } from '../../../src/models/changes.js';
import { createTrip } from '../api.js';
import { noReply, startDevice } from './device.js';
import { makeEdit } from './edits.js';

const STEPS = 45;
const ADDS_ONE_ENTRY = {
  addStop: /stop_added/,
  editStop: /stop_(changed|moved)/,
  editDay: /day_changed/,
  editTripNote: /trip_note/,
};

/** mulberry32 */
function seededChance(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const below = (count) => Math.floor(next() * count);
  return { below, odds: (share) => next() < share, pick: (items) => items[below(items.length)] };
}

const asksNothingNew = ({ updatedAt: _at, baseUpdatedAt: _base, ...changes }, record) =>
  Object.entries(changes).every(([field, value]) => record[field] === value);

/** Drops requests, loses replies, repeats requests now or much later, and fails as a sick server does. */
function unreliableNetwork({ chance, accepted, needless, stragglers, tally }) {
  return async (call, deliverOnce) => {
    async function deliver() {
      const key = call.headers?.['Idempotency-Key'];
      const reply = await deliverOnce().catch((error) => {
        if (error.code === 'stale_write' && asksNothingNew(call.data, error.data)) needless.add(key);
        throw error;
      });
      accepted.add(key);
      return reply;
    }
    const fault = chance.odds(0.35) && chance.pick(['dropped', 'lostReply', 'repeated', 'straggler', 'refused']);
    if (!fault) return deliver();
    tally.faults += 1;
    if (fault === 'refused') throw Object.assign(noReply(), { status: chance.pick([401, 429, 503]) });
    if (fault === 'repeated') return deliver().catch(noReply).then(deliver);
    if (fault === 'lostReply') await deliver().catch(noReply);
    if (fault === 'straggler') stragglers.push(() => deliver().catch(noReply));
    throw noReply();
  };
}

/** Kills the app a few disk writes into sending, which can be between any two steps of settling an edit. */
async function crashWhileSending(device, writesLeft) {
  device.beforeWrite = () => {
    if (writesLeft-- > 0) return;
    device.life = null;
    device.engine.close();
    throw new Error('The app was killed.');
  };
  await device.engine.flush().catch(noReply);
  device.beforeWrite = () => {};
  await device.restart();
}

async function step(world) {
  const { api, chance, devices, trip, made, stragglers, owner, seat } = world;
  const device = chance.pick(devices);
  api.clock.advance(1 + chance.below(5000));
  const roll = chance.below(100);
  if (roll < 46) made.push(...(await makeEdit(world, device)));
  else if (roll < 62) await device.engine.flush();
  else if (roll < 77) await device.actions.refreshTrip(trip.id).catch(noReply);
  else if (roll < 84) device.online = !device.online;
  else if (roll < 88) await device.restart();
  else if (roll < 93) await crashWhileSending(device, chance.below(5));
  else if (roll < 95) device.skewMs = (chance.below(49) - 24) * HOUR_MS;
  else if (roll < 97) await stragglers.shift()?.();
  else if (roll < 99) await owner.patch(`/members/${seat.id}`, { role: chance.pick(['viewer', 'editor']) });
  else await owner.patch(`/trips/${trip.id}`, { endDate: trip.days[1].date, confirm: true });
}

async function check({ api, devices, trip, made, accepted, needless, tally }) {
  for (const device of devices) {
    const { pendingIds, updatedIds: _highlights, ...shown } = device.engine.viewOf(trip.id);
    assert.equal(pendingIds.size, 0, 'the queue empties');
    const stored = await device.user.get(`/trips/${trip.id}`);
    assert.deepEqual(shown, stored, 'a device ends equal to the server');
    for (const day of stored.days) {
      const order = stored.stops.filter((stop) => stop.dayId === day.id).map((stop) => stop.orderIndex);
      assert.deepEqual(order, [...order.keys()], 'a day’s order has no gaps or ties');
    }
  }

  const changes = await listChanges(api.db, trip.id, { limit: 1000 });
  const stored = await api.db.selectFrom('stops').selectAll().where('tripId', '=', trip.id).execute();
  const { note, days } = await devices[0].user.get(`/trips/${trip.id}`);
  const everOnServer = JSON.stringify([changes, stored, note, days]);
  assert.equal(new Set(stored.map((stop) => stop.title)).size, stored.length, 'no stop is doubled');

  for (const [kind, entry] of Object.entries(ADDS_ONE_ENTRY)) {
    const applied = made.filter(({ op }) => op.kind === kind && accepted.has(op.key));
    assert.equal(changes.filter((change) => entry.test(change.kind)).length, applied.length, `no ${kind} is doubled`);
  }

  /** Turned down, but its own phone has since written the same fields again. */
  const isSuperseded = ({ device, op }) =>
    !accepted.has(op.key) &&
    op.kind.startsWith('edit') &&
    Object.keys(op.changes).every((field) =>
      made
        .slice(made.findIndex((edit) => edit.op === op))
        .some(
          (later) =>
            later.device === device &&
            later.op.targetId === op.targetId &&
            accepted.has(later.op.key) &&
            field in { ...later.op.changes },
        ),
    );
  for (const { device, op, text } of made) {
    const reported = device.state().notices.some(({ edits }) => edits.some(({ keys }) => keys.includes(op.key)));
    tally[reported ? 'reported' : 'applied'] += 1;
    if (reported || isSuperseded({ device, op })) continue;
    // A move or tick that someone else also made is turned down by the server, and rightly needs no notice.
    assert.ok(accepted.has(op.key) || (!text && needless.has(op.key)), `${op.kind} is applied or reported`);
    if (text) assert.ok(everOnServer.includes(text), `“${text}” is on the trip or in its history`);
  }
}

/** Runs one seed on a new trip, and throws if a promise is broken. Adds its counts to `tally`. */
export async function simulate(api, seed, tally = { faults: 0, applied: 0, reported: 0 }) {
  const chance = seededChance(seed);
  const [owner, companion] = [await api.user('Owner'), await api.user('Companion')];
  const trip = await createTrip(owner);
  const seat = await api.addMember(trip, companion, 'editor');
  const world = {
    api,
    chance,
    trip,
    owner,
    seat,
    tally,
    made: [],
    accepted: new Set(),
    needless: new Set(),
    stragglers: [],
    devices: [],
  };
  for (const user of [owner, companion, chance.pick([owner, companion])]) {
    const device = await startDevice(api, user, { skewMs: (chance.below(49) - 24) * HOUR_MS });
    await device.sync();
    world.devices.push(Object.assign(device, { reliable: device.network, network: unreliableNetwork(world) }));
  }

  for (let i = 0; i < STEPS; i++) await step(world);

  for (const device of world.devices) {
    device.online = true;
    while (!(await device.engine.flush())) api.clock.advance(3000);
  }
  for (const straggler of world.stragglers) await straggler();
  for (const device of world.devices) await Object.assign(device, { network: device.reliable }).sync();
  await check(world).catch((error) => {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  });
  return tally;
}
