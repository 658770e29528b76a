import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '../../domain/geo/points.js';
import { spansOn } from '../../domain/places/openingHours.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addPlace } from './support/places.js';

const LONDON = '2643743';
const SOHO = { lat: 51.513, lng: -0.135 };

test('a day’s city holds for the days after it: their stops’ clocks, the card and the streets', async (t) => {
  const owner = await (await startApi(t)).user();
  const trip = await createTrip(owner);
  const day = await owner.patch(`/days/${trip.days[1].id}`, { cityId: LONDON });
  assert.deepEqual([day.cityId, day.city.name, day.city.countryCode], [LONDON, 'London', 'GB']);

  const stop = await addStop(owner, trip, 2);
  assert.equal(stop.timeZone, 'Europe/London');
  assert.equal((await owner.get(`/trips/${trip.id}`)).stops[0].timeZone, 'Europe/London');
  assert.deepEqual((await owner.get('/trips')).items[0].route, ['Rome', 'London']);
  const areas = (await owner.get(`/trips/${trip.id}/coverage`)).items.map(({ name }) => name);
  assert.deepEqual(areas, ['Rome', 'London']);
  assert.equal((await owner.patch(`/stops/${stop.id}`, { dayId: trip.days[0].id })).timeZone, 'Europe/Rome');

  assert.equal((await owner.patch(`/days/${day.id}`, { cityId: null })).city, null);
  assert.deepEqual((await owner.get('/trips')).items[0].route, ['Rome']);
});

test('a city that the gazetteer lacks is refused, and makes no trip', async (t) => {
  const owner = await (await startApi(t)).user();
  await assert.rejects(createTrip(owner, { dayCityIds: [null, '1'] }), /do not know that city/);
  assert.deepEqual((await owner.get('/trips')).items, []);
  const { days } = await createTrip(owner);
  await assert.rejects(owner.patch(`/days/${days[0].id}`, { cityId: '1' }), /do not know that city/);
});

test('a city chosen for a day that has since been removed changes no other day', async (t) => {
  const owner = await (await startApi(t)).user();
  const trip = await createTrip(owner);
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02' });
  assert.equal((await owner.patch(`/days/${trip.days[2].id}`, { cityId: LONDON })).city, null);
});

test('the dining guide covers every city, each with its own country’s holidays', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  const owner = await api.user();
  const trip = await createTrip(owner, { dayCityIds: [null, null, LONDON] });
  const places = [await addPlace(owner), await addPlace(owner, SOHO)];
  await api.db
    .updateTable('places')
    .set({ openingHours: 'Mo-Su 12:00-15:00; PH off' })
    .where('source', '=', 'community')
    .execute();
  for (const { id, lat, lng } of places) await addStop(owner, trip, 0, { placeId: id, type: 'other', lat, lng });

  const { nearby, hours } = await owner.get(`/trips/${trip.id}/dining`);
  assert.ok(nearby.some((place) => distanceM(place, SOHO) < 5000));
  // 2 June is a holiday in Italy only.
  assert.deepEqual(
    places.map(({ id }) => spansOn(hours[id], '2030-06-02')),
    [[], [['12:00', '15:00']]],
  );
});

test('the travel mode is set with a new trip, changed, cleared and entered in the history', async (t) => {
  const owner = await (await startApi(t)).user();
  const { id, travelMode } = await createTrip(owner, { travelMode: 'walk' });
  assert.equal(travelMode, 'walk');
  for (const mode of ['drive', null])
    assert.equal((await owner.patch(`/trips/${id}`, { travelMode: mode })).travelMode, mode);
  await assert.rejects(owner.patch(`/trips/${id}`, { travelMode: 'swim' }), /walk, drive or null/);
  const [latest] = (await owner.get(`/trips/${id}/history`)).items;
  assert.deepEqual([latest.kind, latest.details.fields], ['trip_changed', ['travelMode']]);
});
