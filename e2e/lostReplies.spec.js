import { execFileSync } from 'node:child_process';
import { publishTrip } from '../backend/test/support/community.js';
import { addStop, button, createTrip, expect, field, PASSWORD, test, text } from './support/fixtures.js';
import { dropLinkDuring } from './support/lostReplies.js';
import { invite } from './support/sharing.js';

const UNKNOWN = 'we cannot tell yet whether this was saved';

async function loseTrackOf(page, method, path, press) {
  const mend = await dropLinkDuring(page, method, path, () => button(page, press).click());
  await expect(text(page, UNKNOWN)).toBeVisible();
  await mend();
}

test('after an editor’s invite whose reply was lost, the same form makes a viewer’s', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}/members`);
  await loseTrackOf(page, 'POST', /invites$/, 'Create invite');
  await page
    .getByRole('radio', { name: /^Viewer/ })
    .or(page.getByRole('tab', { name: /^Viewer/ }))
    .click();
  await button(page, 'Create invite').click();

  await expect(button(page, 'Share link')).toBeVisible();
  const { members } = await owner.get(`/trips/${trip.id}`);
  const { inviteCode } = members.find(({ role }) => role === 'viewer');
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`${inviteCode.slice(0, 4)}.?${inviteCode.slice(4)}`));
  await button(page, 'Close').click();
  await expect(text(page, 'Your earlier try made an invite for an editor')).toBeVisible();
});

test('an invite whose reply was lost, and that has been used since, is not given to the next guest', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const members = async () => (await owner.get(`/trips/${trip.id}`)).members;
  const page = await phone(owner, `/trips/${trip.id}/members`);
  await loseTrackOf(page, 'POST', /invites$/, 'Create invite');
  await (await account()).post(`/invites/${(await members())[1].inviteCode}/accept`);
  await button(page, 'Create invite').click();

  await expect(button(page, 'Share link')).toBeVisible();
  expect((await members()).map(({ state }) => state).sort()).toEqual(['active', 'active', 'pending']);
});

test('a publish whose reply was lost does not stand in for a later one', async ({ account, phone }) => {
  const owner = await account('Olivia', { plus: true });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0);
  const page = await phone(owner, `/trips/${trip.id}/publish`);
  await loseTrackOf(page, 'POST', /publish$/, 'Publish trip');
  await expect(button(page, 'Unpublish')).toBeVisible();
  await addStop(owner, trip, 1);
  await button(page, 'Update published trip').click();
  await expect.poll(async () => (await owner.get(`/trips/${trip.id}`)).hasUnpublishedChanges).toBe(false);
});

test('a copy whose reply was lost takes the date that is chosen next', async ({ account, phone }) => {
  const { shared } = await publishTrip(await account('Olivia', { plus: true }));
  const reader = await account();
  const page = await phone(reader, `/community/${shared.id}`);
  await button(page, 'Copy to my trips').click();
  await field(page, 'First day').fill('2031-03-01');
  await loseTrackOf(page, 'POST', /copy$/, 'Copy trip');
  await field(page, 'First day').fill('2031-03-02');
  await button(page, 'Copy trip').click();

  await expect(text(page, /^Copied\./)).toBeVisible();
  const { items } = await reader.get('/trips');
  expect(items).toMatchObject([{ startDate: '2031-03-02', endDate: '2031-03-04' }]);
  const { days, stops } = await reader.get(`/trips/${items[0].id}`);
  expect(stops[0].dayId).toBe(days[0].id);
});

test('a copy whose reply was lost, and that has been deleted since, can be made again', async ({ account, phone }) => {
  const { shared } = await publishTrip(await account('Olivia', { plus: true }));
  const reader = await account();
  const page = await phone(reader, `/community/${shared.id}`);
  await button(page, 'Copy to my trips').click();
  await loseTrackOf(page, 'POST', /copy$/, 'Copy trip');
  await reader.delete(`/trips/${(await reader.get('/trips')).items[0].id}`);
  await button(page, 'Copy trip').click();

  await expect(text(page, /^Copied\./)).toBeVisible();
  expect((await reader.get('/trips')).items).toHaveLength(1);
});

test('a deletion or a new password that shows only after a restart is explained on Sign-in', async ({
  account,
  phone,
}) => {
  const leaver = await account();
  const page = await phone(leaver, '/delete-account');
  await field(page, 'Your password').fill(PASSWORD);
  await loseTrackOf(page, 'DELETE', /me$/, 'Delete my account');
  await page.reload();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(leaver.id);

  const other = await phone(await account(), '/profile/password');
  await field(other, 'Current password').fill(PASSWORD);
  await field(other, 'New password').fill('buckwheat galettes');
  await loseTrackOf(other, 'POST', /password$/, 'Save new password');
  await other.reload();
  await expect(text(other, 'Sign in with the new one.')).toBeVisible();
});

test('Sign-in says why a session ended', async ({ account, phone }) => {
  const user = await account();
  const trip = await createTrip(user);
  const page = await phone(user, `/trips/${trip.id}`);
  await expect(text(page, 'Itinerary')).toBeVisible();
  await user.post('/auth/logout');
  await expect(text(page, 'You were signed out')).toBeVisible();
});

test('when Plus ends while the app is open, inviting and publishing offer the upgrade', async ({
  account,
  phone,
  server,
}) => {
  const owner = await account('Olivia', { plus: true });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0);
  for (let i = 0; i < 3; i += 1) await invite(owner, trip);
  const members = await phone(owner, `/trips/${trip.id}/members`);
  const publish = await phone(owner, `/trips/${trip.id}/publish`);
  await expect(text(members, '4 of 20 seats')).toBeVisible();
  await expect(button(publish, 'Publish trip')).toBeEnabled();
  execFileSync(process.execPath, ['backend/cli.js', 'plan', owner.email, 'free'], {
    env: { ...process.env, ...server.env },
  });

  await button(members, 'Create invite').click();
  await expect(button(members, 'Upgrade to Plus')).toBeVisible();
  await button(publish, 'Publish trip').click();
  await button(publish, 'Upgrade to publish').click();
  await expect(button(publish, 'Upgrade to Plus')).toBeVisible();
});
