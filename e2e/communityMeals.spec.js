import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { addStop, button, createTrip, expect, field, inDays, test, text } from './support/fixtures.js';

const MONDAY = '2031-03-03';
const TUESDAY = '2031-03-04';

// One worker's tests share a server, so each plans in a city, and adds places on a stretch of map, that no other uses.
const OSLO = { cityId: '3143244', destinationCity: 'Oslo' };
const PORTO = { cityId: '2735943', destinationCity: 'Porto' };
const venue = (author, name, lat, gfLevel = 'dedicated') => addPlace(author, { name, lat, lng: -110, gfLevel });

/** A one-day trip with lunch at each of these places. */
async function planMeals(owner, places, { date = TUESDAY, ...fields } = {}) {
  const trip = await createTrip(owner, { startDate: date, endDate: date, ...fields });
  for (const place of places) await addStop(owner, trip, 0, { ...stopFieldsFromPlace(place), time: '13:00' });
  return trip;
}

async function pictures(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: test.info().outputPath(`${name}-${colorScheme}.png`), animations: 'disabled' });
  }
}

/** A listed place in Paris that is open for lunch on a Tuesday and closed on a Monday. */
async function closedOnMondays(user) {
  const { items } = await user.get('/places', {
    near: '48.8644,2.3411',
    radiusKm: 3,
    type: 'restaurant',
    limit: 100,
  });
  return items.find(({ openingHours }) => /^Tu-S[au] 1[0-2]:\d\d-(1[4-9]|2)[^M]*$/.test(openingHours));
}

test('a copy points out a closed day, a withdrawn claim and a venue under review', async ({ account, phone }) => {
  const [owner, author, reader] = [await account('Olivia', { plus: true }), await account(), await account()];
  const closed = await closedOnMondays(owner);
  const [forno, osteria, bakery] = [
    await venue(author, 'Forno', -40),
    await venue(author, 'Osteria', -40.01),
    await venue(author, 'Bakery', -40.02),
  ];
  const trip = await planMeals(owner, [closed, forno, osteria, bakery]);
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  await author.patch(`/places/${forno.id}`, { gfLevel: 'unknown' });
  for (let i = 0; i < 3; i += 1) await report(await account(), { targetType: 'place', targetId: osteria.id });

  const page = await phone(reader, `/community/${id}`);
  await button(page, 'Copy to my trips').click();
  await field(page, 'First day').fill(MONDAY);
  await button(page, 'Copy trip').click();
  const check = page.getByTestId('copy-check');
  await expect(check).toContainText('3 copied stops need a look');
  await expect(check.getByRole('button')).toHaveText([
    /Mon.*Listed as closed/,
    /^Forno.*listing has been withdrawn$/,
    /^Osteria.*under review$/,
    'Hide this list',
  ]);
  await pictures(page, 'copy');

  const [copy] = (await reader.get('/trips')).items;
  await reader.patch(`/trips/${copy.id}`, { startDate: TUESDAY, endDate: TUESDAY, confirm: true });
  await expect(check).toContainText('2 copied stops need a look', { timeout: 15_000 });
  await button(check, /^Forno/).click();
  await expect(page.getByRole('dialog')).toContainText('Not listed as gluten-free');
  await button(page, 'Close').click();
  await button(check, 'Hide this list').click();
  await expect(check).toHaveCount(0);
});

test('an author shows how a meal went, and switching it off needs no update', async ({ account, phone }) => {
  const owner = await account('Olivia', { plus: true });
  const [place, date] = [await venue(await account(), 'Forno', -41), inDays(-40)];
  const trip = await planMeals(owner, [place], { date });
  await owner.put(`/places/${place.id}/visit-report`, { visitedOn: date, outcome: 'fine', separateFryer: true });
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  const outcome = (page) => text(page, 'The author ate here and felt fine');

  const page = await phone(owner, `/trips/${trip.id}/publish`);
  const choice = page.getByRole('switch', { name: 'Show how your meals went' });
  await expect(text(page, /^From your 1 visit report/)).toBeVisible();
  await expect(text(page, /^This links those reports to this trip/)).toBeVisible();
  await expect(outcome(page)).toHaveCount(0);
  await choice.click();
  await expect(outcome(page)).toBeVisible();
  await pictures(page, 'choice');
  expect((await owner.get(`/community/trips/${id}`)).mealReports).toEqual({});
  await button(page, 'Update published trip').click();
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();

  const visitor = await phone(null, `/community/${id}`);
  await outcome(visitor).scrollIntoViewIfNeeded();
  await pictures(visitor, 'public');
  await choice.click();
  await expect(text(page, 'Your reports no longer show on the published trip.')).toBeVisible();
  await expect(choice).not.toBeChecked();
  await visitor.reload();
  await expect(visitor.getByTestId('public-stop')).toHaveText([/Forno/]);
  await expect(outcome(visitor)).toHaveCount(0);
});

test('a new trip leads to its cities’ trips, to sort, filter, save and pick ideas from', async ({ account, phone }) => {
  const [owner, reader] = [await account('Olivia', { plus: true }), await account()];
  const publish = async (title, places) => {
    const trip = await planMeals(owner, places, { title, ...OSLO });
    await owner.post(`/trips/${trip.id}/publish`);
    return trip;
  };
  const strict = await publish('Strict fjords', [await venue(owner, 'Bakeri', -42)]);
  // A submission counts once a second account has confirmed it.
  await venue(reader, 'Bakeri', -42);
  await publish('Easy fjords', [await venue(owner, 'Kafe', -42.01, 'options')]);
  const own = await createTrip(reader, { ...PORTO, dayCityIds: [null, OSLO.cityId, null] });

  const page = await phone(reader, `/trips/${own.id}`);
  await expect(button(page, /^Community trips: /)).toHaveText([/Oslo.*Easy fjords/]);
  await pictures(page, 'offer');
  await button(page, /^Community trips: Oslo/).click();
  const cards = button(page, /fjords.* 1 stop/);
  await expect(cards).toHaveText([/Easy/, /Strict/]);
  await page.getByRole('radio', { name: 'Meals covered' }).click();
  await expect(cards).toHaveText([/Strict.*1 of 3 meals/, /Easy/]);
  await pictures(page, 'feed');
  await button(page, /^Filters/).click();
  await page.getByRole('switch', { name: 'Dedicated kitchens only' }).click();
  await pictures(page, 'filters');
  await button(page, 'Show trips').click();
  await expect(cards).toHaveText([/Strict/]);

  await cards.click();
  await button(page, 'Keep this trip for later').dblclick();
  await expect(button(page, 'Remove from saved trips')).toBeVisible();
  await button(page, /Bakeri/).click();
  await button(page.getByRole('dialog'), 'Add to a trip').click();
  await button(page, /^Ideas/).click();
  await expect.poll(async () => (await reader.get(`/trips/${own.id}`)).ideas).toMatchObject([{ title: 'Bakeri' }]);

  await page.goto('/saved-trips');
  await expect(cards).toHaveText([/Strict/]);
  await pictures(page, 'saved');
  await button(page, 'Remove from saved trips: Strict fjords').click();
  await expect(text(page, 'No saved trips yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(cards).toHaveText([/Strict/]);
  await owner.delete(`/trips/${strict.id}/publish`);
  await page.reload();
  await expect(text(page, 'This trip is not available')).toBeVisible();
  await expect(cards).toHaveCount(0);
  await button(page, 'Remove from saved trips').click();
  await expect(text(page, 'No saved trips yet')).toBeVisible();
});

test('Publish keeps a typed summary when the trip is deleted elsewhere', async ({ account, phone }) => {
  const owner = await account('Olivia', { plus: true });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0);
  const page = await phone(owner, `/trips/${trip.id}/publish`);
  await field(page, 'Summary').fill('Three days of oat bread');
  await owner.delete(`/trips/${trip.id}`);
  await expect(text(page, /What you typed stays here to copy/)).toBeVisible({ timeout: 15_000 });
  await expect(field(page, 'Summary')).toHaveValue('Three days of oat bread');
});
