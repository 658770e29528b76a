import { formatDate } from '../domain/dates.js';
import { addStop, button, createTrip, expect, field, test, text, titlesByDay } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { goOffline, sharedTrip, writeNote } from './support/sharing.js';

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
  await page.waitForResponse((reply) => reply.url().includes(`/api/trips/${trip.id}?since=`) && reply.status() === 200);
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
  // A poll that finds no change is answered with 304.
  const polled = writing.waitForResponse(
    (reply) => new URL(reply.url()).pathname.endsWith(trip.id) && reply.status() === 200,
  );
  await maria.delete(`/stops/${stop.id}`);

  await expect(text(reading, 'That stop is no longer on the trip.')).toBeVisible();
  await expect(reading.getByRole('dialog')).toHaveCount(0);
  await polled;
  await button(writing, 'Save').click();
  await expect(text(writing, 'Your change to “Forno” was not saved')).toBeVisible();
});

test('a later offline note tells both authors, and Keep both is one tap', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const [hers, his] = [await phone(maria), await phone(tom, `/trips/${trip.id}`)];
  await goOffline(his);
  await maria.patch(`/stops/${stop.id}`, { note: 'Shared fryer: not for Anna' });
  await writeNote(his, 'Forno', 'Try the chips');
  await his.context().setOffline(false);

  await expect(text(his, 'Maria wrote here too')).toBeVisible();
  await hers.reload();
  for (const page of [hers, his]) {
    await expect(text(page, 'Two notes for “Forno”')).toBeVisible();
    for (const words of ['Shared fryer: not for Anna', 'Try the chips'])
      await expect(text(page, words).first()).toBeVisible();
  }
  await button(hers, 'Keep both').click();
  await expect(text(his, 'Nothing is lost')).toBeVisible();
  expect((await maria.get(`/trips/${trip.id}`)).stops[0].note).toBe('Shared fryer: not for Anna\n\nTry the chips');
});

test('a double tap on Keep theirs answers one notice, and History keeps the text', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  for (const [i, day] of trip.days.slice(0, 2).entries()) {
    await tom.patch(`/days/${day.id}`, { note: `Tom’s plan ${i}` });
    await maria.patch(`/days/${day.id}`, { note: `Maria’s plan ${i}`, seen: { note: '' } });
  }
  const noticeFor = (i) => text(page, `Two notes for ${formatDate(trip.days[i].date, 'ddd, D MMM')}`);
  const page = await phone(tom, `/trips/${trip.id}`);
  await expect(noticeFor(0)).toBeVisible();
  await button(page, 'Keep theirs').dblclick({ delay: 60 });
  await expect.poll(async () => (await tom.get(`/trips/${trip.id}`)).collisions.length).toBe(3);
  await expect(noticeFor(1)).toBeVisible();
  await page.goto(`/trips/${trip.id}/history`);
  await expect(text(page, 'Two texts collided')).toHaveCount(2);
  await expect(text(page, 'Tom’s plan 0').first()).toBeVisible();
});

test('an open form shows a newer text before it saves over it', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const forms = [
    [`/trips/${trip.id}/stop?stopId=${stop.id}`, `/stops/${stop.id}`],
    [`/trips/${trip.id}/note?dayId=${trip.days[0].id}`, `/days/${trip.days[0].id}`],
  ];
  const saveOver = async ([address, path]) => {
    const page = await phone(tom, address);
    await field(page, /^Note/).fill('Try the chips');
    await maria.patch(path, { note: 'Shared fryer' });
    await expect(text(page, 'Shared fryer')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await button(page, 'Keep both').click();
    await button(page, 'Save').click();
  };
  await Promise.all(forms.map(saveOver));
  const both = { note: 'Shared fryer\n\nTry the chips' };
  await expect
    .poll(() => maria.get(`/trips/${trip.id}`))
    .toMatchObject({ stops: [both], days: [both, {}, {}], collisions: [] });
});

test('a form says that its editor became a viewer and then was removed, and keeps the text', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip, seat } = await sharedTrip(account);
  await addStop(maria, trip, 0, { title: 'Our flat', type: 'lodging', lat: 41.9, lng: 12.47 });
  const adding = await phone(tom, `/trips/${trip.id}/add?dayId=${trip.days[1].id}`);
  const writing = await phone(tom, `/trips/${trip.id}/note`);
  await field(writing, 'Note').fill('Half a thought');
  await expect(button(adding, 'Add Our flat')).toBeVisible();

  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  for (const page of [adding, writing]) await expect(text(page, 'You can now only view “Rome, 3 days”')).toBeVisible();
  await button(adding, 'Add Our flat').click();
  await expect(text(adding, 'Not saved: you can now only view this trip.')).toBeVisible();

  await maria.delete(`/members/${seat.id}`);
  for (const page of [adding, writing]) await expect(text(page, '“Rome, 3 days” is no longer available')).toBeVisible();
  await button(writing, 'Save').click();
  await expect(text(writing, /^Not saved: the trip was deleted/)).toBeVisible();
  await expect(field(writing, 'Note')).toHaveValue('Half a thought');
});

test('a deleted trip is named on whichever of its screens is open, and stays named', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const pages = [];
  for (const screen of ['', '/members', '/history', '/photos']) {
    pages.push(await phone(tom, `/trips/${trip.id}${screen}`));
    await expect(text(pages.at(-1), 'Rome, 3 days').first()).toBeVisible();
  }
  await maria.delete(`/trips/${trip.id}`);
  const notice = (page) => text(page, '“Rome, 3 days” is no longer available');
  for (const page of pages) await expect(notice(page)).toHaveCount(1);
  await pages[0].reload();
  await expect(notice(pages[0])).toHaveCount(1);
  await button(pages[0], 'Back to trips').click();
  await expect(text(pages[0], 'Create your first trip')).toBeVisible();
});

test('a stuck edit is named and can be discarded, and another trip does not count it', async ({ account, phone }) => {
  const { tom, trip, stop } = await sharedTrip(account);
  const other = await createTrip(tom, { title: 'Oslo' });
  const page = await phone(tom, `/trips/${trip.id}`);
  await page.route(`**/api/stops/${stop.id}`, (route) => route.fulfill({ status: 500, json: { success: false } }));
  await writeNote(page, 'Forno', 'Never arrives');
  await expect(text(page, 'Your change to “Forno” is stuck')).toBeVisible({ timeout: 30_000 });

  await button(page, 'Back').click();
  await text(page, other.title).click();
  await expect(button(page, 'Add stop to day 1')).toBeVisible();
  await expect(text(page, /edit waiting|is stuck/)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Discard it').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(text(page, /edit waiting|is stuck/)).toHaveCount(0);
});
