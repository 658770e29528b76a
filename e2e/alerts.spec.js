import { button, createTrip, expect, field, inDays, ROME, test, text } from './support/fixtures.js';
import { expectItinerary, stopRow } from './support/itinerary.js';
import { dropLinkDuring } from './support/lostReplies.js';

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
  await expect(text(page, /events? coming/)).toBeVisible();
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
  await button(page, /^Spring break/).click();
  await button(page, 'Open trip').click();
  await expectItinerary(page, ['Day 1', 'Day 2', /18:00.*Polenta evening/, 'Day 3']);
});

test('a trip started for an event and made longer has it on its own day, and it opens offline', async ({
  phone,
  account,
}) => {
  const event = await postEvent(await account(), { title: 'Chestnut fair', description: 'Gates open at five' });
  const page = await phone(await account(), `/events/${event.id}`, TALL);
  await button(page, 'Add to trip').click();
  await field(page, 'First day').fill(inDays(20));
  await field(page, 'Last day').fill(inDays(22));

  await button(page, 'Create trip').click();
  await expectItinerary(page, ['Day 1', 'Day 2', /18:00.*Chestnut fair/, 'Day 3']);

  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('Gates open');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/events/${event.id}`);
  await expect(text(page, 'Gates open at five')).toBeVisible();
  await expect(text(page, 'This is the copy kept on your phone.')).toBeVisible();
});

test('an event at a dropped pin takes the venue that was typed, and a link with no scheme', async ({
  phone,
  account,
}) => {
  const author = await account();
  const page = await phone(author, '/event-editor?cityId=3133895', TALL);
  await field(page, 'Title').fill('Arctic waffles');
  await field(page, 'Address (optional)').fill('Storgata 1');
  await button(page, 'Drop a pin').click();
  await button(page, 'Pin the map’s centre').click();
  await field(page, 'Start date').fill(inDays(9));
  await field(page, 'Start time').fill('10:00');
  await field(page, 'End time').fill('12:00');
  await field(page, 'Link (optional)').fill('example.org/waffles');
  await button(page, 'Post event').click();
  await expect(page).toHaveURL(/\/events\//);
  expect(await author.get(new URL(page.url()).pathname)).toMatchObject({
    venueName: '',
    address: 'Storgata 1',
    link: 'https://example.org/waffles',
  });
});

test('quiet hours move to the zone that the phone is in', async ({ phone, account }) => {
  const user = await account();
  await user.put('/me/quiet-hours', { start: '22:00', end: '08:00', timeZone: 'America/New_York' });
  await phone(user, '/', { timezoneId: 'Europe/Rome' });
  await expect
    .poll(() => user.get('/me/quiet-hours'))
    .toEqual({ start: '22:00', end: '08:00', timeZone: 'Europe/Rome' });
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

test('an event’s end follows its start date when it is edited', async ({ phone, account }) => {
  const author = await account();
  const event = await postEvent(author, { title: 'Night market', lat: 64.1466, lng: -21.9426 });
  const page = await phone(author, `/event-editor?eventId=${event.id}`, TALL);
  for (const days of [25, 18]) {
    await field(page, 'Start date').fill(inDays(days));
    await expect(field(page, 'End date')).toHaveValue(inDays(days));
  }
  await field(page, 'End date').fill(inDays(19));
  await field(page, 'Start date').fill(inDays(30));
  await button(page, 'Save').click();
  await expect
    .poll(() => author.get(`/events/${event.id}`))
    .toMatchObject({ localStart: `${inDays(30)}T18:00`, localEnd: `${inDays(31)}T22:00` });
});

test('an event posted from a position starts its search and its pin there', async ({ phone, account }) => {
  const author = await account();
  const page = await phone(author, '/event-editor?lat=-41.29&lng=174.78', TALL);
  const search = page.waitForRequest(/\/api\/search/);
  await field(page, 'Search places and addresses').fill('Market');
  expect(new URL((await search).url()).searchParams.get('near')).toMatch(/^-41.29.*,174.78/);
  await field(page, 'Search places and addresses').fill('');
  await button(page, 'Drop a pin').click();
  await button(page, 'Pin the map’s centre').click();
  await field(page, 'Title').fill('Harbour picnic');
  await field(page, 'Start date').fill(inDays(9));
  await field(page, 'Start time').fill('10:00');
  await field(page, 'End time').fill('12:00');
  await button(page, 'Post event').click();
  await expect(page).toHaveURL(/\/events\//);
  expect((await author.get(new URL(page.url()).pathname)).lat).toBeCloseTo(-41.29, 2);
});

test('an event posted with a lost reply, then changed and sent again, is one event', async ({ phone, account }) => {
  const author = await account();
  const page = await phone(author, '/event-editor?lat=-43.53&lng=172.63', TALL);
  await button(page, 'Drop a pin').click();
  await button(page, 'Pin the map’s centre').click();
  await field(page, 'Title').fill('River picnic');
  await field(page, 'Start date').fill(inDays(9));
  await field(page, 'Start time').fill('10:00');
  await field(page, 'End time').fill('12:00');
  const post = () => button(page, 'Post event').click();
  const reconnect = await dropLinkDuring(page, 'POST', /\/events$/, post);
  await expect(text(page, /cannot tell yet whether this was saved/)).toBeVisible();
  await reconnect();

  await field(page, 'End time').fill('13:00');
  await post();
  await expect(page).toHaveURL(/\/events\//);
  const { items } = await author.get('/events', { near: '-43.53,172.63' });
  expect(items.map(({ localEnd }) => localEnd)).toEqual([`${inDays(9)}T13:00`]);
});

test('an alert says that its event was renamed and has left the city', async ({ phone, account }) => {
  const [follower, author] = [await account(), await account()];
  await follower.post('/wishlist', { cityId: '2673730' });
  const event = await postEvent(author, { title: 'Bun day', lat: 59.33, lng: 18.07 });
  await expect.poll(async () => (await follower.get('/alerts')).items.length).toBe(1);
  await author.patch(`/events/${event.id}`, { title: 'Cinnamon bun day', lat: 55.605, lng: 13.0 });
  const page = await phone(follower, '/alerts');
  await expect(page.getByTestId('alert')).toContainText(
    /Cinnamon bun day.*Was “Bun day”.*Moved from Stockholm to Malmö/,
  );
});
