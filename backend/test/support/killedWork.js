// Longer work for killing.js to interrupt. Each part is started before a kill and done again after it, as a phone or
// an operator would, and must end with everything there once.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { createTrip } from './api.js';
import { startFeed } from './eventFeed.js';
import { CLI } from './process.js';

const LIST_ROWS = 40;
const BETWEEN_STOPS_MS = 100;

const listText = Array.from({ length: LIST_ROWS }, (_, i) => `Fountain ${i},${41.89 + i / 2000},12.48`).join('\n');

/** A new trip, into which `run` imports a list and accepts a draft. It picks up where an earlier run was cut off. */
export async function planImportAndDraft(owner) {
  const { id } = await createTrip(owner);
  const withIds = (records) => records.map((record) => ({ ...record, id: randomUUID() }));
  const sent = new Set();
  let ideas, stops;

  async function run(client, waitMs = BETWEEN_STOPS_MS) {
    ideas ??= withIds(
      (await client.post(`/trips/${id}/ideas/read`, { text: `Name,Latitude,Longitude\n${listText}` })).items,
    );
    if (!sent.has('ideas')) {
      const rows = ideas.map(({ id: ideaId, title, lat, lng }) => ({ id: ideaId, title, lat, lng, type: 'activity' }));
      await client.post(`/trips/${id}/ideas/batch`, { ideas: rows });
      sent.add('ideas');
    }
    stops ??= withIds((await client.post(`/trips/${id}/draft`, {})).days.flatMap((day) => day.stops));
    for (const stop of stops.filter((one) => !sent.has(one.id))) {
      await client.post(`/trips/${id}/stops`, stop);
      sent.add(stop.id);
      await pause(waitMs);
    }
  }

  async function isWhole(client) {
    const trip = await client.get(`/trips/${id}`);
    const imported = [...trip.ideas, ...trip.stops].filter(({ title }) => title.startsWith('Fountain '));
    return imported.length === LIST_ROWS && trip.stops.length === stops.length && stops.length > 0;
  }

  return { run, isWhole };
}

/** A calendar that gains an event at each `grow()`. `follow()` starts the operator's command on it. */
export async function growingFeed(env) {
  const feed = await startFeed();
  const events = [];
  const start = toInstant(Date.now() + 10 * DAY_MS).replace(/[-:]|\.\d+/g, '');
  return {
    close: feed.close,
    grow() {
      const name = `Fair ${events.length}`;
      events.push([`UID:${name}`, `SUMMARY:${name}`, `DTSTART:${start}`, 'DURATION:PT2H', 'GEO:41.8986;12.4769']);
      feed.publish(...events);
    },
    follow() {
      const options = { env: { ...process.env, DATABASE_URL: '', ...env }, stdio: 'ignore' };
      const child = spawn(process.execPath, [CLI, 'events', 'follow', feed.url], options);
      return { kill: () => child.kill('SIGKILL'), ended: once(child, 'exit') };
    },
  };
}
