import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStop, createTrip, PASSWORD, startApi } from './support/api.js';

test('news is what others changed after a member’s last visit, and a visit changes nothing for them', async (t) => {
  const api = await startApi(t);
  const [maria, tom] = [await api.user('Maria'), await api.user('Tom')];
  const trip = await createTrip(maria);
  const path = `/trips/${trip.id}`;
  await api.addMember(trip, tom, 'editor');
  const counts = async (user) => (await user.get('/me/trip-news')).items;
  await addStop(tom, trip, 0, { title: 'Before' });
  assert.deepEqual(await counts(maria), [], 'there has been no visit yet');

  const { revision } = await maria.get(path);
  await maria.put(`${path}/seen`, { revision: revision + 1000 });
  await maria.put(`${path}/seen`, { revision: 0 });
  assert.equal((await tom.get(path)).revision, revision);
  await addStop(tom, trip, 0, { title: 'Forno' });
  await addStop(maria, trip, 0, { title: 'Her own' });
  await addStop(tom, trip, 1, { title: 'Gelato' });
  assert.deepEqual([await counts(maria), await counts(tom)], [[{ tripId: trip.id, count: 2 }], []]);
  const { count, items } = await maria.get(`${path}/news`);
  assert.deepEqual([count, ...items.map(({ details }) => details.title)], [2, 'Gelato', 'Forno']);

  await tom.delete('/me', { password: PASSWORD });
  assert.equal((await maria.get(`${path}/news`)).count, 2);
  await maria.put(`${path}/seen`, { revision: (await maria.get(path)).revision });
  assert.deepEqual([await counts(maria), await maria.get(`${path}/news`)], [[], { count: 0, items: [] }]);
});
