import { addStop, button, createTrip, expect, field, test, text, titlesByDay } from './support/fixtures.js';
import { sharedTrip } from './support/sharing.js';

test('an error goes once another field has put it right', async ({ phone, account }) => {
  const page = await phone(await account(), '/trip-editor');
  await button(page, 'Create trip').click();
  await expect(text(page, 'The first day is required.')).toBeVisible();
  await expect(text(page, 'The title is required.')).toHaveCount(1);
  await field(page, 'Destination').fill('The lake');
  await expect(text(page, 'The title is required.')).toHaveCount(0);
  await expect(text(page, 'The first day is required.')).toBeVisible();
});

test('a form goes to its first error', async ({ phone, account }) => {
  const page = await phone(await account(), '/trip-editor', { viewport: { width: 320, height: 480 } });
  await field(page, /^Note/).fill('Bring bread');
  await expect(field(page, 'Destination')).not.toBeInViewport();
  await button(page, 'Create trip').click();
  await expect(field(page, 'Destination')).toBeInViewport();
});

test('a destination that was typed and not picked is asked about', async ({ phone, account }) => {
  const owner = await account();
  const page = await phone(owner, '/trip-editor?startDate=2030-06-01');
  await field(page, 'Destination').fill('barcelna');
  await button(page, 'Create trip').click();
  await button(page, 'Yes, Barcelona').click();
  await expect.poll(async () => (await owner.get('/trips')).items).toMatchObject([{ title: 'Barcelona, 1 day' }]);
});

test('a suggested title follows new dates, and a written one stays', async ({ phone, account }) => {
  const owner = await account();
  for (const [title, after] of [
    ['Rome, 3 days', 'Rome, 4 days'],
    ['Easter', 'Easter'],
  ]) {
    const trip = await createTrip(owner, { title });
    const page = await phone(owner, `/trip-editor?tripId=${trip.id}`);
    await field(page, 'Last day').fill('2030-06-04');
    await button(page, 'Save').click();
    await expect.poll(() => owner.get(`/trips/${trip.id}`)).toMatchObject({ title: after, endDate: '2030-06-04' });
  }
});

test('the lodging is offered for another day, can be taken back, and goes where its time fits', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Our flat', type: 'lodging', lat: 41.9, lng: 12.47 });
  await addStop(owner, trip, 1, { title: 'Forum', time: '10:00' });
  const page = await phone(owner, `/trips/${trip.id}/add?dayId=${trip.days[1].id}`);
  const secondDay = async () => (await titlesByDay(owner, trip))[1];

  await button(page, 'Add Our flat').click();
  await expect.poll(secondDay).toEqual(['Forum', 'Our flat']);
  // A tap that follows at once is taken for a double tap.
  await expect(async () => {
    const tick = button(page, 'Remove Our flat from this day');
    if (await tick.isVisible()) await tick.click();
    await expect(button(page, 'Add Our flat')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect.poll(secondDay).toEqual(['Forum']);

  await button(page, 'Add Our flat').click();
  await button(page, 'Set time').click();
  await field(page, 'Time').fill('08:00');
  await button(page, 'Save').click();
  await expect.poll(secondDay).toEqual(['Our flat', 'Forum']);
});

test('a viewer who follows a link to a form is told why there is none', async ({ phone, account }) => {
  const { tom, trip } = await sharedTrip(account, 'viewer');
  for (const form of ['add', 'stop', 'note'])
    await expect(text(await phone(tom, `/trips/${trip.id}/${form}`), 'You can only view this trip')).toBeVisible();
});

test('one tapped date asks for the second, and a cut first day can go to the new first day and back', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  for (const [i, title] of ['Arrival', 'Museum', 'Flight home'].entries()) await addStop(owner, trip, i, { title });
  const page = await phone(owner, `/trip-editor?tripId=${trip.id}`);
  await button(page, 'Sunday, 2 June 2030').click();
  await button(page, 'Save').click();
  await expect(text(page, 'The last day is required.')).toBeVisible();

  await button(page, 'Monday, 3 June 2030').click();
  await button(page, 'Save').click();
  await expect(text(page, /^Change the dates to 2\D+3 Jun/)).toBeVisible();
  await page.getByRole('radio', { name: /^First day/ }).click();
  await button(page, 'Change dates').click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([['Arrival', 'Museum'], ['Flight home']]);
  await button(page, 'Undo').click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([['Arrival'], ['Museum'], ['Flight home']]);
});
