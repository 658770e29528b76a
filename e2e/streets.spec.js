import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { startMirror } from '../backend/test/support/mirror.js';
import { alongHighway, PROVINCE_BOX, provinceExtract, SALZBURG } from '../backend/test/support/regions.js';
import { createSandbox } from '../backend/test/support/sandbox.js';
import { addStop, test as base, button, createTrip, expect, inDays, text } from './support/fixtures.js';
import { startServers } from './support/servers.js';

const IMPORT = { timeout: 90_000 };
const VENUE = { id: 301, step: 1, name: 'Zum Eulenspiegel', 'diet:gluten_free': 'only' };

const test = base.extend({
  server: [
    async ({ browserName: _browserName }, use) => {
      const sandbox = await createSandbox();
      const folder = path.join(sandbox.env.DATA_DIR, 'mirror');
      await mkdir(folder);
      const mirror = await startMirror(provinceExtract(folder, inDays(-7), [VENUE]), PROVINCE_BOX);
      const running = await startServers({ ...sandbox.env, MAP_SOURCE: mirror.url });
      await use({ url: running.url, mirror });
      await running.stop();
      mirror.close();
      await sandbox.remove();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test('a trip to Salzburg gets its streets, search, listings and drive times while it is open', async ({
  server: { mirror },
  phone,
  account,
}) => {
  test.setTimeout(240_000);
  mirror.faults.push('drop', 'corrupt', 'corrupt');
  const owner = await account();
  const trip = await createTrip(owner, { title: 'Mozart', ...SALZBURG, startDate: inDays(10), endDate: inDays(10) });
  await addStop(owner, trip, 0, { title: 'Old town', type: 'activity', ...alongHighway(0) });
  await addStop(owner, trip, 0, { title: 'Lookout', type: 'activity', ...alongHighway(3) });
  const page = await phone(owner, `/trips/${trip.id}`, { viewport: { width: 1200, height: 900 } });
  const map = page.locator('iframe:visible').contentFrame();
  let loads = 0;
  page.on('load', () => (loads += 1));

  await expect(text(page, /route unavailable/)).toBeVisible();
  await expect(map.getByText('No street map for this area')).toBeVisible();
  await expect(text(page, 'The server could not download the map.')).toBeVisible(IMPORT);
  expect(mirror.fetches.map(Boolean)).toEqual([false, true, false]);

  // Add stop is where a new trip is looked at while its streets are fetched.
  await button(page, 'Add stop to day 1').click();
  await expect(text(page, /We have no data near/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Getting streets for Salzburg' })).toBeVisible();
  await expect(button(page, `Add ${VENUE.name}`)).toBeVisible(IMPORT);
  await button(page, 'Done').click();
  await expect(text(page, /\d+ min drive/)).toBeVisible(IMPORT);
  await expect(text(page, /streets (yet )?for Salzburg/)).toBeHidden();
  await expect(map.getByText('No street map for this area')).toBeHidden();
  await expect(map.locator('path.route:not(.dashed)')).toHaveCount(1);

  await button(page, 'Add stop to day 1').click();
  const search = page.getByRole('textbox').filter({ visible: true });
  for (const name of ['Hotel Salzachblick', VENUE.name]) {
    await search.fill(name);
    await button(page, `Add ${name}`).click();
  }
  await button(page, 'Done').click();
  await expect(text(page, /dedicated/i).first()).toBeVisible();
  await expect(text(page, 'Ready offline, with street map')).toBeVisible(IMPORT);
  expect([loads, mirror.fetches.length]).toEqual([0, 4]);
});
