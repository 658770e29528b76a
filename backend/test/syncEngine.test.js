// The app's queue and cache (mobile/src/sync), run against the real API.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { typedTextOf } from '../../mobile/src/sync/notices.js';
import { addStop, titlesByDay } from './support/api.js';
import { startDevice } from './support/sync/device.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

async function addEditAndMove({ actions }, trip) {
  const id = await actions.addStop(trip.id, { dayId: trip.days[0].id, type: 'grocery', title: 'Market' });
  await actions.editStop(trip.id, id, { note: 'Buy bread' });
  await actions.editStop(trip.id, id, { dayId: trip.days[1].id });
}

test('add, edit and move offline, restart, reconnect: one stop, on day 2, with its note', async (t) => {
  const { maria, trip, phone, stored } = await sharedTrip(t);
  await addEditAndMove(phone, trip);
  await phone.restart();
  assert.equal(phone.engine.viewOf(trip.id).pendingIds.size, 1);
  await phone.sync();
  assert.deepEqual(await titlesByDay(maria, trip), [['Forno'], ['Market'], []]);
  assert.equal((await stored())[1].note, 'Buy bread');
  assert.deepEqual(phone.state().notices, []);
});

test('demoted meanwhile: rolled back, told once with the text, and the queue goes on', async (t) => {
  const { maria, tom, trip, seat, phone } = await sharedTrip(t);
  await addEditAndMove(phone, trip);
  const fields = { title: 'Mine', destinationCity: 'Oslo', startDate: '2030-07-01', endDate: '2030-07-01' };
  const ownId = await phone.actions.createTrip(fields, { dayCount: 1 });
  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  await phone.sync();
  const { role, stops } = phone.engine.viewOf(trip.id);
  assert.deepEqual([role, stops.length], ['viewer', 1]);
  assert.deepEqual(
    phone.state().notices.map((notice) => [notice.kind, typedTextOf(notice)]),
    [
      ['role', ''],
      ['refused', 'Market\nBuy bread'],
    ],
  );
  assert.equal((await tom.get(`/trips/${ownId}`)).title, 'Mine');
});

test('a 401 pauses the queue and keeps it', async (t) => {
  const { tom, trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { note: 'Booked' });
  Object.assign(phone, { online: true, token: 'expired' });
  assert.equal(await phone.engine.flush(), false);
  await Object.assign(phone, { token: tom.token }).restart();
  await phone.sync();
  assert.equal((await stored())[0].note, 'Booked');
});

test('a conflict that a later edit in the queue settles leaves no notice about it', async (t) => {
  const { api, maria, trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { time: '12:00', type: 'grocery' });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/stops/${stop.id}`, { time: '13:00', type: 'activity' });
  api.clock.advance(MINUTE_MS);
  await phone.actions.editStop(trip.id, stop.id, { time: '14:00' });
  await phone.sync();
  const [notice, ...others] = phone.state().notices;
  assert.deepEqual([(await stored())[0].time, notice.edits[0].changes, others], ['14:00', { type: 'grocery' }, []]);
  await phone.actions.insistOn(notice);
  await phone.sync();
  assert.deepEqual([(await stored())[0].type, phone.state().notices], ['grocery', []]);
});

test('polls that the server cannot answer show as a stall until it can', async (t) => {
  const { trip, phone } = await sharedTrip(t);
  const healthy = phone.network;
  Object.assign(phone, {
    online: true,
    network: () => Promise.reject(Object.assign(new Error('Busy'), { status: 503 })),
  });
  await assert.rejects(phone.actions.refreshTrip(trip.id));
  assert.equal(phone.state().stall, 503);
  await Object.assign(phone, { network: healthy }).actions.refreshTrip(trip.id);
  assert.equal(phone.state().stall, null);
});

test('a clock that is hours fast wins nothing, even after a cold start offline, and the loser can insist', async (t) => {
  const { api, maria, trip, stop, phone, stored } = await sharedTrip(t, { skewMs: 5 * HOUR_MS });
  await phone.restart();
  await phone.actions.editStop(trip.id, stop.id, { note: 'Earlier, from Tom' });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/stops/${stop.id}`, { note: 'Later, from Maria', notePrivate: false });
  api.clock.advance(MINUTE_MS);
  await phone.sync();

  const { collisions, stops } = phone.engine.viewOf(trip.id);
  const own = collisions.find(({ userId }) => userId === phone.user.id);
  assert.deepEqual([own.keptBy, own.lostText, stops[0].note], [maria.id, 'Earlier, from Tom', 'Later, from Maria']);
  await phone.actions.settleCollision(trip.id, own, own.lostText);
  await phone.sync();
  const [{ note, notePrivate }] = await stored();
  assert.deepEqual([note, notePrivate], ['Earlier, from Tom', true]);
  assert.deepEqual(phone.state().notices, []);
});

test('a clock that jumps back does not make a phone conflict with itself', async (t) => {
  const { trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { note: 'First' });
  await phone.sync();
  phone.skewMs = -HOUR_MS;
  for (const note of ['Second', 'Third']) await phone.actions.editStop(trip.id, stop.id, { note }, { seen: stop });
  await phone.sync();
  assert.deepEqual([(await stored())[0].note, phone.state().notices], ['Third', []]);
});

test('a removed member’s phone keeps their unsent text and nothing else of the trip', async (t) => {
  const { maria, trip, seat, phone } = await sharedTrip(t);
  await addEditAndMove(phone, trip);
  await maria.delete(`/members/${seat.id}`);
  await phone.sync();
  await phone.restart();
  const { notices, ops, cards } = phone.state();
  assert.deepEqual([phone.engine.viewOf(trip.id), ops, cards], [undefined, [], []]);
  assert.deepEqual(
    notices.map((notice) => [notice.kind, typedTextOf(notice)]),
    [['lost', 'Market\nBuy bread']],
  );
  assert.doesNotMatch([...phone.disk.values()].join(), /4711|Forno/);
});

test('a poll that was in flight does not bring back a trip that the user has left', async (t) => {
  const { maria, trip, phone } = await sharedTrip(t);
  await addStop(maria, trip, 0);
  phone.online = true;
  phone.network = (_call, deliver) => deliver().finally(() => phone.actions.forgetTrip(trip.id));
  await phone.actions.refreshTrip(trip.id);
  assert.deepEqual([phone.engine.viewOf(trip.id), phone.state().notices], [undefined, []]);
});

test('after sign-out, a poll in flight saves nothing, and the next account neither sees nor sends the queue', async (t) => {
  const { api, maria, trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { note: 'From Tom' });
  await addStop(maria, trip, 1, { title: 'Gelato' });
  phone.online = true;
  phone.network = (_call, deliver) => deliver().finally(phone.engine.close);
  await phone.actions.refreshTrip(trip.id);
  assert.doesNotMatch([...phone.disk.values()].join(), /Gelato/);

  const next = await startDevice(api, maria, { disk: phone.disk });
  assert.deepEqual([next.state().ops, next.state().snapshots], [[], {}]);
  await next.sync();
  assert.equal((await stored())[0].note, 'Door code 4711');
});

test('others’ additions and removals are named, and one’s own are not', async (t) => {
  const { maria, trip, stop, phone } = await sharedTrip(t);
  await addEditAndMove(phone, trip);
  await phone.sync();
  assert.equal(phone.state().updates[trip.id], undefined);
  const added = await addStop(maria, trip, 0);
  await maria.delete(`/stops/${stop.id}`);
  await phone.sync();
  assert.deepEqual(phone.state().updates[trip.id], { userIds: [maria.id], ids: [added.id, stop.id] });
});

test('two tabs keep each other’s edits, and either can send them all', async (t) => {
  const exclusively = (work) => work();
  const { api, maria, tom, trip, phone } = await sharedTrip(t, { exclusively });
  const tab = await startDevice(api, tom, { disk: phone.disk, exclusively, online: false });
  await phone.actions.addStop(trip.id, { dayId: trip.days[1].id, type: 'other', title: 'From one' });
  await tab.actions.addStop(trip.id, { dayId: trip.days[2].id, type: 'other', title: 'From two' });
  await tab.sync();
  assert.deepEqual(await titlesByDay(maria, trip), [['Forno'], ['From one'], ['From two']]);
  await phone.engine.reload();
  assert.deepEqual([phone.state().ops, phone.engine.viewOf(trip.id).stops.length], [[], 3]);
});

test('on a full phone copies make way for an edit, and one that still cannot be saved is not shown', async (t) => {
  const { trip, stop, phone } = await sharedTrip(t);
  const used = () => [...phone.disk.values()].join('').length;
  const capacity = used();
  phone.beforeWrite = (_key, value) => assert.ok(!value || used() + value.length <= capacity);
  await phone.actions.editStop(trip.id, stop.id, { note: 'Fits' });
  await assert.rejects(phone.actions.editStop(trip.id, stop.id, { note: 'x'.repeat(5000) }), { code: 'storage_full' });
  assert.equal(phone.engine.viewOf(trip.id).stops[0].note, 'Fits');
});

test('a damaged copy does not cost the queue', async (t) => {
  const { tom, trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { note: 'Booked' });
  phone.disk.set(`account:${tom.id}:cache:trip:${trip.id}`, '{"trip":');
  await phone.restart();
  await phone.sync();
  assert.equal((await stored())[0].note, 'Booked');
});

test('opening a mistyped trip address purges nothing', async (t) => {
  const { trip, phone } = await sharedTrip(t);
  phone.online = true;
  await assert.rejects(phone.actions.refreshTrip(trip.id.slice(0, 8)), { status: 404 });
  await phone.restart();
  assert.deepEqual([phone.engine.viewOf(trip.id).title, phone.state().notices], [trip.title, []]);
});

test('a removed member is told, until they join again', async (t) => {
  const { maria, tom, trip, seat, phone } = await sharedTrip(t);
  await maria.delete(`/members/${seat.id}`);
  await phone.sync();
  assert.equal(phone.state().notices[0].tripTitle, trip.title);
  const { inviteCode } = await maria.post(`/trips/${trip.id}/invites`, { role: 'viewer' });
  await phone.actions.takeTrip(await tom.post(`/invites/${inviteCode}/accept`));
  assert.deepEqual(phone.state().notices, []);
});
