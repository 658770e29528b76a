import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/dates.js';
import { stopState } from '../../domain/trips/stopState.js';
import { typedTextOf, unreadCollisions } from '../../mobile/src/sync/notices.js';
import { addStop, createTrip, PASSWORD, startApi, titlesByDay } from './support/api.js';
import { addPlace } from './support/community.js';
import { addVisitedStop, uploadPhoto } from './support/media.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

const addIdea = (user, trip, fields) =>
  user.post(`/trips/${trip.id}/ideas`, { type: 'activity', title: 'Catacombs', ...fields });
const ideasOf = async (user, trip) => (await user.get(`/trips/${trip.id}`)).ideas;
const titlesOf = (records) => records.map(({ title }) => title);
const sights = (count, fields) =>
  Array.from({ length: count }, (_, i) => ({ type: 'activity', title: `Sight ${i}`, ...fields }));

async function ownTrip(t) {
  const api = await startApi(t);
  const owner = await api.user('Maria', { plus: true });
  return { api, owner, trip: await createTrip(owner) };
}

test('an idea is listed apart from the plan, and is changed, deleted and brought back as a stop is', async (t) => {
  const { api, owner, trip } = await ownTrip(t);
  const place = await addPlace(api, { gfLevel: 'dedicated' });
  const unknown = { lat: null, lng: null, address: null, note: null, link: null };
  const idea = await addIdea(owner, trip, { ...unknown, type: 'restaurant', title: place.name, placeId: place.id });
  assert.deepEqual([idea.dayId, idea.lat, idea.note, idea.notePrivate, idea.hearts], [null, place.lat, '', true, []]);

  const whole = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual([whole.stops, whole.ideas], [[], [idea]]);
  assert.deepEqual((await owner.get(`/trips/${trip.id}/ideas`)).items, [idea]);
  assert.equal(stopState(whole, idea).claim.gfLevel, 'dedicated');
  assert.equal((await owner.get('/trips')).items[0].stopCount, 0);

  assert.equal((await owner.patch(`/ideas/${idea.id}`, { note: 'Book ahead' })).note, 'Book ahead');
  await owner.raw.patch(`/ideas/${idea.id}`, { link: 'javascript:alert(1)' }).expect(400);
  await owner.delete(`/ideas/${idea.id}`);
  await addIdea(owner, trip, { id: idea.id });
  assert.deepEqual(await ideasOf(owner, trip), []);
  await owner.post(`/ideas/${idea.id}/restore`);
  assert.equal((await ideasOf(owner, trip))[0].note, 'Book ahead');
});

test('a stay that goes to the ideas and on to another day keeps its booking, nights, mask and photo', async (t) => {
  const { api, owner, trip } = await ownTrip(t);
  await api.addMember(trip, await api.user(), 'editor');
  const booking = { bookingRef: 'X1', phone: '+39 06 555', link: 'https://example.com/', note: 'Late arrival' };
  const stay = await addVisitedStop(owner, trip, { ...booking, type: 'lodging', checkOutDate: '2030-06-03' });
  await addStop(owner, trip, 0, { title: 'After' });
  const photo = await uploadPhoto(owner, stay);
  await owner.patch(`/trips/${trip.id}/publish`, { masks: { [stay.id]: true } });

  await owner.patch(`/stops/${stay.id}`, { dayId: null });
  const { stops, ideas } = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual([titlesOf(stops), stops[0].orderIndex, ideas[0].id], [['After'], 0, stay.id]);
  await owner.patch(`/trips/${trip.id}`, { startDate: '2030-07-01', endDate: '2030-07-03', confirm: true });

  const back = await owner.patch(`/ideas/${stay.id}`, { dayId: trip.days[1].id });
  assert.deepEqual(back, { ...stay, dayId: trip.days[1].id, checkOutDate: '2030-07-04', updatedAt: back.updatedAt });
  assert.deepEqual((await owner.get(`/trips/${trip.id}`)).photos, [photo]);
  assert.equal((await owner.get(`/trips/${trip.id}/publish`)).choices.masks[stay.id], true);
});

test('a stop that names its idea takes that idea’s place, once', async (t) => {
  const { owner, trip } = await ownTrip(t);
  const idea = await addIdea(owner, trip, { note: 'Bring a jumper' });
  const fields = { ideaId: idea.id, type: 'activity', title: 'Catacombs', time: '10:00' };
  const stop = await addStop(owner, trip, 0, fields);
  assert.deepEqual([stop.id, stop.time, stop.note], [idea.id, '10:00', 'Bring a jumper']);
  await addStop(owner, trip, 1, fields);
  assert.deepEqual([await titlesByDay(owner, trip), await ideasOf(owner, trip)], [[['Catacombs'], [], []], []]);

  const other = await createTrip(owner);
  assert.notEqual((await addStop(owner, other, 0, fields)).id, idea.id);
});

test('each member has one heart, which outlasts a day in the plan and goes when they leave', async (t) => {
  const { api, owner, trip } = await ownTrip(t);
  const [viewer, editor] = [await api.user(), await api.user()];
  const seat = await api.addMember(trip, viewer, 'viewer');
  await api.addMember(trip, editor, 'editor');
  const { id } = await addIdea(editor, trip);
  for (const member of [owner, viewer, viewer, editor]) await member.put(`/ideas/${id}/heart`);
  await owner.patch(`/ideas/${id}`, { dayId: trip.days[0].id });
  assert.equal((await owner.patch(`/stops/${id}`, { dayId: null })).hearts.length, 3);

  await owner.delete(`/members/${seat.id}`);
  await editor.delete('/me', { password: PASSWORD });
  assert.deepEqual((await ideasOf(owner, trip))[0].hearts, [owner.id]);
  assert.deepEqual((await owner.delete(`/ideas/${id}/heart`)).hearts, []);
});

test('a list is added whole or not at all, adds no doubles, and is one change in the history', async (t) => {
  const { owner, trip } = await ownTrip(t);
  const path = `/trips/${trip.id}/ideas/batch`;
  const ideas = sights(500, { note: 'n'.repeat(1000) });
  const { items } = await owner.post(path, { ideas });
  await owner.patch(`/ideas/${items[0].id}`, { dayId: trip.days[0].id });
  await owner.post(path, { ideas });
  assert.equal((await ideasOf(owner, trip)).length, 499);
  const history = (await owner.get(`/trips/${trip.id}/history`)).items;
  assert.deepEqual(
    history.map(({ kind }) => kind),
    ['stop_moved', 'ideas_added'],
  );

  const tooMany = await owner.raw.post(path, { ideas: ['A', 'B'].map((title) => ({ type: 'other', title })) });
  assert.deepEqual([tooMany.status, tooMany.body.message], [400, 'A trip holds at most 500 ideas.']);
  await addIdea(owner, trip);
  await owner.raw.patch(`/stops/${items[0].id}`, { dayId: null }).expect(400);
  assert.deepEqual(await titlesByDay(owner, trip), [['Sight 0'], [], []]);
});

test('a duplicate of the trip has its ideas without hearts, and deleting a trip deletes them', async (t) => {
  const { api, owner, trip } = await ownTrip(t);
  await owner.put(`/ideas/${(await addIdea(owner, trip, { note: 'Cold' })).id}/heart`);
  const copy = await owner.post(`/trips/${trip.id}/duplicate`, { startDate: '2031-06-01' });
  assert.deepEqual(
    copy.ideas.map(({ title, note, hearts }) => [title, note, hearts]),
    [['Catacombs', 'Cold', []]],
  );
  await owner.delete(`/trips/${trip.id}`);
  assert.deepEqual(await api.db.selectFrom('stops').select('tripId').execute(), [{ tripId: copy.id }]);
  assert.deepEqual(await api.db.selectFrom('hearts').selectAll().execute(), []);
});

test('offline, a list is one edit, and what two people both add is there once', async (t) => {
  const { maria, trip, phone } = await sharedTrip(t);
  const ids = await phone.actions.addIdeas(trip.id, [...sights(3), { type: 'restaurant', title: 'FORNO' }]);
  assert.deepEqual(
    [ids.length, await phone.actions.addIdeas(trip.id, sights(2)), phone.state().ops.length],
    [3, [], 1],
  );
  await assert.rejects(phone.actions.addIdeas(trip.id, sights(501)), /at most 500 ideas/);
  await phone.actions.heartIdea(trip.id, ids[1], true);
  await phone.actions.planIdea(trip.id, ids[2], { dayId: trip.days[1].id });
  await addIdea(maria, trip, { title: 'Sight 0' });

  await phone.sync();
  const { ideas } = phone.engine.viewOf(trip.id);
  assert.deepEqual(
    [titlesOf(ideas), ideas[1].hearts, phone.state().notices],
    [['Sight 0', 'Sight 1'], [phone.user.id], []],
  );
  assert.deepEqual(await titlesByDay(maria, trip), [['Forno'], ['Sight 2'], []]);
});

test('what is done offline to an idea that a companion added too lands on theirs, except a deletion', async (t) => {
  const { api, maria, trip, phone } = await sharedTrip(t);
  phone.online = false;
  const [noted, planned, deleted, restored] = await phone.actions.addIdeas(trip.id, sights(4));
  await phone.actions.editStop(trip.id, noted, { note: 'Tom’s' });
  await phone.actions.heartIdea(trip.id, noted, true);
  for (const id of [planned, deleted]) await phone.actions.planIdea(trip.id, id, { dayId: trip.days[1].id });
  const restorable = phone.engine.viewOf(trip.id).ideas.find(({ id }) => id === restored);
  for (const id of [deleted, restored]) await phone.actions.deleteStop(trip.id, id);
  await phone.actions.restoreStop(trip.id, restorable);
  await phone.actions.editStop(trip.id, restored, { note: 'Tom’s too' });
  api.clock.advance(MINUTE_MS);
  const theirs = sights(4).map((idea, i) => (i === 3 ? { ...idea, note: 'Maria’s' } : idea));
  await maria.post(`/trips/${trip.id}/ideas/batch`, { ideas: theirs });

  await phone.sync();
  assert.deepEqual(
    (await ideasOf(maria, trip)).map(({ title, note, hearts }) => [title, note, hearts]),
    [
      ['Sight 0', 'Tom’s', [phone.user.id]],
      ['Sight 2', '', []],
      ['Sight 3', 'Maria’s', []],
    ],
  );
  assert.deepEqual([await titlesByDay(maria, trip), phone.state().notices], [[['Forno'], ['Sight 1'], []], []]);
  const [{ keptText, lostText }] = unreadCollisions(phone.state(), phone.user.id);
  assert.deepEqual([keptText, lostText], ['Maria’s', 'Tom’s too']);
});

test('adding a place that is an idea moves the idea, and Undo puts it back as it was', async (t) => {
  const { maria, trip, phone } = await sharedTrip(t);
  const fields = { type: 'restaurant', title: 'Mama Eat', lat: 41.89, lng: 12.47 };
  const idea = await addIdea(maria, trip, { ...fields, note: 'Try the supplì' });
  await phone.sync();
  const { id, undo } = await phone.actions.addToDay(trip.id, { ...fields, dayId: trip.days[1].id, time: '13:00' });
  const stop = phone.engine.viewOf(trip.id).stops.find((each) => each.id === id);
  assert.deepEqual([id, stop.note, stop.meal], [idea.id, 'Try the supplì', 'lunch']);
  await undo();
  await phone.sync();
  const [back] = await ideasOf(maria, trip);
  assert.deepEqual([back.id, back.time, back.meal, back.orderIndex], [idea.id, null, null, idea.orderIndex]);
});

test('a note written offline follows its stop to the ideas, and collides with an imported one', async (t) => {
  const { api, maria, trip, stop, phone } = await sharedTrip(t);
  const { items } = await maria.post(`/trips/${trip.id}/ideas/batch`, { ideas: sights(2, { note: 'Imported' }) });
  await phone.sync();
  phone.online = false;
  api.clock.advance(MINUTE_MS);
  await phone.actions.editStop(trip.id, stop.id, { note: 'Door code 1234' });
  await phone.actions.editStop(trip.id, items[0].id, { note: 'Tom’s' });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/stops/${stop.id}`, { dayId: null });
  await maria.patch(`/ideas/${items[0].id}`, { note: 'Maria’s' });

  await phone.sync();
  assert.equal((await ideasOf(maria, trip)).at(-1).note, 'Door code 1234');
  const [{ keptText, lostText }] = unreadCollisions(phone.state(), phone.user.id);
  assert.deepEqual([keptText, lostText], ['Maria’s', 'Tom’s']);
});

test('a list that is refused after a change of role stays in a notice, with its notes', async (t) => {
  const { maria, trip, seat, phone } = await sharedTrip(t);
  await phone.actions.addIdeas(trip.id, sights(2, { note: 'Go early' }));
  await maria.patch(`/members/${seat.id}`, { role: 'viewer' });
  await phone.sync();
  const refused = phone.state().notices.find(({ kind }) => kind === 'refused');
  assert.equal(typedTextOf(refused), 'Sight 0\nGo early\n\nSight 1\nGo early');
});
