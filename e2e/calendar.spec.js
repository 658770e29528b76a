import { readFile } from 'node:fs/promises';
import { addStop, button, createTrip, expect, field, test, text } from './support/fixtures.js';

const PORTLAND_MAINE = { cityId: '4975802', destinationCity: 'Portland' };

const event = (uid, title, ...lines) => ['BEGIN:VEVENT', `UID:${uid}`, `SUMMARY:${title}`, ...lines, 'END:VEVENT'];
const calendar = (...events) => ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events.flat(), 'END:VCALENDAR'].join('\r\n');

async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a calendar|another) file$/).click();
  await (await chooser).setFiles({ name: 'trip.ics', mimeType: 'text/calendar', buffer: Buffer.from(content) });
}

test('acceptance 6: an event in the trip’s dates becomes a stop with its time and location, and is not offered twice', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner, PORTLAND_MAINE);
  const file = calendar(
    event('a', 'Lobster dinner', 'LOCATION:Portland', 'DTSTART;TZID=America/New_York:20300602T180000'),
    event('b', 'Stand-up', 'LOCATION:Video call', 'DTSTART:20300601T130000Z', 'RRULE:FREQ=DAILY'),
    event('c', 'Dentist', 'DTSTART:20300620T130000Z'),
  );
  const page = await phone(owner, `/trips/${trip.id}/calendar`);
  await chooseFile(page, file);
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await page.getByRole('checkbox', { name: /Lobster dinner/ }).click();
  await page.getByRole('checkbox', { name: /Stand-up.*2 Jun/ }).click();
  await button(page, 'Add 2 stops').click();
  await expect(text(page, '2 stops added, 1 with no location')).toBeVisible();

  const stopsNow = async () => (await owner.get(`/trips/${trip.id}`)).stops;
  await expect.poll(stopsNow).toMatchObject([
    { title: 'Stand-up', dayId: trip.days[1].id, time: '09:00', lat: null },
    { title: 'Lobster dinner', dayId: trip.days[1].id, time: '18:00', lng: expect.closeTo(-70.26, 1) },
  ]);

  await page.goto(`/trips/${trip.id}/calendar`);
  await chooseFile(page, file);
  await expect(page.getByRole('checkbox')).toHaveText([/Stand-up.*1 Jun/, /Stand-up.*3 Jun/]);
});

test('a file that is not a calendar, or is too large, is refused with the reason', async ({ account, phone }) => {
  const owner = await account();
  const page = await phone(owner, `/trips/${(await createTrip(owner)).id}/calendar`);
  await chooseFile(page, 'Subject,Start Date');
  await expect(page.getByRole('alert')).toContainText('This is not a calendar file');
  await chooseFile(page, Buffer.alloc(5 * 1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('at most 5 MB');
});

test('the itinerary downloads as a calendar file, without private notes', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Da Rosa', time: '13:00', note: 'Door code 4711' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Trip menu').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export to calendar').click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file).toContain('DTSTART:20300601T110000Z');
  expect(file).toContain('SUMMARY:Da Rosa');
  expect(file).not.toContain('4711');
});

async function importAll(page, trip, file, action) {
  await page.goto(`/trips/${trip.id}/calendar`);
  await chooseFile(page, file);
  await button(page, 'Select all').click();
  await button(page, action).click();
}

const stopsOf = (owner, trip) => async () => (await owner.get(`/trips/${trip.id}`)).stops;

test('lunch at a listed place becomes a meal there, and importing again updates it', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const [{ place }] = (await owner.get('/search', { q: 'Myto', near: `${trip.lat},${trip.lng}` })).items;
  const at = (time) => {
    const lunch = event('a', 'Lunch at Myto', 'LOCATION:Myto', `DTSTART;TZID=W. Europe Standard Time:20300602T${time}`);
    return Buffer.from(`\uFEFF${calendar(lunch)}`, 'utf16le');
  };
  const page = await phone(owner, '/');
  await importAll(page, trip, at('130000'), 'Add 1 stop');
  const lunch = { title: 'Lunch at Myto', type: 'restaurant', placeId: place.id, meal: 'lunch' };
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ ...lunch, time: '13:00' }]);

  await importAll(page, trip, at('133000'), 'Update 1 stop');
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ ...lunch, time: '13:30' }]);
  await page.goto(`/trips/${trip.id}/calendar`);
  await chooseFile(page, at('133000'));
  await expect(text(page, 'Nothing new to import')).toBeVisible();
});

test('a flight with no pin goes on the trip’s clock, and its note follows the ticket', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const at = (time) => calendar(event('a', 'Flight to Rome', `DTSTART;TZID=America/New_York:20300601T${time}`));
  const page = await phone(owner, '/');
  await importAll(page, trip, at('162000'), 'Add 1 stop');
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ time: '22:20', note: '16:20 New York time' }]);
  await importAll(page, trip, at('165000'), 'Update 1 stop');
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ time: '22:50', note: '16:50 New York time' }]);
});

test('UTC events in a trip with a typed destination wait for a clock', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, { cityId: undefined, destinationCity: 'Grandma’s farm' });
  const page = await phone(owner, `/trips/${trip.id}/calendar`);
  await chooseFile(page, calendar(event('a', 'Tea ceremony', 'DTSTART:20300602T060000Z')));
  await page.getByRole('checkbox', { name: /06:00 UTC/ }).click();
  await expect(button(page, 'Choose a clock first')).toBeDisabled();
  await field(page, 'A town on the same clock').fill('Kyoto');
  await button(page, /^Kyoto, .*Japan/)
    .first()
    .click();
  await button(page, 'Add 1 stop').click();
  await expect.poll(stopsOf(owner, trip)).toMatchObject([{ time: '15:00' }]);
});
