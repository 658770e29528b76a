import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { DAY_MS } from '../../domain/dates.js';
import { stopFieldsFromPlace } from '../../domain/trips/stops.js';
import { suspend } from '../src/services/moderation/suspension.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addPlace } from './support/places.js';

const FLORENCE = '3176959';

async function tripWithGuest(t, options) {
  const api = await startApi(t, options);
  const owner = await api.user('Maria');
  const trip = await createTrip(owner, { note: 'Spare key under the mat' });
  const guest = await owner.post(`/trips/${trip.id}/invites`, { role: 'viewer', guest: true, label: 'Grandma' });
  return {
    ...{ api, owner, trip, guest },
    open: (path = '', headers) => fetch(guest.url + path, { headers, redirect: 'manual' }),
    choose: (choices) => owner.patch(`/members/${guest.id}/guest-link`, choices),
  };
}

test('a guest reads each day with its map and claims, and notes and bookings only once switched on', async (t) => {
  const { api, owner, trip, guest, open, choose } = await tripWithGuest(t, { starterPlaces: true });
  const [place] = (await owner.get('/places', { near: '41.9,12.48', level: 'dedicated' })).items;
  await addStop(owner, trip, 0, { placeId: place.id, title: place.name, bookingRef: 'TABLE-77' });
  await addStop(owner, trip, 1, { type: 'other', title: '<script>alert(1)</script>' });

  const { days, stops } = await api.anonymous.get(`/guest/${guest.guestToken}`);
  assert.deepEqual([days.length, stops[0].dayId, stops[0].claim.gfLevel], [3, days[0].id, place.gfLevel]);
  assert.equal(stops[0].claim.gfSources[0].date, place.gfSources[0].date);
  const page = await (await open()).text();
  assert.match(page, /Listed[^<]* · OpenStreetMap[^<]*20\d\d/);
  assert.match(page, /Always confirm gluten safety/);
  assert.ok(page.includes('&#60;script&#62;alert(1)') && !page.includes('<script>alert'));
  assert.equal((await open('/maps/1')).headers.get('Content-Type'), 'image/webp');
  for (const day of ['2', '0', '99', 'x']) assert.equal((await open(`/maps/${day}`)).status, 404);

  async function secretsShown() {
    const texts = [await (await open()).text(), (await api.anonymous.raw.get(`/guest/${guest.guestToken}`)).text];
    return texts.map((text) => ['Spare key', 'TABLE-77'].filter((secret) => text.includes(secret)).join());
  }
  assert.deepEqual(await secretsShown(), ['', '']);
  await choose({ privateNotes: true });
  assert.deepEqual(await secretsShown(), ['Spare key', 'Spare key']);
  await choose({ privateNotes: false, bookings: true });
  assert.deepEqual(await secretsShown(), ['TABLE-77', 'TABLE-77']);
});

test('a guest is offered no idea as a Plan B, and a private pin’s phone counts as a booking detail', async (t) => {
  const { owner, trip, open, choose } = await tripWithGuest(t);
  const pin = (name, fields) => addPlace(owner, { name, source: 'user', gfLevel: 'dedicated', ...fields });
  const [planned, idea] = [await pin('Forno', { phone: '+390612345' }), await pin('Surprise party', { lat: 41.9 })];
  await addStop(owner, trip, 0, stopFieldsFromPlace(planned));
  await owner.post(`/trips/${trip.id}/ideas`, stopFieldsFromPlace(idea));
  const page = async () => (await open()).text();
  assert.match(await page(), /Forno/);
  assert.doesNotMatch(await page(), /Surprise|390612345/);
  await choose({ bookings: true, privateNotes: true });
  assert.match(await page(), /390612345/);
  assert.doesNotMatch(await page(), /Surprise/);
});

test('a guest is told of a recent illness beside the claim, on the page and in the call', async (t) => {
  const { api, owner, trip, guest, open } = await tripWithGuest(t);
  const place = await addPlace(owner, { gfLevel: 'dedicated' });
  await addStop(owner, trip, 0, stopFieldsFromPlace(place));
  await (await api.user()).put(`/places/${place.id}/visit-report`, { visitedOn: '2030-04-20', outcome: 'ill' });
  const [{ warning, illMonth }] = (await api.anonymous.get(`/guest/${guest.guestToken}`)).stops;
  assert.deepEqual([warning, illMonth], ['illness', '2030-04']);
  assert.match(await (await open()).text(), /class="danger"[^<]*April 2030/);
});

test('a day’s map follows an edit', async (t) => {
  const { owner, trip, open } = await tripWithGuest(t);
  assert.equal((await open('/maps/1')).status, 404);
  const stop = await addStop(owner, trip, 0, { lat: 41.9, lng: 12.48 });
  assert.equal((await open('/maps/1')).status, 200);
  await owner.delete(`/stops/${stop.id}`);
  assert.equal((await open('/maps/1')).status, 404);
});

test('an unchanged page is a 304, a revoked link opens nothing, and no log or robot gets the token', async (t) => {
  const logged = [];
  const log = pino({ level: 'debug' }, { write: (line) => logged.push(line) });
  const { api, owner, trip, guest, open } = await tripWithGuest(t, { log });
  const { headers } = await open();
  assert.deepEqual(
    ['X-Robots-Tag', 'Referrer-Policy', 'Cache-Control'].map((name) => headers.get(name)),
    ['noindex, nofollow', 'no-referrer', 'no-store'],
  );
  const known = { 'If-None-Match': headers.get('ETag') };
  assert.equal((await open('', known)).status, 304);
  await addStop(owner, trip, 0, { title: 'Forno', lat: 41.9, lng: 12.48 });
  assert.match(await (await open('', known)).text(), /Forno/);

  await owner.delete(`/members/${guest.id}`);
  const ended = await open('', known);
  assert.equal(ended.status, 404);
  assert.equal(await ended.text(), await (await fetch(`${api.url}/guest/never-made`)).text());
  assert.equal((await open('/maps/1')).status, 404);
  await api.anonymous.raw.get(`/guest/${guest.guestToken}`).expect(404);
  await owner.raw.patch(`/members/${guest.id}/guest-link`, { mayJoin: true }).expect(404);
  assert.match(logged.join(), /\/guest\/:token/);
  assert.ok(!logged.join().includes(guest.guestToken));
});

test('a guest link holds a viewer’s seat without expiring, and marks today', async (t) => {
  const { api, owner, trip, guest, open } = await tripWithGuest(t);
  const invite = (fields) => owner.raw.post(`/trips/${trip.id}/invites`, { guest: true, ...fields });
  await invite({ role: 'editor' }).expect(400);
  await owner.raw.patch(`/members/${guest.id}`, { role: 'editor' }).expect(400);
  await owner.post(`/members/${guest.id}/resend`);
  assert.doesNotMatch(await (await open()).text(), /class="today"/);
  await api.passTime(32 * DAY_MS);
  assert.match(await (await open()).text(), /<section id="day-2" class="today">/);
  for (const status of [201, 201, 402]) await invite().expect(status);
});

test('a guest joins in the same seat only while the owner allows it, and that ends the link', async (t) => {
  const { api, owner, trip, guest, open, choose } = await tripWithGuest(t);
  const grandma = await api.user('Rosa');
  for (let i = 0; i < 2; i += 1) await owner.post(`/trips/${trip.id}/invites`, {});
  await owner.patch(`/days/${trip.days[1].id}`, { cityId: FLORENCE });
  const joinsAt = async () => (await open('/join')).headers.get('Location');
  assert.equal(await joinsAt(), `/guest/${guest.guestToken}`);

  const withdrawn = await choose({ mayJoin: true });
  await choose({ mayJoin: false });
  await grandma.raw.post(`/invites/${withdrawn.inviteCode}/accept`).expect(404);
  const { inviteCode } = await choose({ mayJoin: true });
  assert.equal(await joinsAt(), `/join/${inviteCode}`);
  assert.deepEqual((await grandma.get(`/invites/${inviteCode}`)).route, ['Rome', 'Florence']);
  const { role, members } = await grandma.post(`/invites/${inviteCode}/accept`);
  const seat = members.find(({ userId }) => userId === grandma.id);
  assert.deepEqual([role, members.length, seat.id, seat.guest], ['viewer', 4, guest.id, false]);
  assert.equal((await open()).status, 404);
});

test('a link is shut while its owner is suspended', async (t) => {
  const { api, owner, open } = await tripWithGuest(t);
  const record = { userId: owner.id, cause: 'operator', createdAt: api.clock.instant() };
  await api.db.transaction().execute((db) => suspend(db, record));
  assert.equal((await open()).status, 404);
});

test('only the next seven days have a Plan B', async (t) => {
  const { api, owner, trip, open } = await tripWithGuest(t);
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-10' });
  const withPlanB = async () =>
    (await (await open()).text()).split('<section').flatMap((day, number) => (day.includes('Plan B') ? number : []));
  assert.deepEqual(await withPlanB(), [1, 2, 3, 4, 5, 6, 7]);
  await api.passTime(38 * DAY_MS);
  assert.deepEqual(await withPlanB(), [8, 9, 10]);
});
