import { button, createTrip, expect, field, inDays, ROME, test, text } from './support/fixtures.js';
import { expectItinerary, stopRow } from './support/itinerary.js';

const TALL = { viewport: { width: 390, height: 1300 } };

const postEvent = (author, fields) =>
  author.post('/events', {
    lat: 41.9,
    lng: 12.5,
    venueName: 'Market hall',
    startsAt: `${inDays(21)}T18:00`,
    endsAt: `${inDays(21)}T22:00`,
    ...fields,
  });

test('from following Rome to having its festival in a trip, and hearing that it is cancelled', async ({
  phone,
  account,
}) => {
  const [follower, author] = [await account(), await account()];
  const page = await phone(follower, '/alerts', TALL);
  await button(page, 'Follow a city').click();
  await field(page, 'City').fill('roma');
  await button(page, 'Rome, Lazio, Italy').click();
  await expect(button(page, 'Following Rome')).toBeVisible();
  await button(page, 'Back').click();

  const event = await postEvent(author, { title: 'Rice flour festival' });
  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible({ timeout: 20_000 });
  await expect(page.getByTestId('alert')).toContainText(['You follow Rome']);
  await page.getByTestId('alert').click();
  await expect(text(page, /18:00–22:00/)).toBeVisible();
  await button(page, 'Add to trip').click();
  await button(page, 'Create trip').click();
  await expect(stopRow(page, 'Rice flour festival')).toContainText('18:00');
  await expect
    .poll(async () => (await follower.get('/trips')).items)
    .toMatchObject([{ ...ROME, startDate: inDays(21), stopCount: 1 }]);

  await author.post(`/events/${event.id}/cancel`);
  await expect(stopRow(page, 'Rice flour festival')).toContainText('This event is cancelled');
  expect((await follower.get('/alerts')).items).toMatchObject([{ refId: event.id, status: 'cancelled' }]);
});

test('Add to trip picks the event’s day and time in a trip that has it', async ({ phone, account }) => {
  const traveller = await account();
  await createTrip(traveller, { title: 'Spring break', startDate: inDays(20), endDate: inDays(22) });
  const event = await postEvent(await account(), { title: 'Polenta evening' });
  const page = await phone(traveller, `/events/${event.id}`, TALL);
  await page.waitForResponse(/\/api\/trips\/[^/]+$/);
  await button(page, 'Add to trip').click();
  await button(page, /Spring break/).click();
  await button(page, 'Open trip').click();
  await expectItinerary(page, ['Day 1', 'Day 2', /18:00.*Polenta evening/, 'Day 3']);
});

test('a bad event keeps its form, and a likely duplicate is pointed out', async ({ phone, account }) => {
  const author = await account();
  await postEvent(await account(), {
    title: 'Baking class',
    lat: 60.1681,
    lng: 24.9471,
    startsAt: `${inDays(9)}T10:00`,
    endsAt: `${inDays(9)}T12:00`,
  });
  const page = await phone(author, '/event-editor?cityId=658225', TALL);
  await field(page, 'Title').fill('Gluten-free baking class');
  await field(page, 'Search places and addresses').fill('hotel kamp');
  await button(page, /Hotel Kämp/)
    .first()
    .click();
  await field(page, 'Start date').fill(inDays(9));
  await field(page, 'Start time').fill('10:00');
  await field(page, 'End time').fill('09:00');
  await field(page, 'Link (optional)').fill('javascript:alert(1)');
  await button(page, 'Post event').click();
  await expect(text(page, 'A link must start with http:// or https://.')).toBeVisible();
  await field(page, 'Link (optional)').fill('https://example.org/class');
  await button(page, 'Post event').click();
  await expect(text(page, 'The end must not be before the start.')).toBeVisible();
  await field(page, 'End time').fill('12:30');
  await button(page, 'Post event').click();
  await button(page, 'Post mine anyway').click();
  await expect(text(page, /Europe\/Helsinki/)).toBeVisible();

  await button(page, 'Edit event').click();
  await field(page, 'End time').fill('13:00');
  await button(page, 'Save').click();
  await expect(text(page, /10:00–13:00/)).toBeVisible();
});

test('the home area, toggles and quiet hours are saved', async ({ phone, account }) => {
  const user = await account();
  const page = await phone(user, '/alert-settings', { ...TALL, timezoneId: 'Europe/Rome' });
  await field(page, 'Find your town').fill('Bologna');
  await button(page, /^Bologna, Emilia/).click();
  await button(page, 'Smaller area').click();
  await expect(text(page, 'Within 5 km')).toBeVisible();
  await page.getByRole('switch', { name: 'New spots' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect
    .poll(() => user.get('/me'))
    .toMatchObject({ homeLat: expect.closeTo(44.5, 1), homeRadiusKm: 5, alertNewSpots: false });
  await expect
    .poll(() => user.get('/me/quiet-hours'))
    .toMatchObject({ start: '22:00', end: '08:00', timeZone: 'Europe/Rome' });
});
