import { button, expect, field, PASSWORD, test, text } from './support/fixtures.js';

test('Profile upgrades, restores, renames and keeps the theme', async ({ account, phone }) => {
  const page = await phone(await account('Maria'), '/profile');
  await expect(button(page, 'Moderation')).toHaveCount(0);
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'no purchase to restore')).toBeVisible();
  await button(page, 'Upgrade').click();
  await expect(text(page, 'No money is charged')).toBeVisible();
  await button(page, 'Upgrade to Plus').click();
  await expect(text(page, 'Plus plan')).toBeVisible();

  await button(page, 'Change name').click();
  await field(page, 'Your name').fill('Maria Rossi');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(text(page, 'Maria Rossi')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await button(page, 'Data credits').click();
  await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
});

test('changing the password keeps this device signed in and ends the old session', async ({ account, phone }) => {
  const maria = await account('Maria');
  const page = await phone(maria, '/profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('buckwheat galettes');
  await button(page, 'Save new password').click();
  await expect(text(page, 'That is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save new password').click();
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'no purchase to restore')).toBeVisible();
  expect((await maria.raw.get('/me')).status).toBe(401);
});
