import { addStop, button, createTrip, expect, test, text } from './support/fixtures.js';

const FLORENCE = '3176959';
const TERMINI = { address: 'Roma Termini', lat: 41.901, lng: 12.501 };
const NOVELLA = { title: 'Firenze S.M.N.', lat: 43.7765, lng: 11.248 };

async function planTrip(owner) {
  const trip = await createTrip(owner, { endDate: '2030-06-05', dayCityIds: [null, null, FLORENCE, null, null] });
  const add = (dayIndex, type, title, fields) => addStop(owner, trip, dayIndex, { type, title, ...fields });
  await add(0, 'lodging', 'Hotel Navona', { lat: 41.898, lng: 12.474, checkOutDate: '2030-06-03', hasBreakfast: true });
  await add(1, 'activity', 'Colosseum', { lat: 41.8902, lng: 12.4922, time: '10:00', durationMin: 150 });
  await add(1, 'activity', 'Pantheon', { lat: 41.8986, lng: 12.4769, time: '12:00' });
  await add(2, 'lodging', 'Casa Arno', { lat: 43.769, lng: 11.253, checkOutDate: '2030-06-04' });
  const arrival = { ...NOVELLA, time: '13:46' };
  await add(2, 'transport', 'Train to Florence', {
    ...TERMINI,
    mode: 'train',
    time: '12:10',
    arrival,
    serviceNumber: 'FR 9420',
    seat: '12A',
  });
  await add(4, 'transport', 'Flight home', {
    ...{ mode: 'flight', address: 'Florence Airport', lat: 43.81, lng: 11.205, time: '17:00' },
    arrival: { title: 'Tokyo Haneda', lat: 35.55, lng: 139.78, date: '2030-06-06', time: '15:20' },
  });
  return trip;
}

const showDay = (page, number) => page.getByRole('radio', { name: `Day ${number}` }).click();
const meal = (page, name, state) => button(page, new RegExp(`^${name} on .*: ${state}`));

test('days run from stay to stay, with their journeys, meals and warnings', async ({ account, phone }) => {
  const owner = await account();
  const page = await phone(owner, `/trips/${(await planTrip(owner)).id}`);
  await expect(text(page, '2 nights, until Mon, 3 Jun')).toBeVisible();

  await showDay(page, 2);
  await expect(page.getByTestId('day-start')).toHaveText('Start at Hotel Navona');
  await expect(page.getByTestId('day-end')).toContainText('Night 2 of 2');
  await expect(page.getByTestId('stop').last()).toContainText('Cannot be reached in time');
  await meal(page, 'Breakfast', 'At the hotel').click();
  await expect(text(page, /says nothing about gluten/)).toBeVisible();
  await page.keyboard.press('Escape');

  await showDay(page, 3);
  await expect(page.getByTestId('day-start')).toHaveText('Check out of Hotel Navona');
  await expect(page.getByTestId('stop').first()).toContainText(/12:10Roma Termini13:46Firenze S\.M\.N\./);
  await meal(page, 'Lunch', 'Pack food').click();
  await expect(text(page, 'Groceries beforehand, near Hotel Navona')).toBeVisible();
  await expect(text(page, 'Order the gluten-free meal')).toBeHidden();
  await page.keyboard.press('Escape');

  await showDay(page, 5);
  await meal(page, 'Dinner', 'Pack food').click();
  await expect(text(page, 'Order the gluten-free meal')).toBeVisible();
  await page.keyboard.press('Escape');

  await showDay(page, 4);
  await button(page, 'Add a stay for the night of Tue, 4 Jun').click();
  await expect(text(page, 'New stay')).toBeVisible();
});

test('Today counts down to the train, and the map shows its day from hotel to hotel', async ({ account, phone }) => {
  const owner = await account();
  const trip = await planTrip(owner);
  const page = await phone(owner);
  await page.clock.install({ time: new Date('2030-06-03T07:00:00Z') });
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByTestId('today')).toContainText(/09:00 in Rome.*Leaves in 3 h 10 min/);

  await page.getByRole('tab', { name: 'Map' }).click();
  const map = page.locator('iframe:visible').contentFrame();
  await expect(map.locator('path.journey')).toHaveCount(1);
  await map.getByRole('button', { name: 'Hotel Navona' }).click();
  await expect(page.getByTestId('pin-card')).toContainText('2 nights');
  await map.getByRole('button', { name: 'Arrival: Firenze S.M.N.' }).click();
  await expect(page.getByTestId('pin-card')).toContainText('Train to Florence');

  await page.getByRole('tab', { name: 'Itinerary' }).click();
  await page.clock.fastForward('05:00:00');
  await expect(page.getByTestId('today')).toContainText(/in Florence.*Flight homeLeaves in 2 days/);
});
