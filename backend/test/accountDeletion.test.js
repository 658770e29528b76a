import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../domain/dates.js';
import { postEvent, postTruck } from './support/alerts.js';
import { addStop, createTrip, PASSWORD, ROME, startApi } from './support/api.js';
import { addPlace, feedTitles, PANTHEON, publishTrip } from './support/community.js';
import { jpeg, mediaFiles, sendReel, uploadPhoto } from './support/media.js';

const NAME = 'Zenobia Quill';

const deleteAccount = (user) => user.delete('/me', { password: PASSWORD });

const withKey = async (request, key) => (await request.set('Idempotency-Key', key)).body.data;

/** The tables in which any of the needles is found, in any column. */
async function tablesHolding(db, needles) {
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const text = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (needles.some((needle) => text.includes(needle))) found.push(name);
  }
  return found.sort();
}

async function join(trip, owner, member) {
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  return withKey(member.raw.post(`/invites/${inviteCode}/accept`), `join ${trip.id}`);
}

/** Someone who has used everything, in a trip of their own and in a friend's. */
async function setUp(t) {
  const api = await startApi(t);
  const leaver = await api.user(NAME, { plus: true, homeLat: 47.123456, homeLng: 8.654321 });
  const friend = await api.user('Friend', { plus: true });

  const own = await publishTrip(leaver, { title: 'Own title', note: 'Own note', stop: { title: 'Own stop' } });
  await join(own.trip, leaver, friend);
  const pending = await leaver.post(`/trips/${own.trip.id}/invites`, { role: 'viewer' });
  await withKey(friend.raw.patch(`/stops/${own.stop.id}`, { time: '12:00' }), 'edit');
  await leaver.patch(`/trips/${own.trip.id}/publish`, { masks: { [own.stop.id]: true }, summary: 'Own summary' });

  const theirs = await publishTrip(friend, { title: 'Friend’s trip' });
  await join(theirs.trip, friend, leaver);
  const pin = await addPlace(api, { name: 'Own pin', source: 'user', createdBy: leaver.id });
  const submitted = await addPlace(api, { name: 'Submitted bakery', createdBy: leaver.id });
  const added = await addStop(leaver, theirs.trip, 1, { title: 'Left behind', placeId: pin.id });
  await leaver.patch(`/stops/${added.id}`, { venueChecked: true, visited: true });
  await leaver.patch(`/trips/${theirs.trip.id}`, { note: 'Shared note' });
  await leaver.patch(`/days/${theirs.trip.days[0].id}`, { note: 'Day note' });
  await leaver.put(`/saved-trips/${theirs.shared.id}`);
  await friend.put(`/saved-trips/${own.shared.id}`);
  await leaver.post('/saved-places', { placeId: submitted.id });
  await leaver.post(`/community/trips/${theirs.shared.id}/copy`, { startDate: '2031-01-01' });

  return { api, leaver, friend, own, theirs, added, pending, submitted };
}

async function useAlertsAndReports({ api, leaver, friend, own, theirs }) {
  await leaver.post('/wishlist', { cityId: ROME.cityId });
  await leaver.patch('/me', { diners: [{ who: 'child', avoids: ['shellfish'] }] });
  const { id: placeId } = await addPlace(api, { name: 'Visited kitchen' });
  await leaver.put(`/places/${placeId}/visit-report`, {
    visitedOn: '2029-11-17',
    outcome: 'ill',
    comment: 'Own visit',
  });
  await leaver.put(`/places/${placeId}/mark`, { mark: 'never_again' });
  await leaver.put('/me/location', PANTHEON);
  await leaver.put('/me/quiet-hours', { start: '22:00', end: '07:00', timeZone: 'Europe/Rome' });
  await leaver.put('/push/device', { token: 'Own device' });
  await postEvent(api, friend);
  await postEvent(api, leaver, { title: 'Bread fair' });
  await postTruck(api, leaver);
  await api.jobs.drain();
  for (const [reporter, { shared }] of [
    [leaver, theirs],
    [friend, own],
  ]) {
    const target = { targetType: 'trip', targetId: shared.id };
    await reporter.post('/reports', { ...target, reason: 'duplicate' });
    await reporter.post('/hidden-contributors', target);
  }
}

const TABLES_IN_USE = `users sessions replies trips tripMembers tripDays stops tripChanges stopMasks publications
  publicationCopiers savedTrips listings listingWords places savedPlaces photos reels wishlistCities userLocations quietHours
  pushDevices alerts events truckStops reports moderationCases mutedContributors visitReports placeMarks`.split(/\s+/);

test('no table and no media file holds anything of a deleted account', async (t) => {
  const world = await setUp(t);
  const { api, leaver, friend, own, theirs, added, pending } = world;
  await useAlertsAndReports(world);
  const kept = await uploadPhoto(friend, theirs.stop);
  const keptFiles = await mediaFiles(api);
  const photos = [
    await uploadPhoto(leaver, own.stop),
    await uploadPhoto(friend, own.stop),
    await uploadPhoto(leaver, added),
  ];
  const reelPhoto = { id: randomUUID(), stopId: added.id, bytes: await jpeg() };
  const reel = (await sendReel(leaver, theirs.trip, [reelPhoto])).body.data;
  await api.db.updateTable('trips').set({ coverPhotoId: photos[2].id }).where('id', '=', theirs.trip.id).execute();
  await withKey(friend.raw.patch(`/trips/${theirs.trip.id}`, { title: 'Renamed' }), 'rename');

  const needles = [
    ...[leaver.id, leaver.email, NAME, '47.123456', own.trip.id, own.stop.id, own.shared.id, pending.inviteCode],
    ...['Own title', 'Own note', 'Own stop', 'Own summary', 'Own device', 'shellfish', reel.id],
    ...['Own visit', '2029-11', 'never_again'],
  ];
  const holdingBefore = await tablesHolding(api.db, needles);
  assert.deepEqual(
    TABLES_IN_USE.filter((table) => !holdingBefore.includes(table)),
    [],
    'the scan has something to find',
  );
  assert.ok((await mediaFiles(api)).length > keptFiles.length);

  await deleteAccount(leaver);
  await api.jobs.drain();
  api.clock.advance(2 * HOUR_MS);
  await api.jobs.drain();

  assert.deepEqual(await tablesHolding(api.db, needles), []);
  assert.deepEqual(await tablesHolding(api.db, ['Own pin', ...photos.map((photo) => photo.id)]), []);
  assert.deepEqual(await mediaFiles(api), keptFiles);
  assert.notEqual((await friend.get(`/trips/${theirs.trip.id}`)).coverPhotoId, photos[2].id);
  assert.ok((await tablesHolding(api.db, [kept.id])).includes('photos'));
});

test('others keep their trips, their copies and the submissions, without the name', async (t) => {
  const { api, leaver, friend, own, theirs, added, submitted } = await setUp(t);
  const copy = await friend.post(`/community/trips/${own.shared.id}/copy`, { startDate: '2031-01-01' });
  const path = `/trips/${theirs.trip.id}`;
  const before = await friend.raw.get(path);
  assert.ok(before.text.includes(NAME) && (await friend.raw.get('/trips')).text.includes(NAME));

  await deleteAccount(leaver);

  const after = await friend.raw.get(path).set('If-None-Match', before.headers.etag);
  assert.equal(after.status, 200);
  const stop = after.body.data.stops.find(({ id }) => id === added.id);
  assert.deepEqual([stop.title, stop.lat, stop.updatedBy], ['Left behind', PANTHEON.lat, null]);
  for (const reply of [after, await friend.raw.get('/trips'), await friend.raw.get(`${path}/history`)]) {
    assert.equal(reply.status, 200);
    assert.doesNotMatch(reply.text, new RegExp(`${NAME}|${leaver.id}`));
  }
  assert.equal((await friend.raw.get(`/trips/${own.trip.id}`)).status, 404);
  assert.equal((await friend.get(`/trips/${copy.id}`)).stops.length, 1);
  assert.equal((await friend.get(`/places/${submitted.id}`)).name, 'Submitted bakery');
  assert.deepEqual(await feedTitles(api.anonymous), ['Friend’s trip']);
  assert.equal((await leaver.raw.get('/me')).status, 401);
});

test('a stop at the leaver’s private pin stays masked', async (t) => {
  const { leaver, friend, theirs } = await setUp(t);
  await deleteAccount(leaver);
  const republished = await friend.raw.post(`/trips/${theirs.trip.id}/publish`);
  assert.ok(republished.ok);
  assert.doesNotMatch(republished.text, /Left behind/);
});

test('a repeated request still changes nothing, and its reply has lost the name', async (t) => {
  const { leaver, friend, theirs } = await setUp(t);
  const path = `/trips/${theirs.trip.id}`;
  const rename = () => withKey(friend.raw.patch(path, { title: 'First' }), 'rename');
  assert.equal((await rename()).members.length, 2);
  await friend.patch(path, { title: 'Second' });
  await deleteAccount(leaver);

  const { title, members } = await rename();
  assert.deepEqual([title, members.map((member) => member.displayName)], ['Second', ['Friend']]);
  assert.equal((await friend.get(path)).title, 'Second');
});

test('deleting names the shared trips first, needs the password, and limits guesses', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const [leaver, friend] = [await api.user(), await api.user()];
  await createTrip(leaver, { title: 'Alone' });
  const shared = await createTrip(leaver, { title: 'Together' });
  await api.addMember(shared, friend, 'viewer');
  const { tripCount, sharedTrips } = await leaver.get('/me/deletion');
  assert.deepEqual([tripCount, sharedTrips.map((trip) => [trip.title, trip.otherMembers])], [2, [['Together', 1]]]);

  assert.equal((await leaver.raw.delete('/me')).status, 400);
  const statuses = [];
  while (statuses.length < 11) statuses.push((await leaver.raw.delete('/me', { password: 'wrong' })).status);
  assert.deepEqual(statuses, [...Array(10).fill(400), 429]);
  assert.equal((await leaver.get('/trips')).items.length, 2);

  await deleteAccount(friend);
  const again = { displayName: 'Back', email: friend.email, password: PASSWORD };
  assert.notEqual((await api.anonymous.post('/auth/register', again)).user.id, friend.id);
});
