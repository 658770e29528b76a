// Calls as a client other than the app makes them, with everything optional left out.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newReelInput } from '../../domain/schemas/media.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';

const IN_ROME = { lat: 41.9, lng: 12.5 };
const TOMORROW = { startsAt: '2030-05-02T10:00:00Z', endsAt: '2030-05-02T12:00:00Z' };

test('a destination that can mean only one city is that city, and a doubtful one stays free text', async (t) => {
  const api = await startApi(t);
  const [owner, author] = [await api.user(), await api.user()];
  const zoneOf = async (destinationCity, cityId) => (await createTrip(owner, { destinationCity, cityId })).timeZone;

  for (const [text, zone] of [
    ['Rome', 'Europe/Rome'],
    ['London', 'Europe/London'],
    ['Milano', 'Europe/Rome'],
    ['münchen', 'Europe/Berlin'],
    ['Portland, Maine', 'America/New_York'],
    ['Portland', null],
    ['Italy', null],
    ['Rome, Narnia', null],
    ['Grandma’s cabin', null],
  ])
    assert.equal(await zoneOf(text), zone, text);
  assert.equal(await zoneOf('Rome', null), null);

  const event = await author.post('/events', { title: 'Festival', ...IN_ROME, ...TOMORROW });
  await api.jobs.drain();
  assert.equal((await owner.get('/alerts')).items[0].refId, event.id);
});

test('changing a destination by name or by id alone changes the other too', async (t) => {
  const owner = await (await startApi(t)).user();
  const { id } = await createTrip(owner);
  assert.equal((await owner.patch(`/trips/${id}`, { destinationCity: 'Paris' })).countryCode, 'FR');
  assert.equal((await owner.patch(`/trips/${id}`, { cityId: ROME.cityId })).destinationCity, 'Rome');
  assert.equal((await owner.patch(`/trips/${id}`, { destinationCity: 'The lake' })).cityId, null);
});

test('an edit that sends back the stop’s own updatedAt lands, until someone else has edited it', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const { id, updatedAt } = await addStop(owner, await createTrip(owner), 0);
  api.clock.advance(1000);
  assert.equal((await owner.patch(`/stops/${id}`, { note: 'First', updatedAt })).note, 'First');
  const { status, body } = await owner.raw.patch(`/stops/${id}`, { note: 'Second', updatedAt });
  assert.deepEqual([status, body.data.note], [409, 'First']);
});

test('with no `near`, places come newest first and truck stops soonest first', async (t) => {
  const api = await startApi(t);
  const [author, reader] = [await api.user(), await api.user()];
  for (const [name, fields] of [
    ['Old', { gfLevel: 'options' }],
    ['Private', { source: 'user' }],
    ['New', { type: 'grocery' }],
  ]) {
    await author.post('/places', { name, type: 'restaurant', ...IN_ROME, ...fields });
    api.clock.advance(1000);
  }
  const names = async (query) => (await reader.get('/places', query)).items.map((place) => place.name);
  assert.deepEqual(await names(), ['New', 'Old']);
  assert.deepEqual(await names({ type: 'grocery' }), ['New']);
  assert.deepEqual(await names({ gfLevel: 'options' }), ['Old']);
  assert.deepEqual(await names({ cursor: (await reader.get('/places', { limit: 1 })).next }), ['Old']);

  await author.post('/truck-stops', { truckName: 'Later', ...IN_ROME, ...TOMORROW });
  await author.post('/truck-stops', { truckName: 'On', lat: 0, lng: 0, ...TOMORROW, startsAt: '2030-04-26T10:00:00Z' });
  const { items } = await reader.get('/truck-stops');
  assert.deepEqual(
    items.map((truck) => truck.truckName),
    ['On', 'Later'],
  );
});

test('a record is found by the id that it was made with, in capitals too', async (t) => {
  const author = await (await startApi(t)).user();
  for (const [path, fields] of [
    ['/places', { name: 'Forno', type: 'restaurant' }],
    ['/events', { title: 'Festival', ...TOMORROW }],
    ['/truck-stops', { truckName: 'Van', ...TOMORROW }],
  ]) {
    const id = randomUUID().toUpperCase();
    await author.post(path, { id, ...IN_ROME, ...fields });
    assert.equal((await author.get(`${path}/${id}`)).id, id.toLowerCase());
  }
});

test('setting disclaimerAcceptedAt accepts the disclaimer once, at the server’s time', async (t) => {
  const api = await startApi(t);
  const [user, stampedAt] = [await api.user(), api.clock.instant()];
  for (const disclaimerAcceptedAt of ['2001-01-01T00:00:00Z', '2040-01-01T00:00:00Z']) {
    assert.equal((await user.patch('/me', { disclaimerAcceptedAt })).disclaimerAcceptedAt, stampedAt);
    api.clock.advance(1000);
  }
});

test('a form may give a reel’s photos as one id, or with commas', () => {
  const ids = [randomUUID(), randomUUID()];
  for (const sent of [ids.slice(0, 1), ids])
    assert.deepEqual(newReelInput.parse({ tripId: randomUUID(), photoIds: sent.join() }).photoIds, sent);
});
