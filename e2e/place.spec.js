import { addPlace } from '../backend/test/support/places.js';
import { addStop, button, createTrip, expect, inDays, test, text, titlesByDay } from './support/fixtures.js';

const upcoming = { startDate: inDays(3), endDate: inDays(5) };
const FAR_AWAY = { lat: -45.87, lng: 170.5 };

test('a place shows every field, its claim’s source and the notice, and goes into a trip', async ({
  account,
  phone,
}) => {
  const user = await account();
  const trip = await createTrip(user, upcoming);
  const { items } = await user.get('/places', { near: '41.8986,12.4769', gfLevel: 'options' });
  const place = items.find((item) => item.phone && item.website && item.openingHours && item.address);

  const page = await phone(user, `/places/${place.id}`);
  await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
  for (const words of [
    'Listed with GF options',
    'From OpenStreetMap contributors, as of 1 Nov 2026',
    'Always confirm gluten safety with the venue',
    place.address,
    place.phone,
    place.openingHours.split(';')[0],
  ])
    await expect(text(page, words)).toBeVisible();

  await page.evaluate(() => (window.open = (link) => (window.opened = link)));
  await button(page, /^Website/).click();
  expect(await page.evaluate(() => window.opened)).toBe(new URL(place.website).href);

  await button(page, `Save ${place.name}`).click();
  await expect.poll(async () => (await user.get('/saved-places')).items.length).toBe(1);
  await button(page, 'Add to trip').click();
  await button(page, /^Day 2/).click();
  await expect(text(page, 'In your trips')).toBeVisible();
  await expect.poll(() => titlesByDay(user, trip)).toEqual([[], [place.name], []]);
});

test('offline, a trip’s place opens and Mark visited asks which stop, then syncs', async ({ account, phone }) => {
  const user = await account();
  const place = await addPlace(user, { name: 'Mo\'s "GF" <b>Deli</b>', gfLevel: 'dedicated', ...FAR_AWAY });
  const trip = await createTrip(user, upcoming);
  for (const dayIndex of [0, 2]) await addStop(user, trip, dayIndex, { placeId: place.id });

  const page = await phone(user, `/places/${place.id}`);
  await expect(text(page, 'In your trips')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
  await expect(text(page, 'Listed as dedicated GF kitchen')).toBeVisible();

  await button(page, 'Mark visited').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Day 3/ })
    .click();
  await button(page, 'Skip').click();
  await expect(text(page, /^Day 3 .* Visited$/)).toBeVisible();

  await page.unrouteAll();
  const visited = async () => (await user.get(`/trips/${trip.id}`)).stops.map((stop) => stop.visited);
  await expect.poll(visited).toEqual([false, true]);
});
