import { randomUUID } from 'node:crypto';
import { wordingFor } from '../backend/src/services/wording.js';
import {
  addStop,
  appKeptOffline,
  button,
  createTrip,
  expect,
  field,
  PASSWORD,
  test,
  text,
} from './support/fixtures.js';
import { invite } from './support/sharing.js';

const [{ t: german }, { t: italian }] = [await wordingFor('de'), await wordingFor('it')];

const wordsFetched = (page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name }) => /words-(\w\w)-/.exec(name)?.[1] ?? []),
  );

test('an Italian browser opens an invite, registers, edits the plan and recovers its password', async ({
  account,
  phone,
}) => {
  const t = italian;
  const press = (page, key) => button(page, t(key)).click();
  async function fill(page, values) {
    for (const [key, value] of Object.entries(values)) await field(page, t(key)).fill(value);
  }
  const owner = await account('Maria');
  const trip = await createTrip(owner);
  const stop = await addStop(owner, trip, 0, { title: 'Forno', time: '13:30' });
  const { inviteCode } = await invite(owner, trip);
  const email = `${randomUUID()}@example.com`;

  const page = await phone(null, `/join/${inviteCode}`, { locale: 'it-IT' });
  await expect(text(page, t('members.join.invitedBy', { name: 'Maria' }))).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  expect(await wordsFetched(page)).toEqual(['it']);
  await press(page, 'members.join.register');
  await fill(page, { 'auth.email': email, 'auth.password': PASSWORD });
  await press(page, 'auth.register');
  await expect(text(page, t('rules.required', { label: t('rules.labels.ownName') }))).toBeVisible();
  await fill(page, { 'auth.name': 'Giulia' });
  await press(page, 'auth.register');
  await press(page, 'auth.disclaimer.accept');
  await press(page, 'members.join.accept');

  await text(page, 'Forno').first().click();
  await press(page, 'common.edit');
  await fill(page, { 'trips.stop.time': '14:00' });
  await press(page, 'common.save');
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops)
    .toMatchObject([{ id: stop.id, time: '14:00' }]);

  await page.goto('/');
  await press(page, 'account.recovery.get');
  await fill(page, { 'account.password.own': PASSWORD });
  await press(page, 'account.recovery.make');
  const code = await page.getByTestId('recovery-code').innerText();

  const later = await phone(null, '/sign-in', { locale: 'it-IT' });
  await fill(later, { 'auth.email': email, 'auth.password': 'una password sbagliata' });
  await press(later, 'auth.signIn');
  await expect(text(later, t('refusals.wrongCredentials'))).toBeVisible();
  await press(later, 'auth.forgotten');
  await fill(later, {
    'auth.email': email,
    'account.links.RecoveryCode': code,
    'account.password.new': 'polenta e risotto',
  });
  await press(later, 'account.password.save');
  await expect(text(later, trip.title)).toBeVisible();
});

test('a chosen language needs no restart, and is kept with no signal', async ({ account, phone }) => {
  const page = await phone(await account(), '/profile');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(text(page, german('language.machineTranslated'))).toBeVisible();
  await expect(page.getByRole('tab', { name: german('common.tabs.Trips') })).toBeVisible();
  await page.reload();
  await appKeptOffline(page);
  await expect.poll(() => page.evaluate(isGermanKept)).toBe(true);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, german('language.machineTranslated'))).toBeVisible();
});

async function isGermanKept() {
  const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
  return kept.flat().some(({ url }) => url.includes('words-de'));
}

test('Sign-in keeps what was typed through a switch, and a failed one changes nothing', async ({ phone }) => {
  const page = await phone(null, '/sign-in', { serviceWorkers: 'block' });
  await field(page, 'Email').fill('sam@example.com');
  await button(page, 'English').click();
  await page.route(/words-de/, (route) => route.abort());
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(text(page, 'This needs a connection')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(field(page, german('auth.email'))).toHaveValue('sam@example.com');
  await expect(button(page, german('auth.signIn'))).toBeVisible();
});

test('an American browser gets 12 hours, and weeks that start on Sunday', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Forno', time: '13:30' });
  const page = await phone(owner, `/trips/${trip.id}`, { locale: 'en-US' });
  await expect(text(page, /1:30\sPM/).first()).toBeVisible();
  await page.goto('/');
  await button(page, 'New trip').click();
  await expect(button(page, /^\w+day, \d+ \w+ \d{4}$/).first()).toHaveAccessibleName(/^Sunday/);
});

test('a first start that loses its signal shows no keys, and finds its language when it can', async ({ phone }) => {
  const page = await phone(null, '/sign-in', { locale: 'de-DE' });
  let missing = /words-(de|en)-/;
  await page.route(/words-/, (route) => (missing?.test(route.request().url()) ? route.abort() : route.continue()));
  const englishRefused = page.waitForEvent('requestfailed', (request) => /words-en-/.test(request.url()));
  await page.reload();
  await englishRefused;
  await page.waitForEvent('requestfailed', (request) => /words-de-/.test(request.url()));
  await expect(page.locator('body')).not.toContainText('auth.');
  missing = /words-de-/;
  await expect(button(page, 'Sign in')).toBeVisible();
  missing = null;
  await expect(button(page, german('auth.signIn'))).toBeVisible();
});
