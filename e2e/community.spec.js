import { randomUUID } from 'node:crypto';
import { addStop, button, createTrip, expect, field, PASSWORD, test, text, titlesByDay } from './support/fixtures.js';

const HELSINKI = { cityId: '658225', destinationCity: 'Helsinki' };

// One worker's tests share a server, so each finds its own trips by a word that no other uses.
// It has no digits, since a run of them would be taken for a phone number.
const uniqueWord = () =>
  `w${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit])}`;

async function plannedTrip(owner, title) {
  const trip = await createTrip(owner, { title, ...HELSINKI, note: 'Door code 4711' });
  const [place] = (await owner.get('/places', { near: '60.169,24.94', radiusKm: 5, type: 'restaurant' })).items;
  await addStop(owner, trip, 0, { type: 'lodging', title: 'Hotel Secret', lat: 60.165, lng: 24.93 });
  await addStop(owner, trip, 0, { title: 'Lunch spot', placeId: place.id, note: 'Ask for the oat bread' });
  await addStop(owner, trip, 0, { type: 'activity', title: 'Cathedral', lat: 60.1704, lng: 24.9522, note: 'Our row' });
  await addStop(owner, trip, 2, { type: 'grocery', title: 'Market hall', lat: 60.1661, lng: 24.9527 });
  return { trip, place };
}

async function publishedTrip(account, title, choices) {
  const owner = await account('Olivia Owner', { plus: true });
  const planned = await plannedTrip(owner, title);
  return { owner, ...planned, shared: await owner.post(`/trips/${planned.trip.id}/publish`, choices) };
}

async function openPublish(page) {
  await button(page, 'Trip menu').click();
  await button(page, 'Publish').click();
}

test('acceptance 8: a free user who taps Publish gets the paywall', async ({ account, phone }) => {
  const owner = await account();
  const { trip } = await plannedTrip(owner, 'Free trip');
  const page = await phone(owner, `/trips/${trip.id}`);
  await openPublish(page);
  await expect(page).toHaveURL(/reason=publish/);
  await expect(text(page, /Plus/).first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Upgrade to publish')).toBeVisible();
  await expect(button(page, 'Publish trip')).toHaveCount(0);
});

test('acceptance 8: with Plus and no stops, Publish is disabled and says why', async ({ account, phone }) => {
  const owner = await account('Olivia', { plus: true });
  const page = await phone(owner, `/trips/${(await createTrip(owner)).id}`);
  await openPublish(page);
  await expect(button(page, 'Publish trip')).toBeDisabled();
  await expect(text(page, 'Add at least one stop before you publish.')).toBeVisible();
});

test('acceptance 8: a published trip appears in Community with private notes hidden', async ({ account, phone }) => {
  const owner = await account('Olivia Owner', { plus: true });
  const word = uniqueWord();
  const { trip, place } = await plannedTrip(owner, `Helsinki ${word}`);
  const page = await phone(owner, `/trips/${trip.id}`);
  await openPublish(page);

  await expect(text(page, /1 masked stop[^]*3 private notes/)).toBeVisible();
  await field(page, 'Summary').fill('Olivia loved it');
  await expect(text(page, /The summary may name Olivia Owner/)).toBeVisible();
  await button(page, 'Publish trip').click();
  await expect(page.getByRole('dialog')).toContainText('Publish with personal details?');
  await button(page, 'Go back').click();
  expect((await owner.get(`/trips/${trip.id}`)).status).toBe('private');
  await field(page, 'Summary').fill('Easy with a celiac child');
  await expect(text(page, 'Check before you publish')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Family' }).click();
  await button(page, 'Share note on Lunch spot').click();
  await button(page, 'Mask Market hall').click();
  await button(page, 'Show Market hall').waitFor();
  await button(page, 'Publish trip').click();
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();

  const reader = await phone(await account('Reader'), '/community');
  await field(reader, 'Search trips').fill(word);
  await button(reader, new RegExp(word)).click();
  for (const shown of [
    'Easy with a celiac child',
    'Family',
    'Ask for the oat bread',
    place.name,
    /confirm gluten safety/,
    /^Listed/,
  ])
    await expect(text(reader, shown).first()).toBeVisible();
  await expect(reader.getByTestId('public-stop')).toHaveText([/Lodging/, /Lunch spot/, /Cathedral/, /Grocery/]);
  expect(await reader.content()).not.toMatch(/Door code|Our row|Hotel Secret|Market hall|Olivia/);
});

test('a tour is published with its route, and a shown train keeps its booking private', async ({ account, phone }) => {
  const owner = await account('Olivia Owner', { plus: true });
  const word = uniqueWord();
  const trip = await createTrip(owner, { title: `Italy ${word}`, dayCityIds: [null, '3176959', '3164603'] });
  await addStop(owner, trip, 0, { type: 'activity', title: 'Pantheon', lat: 41.8986, lng: 12.4769, durationMin: 60 });
  await addStop(owner, trip, 1, {
    ...{ type: 'transport', mode: 'train', title: 'Fast train north', time: '09:10', lat: 41.901, lng: 12.502 },
    ...{ bookingRef: 'XK9P2L', seat: 'Coach 7', serviceNumber: 'FR 9512' },
    arrival: { title: 'Campo di Marte', lat: 43.777, lng: 11.277, time: '10:46' },
  });
  await addStop(owner, trip, 1, { type: 'activity', title: 'Uffizi', lat: 43.7678, lng: 11.2553 });
  const page = await phone(owner, `/trips/${trip.id}/publish`);
  await expect(text(page, /Masked: how you travel/).first()).toBeVisible();
  await button(page, 'Show Fast train north').click();
  await button(page, 'Mask Fast train north').waitFor();
  await button(page, 'Publish trip').click();
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();

  const reader = await phone(await account('Reader'), '/community');
  await field(reader, 'Search trips').fill(`${word} venice`);
  await button(reader, new RegExp(`${word}.*Rome → Florence → Venice`)).click();
  await expect(reader.getByTestId('public-stop')).toHaveText([/Pantheon/, /Fast train north/, /Uffizi/]);
  expect(await reader.content()).not.toMatch(/XK9P2L|Coach 7|FR 9512|Campo di Marte|10:46|straight line/);
});

test('the owner sees unpublished changes and copies, updates, and unpublishes', async ({ account, phone }) => {
  const { owner, trip, shared } = await publishedTrip(account, 'Weekend');
  const path = `/community/trips/${shared.id}`;
  const reader = await account();
  await reader.post(`${path}/copy`, { startDate: '2031-01-01' });
  const publicText = async () => (await reader.raw.get(path)).text;

  const page = await phone(owner, `/trips/${trip.id}/publish`);
  await expect(text(page, 'Copied by 1 traveller')).toBeVisible();
  await expect(button(page, 'Update published trip')).toBeDisabled();
  await button(page, 'Share note on the trip').click();
  await expect(text(page, 'You have unpublished changes.')).toBeVisible();
  expect(await publicText()).not.toContain('Door code');
  await button(page, 'Update published trip').click();
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();
  expect(await publicText()).toContain('Door code');

  await button(page, 'Hide note on the trip').click();
  await expect.poll(publicText).not.toContain('Door code');
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();

  await button(page, 'Unpublish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpublish' }).click();
  await expect(button(page, 'Publish trip')).toBeEnabled();
  await expect(text(await phone(null, `/community/${shared.id}`), 'This trip is not available')).toBeVisible();
});

test('two taps make an editable copy, and a double tap makes only one', async ({ account, phone }) => {
  const { shared } = await publishedTrip(account, 'Worth copying');
  const reader = await account();
  const page = await phone(reader, `/community/${shared.id}`);
  await button(page, 'Copy to my trips').click();
  await field(page, 'First day').fill('2031-03-30');
  await button(page, 'Copy trip').dblclick();
  await expect(page).toHaveURL(/\/trips\//);
  await expect(button(page, /^Add (a )?stop/).first()).toBeVisible();

  const { items } = await reader.get('/trips');
  expect(items).toMatchObject([{ status: 'private', startDate: '2031-03-30', endDate: '2031-04-01' }]);
  expect(await titlesByDay(reader, items[0])).toEqual([['Lodging', 'Lunch spot', 'Cathedral'], [], ['Market hall']]);
});

test('a reader saves one place and adds one day, with its note, to a trip of their own', async ({ account, phone }) => {
  const { owner, trip, shared, place } = await publishedTrip(account, 'Pick and mix');
  await owner.patch(`/days/${trip.days[0].id}`, { note: 'Go early', notePrivate: false });
  await owner.post(`/trips/${trip.id}/publish`);
  const reader = await account();
  const own = await createTrip(reader);
  await reader.patch(`/days/${own.days[1].id}`, { note: 'Ferry at six' });
  const page = await phone(reader, `/community/${shared.id}`);

  await button(page, /Lunch spot/).click();
  await button(page, /^Save/).click();
  await expect
    .poll(async () => (await reader.get('/saved-places')).items.map((item) => item.placeId))
    .toEqual([place.id]);
  await button(page, 'Close').click();

  await button(page, 'Add to a trip: day 1').click();
  await button(page, /^Day 2/).click();
  await expect.poll(() => titlesByDay(reader, own)).toEqual([[], ['Lodging', 'Lunch spot', 'Cathedral'], []]);
  await expect
    .poll(async () => (await reader.get(`/trips/${own.id}`)).days[1])
    .toMatchObject({ note: expect.stringMatching(/^Ferry at six\s+Go early$/), notePrivate: true });
});

test('the link opens without an account, keeps markup as text, and maps no masked stop', async ({ account, phone }) => {
  const title = '<img src=x onerror=alert(1)> "GF" <b>Deli</b>';
  const { shared } = await publishedTrip(account, title);
  const page = await phone(null, shared.url);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', title);
  await expect(page.locator('img[src="x"], b')).toHaveCount(0);
  await expect(text(page, /\d+ min/).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();
  const pins = page
    .locator('iframe:visible')
    .contentFrame()
    .getByRole('button', { name: /^\d+\. / });
  await expect(pins).toHaveCount(3);
  await page.getByRole('radio', { name: 'Day 1' }).click();
  await expect(pins).toHaveCount(2);

  const reader = await account();
  await button(page, 'Sign in to copy this trip').click();
  await field(page, 'Email').fill(reader.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Copy to my trips')).toBeVisible();
});

test('the feed filters, sorts, pages, and tells a failure from an empty list', async ({ account, phone }) => {
  const word = uniqueWord();
  const { owner, shared } = await publishedTrip(account, `Oldest ${word}`, { tags: ['budget'] });
  const reader = await account();
  await reader.post(`/community/trips/${shared.id}/copy`, { startDate: '2031-01-01' });
  for (let n = 1; n <= 21; n += 1) {
    const trip = await createTrip(owner, { title: `Number ${n} ${word}`, endDate: '2030-06-05' });
    await addStop(owner, trip, 0);
    await owner.post(`/trips/${trip.id}/publish`);
  }

  const page = await phone(reader, '/community');
  const cards = button(page, new RegExp(word));
  const scrollTo = (title) =>
    expect(async () => {
      await cards.last().scrollIntoViewIfNeeded();
      await expect(cards.last()).toContainText(title, { timeout: 500 });
    }).toPass();
  await expect(cards.first()).toContainText('Number 21');

  // The reader gets to the end of the old results while the search is still on its way.
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const asked = page.waitForRequest(/community\/trips\?q=/);
  await page.route(/community\/trips\?q=/, (route) => held.then(() => route.continue()));
  await field(page, 'Search trips').fill(word);
  await asked;
  await scrollTo('Number 2 ');
  answer();
  await scrollTo('Oldest');
  await page.getByRole('radio', { name: 'Most copied' }).click();
  await expect(cards.first()).toContainText('Oldest');

  await button(page, 'Filters').click();
  await field(page, 'Destination').fill('helsinki');
  await button(page, /^Helsinki, /)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Budget' }).click();
  await page.getByRole('radio', { name: '4–7 days' }).click();
  await button(page, 'Show trips').click();
  await expect(text(page, 'No trips match')).toBeVisible();
  await button(page, 'Remove filter: 4–7 days').click();
  await expect(cards).toHaveText([/Oldest/]);

  await page.route('**/api/community/trips?*', (route) => route.fulfill({ status: 500 }));
  await field(page, 'Search trips').fill('sauna');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, 'No trips match')).toHaveCount(0);
});

test('a city’s page shows its trips, and See all keeps to that city', async ({ account, phone }) => {
  const word = uniqueWord();
  const owner = await account('Olivia', { plus: true });
  const trip = await createTrip(owner, { title: word, cityId: '2147714', destinationCity: 'Sydney' });
  await addStop(owner, trip, 0);
  await owner.post(`/trips/${trip.id}/publish`);

  const page = await phone(await account(), '/cities/2147714');
  await expect(button(page, new RegExp(word))).toBeVisible();
  await button(page, 'See all community trips').click();
  await expect(button(page, 'Remove filter: Sydney')).toBeVisible();
  await expect(button(page, /\d stops?/)).toHaveText([new RegExp(word)]);
});

test('deleting an account names its shared trips and needs the password', async ({ account, phone }) => {
  const { owner, trip, shared } = await publishedTrip(account, 'Family reunion');
  const friend = await account();
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  await friend.post(`/invites/${inviteCode}/accept`);

  const page = await phone(owner, '/delete-account');
  await expect(text(page, 'Other people will lose these trips')).toBeVisible();
  await expect(text(page, 'Family reunion')).toBeVisible();
  await field(page, 'Your password').fill('not it');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'That is not your password.')).toBeVisible();
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Delete my account').click();

  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(owner.id);
  expect((await friend.get('/trips')).items).toEqual([]);
  expect((await friend.raw.get(`/community/trips/${shared.id}`)).status).toBe(404);
});

test('a typed hotel is guessed and masked, and the trip says that its public version differs', async ({
  account,
  phone,
}) => {
  const { owner, trip, shared } = await publishedTrip(account, 'Typed by hand');
  await addStop(owner, trip, 1, { type: 'other', title: 'Flight BA548 seat 14C ref XK9P2L' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, /^Add (a )?stop/)
    .first()
    .click();
  await button(page, /Write your own/).click();
  const type = (name) => page.getByRole('radio', { name, exact: true });
  await field(page, 'Name').fill('Hotel Artemide');
  await expect(type('Lodging')).toBeChecked();
  await type('Activity').click();
  await field(page, 'Name').fill('Hotel Artemide spa');
  await expect(type('Activity')).toBeChecked();
  await button(page, 'Add stop').last().click();

  await expect(text(page, 'The published trip is different')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('differs.png') });
  await button(page, 'Review changes').click();
  await expect(page.getByTestId('written-stops')).toContainText(
    /Artemide spa[^]*where you sleep[^]*BA548[^]*a booking/,
  );
  await page.screenshot({ path: test.info().outputPath('written.png') });
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Update published trip').click();
  await expect(text(page, 'The published trip is up to date.')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('written-dark.png') });
  expect((await owner.raw.get(`/community/trips/${shared.id}`)).text).not.toMatch(/Artemide|BA548/);
  await button(page, 'Back').click();
  await expect(text(page, 'The published trip is different')).toHaveCount(0);
});

test('a destination that is typed and not picked still filters the feed', async ({ account, phone }) => {
  const word = uniqueWord();
  const { owner } = await publishedTrip(account, `North ${word}`);
  const rome = await createTrip(owner, { title: `South ${word}` });
  await addStop(owner, rome, 0);
  await owner.post(`/trips/${rome.id}/publish`);
  const page = await phone(await account(), '/community');
  await field(page, 'Search trips').fill(word);
  await expect(button(page, new RegExp(word))).toHaveCount(2);
  await button(page, 'Filters').click();
  await field(page, 'Destination').fill('Helsinki');
  await button(page, 'Show trips').click();
  await expect(button(page, new RegExp(word))).toHaveText([/North/]);
  await button(page, 'Remove filter: Helsinki').click();
  await expect(button(page, new RegExp(word))).toHaveCount(2);
});
