// Set SCREENSHOTS to a folder to keep a picture of each screen.
import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS, toInstant } from '../domain/dates.js';
import { stopFieldsFromPlace } from '../domain/stops.js';
import { addStop, button, createTrip, expect, field, inDays, ROME, test } from './support/fixtures.js';
import { expectItinerary, stopRow } from './support/itinerary.js';

const LOOKS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
];

/** An account with something on every screen, and each screen's address. */
async function furnish(account) {
  const [owner, other] = [await account('Trip owner', { plus: true }), await account('Companion')];
  const trip = await createTrip(owner, { startDate: inDays(20), endDate: inDays(22) });
  const { items: places } = await owner.get('/places/suggestions', { near: '41.8986,12.4769' });
  await addStop(owner, trip, 0, {
    type: 'activity',
    title: 'Pantheon',
    lat: 41.8986,
    lng: 12.4769,
    time: '10:30',
    activity: 'Guided tour',
  });
  const stop = await addStop(owner, trip, 0, {
    ...stopFieldsFromPlace(places[0]),
    time: '13:00',
    note: 'Ask about the fryer',
    visited: true,
  });
  await addStop(owner, trip, 0, { ...stopFieldsFromPlace(places[1]), time: '20:00' });
  await owner.post('/saved-places', { placeId: places[0].id });
  await owner.post('/wishlist', ROME);
  const where = {
    lat: 41.9,
    lng: 12.5,
    startsAt: toInstant(Date.now() + 500 * HOUR_MS),
    endsAt: toInstant(Date.now() + 503 * HOUR_MS),
  };
  const event = await other.post('/events', { ...where, title: 'Sample: baking fair', venueName: 'Market hall' });
  const truck = await other.post('/truck-stops', { ...where, truckName: 'Sample: arepa van' });
  const published = await owner.post(`/trips/${trip.id}/publish`);
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });

  const ofTrip = [
    '',
    '/add',
    `/stop?stopId=${stop.id}`,
    '/note',
    '/members',
    '/history',
    '/publish',
    '/dining-card',
    '/calendar',
    '/photos',
    '/poster',
    '/reel',
  ];
  const signedIn = [
    ...['/', '/trip-editor', ...ofTrip.map((screen) => `/trips/${trip.id}${screen}`)],
    ...['/explore', `/places/${places[0].id}`, `/truck-stops/${truck.id}`, '/saved', '/submit', '/community'],
    ...['/alerts', '/alert-settings', '/follow', `/cities/${ROME.cityId}`, `/events/${event.id}`, '/event-editor'],
    ...[
      '/profile',
      '/profile/name',
      '/profile/password',
      '/profile/credits',
      '/hidden-contributors',
      `/report/place/${places[0].id}`,
      '/join',
      '/plus',
      '/delete-account',
    ],
  ];
  return [
    [owner, signedIn],
    [null, ['/sign-in', '/register', `/join/${inviteCode}`, `/community/${published.id}`]],
  ];
}

async function problemsOn(page, address) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const problems = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
  if (await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth))
    problems.push('wider than the window');
  // An address that matches no screen falls back to the first one.
  if (new URL(page.url()).pathname !== address.split('?')[0]) problems.push('did not open');
  return problems.map((problem) => `${address}: ${problem}`);
}

for (const look of LOOKS) {
  const name = `${look.colorScheme}-${look.viewport.width}`;
  test(`every screen opens, fits and passes an axe scan: ${name}`, async ({ phone, account }) => {
    test.setTimeout(400_000);
    const problems = [];
    let count = 0;
    for (const [user, addresses] of await furnish(account)) {
      const page = await phone(user, '/', look);
      for (const address of addresses) {
        await page.goto(address);
        problems.push(...(await problemsOn(page, address)));
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${name}-${String((count += 1)).padStart(2, '0')}.png`,
          });
      }
    }
    expect(problems).toEqual([]);
  });
}

test('the core job works by keyboard alone', async ({ phone, account }) => {
  const page = await phone(await account(), '/', { viewport: { width: 390, height: 1300 } });
  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      presses < 120 && !(await control.evaluate((node) => node === document.activeElement));
      presses += 1
    )
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  const choose = (control) => tabTo(control).then(() => page.keyboard.press('Enter'));

  await choose(button(page, 'New trip'));
  await tabTo(field(page, 'Destination'));
  await page.keyboard.type('Rome');
  await choose(button(page, 'Rome, Lazio, Italy'));
  await choose(button(page, 'Next month'));
  await choose(button(page, /, 10 \w+ \d{4}$/));
  await choose(button(page, /, 12 \w+ \d{4}$/));
  await choose(button(page, 'Create trip'));
  await choose(button(page, 'Add stop to day 1'));
  await choose(button(page, /^Add (?!stop)/).first());
  await choose(button(page, 'Done'));
  await choose(stopRow(page, 'Listed').getByRole('button').first());
  await choose(button(page, 'Move to day'));
  await choose(page.getByRole('dialog').getByRole('button', { name: /^Day 3/ }));
  await expectItinerary(page, ['Day 1', 'Day 2', 'Day 3', 'Listed']);
});
