import { appKeptOffline, addStop, button, createTrip, expect, field, inDays, text } from './fixtures.js';
import { stopRow } from './itinerary.js';

export const invite = (owner, trip, fields) => owner.post(`/trips/${trip.id}/invites`, { role: 'editor', ...fields });

/** Maria's upcoming trip with one stop, which Tom has joined. */
export async function sharedTrip(account, role = 'editor') {
  const [maria, tom] = [await account('Maria'), await account('Tom')];
  const trip = await createTrip(maria, { startDate: inDays(10), endDate: inDays(12) });
  const stop = await addStop(maria, trip, 0, { title: 'Forno', note: 'Ask about the fryer' });
  const seat = await invite(maria, trip, { role });
  await tom.post(`/invites/${seat.inviteCode}/accept`);
  return { maria, tom, trip, stop, seat };
}

export async function addStopInApp(page, title) {
  await button(page, 'Add stop to day 1').click();
  await button(page, 'Write your own').click();
  await field(page, 'Name').fill(title);
  await button(page, 'Add stop').click();
  await expect(stopRow(page, title).or(button(page, 'Done'))).toBeVisible();
  if (await button(page, 'Done').isVisible()) await button(page, 'Done').click();
}

export async function writeNote(page, title, note) {
  await stopRow(page, title).getByRole('button').click();
  await button(page, 'Edit').click();
  await field(page, /^Note/).fill(note);
  await button(page, 'Save').click();
  await expect(stopRow(page, note)).toBeVisible();
}

/** Waits until the browser holds the app's own files, then cuts the network. */
export async function goOffline(page) {
  await appKeptOffline(page);
  await page.context().setOffline(true);
  await expect(text(page, /^Offline ·/).first()).toBeVisible();
}
