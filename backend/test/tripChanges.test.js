import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPartial, withChanges } from '../../domain/trips/changes.js';
import { addStop } from './support/api.js';
import { addPlace } from './support/community.js';
import { noReply } from './support/sync/device.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

const FLORENCE = '3176959';

test('each everyday edit reaches a companion in under 3 kB, and gives the trip that the server has', async (t) => {
  const { api, maria, tom, trip, stop } = await sharedTrip(t);
  const path = `/trips/${trip.id}`;
  for (let i = 0; i < 30; i += 1) await addStop(maria, trip, i % 2, { title: `Stop ${i}` });
  const place = await addPlace(api, { name: 'Mama Eat' });
  let idea;
  const edits = {
    note: () => maria.patch(`/stops/${stop.id}`, { note: 'Ask about the fryer' }),
    move: () => maria.patch(`/stops/${stop.id}`, { dayId: trip.days[1].id, orderIndex: 0 }),
    add: () => addStop(maria, trip, 0, { title: place.name, placeId: place.id, orderIndex: 1 }),
    remove: () => maria.delete(`/stops/${stop.id}`),
    restore: () => maria.post(`/stops/${stop.id}/restore`),
    day: () => maria.patch(`/days/${trip.days[0].id}`, { note: 'Early start' }),
    tripNote: () => maria.patch(path, { note: 'Bring bread' }),
    title: () => maria.patch(path, { title: 'Rome again' }),
    idea: async () => (idea = await maria.post(`${path}/ideas`, { title: 'Trastevere', type: 'activity' })),
    heart: () => maria.put(`/ideas/${idea.id}/heart`),
    plan: () => maria.patch(`/stops/${idea.id}`, { dayId: trip.days[2].id }),
  };
  const first = await tom.get(path);
  let copy = first;
  for (const [name, edit] of Object.entries(edits)) {
    await edit();
    const { text, body } = await tom.raw.get(path, { since: copy.revision });
    assert.ok(isPartial(body.data) && text.length < 3000, `${name}: ${text.length} bytes`);
    copy = withChanges(copy, body.data);
    assert.deepEqual(copy, await tom.get(path), name);
  }
  assert.deepEqual(withChanges(first, await tom.get(path, { since: first.revision })), copy);
  assert.ok(!(await tom.get(`${path}/history`)).items.some(({ kind }) => kind === 'hearts_changed'));
});

test('the whole trip comes when the history cannot tell, and a removed member gets nothing', async (t) => {
  const { maria, tom, trip } = await sharedTrip(t);
  const path = `/trips/${trip.id}`;
  const seat = (await maria.get(path)).members.find(({ userId }) => userId === tom.id);
  const edits = [
    () => maria.patch(`/days/${trip.days[1].id}`, { cityId: FLORENCE }),
    () => maria.patch(path, { title: 'Florence', cityId: FLORENCE }),
    () => maria.patch(path, { endDate: '2030-06-09' }),
    () => maria.patch('/me', { displayName: 'Maria B' }),
    () => maria.patch(`/members/${seat.id}`, { role: 'viewer' }),
  ];
  for (const edit of edits) {
    const { revision } = await tom.get(path);
    await edit();
    assert.deepEqual(await tom.get(path, { since: revision }), await tom.get(path));
  }
  assert.deepEqual(await tom.get(path, { since: 5000 }), await tom.get(path));
  assert.equal((await tom.raw.get(path, { since: 'x' })).status, 400);
  const { revision } = await tom.get(path);
  await maria.delete(`/members/${seat.id}`);
  assert.equal((await tom.raw.get(path, { since: revision })).status, 404);
});

test('the owner of a published trip learns from the changes that the public version differs', async (t) => {
  const { api } = await sharedTrip(t);
  const owner = await api.user('Olivia', { plus: true });
  const trip = await owner.post('/trips', {
    title: 'Rome',
    destinationCity: 'Rome',
    startDate: '2030-06-01',
    endDate: '2030-06-01',
  });
  const stop = await addStop(owner, trip, 0, { type: 'activity', title: 'Pantheon' });
  await owner.post(`/trips/${trip.id}/publish`, {});
  const { revision } = await owner.get(`/trips/${trip.id}`);
  await owner.patch(`/stops/${stop.id}`, { time: '10:00' });
  const changes = await owner.get(`/trips/${trip.id}`, { since: revision });
  assert.deepEqual([isPartial(changes), changes.hasUnpublishedChanges], [true, true]);
});

test('a repeated edit’s old reply does not outlast the next poll', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  phone.online = true;
  phone.network = async (call, deliver) => {
    const reply = await deliver();
    if (call.method !== 'get') throw noReply();
    return reply;
  };
  await phone.actions.editStop(trip.id, stop.id, { time: '12:00' });
  await phone.engine.flush();
  api.clock.advance(60_000);
  await maria.patch(`/stops/${stop.id}`, { title: 'Forno Campo' });
  await phone.actions.refreshTrip(trip.id);

  const replies = [];
  phone.network = (_call, deliver) => deliver().then((reply) => (replies.push(reply), reply));
  await phone.sync();
  assert.equal(phone.engine.viewOf(trip.id).stops[0].title, 'Forno Campo');
  assert.ok(isPartial(replies.at(-1).data));
});

test('a reply that names a stop without changing it leaves the day in order', async (t) => {
  const { maria, trip, stop, phone, stored } = await sharedTrip(t);
  await addStop(maria, trip, 0, { title: 'Pantheon' });
  const undoSwap = await phone.actions.swapStop(trip.id, stop.id, { type: 'restaurant', title: 'Mama Eat' });
  await phone.sync();
  await maria.post(`/stops/${stop.id}/restore`);
  await phone.sync();

  await addStop(maria, trip, 0, { title: 'Market', orderIndex: 0 });
  await undoSwap();
  await phone.engine.flush();
  await phone.sync();
  const titlesOf = (stops) => stops.map(({ title }) => title);
  assert.deepEqual(titlesOf(await stored()), ['Market', 'Forno', 'Pantheon']);
  assert.deepEqual(titlesOf(phone.engine.viewOf(trip.id).stops), ['Market', 'Forno', 'Pantheon']);
});

test('a phone whose copy is from another history, as after a restore, fetches the trip whole', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  await api.db
    .updateTable('tripChanges')
    .set({ createdAt: api.clock.instant(1000) })
    .execute();
  await api.db.updateTable('stops').set({ title: 'Restored' }).where('id', '=', stop.id).execute();
  await maria.patch(`/days/${trip.days[0].id}`, { note: 'Early start' });
  await phone.sync();
  assert.equal(phone.engine.viewOf(trip.id).stops[0].title, 'Restored');
});
