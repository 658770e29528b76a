import { readFile } from 'node:fs/promises';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { addStop, button, createTrip, expect, field, test, text } from './support/fixtures.js';

const LIST = 'Title;Note\nPantheon;Go early\nMama Eat;\nFiocco di Neve;Ask for a clean scoop\nZia Rosa;\nZio Ugo;\n';

const group = (page, name) => page.getByRole('radio', { name });

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('a file is reviewed and becomes ideas, and importing it again adds no doubles', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}/import`);
  await chooseFile(page, 'Rome.csv', LIST);
  await page.getByRole('radio', { name: /^Gelateria Fiocco Di Neve/ }).click();
  await group(page, 'Matched (2)').click();
  await expect(page.getByRole('checkbox', { name: /^Mama Eat/ })).toContainText('Listed');
  await group(page, 'Not found (2)').click();
  await page.getByRole('checkbox', { name: 'Zio Ugo' }).click();
  await button(page, 'Add 4 ideas').click();
  await expect(text(page, '4 ideas added')).toBeVisible();

  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).ideas)
    .toMatchObject([
      { title: 'Pantheon', note: 'Go early', lat: expect.closeTo(41.9, 1), placeId: null },
      { title: 'Mama Eat', placeId: expect.any(String) },
      { title: 'Fiocco di Neve', note: 'Ask for a clean scoop', placeId: expect.any(String) },
      { title: 'Zia Rosa', lat: null, placeId: null },
    ]);

  await page.goto(`/trips/${trip.id}/import`);
  await chooseFile(page, 'Rome.csv', LIST);
  await expect(group(page, 'Already there (4)')).toBeVisible();
  await expect(button(page, 'Add 1 idea')).toBeVisible();
});

test('a list that cannot be read says why, and pasted text is kept', async ({ account, phone }) => {
  const owner = await account();
  const page = await phone(owner, `/trips/${(await createTrip(owner)).id}/import`);
  await field(page, 'Paste names, addresses or links').fill('Pantheon');
  await chooseFile(page, 'map.kml', '<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>');
  await expect(page.getByRole('alert')).toContainText('only a link to a map');
  await chooseFile(page, 'map.kmz', Buffer.alloc(5 * 2 ** 20 + 1));
  await expect(page.getByRole('alert')).toContainText('at most 5 MB');
  await button(page, 'Find these places').click();
  await button(page, 'Import another list instead').click();
  await expect(field(page, 'Paste names, addresses or links')).toHaveValue('Pantheon');
});

test('a viewer exports the pins with their claims, and without private notes', async ({ account, phone }) => {
  const [owner, viewer] = [await account(), await account('Tom')];
  const trip = await createTrip(owner);
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'viewer' });
  await viewer.post(`/invites/${inviteCode}/accept`);
  const [place] = (await owner.get('/places/suggestions', { near: '41.8986,12.4769' })).items;
  await addStop(owner, trip, 1, { ...stopFieldsFromPlace(place), note: 'Door code 4711', bookingRef: 'XK42' });
  await addStop(owner, trip, 0, { title: 'No pin' });

  const page = await phone(viewer, `/trips/${trip.id}`);
  for (const format of ['KML', 'GPX']) {
    await button(page, 'Trip menu').click();
    await button(page, 'Export to a maps app').click();
    await expect(text(page, '1 stop or idea has no pin')).toBeVisible();
    const downloading = page.waitForEvent('download');
    await button(page, new RegExp(`^${format} file`)).click();
    const download = await downloading;
    expect(download.suggestedFilename()).toBe(`Rome-3-days.${format.toLowerCase()}`);
    const file = await readFile(await download.path(), 'utf8');
    expect(file).toMatch(/Day 2 · Sun, 2 Jun.*Listed .*OpenStreetMap, \w+ \d{4}.*confirm gluten safety/s);
    expect(file).not.toMatch(/Door code|XK42/);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
