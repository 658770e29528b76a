import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startFeed } from '../backend/test/support/eventFeed.js';
import { CLI } from '../backend/test/support/process.js';
import { button, createTrip, expect, field, inDays, test, text, titlesByDay } from './support/fixtures.js';
import { keepNotifications } from './support/notifications.js';

// Each test has a city to itself, since a worker's tests share a server.
const HOBART = { cityId: '2163355', lat: -42.88, lng: 147.33 };
const TROMSO = { cityId: '3133895', lat: 69.65, lng: 18.96 };
const PERTH = { cityId: '2063523', lat: -31.95, lng: 115.86 };

const inCity = ({ lat, lng }, date, fields) => ({
  lat,
  lng,
  startsAt: `${date}T09:00`,
  endsAt: `${date}T13:00`,
  ...fields,
});

async function keepingNotifications(phone, user, path) {
  const page = await phone(user, path);
  await page.addInitScript(keepNotifications);
  await page.reload();
  return { page, notified: () => page.evaluate(() => globalThis.notified.map(({ title }) => title)) };
}

/** The app asks the server again whenever it comes back to the front. */
const comeBack = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

test('a feed on loopback leads to one alert, then a move and a cancellation', async ({ phone, account, server }) => {
  const fairOn = (date, ...lines) => [
    'UID:fair',
    'SUMMARY:Baking fair',
    `DTSTART:${date.replaceAll('-', '')}T180000`,
    `GEO:${HOBART.lat};${HOBART.lng}`,
    ...lines,
  ];
  const feed = await startFeed(fairOn(inDays(20)));
  const env = { ...process.env, DATABASE_URL: '', ...server.env };
  const readFeed = () => promisify(execFile)(process.execPath, [CLI, 'events', 'follow', feed.url], { env });
  const follower = await account();
  await follower.post('/wishlist', HOBART);
  const { page, notified } = await keepingNotifications(phone, follower, '/alerts');
  await expect.poll(() => follower.get('/push/outbox'), { timeout: 20_000 }).toMatchObject({ registered: true });

  try {
    await readFeed();
    await expect.poll(notified, { timeout: 30_000 }).toEqual(['Baking fair']);
    await page.getByTestId('alert').click();
    await expect(text(page, 'From the calendar of Sample association')).toBeVisible();
    await button(page, 'Interested').click();
    await expect(text(page, /This browser reminds you on/)).toBeVisible();
    await button(page, 'Back').click();

    feed.publish(fairOn(inDays(22)));
    await readFeed();
    await comeBack(page);
    await expect(page.getByTestId('alert')).toContainText(['Time changed']);
    await expect.poll(notified).toEqual(['Baking fair', 'New time or venue: Baking fair']);

    feed.publish(fairOn(inDays(22), 'STATUS:CANCELLED'));
    await readFeed();
    await comeBack(page);
    await expect(page.getByTestId('alert')).toContainText(['Cancelled']);
    await expect.poll(notified).toEqual(['Baking fair', 'New time or venue: Baking fair', 'Cancelled: Baking fair']);
  } finally {
    feed.close();
  }
  await expect(page.getByTestId('alert')).toHaveCount(1);
  await button(page, 'Events you are interested in').click();
  await expect(page.getByRole('heading', { name: 'Interested' })).toBeVisible();
  await expect(text(page, 'Cancelled', { exact: true })).toBeVisible();
});

test('planning a trip shows what is on, and its days offer their events and trucks', async ({ phone, account }) => {
  const [owner, poster] = [await account(), await account()];
  await poster.post('/events', inCity(TROMSO, inDays(14), { title: 'Harbour market', repeats: 'weekly' }));
  await poster.post('/truck-stops', inCity(TROMSO, inDays(22), { truckName: 'Waffle van' }));
  const dates = { startDate: inDays(21), endDate: inDays(22) };
  const page = await phone(owner, `/trip-editor?${new URLSearchParams({ cityId: TROMSO.cityId, ...dates })}`, {
    viewport: { width: 390, height: 1400 },
  });
  await expect(page.getByTestId('already-on')).toContainText(/during your dates.*Harbour market/i);

  const trip = await createTrip(owner, { cityId: TROMSO.cityId, destinationCity: 'Tromsø', ...dates });
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByTestId('whats-on')).toContainText(['Harbour market', 'Waffle van']);
  await button(page, 'Add Harbour market to day 1').click();
  await button(page, 'Add Waffle van to day 2').click();
  await expect(page.getByTestId('whats-on')).toHaveCount(0);
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([['Harbour market'], ['Waffle van']]);
});

test('a weekly event is posted, read signed out, subscribed to and cancelled', async ({ phone, account }) => {
  const author = await account();
  await author.post('/wishlist', PERTH);
  const page = await phone(author, `/event-editor?cityId=${PERTH.cityId}`, { viewport: { width: 390, height: 1400 } });
  const typed = { Title: 'Meet-up', 'Start date': inDays(9), 'Start time': '10:00', 'End time': '12:00' };
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await field(page, 'Last day (optional)').fill(inDays(24));
  await expect(text(page, /It is on 2 more times/)).toBeVisible();
  await button(page, 'Drop a pin').click();
  await button(page, 'Pin the map’s centre').click();
  await button(page, 'Post event').click();
  await expect(text(page, 'Every week')).toBeVisible();
  const link = new URL(page.url()).pathname;

  const stranger = await phone(null, link);
  await expect(text(stranger, 'Other dates')).toBeVisible();
  await expect(button(stranger, 'Sign in to plan a trip to it')).toBeVisible();
  await expect(button(stranger, 'Interested')).toHaveCount(0);

  await button(page, 'Cancel this and later dates').click();
  await button(page.getByRole('dialog'), 'Cancel this and later dates').click();
  await expect(text(page, 'This event is cancelled.')).toBeVisible();

  await page.goto('/alert-settings');
  await button(page, 'Make my calendar address').click();
  const url = await page.getByTestId('calendar-address').textContent();
  expect((await (await fetch(url)).text()).match(/STATUS:CANCELLED/g)).toHaveLength(3);
  await button(page, 'Replace address').click();
  await button(page.getByRole('dialog'), 'Replace address').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});
