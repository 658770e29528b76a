import { HOUR_MS, toInstant } from '../domain/dates.js';
import { expect, test } from './support/fixtures.js';
import { keepNotifications } from './support/notifications.js';

test('acceptance 9: a truck 2 km from home is pushed once and stored as an alert', async ({ phone, account }) => {
  const [neighbour, poster] = [await account(), await account()];
  const home = { homeLat: -41.29, homeLng: 174.78, homeRadiusKm: 5 };
  await neighbour.patch('/me', home);
  const page = await phone(neighbour, '/alerts');
  await page.addInitScript(keepNotifications);
  await page.reload();
  await expect.poll(() => neighbour.get('/push/outbox'), { timeout: 20_000 }).toMatchObject({ registered: true });

  const truck = await poster.post('/truck-stops', {
    truckName: 'Arepa van',
    lat: home.homeLat - 0.018,
    lng: home.homeLng,
    startsAt: toInstant(Date.now() + HOUR_MS),
    endsAt: toInstant(Date.now() + 3 * HOUR_MS),
  });

  const notified = () => page.evaluate(() => globalThis.notified);
  await expect.poll(notified, { timeout: 30_000 }).not.toEqual([]);
  await expect(page.getByTestId('alert')).toContainText(['Arepa van']);
  await expect.poll(() => neighbour.get('/push/outbox')).toMatchObject({ items: [] });
  expect(await notified()).toEqual([{ title: 'Arepa van', body: expect.stringContaining('In your home area') }]);
  expect((await neighbour.get('/alerts')).items).toMatchObject([{ kind: 'food_truck', refId: truck.id }]);
});
