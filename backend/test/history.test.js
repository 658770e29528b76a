import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateTrip } from '../src/models/trips.js';
import { addStop, createTrip, startApi } from './support/api.js';

async function sharedTrip(t) {
  const api = await startApi(t);
  const [maria, tom] = [await api.user('Maria'), await api.user('Tom')];
  const trip = await createTrip(maria);
  const seat = await maria.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  await tom.post(`/invites/${seat.inviteCode}/accept`);
  return { api, maria, tom, trip, seat, history: (query) => maria.get(`/trips/${trip.id}/history`, query) };
}

test('the history says who did what, newest first, and keeps overwritten text', async (t) => {
  const { maria, tom, trip, seat, history } = await sharedTrip(t);
  const stop = await addStop(maria, trip, 0, { note: 'Ask about the fryer' });
  await tom.patch(`/stops/${stop.id}`, { note: 'Booked for 8' });
  await tom.patch(`/stops/${stop.id}`, { dayId: trip.days[1].id });
  await maria.delete(`/stops/${stop.id}`);
  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  await tom.delete(`/members/${seat.id}`);

  const { items } = await history();
  assert.deepEqual(
    items.map((change) => `${change.displayName} ${change.kind}`),
    [
      'Tom member_left',
      'Maria role_changed',
      'Maria stop_removed',
      'Tom stop_moved',
      'Tom stop_changed',
      'Maria stop_added',
      'Tom member_joined',
    ],
  );
  assert.equal(items[1].memberName, 'Tom');
  assert.deepEqual(items[4].details.before, { note: 'Ask about the fryer' });
});

test('paging skips nothing, even between two changes of one request', async (t) => {
  const { maria, trip, history } = await sharedTrip(t);
  await maria.patch(`/trips/${trip.id}`, { title: 'Roma', note: 'Pack crackers' });
  const kinds = [];
  let cursor;
  do {
    const page = await history({ limit: 1, cursor });
    kinds.push(page.items[0].kind);
    cursor = page.next;
  } while (cursor);
  assert.deepEqual(kinds, ['trip_note', 'trip_changed', 'member_joined']);
  await assert.rejects(history({ cursor: 'nonsense' }), /400/);
});

test('a deleted account’s entries stay, without a name', async (t) => {
  const { api, tom, history } = await sharedTrip(t);
  await api.db.deleteFrom('users').where('id', '=', tom.id).execute();
  const [joined] = (await history()).items;
  assert.deepEqual([joined.kind, joined.displayName, joined.memberName], ['member_joined', null, null]);
});

test('entries more than 1,000 revisions old are dropped', async (t) => {
  const { api, maria, trip, history } = await sharedTrip(t);
  await updateTrip(api.db, trip.id, { revision: 1049 });
  await addStop(maria, trip, 0);
  assert.deepEqual(
    (await history()).items.map((change) => change.kind),
    ['stop_added'],
  );
});
