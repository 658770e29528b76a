import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, toInstant } from '../../../domain/dates.js';
import { createTrip, PASSWORD } from './api.js';
import { apiClient } from './client.js';
import { spawnServer } from './process.js';

const WRITERS = 4;
const HOME = { homeLat: 41.9, homeLng: 12.5, homeRadiusKm: 5 };

const register = async (url, name) =>
  (await apiClient(url).post('/auth/register', { email: `${name}@example.com`, password: PASSWORD, displayName: name }))
    .token;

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

const truckSoon = (number) => ({
  truckName: `Truck ${number}`,
  lat: HOME.homeLat,
  lng: HOME.homeLng,
  startsAt: toInstant(Date.now() + HOUR_MS),
  endsAt: toInstant(Date.now() + 2 * HOUR_MS),
});

/** Kills the real server during writes and alert fan-outs, then counts what a new one has. */
export async function killDuringWrites(env, kills) {
  let running = await spawnServer(env);
  const [writer, follower] = [await register(running.url, 'writer'), await register(running.url, 'follower')];
  await apiClient(running.url, follower).patch('/me', HOME);
  const acknowledged = new Map();
  const trucks = Math.min(kills, 4);

  try {
    for (let kill = 0; kill < kills; kill += 1) {
      const owner = apiClient(running.url, writer);
      const tripsBefore = acknowledged.size;
      const writing = Promise.allSettled(Array.from({ length: WRITERS }, () => writeUntilKilled(owner, acknowledged)));
      while (acknowledged.size === tripsBefore) await pause(10);
      if (kill < trucks) await owner.post('/truck-stops', truckSoon(kill));
      await pause((kill * 37) % 300);
      await running.stop('SIGKILL');
      await writing;
      running = await spawnServer(env);
    }

    let lost = 0;
    for (const [tripId, ids] of acknowledged) {
      const stored = new Set(
        (await apiClient(running.url, writer).get(`/trips/${tripId}`)).stops.map((stop) => stop.id),
      );
      lost += ids.filter((id) => !stored.has(id)).length;
    }
    const alerts = async () => (await apiClient(running.url, follower).get('/alerts')).items;
    for (let wait = 0; wait < 300 && (await alerts()).length < trucks; wait += 1) await pause(200);
    return { writes: [...acknowledged.values()].flat().length, lost, trucks, alerts: (await alerts()).length };
  } finally {
    await running.stop();
  }
}
