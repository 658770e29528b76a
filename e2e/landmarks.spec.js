import { addStop, button, createTrip, expect, field, test } from './support/fixtures.js';
import { mapPins } from './support/itinerary.js';

const onMap = (page, name) => page.locator('iframe:visible').contentFrame().getByRole('button', { name, exact: true });
const PANTHEON = { type: 'activity', title: 'Pantheon', lat: 41.8986, lng: 12.4769 };

test('with no streets, a sight on the trip’s map is added to the day in two taps', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('radio', { name: 'Day 2' }).click();
  await onMap(page, 'Colosseum').click();
  await expect(page.getByTestId('landmark-card')).toContainText(/Add to day 2.*listed GF places within 1 km/);
  await button(page, 'Add Colosseum').click();

  await expect(page.getByTestId('pin-card')).toContainText('Colosseum');
  await expect(onMap(page, 'Colosseum')).toHaveCount(0);
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops)
    .toMatchObject([{ title: 'Colosseum', dayId: trip.days[1].id, lat: expect.closeTo(41.89, 2) }]);
});

test('a sight on the pin map names the pin, and the poster shows sights among the stops', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}/stop?pin=yes`);
  const sight = page.locator('iframe:visible').contentFrame().locator('.landmark').first();
  const name = await sight.textContent();
  await sight.click();
  await expect(field(page, 'Name')).toHaveValue(name);

  await addStop(owner, trip, 0, PANTHEON);
  await addStop(owner, trip, 0, { ...PANTHEON, title: 'Picnic', lat: 41.88, lng: 12.5 });
  const poster = await phone(owner, `/trips/${trip.id}/poster`);
  await expect(poster.locator('svg text', { hasText: 'Colosseum' }).first()).toBeVisible();
});

test('a stop added from the Map tab, outside the view, comes into view', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, PANTHEON);
  const page = await phone(owner, `/trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Map' }).click();
  await mapPins(page).click();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -200);
  await button(page, 'Add stop').click();
  await page.getByRole('textbox').filter({ visible: true }).fill('FCO');
  await button(page, /^Add .*Fiumicino/)
    .first()
    .click();
  await button(page, 'Done').click();
  await expect(mapPins(page).filter({ hasText: 'Fiumicino' })).toBeInViewport();
});
