import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { createTrip, startApi } from './support/api.js';
import { apiClient } from './support/client.js';

async function ownedTrip(t, ownerFields) {
  const api = await startApi(t);
  const owner = await api.user('Maria', ownerFields);
  const trip = await createTrip(owner);
  const tryInvite = (caller = owner) => caller.raw.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  return {
    api,
    owner,
    trip,
    tryInvite,
    invite: () => owner.post(`/trips/${trip.id}/invites`, { role: 'editor' }),
    seats: async () => (await owner.get(`/trips/${trip.id}/members`)).seats,
  };
}

const tryAccept = (guest, invite) => guest.raw.post(`/invites/${invite.inviteCode}/accept`);
const statuses = (replies) => replies.map((reply) => reply.status).sort();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));

test('the fifth seat of a free trip needs Plus, and pending invites count', async (t) => {
  const { owner, invite, tryInvite, seats } = await ownedTrip(t);
  const sent = await times(3, invite);
  const fifth = await tryInvite();
  assert.deepEqual([fifth.status, fifth.body.code], [402, 'needs_plus']);
  await owner.delete(`/members/${sent[0].id}`);
  await invite();
  await owner.post('/billing/purchase');
  await invite();
  assert.deepEqual(await seats(), { used: 5, limit: 20 });
});

test('an expired invite frees its seat, and resending it needs one', async (t) => {
  const { api, owner, invite } = await ownedTrip(t);
  const old = await invite();
  api.clock.advance(14 * DAY_MS);
  await times(3, invite);
  assert.equal((await owner.raw.post(`/members/${old.id}/resend`)).status, 402);
});

for (const [plan, limit, refusal] of [
  ['free', 4, 402],
  ['plus', 20, 409],
]) {
  test(`20 invites at once never overfill a ${plan} trip`, async (t) => {
    const { api, owner, tryInvite, seats } = await ownedTrip(t, { plus: plan === 'plus' });
    const elsewhere = process.env.TEST_DATABASE_URL ? apiClient((await api.startServer()).url, owner.token) : owner;
    const replies = await times(20, (i) => tryInvite(i % 2 ? owner : elsewhere));
    assert.deepEqual(statuses(replies), [...Array(limit - 1).fill(201), ...Array(21 - limit).fill(refusal)]);
    assert.deepEqual(await seats(), { used: limit, limit });
  });
}

test('people who accept one code at once fill one seat', async (t) => {
  const { api, invite, seats } = await ownedTrip(t);
  const sent = await invite();
  const guests = await times(6, () => api.user());
  assert.deepEqual(statuses(await times(6, (i) => tryAccept(guests[i], sent))), [200, 409, 409, 409, 409, 409]);
  assert.equal((await seats()).used, 2);
});

test('one person who accepts three codes at once uses one', async (t) => {
  const { api, owner, trip, invite } = await ownedTrip(t);
  const sent = await times(3, invite);
  const guest = await api.user();
  assert.deepEqual(statuses(await times(3, (i) => tryAccept(guest, sent[i]))), [200, 200, 200]);
  const { members } = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual(members.map((member) => member.state).sort(), ['active', 'active', 'pending', 'pending']);
});

test('a revoke that races an acceptance leaves the guest off the trip', async (t) => {
  const { api, owner, trip, invite } = await ownedTrip(t);
  for (let round = 0; round < 5; round++) {
    const [sent, guest] = [await invite(), await api.user()];
    await Promise.all([tryAccept(guest, sent), owner.delete(`/members/${sent.id}`)]);
    assert.equal((await guest.raw.get(`/trips/${trip.id}`)).status, 404);
  }
});

test('when Plus lapses members keep access, and invites past 4 wait until there is room', async (t) => {
  const { api, owner, trip, invite, tryInvite, seats } = await ownedTrip(t, { plus: true });
  const guests = await times(5, () => api.user());
  const sent = await times(4, invite);
  await times(4, (i) => tryAccept(guests[i], sent[i]));
  await api.passTime(364 * DAY_MS);
  const waiting = await invite();
  api.clock.advance(DAY_MS);

  assert.deepEqual(await seats(), { used: 6, limit: 4 });
  for (const guest of guests.slice(0, 4)) assert.equal((await guest.get(`/trips/${trip.id}`)).role, 'editor');
  assert.equal((await tryInvite()).status, 402);
  assert.equal((await tryAccept(guests[4], waiting)).body.code, 'trip_full');

  await owner.delete(`/members/${sent[0].id}`);
  await guests[1].delete(`/members/${sent[1].id}`);
  assert.equal((await tryAccept(guests[4], waiting)).status, 200);
  assert.deepEqual(await seats(), { used: 4, limit: 4 });
});
