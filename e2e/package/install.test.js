import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { addStop, createTrip, PASSWORD } from '../../backend/test/support/api.js';
import { apiClient } from '../../backend/test/support/client.js';
import { spawnListener } from '../../backend/test/support/process.js';
import { provinceExtract, SALZBURG } from '../../backend/test/support/regions.js';
import { ROOT } from '../../scripts/shell.js';

const { TEST_DATABASE_URL: _url, PLANNER_SETUP: _setup, NODE_TEST_CONTEXT: _context, ...env } = process.env;
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'ignore', 'pipe'], maxBuffer: 2 ** 26 });

const SOURCES = {
  'a packed tarball'(folder) {
    npm(ROOT, 'pack', '--pack-destination', folder);
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  'a git URL': () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

/** The bundled sights, streets fetched on demand, and what runs in worker threads with the package's own files. */
async function planSalzburg(owner) {
  const trip = await createTrip(owner, SALZBURG);
  const near = `${trip.lat},${trip.lng}`;
  const [sight] = (await owner.get('/sights', { near })).items;
  await addStop(owner, trip, 0, { type: 'activity', title: sight.name, lat: sight.lat, lng: sight.lng });
  assert.ok((await owner.post(`/trips/${trip.id}/draft`, {})).days.some((day) => day.stops.length > 0));

  const stateOf = async () => (await owner.get(`/trips/${trip.id}/coverage`)).items[0].state;
  while (['queued', 'working'].includes(await stateOf())) await pause(500);
  assert.equal(await stateOf(), 'ready');
  assert.equal((await owner.get('/search', { q: 'Bundesstraße', near })).items[0].name, 'Bundesstraße');
  assert.equal((await owner.raw.get(`/trips/${trip.id}/itinerary.pdf`)).type, 'application/pdf');
}

async function planAndRestart(start) {
  let running = await start();
  try {
    const page = await (await fetch(running.url)).text();
    assert.equal((await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], running.url))).status, 200);

    const { token } = await apiClient(running.url).post('/auth/register', {
      email: 'a@example.com',
      password: PASSWORD,
      displayName: 'A',
    });
    const owner = apiClient(running.url, token);
    const trip = await createTrip(owner);
    const [place] = (await owner.get('/places/suggestions', { near: `${trip.lat},${trip.lng}` })).items;
    const stop = await addStop(owner, trip, 0, { placeId: place.id, title: place.name });
    await owner.patch(`/stops/${stop.id}`, { dayId: trip.days[1].id });
    assert.equal((await owner.get('/search', { q: 'hotel kamp', near: '60.17,24.94' })).items[0].name, 'Hotel Kämp');
    await planSalzburg(owner);

    assert.equal(await running.stop(), 0);
    running = await start();
    const [stored] = (await apiClient(running.url, token).get(`/trips/${trip.id}`)).stops;
    assert.deepEqual([stored.title, stored.dayId], [place.name, trip.days[1].id]);
  } finally {
    await running.stop();
  }
}

describe('installed in another folder, the command runs the core job', () => {
  for (const [name, source] of Object.entries(SOURCES)) {
    test(`from ${name}`, async (t) => {
      const folder = mkdtempSync(path.join(os.tmpdir(), 'planner-install-'));
      t.after(() => rmSync(folder, { recursive: true, force: true }));
      writeFileSync(path.join(folder, 'package.json'), '{}');
      npm(folder, 'install', source(folder));
      const command = path.join(folder, 'node_modules/.bin/gluten-free-trip-planner');
      const extracts = mkdtempSync(path.join(folder, 'extracts-'));
      provinceExtract(extracts, '2030-04-01');
      await planAndRestart(() => spawnListener([], { PORT: '0', MAP_SOURCE: extracts }, { command, cwd: folder }));
    });
  }
});
