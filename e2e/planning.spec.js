import { addDays, formatDate } from '../domain/dates.js';
import {
  addStop,
  button,
  createTrip,
  expect,
  field,
  inDays,
  PASSWORD,
  test,
  text,
  titlesByDay,
} from './support/fixtures.js';
import { dragStop, expectItinerary, mapPins, stopRow } from './support/itinerary.js';

const TALL = { viewport: { width: 390, height: 1300 } };
const calendarDay = (page, date) => button(page, formatDate(date, 'dddd, D MMMM YYYY'));
const PANTHEON = { lat: 41.8986, lng: 12.4769 };
const COLOSSEUM = { lat: 41.8902, lng: 12.4922 };

test('acceptance 1: a newcomer registers, sees the empty prompt and creates a 3-day trip', async ({
  phone,
  server,
}) => {
  const page = await phone(null);
  await button(page, 'New here? Create an account').click();
  await field(page, 'Your name').fill('Traveller');
  await field(page, 'Email').fill('newcomer@example');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(text(page, /Enter an email address/)).toBeVisible();
  await field(page, 'Email').fill('newcomer@example.com');
  await button(page, 'Create account').click();
  await button(page, 'I will confirm with each venue').click();

  await expect(text(page, 'Create your first trip')).toBeVisible();
  await button(page, 'Plan a trip').click();
  await field(page, 'Destination').fill('munchen');
  await button(page, 'Munich, Bavaria, Germany').click();
  await field(page, 'First day').fill(inDays(40));
  await field(page, 'Last day').fill(inDays(39));
  await button(page, 'Create trip').click();
  await expect(text(page, 'The last day cannot be before the first.')).toBeVisible();
  await field(page, 'Last day').fill(inDays(42));
  await button(page, 'Create trip').click();
  await expectItinerary(page, ['Day 1', 'Day 2', 'Day 3']);

  const { token } = await (
    await page.request.post('/api/auth/login', { data: { email: 'newcomer@example.com', password: PASSWORD } })
  )
    .json()
    .then(({ data }) => data);
  const get = async (path) =>
    (
      await (
        await page.request.get(`${server.url}/api${path}`, { headers: { Authorization: `Bearer ${token}` } })
      ).json()
    ).data;
  await expect.poll(async () => (await get('/trips')).items.length).toBe(1);
  const trip = await get(`/trips/${(await get('/trips')).items[0].id}`);
  expect([trip.title, trip.days.length]).toEqual(['Munich, 3 days', 3]);
});

test('seven taps lead from the list to a trip with a real place, which outlives a restart', async ({
  phone,
  account,
  server,
}) => {
  const owner = await account();
  const page = await phone(owner);
  const firstDay = `${inDays(0).slice(0, 8)}10`;
  await button(page, 'New trip').click();
  await expect(field(page, 'Destination')).toBeFocused();
  await page.keyboard.type('Rome');
  await button(page, 'Rome, Lazio, Italy').click();
  await calendarDay(page, firstDay).click();
  await calendarDay(page, addDays(firstDay, 2)).click();
  await button(page, 'Create trip').click();
  await page
    .getByRole('button', { name: /^Add stop to day/ })
    .first()
    .click();
  await expect(text(page, /^Listed /).first()).toHaveText(/dedicated/);
  await page
    .getByRole('button', { name: /^Add (?!a stay|a journey)/ })
    .first()
    .click();

  const saved = async () => owner.get(`/trips/${(await owner.get('/trips')).items[0].id}`);
  await expect.poll(async () => (await owner.get('/trips')).items[0]?.stopCount).toBe(1);
  await server.restart();
  const trip = await saved();
  expect(trip.places[trip.stops[0].placeId].source).toBe('osm');
  await expect(stopRow(await phone(owner, `/trips/${trip.id}`), trip.stops[0].title)).toContainText('OpenStreetMap');
});

test('acceptance 2: a stop dragged to day 2 is there on the map and after a reload', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Pantheon', ...PANTHEON });
  await addStop(owner, trip, 0, { title: 'Colosseum', ...COLOSSEUM });
  const page = await phone(owner, `/trips/${trip.id}`, TALL);
  await expect(stopRow(page, 'Colosseum')).toBeVisible();

  // The first reply is lost, so the move is sent twice, with polls landing in between.
  await page.route('**/api/stops/*', async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const sentAgain = page.waitForResponse('**/api/stops/*', { timeout: 60_000 });
  await dragStop(page, 'Colosseum', page.getByTestId('day').nth(1), () =>
    page.waitForResponse(`**/api/trips/${trip.id}?since=*`),
  );
  await expectItinerary(page, ['Day 1', 'Pantheon', 'Day 2', 'Colosseum', 'Day 3']);
  await sentAgain;
  await expect(page.getByLabel('Waiting to be sent')).toHaveCount(0);
  expect(await titlesByDay(owner, trip)).toEqual([['Pantheon'], ['Colosseum'], []]);

  await page.reload();
  await expectItinerary(page, ['Day 1', 'Pantheon', 'Day 2', 'Colosseum', 'Day 3']);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(mapPins(page)).toHaveCount(2);
  await expect(mapPins(page).last()).toHaveAccessibleName('1. Day 2 · Colosseum');
  await page.getByRole('radio', { name: 'Day 2' }).click();
  await expect(mapPins(page)).toHaveCount(1);
  await mapPins(page).click();
  await expect(page.getByTestId('pin-card')).toContainText('Colosseum');
});

/** A finger on a stop's handle. Playwright has taps only, so the touches go through Chromium's own protocol. */
async function holdStop(page, title) {
  const { x, y } = await stopRow(page, title).getByTestId('drag-handle').boundingBox();
  const chromium = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => chromium.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at = y + 20;
  await touch('touchStart', { x: x + 20, y: at });
  return {
    async moveTo(toY) {
      for (let step = 1; step <= 10; step += 1)
        await touch('touchMove', { x: x + 20, y: at + ((toY - at) * step) / 10 });
      at = toY;
    },
    lift: () => touch('touchEnd'),
  };
}

test('a finger drags a stop within its day, then scrolls it to the end of a long trip', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { endDate: '2030-06-30' });
  for (const title of ['Alpha', 'Bravo']) await addStop(owner, trip, 0, { title });
  const page = await phone(owner, `/trips/${trip.id}`, { hasTouch: true, isMobile: true });

  const bravo = await stopRow(page, 'Bravo').boundingBox();
  const short = await holdStop(page, 'Alpha');
  await short.moveTo(bravo.y + bravo.height - 10);
  await short.lift();
  await expectItinerary(page, ['Day 1', 'Bravo', 'Alpha', 'Day 2']);

  const long = await holdStop(page, 'Bravo');
  await long.moveTo(page.viewportSize().height - 4);
  await expect(button(page, 'Add stop to day 30')).toBeInViewport({ timeout: 60_000 });
  await long.lift();
  await expect.poll(async () => (await titlesByDay(owner, trip)).at(-1)).toEqual(['Bravo']);
});

test('the stop’s menu moves, marks visited and deletes with Undo', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  for (const title of ['Alpha', 'Bravo', 'Charlie']) await addStop(owner, trip, 0, { title });
  const page = await phone(owner, `/trips/${trip.id}`, TALL);
  async function choose(title, ...actions) {
    await stopRow(page, title).getByRole('button').click();
    for (const action of actions) await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }

  await choose('Bravo', 'Move up');
  await expect(page.getByTestId('stop')).toHaveText([/^1.*Bravo/, /^2.*Alpha/, /^3.*Charlie/]);
  await choose('Charlie', 'Move to day', /^Day 3/);
  await expect(page.getByTestId('day').last()).toContainText('1 stop');
  await choose('Alpha', 'Mark visited', 'Close');
  await choose('Bravo', 'Delete');
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([['Alpha'], [], ['Charlie']]);
  await button(page, 'Undo').click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([['Bravo', 'Alpha'], [], ['Charlie']]);
  await expect(stopRow(page, 'Alpha')).toContainText('Visited');
});

test('a stop with no pin says so, and the leg skips it', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  for (const stop of [{ title: 'Alpha', ...PANTHEON }, { title: 'Bravo' }, { title: 'Charlie', ...COLOSSEUM }])
    await addStop(owner, trip, 0, stop);
  const page = await phone(owner, `/trips/${trip.id}`, TALL);
  await expect(stopRow(page, 'Bravo')).toContainText('No location');
  await expect(text(page, /straight line/)).toHaveText(['1.6 km in a straight line · route unavailable']);
});

test('a ten-day trip shows the stops of its first and last days', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, { endDate: '2030-06-10' });
  await addStop(owner, trip, 0, { title: 'Arrival', ...PANTHEON });
  await addStop(owner, trip, 9, { title: 'Farewell', ...COLOSSEUM });
  const page = await phone(owner, `/trips/${trip.id}`);
  await expectItinerary(page, ['Arrival', 'Day 10', 'Farewell']);
  await page.getByRole('radio', { name: 'Day 10' }).click();
  await expect(page.getByTestId('stop')).toHaveText([/Farewell/]);
});

test('a draft outlives a stray tap and two polls, and leaving asks first', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const stop = await addStop(owner, trip, 0, { title: 'Alpha' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await stopRow(page, 'Alpha').getByRole('button').click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Ask about the fryer');
  await text(page, 'Edit stop').click();
  await owner.patch(`/stops/${stop.id}`, { activity: 'Lunch' });
  for (let poll = 0; poll < 2; poll += 1) await page.waitForResponse(`**/api/trips/${trip.id}?since=*`);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note')).toHaveValue('Ask about the fryer');
  await button(page, 'Save').click();
  await expect(stopRow(page, 'Alpha')).toContainText('Ask about the fryer');
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops[0])
    .toMatchObject({ note: 'Ask about the fryer', activity: 'Lunch' });
});

test('a dropped pin and a written stop take a type and a time', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}`, TALL);
  await button(page, 'Add stop to day 2').click();
  await button(page, 'Drop a pin').click();
  await page.locator('iframe:visible').contentFrame().locator('.leaflet-container').click();
  await field(page, 'Name').fill('Our flat');
  await field(page, 'Time').fill('15:00');
  await page.getByRole('radio', { name: 'Lodging' }).click();
  await button(page, 'Add stop').click();
  await expect(stopRow(page, 'Our flat')).toContainText('15:00 · Lodging');
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops[0])
    .toMatchObject({ dayId: trip.days[1].id, lat: expect.closeTo(41.9, 1) });
});

test('shortening a trip asks with the count, and the owner can delete it', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 2, { title: 'Alpha' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Trip menu').click();
  await button(page, 'Edit trip').click();
  await field(page, 'Last day').fill('2030-06-02');
  await button(page, 'Save').click();
  await expect(text(page, /^1 stop will change date/)).toBeVisible();
  await button(page, 'Cancel').click();
  expect(await titlesByDay(owner, trip)).toEqual([[], [], ['Alpha']]);
  await button(page, 'Save').click();
  await button(page, 'Change dates').click();
  await expectItinerary(page, ['Day 2', 'Alpha']);

  await button(page, 'Trip menu').click();
  await button(page, 'Delete trip').click();
  await expect(text(page, /cannot be undone/)).toBeVisible();
  await button(page, 'Delete trip').click();
  await expect(text(page, 'Create your first trip')).toBeVisible();
});

test('dates and times read the same in every time zone', async ({ phone, account }) => {
  const owner = await account();
  const kolkata = await phone(owner, '/trip-editor', { timezoneId: 'Asia/Kolkata' });
  await field(kolkata, 'Destination').fill('Bangkok');
  await field(kolkata, 'First day').fill('2027-10-30');
  await calendarDay(kolkata, '2027-10-30').click();
  await button(kolkata, 'Create trip').click();
  await button(kolkata, 'Yes, Bangkok').click();
  await expect.poll(async () => (await owner.get('/trips')).items[0]?.startDate).toBe('2027-10-30');

  const trip = await owner.get(`/trips/${(await owner.get('/trips')).items[0].id}`);
  await addStop(owner, trip, 0, { title: 'Alpha', time: '09:00' });
  await expectItinerary(await phone(owner, `/trips/${trip.id}`, { timezoneId: 'America/Los_Angeles' }), [
    'Saturday, 30 October',
    '09:00',
  ]);
});

test('an evening in Chicago can still start a trip that day', async ({ phone, account }) => {
  const owner = await account();
  const page = await phone(owner, '/', { timezoneId: 'America/Chicago' });
  await page.clock.setFixedTime('2030-06-15T20:00:00-05:00');
  await button(page, 'New trip').click();
  await field(page, 'Destination').fill('The lake');
  await calendarDay(page, '2030-06-15').click();
  await calendarDay(page, '2030-06-16').click();
  await button(page, 'Create trip').click();
  await button(page, 'No, keep what I typed').click();
  await expect
    .poll(async () => (await owner.get('/trips')).items[0])
    .toMatchObject({ startDate: '2030-06-15', endDate: '2030-06-16', cityId: null });
});

test('a failed list shows an error with Retry, not the empty prompt', async ({ phone, account }) => {
  const page = await phone(await account(), '/api/health', { serviceWorkers: 'block' });
  await page.route('**/api/trips?*', (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(text(page, 'That did not load')).toBeVisible();
  await expect(text(page, 'Create your first trip')).toHaveCount(0);
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(text(page, 'Create your first trip')).toBeVisible();
});
