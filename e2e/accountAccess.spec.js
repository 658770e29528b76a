import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { resetPath } from './support/admin.js';
import { addStop, button, createTrip, expect, field, PASSWORD, test, text } from './support/fixtures.js';
import { dropLinkDuring } from './support/lostReplies.js';

const NEW_PASSWORD = 'buckwheat galettes';

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('someone registers, saves a recovery code, forgets the password and gets back in', async ({ phone }) => {
  const email = `${randomUUID()}@example.com`;
  const first = await phone(null, '/register');
  await fill(first, { 'Your name': 'Sam', Email: email, Password: PASSWORD });
  await button(first, 'Create account').click();
  await button(first, 'I will confirm with each venue').click();
  await button(first, 'Get a recovery code').click();
  await fill(first, { 'Your password': PASSWORD });
  await button(first, 'Make a code').click();
  const code = await first.getByTestId('recovery-code').innerText();
  await button(first, 'I have saved it').click();
  await expect(text(first, 'Create your first trip')).toBeVisible();
  await expect(button(first, 'Get a recovery code')).toHaveCount(0);

  const page = await phone(null, '/sign-in');
  await button(page, 'Forgot your password?').click();
  await expect(text(page, /the person who runs this server/)).toBeVisible();
  await fill(page, { Email: email, 'Recovery code': 'AAAA', 'New password': NEW_PASSWORD });
  await button(page, 'Save new password').click();
  await expect(text(page, /do not match/)).toBeVisible();

  // The code is used up while the connection drops, and the second try still gets in.
  await fill(page, { 'Recovery code': code.toLowerCase() });
  const reconnect = await dropLinkDuring(page, 'POST', /recover$/, () => button(page, 'Save new password').click());
  await expect(text(page, /may already work/)).toBeVisible();
  await reconnect();
  await button(page, 'Save new password').click();
  await button(page, 'No thanks').click();
  await expect(button(page, 'Get a recovery code')).toHaveCount(0);

  await first.reload();
  await expect(button(first, 'Sign in')).toBeVisible();
});

test('the operator’s link opens where someone else is signed in, and only once', async ({ phone, account, server }) => {
  const user = await account();
  await createTrip(user, { title: 'Locked away' });
  const link = resetPath(server, user.email);
  const page = await phone(await account(), link);
  await expect(text(page, user.email)).toBeVisible();
  await fill(page, { 'New password': NEW_PASSWORD });
  await button(page, 'Save new password').click();
  await button(page, 'Go to my trips').click();
  await expect(text(page, 'Locked away')).toBeVisible();
  await page.goto(link);
  await expect(text(page, 'This link has been used or is too old')).toBeVisible();
});

test('Profile signs other devices out and downloads the account’s data', async ({ phone, account }) => {
  const user = await account();
  await addStop(user, await createTrip(user), 0, { title: 'Mama Eat' });
  const page = await phone(null, '/sign-in');
  await fill(page, { Email: user.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await button(page, 'Signed-in devices').click();
  await expect(text(page, /^Chrom.* on /)).toBeVisible();
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(text(page, /^Last used/)).toHaveCount(0);
  await user.raw.get('/me').expect(401);

  await button(page, 'Back').click();
  await button(page, 'Download my data').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download the zip').click();
  const files = Object.entries(unzipSync(await readFile(await (await downloading).path())));
  expect(strFromU8(files.find(([name]) => name.endsWith('trip.txt'))[1])).toContain('Mama Eat');
});
