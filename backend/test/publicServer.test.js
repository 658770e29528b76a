import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '../../domain/dates.js';
import { pointText } from '../../domain/geo/points.js';
import { suspend as suspendAccount } from '../src/services/moderation/suspension.js';
import { PASSWORD, startApi } from './support/api.js';
import { publishTrip } from './support/community.js';
import { addModerator, decideFirstCase, report, reportByStrangers } from './support/moderation.js';
import { PANTHEON, addPlace, addTruckStop, namesNear } from './support/places.js';
import { CLI, spawnServer } from './support/process.js';

const PUBLIC = { env: { PUBLIC_URL: 'https://trips.example.org' } };
const FAIR = { title: 'Fair', ...PANTHEON, startsAt: '2030-05-10T10:00', endsAt: '2030-05-10T16:00' };

const placeTarget = ({ id }) => ({ targetType: 'place', targetId: id });
const casesOf = async (moderator) => (await moderator.get('/moderation/cases')).items;

test('on a public server, reports from new accounts reach the queue and hide nothing', async (t) => {
  const api = await startApi(t, PUBLIC);
  const [visitor, moderator] = [await api.user(), await addModerator(api)];
  const target = placeTarget(await addPlace(await api.user(), { name: 'Kitchen' }));
  assert.equal((await visitor.get('/reports/mine', target)).wouldCount, false);
  await reportByStrangers(api, target, 3);
  api.clock.advance(DAY_MS);
  await report(visitor, target);

  assert.deepEqual(await namesNear(visitor), ['Kitchen']);
  const [{ reportCount, reports }] = await casesOf(moderator);
  assert.deepEqual([reportCount, reports.map(({ counted }) => counted)], [1, [false, false, false, true]]);
});

test('on a public server, five of an account’s reports count each day, however fast they come', async (t) => {
  const api = await startApi(t, PUBLIC);
  const [author, reporter, moderator] = [await api.user(), await api.user(), await addModerator(api)];
  const targets = [];
  for (let i = 0; i < 9; i += 1) targets.push(placeTarget(await addPlace(author, { name: `Kitchen ${i}`, lat: i })));
  const counted = async () => (await casesOf(moderator)).filter(({ reportCount }) => reportCount > 0).length;

  api.clock.advance(DAY_MS);
  await Promise.all(targets.slice(1).map((target) => report(reporter, target)));
  assert.deepEqual([(await casesOf(moderator)).length, await counted()], [8, 5]);
  api.clock.advance(DAY_MS);
  await report(reporter, targets[0]);
  assert.equal(await counted(), 6);
});

test('a public server with no moderator says so when it starts', async (t) => {
  const api = await startApi(t, PUBLIC);
  async function startLog() {
    const running = await spawnServer({ ...api.env, LOG_LEVEL: 'warn' });
    await running.stop();
    return running.output();
  }
  assert.match(await startLog(), /There is no moderator/);
  await addModerator(api);
  assert.doesNotMatch(await startLog(), /There is no moderator/);
});

/** An account that has added one of everything, and whose report is the third on someone else's place. */
async function spammedServer(t) {
  const api = await startApi(t);
  const [spammer, visitor, moderator] = [
    await api.user('S', { plus: true }),
    await api.user(),
    await addModerator(api),
  ];
  const place = await addPlace(spammer, { name: 'Spam' });
  const event = await spammer.post('/events', FAIR);
  await addTruckStop(spammer);
  await publishTrip(spammer);
  const honest = placeTarget(await addPlace(visitor, { name: 'Honest' }));
  await reportByStrangers(api, honest, 2);
  const falseReport = await report(spammer, honest);

  async function onShow() {
    const shown = await namesNear(visitor);
    for (const list of ['/events', '/truck-stops', '/community/trips'])
      if ((await visitor.get(list, { near: pointText(PANTHEON) })).items.length > 0) shown.push(list);
    return shown;
  }
  const logIn = () => api.anonymous.raw.post('/auth/login', { email: spammer.email, password: PASSWORD });
  return { api, spammer, visitor, moderator, place, event, falseReport, onShow, logIn };
}

const BEFORE = ['Spam', '/events', '/truck-stops', '/community/trips'];

test('a moderator suspends a reporter in one step, and lifting that puts everything back', async (t) => {
  const { spammer, visitor, moderator, place, event, falseReport, onShow, logIn } = await spammedServer(t);
  assert.deepEqual(await onShow(), BEFORE);
  const suspension = { caseId: (await casesOf(moderator))[0].id, reportId: falseReport.id };
  await visitor.raw.post('/moderation/suspensions', suspension).expect(403);

  const { id, ...withdrawn } = await moderator.post('/moderation/suspensions', suspension);
  assert.deepEqual([withdrawn, await onShow()], [{ submissions: 4, reports: 1 }, ['Honest']]);
  for (const path of [`/places/${place.id}`, `/events/${event.id}`])
    assert.equal((await visitor.raw.get(path)).body.data.state, 'removed');
  await spammer.raw.get('/me').expect(401);
  assert.equal((await logIn()).body.code, 'suspended');
  const listed = JSON.stringify([await moderator.get('/moderation/suspensions'), await casesOf(moderator)]);
  assert.ok(listed.includes(id) && !listed.includes(spammer.id));

  await moderator.delete(`/moderation/suspensions/${id}`);
  assert.deepEqual(await onShow(), BEFORE);
  await logIn().expect(200);
});

test('the operator suspends and lifts by email, and what a moderator removed meanwhile stays removed', async (t) => {
  const { api, spammer, visitor, moderator, place, onShow } = await spammedServer(t);
  const env = { ...process.env, DATABASE_URL: '', ...api.env };
  const suspend = (...words) => promisify(execFile)(process.execPath, [CLI, 'suspend', ...words], { env });
  await decideFirstCase(moderator, 'restore');
  await report(visitor, placeTarget(place));

  assert.match((await suspend(spammer.email)).stdout, /withdrawn: 4\. Reports: 1/);
  assert.deepEqual(await onShow(), ['Honest']);
  assert.deepEqual((await moderator.get('/moderation/suspensions')).items, []);
  await decideFirstCase(moderator, 'hide');
  await suspend(spammer.email, '--remove');
  assert.deepEqual(await onShow(), ['Honest', ...BEFORE.slice(1)]);
});

test('a suspended account’s reports leave the queue, and a moderator cannot suspend a moderator', async (t) => {
  const api = await startApi(t);
  const [stranger, moderator] = [await api.user(), await addModerator(api)];
  const { id: reportId } = await report(stranger, placeTarget(await addPlace(moderator)));
  const [{ id: caseId }] = await casesOf(moderator);
  await moderator.raw.post('/moderation/suspensions', { caseId }).expect(403);
  await moderator.post('/moderation/suspensions', { caseId, reportId });
  assert.deepEqual(await casesOf(moderator), []);
});

test('what reports hid reads as hidden for review, and as removed once a moderator keeps it hidden', async (t) => {
  const api = await startApi(t);
  const [author, visitor, moderator] = [await api.user('A', { plus: true }), await api.user(), await addModerator(api)];
  for (const [targetType, path, { id }] of [
    ['place', '/places', await addPlace(author)],
    ['event', '/events', await author.post('/events', FAIR)],
    ['truck_stop', '/truck-stops', await addTruckStop(author)],
    ['trip', '/community/trips', (await publishTrip(author)).shared],
  ]) {
    const state = async () => (await visitor.raw.get(`${path}/${id}`).expect(404)).body.data.state;
    await reportByStrangers(api, { targetType, targetId: id }, 3);
    assert.equal(await state(), 'hidden');
    await decideFirstCase(moderator, 'hide');
    assert.equal(await state(), 'removed');
  }
});

test('a submission that is still arriving when its account is suspended is refused', async (t) => {
  const api = await startApi(t);
  const [spammer, visitor] = [await api.user(), await api.user()];
  const headers = { Authorization: `Bearer ${spammer.token}`, Expect: '100-continue' };
  const request = http.request(`${api.url}/api/events`, { method: 'POST', headers });
  await once(request, 'continue');
  await visitor.get('/me');

  const record = { userId: spammer.id, cause: 'operator', createdAt: api.clock.instant() };
  await api.db.transaction().execute((trx) => suspendAccount(trx, record));
  const [reply] = await once(request.end(JSON.stringify(FAIR)), 'response');
  assert.equal(reply.resume().statusCode, 401);
  assert.deepEqual((await visitor.get('/events')).items, []);
});
