import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTrip, PASSWORD, startApi } from './support/api.js';

const FAMILY = [
  { who: 'child', avoids: ['peanuts', 'sesame'] },
  { who: 'me', avoids: [] },
];

test('who is eating stays with the account, and companions never see it', async (t) => {
  const api = await startApi(t);
  const [parent, companion] = [await api.user(), await api.user()];
  assert.deepEqual((await parent.get('/me')).diners, []);
  await parent.patch('/me', { diners: FAMILY });
  assert.deepEqual((await parent.patch('/me', { displayName: 'Renamed' })).diners, FAMILY);
  const { user } = await api.anonymous.post('/auth/login', { email: parent.email, password: PASSWORD });
  assert.deepEqual(user.diners, FAMILY);

  const trip = await createTrip(parent);
  await api.addMember(trip, companion, 'editor');
  for (const path of ['/me', '/trips', ...['', '/members', '/history'].map((end) => `/trips/${trip.id}${end}`)])
    assert.doesNotMatch((await companion.raw.get(path).expect(200)).text, /peanuts|child/, path);

  assert.deepEqual((await parent.patch('/me', { diners: [] })).diners, []);
});

test('an unknown or repeated person or food is refused, and the profile stays', async (t) => {
  const user = await (await startApi(t)).user();
  await user.patch('/me', { diners: FAMILY });
  for (const diners of [
    [{ who: 'dog' }],
    [{ who: 'me' }, { who: 'me' }],
    [{ who: 'me', avoids: ['kale'] }],
    [{ who: 'me', avoids: ['egg', 'egg'] }],
    null,
  ])
    await user.raw.patch('/me', { diners }).expect(400);
  assert.deepEqual((await user.get('/me')).diners, FAMILY);
});
