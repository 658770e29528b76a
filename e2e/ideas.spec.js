import { addTruckStop } from '../backend/test/support/places.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import {
  addStop,
  appKeptOffline,
  button,
  createTrip,
  expect,
  field,
  inDays,
  test,
  text,
  titlesByDay,
} from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';

const PANTHEON = { type: 'activity', title: 'Pantheon', lat: 41.8986, lng: 12.4769 };

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const ideaRow = (page, title) => page.getByTestId('idea').filter({ hasText: title });
const ideasOf = async (user, trip) => (await user.get(`/trips/${trip.id}`)).ideas;
const soon = { startDate: inDays(3), endDate: inDays(4) };

test('an idea is found, hearted and given a day with no signal, and goes back with its note', async ({
  account,
  phone,
}) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria, soon);
  const page = await phone(maria, `/trips/${trip.id}`);
  await tab(page, 'Ideas').click();
  await button(page, 'Add ideas').click();
  await tab(page, 'See').click();
  await button(page, 'Add Colosseum').click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Book the underground tour');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect(ideaRow(page, 'Colosseum')).toContainText('Book the underground tour');

  await appKeptOffline(page);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Heart Colosseum' }).click();
  await button(page, 'Add Colosseum to a day').click();
  await button(page, /^Day 2/).click();
  await expect(text(page, 'No ideas yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => titlesByDay(maria, trip), { timeout: 20_000 }).toEqual([[], ['Colosseum']]);

  await tab(page, 'Itinerary').click();
  await stopRow(page, 'Colosseum').getByRole('button').first().click();
  await button(page, 'Move to Ideas').click();
  await expect
    .poll(async () => (await ideasOf(maria, trip)).map(({ note, hearts }) => [note, hearts]))
    .toEqual([['Book the underground tour', [maria.id]]]);

  await tab(page, 'Map').click();
  await page.locator('iframe:visible').contentFrame().getByRole('button', { name: 'Idea: Colosseum' }).click();
  await expect(page.getByTestId('idea-card')).toContainText('Book the underground tour');
});

test('a place added to Ideas comes first for lunch, with no signal too, and in Add stop', async ({
  account,
  phone,
}) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria, soon);
  await addStop(maria, trip, 0, { ...PANTHEON, time: '10:00' });
  const slot = { from: '41.8986,12.4769', date: soon.startDate, time: '13:00', meal: 'lunch' };
  const { items } = await maria.get('/meal-suggestions', slot);
  const { place } = items.findLast((item) => item.hoursState !== 'closed' && item.detourM < 4000);
  expect(place.id).not.toBe(items[0].place.id);

  const page = await phone(maria, `/places/${place.id}`);
  await button(page, 'Add to trip').click();
  await button(page, /^Ideas/).click();
  await button(page, 'Open trip').click();
  await expect(ideaRow(page, place.name)).toBeVisible();
  await expect.poll(() => ideasOf(maria, trip)).toMatchObject([stopFieldsFromPlace(place)]);

  await tab(page, 'Itinerary').click();
  await appKeptOffline(page);
  await page.context().setOffline(true);
  await button(page, /^Lunch on/)
    .first()
    .click();
  const first = page.getByRole('dialog').getByRole('button', { name: /^Add / }).first();
  await expect(first).toHaveAccessibleName(`Add ${place.name}`);
  await first.click();
  await expect(stopRow(page, place.name)).toBeVisible();
  await button(page, 'Undo').click();
  await page.context().setOffline(false);
  await expect(stopRow(page, place.name)).toHaveCount(0);

  await page.goto(`/trips/${trip.id}/add`);
  await page
    .getByTestId('idea-choices')
    .getByRole('button', { name: `Add ${place.name}` })
    .click();
  await expect.poll(() => titlesByDay(maria, trip)).toEqual([['Pantheon', place.name], []]);
  expect(await ideasOf(maria, trip)).toEqual([]);

  await maria.post(`/trips/${trip.id}/ideas`, { type: 'other', title: 'Flower market' });
  await expect(page.getByTestId('idea-choices')).toContainText('Flower market');
  await expect(page.getByTestId('idea-choices')).toContainText(place.name);
});

test('a viewer can heart an idea, and is offered nothing that changes it', async ({ account, phone }) => {
  const [maria, tom] = [await account('Maria'), await account('Tom')];
  const trip = await createTrip(maria);
  await maria.post(`/trips/${trip.id}/ideas`, PANTHEON);
  await tom.post(`/invites/${(await maria.post(`/trips/${trip.id}/invites`, { role: 'viewer' })).inviteCode}/accept`);
  const page = await phone(tom, `/trips/${trip.id}?view=ideas`);
  await page.getByRole('checkbox', { name: 'Heart Pantheon' }).click();
  await expect.poll(async () => (await ideasOf(maria, trip))[0].hearts).toEqual([tom.id]);
  await ideaRow(page, 'Pantheon').getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toContainText('Tom');
  await expect(button(page, /^(Add|Edit|Delete)/)).toHaveCount(0);
});

test('an event is kept as an idea, and lands at its own time', async ({ account, phone }) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria, soon);
  const times = { startsAt: `${soon.endDate}T09:00:00Z`, endsAt: `${soon.endDate}T15:00:00Z` };
  const event = await maria.post('/events', { title: 'Baking fair', lat: 41.9, lng: 12.5, ...times });
  const page = await phone(maria, `/events/${event.id}`);
  await button(page, 'Add to trip').click();
  await button(page, `Add to the ideas of ${trip.title}`).click();
  await button(page, 'Open trip').click();
  await button(page, 'Add Baking fair to a day').click();
  await button(page, /^Day 2/).click();
  await expect
    .poll(async () => (await maria.get(`/trips/${trip.id}`)).stops)
    .toMatchObject([{ eventId: event.id, dayId: trip.days[1].id, time: event.localStart.slice(11) }]);
});

test('a truck and a community trip’s stop become ideas, whose place opens with no signal', async ({
  account,
  phone,
}) => {
  const [maria, author] = [await account('Maria'), await account('Olivia', { plus: true })];
  const [trip, theirs] = [await createTrip(maria, soon), await createTrip(author)];
  const [place] = (await author.get('/places', { near: '41.8986,12.4769', type: 'restaurant' })).items;
  await addStop(author, theirs, 0, { ...stopFieldsFromPlace(place), note: 'Door code 4711' });
  const shared = await author.post(`/trips/${theirs.id}/publish`);
  const times = { startsAt: `${soon.endDate}T09:00:00Z`, endsAt: `${soon.endDate}T15:00:00Z` };
  const truck = await addTruckStop(author, times);

  const page = await phone(maria, `/truck-stops/${truck.id}`);
  await button(page, 'Add to trip').click();
  await button(page, /^Ideas/).click();
  await expect.poll(() => ideasOf(maria, trip)).toHaveLength(1);
  await page.goto(`/community/${shared.id}`);
  await page.getByTestId('public-stop').click();
  await button(page, 'Add to a trip').click();
  await button(page, /^Ideas/).click();
  await button(page, 'Open trip').click();
  await expect
    .poll(() => ideasOf(maria, trip))
    .toMatchObject([{ truckStopId: truck.id }, { placeId: place.id, note: '' }]);

  await appKeptOffline(page);
  await page.context().setOffline(true);
  await ideaRow(page, place.name).getByRole('button').first().click();
  await button(page, /^Place details/).click();
  await expect(page).toHaveURL(new RegExp(`/places/${place.id}`));
  await expect(button(page, 'Add to trip')).toBeVisible();
});
