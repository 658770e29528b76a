import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../domain/dates.js';
import { pointText } from '../../domain/geo/points.js';
import { startApi } from './support/api.js';
import { publishTrip } from './support/community.js';
import { addModerator, decideFirstCase, report, reportByStrangers } from './support/moderation.js';
import { PANTHEON, addPlace, addTruckStop, namesNear } from './support/places.js';

const FAIR = { title: 'Fair', ...PANTHEON, startsAt: '2030-05-10T10:00', endsAt: '2030-05-10T16:00' };

const KINDS = {
  event: { path: '/events', add: (author) => author.post('/events', FAIR) },
  place: { path: '/places', add: addPlace },
  truck_stop: { path: '/truck-stops', add: addTruckStop },
  trip: { path: '/community/trips', add: async (author) => (await publishTrip(author)).shared },
};

for (const [targetType, { path, add }] of Object.entries(KINDS)) {
  async function setUp(t) {
    const api = await startApi(t);
    const [author, visitor] = [await api.user('Zelda', { plus: true }), await api.user()];
    const target = { targetType, targetId: (await add(author)).id };
    const isListed = async (user = visitor) =>
      (await user.get(path, { near: pointText(PANTHEON) })).items.some((item) => item.id === target.targetId);
    return { api, author, visitor, target, isListed };
  }

  test(`${targetType}: the third account's report hides it; repeats and the author's own do not count`, async (t) => {
    const { api, author, visitor, target, isListed } = await setUp(t);
    const [first] = await reportByStrangers(api, target, 2);
    await report(first, target, { reason: 'abuse' });
    await report(author, target);
    assert.equal(await isListed(), true);

    await reportByStrangers(api, target, 1);
    assert.equal(await isListed(), false);
    assert.equal((await visitor.raw.get(`${path}/${target.targetId}`)).status, 404);
  });

  test(`${targetType}: restoring resets the count, and those reporters no longer count`, async (t) => {
    const { api, target, isListed } = await setUp(t);
    const reporters = await reportByStrangers(api, target, 3);
    assert.equal(await isListed(), false);
    assert.equal((await decideFirstCase(await addModerator(api), 'restore')).reportCount, 0);

    for (const reporter of reporters) await report(reporter, target);
    await reportByStrangers(api, target, 2);
    assert.equal(await isListed(), true);
    await reportByStrangers(api, target, 1);
    assert.equal(await isListed(), false);
  });

  test(`${targetType}: hiding its contributor affects only that user, names nobody, and can be undone`, async (t) => {
    const { author, visitor, target, isListed } = await setUp(t);
    const mute = await visitor.post('/hidden-contributors', target);
    assert.deepEqual(await visitor.post('/hidden-contributors', target), mute);
    assert.deepEqual([await isListed(), await isListed(author)], [false, true]);

    const told = JSON.stringify([
      await visitor.get('/hidden-contributors'),
      await visitor.get('/reports/mine', target),
    ]);
    assert.ok(told.includes(mute.id) && !told.includes(author.id) && !told.includes('Zelda'));
    assert.equal((await author.raw.post('/hidden-contributors', target)).status, 400);

    await author.delete(`/hidden-contributors/${mute.id}`);
    assert.equal(await isListed(), false);
    await visitor.delete(`/hidden-contributors/${mute.id}`);
    assert.equal(await isListed(), true);
  });
}

test('only public things can be reported, and a trip only by its public id', async (t) => {
  const api = await startApi(t);
  const [author, reporter] = [await api.user('Owner', { plus: true }), await api.user()];
  const pin = await addPlace(author, { source: 'user' });
  const { trip } = await publishTrip(author);
  const statusOf = async (targetType, targetId, reason = 'abuse') =>
    (await reporter.raw.post('/reports', { targetType, targetId, reason })).status;

  assert.equal(await statusOf('place', pin.id), 404);
  assert.equal(await statusOf('trip', trip.id), 404);
  assert.equal(await statusOf('truck_stop', randomUUID()), 404);
  assert.equal(await statusOf('user', author.id), 400);
  assert.equal(await statusOf('place', pin.id, 'dislike'), 400);
});

test('an imported place has no contributor to hide, and stays in view when another is hidden', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  const [author, user] = [await api.user(), await api.user()];
  const [imported] = (await user.get('/places', { near: pointText(PANTHEON) })).items;
  const target = { targetType: 'place', targetId: imported.id };

  assert.deepEqual(await user.get('/reports/mine', target), {
    report: null,
    isOwn: false,
    wouldCount: true,
    canHideContributor: false,
  });
  assert.equal((await user.raw.post('/hidden-contributors', target)).status, 400);
  await user.post('/hidden-contributors', { targetType: 'place', targetId: (await addPlace(author)).id });
  assert.deepEqual(await namesNear(user, { limit: 1 }), [imported.name]);
});

test('an account can report 20 times an hour', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const [author, reporter] = [await api.user(), await api.user()];
  const newTarget = async () => ({ targetType: 'place', targetId: (await addPlace(author)).id, reason: 'closed' });
  for (let count = 0; count < 20; count += 1) await report(reporter, await newTarget());

  const oneMore = await newTarget();
  assert.equal((await reporter.raw.post('/reports', oneMore)).status, 429);
  api.clock.advance(HOUR_MS);
  assert.equal((await reporter.raw.post('/reports', oneMore)).status, 201);
});
