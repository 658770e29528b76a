import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STOP_TYPES } from '../../domain/places/places.js';
import { routes as allRoutes } from '../src/routes/index.js';
import { addStop, createTrip, startApi, titlesByDay } from './support/api.js';
import { apiClient } from './support/client.js';
import { addVisitedStop, jpeg, sendPhoto, sendReel, uploadPhoto } from './support/media.js';

// What the owner, an editor and a viewer get. A removed member and an outsider always get 404, and a signed-out caller 401.
const READ = [200, 200, 200];
const EDIT = [200, 200, 403];
const ADD = [201, 201, 403];
const MANAGE = [200, 403, 403];

const picture = await jpeg({ width: 80, height: 60 });

/** `[statuses, request]`. `:id` is the trip, day, stop, invite, photo or reel that the path's first word names. */
const ROWS = {
  'get /trips/:id': [READ],
  'patch /trips/:id': [EDIT, { body: () => ({ note: 'Pack crackers' }) }],
  'patch /trips/:id (title and dates)': [MANAGE, { body: () => ({ title: 'Roma' }) }],
  'delete /trips/:id': [MANAGE],
  'get /trips/:id/history': [READ],
  'get /trips/:id/dining': [READ],
  'get /trips/:id/itinerary.pdf': [READ],
  'get /trips/:id/visits': [READ],
  'post /trips/:id/draft': [EDIT, { body: () => ({}) }],
  'post /trips/:id/drive-food': [READ, { body: ({ days, stops }) => ({ line: [stops, stops], date: days.date }) }],
  'post /trips/:id/duplicate': [[201, 201, 201], { body: () => ({ startDate: '2031-06-01' }) }],
  'post /trips/:id/ideas/read': [EDIT, { body: () => ({ text: 'Pantheon' }) }],
  'get /trips/:id/places.kml': [READ],
  'get /trips/:id/places.gpx': [READ],
  'get /trips/:id/coverage': [READ],
  'post /trips/:id/coverage/retry': [READ],
  'patch /days/:id': [EDIT, { body: () => ({ note: 'Early start' }) }],
  'post /trips/:id/stops': [ADD, { body: ({ days }) => ({ dayId: days.id, type: 'other', title: 'Walk' }) }],
  'patch /stops/:id': [EDIT, { body: () => ({ note: 'Booked' }) }],
  'delete /stops/:id': [EDIT],
  'post /stops/:id/restore': [EDIT],
  // The owner passes the check too, and finds that the editor has swapped it first.
  'post /stops/:id/swap': [[409, 201, 403], { body: () => ({ type: 'restaurant', title: 'Forno' }) }],
  // Editors pass the check, and are told that this stop came from no swap.
  'post /stops/:id/unswap': [[404, 404, 403]],
  'get /trips/:id/ideas': [READ],
  'post /trips/:id/ideas': [ADD, { body: () => ({ type: 'other', title: 'Market' }) }],
  'post /trips/:id/ideas/batch': [ADD, { body: () => ({ ideas: [{ type: 'other', title: 'Market' }] }) }],
  'patch /ideas/:id': [EDIT, { body: () => ({ note: 'Mornings only' }) }],
  'patch /ideas/:id (to a day)': [EDIT, { body: ({ days }) => ({ dayId: days.id }) }],
  'patch /stops/:id (to the ideas)': [EDIT, { body: () => ({ dayId: null }) }],
  'delete /ideas/:id': [EDIT],
  'post /ideas/:id/restore': [EDIT],
  'put /ideas/:id/heart': [READ],
  'delete /ideas/:id/heart': [READ],
  'post /trips/:id/dates/undo': [[409, 403, 403]],
  'delete /trips/:id/collisions/:collisionId': [READ],
  'get /trips/:id/members': [READ],
  'post /trips/:id/invites': [[201, 403, 403], { body: () => ({ role: 'viewer' }) }],
  'patch /members/:id': [MANAGE, { body: () => ({ role: 'viewer' }) }],
  'delete /members/:id': [MANAGE],
  'post /members/:id/resend': [MANAGE],
  'patch /members/:id/guest-link': [
    MANAGE,
    { send: (caller, { guests }) => caller.raw.patch(`/members/${guests.id}/guest-link`, { bookings: true }) },
  ],
  'post /trips/:id/owner': [MANAGE, { body: ({ editorSeat }) => ({ memberId: editorSeat.id }) }],
  'get /trips/:id/news': [READ],
  'put /trips/:id/seen': [READ, { body: () => ({ revision: 1 }) }],
  'get /trips/:id/publish': [MANAGE],
  'patch /trips/:id/publish': [MANAGE, { body: () => ({}) }],
  'post /trips/:id/publish': [MANAGE, { body: () => ({}) }],
  'delete /trips/:id/publish': [MANAGE],
  'delete /trips/:id/copy-check': [EDIT],
  'post /photos': [ADD, { send: (caller, { stops }) => sendPhoto(caller, { stopId: stops.id }, picture) }],
  'get /photos/:id': [READ],
  'get /photos/:id/file': [READ],
  'delete /photos/:id': [MANAGE],
  'put /trips/:id/cover': [EDIT, { body: ({ photos }) => ({ photoId: photos.id }) }],
  'post /reels': [ADD, { send: (caller, { trips, photos }) => sendReel(caller, trips, [photos]) }],
  'get /reels/:id': [READ],
  // Members pass the check, and are told that it is not rendered yet.
  'get /reels/:id/video': [[409, 409, 409]],
  'get /trips/:id/reels': [READ],
};

// Going by the path as well catches a route that forgot to declare its check.
const isTripRoute = (route) => route.trip || /^\/(trips\/|days|stops|ideas|members|photos|reels)/.test(route.path);

test('every trip route has a row, and every row a route', async () => {
  const routes = allRoutes.filter(isTripRoute).map(({ method, path }) => `${method} ${path}`);
  const rows = new Set(Object.keys(ROWS).map((name) => name.split(' ', 2).join(' ')));
  assert.deepEqual([...rows].sort(), routes.sort());
});

/** A trip with one of everything, keyed by the word that paths use for it. */
async function furnishedTrip(api, { owner, editor, viewer, removed }) {
  const trips = await createTrip(owner);
  const editorSeat = await api.addMember(trips, editor, 'editor');
  await api.addMember(trips, viewer, 'viewer');
  await owner.delete(`/members/${(await api.addMember(trips, removed, 'editor')).id}`);
  const stops = await addVisitedStop(owner, trips, { lat: 41.9, lng: 12.48 });
  const photos = await uploadPhoto(owner, stops);
  const reels = (await sendReel(owner, trips, [photos]).expect(201)).body.data;
  const members = await owner.post(`/trips/${trips.id}/invites`, { role: 'editor' });
  const guests = await owner.post(`/trips/${trips.id}/invites`, { guest: true });
  const ideas = await owner.post(`/trips/${trips.id}/ideas`, { type: 'other', title: 'Catacombs' });
  return { trips, days: trips.days[0], stops, ideas, photos, reels, members, guests, editorSeat };
}

test('each trip route answers each kind of caller as its row says', async (t) => {
  const api = await startApi(t);
  const callers = { signedOut: api.anonymous };
  // Everyone has Plus, so that only the role can be the reason for a refusal. The owner goes last, as they may delete.
  for (const name of ['outsider', 'removed', 'viewer', 'editor', 'owner'])
    callers[name] = await api.user(name, { plus: true });

  for (const [name, [[owner, editor, viewer], { body, send } = {}]] of Object.entries(ROWS)) {
    await t.test(name, async () => {
      const records = await furnishedTrip(api, callers);
      const [method, path] = name.split(' ');
      const revision = async () => (await callers.owner.get(`/trips/${records.trips.id}`)).revision;
      const statuses = {};
      for (const [who, caller] of Object.entries(callers)) {
        const before = await revision();
        const reply = await (send?.(caller, records) ??
          caller.raw[method](path.replace(':id', records[path.split('/')[1]].id), body?.(records)));
        statuses[who] = reply.status;
        if (reply.status >= 400) assert.equal(await revision(), before, `a refusal of ${who} changes nothing`);
      }
      assert.deepEqual(statuses, { signedOut: 401, outsider: 404, removed: 404, viewer, editor, owner });
    });
  }
});

test('an editor adds a stop of each of the 9 types, and once made a viewer adds none', async (t) => {
  const api = await startApi(t);
  const [owner, member] = [await api.user(), await api.user()];
  const trip = await createTrip(owner);
  const seat = await api.addMember(trip, member, 'editor');
  for (const type of STOP_TYPES) await addStop(member, trip, 0, { type });
  await owner.patch(`/members/${seat.id}`, { role: 'viewer' });
  for (const type of STOP_TYPES) await assert.rejects(addStop(member, trip, 0, { type }), /403/);
  assert.equal((await titlesByDay(owner, trip))[0].length, 9);
});

test('a calendar address is each account’s own, and opens nothing of a trip whatever its role there', async (t) => {
  const api = await startApi(t);
  const callers = {};
  for (const name of ['outsider', 'removed', 'viewer', 'editor', 'owner'])
    callers[name] = await api.user(name, { plus: true });
  const { trips, stops } = await furnishedTrip(api, callers);
  for (const method of ['get', 'post', 'delete']) await api.anonymous.raw[method]('/me/event-feed').expect(401);
  const urls = [];
  for (const caller of Object.values(callers)) {
    await caller.post('/wishlist', { cityId: trips.cityId });
    urls.push((await caller.post('/me/event-feed')).url);
  }
  for (const url of urls) {
    const text = await (await fetch(url)).text();
    assert.match(text, /^BEGIN:VCALENDAR/);
    assert.deepEqual(
      [trips.title, stops.title, 'VEVENT'].filter((secret) => text.includes(secret)),
      [],
    );
    await apiClient(api.url, url.split('/').at(-2)).raw.get(`/trips/${trips.id}`).expect(401);
  }
});

test('the preview image is the same for every caller while the trip is published, and opens for none after', async (t) => {
  const api = await startApi(t);
  const callers = {};
  for (const name of ['outsider', 'removed', 'viewer', 'editor', 'owner'])
    callers[name] = await api.user(name, { plus: true });
  const { trips } = await furnishedTrip(api, callers);
  const { url } = await callers.owner.post(`/trips/${trips.id}/publish`);
  const senders = [{}, ...Object.values(callers).map(({ token }) => ({ Authorization: `Bearer ${token}` }))];
  async function distinctAnswers(link) {
    const replies = await Promise.all(senders.map((headers) => fetch(`${link}/preview.png`, { headers })));
    const bodies = await Promise.all(replies.map((reply) => reply.text()));
    return [[...new Set(replies.map(({ status }) => status))], new Set(bodies).size];
  }
  assert.deepEqual(await distinctAnswers(url), [[200], 1]);
  assert.deepEqual(await distinctAnswers(`${api.url}/community/${trips.id}`), [[404], 1], 'the private trip’s id');
  await callers.owner.delete(`/trips/${trips.id}/publish`);
  assert.deepEqual(await distinctAnswers(url), [[404], 1]);
});

test('a guest link opens its own view and nothing else, and only the owner is given it', async (t) => {
  const api = await startApi(t);
  const callers = {};
  for (const name of ['removed', 'viewer', 'editor', 'owner']) callers[name] = await api.user(name, { plus: true });
  const records = await furnishedTrip(api, callers);
  const { guestToken } = records.guests;
  await api.anonymous.raw.get(`/guest/${guestToken}`).expect(200);
  for (const name of Object.keys(ROWS)) {
    const [method, path] = name.split(' ');
    await apiClient(api.url, guestToken)
      .raw[method](path.replace(':id', records[path.split('/')[1]].id))
      .expect(401);
  }
  for (const who of ['viewer', 'editor', 'owner'])
    for (const path of ['', '/members']) {
      const { text } = await callers[who].raw.get(`/trips/${records.trips.id}${path}`).expect(200);
      assert.equal(text.includes(guestToken), who === 'owner', `${who} at ${path}`);
    }
});
