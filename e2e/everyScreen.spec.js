// Set SCREENSHOTS to a folder to keep a picture of each view in each look.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { addVisitedStop, uploadPhoto } from '../backend/test/support/media.js';
import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { addStop, button, createTrip, expect, field, inDays, PASSWORD, ROME, test } from './support/fixtures.js';
import { expectItinerary, mapPins, stopRow } from './support/itinerary.js';
import { attachPhoto } from './support/photos.js';

// Dark differs from light only in its colours, and German has the longest words.
const LOOKS = [
  { size: { width: 390, height: 844 }, colorScheme: 'light', scan: 'all' },
  { size: { width: 390, height: 844 }, colorScheme: 'dark', scan: 'contrast' },
  { size: { width: 1280, height: 800 }, colorScheme: 'light', scan: 'all' },
  { size: { width: 1280, height: 800 }, colorScheme: 'dark', scan: 'contrast' },
  { size: { width: 320, height: 640 }, colorScheme: 'dark', scan: 'contrast' },
  { size: { width: 320, height: 640 }, colorScheme: 'light', scan: 'all', language: 'de' },
];
const ROUTES_FILE = 'mobile/src/navigation/routes.js';

/** An owner with something on every screen, and the ids that the addresses below name. */
async function furnish(account) {
  const [owner, other] = [await account('Maria Rossi', { plus: true }), await account('Tom')];
  const trip = await createTrip(owner, { startDate: inDays(20), endDate: inDays(22) });
  const { items: places } = await owner.get('/places/suggestions', { near: '41.8986,12.4769' });
  const sight = (title, lat, lng) => ({ type: 'activity', title, lat, lng });
  await addStop(owner, trip, 0, { ...sight('Pantheon', 41.8986, 12.4769), time: '10:30', activity: 'Guided tour' });
  const lunch = { ...stopFieldsFromPlace(places[0]), time: '13:00', note: 'Ask about the fryer' };
  const stop = await addVisitedStop(owner, trip, lunch);
  await addStop(owner, trip, 0, { ...stopFieldsFromPlace(places[1]), time: '20:00' });
  await addStop(owner, trip, 1, sight('Colosseum', 41.8902, 12.4922));
  await addStop(owner, trip, 1, sight('Villa Borghese', 41.9142, 12.4923));
  await addStop(owner, trip, 1, sight('Roman Forum', 41.8925, 12.4853));

  const ideas = [
    { ...sight('Vatican Museums', 41.9065, 12.4536), note: 'Book the first slot', link: 'https://example.com/tickets' },
    ...places.slice(2, 6).map(stopFieldsFromPlace),
    { type: 'other', title: 'The bakery that Anna told us about' },
  ];
  const [idea] = (await owner.post(`/trips/${trip.id}/ideas/batch`, { ideas: ideas.reverse() })).items.reverse();
  await owner.put(`/ideas/${idea.id}/heart`);

  const invite = () => owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  await other.post(`/invites/${(await invite()).inviteCode}/accept`);
  await owner.post(`/trips/${trip.id}/invites`, { guest: true, label: 'Grandma' });
  await owner.post('/saved-places', { placeId: places[0].id });
  const visit = { visitedOn: inDays(-30), outcome: 'did_not_eat', separateFryer: false, comment: 'Sample: one fryer' };
  await owner.put(`/places/${places[0].id}/visit-report`, visit);
  await owner.put(`/places/${places[0].id}/mark`, { mark: 'favourite' });
  await owner.post('/wishlist', ROME);
  const where = { lat: 41.9, lng: 12.5, startsAt: `${inDays(21)}T09:00:00Z`, endsAt: `${inDays(21)}T16:00:00Z` };
  const ids = {
    trip: trip.id,
    day: trip.days[1].id,
    stop: stop.id,
    idea: idea.id,
    place: places[0].id,
    city: ROME.cityId,
    photo: (await uploadPhoto(owner, stop)).id,
    event: (await other.post('/events', { ...where, title: 'Sample: baking fair', venueName: 'Market hall' })).id,
    truck: (await other.post('/truck-stops', { ...where, truckName: 'Sample: arepa van' })).id,
    published: (await owner.post(`/trips/${trip.id}/publish`)).id,
    code: (await invite()).inviteCode,
    stops: encodeURIComponent(JSON.stringify([sight('Trevi Fountain', 41.9009, 12.4833)])),
  };
  await owner.put(`/events/${ids.event}/interest`);
  return { owner, other, ids };
}

const press = (name) => (page) => button(page, name).first().click();
const openSheet = (name) => (page) => press(name)(page).then(() => expect(page.getByRole('dialog')).toBeVisible());

async function selectPin(page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await mapPins(page).nth(1).click();
  await expect(page.getByTestId('pin-card')).toBeVisible();
}

async function openStop(page) {
  await stopRow(page, 'Ask about the fryer').getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** Shortening needs routes, which only central Helsinki has. */
async function openShortening(page, { owner }) {
  const trip = await createTrip(owner, { title: 'Helsinki', endDate: '2030-06-01' });
  for (const [title, lng] of Object.entries({ Kamppi: 24.9365, Esplanadi: 24.9505, Forum: 24.9385, Harbour: 24.9525 }))
    await addStop(owner, trip, 0, { type: 'activity', title, lat: 60.1675, lng });
  await page.goto(`/trips/${trip.id}`);
  await openSheet(/^Shorten this day/)(page);
}

const reviewList = (group) => async (page) => {
  await field(page, 'Paste names, addresses or links').fill(
    'Villa d’Este - take the early bus\nVoglia di Pizza\nFiocco di Neve\nTivoli\nZia Rosa, Via Ignota 3\nPantheon',
  );
  await press('Find these places')(page);
  await page.getByRole('radio', { name: group }).click();
};

async function openExport(page) {
  await press('Trip menu')(page);
  await press('Export to a maps app')(page);
  await expect(button(page, /^KML file/)).toBeVisible();
}

async function openEatNow(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 41.8986, longitude: 12.4769 });
  await page.reload();
  await expect(button(page, /^Directions to /).first()).toBeVisible();
  await page.context().clearPermissions();
}

async function openPrinting(page) {
  await press('Trip menu')(page);
  await press('Print or save as PDF')(page);
  await expect(button(page, 'Make the PDF')).toBeVisible();
}

async function askToDelete(page) {
  await press('Trip menu')(page);
  await press('Delete trip')(page);
  await expect(button(page, 'Cancel')).toBeVisible();
}

async function keepPhotoOfDeletedTrip(page, { owner }) {
  const trip = await createTrip(owner);
  await addVisitedStop(owner, trip);
  await page.goto(`/trips/${trip.id}`);
  await stopRow(page, 'Trattoria').getByRole('button').first().click();
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await page.goto('/profile');
  await owner.delete(`/trips/${trip.id}`);
  await page.goto('/');
  await press('Save or delete them')(page);
  await expect(button(page, 'Save all')).toBeVisible();
}

async function makeRecoveryCode(page) {
  await field(page, 'Your password').fill(PASSWORD);
  await press('Make a code')(page);
  await expect(page.getByTestId('recovery-code')).toBeVisible();
}

async function register(page) {
  await field(page, 'Your name').fill('Sam');
  await field(page, 'Email').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await press('Create account')(page);
  await expect(button(page, 'I will confirm with each venue')).toBeVisible();
}

const VISITORS = {
  owner: ({ owner }) => owner,
  stranger: () => null,
  newcomer: (_world, { account }) => account('Sam'),
  async moderator({ owner, other }, { server }) {
    const place = await addPlace(owner, { name: 'Sample: corner deli', lat: -54.8, lng: -68.3 });
    await report(other, { targetType: 'place', targetId: place.id });
    execFileSync(process.execPath, ['backend/cli.js', 'moderator', other.email], {
      env: { ...process.env, ...server.env },
    });
    return { ...other, user: await other.get('/me') };
  },
};

/** Each row is a route's name (with `-state` for another view of it), its address, and any step to take there. */
const TOURS = [
  {
    name: 'a trip',
    visitor: 'owner',
    views: [
      ['Trips', '/'],
      ['Trip', '/trips/:trip'],
      ['Trip-map', '/trips/:trip', selectPin],
      ['Trip-stop', '/trips/:trip', openStop],
      ['Trip-menu', '/trips/:trip', openSheet('Trip menu')],
      ['Trip-print', '/trips/:trip', openPrinting],
      ['Trip-meal', '/trips/:trip', openSheet(/^Breakfast on/)],
      ['Trip-shorten', '/trips/:trip', openShortening],
      ['Trip-delete', '/trips/:trip', askToDelete],
    ],
  },
  {
    name: 'planning together',
    visitor: 'owner',
    views: [
      ['TripEditor', '/trip-editor'],
      ['AddStop', '/trips/:trip/add'],
      ['StopEditor', '/trips/:trip/stop?stopId=:stop'],
      ['Draft', '/trips/:trip/draft?dayId=:day'],
      ['DayCity', '/trips/:trip/city?dayId=:day'],
      ['NoteEditor', '/trips/:trip/note'],
      ['AddToTrip', '/add-to-trip?stops=:stops'],
      ['DiningCard', '/trips/:trip/dining-card'],
      ['CalendarImport', '/trips/:trip/calendar'],
      ['Members', '/trips/:trip/members'],
      ['Members-invite', '/trips/:trip/members', openSheet(/, Pending/)],
      ['Members-guest', '/trips/:trip/members', openSheet(/^Grandma, Guest/)],
      ['Members-member', '/trips/:trip/members', openSheet(/^Tom, /)],
      ['History', '/trips/:trip/history'],
    ],
  },
  {
    name: 'importing and exporting lists',
    visitor: 'owner',
    views: [
      ['IdeaImport', '/trips/:trip/import'],
      ['IdeaImport-unsure', '/trips/:trip/import', reviewList(/^Unsure/)],
      ['IdeaImport-matched', '/trips/:trip/import', reviewList(/^Matched/)],
      ['Trip-export', '/trips/:trip', openExport],
    ],
  },
  {
    name: 'ideas',
    visitor: 'owner',
    views: [
      ['Trip-ideas', '/trips/:trip?view=ideas'],
      ['Trip-idea', '/trips/:trip?view=ideas', openSheet(/^Vatican Museums/)],
      ['Trip-ideaDays', '/trips/:trip?view=ideas', openSheet('Add Vatican Museums to a day')],
      ['AddStop-ideas', '/trips/:trip/add?to=ideas'],
      ['IdeaEditor', '/trips/:trip/idea?ideaId=:idea'],
    ],
  },
  {
    name: 'stays and journeys',
    visitor: 'owner',
    views: [
      ['StopEditor-stay', '/trips/:trip/stop?type=lodging'],
      ['StopEditor-journey', '/trips/:trip/stop?type=transport'],
      ['Trip-day', '/trips/:trip', openSheet('More for day 1')],
      ['Trip-directions', '/trips/:trip', openSheet(/^Directions, /)],
    ],
  },
  {
    name: 'publishing and photos',
    visitor: 'owner',
    views: [
      ['Publish', '/trips/:trip/publish'],
      ['Community', '/community'],
      ['SavedTrips', '/saved-trips'],
      ['CommunityTrip-copy', '/community/:published', openSheet('Copy to my trips')],
      ['Photos', '/trips/:trip/photos'],
      ['Photo', '/trips/:trip/photos/:photo'],
      ['Poster', '/trips/:trip/poster'],
      ['Reel', '/trips/:trip/reel'],
      ['KeptPhotos', '/kept-photos', keepPhotoOfDeletedTrip],
    ],
  },
  {
    name: 'exploring and alerts',
    visitor: 'owner',
    views: [
      ['Explore', '/explore'],
      ['Explore-map', '/explore', press('Map')],
      ['EatNow', '/eat-now', openEatNow],
      ['Place', '/places/:place'],
      ['TruckStop', '/truck-stops/:truck'],
      ['SavedPlaces', '/saved'],
      ['VisitReport', '/visit-report?placeId=:place'],
      ['OwnVisits', '/profile/visits'],
      ['SubmitPlace', '/submit'],
      ['Alerts', '/alerts'],
      ['AlertSettings', '/alert-settings'],
      ['FollowCity', '/follow'],
      ['City', '/cities/:city'],
      ['Event', '/events/:event'],
      ['EventEditor', '/event-editor'],
      ['Interested', '/interested'],
    ],
  },
  {
    name: 'a new account',
    visitor: 'newcomer',
    views: [
      ['Trips-empty', '/'],
      ['SharedLink', '/share?title=Mama+Eat&url=https://maps.app.goo.gl/abc'],
      ['Alerts-empty', '/alerts'],
      ['Join', '/join'],
      ['Profile', '/profile'],
      ['Paywall', '/plus'],
      ['ChangeName', '/profile/name'],
      ['Diners', '/profile/who-is-eating'],
      ['ChangePassword', '/profile/password'],
      ['ChangeEmail', '/profile/email'],
      ['RecoveryCode', '/profile/recovery-code'],
      ['RecoveryCode-made', '/profile/recovery-code', makeRecoveryCode],
      ['Devices', '/profile/devices'],
      ['DownloadData', '/profile/download'],
      ['Credits', '/profile/credits'],
      ['HiddenContributors', '/hidden-contributors'],
      ['Report', '/report/place/:place'],
      ['DeleteAccount', '/delete-account'],
    ],
  },
  {
    name: 'signed out',
    visitor: 'stranger',
    views: [
      ['SignIn', '/sign-in'],
      ['Register', '/register'],
      ['Recover', '/forgot-password'],
      ['ResetPassword', '/reset-password/ended'],
      ['Join-invited', '/join/:code'],
      ['CommunityTrip', '/community/:published'],
      ['Register-disclaimer', '/register', register],
    ],
  },
  {
    name: 'moderating',
    visitor: 'moderator',
    views: [
      ['Moderation', '/moderation'],
      ['Suspensions', '/moderation/suspensions'],
    ],
  },
];

/** Runs in the page. Gives the text that sticks out of the window, or is cut short where it names the screen. */
function misfits() {
  const scrollsSideways = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const isCut = (node) => node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 2;
  const sticksOut = (node) => node.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(node);
  const found = [...document.querySelectorAll('[dir=auto]')].filter(
    (node) =>
      node.checkVisibility({ visibilityProperty: true }) &&
      !node.closest('[aria-hidden=true]') &&
      (sticksOut(node) || (node.closest('[data-testid=page-heading]') && isCut(node))),
  );
  if (document.documentElement.scrollWidth > window.innerWidth) found.push(document.documentElement);
  return found.map((node) => `does not fit: ${node.textContent.slice(0, 60)}`);
}

async function settle(page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
}

/** Putting axe into a page costs more than a scan, so later scans use the first one's copy and leave out the map. */
async function seriousFaults(page, look) {
  const isFirstScan = look === LOOKS[0];
  const { violations } = await new AxeBuilder({ page, axeSource: isFirstScan ? undefined : ';' })
    .setLegacyMode()
    .options({
      iframes: isFirstScan,
      resultTypes: ['violations'],
      ...(look.scan === 'contrast' && { runOnly: ['color-contrast'] }),
    })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}

/** As when the browser's language is changed. The next page load is in English again, so the tours can use its words. */
async function switchBrowserTo(page, language) {
  await page.evaluate((code) => {
    Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

async function problemsInEveryLook(page, name) {
  const problems = [];
  for (const one of LOOKS) {
    const { size, colorScheme, language } = one;
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    if (language) await switchBrowserTo(page, language);
    await settle(page);
    const look = `${name}.${language ?? colorScheme}-${size.width}`;
    const found = [...(await seriousFaults(page, one)), ...(await page.evaluate(misfits))];
    problems.push(...found.map((problem) => `${look}: ${problem}`));
    if (process.env.SCREENSHOTS) {
      // Sheets and map tiles are still moving after a resize.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}.png` });
    }
  }
  return problems;
}

// The tours are the longest tests, and each furnishes its own account.
test.describe.configure({ mode: 'parallel' });

test('every route is on a tour', () => {
  const routes = [...readFileSync(ROUTES_FILE, 'utf8').matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name);
  const toured = TOURS.flatMap(({ views }) => views.map(([name]) => name.split('-')[0]));
  expect(new Set(toured)).toEqual(new Set(routes));
});

for (const { name: tour, visitor, views } of TOURS) {
  test(`screens fit and pass axe, light and dark, at three widths and in German: ${tour}`, async ({
    phone,
    account,
    server,
  }) => {
    test.setTimeout(60_000 * (views.length + 1));
    const world = await furnish(account);
    const page = await phone(await VISITORS[visitor](world, { account, server }));
    const problems = [];
    for (const [name, pattern, step] of views) {
      const address = pattern.replace(/:(\w+)/g, (_match, key) => world.ids[key]);
      await page.setViewportSize(LOOKS[0].size);
      await page.emulateMedia({ colorScheme: LOOKS[0].colorScheme });
      await page.goto(address);
      await settle(page);
      // An address that matches no screen falls back to the first one.
      expect(new URL(page.url()).pathname, name).toBe(address.split('?')[0]);
      await step?.(page, world);
      problems.push(...(await problemsInEveryLook(page, name)));
    }
    expect(problems).toEqual([]);
  });
}

test('a screen whose code did not arrive offers Back, and opens on Retry', async ({ phone, account }) => {
  const page = await phone(await account(), '/profile', { serviceWorkers: 'block' });
  await page.route(/SavedPlacesScreen/, (route) => route.abort());
  await press('Saved places')(page);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, 'Back')).toBeVisible();
  await page.unrouteAll();
  await press('Retry')(page);
  await expect(page.getByRole('heading', { name: 'Saved places', exact: true })).toBeVisible();
});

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
  await choose(button(page, /^Add (?!stop|a stay|a journey)/).first());
  await choose(button(page, 'Done'));
  await choose(stopRow(page, 'Listed').getByRole('button').first());
  await choose(button(page, 'Move to day'));
  await choose(page.getByRole('dialog').getByRole('button', { name: /^Day 3/ }));
  await expectItinerary(page, ['Day 1', 'Day 2', 'Day 3', 'Listed']);
});
