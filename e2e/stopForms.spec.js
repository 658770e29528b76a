import { addStop, button, createTrip, expect, field, test, text } from './support/fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });
const stopsOf = (owner, trip) => async () => (await owner.get(`/trips/${trip.id}`)).stops;

test('a stay refuses a check-out before its check-in, and keeps its nights on another day', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const stay = await addStop(owner, trip, 1, { type: 'lodging', title: 'Albergo', checkOutDate: '2030-06-03' });
  const page = await phone(owner, `/trips/${trip.id}/stop?stopId=${stay.id}`);
  await field(page, 'Check-out').fill('2030-06-01');
  await button(page, 'Save').click();
  await expect(field(page, 'Check-out')).toHaveAttribute('aria-invalid', 'true');
  await expect(text(page, /before.*check-in/i)).toHaveCount(1);

  await button(page, 'One night more').click();
  await radio(page, /^Day 1/).click();
  await expect(field(page, 'Check-out')).toHaveValue('2030-06-02');
  // The check-out is now the stored one again, and must not move with the day.
  await button(page, 'One night more').click();
  await button(page, 'Save').click();
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ dayId: trip.days[0].id, checkOutDate: '2030-06-03' }]);
});

test('a flight from Tokyo may land in Honolulu the day before, but not before it left', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}/stop?type=transport&dayId=${trip.days[1].id}`);
  await radio(page, 'Flight').click();
  for (const [end, code] of Object.entries({ Departure: 'HND', Arrival: 'HNL' })) {
    await field(page, `${end} station or airport`).fill(code);
    await button(page, new RegExp(code)).first().click();
  }
  await field(page, 'Departure time').fill('00:30');
  await field(page, 'Arrival date').fill('2030-06-01');
  await field(page, 'Arrival time').fill('05:00');
  await button(page, 'Add journey').click();
  await expect(field(page, 'Arrival date')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Arrival time').fill('12:45');
  await expect(page.getByRole('alert').filter({ visible: true })).toHaveCount(0);
  await button(page, 'Add journey').click();
  await expect.poll(stopsOf(owner, trip)).toMatchObject([
    {
      title: expect.stringMatching(/^Flight to /),
      timeZone: 'Asia/Tokyo',
      arrival: { date: '2030-06-01', time: '12:45', timeZone: 'Pacific/Honolulu' },
    },
  ]);
});

test('a sight brings its usual length, and a hotel from search asks for its nights', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const [colosseum] = (await owner.get('/search', { q: 'Colosseum', near: '41.9,12.5' })).items;
  const page = await phone(owner, `/trips/${trip.id}/add`);
  const search = field(page, 'Search places and addresses');
  await search.fill('Colosseum');
  await button(page, 'Add Colosseum').first().click();
  await search.fill('https://www.google.com/maps/place/Hotel+Artemide/@41.9008,12.4934,17z');
  await button(page, 'Add Hotel Artemide').click();
  await button(page, '2 nights').click();
  await expect(text(page, /^How long do you stay/)).toHaveCount(0);

  await search.fill('');
  await button(page, 'Write your own').click();
  await search.fill('Colosseum');
  await button(page, /^Colosseum/)
    .first()
    .click();
  await radio(page, '45 min').click();
  await button(page, 'Add stop').click();
  await expect
    .poll(stopsOf(owner, trip))
    .toMatchObject([{ durationMin: colosseum.visitMin }, { checkOutDate: '2030-06-03' }, { durationMin: 45 }]);
});
