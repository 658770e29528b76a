// Every form and main button is double-tapped while the server stores its write and the reply is cut.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { publishTrip } from '../backend/test/support/community.js';
import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { resetPath } from './support/admin.js';
import { addStop, button, createTrip, expect, field, inDays, PASSWORD, test, text } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { cutReply, doubleTap } from './support/lostReplies.js';
import { invite, sharedTrip } from './support/sharing.js';

const tripOf = (user, trip) => user.get(`/trips/${trip.id}`);
const countOf = async (user, list, query) => (await user.get(list, query)).items.length;
const FAR_AWAY = { lat: -21.2, lng: -159.8 };

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/**
 * One row for each file that holds a form, and for each other main button. A row opens its screen and gives:
 * `press`, the button; `write`, the call whose reply is cut; `shows`, what the user then sees;
 * and `stored()` with `once`, what the server must hold.
 */
const ROWS = {
  async RegisterScreen({ phone }) {
    const page = await phone(null, '/register');
    await fill(page, { 'Your name': 'Sam', Email: `${randomUUID()}@example.com`, Password: PASSWORD });
    return { page, press: 'Create account', write: ['POST', /register$/], shows: 'Always ask the venue' };
  },
  async SignInScreen({ phone, user }) {
    const page = await phone(null, '/sign-in');
    await fill(page, { Email: user.email, Password: PASSWORD });
    return { page, press: 'Sign in', write: ['POST', /login$/], shows: 'Create your first trip' };
  },
  async ChangeNameScreen({ phone, user }) {
    const page = await phone(user, '/profile');
    await button(page, 'Change name').click();
    await fill(page, { 'Your name': 'Maria Rossi' });
    return { page, press: 'Save', write: ['PATCH', /me$/], shows: 'Maria Rossi' };
  },
  async DinersScreen({ phone, user }) {
    const page = await phone(user, '/profile');
    await button(page, 'Who is eating').click();
    await page.getByRole('switch', { name: 'My child has celiac disease' }).click();
    return { page, press: 'Save', write: ['PATCH', /me$/], shows: 'Change password' };
  },
  async ChangePasswordScreen({ phone, user }) {
    const page = await phone(user, '/profile/password');
    await fill(page, { 'Current password': PASSWORD, 'New password': 'buckwheat galettes' });
    const stored = async () => (await user.raw.get('/me')).status;
    const shows = /^Your password has been changed\.$/;
    return { page, press: 'Save new password', write: ['POST', /password$/], shows, stored, once: 401 };
  },
  async ChangeEmailScreen({ phone, user }) {
    const page = await phone(user, '/profile/email');
    const email = `${randomUUID()}@example.com`;
    await fill(page, { 'New email': email, 'Your password': PASSWORD });
    const stored = async () => (await user.get('/me')).email;
    return { page, press: 'Save new email', write: ['POST', /email$/], shows: 'From now on', stored, once: email };
  },
  async RecoveryCodeScreen({ phone, user }) {
    const page = await phone(user, '/profile/recovery-code');
    await fill(page, { 'Your password': PASSWORD });
    async function stored() {
      const code = await page.getByTestId('recovery-code').innerText();
      return (await user.raw.post('/auth/recover', { email: user.email, code, password: PASSWORD })).status;
    }
    return {
      page,
      press: 'Make a code',
      write: ['POST', /recovery-code$/],
      shows: 'only this once',
      stored,
      once: 200,
    };
  },
  async RecoverScreen({ phone, user }) {
    const { code } = await user.post('/me/recovery-code', { password: PASSWORD });
    const page = await phone(null, '/forgot-password');
    await fill(page, { Email: user.email, 'Recovery code': code, 'New password': 'buckwheat galettes' });
    return { page, press: 'Save new password', write: ['POST', /recover$/], shows: 'Get a recovery code' };
  },
  async ResetPasswordScreen({ phone, user, server }) {
    const page = await phone(null, resetPath(server, user.email));
    await fill(page, { 'New password': 'buckwheat galettes' });
    return { page, press: 'Save new password', write: ['POST', /reset$/], shows: 'You are back in' };
  },
  async DeleteAccountScreen({ phone, user }) {
    await createTrip(user, { startDate: inDays(3), endDate: inDays(4) });
    const page = await phone(user, '/delete-account');
    await fill(page, { 'Your password': PASSWORD });
    const stored = () => page.evaluate((id) => JSON.stringify({ ...localStorage }).includes(id), user.id);
    const shows = 'Your account has been deleted.';
    return { page, press: 'Delete my account', write: ['DELETE', /me$/], shows, stored, once: false };
  },
  async PaywallScreen({ phone, user }) {
    const page = await phone(user, '/profile');
    await button(page, 'Upgrade').click();
    return { page, press: 'Upgrade to Plus', write: ['POST', /purchase$/], shows: 'Plus plan' };
  },
  async TripEditorScreen({ phone, user }) {
    const page = await phone(user, '/trip-editor?startDate=2030-06-01&cityId=3169070');
    await expect(field(page, 'Destination')).toHaveValue('Rome');
    const stored = () => countOf(user, '/trips');
    return { page, press: 'Create trip', write: ['POST', /trips$/], shows: 'Itinerary', stored, once: 1 };
  },
  async DayCityScreen({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/city?dayId=${trip.days[1].id}`);
    await fill(page, { City: 'Florence' });
    await button(page, /^Florence, .*Italy/).click();
    const stored = async () => (await tripOf(user, trip)).days.map(({ city }) => city?.name ?? null);
    return { page, press: 'Save', write: ['PATCH', /days\//], stored, once: [null, 'Florence', null] };
  },
  async DraftScreen({ phone, user }) {
    const trip = await createTrip(user, { endDate: '2030-06-01' });
    const { days } = await user.post(`/trips/${trip.id}/draft`, {});
    const page = await phone(user, `/trips/${trip.id}`);
    await button(page, 'Draft my days').click();
    await expect(button(page, 'Add 1 day')).toBeEnabled();
    const stored = async () => (await tripOf(user, trip)).stops.map(({ title }) => title);
    const once = days[0].stops.map(({ title }) => title);
    return { page, press: 'Add 1 day', write: ['POST', /stops$/], shows: 'Undo', stored, once };
  },
  async StopForm({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/stop`);
    await fill(page, { Name: 'Picnic' });
    const stored = async () => (await tripOf(user, trip)).stops.length;
    return { page, press: 'Add stop', write: ['POST', /stops$/], shows: 'Itinerary', stored, once: 1 };
  },
  async IdeaEditorScreen({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/idea`);
    await fill(page, { Name: 'Picnic' });
    const stored = async () => (await tripOf(user, trip)).ideas.length;
    return { page, press: 'Add to Ideas', write: ['POST', /batch$/], shows: 'Add ideas', stored, once: 1 };
  },
  async NoteEditorScreen({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/note`);
    await field(page, /^Note/).fill('Bring bread');
    const stored = async () => (await tripOf(user, trip)).note;
    return { page, press: 'Save', write: ['PATCH', /trips\/[^/]+$/], stored, once: 'Bring bread' };
  },
  async AddToTripScreen({ phone, user }) {
    const trip = await createTrip(user);
    const stops = encodeURIComponent(JSON.stringify([{ type: 'activity', title: 'Pantheon' }]));
    const page = await phone(user, `/add-to-trip?stops=${stops}`);
    const stored = async () => (await tripOf(user, trip)).stops.length;
    return { page, press: /^Day 2/, write: ['POST', /stops$/], shows: /Pantheon.* day 2/, stored, once: 1 };
  },
  async IdeaImportScreen({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/import`);
    await fill(page, { 'Paste names, addresses or links': 'Pantheon\nZia Rosa' });
    await button(page, 'Find these places').click();
    await expect(button(page, 'Add 2 ideas')).toBeVisible();
    const stored = async () => (await tripOf(user, trip)).ideas.length;
    return { page, press: 'Add 2 ideas', write: ['POST', /ideas\/batch$/], shows: '2 ideas added', stored, once: 2 };
  },
  async Swap({ phone, user }) {
    const trip = await createTrip(user, { startDate: inDays(3), endDate: inDays(3) });
    const [place] = (await user.get('/places/suggestions', { near: '41.8986,12.4769' })).items;
    await addStop(user, trip, 0, { ...stopFieldsFromPlace(place), time: '13:00' });
    const page = await phone(user, `/trips/${trip.id}`);
    await stopRow(page, place.name).getByRole('button').first().click();
    const stored = async () => (await tripOf(user, trip)).stops.map(({ placeId }) => placeId === place.id);
    return { page, press: /^Swap for/, write: ['POST', /swap$/], shows: 'Undo', stored, once: [false] };
  },
  async ShortenSheet({ phone, user }) {
    const trip = await createTrip(user, { endDate: '2030-06-01' });
    for (const [title, lng] of Object.entries({ A: 24.9365, C: 24.9505, B: 24.9385, D: 24.9525 }))
      await addStop(user, trip, 0, { type: 'activity', title, lat: 60.1675, lng });
    const page = await phone(user, `/trips/${trip.id}`, { viewport: { width: 390, height: 1400 } });
    await button(page, /^Shorten this day/).click();
    const stored = async () => (await tripOf(user, trip)).stops.map(({ title }) => title).join('');
    return { page, press: 'Use this order', write: ['PATCH', /stops\//], shows: 'Undo', stored, once: 'ABCD' };
  },
  async TripMenu({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}`);
    await button(page, 'Trip menu').click();
    await button(page, 'Delete trip').click();
    await expect(button(page, 'Cancel')).toBeVisible();
    return { page, press: /^Delete/, write: ['DELETE', /trips\//], shows: 'Create your first trip' };
  },
  async InviteForm({ phone, user }) {
    const trip = await createTrip(user);
    const page = await phone(user, `/trips/${trip.id}/members`);
    const stored = async () => (await tripOf(user, trip)).members.length;
    return { page, press: 'Create invite', write: ['POST', /invites$/], shows: 'Share link', stored, once: 2 };
  },
  async Invitation({ phone, user, account }) {
    const owner = await account('Tom');
    const { inviteCode } = await invite(owner, await createTrip(owner));
    const page = await phone(user, `/join/${inviteCode}`);
    return { page, press: 'Accept invite', write: ['POST', /accept$/], shows: 'Itinerary' };
  },
  async MemberSheet({ phone, account }) {
    const { maria, tom, trip } = await sharedTrip(account);
    const page = await phone(maria, `/trips/${trip.id}/members`);
    await button(page, /^Tom, /).click();
    await button(page, 'Hand the trip over').click();
    const stored = async () => (await tripOf(tom, trip)).role;
    return { page, press: 'Hand over', write: ['POST', /owner$/], shows: 'Tom now owns', stored, once: 'owner' };
  },
  async SharedTrip({ phone, account }) {
    const { maria, tom, trip } = await sharedTrip(account);
    const page = await phone(maria, '/delete-account');
    await button(page, 'Hand over to Tom').click();
    const stored = async () => (await tripOf(tom, trip)).role;
    return { page, press: 'Hand over', write: ['POST', /owner$/], shows: 'Tom now owns', stored, once: 'owner' };
  },
  async PublishScreen({ phone, account }) {
    const owner = await account('Olivia', { plus: true });
    const trip = await createTrip(owner);
    await addStop(owner, trip, 0, FAR_AWAY);
    const page = await phone(owner, `/trips/${trip.id}/publish`);
    const stored = async () => (await tripOf(owner, trip)).status;
    return { page, press: 'Publish trip', write: ['POST', /publish$/], shows: 'Unpublish', stored, once: 'published' };
  },
  async CopySheet({ phone, user, account }) {
    const { shared } = await publishTrip(await account('Olivia', { plus: true }));
    const page = await phone(user, `/community/${shared.id}`);
    await button(page, 'Copy to my trips').click();
    const stored = () => countOf(user, '/trips');
    return { page, press: 'Copy trip', write: ['POST', /copy$/], shows: /^Copied\./, stored, once: 1 };
  },
  async DuplicateForm({ phone, user }) {
    const page = await phone(user, `/trips/${(await createTrip(user)).id}`);
    await button(page, 'Trip menu').click();
    await button(page, 'Duplicate trip').click();
    const stored = () => countOf(user, '/trips');
    return { page, press: 'Duplicate', write: ['POST', /duplicate$/], shows: /^Duplicated\./, stored, once: 2 };
  },
  async SubmissionForm({ phone, user }) {
    const near = `${-40 - Math.random()},-120`;
    const page = await phone(user, `/submit?lat=${near.split(',')[0]}&lng=-120`);
    await fill(page, { Name: 'Crumbs' });
    const stored = () => countOf(user, '/places', { near, radiusKm: 0.1 });
    return { page, press: 'Add place', write: ['POST', /places$/], shows: 'Added by a traveller', stored, once: 1 };
  },
  async EventEditorScreen({ phone, user }) {
    const title = `Waffles ${randomUUID()}`;
    const page = await phone(user, '/event-editor?cityId=4035715', { viewport: { width: 390, height: 1400 } });
    await fill(page, { Title: title, 'Start date': inDays(9), 'Start time': '10:00', 'End time': '12:00' });
    await button(page, 'Drop a pin').click();
    await button(page, 'Pin the map’s centre').click();
    const stored = async () =>
      (await user.get('/events', { near: '-21.2,-159.78' })).items.filter((event) => event.title === title).length;
    return { page, press: 'Post event', write: ['POST', /events$/], shows: 'Cancel event', stored, once: 1 };
  },
  async VisitReportForm({ phone, user, account }) {
    const place = await addPlace(await account(), { name: randomUUID(), ...FAR_AWAY });
    const page = await phone(user, `/places/${place.id}`);
    await button(page, /^Report your visit/).click();
    await page.getByRole('radio', { name: 'Ate and felt fine' }).click();
    const stored = () => countOf(user, `/places/${place.id}/visit-reports`);
    return { page, press: 'Save report', write: ['PUT', /visit-report$/], shows: /report is saved/, stored, once: 1 };
  },
  async InterestButton({ phone, user }) {
    const times = { startsAt: `${inDays(9)}T10:00`, endsAt: `${inDays(9)}T12:00` };
    const event = await user.post('/events', { title: 'Tasting', ...FAR_AWAY, ...times });
    const page = await phone(user, `/events/${event.id}`);
    const stored = () => countOf(user, '/me/interests');
    return { page, press: 'Interested', write: ['PUT', /interest$/], shows: 'You are interested', stored, once: 1 };
  },
  async ReportScreen({ phone, user, account }) {
    const place = await addPlace(await account(), { name: randomUUID(), ...FAR_AWAY });
    const page = await phone(user, `/report/place/${place.id}`);
    await page.getByRole('radio', { name: /^Closed or gone/ }).click();
    return { page, press: 'Send report', write: ['POST', /reports$/], shows: 'A moderator will look at it.' };
  },
  async CaseCard({ phone, user, account, server }) {
    const place = await addPlace(await account(), { name: randomUUID(), ...FAR_AWAY });
    for (let i = 0; i < 3; i += 1) await report(await account(), { targetType: 'place', targetId: place.id });
    execFileSync(process.execPath, ['backend/cli.js', 'moderator', user.email], {
      env: { ...process.env, ...server.env },
    });
    const page = await phone({ ...user, user: await user.get('/me') }, '/moderation');
    const within = page.getByRole('article', { name: place.name });
    const stored = () => within.count();
    return { page, within, press: 'Restore', write: ['POST', /decisions$/], stored, once: 0 };
  },
};

for (const [name, open] of Object.entries(ROWS)) {
  test(`${name}: a double tap with a lost reply acts once, and says what happened`, async ({
    account,
    phone,
    server,
  }) => {
    const row = await open({ account, phone, server, user: await account('Maria') });
    const { page, within = page } = row;
    const cut = cutReply(page, ...row.write);
    expect(await doubleTap(page, button(within, row.press).first())).toBeNull();
    await cut;
    if (row.shows) await expect(text(page, row.shows).first()).toBeVisible();
    if (row.stored) await expect.poll(row.stored).toEqual(row.once);
    await expect(page.getByRole('alert').filter({ visible: true })).toHaveCount(0);
  });
}

test('every form has a row', () => {
  const forms = readdirSync('mobile/src', { recursive: true })
    .filter((file) => file.endsWith('.js') && /= useForm\(/.test(readFileSync(`mobile/src/${file}`, 'utf8')))
    .map((file) => path.basename(file, '.js'));
  expect(forms).toContain('StopForm');
  expect(forms.filter((form) => !(form in ROWS))).toEqual([]);
});
