import { addStop, button, expect, field, inDays, test, text } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { goOffline, invite } from './support/sharing.js';

const dateOf = (dayNumber) => inDays(19 + dayNumber);
const radio = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });

const ARTEMIDE_LINK = 'https://www.google.com/maps/place/Hotel+Artemide/@41.9008,12.4934,17z';
const FLORENCE_STATION = { lat: 43.7765, lng: 11.248 };

async function enterCities(page) {
  await field(page, 'Destination').fill('Rome');
  await button(page, /^Rome, .*Italy/).click();
  await field(page, 'First day').fill(dateOf(1));
  await field(page, 'Last day').fill(dateOf(10));
  for (const [label, city] of Object.entries({ 'City 2': 'Florence', 'City 3': 'Venice' })) {
    await button(page, 'Add a city').click();
    await field(page, label).fill(city);
    await button(page, new RegExp(`^${city}, .*Italy`)).click();
  }
  await button(page, 'One night fewer in Rome').click();
  await button(page, 'One night more in Florence').click();
  await button(page, 'Create trip').click();
}

async function enterStayInRome(page) {
  await button(page, 'Add stop to day 1').click();
  await button(page, 'Add a stay').click();
  await field(page, 'Search places and addresses').fill(ARTEMIDE_LINK);
  await button(page, /Hotel Artemide/).click();
  await expect(field(page, 'Check-out')).toHaveValue(dateOf(5));
  await page.getByRole('switch', { name: 'Breakfast included' }).click();
  await field(page, 'Booking reference').fill('ART-20417');
  await field(page, 'Phone').fill('+39 06 555 0142');
  await field(page, 'Check-in time').fill('15:00');
  await button(page, 'Add stay').click();
}

async function enterTrainToFlorence(page) {
  await radio(page, 'Day 5').click();
  await button(page, 'Add stop to day 5').click();
  await button(page, 'Add a journey').click();
  await field(page, 'Departure station or airport').fill('Termini');
  await button(page, /^Roma Termini/).click();
  await field(page, 'Arrival station or airport').fill('Firenze Santa Maria Novella');
  await button(page, /^Firenze Santa Maria Novella/).click();
  await field(page, 'Departure time').fill('10:10');
  await field(page, 'Arrival time').fill('11:46');
  await field(page, 'Train number').fill('FR 9520');
  await field(page, 'Seat').fill('Coach 5, 12A');
  await field(page, 'Booking reference').fill('K7PQ2M');
  await button(page, 'Add journey').click();
}

async function addTheRest(owner, trip) {
  await addStop(owner, trip, 0, {
    ...{ type: 'transport', mode: 'flight', title: 'Flight to Rome', serviceNumber: 'BA 548' },
    ...{ address: 'London Heathrow', lat: 51.47, lng: -0.4543, time: '09:40' },
    arrival: { title: 'Rome Fiumicino', lat: 41.8003, lng: 12.2389, date: dateOf(1), time: '13:15' },
  });
  await addStop(owner, trip, 4, {
    ...{ type: 'lodging', title: 'Casa Arno', lat: 43.7687, lng: 11.2569, time: '14:00' },
    checkOutDate: dateOf(8),
  });
  await addStop(owner, trip, 7, {
    ...{ type: 'transport', mode: 'train', title: 'Train to Venice' },
    ...{ address: 'Firenze Santa Maria Novella', ...FLORENCE_STATION, time: '11:20' },
    arrival: { title: 'Venezia Santa Lucia', lat: 45.441, lng: 12.321, date: dateOf(8), time: '13:34' },
  });
  await addStop(owner, trip, 7, {
    ...{ type: 'lodging', title: 'Locanda Rialto', lat: 45.438, lng: 12.3358, time: '15:00' },
    checkOutDate: dateOf(10),
  });
  await addStop(owner, trip, 8, { type: 'activity', title: 'Doge’s Palace', lat: 45.4337, lng: 12.3404 });
}

/** What any member reads of the trip, with or without a connection. */
async function expectWholeTrip(page) {
  const day = page.getByTestId('day').filter({ visible: true });
  const sheet = page.getByRole('dialog');
  async function expectSheet(title, lines) {
    await stopRow(page, title).getByRole('button').first().click();
    for (const line of lines) await expect(sheet).toContainText(line);
    await button(page, 'Close').click();
    await expect(sheet).toHaveCount(0);
  }

  await radio(page, 'Day 1').click();
  await expect(day).toContainText('Rome');
  // London's clock is an hour behind Rome's.
  await expectSheet('Flight to Rome', ['London Heathrow', '09:40', 'Rome Fiumicino', '13:15', 'Takes 2 h 35 min']);
  await expectSheet('Hotel Artemide', ['4 nights', 'ART-20417', 'Call', 'members only', 'Checked with the hotel']);

  await radio(page, 'Day 5').click();
  await expect(day).toContainText('Florence');
  await expectSheet('Train to Firenze', ['Roma Termini', 'Takes 1 h 36 min', 'FR 9520', 'Coach 5, 12A', 'K7PQ2M']);
  await expect(text(page, /^2\d\d km in a straight line/)).toHaveCount(0);

  await radio(page, 'Day 8').click();
  await expect(stopRow(page, 'Train to Venice')).toContainText('13:34');

  await radio(page, 'Day 9').click();
  await expect(day).toContainText('Venice');
  await expect(text(page, /Locanda Rialto/)).toHaveCount(2);
}

test('ten days in Rome, Florence and Venice are planned, seen by a companion and opened offline', async ({
  account,
  phone,
}) => {
  const [maria, tom] = [await account('Maria'), await account('Tom')];
  const page = await phone(maria, '/trip-editor');
  await enterCities(page);
  await enterStayInRome(page);
  await stopRow(page, 'Hotel Artemide').getByRole('button').first().click();
  await page.getByRole('switch', { name: 'Checked with the hotel' }).click();
  await button(page, 'Close').click();
  await enterTrainToFlorence(page);

  const [{ id }] = (await maria.get('/trips')).items;
  const stored = () => maria.get(`/trips/${id}`);
  await expect.poll(stored).toMatchObject({
    stops: [
      { type: 'lodging', checkOutDate: dateOf(5), hasBreakfast: true, phone: '+39 06 555 0142', checkedBy: maria.id },
      {
        type: 'transport',
        mode: 'train',
        meal: null,
        arrival: { ...FLORENCE_STATION, date: dateOf(5), time: '11:46' },
      },
    ],
  });
  const trip = await stored();
  expect(trip.days.flatMap(({ city }, i) => (city ? [`${i + 1} ${city.name}`] : []))).toEqual([
    '5 Florence',
    '8 Venice',
  ]);
  await addTheRest(maria, trip);

  await radio(page, 'Day 10').click();
  await button(page, 'Add stop to day 10').click();
  await expect(text(page, 'Near Venice')).toBeVisible();

  const { inviteCode } = await invite(maria, trip, { role: 'viewer' });
  await tom.post(`/invites/${inviteCode}/accept`);
  const companion = await phone(tom);
  await expect(text(companion, /Rome.*Florence.*Venice/)).toBeVisible();
  await text(companion, trip.title).click();
  await expectWholeTrip(companion);

  await goOffline(companion);
  await companion.reload();
  await expectWholeTrip(companion);
});
