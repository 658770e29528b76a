import { button, expect, field, PASSWORD, test, text, titlesByDay } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { addStopInApp, goOffline, sharedTrip, writeNote } from './support/sharing.js';

const noteOnServer = async (member, trip) => (await member.get(`/trips/${trip.id}`)).stops[0].note;

/** Closes the app and opens it afresh, with nothing left in the browser's ordinary cache. */
async function coldStart(page) {
  const context = page.context();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  return reopened;
}

async function signIn(page, { email }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('acceptance 10: a trip that was never opened starts cold in airplane mode, and its edit syncs on reconnecting', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const owner = await phone(maria, `/trips/${trip.id}`);
  let page = await phone(tom);
  await expect(text(page, 'Rome, 3 days')).toBeVisible();
  await goOffline(page);

  page = await coldStart(page);
  await text(page, 'Rome, 3 days').click();
  await writeNote(page, 'Forno', 'They have a separate oven');
  await expect(page.getByRole('img', { name: 'Waiting to be sent' })).toBeVisible();

  page = await coldStart(page);
  await expect(text(page, 'Offline · 1 edit waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(stopRow(owner, 'They have a separate oven')).toBeVisible();
  await expect(text(page, /edit waiting/)).toHaveCount(0);

  const kept = await page.evaluate(async () => {
    const names = await caches.keys();
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map((request) => new URL(request.url).pathname);
  });
  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => path.startsWith('/api'))).toEqual([]);
});

test('two tabs edit offline, one is closed, and both edits arrive once', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const first = await phone(tom, `/trips/${trip.id}`);
  await goOffline(first);
  const second = await first.context().newPage();
  await second.goto(`/trips/${trip.id}`);
  await addStopInApp(first, 'From the first tab');
  await addStopInApp(second, 'From the second tab');
  await expect(text(first, 'Offline · 2 edits waiting')).toBeVisible();
  await second.close();
  await first.context().setOffline(false);
  await expect
    .poll(async () => (await titlesByDay(maria, trip))[0])
    .toEqual(['Forno', 'From the first tab', 'From the second tab']);
});

test('a stale edit gets the banner and can be put back, and History restores what that overwrote', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const page = await phone(tom, `/trips/${trip.id}`);
  await goOffline(page);
  await writeNote(page, 'Forno', 'Tom: booked for 7');
  await stopRow(page, 'Forno').getByRole('button').click();
  for (const name of ['Mark visited', 'Close']) await button(page, name).click();
  await maria.patch(`/stops/${stop.id}`, { note: 'Maria: booked for 8' });
  await page.context().setOffline(false);

  await expect(text(page, 'Updated by Maria').first()).toBeVisible();
  await expect(stopRow(page, 'Maria: booked for 8')).toBeVisible();
  await expect(text(page, 'Tom: booked for 7')).toBeVisible();
  await button(page, 'Use mine').click();
  await expect
    .poll(async () => (await maria.get(`/trips/${trip.id}`)).stops[0])
    .toMatchObject({ note: 'Tom: booked for 7', visited: true });

  const history = await phone(maria, `/trips/${trip.id}/history`);
  await expect(text(history, 'Tom changed Forno').first()).toBeVisible();
  await button(history, 'Restore this text').first().click();
  await expect(stopRow(page, 'Maria: booked for 8')).toBeVisible();
});

test('History brings back a stop that someone removed, with its note', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  await tom.delete(`/stops/${stop.id}`);
  const page = await phone(maria, `/trips/${trip.id}/history`);
  await button(page, 'Bring back').click();
  await expect(button(page, 'Bring back')).toHaveCount(0);
  expect(await noteOnServer(maria, trip)).toBe('Ask about the fryer');
});

test('a note written as private stays so, though someone shared the old one meanwhile', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const page = await phone(tom, `/trips/${trip.id}`);
  await goOffline(page);
  await maria.patch(`/stops/${stop.id}`, { notePrivate: false });
  await writeNote(page, 'Forno', 'Door code 4411');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await maria.get(`/trips/${trip.id}`)).stops[0])
    .toMatchObject({ note: 'Door code 4411', notePrivate: true });
});

test('demoted while offline: the edit is rolled back and its author is told', async ({ account, phone }) => {
  const { maria, tom, trip, seat } = await sharedTrip(account);
  const page = await phone(tom, `/trips/${trip.id}`);
  await goOffline(page);
  await addStopInApp(page, 'Market');
  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  await page.context().setOffline(false);
  await expect(text(page, 'Your new stop “Market” was not saved')).toBeVisible();
  await expect(stopRow(page, 'Market')).toHaveCount(0);
  await expect(button(page, /^Add stop/)).toHaveCount(0);
});

test('removed while offline: the trip is purged and the unsent text is offered', async ({ account, phone }) => {
  const { maria, tom, trip, seat } = await sharedTrip(account);
  const page = await phone(tom, `/trips/${trip.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await goOffline(page);
  await writeNote(page, 'Forno', 'Try the focaccia');
  await maria.delete(`/members/${seat.id}`);
  await page.context().setOffline(false);
  await button(page, 'Copy text').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Forno\nTry the focaccia');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ask about the fryer');
});

test('sign-out warns of an unsent edit, which the next account never sends and its author’s next sign-in does', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const stranger = await account('Ann');
  const page = await phone(tom, `/trips/${trip.id}`);
  await goOffline(page);
  await writeNote(page, 'Forno', 'From Tom');
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 edit has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(false);
  await signIn(page, stranger);
  await expect(text(page, 'Create your first trip')).toBeVisible();
  expect(await noteOnServer(maria, trip)).toBe('Ask about the fryer');

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, tom);
  await expect.poll(() => noteOnServer(maria, trip)).toBe('From Tom');
});
