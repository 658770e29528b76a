import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, toInstant } from '../../../domain/dates.js';
import { createTrip, PASSWORD } from './api.js';
import { apiClient } from './client.js';
import { growingFeed, planImportAndDraft } from './killedWork.js';
import { addVisitedStop, jpeg, mediaFiles, sendReel } from './media.js';
import { spawnServer } from './process.js';

const WRITERS = 4;
// Nobody gets more than 5 alerts a day, so each few trucks have a neighbour of their own.
const TRUCKS_PER_HOME = 4;
const SETTLE_TRIES = 1500;

const homeOf = (kill) => Math.floor(kill / TRUCKS_PER_HOME);
const placeOf = (home) => ({ lat: 20 + home, lng: 12.5 });

/** Spreads the kills over a reel's life, from its upload to the end of its render. */
const delayBeforeKillMs = (kill) => (kill * 370) % 2500;

const register = async (url, name) =>
  (await apiClient(url).post('/auth/register', { email: `${name}@example.com`, password: PASSWORD, displayName: name }))
    .token;

async function registerNeighbour(url, home) {
  const token = await register(url, `neighbour-${home}`);
  const { lat, lng } = placeOf(home);
  await apiClient(url, token).patch('/me', { homeLat: lat, homeLng: lng, homeRadiusKm: 5 });
  return token;
}

/** Adds stops until the server dies, noting each one that was acknowledged. */
async function writeUntilKilled(owner, acknowledged) {
  const trip = await createTrip(owner, { endDate: '2030-06-20' });
  for (let i = 0; i < 2000; i += 1) {
    const { id } = await owner.post(`/trips/${trip.id}/stops`, {
      id: randomUUID(),
      dayId: trip.days[i % 20].id,
      type: 'other',
      title: 'Stop',
    });
    acknowledged.set(trip.id, [...(acknowledged.get(trip.id) ?? []), id]);
  }
}

const truckSoon = (kill) => ({
  truckName: `Truck ${kill}`,
  ...placeOf(homeOf(kill)),
  startsAt: toInstant(Date.now() + HOUR_MS),
  endsAt: toInstant(Date.now() + 2 * HOUR_MS),
});

/** A trip of its own, and a request for its reel that can be sent again, as a phone does when it gets no reply. */
async function planReel(owner, bytes) {
  const trip = await createTrip(owner);
  const photos = [{ id: randomUUID(), stopId: (await addVisitedStop(owner, trip)).id, bytes }];
  const id = randomUUID();
  return { trip, send: (client) => sendReel(client, trip, photos, { id }).expect(201) };
}

async function countLostStops(owner, acknowledged) {
  let lost = 0;
  for (const [tripId, ids] of acknowledged) {
    const stored = new Set((await owner.get(`/trips/${tripId}`)).stops.map((stop) => stop.id));
    lost += ids.filter((id) => !stored.has(id)).length;
  }
  return lost;
}

/** The items of several lists, once `isSettled` or the wait runs out. */
async function settledItems(readLists, isSettled) {
  for (let tries = 1; ; tries += 1) {
    const items = (await Promise.all(readLists())).flatMap((list) => list.items);
    if (isSettled(items) || tries === SETTLE_TRIES) return items;
    await pause(200);
  }
}

async function hasWholeVideo(owner, reel) {
  const { ok, body } = await owner.raw.get(`/reels/${reel.id}/video`);
  // ffmpeg writes the index, `moov`, last.
  return ok && body.includes('moov');
}

/**
 * Kills the real server during writes, alert fan-outs, reels, imports and drafts, and with it the command that reads a
 * feed. Then counts what a new server has. Each kill follows one of each, so every count but `writes` and `lost`
 * should equal `kills`.
 */
export async function killDuringWrites(env, kills) {
  let running = await spawnServer(env);
  const as = (token) => apiClient(running.url, token);
  const feed = await growingFeed(env);
  try {
    const writer = await register(running.url, 'writer');
    const homes = Array.from({ length: homeOf(kills - 1) + 1 }, (_, home) => home);
    const neighbours = await Promise.all(homes.map((home) => registerNeighbour(running.url, home)));
    const photo = await jpeg();
    const acknowledged = new Map();
    const reelTrips = [];
    const plans = [];

    for (let kill = 0; kill < kills; kill += 1) {
      const owner = as(writer);
      const reel = await planReel(owner, photo);
      reelTrips.push(reel.trip);
      plans.push(await planImportAndDraft(owner));
      feed.grow();
      const tripsBefore = acknowledged.size;
      const writing = Promise.allSettled(Array.from({ length: WRITERS }, () => writeUntilKilled(owner, acknowledged)));
      while (acknowledged.size === tripsBefore) await pause(10);
      const asking = Promise.allSettled([reel.send(owner), plans.at(-1).run(owner)]);
      const following = feed.follow();
      await pause(delayBeforeKillMs(kill));
      await owner.post('/truck-stops', truckSoon(kill));
      await pause((kill * 37) % 300);
      following.kill();
      await running.stop('SIGKILL');
      const [[asked]] = await Promise.all([asking, writing, following.ended]);
      running = await spawnServer(env);
      if (asked.status === 'rejected') await reel.send(as(writer));
      await plans.at(-1).run(as(writer), 0);
    }
    await feed.follow().ended;

    const owner = as(writer);
    const alerts = await settledItems(
      () => neighbours.map((token) => as(token).get('/alerts')),
      (items) => items.length >= kills,
    );
    const reels = await settledItems(
      () => reelTrips.map((trip) => owner.get(`/trips/${trip.id}/reels`)),
      (items) => items.every(({ state }) => state === 'ready' || state === 'failed'),
    );
    const whole = await Promise.all(reels.map((reel) => hasWholeVideo(owner, reel)));
    const lost = await countLostStops(owner, acknowledged);
    const wholePlans = await Promise.all(plans.map((plan) => plan.isWhole(owner)));
    const events = await owner.get('/events', { limit: 100 });
    // Stopping waits for the last render to clear up after itself.
    await running.stop();
    return {
      writes: [...acknowledged.values()].flat().length,
      lost,
      plans: wholePlans.filter(Boolean).length,
      events: events.items.length,
      alerts: alerts.length,
      reels: reels.length,
      playable: whole.filter(Boolean).length,
      videoFiles: (await mediaFiles({ env })).filter((name) => name.endsWith('.mp4')).length,
    };
  } finally {
    feed.close();
    await running.stop();
  }
}
