import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { HOUR_MS } from '../../domain/dates.js';
import { isPostgres } from '../src/db/columns.js';
import { sql } from '../src/db/kysely.js';
import { insertSavedTrip } from '../src/models/savedTrips.js';
import { writeZip } from '../src/services/accounts/export/zip.js';
import { photoFile } from '../src/services/media/files.js';
import { postEvent, postTruck } from './support/alerts.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';
import { addPlace, PANTHEON, publishTrip } from './support/community.js';
import { sharedTrip, uploadPhoto } from './support/media.js';

/** Each table that names a user, and the file that holds what it has of theirs. */
const EXPORTED = {
  eventInterests: 'interests.json',
  events: 'submissions.json',
  hearts: 'trip.json',
  mutedContributors: 'hidden-contributors.json',
  photos: 'photos/',
  placeMarks: 'marks.json',
  places: 'submissions.json',
  publications: 'trip.json',
  quietHours: 'account.json',
  reels: 'reels/',
  reports: 'reports.json',
  savedPlaces: 'saved-places.json',
  savedTrips: 'saved-trips.json',
  sessions: 'account.json',
  collisions: 'trip.json',
  stops: 'trip.json',
  tripDays: 'trip.json',
  tripMembers: 'trip.json',
  trips: 'trip.json',
  truckStops: 'submissions.json',
  userLocations: 'account.json',
  visitReports: 'visit-reports.json',
  wishlistCities: 'followed-cities.json',
};

const LEFT_OUT = {
  accountLinks: 'secrets',
  calendarAddresses: 'secrets',
  pushDevices: 'secrets',
  knownAddresses: 'hashes that limit password guesses',
  replies: 'short-lived copies of what is exported',
  alerts: 'notices of public events, made from the followed cities and trips',
  listings: 'the search index of published trips',
  mapAreas: 'the server’s queue of map downloads',
  publicationCopiers: 'a counter; the copy is exported as a trip',
  tripChanges: 'history; the trip is exported as it stands',
  moderationDecisions: 'the moderators’ records',
  suspensions: 'the moderators’ records',
};

async function tablesNamingUsers(db) {
  const linked = isPostgres(db)
    ? sql`select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid
        where confrelid = 'users'::regclass`
    : sql`select t.name from sqlite_master t, pragma_foreign_key_list(t.name) k where k."table" = 'users'`;
  const named = (await db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => /^(user|owner|author)Id$|[a-z]By$/.test(name)),
  );
  return new Set([...(await linked.execute(db)).rows, ...named].map(({ name }) => name));
}

async function download(client, path = '/me/export') {
  const { body } = await client.raw.get(path).responseType('blob').expect(200).expect('Content-Type', /zip/);
  const files = unzipSync(body);
  const names = Object.keys(files);
  const text = (ending) => strFromU8(files[names.find((name) => name.endsWith(ending))]);
  return { files, names, text, all: names.map(text).join('\n') };
}

test('every table that names a user is exported, or left out for a reason', async (t) => {
  const { db } = await startApi(t);
  const decided = [...Object.keys(EXPORTED), ...Object.keys(LEFT_OUT)];
  assert.deepEqual([...(await tablesNamingUsers(db))].sort(), decided.sort());
});

test('the export holds what the account has made, and nothing private of anyone else', async (t) => {
  const api = await startApi(t);
  const { owner: user, editor: friend, trip, stop } = await sharedTrip(api);
  await user.patch(`/trips/${trip.id}`, { note: 'Pack crackers', notePrivate: true });
  await addStop(user, trip, 1, { title: 'Mama Eat', note: 'Ask for Anna', bookingRef: 'XK42', time: '19:30' });
  await user.post(`/trips/${trip.id}/ideas`, { title: 'Gelato by the river', type: 'other', note: 'Cones are rice' });
  const { inviteCode } = await user.post(`/trips/${trip.id}/invites`, { role: 'viewer' });
  const { guestToken } = await user.post(`/trips/${trip.id}/invites`, { role: 'viewer', guest: true });
  const photos = [await uploadPhoto(user, stop), await uploadPhoto(friend, stop)];

  const place = await addPlace(api, { name: 'Forno Rosso', createdBy: friend.id });
  await addPlace(api, { name: 'Own bakery', createdBy: user.id });
  const visit = { visitedOn: '2029-11-17', outcome: 'ill' };
  await user.post('/saved-places', { placeId: place.id });
  await user.put(`/places/${place.id}/visit-report`, { ...visit, comment: 'Shared fryer' });
  await user.put(`/places/${place.id}/mark`, { mark: 'never_again' });
  await user.patch('/me', { diners: [{ who: 'child', avoids: ['shellfish'] }] });
  await user.post('/wishlist', { cityId: ROME.cityId });
  await user.put('/me/location', PANTHEON);
  await user.put('/me/quiet-hours', { start: '22:15', end: '07:00', timeZone: 'Europe/Rome' });
  await user.put('/push/device', { token: 'Own push token' });
  await user.put(`/events/${(await postEvent(api, friend, { title: 'Pasta day' })).id}/interest`);
  await postEvent(api, user, { title: 'Bread fair' });
  await postTruck(api, user, { truckName: 'Arepa van' });

  const { shared } = await publishTrip(friend, { title: 'Public trip', note: 'Friend’s note' });
  const target = { targetType: 'trip', targetId: shared.id };
  await insertSavedTrip(api.db, { userId: user.id, publicationId: shared.id, createdAt: api.clock.instant() });
  await user.post('/reports', { ...target, reason: 'duplicate' });
  const muted = await publishTrip(await api.user('Stranger', { plus: true }), { title: 'Muted trip' });
  await user.post('/hidden-contributors', { ...target, targetId: muted.shared.id });
  await friend.patch('/me', { diners: [{ who: 'me', avoids: ['sesame'] }] });
  await friend.put(`/places/${place.id}/visit-report`, { ...visit, visitedOn: '2029-10-03' });
  await friend.post('/trips', { ...ROME, title: 'Surprise', startDate: '2030-08-01', endDate: '2030-08-01' });

  const zip = await download(user);
  const plan = ['Pack crackers', 'Mama Eat', 'Ask for Anna', 'XK42', '19:30', 'Gelato by the river', 'Cones are rice'];
  const expected = {
    'trip.json': plan,
    'trip.txt': [...plan, 'Day 2'],
    'account.json': [user.email, 'shellfish', '22:15', 'seenAt'],
    'saved-places.json': ['Forno Rosso'],
    'visit-reports.json': ['Shared fryer', '2029-11-17'],
    'marks.json': ['never_again', 'Forno Rosso'],
    'interests.json': ['Pasta day'],
    'followed-cities.json': ['Rome'],
    'submissions.json': ['Own bakery', 'Bread fair', 'Arepa van'],
    'saved-trips.json': ['Public trip'],
    'hidden-contributors.json': ['Muted trip'],
  };
  for (const [name, texts] of Object.entries(expected))
    for (const text of texts) assert.ok(zip.text(name).includes(text), `${name} has ${text}`);
  assert.equal(JSON.parse(strFromU8(zip.files['reports.json']))[0].targetId, shared.id);
  for (const { id } of photos) {
    const { body } = await user.raw.get(`/photos/${id}/file`, { size: 'full' }).expect(200);
    assert.ok(body.equals(zip.files[zip.names.find((name) => name.endsWith(`${id}.jpg`))]));
  }
  for (const secret of [
    friend.email,
    'Friend’s note',
    'sesame',
    '2029-10-03',
    'Surprise',
    inviteCode,
    guestToken,
    'Own push token',
  ])
    assert.ok(!zip.all.includes(secret), secret);
  assert.doesNotMatch(zip.all, /Hash"|\$2[aby]\$/);
});

test('of a trip that was left, only one’s own photos are exported; a missing file is skipped', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  const [own, lost] = [await uploadPhoto(editor, stop), await uploadPhoto(editor, stop)];
  await uploadPhoto(owner, stop);
  await rm(photoFile(api.server, lost, 'full'));
  const { members } = await editor.get(`/trips/${trip.id}`);
  await editor.delete(`/members/${members.find(({ userId }) => userId === editor.id).id}`);
  const { names } = await download(editor);
  assert.deepEqual(
    names.filter((name) => name.includes('/')),
    [`photos-from-trips-you-left/2030-05-01-${own.id}.jpg`],
  );
});

test('a title cannot name a path, and trips with one title keep a folder each', async (t) => {
  const user = await (await startApi(t)).user();
  for (const title of ['../../etc\\C:<b>', '../../etc\\C:<b>', '東京 2030.', '🍕']) await createTrip(user, { title });
  const folders = (await download(user)).names.filter((name) => name.endsWith('trip.txt'));
  assert.equal(new Set(folders).size, 4);
  assert.deepEqual(folders.map((name) => /^trips\/00\d-2030-06-01-(.+)\/trip.txt$/.exec(name)[1]).sort(), [
    'etc-C-b',
    'etc-C-b',
    'trip',
    '東京-2030',
  ]);
});

test('a download link works once, briefly, and ends with its session', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const newLink = async () => (await user.post('/me/export-link')).path.replace('/api', '');
  await api.anonymous.raw.get('/me/export').expect(401);

  const used = await newLink();
  assert.equal((await fetch(`${api.url}/api${used}`, { method: 'HEAD' })).status, 200);
  assert.ok((await download(api.anonymous, used)).text('account.json').includes(user.email));
  await api.anonymous.raw.get(used).expect(404);

  const old = await newLink();
  api.clock.advance(HOUR_MS);
  await api.anonymous.raw.get(old).expect(404);

  const signedOut = await newLink();
  await user.post('/auth/logout');
  await api.anonymous.raw.get(signedOut).expect(404);
});

test('a zip is made no faster than it is read, and stops when its reader leaves', async () => {
  let [made, chunks, isClosed] = [0, 0, false];
  async function* endless() {
    try {
      for (;;) yield { name: `${(made += 1)}.js`, file: import.meta.filename };
    } finally {
      isClosed = true;
    }
  }
  const reader = new Writable({
    write(_chunk, _encoding, next) {
      chunks += 1;
      if (chunks === 60) this.destroy();
      else setTimeout(next, 2);
    },
  });
  await writeZip(endless(), reader);
  assert.ok(isClosed);
  assert.ok(made < 200, `${made} files were read`);
});

test('a failure midway cuts the download off', async () => {
  async function* failing() {
    yield { name: 'first.txt', text: 'First' };
    throw new Error('The database has gone');
  }
  const reader = new Writable({ write: (_chunk, _encoding, next) => next() });
  await assert.rejects(writeZip(failing(), reader), /has gone/);
  assert.equal(reader.writableFinished, false);
});
