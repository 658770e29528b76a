import { addStop, button, createTrip, expect, inDays, test, text, titlesByDay } from './support/fixtures.js';
import { expectItinerary, stopRow } from './support/itinerary.js';
import { goOffline } from './support/sharing.js';

const TALL = { viewport: { width: 390, height: 1300 } };
const ROUTED = /^\d+ min drive · \d/;
const UNAVAILABLE = /^\d+\.\d km in a straight line · route unavailable$/;

const KAMP = { title: 'Hotel Kämp', type: 'lodging', lat: 60.1681, lng: 24.9473 };
const KIASMA = { title: 'Kiasma', type: 'activity', lat: 60.172, lng: 24.937 };
const MARKET = { title: 'Market Square', type: 'activity', lat: 60.167, lng: 24.951 };
const STATION = { title: 'Central Station', type: 'other', lat: 60.1705, lng: 24.9405 };
const SENATE = { title: 'Senate Square', type: 'activity', lat: 60.169, lng: 24.9523 };

async function helsinkiTrip(owner, stops = []) {
  const dates = { startDate: inDays(10), endDate: inDays(10) };
  const trip = await createTrip(owner, { title: 'Helsinki', cityId: '658225', destinationCity: 'Helsinki', ...dates });
  for (const stop of stops) await addStop(owner, trip, 0, stop);
  return trip;
}

const mapLine = (page, selector) => page.locator('iframe:visible').contentFrame().locator(selector);

test('on a first run, a Helsinki trip finds a hotel and an address and draws the drive between them', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await helsinkiTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Add stop to day 1').click();
  const search = page.getByRole('textbox').filter({ visible: true });
  await search.fill('hotel kamp');
  await button(page, 'Add Hotel Kämp').click();
  await search.fill('2 kaivokatu');
  await button(page, 'Add Kaivokatu 2').click();
  await button(page, 'Done').click();

  await expect(text(page, ROUTED)).toBeVisible();
  await expect(text(page, /2 stops · \d+ min driving/)).toBeVisible();
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops.map(({ type }) => type))
    .toEqual(['lodging', 'other']);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(mapLine(page, 'path.route:not(.dashed)')).toHaveAttribute('d', /(L[^L]+){4}/);
});

test('acceptance 11: legs show routed times, then the straight line when routing is unreachable', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await helsinkiTrip(owner, [KAMP, KIASMA, MARKET]);
  const page = await phone(owner, '/api/health', TALL);
  const batches = [];
  page.on('request', (request) => request.url().endsWith('/api/routes') && batches.push(request.postDataJSON()));
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, ROUTED)).toHaveCount(2);
  await expect(text(page, /min walk$/)).toHaveCount(2);
  expect(batches.map(({ mode, pairs }) => `${pairs.length} ${mode}`)).toEqual(['2 drive', '2 walk']);

  await page.route('**/api/routes', (route) => route.abort());
  await addStop(owner, trip, 0, STATION);
  await page.reload();
  await expect(text(page, UNAVAILABLE)).toHaveCount(1);
  await expect(text(page, ROUTED)).toHaveCount(2);
  await expect(text(page, /at least \d+ min driving/)).toBeVisible();

  await page.unroute('**/api/routes');
  await page.reload();
  await expect(text(page, ROUTED)).toHaveCount(3);
});

test('an upcoming trip that was never opened has its drive times with no signal', async ({ phone, account }) => {
  const owner = await account();
  await helsinkiTrip(owner, [KAMP, KIASMA]);
  const page = await phone(owner);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes(':cache:legs:')));
  await goOffline(page);
  await page.reload();
  await button(page, /Helsinki/).click();
  await expect(text(page, ROUTED)).toBeVisible();
});

test('a slow router holds up nothing, and a leg beyond every region gets no time', async ({ phone, account }) => {
  const owner = await account();
  const trip = await helsinkiTrip(owner, [
    { title: 'Station', lat: 60.171, lng: 24.9414 },
    KAMP,
    { title: 'Porvoo', lat: 60.3932, lng: 25.665 },
  ]);
  const page = await phone(owner, '/api/health', TALL);
  const held = [];
  await page.route('**/api/routes', (route) => held.push(route));
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, /^46\.\d km in a straight line$/)).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(text(page, UNAVAILABLE)).toBeVisible();
  await expect(text(page, 'lie beyond the street map')).toBeVisible();
});

test('“Shorten this day” keeps a timed stop in place, shows the saving and can be undone', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const stops = [
    KAMP,
    KIASMA,
    MARKET,
    STATION,
    SENATE,
    { ...KIASMA, title: 'Dinner', type: 'restaurant', time: '19:00' },
  ];
  const before = stops.map(({ title }) => title);
  const trip = await helsinkiTrip(owner, stops);
  const page = await phone(owner, `/trips/${trip.id}`, TALL);
  await button(page, /^Shorten this day/).click();
  await expect(text(page, /^Saves \d+ min of driving$/)).toBeVisible();
  const proposed = (await page.getByTestId('proposed-stop').allTextContents()).map((row) =>
    before.find((title) => row.includes(title)),
  );
  expect([proposed[0], proposed.at(-1)]).toEqual(['Hotel Kämp', 'Dinner']);
  expect(proposed).not.toEqual(before);

  await button(page, 'Use this order').click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([proposed]);
  // Looking at a stop before deciding must not cost the Undo.
  await stopRow(page, proposed[0]).getByRole('button').first().click();
  await button(page.getByRole('dialog'), 'Undo').click();
  await button(page, 'Close').click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([before]);
  await expectItinerary(page, before);
});

test('a trip on foot totals, shortens and gives directions by walking, in the reader’s units', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await helsinkiTrip(owner, [KAMP, KIASMA, MARKET, STATION, SENATE, { ...KIASMA, title: 'Concert' }]);
  const page = await phone(owner, `/trips/${trip.id}`, { ...TALL, locale: 'en-US' });
  await expect(text(page, /^\d+ min drive · [\d.]+ mi · \d+ min walk$/)).toHaveCount(5);

  await button(page, 'Trip menu').click();
  await page.getByRole('radio', { name: 'Mostly on foot' }).click();
  await button(page, 'Close').click();
  await expect(text(page, /6 stops · .+ min walking, [\d.]+ mi/)).toBeVisible();
  await expect.poll(async () => (await owner.get(`/trips/${trip.id}`)).travelMode).toBe('walk');
  await button(page, /^Shorten this day/).click();
  await expect(text(page, /^Saves \d+ min of walking$/)).toBeVisible();
  await button(page, 'Close').click();

  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(page, /^Directions, /).click();
  await expect(button(page, /^Hotel Kämp to Senate Square/)).toContainText('with 3 stops on the way');
  await button(page, /^Senate Square to Concert/).click();
  expect(await page.evaluate(() => window.opened)).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=60.169,24.9523&destination=60.172,24.937&travelmode=walking',
  );

  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, /^\d+ min walk · [\d.]+ k?m · \d+ min drive$/)).toHaveCount(5);
});
