import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addStop, createTrip, PASSWORD, startApi } from './support/api.js';
import { addVisitedStop, uploadPhoto } from './support/media.js';

const [MARIAS_HOME, TOMS_HOME] = [
  { lat: 41.8, lng: 12.4 },
  { lat: 41.95, lng: 12.55 },
];

async function sharedTrip(t, { plus } = {}) {
  const api = await startApi(t);
  const maria = await api.user('Maria', { plus: true, homeLat: MARIAS_HOME.lat, homeLng: MARIAS_HOME.lng });
  const tom = await api.user('Tom', { plus, homeLat: TOMS_HOME.lat, homeLng: TOMS_HOME.lng });
  const trip = await createTrip(maria);
  const seat = await api.addMember(trip, tom, 'viewer');
  const path = `/trips/${trip.id}`;
  return { api, maria, tom, trip, seat, path, handOver: () => maria.post(`${path}/owner`, { memberId: seat.id }) };
}

test('the new owner manages the trip on their own plan, with the invites and guest links that it had', async (t) => {
  const { api, maria, tom, seat, path } = await sharedTrip(t);
  const invite = await maria.post(`${path}/invites`, {});
  const guest = await maria.post(`${path}/invites`, { guest: true });
  const { revision } = await tom.get(path);

  const key = randomUUID();
  const send = () => maria.raw.post(`${path}/owner`, { memberId: seat.id }).set('Idempotency-Key', key).expect(200);
  for (const { body, text } of [await send(), await send()]) {
    assert.deepEqual([body.data.role, body.data.ownerId], ['editor', tom.id]);
    assert.ok(!text.includes(guest.guestToken) && !text.includes(invite.inviteCode));
  }
  assert.equal((await tom.get(path, { since: revision })).role, 'owner');
  const { items, seats } = await tom.get(`${path}/members`);
  assert.deepEqual(seats, { used: 4, limit: 4 });
  assert.equal(items.find(({ id }) => id === guest.id).url, guest.url);
  assert.equal((await api.anonymous.get(`/invites/${invite.inviteCode}`)).invitedBy, 'Tom');
  const [latest] = (await tom.get(`${path}/history`)).items;
  assert.deepEqual([latest.kind, latest.displayName, latest.memberName], ['owner_changed', 'Maria', 'Tom']);
  await maria.raw.delete(path).expect(403);
});

test('only another member who has joined this trip can be given it', async (t) => {
  const { api, maria, tom, trip, seat, path } = await sharedTrip(t);
  const elsewhere = await api.addMember(await createTrip(maria), tom, 'editor');
  const guest = await maria.post(`${path}/invites`, { guest: true });
  await maria.delete(`/members/${seat.id}`);
  for (const { id } of [elsewhere, guest, seat, trip.members[0], { id: randomUUID() }])
    await maria.raw.post(`${path}/owner`, { memberId: id }).expect(400);
});

test('a published trip is withdrawn, and publishing it again shows neither owner’s home', async (t) => {
  const { api, maria, tom, trip, path, handOver } = await sharedTrip(t, { plus: true });
  await addStop(maria, trip, 0, { title: 'Forno', lat: 41.9, lng: 12.48 });
  await addStop(maria, trip, 0, { title: 'Breakfast', ...MARIAS_HOME });
  const removed = await addStop(maria, trip, 0, { title: 'Supper', ...MARIAS_HOME });
  const shown = await addStop(maria, trip, 0, { type: 'other', title: 'Picnic', ...TOMS_HOME });
  await maria.delete(`/stops/${removed.id}`);
  const { id } = await maria.post(`${path}/publish`, { masks: { [shown.id]: false } });

  assert.equal((await handOver()).status, 'private');
  await api.anonymous.raw.get(`/community/trips/${id}`).expect(404);
  await maria.delete('/me', { password: PASSWORD });
  await tom.post(`/stops/${removed.id}/restore`);
  const again = await tom.post(`${path}/publish`, {});
  assert.deepEqual([again.id, again.stops.length], [id, 4]);
  assert.deepEqual(
    ['Forno', 'Breakfast', 'Supper', 'Picnic'].filter((title) => JSON.stringify(again).includes(title)),
    ['Forno'],
  );
});

test('a trip that was handed over outlives its maker’s account, with its photos and guest link', async (t) => {
  const { api, maria, tom, trip, path, handOver } = await sharedTrip(t, { plus: true });
  const guest = await maria.post(`${path}/invites`, { guest: true });
  await handOver();
  const photo = await uploadPhoto(tom, await addVisitedStop(maria, trip));
  assert.deepEqual((await maria.get('/me/deletion')).sharedTrips, []);
  await maria.delete('/me', { password: PASSWORD });
  await api.jobs.drain();
  assert.equal((await tom.get(path)).stops.length, 1);
  await tom.raw.get(`/photos/${photo.id}/file`).expect(200);
  await api.anonymous.raw.get(`/guest/${guest.guestToken}`).expect(200);
});
