import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { addPlace } from '../backend/test/support/places.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { addStop, appKeptOffline, button, createTrip, expect, field, inDays, test, text } from './support/fixtures.js';

const TORSHAVN = { lat: 62.0097, lng: -6.7716 };
const north = (metres) => ({ lat: Number((TORSHAVN.lat + metres / 111_195).toFixed(6)), lng: TORSHAVN.lng });
const STANDING = north(1000);
const LOCATED = { geolocation: { latitude: STANDING.lat, longitude: STANDING.lng }, permissions: ['geolocation'] };

// The server keeps the real time, so these are open, shut or unknown at any hour.
const LISTINGS = [
  { name: 'Harbour Grill', at: 0, opening_hours: '24/7', cuisine: 'seafood', phone: '+298 000000' },
  { name: 'Quay Burgers', at: 150, opening_hours: '24/7', cuisine: 'burger' },
  { name: 'Corner Café', at: 980, amenity: 'cafe' },
  { name: 'Old Inn', at: 1020, opening_hours: '2001 Mo-Su 00:00-24:00' },
  { name: 'Co-op', at: 1050, opening_hours: '24/7', amenity: undefined, shop: 'supermarket' },
  { name: 'Hill Oven', at: 1200, opening_hours: '24/7', cuisine: 'pizza' },
];

test.beforeAll(({ server }) => {
  const elements = LISTINGS.map(({ at, ...tags }, i) => ({
    type: 'node',
    id: 900 + i,
    lat: north(at).lat,
    lon: north(at).lng,
    tags: { amenity: 'restaurant', 'diet:gluten_free': 'yes', ...tags },
  }));
  const file = `${server.env.DATA_DIR}/torshavn.json`;
  writeFileSync(file, JSON.stringify({ elements }));
  execFileSync(process.execPath, ['backend/cli.js', 'places', 'import', file, '--date', inDays(-2)], {
    env: { ...process.env, ...server.env },
  });
});

/** A trip that is under way, with every meal of every day planned at the Harbour Grill. */
async function tripUnderWay(owner) {
  const [city] = (await owner.get('/cities', { q: 'Tórshavn' })).items;
  const dates = { startDate: inDays(-1), endDate: inDays(1) };
  const trip = await createTrip(owner, { title: 'Faroes', cityId: city.id, destinationCity: city.name, ...dates });
  const [grill] = (await owner.get('/places', { near: `${TORSHAVN.lat},${TORSHAVN.lng}` })).items;
  for (const day of [0, 1, 2])
    for (const meal of ['breakfast', 'lunch', 'dinner'])
      await addStop(owner, trip, day, { ...stopFieldsFromPlace(grill), meal });
  return trip;
}

/** Records the links that the app hands to the maps app, instead of following them. */
async function catchLinks(page) {
  const links = [];
  await page.exposeFunction('caughtLink', (url) => links.push(url));
  await page.addInitScript(() => (window.open = (url) => window.caughtLink(url)));
  return links;
}

const listed = (page, name) => page.getByTestId(`eat-now-${name}`).getByRole('button', { name: /^Directions to / });

async function expectListed(page, name, places) {
  await expect(listed(page, name)).toHaveCount(places.length);
  for (const [i, place] of places.entries())
    await expect(listed(page, name).nth(i)).toHaveAccessibleName(`Directions to ${place}`);
}

for (const signal of ['online', 'offline']) {
  test(`three taps lead from opening the app to directions to an open place, ${signal}`, async ({ account, phone }) => {
    const owner = await account();
    await tripUnderWay(owner);
    const page = await phone(owner, '/', LOCATED);
    const links = await catchLinks(page);
    const sent = [];
    page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
    if (signal === 'offline') {
      await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('dining:')));
      await appKeptOffline(page);
      await page.context().setOffline(true);
    }

    const toHillOven = `https://www.google.com/maps/dir/?api=1&destination=${north(1200).lat},${TORSHAVN.lng}&travelmode=walking`;
    const fromTheList = [button(page, /^Eat now$/), listed(page, 'open').first()];
    const throughToday = [text(page, 'Faroes'), button(page.getByTestId('today'), 'Eat now'), fromTheList[1]];
    for (const taps of [fromTheList, throughToday]) {
      await page.goto('/');
      for (const target of taps) await target.click();
      await expect.poll(() => links.splice(0)).toEqual([toHillOven]);
    }

    await expectListed(page, 'open', ['Hill Oven', 'Quay Burgers', 'Harbour Grill']);
    await expectListed(page, 'unsure', ['Corner Café']);
    await expectListed(page, 'groceries', ['Co-op']);
    await expect(text(page, 'Old Inn')).toHaveCount(0);
    await expect(text(page, 'Pizza · 200 m')).toBeVisible();
    await expect(text(page, 'These are the places saved on this phone.')).toHaveCount(signal === 'offline' ? 1 : 0);
    expect(sent.filter((request) => request.includes(STANDING.lat.toFixed(4)))).toEqual([]);
  });
}

test('without location it starts from the current stop, and a choice replaces the planned meal', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await tripUnderWay(owner);
  const page = await phone(owner);
  await page.clock.setFixedTime(new Date(`${inDays(0)}T12:40:00Z`));
  await page.goto(`/eat-now?tripId=${trip.id}`);
  await expect(text(page, 'From Harbour Grill')).toBeVisible();
  await expectListed(page, 'open', ['Harbour Grill', 'Quay Burgers', 'Hill Oven']);

  const lunch = async () => {
    const { stops } = await owner.get(`/trips/${trip.id}`);
    return stops.filter(({ dayId, meal }) => dayId === trip.days[1].id && meal === 'lunch').map(({ title }) => title);
  };
  await text(page, 'Quay Burgers').click();
  await button(page, /^Have lunch here instead/).click();
  await expect.poll(lunch).toEqual(['Quay Burgers']);
  await button(page, 'Undo').click();
  await expect.poll(lunch).toEqual(['Harbour Grill']);
});

test('from a stop in a city with streets, a near place shows its minutes on foot', async ({ account, phone }) => {
  const owner = await account();
  const helsinki = { cityId: '658225', destinationCity: 'Helsinki' };
  const trip = await createTrip(owner, { ...helsinki, startDate: inDays(-1), endDate: inDays(1) });
  // It has no hours, so it is offered at any time of day.
  const place = await addPlace(owner, { name: 'Museum Canteen', gfLevel: 'options', lat: 60.172, lng: 24.937 });
  const page = await phone(owner, `/eat-now?tripId=${trip.id}`);
  await expect(button(page, /^Museum Canteen .* · \d+ min walk/)).toBeVisible();
  await owner.delete(`/places/${place.id}`);
});

test('a food stop’s sheet leads with Call, the card and Plan B, which today is measured from the user', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await tripUnderWay(owner);
  const page = await phone(owner, `/trips/${trip.id}`, LOCATED);
  await button(page.getByTestId('today'), /^Next: /).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Pizza · 200 m from you')).toBeVisible();
  for (const name of ['Call Harbour Grill', 'Dining card', 'Eat now', 'Swap for Hill Oven'])
    await expect(button(sheet, name)).toBeInViewport();
  await expect(sheet.getByRole('button').last()).toHaveAccessibleName('Delete');
});

test('a meal on a journey adds its groceries before the journey in one tap', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const ferry = { type: 'transport', mode: 'ferry', title: 'Ferry', time: '11:00', ...TORSHAVN };
  await addStop(owner, trip, 0, { ...ferry, arrival: { title: 'Suðuroy', time: '15:00' } });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, /^Lunch on .*: Pack food/).click();
  await button(page, 'Add Co-op').click();
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops.map(({ title, meal }) => [title, meal]))
    .toEqual([
      ['Co-op', null],
      ['Ferry', null],
    ]);
});

test('Explore searches by name and kind of food and filters by Open now, also offline', async ({ account, phone }) => {
  const page = await phone(await account(), '/explore', LOCATED);
  const search = field(page, 'Search a city, place or food');
  const expectPlaces = (names) =>
    expect
      .poll(() => button(page, /^Save /).evaluateAll((all) => all.map((save) => save.ariaLabel.slice('Save '.length))))
      .toEqual(names);
  await expect(text(page, 'Listed as closed now')).toBeVisible();

  for (const isOffline of [false, true]) {
    await page.context().setOffline(isOffline);
    await search.fill('burg');
    await button(page, /^Burgers Kind of food/).click();
    await expectPlaces(['Quay Burgers']);
    await search.fill('hill ov');
    await button(page, 'Places matching “hill ov”').click();
    await expectPlaces(['Hill Oven']);
    await button(page, 'Clear the search for “hill ov”').click();

    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await expectPlaces(['Co-op', 'Hill Oven', 'Quay Burgers', 'Harbour Grill']);
    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await expect(text(page, 'Hours unknown')).toBeVisible();
  }
});
