import { appKeptOffline, addStop, createTrip, expect, inDays, test, text } from './support/fixtures.js';
import { mapPins } from './support/itinerary.js';

const HELSINKI = {
  title: 'Helsinki',
  cityId: '658225',
  destinationCity: 'Helsinki',
  startDate: inDays(10),
  endDate: inDays(11),
};
const KAMP = { title: 'Hotel Kämp', type: 'lodging', lat: 60.168, lng: 24.947 };
const CATHEDRAL = { title: 'Cathedral', type: 'activity', lat: 60.1704, lng: 24.9522 };
const PANTHEON = { lat: 41.8986, lng: 12.4769 };
// From domain/geo/palette.js.
const [BUILDING, WATER] = ['227,218,201', '183,217,227'];

const mapOf = (page) => page.locator('iframe:visible').contentFrame();
const pin = (page, name) => mapOf(page).getByRole('button', { name, exact: true });
const openMap = (page) => page.getByRole('tab', { name: 'Map' }).click();

const pixelsOf = (page, color, within = '#map') =>
  mapOf(page)
    .locator(`${within} canvas`)
    .evaluateAll((canvases, wanted) => {
      let count = 0;
      for (const canvas of canvases.filter(({ width }) => width > 0)) {
        const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        for (let i = 0; i < data.length; i += 4) if (`${data[i]},${data[i + 1]},${data[i + 2]}` === wanted) count++;
      }
      return count;
    }, color);

async function tripWith(owner, fields, stops) {
  const trip = await createTrip(owner, fields);
  for (const stop of stops) await addStop(owner, trip, 0, stop);
  return trip;
}

async function restartOffline(page) {
  await appKeptOffline(page);
  await page.context().setOffline(true);
  await page.reload();
}

test('a title with quotes and tags shows as typed, and a map with no streets says so', async ({ phone, account }) => {
  const owner = await account();
  const title = 'Mo\'s "GF" <b>Deli</b>';
  const trip = await tripWith(owner, {}, [{ title, note: 'First line\nSecond line', ...PANTHEON }]);
  const page = await phone(owner, `/trips/${trip.id}`);
  await openMap(page);

  await pin(page, `1. ${title}`).click();
  await expect(mapOf(page).getByText(title, { exact: true })).toBeVisible();
  await expect(page.getByTestId('pin-card')).toContainText(title);
  await expect(mapOf(page).getByText('No street map for this area')).toBeVisible();
  await expect(mapOf(page).getByText(/© OpenStreetMap contributors/)).toBeVisible();
});

test('with no streets, rings measure from the chosen stop, and a small map shows the coast', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await tripWith(owner, {}, [
    { title: 'Pantheon', ...PANTHEON },
    { title: 'Colosseum', lat: 41.8902, lng: 12.4922 },
  ]);
  const page = await phone(owner, `/trips/${trip.id}`, { viewport: { width: 1280, height: 800 } });
  await expect.poll(() => pixelsOf(page, WATER, '#locator')).toBeGreaterThan(1000);
  await expect(mapOf(page).locator('.ring-size')).toHaveText(['250 m', '500 m', '750 m', '1 km']);

  const middleOf = async (locator) => locator.boundingBox().then((box) => box.x + box.width / 2);
  const offCentre = async (name) =>
    Math.abs((await middleOf(mapOf(page).locator('.ring').first())) - (await middleOf(pin(page, name))));
  await expect.poll(() => offCentre('1. Pantheon')).toBeLessThan(3);
  await pin(page, '2. Colosseum').click();
  await expect.poll(() => offCentre('2. Colosseum')).toBeLessThan(3);
});

test('a lone pin with no streets is shown among the towns around it', async ({ phone, account }) => {
  const owner = await account();
  const trip = await tripWith(owner, {}, [{ title: 'Pantheon', ...PANTHEON }]);
  const page = await phone(owner, `/trips/${trip.id}`);
  await openMap(page);
  await expect(mapOf(page).locator('.leaflet-control-scale')).toHaveText('3 km');
});

test('stops at one address can each be tapped, or reached by keyboard', async ({ phone, account }) => {
  const owner = await account();
  const titles = ['Breakfast', 'Lunch', 'Coffee', 'Dinner'];
  const trip = await tripWith(
    owner,
    {},
    titles.map((title) => ({ title, ...PANTHEON })),
  );
  const page = await phone(owner, `/trips/${trip.id}`);
  await openMap(page);

  for (const [i, title] of titles.entries()) {
    await pin(page, `${i + 1}. ${title}`).click();
    await expect(page.getByTestId('pin-card')).toContainText(title);
  }
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('pin-card')).toContainText('Coffee');
  await expect(pin(page, '3. Coffee')).toHaveAttribute('aria-pressed', 'true');
});

test('many stops are grouped, and a group opens into its pins', async ({ phone, account }) => {
  const owner = await account();
  const row = Array.from({ length: 35 }, (_, i) => ({ title: `Stop ${i}`, lat: 41.9 + i * 0.001, lng: 12.48 }));
  const trip = await tripWith(owner, {}, [...row, { title: 'Florence', lat: 43.77, lng: 11.25 }]);
  const page = await phone(owner, `/trips/${trip.id}`);
  await openMap(page);

  await expect(pin(page, '36. Florence')).toBeVisible();
  await pin(page, '35 pins here. Zoom in').click();
  await expect(pin(page, '35 pins here. Zoom in')).toHaveCount(0);
  await expect(
    mapOf(page)
      .getByRole('button', { name: /pins here/ })
      .first(),
  ).toBeVisible();
});

test('the Helsinki trip’s street map works offline, though it was never opened online', async ({ phone, account }) => {
  const owner = await account();
  const trip = await tripWith(owner, HELSINKI, [KAMP, CATHEDRAL]);
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(text(page, 'Ready offline, with street map')).toBeVisible({ timeout: 45_000 });

  await restartOffline(page);
  await expect(text(page, 'Ready offline, with street map')).toBeVisible();
  await openMap(page);
  await expect(mapPins(page)).toHaveCount(2);
  await expect.poll(() => pixelsOf(page, BUILDING)).toBeGreaterThan(30_000);
  await expect(mapOf(page).locator('.ring')).toHaveCount(0);
  await expect(mapOf(page).getByRole('status')).toBeEmpty();
});

test('offline, a place with no saved tiles still has its coast, and sharpens when the signal is back', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const pastTrip = { ...HELSINKI, startDate: inDays(-9), endDate: inDays(-8) };
  const trip = await tripWith(owner, pastTrip, [KAMP, { title: 'Suomenlinna', lat: 60.1454, lng: 24.9881 }]);
  const upcoming = await createTrip(owner);
  // The Trips list is not opened, since drawing the past trip's cover would save some of its tiles.
  const page = await phone(owner, `/trips/${upcoming.id}`);
  await expect(text(page, 'Ready offline. No street map for this area.')).toBeVisible({ timeout: 45_000 });
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, 'Suomenlinna')).toBeVisible();

  await restartOffline(page);
  await openMap(page);
  await expect(mapOf(page).getByText('No street map saved for this area')).toBeVisible();
  await expect.poll(() => pixelsOf(page, WATER)).toBeGreaterThan(10_000);

  await page.context().setOffline(false);
  await expect(mapOf(page).getByRole('status')).toBeEmpty({ timeout: 30_000 });
});
