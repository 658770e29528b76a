import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../domain/dates.js';
import { formatInviteCode } from '../../domain/trips/members.js';
import { addStop, createTrip, startApi } from './support/api.js';

async function ownedTrip(t, options) {
  const api = await startApi(t, options);
  const owner = await api.user('Maria');
  const trip = await createTrip(owner, { note: 'Door code 4711' });
  return {
    api,
    owner,
    trip,
    invite: (fields) => owner.post(`/trips/${trip.id}/invites`, { role: 'editor', ...fields }),
  };
}

const accept = (guest, invite) => guest.post(`/invites/${invite.inviteCode}/accept`);
const refusal = async (request) => {
  const reply = await request;
  return [reply.status, reply.body.code];
};

test('a preview needs no account, and shows who, what and which role but no stops or notes', async (t) => {
  const { api, owner, trip, invite } = await ownedTrip(t);
  await addStop(owner, trip, 0, { title: 'Hotel Aurora' });
  const sent = await invite({ role: 'viewer', label: 'Grandma' });
  assert.equal(sent.url, `${api.url}/join/${sent.inviteCode}`);
  assert.deepEqual(await api.anonymous.get(`/invites/${sent.inviteCode}`), {
    title: 'Rome, 3 days',
    destinationCity: 'Rome',
    startDate: '2030-06-01',
    endDate: '2030-06-03',
    route: ['Rome'],
    invitedBy: 'Maria',
    role: 'viewer',
    expiresAt: api.clock.instant(14 * DAY_MS),
    tripId: null,
  });
});

test('links use PUBLIC_URL when it is set', async (t) => {
  const { invite } = await ownedTrip(t, { env: { PUBLIC_URL: 'https://trips.example.org' } });
  assert.match((await invite()).url, /^https:\/\/trips\.example\.org\/join\/[A-Z2-9]{8}$/);
});

test('a code is accepted in any case and with a dash, and accepting twice makes one membership', async (t) => {
  const { api, owner, trip, invite } = await ownedTrip(t);
  const guest = await api.user('Tom');
  const sent = await invite();
  const joined = await guest.post(`/invites/${formatInviteCode(sent.inviteCode).toLowerCase()}/accept`);
  assert.deepEqual([joined.id, joined.role], [trip.id, 'editor']);
  await accept(guest, sent);
  assert.equal((await guest.get(`/invites/${sent.inviteCode}`)).tripId, trip.id);
  assert.equal((await guest.get('/trips')).items[0].id, trip.id);
  assert.deepEqual((await owner.get(`/trips/${trip.id}/members`)).seats, { used: 2, limit: 4 });
});

test('a member who opens a code does not use it up or change role', async (t) => {
  const { api, owner, invite } = await ownedTrip(t);
  const sent = await invite({ role: 'viewer' });
  assert.equal((await accept(owner, sent)).role, 'owner');
  assert.equal((await accept(await api.user(), sent)).role, 'viewer');
});

test('only the owner sees codes', async (t) => {
  const { api, trip, invite } = await ownedTrip(t);
  const editor = await api.user();
  const waiting = await invite();
  const replies = [
    await accept(editor, await invite()),
    await editor.get(`/trips/${trip.id}`),
    await editor.get(`/trips/${trip.id}/members`),
    await editor.get(`/trips/${trip.id}/history`),
    await editor.get('/trips'),
  ];
  assert.ok(!JSON.stringify(replies).includes(waiting.inviteCode));
});

test('mistyped, used, revoked and expired codes each get their own answer', async (t) => {
  const { api, owner, invite } = await ownedTrip(t);
  const [used, revoked, expired] = [await invite(), await invite(), await invite()];
  await accept(await api.user(), used);
  await owner.delete(`/members/${revoked.id}`);
  api.clock.advance(14 * DAY_MS);
  const late = await api.user();
  for (const [code, expected] of [
    ['AAAAAAAA', [404, 'invite_unknown']],
    ['oops', [404, 'invite_unknown']],
    [used.inviteCode, [409, 'invite_used']],
    [revoked.inviteCode, [404, 'invite_revoked']],
    [expired.inviteCode, [404, 'invite_expired']],
  ]) {
    assert.deepEqual(await refusal(api.anonymous.raw.get(`/invites/${code}`)), expected);
    assert.deepEqual(await refusal(late.raw.post(`/invites/${code}/accept`)), expected);
  }
  await owner.post(`/members/${expired.id}/resend`);
  assert.equal((await accept(late, expired)).role, 'editor');
});

test('a removed member cannot come back with the old code, only with a new one', async (t) => {
  const { api, owner, trip, invite } = await ownedTrip(t);
  const guest = await api.user();
  const first = await invite();
  await accept(guest, first);
  await owner.delete(`/members/${first.id}`);
  assert.equal((await guest.raw.get(`/trips/${trip.id}`)).status, 404);
  assert.deepEqual(await refusal(guest.raw.post(`/invites/${first.inviteCode}/accept`)), [409, 'invite_used']);
  assert.equal((await accept(guest, await invite({ role: 'viewer' }))).role, 'viewer');
});

test('repeating an invite’s id makes no second seat', async (t) => {
  const { invite } = await ownedTrip(t);
  const id = randomUUID();
  assert.equal((await invite({ id })).inviteCode, (await invite({ id })).inviteCode);
});

test('nobody is invited as, or made, an owner, and the owner cannot leave', async (t) => {
  const { owner, trip, invite } = await ownedTrip(t);
  await assert.rejects(invite({ role: 'owner' }), /400/);
  await assert.rejects(owner.patch(`/members/${(await invite()).id}`, { role: 'owner' }), /400/);
  await assert.rejects(owner.patch(`/members/${trip.members[0].id}`, { role: 'viewer' }), /400/);
  await assert.rejects(owner.delete(`/members/${trip.members[0].id}`), /400/);
});

test('guessing is stopped, even for a right code, until the window has passed', async (t) => {
  const { api, invite } = await ownedTrip(t, { env: { RATE_LIMITS: 'on' } });
  const sent = await invite();
  const look = async (code) => (await api.anonymous.raw.get(`/invites/${code}`)).status;
  for (let i = 0; i < 20; i++) assert.equal(await look(sent.inviteCode), 200);
  for (let i = 0; i < 15; i++) assert.equal(await look('AAAAAAAA'), 404);
  assert.equal(await look(sent.inviteCode), 429);
  api.clock.advance(15 * MINUTE_MS);
  assert.equal(await look(sent.inviteCode), 200);
});

test('the files that tie links to the installed app are served once the operator supplies them', async (t) => {
  const api = await startApi(t);
  const address = `${api.url}/.well-known/apple-app-site-association`;
  assert.equal((await fetch(address)).status, 404);
  const folder = path.join(api.env.DATA_DIR, 'well-known');
  await mkdir(folder);
  await writeFile(path.join(folder, 'apple-app-site-association'), '{"applinks":{}}');
  const reply = await fetch(address);
  assert.match(reply.headers.get('content-type'), /json/);
  assert.deepEqual(await reply.json(), { applinks: {} });
});
