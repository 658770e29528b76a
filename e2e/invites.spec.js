import { addStop, button, createTrip, expect, field, PASSWORD, test, text } from './support/fixtures.js';
import { addStopInApp, invite, sharedTrip } from './support/sharing.js';

test('acceptance 3: a free owner’s fifth invite is blocked with an upgrade prompt', async ({ account, phone }) => {
  const { maria, trip } = await sharedTrip(account);
  await invite(maria, trip, { label: 'Grandma' });
  const page = await phone(maria, `/trips/${trip.id}/members`);
  await button(page, 'Create invite').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, '4 of 4 seats')).toBeVisible();
  await expect(text(page, 'Pending', { exact: true })).toHaveCount(2);

  await field(page, 'Who is it for? (optional)').fill('Uncle Joe');
  await button(page, 'Create invite').click();
  await expect(text(page, 'Make room for everyone')).toBeVisible();
  expect((await maria.get(`/trips/${trip.id}`)).members).toHaveLength(4);

  await button(page, 'Upgrade to Plus').click();
  await expect(text(page, '4 of 20 seats')).toBeVisible();
  await button(page, 'Create invite').click();
  await expect(text(page, 'Invite for Uncle Joe')).toBeVisible();
});

test('acceptance 4: a companion joins from the link in 1 tap, and their stop reaches the owner within 10 s', async ({
  account,
  phone,
}) => {
  const [maria, tom] = [await account('Maria'), await account('Tom')];
  const trip = await createTrip(maria);
  await addStop(maria, trip, 0, { title: 'Forno' });
  const members = await phone(maria, `/trips/${trip.id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(members, 'Create invite').click();
  await button(members, 'Share link').click();
  await expect(button(members, 'Link copied')).toBeVisible();
  const link = await members.evaluate(() => navigator.clipboard.readText());

  const companion = await phone(tom, link);
  await expect(text(companion, 'Maria invites you to')).toBeVisible();
  await expect(text(companion, 'Forno')).toHaveCount(0);
  await button(companion, 'Accept invite').click();
  await expect(text(companion, 'Forno').first()).toBeVisible();

  const owner = await phone(maria, `/trips/${trip.id}`);
  await expect(text(owner, 'Forno').first()).toBeVisible();
  await addStopInApp(companion, 'Gelateria');
  await expect(text(owner, 'Gelateria').first()).toBeVisible({ timeout: 10_000 });
  await expect(text(owner, 'Updated by Tom')).toBeVisible();

  await companion.goto('/');
  await expect(text(companion, 'Rome, 3 days')).toBeVisible();
});

async function register(page, name) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I will confirm with each venue').click();
}

test('an invite survives registering and the disclaimer, and a second visit opens the trip', async ({
  account,
  phone,
}) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria);
  const { url } = await invite(maria, trip, { role: 'viewer' });
  const page = await phone(null, url);
  await expect(text(page, 'Join as a viewer')).toBeVisible();
  await button(page, 'Create an account to join').click();
  await register(page, 'Nonna');
  await button(page, 'Accept invite').click();
  await expect(page).toHaveURL(new RegExp(trip.id));

  await page.goto(url);
  await expect(page).toHaveURL(new RegExp(trip.id));
  expect((await maria.get(`/trips/${trip.id}`)).members.map((member) => member.displayName)).toEqual([
    'Maria',
    'Nonna',
  ]);
});

test('an invite survives signing in, and a restart on the way', async ({ account, phone }) => {
  const [maria, tom] = [await account('Maria'), await account('Tom')];
  const trip = await createTrip(maria);
  const { url } = await invite(maria, trip);

  const direct = await phone(null, url);
  await button(direct, 'Sign in to join').click();
  await field(direct, 'Email').fill(tom.email);
  await field(direct, 'Password').fill(PASSWORD);
  await button(direct, 'Sign in').click();
  await expect(button(direct, 'Accept invite')).toBeVisible();

  const restarted = await phone(null, url);
  await button(restarted, 'Create an account to join').click();
  await expect(field(restarted, 'Your name')).toBeVisible();
  await restarted.reload();
  await register(restarted, 'Nonna');
  await button(restarted, 'See invite').click();
  await button(restarted, 'Accept invite').click();
  await expect(restarted).toHaveURL(new RegExp(trip.id));
});

test('"Join with a code" explains a mistyped or revoked code, and takes a pasted link', async ({ account, phone }) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria);
  const [revoked, good] = [await invite(maria, trip), await invite(maria, trip)];
  await maria.delete(`/members/${revoked.id}`);
  const page = await phone(await account('Tom'));
  await button(page, 'Join with a code').click();
  async function enter(typed) {
    await field(page, 'Invite code or link').fill(typed);
    await button(page, 'Find invite').click();
  }

  await enter('AB10');
  await expect(text(page, 'A code has 8 letters and digits')).toBeVisible();
  await enter(revoked.inviteCode.toLowerCase());
  await expect(text(page, 'revoked this invite')).toBeVisible();
  await button(page, 'Enter another code').click();
  await enter(`Come along! ${good.url}`);
  await expect(button(page, 'Accept invite')).toBeVisible();
});

test('the owner changes a role, revokes an invite and removes a member; a member leaves', async ({
  account,
  phone,
}) => {
  const { maria, trip } = await sharedTrip(account);
  const ann = await account('Ann');
  await ann.post(`/invites/${(await invite(maria, trip)).inviteCode}/accept`);
  await invite(maria, trip, { label: 'Grandma' });
  const page = await phone(maria, `/trips/${trip.id}/members`);

  await button(page, /^Grandma, Pending/).click();
  await button(page, 'Resend').click();
  await expect(text(page, 'Good for 14 more days')).toBeVisible();
  await button(page, 'Revoke').click();
  await button(page, 'Tom, Editor').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Viewer' }).click();
  await expect.poll(async () => (await maria.get(`/trips/${trip.id}`)).members[1].role).toBe('viewer');
  await button(page, 'Remove from trip').click();
  await button(page, 'Remove').click();

  const leaver = await phone(ann, `/trips/${trip.id}/members`);
  await button(leaver, 'Leave trip').click();
  await leaver.getByRole('dialog').getByRole('button', { name: 'Leave trip' }).click();
  await expect(text(leaver, 'Create your first trip').first()).toBeVisible();
  await expect(text(page, '1 of 4 seats')).toBeVisible();
});
