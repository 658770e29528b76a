import { button, createTrip, expect, field, test, text } from './support/fixtures.js';

const [FLORENCE, VENICE] = ['3176959', '3164603'];

async function pickCity(page, label, name) {
  await field(page, label).fill(name);
  await button(page, new RegExp(`^${name}, .*Italy`))
    .first()
    .click();
}

const namedCities = async (owner, { id }) =>
  (await owner.get(`/trips/${id}`)).days.map(({ city }) => city?.name ?? '-').join(' ');

test('a trip is entered as cities and nights, and saved with no connection', async ({ phone, account }) => {
  const owner = await account();
  const page = await phone(owner, '/trip-editor');
  await pickCity(page, 'Destination', 'Rome');
  await button(page, 'Add a city').click();
  await pickCity(page, 'City 2', 'Florence');
  await button(page, 'Add a city').click();
  await field(page, 'First day').fill('2030-06-01');
  await button(page, 'Create trip').click();
  await expect(text(page, 'Pick this city from the suggestions, or remove it.')).toBeVisible();
  await pickCity(page, 'City 3', 'Venice');
  for (const name of ['Rome', 'Rome', 'Rome', 'Florence', 'Florence', 'Venice'])
    await button(page, `One night more in ${name}`).click();
  await expect(field(page, 'Last day')).toHaveValue('2030-06-10');
  await expect(field(page, 'Title')).toHaveValue('Rome to Venice, 10 days');

  await page.route('**/api/**', (request) => request.abort());
  await button(page, 'Create trip').click();
  await expect(text(page, 'Day 1 · Rome')).toBeVisible();
  await page.unrouteAll();
  await page.goto('/');
  await expect(text(page, /^Rome → Florence → Venice/)).toBeVisible();
  await expect.poll(async () => (await owner.get('/trips')).items).toHaveLength(1);
  expect(await namedCities(owner, (await owner.get('/trips')).items[0])).toBe('- - - - Florence - - Venice - -');
});

test('cities are changed later, and suggestions follow the day', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { endDate: '2030-06-05', dayCityIds: [null, null, null, FLORENCE, VENICE] });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'More for day 2').click();
  await button(page, 'Change city').click();
  await pickCity(page, 'City', 'Tivoli');
  await page.getByRole('switch', { name: 'Only this day' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Day 2 · Rome → Tivoli')).toBeVisible();
  await expect.poll(() => namedCities(owner, trip)).toBe('- Tivoli Rome Florence Venice');

  await page.goto(`/trip-editor?tripId=${trip.id}`);
  await button(page, 'Remove Tivoli').click();
  await button(page, 'One night more in Venice').click();
  await button(page, 'Save').click();
  await expect.poll(() => namedCities(owner, trip)).toBe('- - - Florence Venice -');

  await page.goto(`/trips/${trip.id}/add?dayId=${trip.days[3].id}`);
  await expect(text(page, /near Florence/i)).toBeVisible();
});
