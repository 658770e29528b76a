import { addStop, button, expect, field, test, text, titlesByDay } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { sharedTrip } from './support/sharing.js';

test('acceptance 5: a viewer has no way to add or change a stop, until the owner makes them an editor', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip, seat } = await sharedTrip(account, 'viewer');
  const page = await phone(tom, `/trips/${trip.id}`);
  await stopRow(page, 'Forno').getByRole('button').click();
  await expect(page.getByRole('dialog')).toContainText('Ask about the fryer');
  await expect(button(page, /^(Edit|Delete|Move|Mark)/)).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(button(page, /^Add stop/)).toHaveCount(0);
  await expect(page.getByTestId('drag-handle')).toHaveCount(0);
  await expect(addStop(tom, trip, 0)).rejects.toThrow(/403/);

  const owner = await phone(maria, `/trips/${trip.id}/members`);
  await button(owner, 'Tom, Viewer').click();
  await owner.getByRole('dialog').getByRole('radio', { name: 'Editor' }).click();
  await expect(button(page, 'Add stop to day 1')).toBeVisible();
  expect((await maria.get(`/trips/${trip.id}`)).members[1]).toMatchObject({ id: seat.id, role: 'editor' });
});

test('another member’s change moves nothing on screen and leaves a draft alone', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  for (let i = 1; i <= 14; i++) await addStop(maria, trip, 0, { title: `Stop ${i}.` });
  const page = await phone(tom, `/trips/${trip.id}`);
  const watched = stopRow(page, 'Stop 6.');
  await stopRow(page, 'Forno').hover();
  await page.mouse.wheel(0, 600);
  await expect(watched).toBeInViewport();
  await watched.hover();
  const before = await watched.boundingBox();

  await addStop(maria, trip, 0, { title: 'Breakfast', orderIndex: 0 });
  await expect(text(page, 'Updated by Maria')).toBeVisible();
  expect(Math.abs((await watched.boundingBox()).y - before.y)).toBeLessThan(2);

  await page.goto(`/trips/${trip.id}/stop?stopId=${stop.id}`);
  await field(page, /^Note/).fill('Half a thought');
  await maria.patch(`/stops/${stop.id}`, { time: '13:00' });
  await page.waitForResponse((reply) => reply.url().endsWith(`/api/trips/${trip.id}`) && reply.status() === 200);
  await expect(field(page, /^Note/)).toHaveValue('Half a thought');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await maria.get(`/trips/${trip.id}`)).stops.find(({ id }) => id === stop.id))
    .toMatchObject({ note: 'Half a thought', time: '13:00' });
});

test('a drag goes on through another member’s change', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  await addStop(maria, trip, 0, { title: 'Market' });
  const page = await phone(tom, `/trips/${trip.id}`);
  await stopRow(page, 'Market').getByTestId('drag-handle').hover();
  const first = await stopRow(page, 'Forno').boundingBox();
  await page.mouse.down();
  await page.mouse.move(first.x + first.width / 2, first.y + first.height, { steps: 5 });

  await addStop(maria, trip, 0, { title: 'Gelato' });
  await expect(text(page, 'Updated by Maria')).toBeVisible();
  await page.mouse.move(first.x + first.width / 2, first.y + 5, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await titlesByDay(maria, trip))[0]).toEqual(['Market', 'Forno', 'Gelato']);
});

test('a stop that another member deletes closes its sheet, and a late edit of it is refused by name', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const [reading, writing] = [await phone(tom, `/trips/${trip.id}`), await phone(tom, `/trips/${trip.id}`)];
  for (const page of [reading, writing]) await stopRow(page, 'Forno').getByRole('button').click();
  await button(writing, 'Edit').click();
  await field(writing, 'Note').fill('Book a table');
  await maria.delete(`/stops/${stop.id}`);
  const polled = writing.waitForResponse((reply) => reply.url().endsWith(trip.id) && reply.status() === 200);

  await expect(text(reading, 'That stop is no longer on the trip.')).toBeVisible();
  await expect(reading.getByRole('dialog')).toHaveCount(0);
  await polled;
  await button(writing, 'Save').click();
  await expect(text(writing, 'Your change to “Forno” was not saved')).toBeVisible();
});
