import { distanceM } from '../domain/geo/points.js';
import { addStop, button, createTrip, expect, field, inDays, test, text } from './support/fixtures.js';

const SEARCH = 'Search places and addresses';
const HOTEL_LINK =
  'https://www.google.com/maps/place/Hotel+Granvia+Kyoto/@35.0116,135.7681,14z/data=!4m9!3m8!1s0x600108ae918b02ef:0xb61a446e74a21c08!5m2!4m1!1i2!8m2!3d34.9858!4d135.7601!16s%2Fg%2F1tdx3k5v?entry=ttu&g_ep=EgoyMDI1MDEwOC4wIKXMDSoASAFQAw%3D%3D';
const SHORT_LINK = 'https://maps.app.goo.gl/AbC123';
const KAMP = { lat: 60.168, lng: 24.9473 };

const stopsOf = async (owner, tripId) => (await owner.get(`/trips/${tripId}`)).stops;
const firstStopOf = async (owner, trip) => (await stopsOf(owner, trip.id))[0];

test('with nothing set up, Kyoto is planned with its sights, its airport and a hotel from a link', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const page = await phone(owner);
  await button(page, 'Plan a trip').click();
  await field(page, 'Destination').fill('Kyoto');
  await button(page, /^Kyoto, .*Japan/)
    .first()
    .click();
  await field(page, 'First day').fill(inDays(40));
  await field(page, 'Last day').fill(inDays(42));
  await button(page, 'Create trip').click();
  await button(page, 'Add stop to day 1').click();

  await expect(text(page, /You can paste a map link/)).toBeVisible();
  await page.getByRole('tab', { name: 'See' }).click();
  await expect(text(page, /within 1 km/).first()).toBeVisible();
  await button(page, 'Add Fushimi Inari Taisha').click();
  const searches = { 金閣寺: 'Kinkaku-ji', KIX: 'Kansai International Airport', [HOTEL_LINK]: 'Hotel Granvia Kyoto' };
  for (const [typed, name] of Object.entries(searches)) {
    await field(page, SEARCH).fill(typed);
    await button(page, `Add ${name}`).click();
    await expect(button(page, `Remove ${name} from this day`)).toBeVisible();
  }
  await button(page, 'Clear the search').click();
  await expect(field(page, SEARCH)).toHaveValue('');

  const expected = {
    'Fushimi Inari Taisha': { lat: 34.9672, lng: 135.7728, withinM: 250 },
    'Kinkaku-ji': { lat: 35.0395, lng: 135.7285, withinM: 250 },
    'Kansai International Airport': { lat: 34.4306, lng: 135.2303, withinM: 2000 },
    'Hotel Granvia Kyoto': { lat: 34.9858, lng: 135.7601, withinM: 1 },
  };
  const [{ id }] = (await owner.get('/trips')).items;
  await expect.poll(async () => (await stopsOf(owner, id)).map(({ title }) => title)).toEqual(Object.keys(expected));
  const stops = await stopsOf(owner, id);
  for (const stop of stops) expect(distanceM(stop, expected[stop.title])).toBeLessThan(expected[stop.title].withinM);
  expect(stops.at(-1)).toMatchObject({ type: 'lodging', link: HOTEL_LINK });
});

test('where there is no data it says so, and a short link or unknown address is kept', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { destinationCity: 'Bora Bora', cityId: undefined });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Add stop to day 1').click();
  await expect(text(page, 'We have no data near Bora Bora')).toBeVisible();
  await expect(button(page, 'Search your maps app')).toBeVisible();

  await field(page, SEARCH).fill(SHORT_LINK);
  await expect(text(page, /This link holds no position/)).toBeVisible();
  await button(page, 'Add Place from a link').click();
  await field(page, SEARCH).fill('Chez Nono, 12 Route de Matira');
  await button(page, 'Add Chez Nono').click();
  await expect
    .poll(() => stopsOf(owner, trip.id))
    .toMatchObject([
      { link: SHORT_LINK, lat: null },
      { title: 'Chez Nono', address: 'Chez Nono, 12 Route de Matira', lat: null },
    ]);
});

test('changing Where keeps the pin, the type and a name that the user wrote', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { destinationCity: 'Helsinki', cityId: '658225' });
  const [kamp] = (await owner.get('/search', { q: 'Hotel Kämp', near: `${KAMP.lat},${KAMP.lng}` })).items;
  const stop = await addStop(owner, trip, 0, { title: kamp.name, type: 'lodging', lat: kamp.lat, lng: kamp.lng });
  const page = await phone(owner);
  async function edit(where, pick, expected, before) {
    await page.goto(`/trips/${trip.id}/stop?stopId=${stop.id}`);
    await before?.();
    await button(page, 'Change').click();
    await field(page, SEARCH).fill(where);
    if (pick) await button(page, pick).first().click();
    await button(page, 'Save').click();
    await expect.poll(() => firstStopOf(owner, trip)).toMatchObject(expected);
  }

  await edit('Back door, Kluuvikatu 999', null, { address: 'Back door, Kluuvikatu 999', lat: kamp.lat });
  await edit('Hotelli Torni', /Hotelli Torni/, { title: 'Hotelli Torni' });
  await edit('10.5, 20.5', /^10\.5/, { title: 'Supper', type: 'restaurant', lat: 10.5 }, async () => {
    await field(page, 'Name').fill('Supper');
    await page.getByRole('radio', { name: 'Restaurant' }).click();
  });
  await edit('Hotel Kämp', /Hotel Kämp/, { title: 'Supper', lat: kamp.lat });
});
