// One trip through the whole product. Each feature has tests of its own, so this one looks at where they meet.
import { button, expect, field, inDays, PASSWORD, test, text } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { goOffline, writeNote } from './support/sharing.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const SECRET = 'Tickets under Rossi';

const showDay = (page, number) => page.getByRole('radio', { name: new RegExp(`^Day ${number}`) }).click();

async function copyLink(page, action) {
  await button(page, action).click();
  await button(page, 'Share link').click();
  await expect(button(page, 'Link copied')).toBeVisible();
  await button(page, 'Close').click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a family plans three cities, travels together, reports a meal and publishes', async ({ account, phone }) => {
  test.slow();
  const [maria, tom] = [await account('Maria', { plus: true }), await account('Tom')];
  const hers = await phone(maria, '/', CLIPBOARD);

  await test.step('three cities', async () => {
    await button(hers, 'New trip').click();
    for (const [label, city] of Object.entries({ Destination: 'Rome', 'City 2': 'Florence', 'City 3': 'Venice' })) {
      if (city !== 'Rome') await button(hers, 'Add a city').click();
      await field(hers, label).fill(city);
      await button(hers, new RegExp(`^${city}, .*Italy`))
        .first()
        .click();
    }
    await field(hers, 'First day').fill(inDays(2));
    for (const city of ['Rome', 'Florence']) await button(hers, `One night more in ${city}`).click();
    await button(hers, 'Create trip').click();
    await expect(button(hers, 'Draft my days')).toBeVisible();
  });

  await test.step('a pasted list becomes ideas, which a draft plans', async () => {
    await hers.getByRole('tab', { name: 'Ideas' }).click();
    await button(hers, 'Import a list').click();
    await field(hers, 'Paste names, addresses or links').fill('Pantheon\nUffizi\nRialto Bridge\nMama Eat\nZia Rosa');
    await button(hers, 'Find these places').click();
    await button(hers, 'Add 5 ideas').click();
    await expect(hers.getByTestId('idea').filter({ hasText: 'Uffizi' })).toContainText('Florence');
    await hers.getByRole('tab', { name: 'Itinerary' }).click();
    await button(hers, 'Draft my days').click();
    await button(hers, /^Add \d days$/).click();
    await expect(text(hers, /days added to your trip/)).toBeVisible();
  });

  const [{ id }] = (await maria.get('/trips')).items;
  await hers.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes(':op:')));
  const { days, stops } = await maria.get(`/trips/${id}`);
  const dayOf = (stop) => days.findIndex((day) => day.id === stop.dayId) + 1;
  const [pantheon, uffizi, rialto] = ['Pantheon', 'Uffizi', 'Rialto Bridge'].map((title) =>
    stops.find((stop) => stop.title === title),
  );
  // Each city has two days.
  expect([pantheon, uffizi, rialto].map((stop) => Math.ceil(dayOf(stop) / 2))).toEqual([1, 2, 3]);
  const meal = stops.find(({ placeId }) => placeId);

  await button(hers, 'Members').click();
  const his = await phone(tom, await copyLink(hers, 'Create invite'));
  await button(his, 'Accept invite').click();
  await text(hers, 'Guest', { exact: true }).click();
  const guest = await phone(null, await copyLink(hers, 'Create guest link'));
  await button(hers, 'Back').click();

  await test.step('a companion with no signal writes a note and reports a meal', async () => {
    await showDay(his, dayOf(pantheon));
    await goOffline(his);
    await writeNote(his, 'Pantheon', SECRET);
    await showDay(his, dayOf(meal));
    await stopRow(his, meal.title).getByRole('button').first().click();
    await button(his, 'Mark visited').click();
    await his.getByRole('radio', { name: 'Got ill' }).click();
    await button(his, 'Save report').click();
    await expect(text(his, /is sent when you are online/)).toBeVisible();
    await his.reload();
    await his.context().setOffline(false);
    await showDay(hers, dayOf(pantheon));
    await expect(stopRow(hers, SECRET)).toBeVisible({ timeout: 30_000 });
    await expect.poll(async () => (await tom.get('/me/visit-reports')).items).toHaveLength(1);
    // A guest's page takes in reports with the next edit, or else within 15 minutes.
    await maria.patch(`/days/${days[0].id}`, { note: 'A quiet evening' });
    await expect(text(guest, /^1 report: 1 ill/).first()).toBeVisible();
  });

  await test.step('a stranger copies the published trip, and is warned of the meal', async () => {
    await button(hers, 'Trip menu').click();
    await button(hers, 'Publish').click();
    await expect(hers.getByTestId('written-stops')).toContainText('Uffizi');
    await expect(hers.getByTestId('written-stops')).not.toContainText('Pantheon');
    await button(hers, 'Publish trip').click();
    await expect(text(hers, 'The published trip is up to date.')).toBeVisible();
    const theirs = await phone(await account('Sam'), '/community');
    await field(theirs, 'Search trips').fill('rialto');
    await button(theirs, /Rome → Florence → Venice/).click();
    await button(theirs, 'Copy to my trips').click();
    await field(theirs, 'First day').fill(inDays(30));
    await button(theirs, 'Copy trip').click();
    await expect(text(theirs, /copied stops? needs? a look/)).toBeVisible();
    await expect(text(theirs, /^A traveller reported getting ill here/).first()).toBeVisible();
    await showDay(theirs, dayOf(pantheon));
    await expect(stopRow(theirs, 'Pantheon')).toBeVisible();
    for (const page of [guest, theirs]) expect(await page.content()).not.toMatch(new RegExp(`${SECRET}|Zia Rosa`));
  });

  // Other tests share this server, and its listed places.
  await maria.delete(`/trips/${id}/publish`);
  await tom.delete('/me', { password: PASSWORD });
});
