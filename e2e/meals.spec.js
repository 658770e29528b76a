import { hoursState } from '../domain/places/openingHours.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { appKeptOffline, addStop, button, createTrip, expect, test, text } from './support/fixtures.js';

const PANTHEON = { lat: 41.8986, lng: 12.4769 };

const LISTED = '(Dedicated GF|GF options)';

const sheet = (page) => page.getByRole('dialog');
const meal = (page, name, day, state = '') => button(page, new RegExp(`^${name} on .*, ${day} Jun: ${state}`));
const openStop = (page, title) => text(page, title, { exact: true }).last().click();

async function planLunch(owner, trip, time = '13:00') {
  const query = { from: `${PANTHEON.lat},${PANTHEON.lng}`, date: trip.startDate, time: '13:00' };
  const { items } = await owner.get('/meal-suggestions', query);
  const { place } = items.find((item) => item.hoursState === 'open' && item.place.phone);
  return addStop(owner, trip, 0, { ...stopFieldsFromPlace(place), time });
}

test('three days in Rome get lunch and dinner in two taps a meal, none listed as closed', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}`);
  for (const day of [1, 2, 3]) {
    for (const name of ['Lunch', 'Dinner']) {
      await meal(page, name, day, 'Not planned').click();
      await button(sheet(page), /^Add /).first().click();
      await expect(meal(page, name, day, LISTED)).toBeVisible();
    }
  }
  await meal(page, 'Breakfast', 1).click();
  await page.getByRole('switch', { name: 'Self-catered' }).click();
  await expect.poll(async () => (await owner.get('/trips')).items[0].meals.planned).toBe(7);

  const [{ days, stops }, { hours }] = [
    await owner.get(`/trips/${trip.id}`),
    await owner.get(`/trips/${trip.id}/dining`),
  ];
  expect(stops.map((stop) => stop.meal)).toEqual(['lunch', 'dinner', 'lunch', 'dinner', 'lunch', 'dinner']);
  for (const { placeId, dayId, time } of stops)
    expect(hoursState(hours[placeId], days.find(({ id }) => id === dayId).date, time)).not.toBe('closed');
  await page.goto('/');
  await expect(text(page, '7 of 9 meals planned')).toBeVisible();
});

test('a stop at a closed hour is flagged, and its check stays with it through Swap and Undo', async ({
  account,
  phone,
}) => {
  const owner = await account('Ada');
  const trip = await createTrip(owner);
  const stop = await planLunch(owner, trip, '05:00');
  await owner.patch(`/stops/${stop.id}`, { note: 'Own fryer', notePrivate: false });
  const stopNow = async () => (await owner.get(`/trips/${trip.id}`)).stops[0];
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(text(page, 'Listed as closed at 05:00')).toBeVisible();
  await meal(page, 'Breakfast', 1, 'Closed then').click();
  await expect(sheet(page).getByText('Listed as closed at 05:00', { exact: true })).toBeVisible();
  await button(page, 'Close').click();

  await openStop(page, stop.title);
  await expect(button(page, `Call ${stop.title}`)).toBeVisible();
  await page.getByRole('switch', { name: 'Checked with the venue' }).click();
  await expect(text(page, /^By Ada on/)).toBeVisible();
  await expect.poll(stopNow).toMatchObject({ checkedBy: owner.id });
  await owner.patch(`/stops/${stop.id}`, { visited: true });

  await button(page, /^Swap for/)
    .first()
    .click();
  await expect.poll(async () => (await stopNow()).placeId).not.toBe(stop.placeId);
  expect((await owner.get(`/trips/${trip.id}`)).stops).toMatchObject([
    { time: '05:00', checkedBy: null, visited: false, note: `About ${stop.title}: Own fryer`, notePrivate: true },
  ]);

  await button(page, 'Undo').click();
  await expect.poll(stopNow).toMatchObject({ id: stop.id, checkedBy: owner.id, visited: true, note: 'Own fryer' });
});

test('a stop that is renamed says whose listing it shows, and can drop it', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const stop = await planLunch(owner, trip);
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(text(page, stop.title, { exact: true })).toBeVisible();
  await expect(text(page, 'Listing for')).toBeHidden();
  await owner.patch(`/stops/${stop.id}`, { title: 'The place next door', venueChecked: true });
  await expect(text(page, `Listing for ${stop.title}`)).toBeVisible();

  await openStop(page, 'The place next door');
  await button(page, 'Edit').click();
  await button(page, 'It’s another venue').click();
  await button(page, 'Save').click();
  await expect(meal(page, 'Lunch', 1, 'No listing')).toBeVisible();
  await expect(text(page, 'Not listed as gluten-free')).toBeVisible();
  await expect(text(page, 'Checked with the venue')).toBeHidden();
});

test('in airplane mode, the meal check, Plan B, groceries and the dining card still open', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const lunch = await planLunch(owner, trip);
  await addStop(owner, trip, 0, { ...PANTHEON, type: 'lodging', title: 'Albergo' });

  // The trip is never opened while online.
  const page = await phone(owner);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('dining:')));
  await appKeptOffline(page);
  await page.context().setOffline(true);
  await page.goto(`/trips/${trip.id}`);

  await meal(page, 'Dinner', 1, 'Not planned').click();
  await button(sheet(page), /^Add /).first().click();
  await expect(meal(page, 'Dinner', 1, LISTED)).toBeVisible();

  await openStop(page, 'Albergo');
  await expect(sheet(page).getByText(/^(Supermarket|Bakery) · /)).toHaveCount(3);
  await button(page, 'Close').click();

  await openStop(page, lunch.title);
  await expect(button(page, /^Swap for/)).toHaveCount(3);
  await button(sheet(page), 'Dining card').click();
  await expect(text(page, 'Ho la celiachia').first()).toBeVisible();
  await expect(text(page, 'I have celiac disease').first()).toBeVisible();
  await expect(text(page, 'Machine-translated').first()).toBeVisible();
});

test('where no place is known, a gap says so and offers to submit one', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, { cityId: '2028462', destinationCity: 'Ulaanbaatar' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await meal(page, 'Lunch', 1).click();
  await expect(text(page, 'We have no data near')).toBeVisible();
  await expect(button(sheet(page), 'Search your maps app')).toBeVisible();
  await expect(button(sheet(page), 'Submit a place')).toBeVisible();
});

test('a trip under way shows the next stop by the destination’s clock', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, { cityId: '1850147', destinationCity: 'Tokyo' });
  await addStop(owner, trip, 0, { title: 'Yesterday’s dinner', time: '19:00' });
  await addStop(owner, trip, 1, { title: 'Early breakfast', time: '07:00' });
  await addStop(owner, trip, 1, { title: 'Rice-flour ramen', time: '12:30' });

  // It is still the evening of 1 June in Los Angeles.
  const page = await phone(owner, '/', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: new Date('2030-06-02T01:00:00Z') });
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, 'Next: Rice-flour ramen')).toBeInViewport();
  await button(page, 'Dining card').click();
  await expect(text(page, '私はセリアック病です').first()).toBeVisible();
});

test('a swapped hotel breakfast leaves the check-out where it was', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const hotel = {
    type: 'lodging',
    title: 'Albergo',
    time: '09:00',
    activity: 'Breakfast and check out',
    note: 'Room 4',
  };
  await addStop(owner, trip, 0, { ...PANTHEON, ...hotel });
  const stopsNow = async () => (await owner.get(`/trips/${trip.id}`)).stops;
  const page = await phone(owner, `/trips/${trip.id}`);
  await meal(page, 'Breakfast', 1, 'No listing').click();
  await button(page, /^Swap for/)
    .first()
    .click();
  await expect.poll(stopsNow).toMatchObject([
    { ...hotel, activity: 'Check out', meal: null },
    { time: '09:00', meal: 'breakfast', activity: '', note: '' },
  ]);
  await button(page, 'Undo').click();
  await expect.poll(stopsNow).toMatchObject([{ ...hotel, meal: 'breakfast' }]);
});

test('a trip’s card counts a stop at a closed time, as its row does, until it is retimed', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const stop = await planLunch(owner, await createTrip(owner), '05:00');
  const page = await phone(owner);
  await expect(text(page, '1 stop needs a look')).toBeVisible();
  await owner.patch(`/stops/${stop.id}`, { time: '13:00' });
  await page.reload();
  await expect(text(page, '1 of 9 meals planned')).toBeVisible();
  await expect(text(page, '1 stop needs a look')).toHaveCount(0);
});

test('in a past trip, the chip and the sheet agree that a place was closed', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, { startDate: '2024-06-01', endDate: '2024-06-03' });
  const stop = await planLunch(owner, trip, '05:00');
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(meal(page, 'Breakfast', 1, 'Closed then')).toBeVisible();
  await openStop(page, stop.title);
  await expect(
    sheet(page)
      .getByText(/^Listed as closed at 05:00/)
      .first(),
  ).toBeVisible();
});

test('left open overnight, the list follows the card to the new day', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Saturday supper', time: '20:00' });
  await addStop(owner, trip, 1, { title: 'Sunday market', type: 'grocery', time: '10:00' });
  const page = await phone(owner);
  await page.clock.install({ time: new Date('2030-06-01T21:50:00Z') });
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByTestId('stop')).toContainText(['Saturday supper']);
  await page.clock.fastForward('20:00');
  await expect(text(page, 'Next: Sunday market')).toBeVisible();
  await expect(page.getByTestId('stop')).toContainText(['Sunday market']);
  await expect(page.getByTestId('stop')).toHaveCount(1);
});

test('a stop’s meal can be changed in its form, and its sheet opens its link and its unpinned address', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, {
    title: 'Nonna',
    time: '13:00',
    address: 'Via Appia 9',
    link: 'https://www.example.com/r/1',
  });
  const page = await phone(owner, `/trips/${trip.id}`);
  await openStop(page, 'Nonna');
  await expect(button(sheet(page), 'Open example.com')).toBeVisible();
  await expect(button(sheet(page), 'Open in Maps')).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await expect(text(page, 'This stop is at 13:00 and still counts as Dinner.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(meal(page, 'Dinner', 1, 'No listing')).toBeVisible();
  await expect(meal(page, 'Lunch', 1, 'Not planned')).toBeVisible();
});
