import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { insertPlaces } from '../src/models/places.js';
import { enqueueJob } from '../src/models/jobs.js';
import { searchCities } from '../src/services/search/gazetteer.js';
import {
  alertsOf,
  alertTitles,
  followerOf,
  livingAt,
  northOf,
  postEvent,
  postPlace,
  postTruck,
  ROME_CENTRE,
} from './support/alerts.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';

const whyOf = async (api, user) =>
  (await alertsOf(api, user)).map(({ kind, reason, reasonName }) => [kind, reason, reasonName]);

test('an event alerts followers within 25 km, and never by name', async (t) => {
  const api = await startApi(t);
  const [maine, oregon] = ['portland maine', 'portland oregon'].map((name) => searchCities(name, 1)[0]);
  const [author, rome, east, west] = [
    await followerOf(api),
    await followerOf(api),
    await followerOf(api, maine.id),
    await followerOf(api, oregon.id),
  ];
  await postEvent(api, author, { title: 'Inside', ...northOf(ROME_CENTRE, 24_999) });
  await postEvent(api, author, { title: 'Outside', ...northOf(ROME_CENTRE, 25_001) });
  await postEvent(api, author, { title: 'Lobster rolls', lat: maine.lat, lng: maine.lng });

  assert.deepEqual(await alertTitles(api, rome), ['Inside']);
  assert.deepEqual(await whyOf(api, rome), [['event', 'wishlist', 'Rome']]);
  assert.deepEqual(await alertTitles(api, east), ['Lobster rolls']);
  assert.deepEqual([await alertTitles(api, west), await alertTitles(api, author)], [[], []]);
});

test('an event alerts from 60 days ahead, and a truck from 6 hours', async (t) => {
  const api = await startApi(t);
  const [author, user] = [await api.user(), await followerOf(api, ROME.cityId, livingAt(ROME_CENTRE, 5))];
  await postEvent(api, author, { title: 'Event on time', inMs: 60 * DAY_MS });
  await postEvent(api, author, { title: 'Event later', inMs: 60 * DAY_MS + 1 });
  await postTruck(api, author, { truckName: 'Truck on time', inMs: 6 * HOUR_MS });
  await postTruck(api, author, { truckName: 'Truck later', inMs: 6 * HOUR_MS + 1 });
  assert.deepEqual(await alertTitles(api, user), ['Event on time', 'Truck on time']);
  api.clock.advance(1);
  assert.equal((await alertsOf(api, user)).length, 4);
});

test('what has ended, is cancelled or is hidden alerts nobody', async (t) => {
  const api = await startApi(t);
  const [author, user] = [await api.user(), await followerOf(api)];
  await postEvent(api, author, { title: 'Ending now', inMs: 0, forMs: HOUR_MS });
  await postEvent(api, author, { title: 'Ended', inMs: 0, forMs: HOUR_MS - 1 });
  await author.post(`/events/${(await postEvent(api, author)).id}/cancel`);
  const { id: targetId } = await postEvent(api, author);
  for (let i = 0; i < 3; i += 1)
    await (await api.user()).post('/reports', { targetType: 'event', targetId, reason: 'abuse' });
  api.clock.advance(HOUR_MS);
  assert.deepEqual(await alertTitles(api, user), ['Ending now']);
  assert.equal((await user.raw.get(`/events/${targetId}`)).status, 404);
});

test('a trip’s members hear once about events there, until its last day ends', async (t) => {
  const api = await startApi(t, { startsAt: '2030-05-01T21:59:59.999Z' });
  const [author, owner, viewer] = [await api.user(), await followerOf(api), await api.user()];
  await api.addMember(await createTrip(owner, { startDate: '2030-04-29', endDate: '2030-05-01' }), viewer, 'viewer');
  await postEvent(api, author, { title: 'Before midnight in Rome' });
  assert.deepEqual(await whyOf(api, viewer), [['event', 'trip', 'Rome']]);
  assert.deepEqual(await whyOf(api, owner), [['event', 'wishlist', 'Rome']]);
  api.clock.advance(1);
  await postEvent(api, author, { title: 'After' });
  assert.deepEqual(await alertTitles(api, viewer), ['Before midnight in Rome']);
});

test('a trip hears about events in each of its cities, once, and no longer when the city is dropped', async (t) => {
  const api = await startApi(t);
  const [author, owner, other] = [await api.user(), await api.user(), await api.user()];
  const [{ id: cityId, lat, lng }] = searchCities('florence italy', 1);
  const { days } = await createTrip(owner);
  await createTrip(other);
  for (const day of days.slice(1)) await owner.patch(`/days/${day.id}`, { cityId });
  await postEvent(api, author, { lat, lng });
  assert.deepEqual([await whyOf(api, owner), await whyOf(api, other)], [[['event', 'trip', 'Florence']], []]);

  for (const day of days.slice(1)) await owner.patch(`/days/${day.id}`, { cityId: null });
  await postEvent(api, author, { title: 'Later', lat, lng });
  assert.deepEqual(await alertTitles(api, owner), ['Pizza festival']);
});

test('trucks and new spots alert inside the home radius, across longitude 180 too', async (t) => {
  const api = await startApi(t);
  const [author, user, fijian] = [
    await api.user(),
    await api.user('At home', livingAt(ROME_CENTRE, 5)),
    await api.user('In Fiji', livingAt({ lat: -16.8, lng: 179.99 }, 50)),
  ];
  for (const [name, metres] of [
    ['in', 4999],
    ['out', 5001],
  ]) {
    await postTruck(api, author, { truckName: `Truck ${name}`, ...northOf(ROME_CENTRE, metres) });
    await postPlace(author, { name: `Spot ${name}`, ...northOf(ROME_CENTRE, metres) });
  }
  await postTruck(api, author, { truckName: 'Over the line', lat: -16.8, lng: -179.6 });
  const pin = {
    id: 'pin',
    name: 'Private pin',
    type: 'other',
    ...ROME_CENTRE,
    source: 'user',
    sourceDate: '2030-05-01',
  };
  await insertPlaces(api.db, [{ ...pin, createdAt: api.clock.instant() }]);
  await enqueueJob(api.db, 'place-added', { placeId: pin.id });

  assert.deepEqual(await alertTitles(api, user), ['Spot in', 'Truck in']);
  assert.deepEqual(await alertTitles(api, fijian), ['Over the line']);
});

test('a rounded current location brings trucks within 10 km, for 2 hours', async (t) => {
  const api = await startApi(t);
  const [author, user, rounded] = [await api.user(), await api.user(), { lat: 41.9, lng: 12.48 }];
  const kept = () => api.db.selectFrom('userLocations').select(['lat', 'lng']).execute();
  await user.put('/me/location', { lat: 41.8986, lng: 12.4769 });
  assert.deepEqual(await kept(), [rounded]);

  api.clock.advance(2 * HOUR_MS);
  await postTruck(api, author, { truckName: 'In', ...northOf(rounded, 9999) });
  await postTruck(api, author, { truckName: 'Out', ...northOf(rounded, 10_001) });
  assert.deepEqual(await whyOf(api, user), [['food_truck', 'nearby', null]]);
  api.clock.advance(1);
  await postTruck(api, author, { truckName: 'Too late', ...rounded });
  assert.deepEqual(await alertTitles(api, user), ['In']);
  api.clock.advance(MINUTE_MS);
  await api.jobs.drain();
  assert.deepEqual(await kept(), []);
});

test('a new spot alerts within 10 km of a stop of a trip that starts within 30 days', async (t) => {
  const api = await startApi(t);
  const [author, soon, later, removed] = [await api.user(), await api.user(), await api.user(), await api.user()];
  const plan = async (user, startDate) => addStop(user, await createTrip(user, { startDate }), 0, ROME_CENTRE);
  await plan(soon, '2030-05-31');
  await plan(later, '2030-06-01');
  await removed.delete(`/stops/${(await plan(removed, '2030-05-31')).id}`);
  await postPlace(author, { name: 'In', ...northOf(ROME_CENTRE, 9999) });
  await postPlace(author, { name: 'Out', ...northOf(ROME_CENTRE, 10_001) });

  assert.deepEqual(await alertTitles(api, soon), ['In']);
  assert.deepEqual(await whyOf(api, soon), [['new_spot', 'trip', 'Rome']]);
  assert.deepEqual([await alertTitles(api, later), await alertTitles(api, removed)], [[], []]);
});

test('a new spot’s alert names the city of the day that it is near', async (t) => {
  const api = await startApi(t);
  const [author, owner] = [await api.user(), await api.user()];
  const [{ id: cityId, lat, lng }] = searchCities('florence italy', 1);
  const trip = await createTrip(owner, { startDate: '2030-05-31' });
  await owner.patch(`/days/${trip.days[1].id}`, { cityId });
  await addStop(owner, trip, 0, ROME_CENTRE);
  await addStop(owner, trip, 2, { lat, lng });
  await postPlace(author, { name: 'Forno', ...ROME_CENTRE });
  await postPlace(author, { name: 'Gelato', lat, lng });
  assert.deepEqual((await whyOf(api, owner)).map((why) => why[2]).sort(), ['Florence', 'Rome']);
});

test('each toggle stops its own kind only, and a muted author alerts nobody who muted them', async (t) => {
  const api = await startApi(t);
  const listener = (columns) => followerOf(api, ROME.cityId, { ...livingAt(ROME_CENTRE, 5), ...columns });
  const [author, muter] = [await api.user(), await listener()];
  await api.db
    .insertInto('mutedContributors')
    .values({ userId: muter.id, contributorId: author.id, createdAt: api.clock.instant() })
    .execute();
  const cases = [
    [await listener(), ['event', 'food_truck', 'new_spot']],
    [await listener({ alertEvents: false }), ['food_truck', 'new_spot']],
    [await listener({ alertFoodTrucks: false }), ['event', 'new_spot']],
    [await listener({ alertNewSpots: false }), ['event', 'food_truck']],
    [muter, []],
  ];
  await Promise.all([postEvent(api, author), postTruck(api, author), postPlace(author)]);
  for (const [user, kinds] of cases)
    assert.deepEqual((await alertsOf(api, user)).map(({ kind }) => kind).sort(), kinds);
});
