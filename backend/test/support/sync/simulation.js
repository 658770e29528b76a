// Three phones run the app's real queue against the real API, over a network that misbehaves as a seed dictates.
import { addDays, HOUR_MS } from '../../../../domain/dates.js';
import { findLastChange } from '../../../src/models/changes.js';
import { createTrip } from '../api.js';
import { noReply, startDevice } from './device.js';
import { makeEdit } from './edits.js';
import { checkPromises } from './promises.js';

const STEPS = 60;

export const newTally = () => ({
  faults: 0,
  applied: 0,
  reported: 0,
  texts: { current: 0, replaced: 0, told: 0, refused: 0 },
});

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

/** Drops requests, loses replies, repeats requests now or much later, and fails as a sick server does. */
function unreliableNetwork({ api, trip, chance, replies, writtenKeys, stragglers, tally }) {
  const lastEntry = async () => (await findLastChange(api.db, { tripId: trip.id }))?.revision;
  return async (call, deliverOnce) => {
    /** Notes each edit's first reply, and each time that it adds to the trip's history. */
    async function deliver() {
      const key = call.headers?.['Idempotency-Key'];
      if (!key) return deliverOnce();
      const before = await lastEntry();
      const reply = await deliverOnce();
      if (!replies.has(key)) replies.set(key, reply.data);
      if ((await lastEntry()) !== before) writtenKeys.push(key);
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
  await restart(device);
}

/** An Undo lives in a toast, which a restart ends. */
const restart = (device) => Object.assign(device, { undoSwap: null }).restart();

/** Cuts a day from the trip's start or end, undoes that, or puts the whole trip off or forward. */
async function changeDates(world) {
  const { chance, owner, trip, cuts } = world;
  const path = `/trips/${trip.id}`;
  const { days, startDate, endDate } = await owner.get(path);
  if (days.length < trip.days.length) return owner.post(`${path}/dates/undo`);
  if (chance.odds(0.3)) {
    const by = chance.pick([-9, 1, 9]);
    world.isRedated = true;
    return owner.patch(path, { startDate: addDays(startDate, by), endDate: addDays(endDate, by), confirm: true });
  }
  const cut = chance.pick(['start', 'end', 'end']);
  cuts.add(cut);
  const choices = { confirm: true, moveTo: chance.pick(['first', 'last']) };
  return owner.patch(path, { [`${cut}Date`]: days[1].date, ...choices });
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
  else if (roll < 87) await restart(device);
  else if (roll < 92) await crashWhileSending(device, chance.below(5));
  else if (roll < 94) device.skewMs = (chance.below(49) - 24) * HOUR_MS;
  else if (roll < 96) await stragglers.shift()?.();
  else if (roll < 98) await owner.patch(`/members/${seat.id}`, { role: chance.pick(['viewer', 'editor', 'editor']) });
  else await changeDates(world);
}

/** Runs one seed on a new trip, and throws if a promise is broken. Adds its counts to `tally`. */
export async function simulate(api, seed, tally = newTally()) {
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
    replies: new Map(),
    writtenKeys: [],
    read: [],
    cuts: new Set(),
    isRedated: false,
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
  await checkPromises(world).catch((error) => {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  });
  return tally;
}
