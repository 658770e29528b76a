import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { formatDate } from '../domain/dates.js';
import { LIMITS } from '../domain/limits.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import {
  addStop,
  appKeptOffline,
  button,
  createTrip,
  expect,
  field,
  inDays,
  inRomeDays,
  test,
  text,
} from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';

const VISITED_ON = inDays(-40);
const MONTH = formatDate(VISITED_ON, 'MMMM YYYY');

const sheet = (page) => page.getByRole('dialog');
const choose = (page, question, answer) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: answer, exact: true }).click();
const openStop = (page, title) => stopRow(page, title).getByRole('button').first().click();
const tripOn = (user, date) => createTrip(user, { startDate: date, endDate: date });
const reportsOf = async (user) => (await user.get('/me/visit-reports')).items;

/** Two places on an empty stretch of the map, which no other test shares. The first is the nearer to `spot`. */
async function addVenues(account, lat) {
  const [author, spot] = [await account(), { lat, lng: -120 }];
  const add = (name, north) => addPlace(author, { name, gfLevel: 'options', ...spot, lat: lat + north });
  return { spot, forno: await add('Forno', 0.001), osteria: await add('Osteria', 0.003) };
}

async function expectSuggestions(page, meal, names) {
  await button(page, new RegExp(`^${meal} on`)).click();
  const offers = button(sheet(page), /^Add /);
  await expect
    .poll(() => offers.evaluateAll((all) => all.map((offer) => offer.ariaLabel)))
    .toEqual(names.map((name) => `Add ${name}`));
}

test('one account reports an illness, and another sees it but not who or on which day', async ({ account, phone }) => {
  const { spot, forno } = await addVenues(account, -30);
  const [ada, ben] = [await account('Zenobia'), await account('Ben')];
  const past = await tripOn(ada, VISITED_ON);
  await addStop(ada, past, 0, { ...stopFieldsFromPlace(forno), time: '13:00' });
  const [planned, open] = [await tripOn(ben, inDays(5)), await tripOn(ben, inDays(9))];
  await addStop(ben, planned, 0, { ...stopFieldsFromPlace(forno), time: '13:00' });
  await addStop(ben, open, 0, { type: 'activity', title: 'Lookout', time: '11:00', ...spot });

  const bens = await phone(ben, `/trips/${open.id}`);
  await expectSuggestions(bens, 'Lunch', ['Forno', 'Osteria']);

  const adas = await phone(ada, `/trips/${past.id}`);
  await openStop(adas, 'Forno');
  await button(adas, 'Mark visited').click();
  await expect(text(adas, /They are not told your name or the day/)).toBeVisible();
  await choose(adas, 'How did it go?', 'Got ill');
  await choose(adas, 'Was there a separate fryer?', 'No');
  await field(adas, 'Comment (optional)').fill('The chips share the oil. <b>Ask</b>');
  await button(adas, 'Save report').click();
  await expect.poll(() => reportsOf(ada)).toMatchObject([{ outcome: 'ill', visitedOn: VISITED_ON }]);

  const received = [];
  await bens.route('**/api/{places,trips,meal-suggestions,me}{,*,/**}', async (route) => {
    const response = await route.fetch();
    received.push(JSON.stringify(response.headers()), await response.text());
    await route.fulfill({ response });
  });
  await bens.reload();
  await expectSuggestions(bens, 'Lunch', ['Osteria', 'Forno']);
  await expect(text(sheet(bens), `1 report: 1 ill, ${MONTH}`)).toBeVisible();

  await bens.goto(`/trips/${planned.id}`);
  await expect(stopRow(bens, 'Forno')).toContainText(`A traveller reported getting ill here in ${MONTH}`);
  await expect(button(bens, /^Lunch on .*Illness reported/)).toBeVisible();
  await openStop(bens, 'Forno');
  await button(sheet(bens), /^Travellers’ reports/).click();
  await expect(bens.getByTestId('visit-report')).toHaveText(
    `Got ill${MONTH}The chips share the oil. <b>Ask</b>No separate fryer`,
  );

  await bens.unrouteAll({ behavior: 'ignoreErrors' });
  const seen = received.join() + (await bens.content());
  expect(received.join()).toContain('The chips share the oil');
  for (const secret of [ada.id, ada.email, 'Zenobia', VISITED_ON]) expect(seen).not.toContain(secret);
});

test('a future date and a long comment get a message and keep the form', async ({ account, phone }) => {
  const { forno } = await addVenues(account, -31);
  const user = await account();
  const page = await phone(user, `/places/${forno.id}`);
  await button(page, /^Report your visit/).click();
  const tooLong = 'x'.repeat(LIMITS.visitComment + 1);
  await choose(page, 'How did it go?', 'Ate and felt fine');
  await field(page, 'Comment (optional)').fill(tooLong);
  await field(page, 'Date of the visit').fill(inDays(2));
  await button(page, 'Save report').click();
  await expect(text(page, 'The comment can have at most 500 characters.')).toBeVisible();
  await expect(text(page, 'The date of the visit cannot be in the future.')).toBeVisible();
  await expect(field(page, 'Comment (optional)')).toHaveValue(tooLong);

  await field(page, 'Comment (optional)').fill('Superb');
  await field(page, 'Date of the visit').fill(VISITED_ON);
  await button(page, 'Save report').click();
  await expect(page.getByTestId('visit-report')).toContainText('Superb');

  await button(page, /^Your report/).click();
  await button(page, 'Delete report').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Nobody has reported a visit yet.')).toBeVisible();
  expect(await reportsOf(user)).toEqual([]);
});

test('offline, “Never again” works at once, and it and a report outlive a restart', async ({ account, phone }) => {
  const { forno } = await addVenues(account, -32);
  const user = await account();
  const trip = await createTrip(user, { startDate: inRomeDays(-1), endDate: inRomeDays(0) });
  await addStop(user, trip, 0, { ...stopFieldsFromPlace(forno), time: '13:00' });
  await addStop(user, trip, 1, { type: 'activity', title: 'Lookout', time: '11:00', lat: forno.lat, lng: forno.lng });
  const page = await phone(user, `/trips/${trip.id}`);
  await appKeptOffline(page);
  await page.getByRole('radio', { name: 'Day 1' }).click();
  await openStop(page, 'Forno');
  await expect(button(sheet(page), /Osteria/).first()).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Mark visited').click();
  await choose(page, 'How did it go?', 'Got ill');
  await page.getByRole('switch', { name: 'Never again' }).click();
  await button(page, 'Save report').click();
  await expect(text(page, 'Your report is saved, and is sent when you are online.')).toBeVisible();

  await page.reload();
  await button(page, /^Lunch on .*Not planned/).click();
  await expect(button(sheet(page), 'Add Osteria')).toBeVisible();
  await expect(button(sheet(page), 'Add Forno')).toHaveCount(0);
  expect(await reportsOf(user)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => reportsOf(user), { timeout: 20_000 }).toMatchObject([{ venueId: forno.id, outcome: 'ill' }]);
  await expect.poll(() => user.get('/me/place-marks')).toEqual({ [forno.id]: 'never_again' });
});

test('offline, the user’s own illness marks their next stop there and ranks the place last', async ({
  account,
  phone,
}) => {
  const { forno } = await addVenues(account, -35);
  const user = await account();
  const trip = await tripOn(user, inDays(3));
  await addStop(user, trip, 0, { ...stopFieldsFromPlace(forno), time: '19:00' });
  const open = await tripOn(user, inDays(4));
  await addStop(user, open, 0, { type: 'lodging', title: 'Inn', lat: forno.lat, lng: forno.lng });
  const page = await phone(user, `/places/${forno.id}`);
  await page.waitForFunction(() => Object.keys(localStorage).filter((key) => key.includes('dining:')).length === 2);
  await appKeptOffline(page);

  await page.context().setOffline(true);
  await button(page, /^Report your visit/).click();
  await choose(page, 'How did it go?', 'Got ill');
  await field(page, 'Date of the visit').fill(VISITED_ON);
  await button(page, 'Save report').click();
  await expect(text(page, `A traveller reported getting ill here in ${MONTH}`)).toBeVisible();

  await page.goto(`/trips/${trip.id}`);
  await expect(button(page, /^Dinner on .*Illness reported/)).toBeVisible();
  await page.goto(`/trips/${open.id}`);
  await expectSuggestions(page, 'Lunch', ['Osteria', 'Forno']);
});

test('an illness and “Never again” show on planned stops and on the pins of ideas and Explore', async ({
  account,
  phone,
}) => {
  const { spot, forno, osteria } = await addVenues(account, -36);
  const [user, other] = [await account(), await account()];
  await other.put(`/places/${forno.id}/visit-report`, { visitedOn: VISITED_ON, outcome: 'ill' });
  await user.put(`/places/${osteria.id}/mark`, { mark: 'never_again' });
  const trip = await tripOn(user, inDays(3));
  await addStop(user, trip, 0, stopFieldsFromPlace(osteria));
  await user.post(`/trips/${trip.id}/ideas`, stopFieldsFromPlace(forno));

  const located = { geolocation: { latitude: spot.lat, longitude: spot.lng }, permissions: ['geolocation'] };
  const page = await phone(user, `/trips/${trip.id}`, { ...located, viewport: { width: 1280, height: 800 } });
  const pin = (name) => page.locator('iframe:visible').contentFrame().getByRole('button', { name });
  await expect(stopRow(page, 'Osteria')).toContainText('You marked this “Never again”');
  await expect(pin(/Forno.*reported getting ill/).getByText('!')).toBeVisible();

  await page.goto('/explore');
  await expect(pin(/Forno.*reported getting ill/).getByText('!')).toBeVisible();
  await expect(pin(/Osteria.*Never again/).getByText('!')).toBeVisible();
});

test('a change that the server refuses stays on the phone, with the reason', async ({ account, phone }) => {
  const { forno } = await addVenues(account, -34);
  const user = await account();
  const { id } = await user.put(`/places/${forno.id}/visit-report`, { visitedOn: VISITED_ON, outcome: 'fine' });
  const page = await phone(user, '/profile/visits');
  await button(page, /^Forno/).click();
  await field(page, 'Comment (optional)').fill('Second thoughts');
  for (let i = 0; i < 3; i += 1) await report(await account(), { targetType: 'visit_report', targetId: id });
  await button(page, 'Save report').click();
  await expect(text(page, /^Not sent\. Your report is hidden/)).toBeVisible();

  await page.reload();
  await button(page, /^Forno/).click();
  await expect(field(page, 'Comment (optional)')).toHaveValue('Second thoughts');
});

test('a report on a venue that is not listed submits it, with no claim', async ({ account, phone }) => {
  const user = await account();
  const trip = await tripOn(user, VISITED_ON);
  const stop = await addStop(user, trip, 0, { title: 'Lunch, booked as Rossi', lat: -33, lng: -120 });
  const page = await phone(user, `/trips/${trip.id}`);
  await openStop(page, stop.title);
  await button(page, 'Mark visited').click();
  await choose(page, 'How did it go?', 'Ate and felt fine');
  await field(page, 'Name of the place').fill('Da Nino');
  await button(page, 'Submit place and report').click();

  await expect
    .poll(async () => (await user.get('/places', { near: '-33,-120' })).items)
    .toMatchObject([{ name: 'Da Nino', gfLevel: 'unknown', visits: { fine: 1 } }]);
  await openStop(page, stop.title);
  await expect(button(sheet(page), /^Your report/)).toBeVisible();
});
