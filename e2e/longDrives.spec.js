import { addStop, button, createTrip, expect, field, inDays, test, text, titlesByDay } from './support/fixtures.js';
import { expectItinerary } from './support/itinerary.js';
import { goOffline } from './support/sharing.js';

const sheet = (page) => page.getByRole('dialog');

async function driveFromRome(owner) {
  const trip = await createTrip(owner, { startDate: inDays(10), endDate: inDays(12) });
  await addStop(owner, trip, 0, { title: 'Ostia Antica', type: 'activity', lat: 41.7556, lng: 12.2917 });
  await addStop(owner, trip, 0, { title: 'Gran Sasso', type: 'activity', lat: 42.4425, lng: 13.5586 });
  return trip;
}

test('a long drive with no route lists food near the straight line, and a place is added offline', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await driveFromRome(owner);
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, /^Food on this drive/).click();
  await expect(text(sheet(page), /^Longest stretch with no listed place: .* in a straight line$/)).toBeVisible();
  await expect(text(sheet(page), /^No route is known/)).toBeVisible();
  await expect(text(sheet(page), /OpenStreetMap/).first()).toBeVisible();
  await expect(sheet(page)).not.toContainText(/\d (min|h)\b/);
  await button(sheet(page), 'Close').click();

  await goOffline(page);
  await page.reload();
  await button(page, /^Food on this drive/).click();
  await expect(text(sheet(page), /^Saved on this phone/)).toBeVisible();
  const add = button(sheet(page), /^Add /).first();
  const name = (await add.getAttribute('aria-label')).replace('Add ', '');
  await add.click();
  await page.context().setOffline(false);
  await expect.poll(async () => (await titlesByDay(owner, trip))[0]).toEqual(['Ostia Antica', name, 'Gran Sasso']);
});

test('days are swapped, put back and duplicated, and then the whole trip is', async ({ account, phone }) => {
  const owner = await account();
  const trip = await driveFromRome(owner);
  const page = await phone(owner, `/trips/${trip.id}`, { viewport: { width: 390, height: 1500 } });
  async function choose(action, day) {
    await button(page, 'More for day 1').click();
    await button(page, action).click();
    await button(sheet(page), day).click();
  }
  await choose(/^Swap with/, /^Day 2/);
  await expectItinerary(page, ['Day 1', 'Day 2', 'Ostia Antica', 'Gran Sasso', 'Day 3']);
  await button(page, 'Undo').click();
  await expectItinerary(page, ['Day 1', 'Ostia Antica', 'Gran Sasso', 'Day 2', 'Day 3']);
  await choose(/^Duplicate to/, /^Day 3/);
  await expect(text(page, '2 stops copied to day 3.')).toBeVisible();

  await button(page, 'Trip menu').click();
  await button(page, 'Duplicate trip').click();
  await field(page, 'First day').fill(inDays(40));
  await button(page, 'Duplicate').click();
  await expect(text(page, /^Duplicated\./)).toBeVisible();
  const copy = (await owner.get('/trips')).items.find(({ startDate }) => startDate === inDays(40));
  await expect(page).toHaveURL(new RegExp(copy.id));
  const drive = ['Ostia Antica', 'Gran Sasso'];
  expect(await titlesByDay(owner, copy)).toEqual([drive, [], drive]);
});
