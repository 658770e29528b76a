// Two people change one trip, one of them on a phone that runs the app's real queue.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/dates.js';
import { stuckEdits, unreadCollisions } from '../../mobile/src/sync/notices.js';
import { addStop, createTrip, titlesByDay } from './support/api.js';
import { noReply, startDevice } from './support/sync/device.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

const WARNING = 'Shared fryer: not safe for Anna';

const collisionsOf = async (member, trip) =>
  (await member.get(`/trips/${trip.id}`)).collisions.filter(({ userId }) => userId === member.id);

const sides = ({ keptBy, keptText, lostBy, lostText }) => [keptBy, keptText, lostBy, lostText];

const collidedTexts = async (member, trip) =>
  (await member.get(`/trips/${trip.id}/history`)).items
    .filter(({ kind }) => kind === 'collision')
    .map(({ details }) => [details.kept.note, details.before.note]);

const NOTES = {
  stop: ({ trip, stop }) => [`/stops/${stop.id}`, (actions, note) => actions.editStop(trip.id, stop.id, { note })],
  day: ({ trip }) => [
    `/days/${trip.days[0].id}`,
    (actions, note) => actions.editDay(trip.id, trip.days[0].id, { note }),
  ],
  trip: ({ trip }) => [`/trips/${trip.id}`, (actions, note) => actions.editTripNote(trip.id, { note })],
};

for (const [name, noteOf] of Object.entries(NOTES)) {
  for (const offlineWins of [true, false]) {
    test(`a ${name}’s note written offline ${offlineWins ? 'after' : 'before'} the owner’s: both are told, and History has both`, async (t) => {
      const world = await sharedTrip(t);
      const { api, maria, tom, trip, phone } = world;
      const [path, write] = noteOf(world);
      const writes = [() => maria.patch(path, { note: WARNING }), () => write(phone.actions, 'Try the chips')];
      for (const next of offlineWins ? writes : writes.reverse()) {
        await next();
        api.clock.advance(MINUTE_MS);
      }
      phone.online = true;
      await phone.engine.flush();

      const [hers, his] = [
        [maria.id, WARNING],
        [tom.id, 'Try the chips'],
      ];
      const [kept, lost] = offlineWins ? [his, hers] : [hers, his];
      const [told] = unreadCollisions(phone.state(), tom.id);
      assert.deepEqual(sides(told), [...kept, ...lost]);
      assert.deepEqual((await collisionsOf(maria, trip)).map(sides), [sides(told)]);

      await phone.actions.dismissCollision(trip.id, told.id);
      await phone.sync();
      assert.deepEqual([(await collisionsOf(tom, trip)).length, (await collisionsOf(maria, trip)).length], [0, 1]);
      assert.deepEqual(await collidedTexts(tom, trip), [[kept[1], lost[1]]]);
    });
  }
}

test('an earlier edit that lands does not hide a collision from the next one', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  await maria.patch(`/stops/${stop.id}`, { note: WARNING });
  api.clock.advance(MINUTE_MS);
  await phone.actions.editStop(trip.id, stop.id, { visited: true });
  await phone.actions.editStop(trip.id, stop.id, { note: 'Try the chips' });
  await phone.sync();
  assert.deepEqual(await collidedTexts(maria, trip), [['Try the chips', WARNING]]);
});

test('a client that sends only versions still gets 409, and its later text is still reported', async (t) => {
  const { api, maria, tom, trip, stop } = await sharedTrip(t);
  await maria.patch(`/stops/${stop.id}`, { note: WARNING });
  const write = () =>
    tom.raw.patch(`/stops/${stop.id}`, {
      note: 'Chips',
      baseUpdatedAt: stop.updatedAt,
      updatedAt: api.clock.instant(-1),
    });
  assert.equal((await write()).status, 409);
  api.clock.advance(MINUTE_MS);
  assert.equal((await write()).status, 200);
  assert.deepEqual((await collisionsOf(maria, trip)).map(sides), [[tom.id, 'Chips', maria.id, WARNING]]);
});

test('nobody can dismiss another member’s notice', async (t) => {
  const { maria, tom, trip, stop } = await sharedTrip(t);
  await maria.patch(`/stops/${stop.id}`, { note: WARNING });
  await tom.patch(`/stops/${stop.id}`, { note: 'Chips', seen: { note: stop.note } });
  const [hers] = await collisionsOf(maria, trip);
  await tom.delete(`/trips/${trip.id}/collisions/${hers.id}`);
  assert.deepEqual(await collisionsOf(maria, trip), [hers]);
});

test('edits of different fields and different meals all land, with no notice', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  const [first, second] = trip.days;
  await phone.actions.editDay(trip.id, first.id, { note: 'Market day' });
  await phone.actions.editDay(trip.id, first.id, { selfCatered: ['dinner'] });
  await phone.actions.editStop(trip.id, stop.id, { note: 'Booked' });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/days/${first.id}`, { selfCatered: ['breakfast'] });
  await maria.patch(`/stops/${stop.id}`, { dayId: second.id });
  api.clock.advance(MINUTE_MS);
  await phone.sync();

  const { days, stops, collisions } = await maria.get(`/trips/${trip.id}`);
  assert.deepEqual([days[0].note, days[0].selfCatered], ['Market day', ['breakfast', 'dinner']]);
  assert.deepEqual([stops[0].note, stops[0].dayId], ['Booked', second.id]);
  assert.deepEqual([collisions, phone.state().notices], [[], []]);
});

test('a stale edit never makes public a note that its author has not read', async (t) => {
  const { api, maria, trip, stop, phone, stored } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { notePrivate: false });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/stops/${stop.id}`, { note: 'Key under the mat' });
  await phone.sync();
  assert.equal((await stored())[0].notePrivate, true);
  assert.deepEqual(phone.state().notices[0].edits[0].changes, { notePrivate: false });
});

test('nor does a later edit, whose other changes still land', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  const [day] = trip.days;
  for (const path of [`/stops/${stop.id}`, `/days/${day.id}`, `/trips/${trip.id}`])
    await maria.patch(path, { note: 'Key under the mat' });
  api.clock.advance(MINUTE_MS);
  await phone.actions.editStop(trip.id, stop.id, { notePrivate: false, time: '13:00' });
  await phone.actions.editDay(trip.id, day.id, { notePrivate: false });
  await phone.actions.editTripNote(trip.id, { notePrivate: false });
  await phone.sync();

  const { stops, days, notePrivate } = await maria.get(`/trips/${trip.id}`);
  assert.deepEqual([stops[0].notePrivate, days[0].notePrivate, notePrivate], [true, true, true]);
  assert.equal(stops[0].time, '13:00');
  const { notices } = phone.state();
  assert.deepEqual(
    notices.map(({ edits }) => edits[0].changes),
    Array(3).fill({ notePrivate: false }),
  );

  await phone.actions.insistOn(notices[0]);
  await phone.sync();
  assert.equal((await maria.get(`/trips/${trip.id}`)).stops[0].notePrivate, false);
});

test('text and a deletion that cross are reported to both, whichever arrives first', async (t) => {
  const { maria, tom, trip, stop, phone } = await sharedTrip(t);
  const other = await addStop(maria, trip, 1, { title: 'Market' });
  await phone.sync();
  await phone.actions.deleteStop(trip.id, stop.id);
  await phone.actions.editStop(trip.id, other.id, { note: 'Buy bread' });
  await maria.patch(`/stops/${stop.id}`, { note: WARNING });
  await maria.delete(`/stops/${other.id}`);
  await phone.sync();
  for (const member of [maria, tom]) {
    assert.deepEqual((await collisionsOf(member, trip)).map(sides), [
      [tom.id, '', maria.id, WARNING],
      [maria.id, '', tom.id, 'Buy bread'],
    ]);
  }
});

test('a swap is one call, keeps the calendar event, and is undone by one more', async (t) => {
  const { maria, trip, phone, stored } = await sharedTrip(t);
  const lunch = await addStop(maria, trip, 0, { title: 'Myto', meal: 'lunch', calendarEventId: 'e1', orderIndex: 0 });
  await phone.sync();
  const undo = await phone.actions.swapStop(trip.id, lunch.id, { type: 'restaurant', title: 'Mama Eat' });
  assert.equal(phone.state().ops.length, 1);
  await phone.sync();
  const shown = async () => (await stored()).map(({ title, calendarEventId }) => [title, calendarEventId]);
  assert.deepEqual(
    [await shown(), (await stored())[0].meal],
    [
      [
        ['Mama Eat', 'e1'],
        ['Forno', null],
      ],
      'lunch',
    ],
  );
  await undo();
  assert.equal(phone.state().ops.length, 1);
  await phone.sync();
  assert.deepEqual(await shown(), [
    ['Myto', 'e1'],
    ['Forno', null],
  ]);
});

for (const [type, titles] of [
  ['restaurant', ['Hers']],
  ['lodging', ['Old', 'Hers']],
]) {
  test(`two people swap a ${type}’s breakfast offline: one new stop, and a notice`, async (t) => {
    const { api, maria, trip, phone } = await sharedTrip(t);
    const { id } = await addStop(maria, trip, 1, { type, title: 'Old', meal: 'breakfast', time: '08:00' });
    const hers = await startDevice(api, maria);
    for (const device of [hers, phone]) await device.sync();
    const undo = await hers.actions.swapStop(trip.id, id, { type: 'restaurant', title: 'Hers' });
    await phone.actions.swapStop(trip.id, id, { type: 'restaurant', title: 'His' });
    for (const device of [hers, phone]) await device.sync();
    assert.deepEqual((await titlesByDay(maria, trip))[1], titles);
    assert.deepEqual(
      phone.state().notices.map(({ message }) => message),
      ['Someone has already swapped “Old” for “Hers”.'],
    );

    await undo();
    await hers.sync();
    const stops = (await maria.get(`/trips/${trip.id}`)).stops.slice(1);
    assert.deepEqual(
      stops.map(({ title, meal, time }) => [title, meal, time]),
      [['Old', 'breakfast', '08:00']],
    );
  });
}

test('an edit that keeps getting a 500 backs off, holds up no other trip, and can be discarded', async (t) => {
  const { api, tom, trip, stop, phone, stored } = await sharedTrip(t);
  const other = await createTrip(tom);
  await phone.sync();
  await phone.actions.editStop(trip.id, stop.id, { note: 'Poison' });
  await phone.actions.editStop(trip.id, stop.id, { time: '13:00' });
  await phone.actions.editTripNote(other.id, { note: 'Goes on' });

  const triedAt = [];
  let second = 0;
  phone.network = (call, deliver) => {
    if (call.data?.note !== 'Poison') return deliver();
    triedAt.push(second);
    return Promise.reject(Object.assign(noReply(), { status: 500 }));
  };
  for (; second <= 180; second++, api.clock.advance(1000)) await phone.engine.flushDue();
  assert.deepEqual(triedAt, [0, 3, 9, 21, 45, 93, 153]);
  assert.equal((await tom.get(`/trips/${other.id}`)).note, 'Goes on');
  assert.deepEqual([await phone.engine.flush(other.id), (await stored())[0].time], [true, null]);

  await phone.actions.discardEdit(stuckEdits(phone.state())[0].key);
  await phone.engine.flushDue();
  const [{ note, time }] = await stored();
  assert.deepEqual([note, time, phone.state().retries], [stop.note, '13:00', {}]);
});

test('a request that hangs holds up no other trip', async (t) => {
  const { tom, trip, stop, phone } = await sharedTrip(t);
  const other = await createTrip(tom);
  await phone.sync();
  await phone.actions.editStop(trip.id, stop.id, { note: 'Hangs' });
  await phone.actions.editTripNote(other.id, { note: 'Goes on' });
  phone.network = (call, deliver) => (call.data.note === 'Hangs' ? new Promise(() => {}) : deliver());
  phone.engine.flush();
  assert.equal(await phone.engine.flush(other.id), true);
});

test('a phone that knows of a lost role or trip refuses edits, and its notice outlasts later polls', async (t) => {
  const { maria, trip, stop, seat, phone } = await sharedTrip(t);
  const edit = () => phone.actions.editStop(trip.id, stop.id, { note: 'Too late' });
  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  await phone.sync();
  await assert.rejects(edit(), { code: 'view_only' });
  await maria.delete(`/trips/${trip.id}`);
  for (let i = 0; i < 3; i++) await assert.rejects(phone.actions.refreshTrip(trip.id), { status: 404 });
  await assert.rejects(edit(), { code: 'trip_gone' });
  assert.deepEqual(
    phone.state().notices.map(({ kind, tripTitle }) => [kind, tripTitle]),
    [['lost', trip.title]],
  );
});

test('only the owner sees the labels of invites', async (t) => {
  const { maria, tom, trip } = await sharedTrip(t);
  await maria.post(`/trips/${trip.id}/invites`, { role: 'viewer', label: 'Fussy aunt' });
  for (const path of [`/trips/${trip.id}`, `/trips/${trip.id}/members`]) {
    assert.match(JSON.stringify(await maria.get(path)), /Fussy aunt/);
    assert.doesNotMatch(JSON.stringify(await tom.get(path)), /Fussy aunt/);
  }
});

test('edits that release 0.1.0 queued are merged and reported like new ones', async (t) => {
  const { api, maria, trip, stop, phone, stored } = await sharedTrip(t);
  await maria.patch(`/stops/${stop.id}`, { note: WARNING });
  await maria.patch(`/days/${trip.days[0].id}`, { selfCatered: ['breakfast'] });
  api.clock.advance(MINUTE_MS);
  await phone.actions.editStop(trip.id, stop.id, { visited: true });
  await phone.actions.editStop(trip.id, stop.id, { note: 'Try the chips' });
  await phone.actions.editDay(trip.id, trip.days[0].id, { selfCatered: ['dinner'] });
  for (const [key, json] of phone.disk)
    if (key.includes(':op:'))
      phone.disk.set(key, JSON.stringify({ ...JSON.parse(json), format: undefined, seen: undefined }));

  await phone.restart();
  await phone.sync();
  assert.equal((await stored())[0].visited, true);
  assert.deepEqual(await collidedTexts(maria, trip), [['Try the chips', WARNING]]);
  assert.deepEqual(phone.engine.viewOf(trip.id).days[0].selfCatered, ['breakfast', 'dinner']);
});
