import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertPlaces } from '../src/models/places.js';
import { placeFromOsm } from '../src/services/places/osmPlaces.js';
import { alertTitles, followerOf, livingAt, postEvent, postTruck, ROME_CENTRE } from './support/alerts.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';
import { feedTitles, publishTrip } from './support/community.js';
import { addModerator, decideFirstCase, report, reportByStrangers } from './support/moderation.js';
import { addPlace, namesNear } from './support/places.js';

test('the queue shows content, reasons and counts to moderators only, and records each decision', async (t) => {
  const api = await startApi(t);
  const [author, moderator] = [await api.user(), await addModerator(api)];
  const place = await addPlace(author, { gfLevel: 'dedicated', gfNote: 'No wheat at all' });
  const target = { targetType: 'place', targetId: place.id };
  const [reporter] = await reportByStrangers(api, target, 1, { note: 'They sell wheat pizza' });
  await report(author, target, { reason: 'closed' });

  const [open] = (await moderator.get('/moderation/cases')).items;
  assert.deepEqual(open.content, { title: 'Forno', hidden: false, gfLevel: 'dedicated', texts: ['No wheat at all'] });
  assert.deepEqual([open.reportCount, open.reportedByAuthor, open.notes], [1, true, ['They sell wheat pizza']]);
  assert.deepEqual(open.reasons, [
    { reason: 'closed', count: 1 },
    { reason: 'wrong_info', count: 1 },
  ]);
  assert.ok(![author.id, reporter.id].some((id) => JSON.stringify(open).includes(id)));

  const decisions = `/moderation/cases/${open.id}/decisions`;
  assert.equal((await author.raw.get('/moderation/cases')).status, 403);
  assert.equal((await author.raw.post(decisions, { action: 'restore' })).status, 403);
  assert.equal((await moderator.raw.post('/moderation/cases/none/decisions', { action: 'hide' })).status, 404);

  await moderator.post(decisions, { action: 'hide', note: 'Closed' });
  await reportByStrangers(api, target, 1);
  assert.deepEqual(await namesNear(reporter), []);
  assert.deepEqual((await moderator.get('/moderation/cases')).items, []);

  await moderator.post(decisions, { action: 'restore' });
  const [restored] = (await moderator.get('/moderation/cases', { state: 'restored' })).items;
  assert.deepEqual(
    restored.decisions.map(({ action, note, reportCount, moderatorName }) => [
      action,
      note,
      reportCount,
      moderatorName,
    ]),
    [
      ['restore', '', 2, 'Mod'],
      ['hide', 'Closed', 1, 'Mod'],
    ],
  );
  assert.deepEqual(await namesNear(reporter), ['Forno']);
});

test('the queue pages, longest waiting first, and keeps a case whose reporter has left', async (t) => {
  const api = await startApi(t);
  const [author, reporter, moderator] = [await api.user(), await api.user(), await addModerator(api)];
  for (const name of ['A', 'B', 'C']) {
    await report(reporter, { targetType: 'place', targetId: (await addPlace(author, { name })).id });
    api.clock.advance(1000);
  }
  await api.db.deleteFrom('users').where('id', '=', reporter.id).execute();

  const first = await moderator.get('/moderation/cases', { limit: 2 });
  const second = await moderator.get('/moderation/cases', { limit: 2, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map((item) => item.content.title),
    ['A', 'B', 'C'],
  );
});

test('a stop at a hidden place stays, and the next poll marks it', async (t) => {
  const api = await startApi(t);
  const [author, traveller] = [await api.user(), await api.user()];
  const place = await addPlace(author);
  const trip = await createTrip(traveller);
  await addStop(traveller, trip, 0, { placeId: place.id });
  const { etag } = (await traveller.raw.get(`/trips/${trip.id}`)).headers;

  await reportByStrangers(api, { targetType: 'place', targetId: place.id }, 3);
  const poll = await traveller.raw.get(`/trips/${trip.id}`).set('If-None-Match', etag);
  assert.deepEqual([poll.body.data.stops.length, poll.body.data.places[place.id].hidden], [1, true]);
  assert.equal((await traveller.get(`/places/${place.id}`)).reportCount, 3);
});

test('the owner of a hidden trip is told why and keeps using it; moderators see only what was public', async (t) => {
  const api = await startApi(t);
  const [owner, editor, moderator] = [
    await api.user('Owner', { plus: true }),
    await api.user(),
    await addModerator(api),
  ];
  const { trip, shared } = await publishTrip(owner, { stop: { note: 'Door code 4711' } });
  await api.addMember(trip, editor, 'editor');
  const seenBy = (member) => member.get(`/trips/${trip.id}`);

  await reportByStrangers(api, { targetType: 'trip', targetId: shared.id }, 3, { reason: 'abuse', note: 'From Ann' });
  assert.equal((await seenBy(owner)).status, 'hidden');
  assert.deepEqual((await seenBy(owner)).moderation, { reviewed: false, reasons: ['abuse'], note: '' });
  assert.equal((await seenBy(editor)).moderation, null);
  await addStop(editor, trip, 1);

  const queue = JSON.stringify(await moderator.get('/moderation/cases'));
  assert.ok(queue.includes('Trattoria') && ![trip.id, owner.id, '4711'].some((secret) => queue.includes(secret)));

  const { id } = await decideFirstCase(moderator, 'hide', 'The title is an advert.');
  assert.deepEqual((await seenBy(owner)).moderation, {
    reviewed: true,
    reasons: ['abuse'],
    note: 'The title is an advert.',
  });

  await moderator.post(`/moderation/cases/${id}/decisions`, { action: 'restore' });
  assert.deepEqual([(await seenBy(owner)).status, (await seenBy(owner)).moderation], ['published', null]);
  assert.deepEqual(await feedTitles(editor), ['Rome, 3 days']);
});

test('a case outlives unpublishing, and goes with its trip', async (t) => {
  const api = await startApi(t);
  const [owner, moderator] = [await api.user('Owner', { plus: true }), await addModerator(api)];
  const { trip, shared } = await publishTrip(owner);
  await reportByStrangers(api, { targetType: 'trip', targetId: shared.id }, 3);

  await owner.delete(`/trips/${trip.id}/publish`);
  assert.equal((await moderator.get('/moderation/cases')).items[0].content, null);
  await owner.delete(`/trips/${trip.id}`);
  assert.deepEqual((await moderator.get('/moderation/cases')).items, []);
});

test('an event or truck that came due while hidden alerts once it is restored', async (t) => {
  const api = await startApi(t);
  const [author, moderator] = [await api.user(), await addModerator(api)];
  const follower = await followerOf(api, ROME.cityId, livingAt(ROME_CENTRE, 5));
  await reportByStrangers(api, { targetType: 'event', targetId: (await postEvent(api, author)).id }, 3);
  await reportByStrangers(api, { targetType: 'truck_stop', targetId: (await postTruck(api, author)).id }, 3);
  assert.deepEqual(await alertTitles(api, follower), []);

  await decideFirstCase(moderator, 'restore');
  await decideFirstCase(moderator, 'restore');
  assert.deepEqual(await alertTitles(api, follower), ['Arepa van', 'Pizza festival']);
});

test('a restored submission alerts as a new spot, and a restored import does not', async (t) => {
  const api = await startApi(t);
  const [author, moderator] = [await api.user(), await addModerator(api)];
  const neighbour = await api.user('Neighbour', livingAt(ROME_CENTRE, 5));
  const imported = placeFromOsm(
    { osmId: 'node/1', name: 'Imported', ...ROME_CENTRE },
    '2030-01-01',
    api.clock.instant(0),
  );
  await insertPlaces(api.db, [imported]);
  for (const { id } of [await addPlace(author, { name: 'Submitted', ...ROME_CENTRE }), imported])
    await reportByStrangers(api, { targetType: 'place', targetId: id }, 3);
  assert.deepEqual(await alertTitles(api, neighbour), []);

  await decideFirstCase(moderator, 'restore');
  await decideFirstCase(moderator, 'restore');
  assert.deepEqual(await alertTitles(api, neighbour), ['Submitted']);
});
