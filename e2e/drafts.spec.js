import { addDays, formatDate } from '../domain/dates.js';
import { addStop, button, createTrip, expect, field, inDays, test, text } from './support/fixtures.js';

const stopsByDay = async (user, tripId) => {
  const { days, stops } = await user.get(`/trips/${tripId}`);
  return days.map((day) => stops.filter(({ dayId }) => dayId === day.id));
};
const calendarDay = (page, date) => button(page, formatDate(date, 'dddd, D MMMM YYYY'));
// In the month that the calendar opens at, and clear of today, whose past hours a draft would leave out.
const firstDay = inDays(0).replace(/\d\d$/, (today) => (today < '15' ? '20' : '05'));
const draftedStops = (page) => page.getByTestId('drafted-stop');

test('at most 9 taps lead from the list to three days in Rome with sights, lunches and dinners', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const page = await phone(owner);
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.addEventListener('pointerdown', () => (globalThis.taps += 1), true);
  });

  await button(page, 'New trip').click();
  await expect(field(page, 'Destination')).toBeFocused();
  await page.keyboard.type('Rome');
  await button(page, 'Rome, Lazio, Italy').click();
  await calendarDay(page, firstDay).click();
  await calendarDay(page, addDays(firstDay, 2)).click();
  await button(page, 'Create trip').click();
  await button(page, 'Draft my days').click();
  await expect(text(page, /^Chosen as a/)).toHaveCount(2);
  await button(page, 'Add 3 days').click();
  await expect(text(page, '3 days added to your trip')).toBeVisible();
  expect(await page.evaluate(() => globalThis.taps)).toBe(7);

  const [{ id }] = (await owner.get('/trips')).items;
  const summary = async () =>
    (await stopsByDay(owner, id)).map((stops) => ({
      hasSights: stops.filter(({ type }) => type === 'activity').length >= 2,
      listedMeals: stops.filter(({ placeId }) => placeId).map(({ meal }) => meal),
    }));
  await expect.poll(summary).toEqual(Array(3).fill({ hasSights: true, listedMeals: ['lunch', 'dinner'] }));
});

test('some days of another draft are accepted, an idea moves whole, and Undo brings it back', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await createTrip(owner, { endDate: '2030-06-02' });
  const written = { title: 'Keyhole', note: 'Queue early', link: 'https://example.com/keyhole' };
  const idea = await owner.post(`/trips/${trip.id}/ideas`, { ...written, type: 'activity', lat: 41.883, lng: 12.4785 });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Draft my days').click();
  await expect(draftedStops(page).filter({ hasText: 'Keyhole' })).toContainText('From your ideas');

  const first = await draftedStops(page).allTextContents();
  await button(page, 'Another draft').click();
  await expect.poll(() => draftedStops(page).allTextContents()).not.toEqual(first);
  await page.getByRole('radio', { name: 'Day 2' }).click();
  await page.getByRole('switch', { name: 'Use day 2' }).click();
  await button(page, 'Add 1 day').click();

  await expect.poll(async () => (await stopsByDay(owner, trip.id))[0].at(-1)?.meal).toBe('dinner');
  const [one, two] = await stopsByDay(owner, trip.id);
  expect(one.find(({ id }) => id === idea.id)).toMatchObject(written);
  expect(two).toEqual([]);

  await button(page, 'Undo').click();
  await expect
    .poll(() => owner.get(`/trips/${trip.id}`))
    .toMatchObject({ stops: [], ideas: [{ ...written, id: idea.id, time: null, durationMin: null }] });
});

test('one day is drafted around its booking, and a meal with no listed place says why', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { cityId: null, destinationCity: 'An island of our own' });
  await addStop(owner, trip, 0, { type: 'activity', title: 'Lagoon tour', time: '10:00', lat: -18.86, lng: -159.78 });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, /day 1$/i)
    .and(page.getByLabel(/^More/))
    .click();
  await button(page, 'Draft this day').click();
  await expect(draftedStops(page)).toHaveText([/10:00.*Lagoon tour.*Already planned/]);
  await expect(text(page, 'No place for lunch')).toBeVisible();
  await expect(text(page, /^We know of no place for this meal/)).toHaveCount(2);
  await expect(button(page, 'No day chosen')).toBeDisabled();
});

test('an empty community feed offers a draft for a new trip', async ({ phone, account }) => {
  const page = await phone(await account(), '/community?cityId=2267057');
  await button(page, 'Draft my days').click();
  await expect(field(page, 'Destination')).toHaveValue('Lisbon');
  await calendarDay(page, firstDay).click();
  await calendarDay(page, addDays(firstDay, 1)).click();
  await button(page, 'Create trip').click();
  await expect(button(page, 'Add 2 days')).toBeEnabled();
});
