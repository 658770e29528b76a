// One stop goes through each state, and every place that shows it must say the same.
import { readFile } from 'node:fs/promises';
import { stopFieldsFromEvent } from '../domain/events/events.js';
import { stopFieldsFromPlace } from '../domain/trips/stops.js';
import { addStop, button, createTrip, expect, test, text } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';

const PANTHEON = { lat: 41.8986, lng: 12.4769 };
const LUNCHTIME = { startsAt: '2030-06-01T12:00', endsAt: '2030-06-01T15:00' };
// The list and the map are both in view at this width.
const WIDE = { viewport: { width: 1280, height: 1000 } };

async function exportedFile(page) {
  await button(page, 'Trip menu').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export to calendar').click();
  return (await readFile(await (await download).path(), 'utf8')).replace(/\r\n /g, '').replaceAll('\\,', ',');
}

/** `says` is the warning that all of them carry, if any, and `claim` the gluten badge that the screens show. */
async function expectEverywhere(page, trip, { title, says, claim, chip, status, isOff = false }) {
  await page.goto('/');
  await expect(text(page, `${isOff ? 0 : 1} of 9 meals planned`)).toBeVisible();
  await expect(text(page, '1 stop needs a look')).toHaveCount(says ? 1 : 0);

  await page.goto(`/trips/${trip.id}/poster`);
  await expect(text(page, isOff ? 'No stops yet' : '1 stop').first()).toBeVisible();

  await page.goto(`/trips/${trip.id}`);
  async function expectIn(part) {
    await expect(part).toContainText(claim);
    if (says) await expect(part).toContainText(says);
    else await expect(part).not.toContainText(/changed|cancelled|review|removed|not here/i);
  }
  await expectIn(stopRow(page, title));
  await expectIn(page.getByTestId('today'));

  const pin = page.locator('iframe:visible').contentFrame().getByRole('button', { name: title });
  if (says) await expect(pin).toHaveAccessibleName(says);
  await pin.click();
  await expectIn(page.getByTestId('pin-card'));

  for (const opener of [
    stopRow(page, title).getByText(title).first(),
    button(page, new RegExp(`^Lunch on .*1 Jun: ${chip}$`)),
  ]) {
    await opener.click();
    await expectIn(page.getByRole('dialog'));
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const file = await exportedFile(page);
  expect(/^STATUS:(\w+)/m.exec(file)?.[1]).toBe(status);
  if (says) expect(file).toMatch(says);
}

async function onTheMorning(phone, owner) {
  const page = await phone(owner, '/', WIDE);
  await page.clock.setFixedTime(new Date('2030-06-01T08:00:00Z'));
  return page;
}

test('a truck’s stop reads the same everywhere: listed, mistimed, under review', async ({ account, phone }) => {
  const [owner, author] = [await account(), await account()];
  const title = 'Arepa van';
  const truck = await author.post('/truck-stops', {
    truckName: title,
    gfLevel: 'dedicated',
    ...PANTHEON,
    ...LUNCHTIME,
  });
  const trip = await createTrip(owner);
  const page = await onTheMorning(phone, owner);
  await page.goto(`/truck-stops/${truck.id}`);
  await button(page, 'Add to trip').click();
  await button(page, /^Day 1/).click();
  const stopsNow = async () => (await owner.get(`/trips/${trip.id}`)).stops;
  await expect.poll(stopsNow).toMatchObject([{ truckStopId: truck.id, meal: 'lunch' }]);
  const [stop] = await stopsNow();
  const listed = { title, claim: /Listed as dedicated GF kitchen.*Community-added/ };
  await expectEverywhere(page, trip, { ...listed, chip: 'Dedicated GF' });

  await owner.patch(`/stops/${stop.id}`, { time: '11:00' });
  await expectEverywhere(page, trip, {
    ...listed,
    says: /not here at this time/,
    chip: 'Closed then',
    status: 'TENTATIVE',
  });

  for (let i = 0; i < 3; i += 1)
    await (await account()).post('/reports', { targetType: 'truck_stop', targetId: truck.id, reason: 'wrong_info' });
  const says = /under review/i;
  await expectEverywhere(page, trip, { title, claim: says, says, chip: 'No listing', status: 'TENTATIVE' });
  await expect(text(page, /dedicated/i)).toHaveCount(0);
});

test('an event’s stop reads the same everywhere: moved, updated, cancelled', async ({ account, phone }) => {
  const [owner, author] = [await account(), await account()];
  const title = 'Pizza fair';
  const event = await author.post('/events', {
    title,
    venueName: 'Mercato',
    address: 'Via Roma 1',
    ...PANTHEON,
    ...LUNCHTIME,
  });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { ...stopFieldsFromEvent(event, trip.startDate), meal: 'lunch' });
  const page = await onTheMorning(phone, owner);
  const unlisted = { title, claim: 'Not listed as gluten-free', chip: 'No listing' };

  await author.patch(`/events/${event.id}`, { venueName: 'Palazzo', address: 'Via Appia 9' });
  await expectEverywhere(page, trip, {
    ...unlisted,
    says: /Event changed: now at Palazzo, Via Appia 9/,
    status: 'TENTATIVE',
  });

  await page.goto(`/trips/${trip.id}`);
  await text(page, `Next: ${title}`).click();
  await expect(text(page, 'Via Roma 1')).toHaveCount(0);
  await button(page, 'Update this stop').click();
  await expect.poll(async () => (await owner.get(`/trips/${trip.id}`)).stops[0].address).toBe('Palazzo, Via Appia 9');
  await expect(text(page, 'Event changed')).toHaveCount(0);

  await author.post(`/events/${event.id}/cancel`);
  await expectEverywhere(page, trip, {
    ...unlisted,
    says: /This event is cancelled/,
    chip: 'Cancelled',
    status: 'CANCELLED',
    isOff: true,
  });
});

test('a place’s stop reads the same everywhere: moved, updated', async ({ account, phone }) => {
  const [owner, author] = [await account(), await account()];
  const title = 'Forno Serale';
  const listing = { name: title, type: 'restaurant', gfLevel: 'dedicated' };
  const place = await author.post('/places', { ...listing, address: 'Via Roma 1', lat: 42.42, lng: 12.1 });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { ...stopFieldsFromPlace(place), time: '12:30' });
  const page = await onTheMorning(phone, owner);
  const listed = { title, claim: 'Listed as dedicated GF kitchen', status: 'TENTATIVE' };

  await author.patch(`/places/${place.id}`, { address: 'Via Appia 9', lat: 42.43, lng: 12.1 });
  await expectEverywhere(page, trip, { ...listed, says: /Listing changed: now at Via Appia 9/, chip: 'Dedicated GF' });

  await text(page, `Next: ${title}`).click();
  await button(page, 'Update this stop').click();
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops)
    .toMatchObject([{ placeId: place.id, lat: 42.43, address: 'Via Appia 9' }]);
  await expect(text(page, 'Listing changed')).toHaveCount(0);
});

test('a tapped pin scrolls to its own row after the list has changed', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  const page = await phone(owner, `/trips/${trip.id}`, { viewport: { width: 1280, height: 700 } });
  await expect(page.getByTestId('day').first()).toBeVisible();
  for (let i = 0; i < 9; i += 1)
    await addStop(owner, trip, 0, { type: 'activity', title: `Sight ${i}`, lat: 41.89 + i / 200, lng: 12.47 });
  await page.locator('iframe:visible').contentFrame().getByRole('button', { name: 'Sight 8' }).click();
  await expect(stopRow(page, 'Sight 8')).toBeInViewport();
});
