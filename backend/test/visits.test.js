import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { pointText } from '../../domain/geo/points.js';
import { LIMITS } from '../../domain/limits.js';
import { NO_VISITS } from '../../domain/places/visits.js';
import { alertTitles, livingAt } from './support/alerts.js';
import { addStop, createTrip, PASSWORD, startApi } from './support/api.js';
import { addPlace as addListing, publishTrip } from './support/community.js';
import { addModerator, decideFirstCase, report, reportByStrangers } from './support/moderation.js';
import { addPlace, assertRefused, PANTHEON } from './support/places.js';

const ILL = { visitedOn: '2030-03-17', outcome: 'ill', comment: 'Shared fryer' };
const FINE = { visitedOn: '2030-04-23', outcome: 'fine' };
const ONE_ILL = { ...NO_VISITS, ill: 1, latestMonth: '2030-03', illMonth: '2030-03' };

const visit = (user, place, fields) => user.put(`/places/${place.id}/visit-report`, fields);
const visitsAt = async (user, place) => (await user.get(`/places/${place.id}`)).visits;
const reportsAt = (user, place, query) => user.get(`/places/${place.id}/visit-reports`, query);
const targetOf = ({ id }) => ({ targetType: 'visit_report', targetId: id });

async function setUp(t) {
  const api = await startApi(t);
  const listed = { source: 'osm', type: 'restaurant', gfLevel: 'options', ...PANTHEON };
  const forno = await addListing(api, { ...listed, name: 'Forno' });
  const osteria = await addListing(api, { ...listed, name: 'Osteria', lat: PANTHEON.lat + 0.002 });
  return { api, forno, osteria, ada: await api.user('Ada Zenobia'), ben: await api.user('Ben') };
}

/** The names in each kind of suggestion, which must agree. */
async function suggested(user) {
  const at = pointText(PANTHEON);
  const meals = await user.get('/meal-suggestions', { from: at, date: '2030-06-01', time: '13:00', meal: 'lunch' });
  const names = meals.items.map(({ place }) => place.name);
  for (const [path, query] of Object.entries({ '/places/suggestions': {}, '/search': { q: 'gluten free' } })) {
    const { items } = await user.get(path, { near: at, ...query });
    assert.deepEqual(
      items.map(({ name }) => name),
      names,
      path,
    );
  }
  return names;
}

test('an account has one report of a venue, which it can change and delete, and the level stays', async (t) => {
  const { forno, ada, ben } = await setUp(t);
  assert.deepEqual(await visitsAt(ben, forno), NO_VISITS);
  const first = await visit(ada, forno, { ...FINE, separateFryer: true });
  const changed = await visit(ada, forno, { ...ILL, separateFryer: false, staffKnew: true });
  await visit(ben, forno, { ...FINE, staffKnew: true });

  assert.equal(changed.id, first.id);
  assert.deepEqual((await ada.get('/me/visit-reports')).items, [changed]);
  const place = await ben.get(`/places/${forno.id}`);
  assert.deepEqual(place.visits, { ...ONE_ILL, fine: 1, latestMonth: '2030-04' });
  assert.equal(place.gfLevel, 'options');
  const page = await reportsAt(ben, forno, { limit: 1 });
  assert.deepEqual(page.answers, {
    separateFryer: { yes: 0, no: 1 },
    separatePrep: { yes: 0, no: 0 },
    staffKnew: { yes: 2, no: 0 },
  });
  const rest = await reportsAt(ben, forno, { cursor: page.next });
  assert.deepEqual(
    [...page.items, ...rest.items].map(({ month, isOwn }) => [month, isOwn]),
    [
      ['2030-04', true],
      ['2030-03', false],
    ],
  );

  await ben.delete(`/places/${forno.id}/visit-report`);
  assert.deepEqual(await visitsAt(ben, forno), ONE_ILL);
});

test('reports made at the same moment are all counted', async (t) => {
  const { api, forno, ada } = await setUp(t);
  const users = await Promise.all(Array.from({ length: 5 }, () => api.user()));
  await Promise.all([...users, ...users].map((user) => visit(user, forno, FINE)));
  assert.equal((await visitsAt(ada, forno)).fine, 5);
});

test('a date after the venue’s today, a long comment and a private pin are refused', async (t) => {
  const { api, forno, ada, ben } = await setUp(t);
  const put = (user, { id }, fields) => user.raw.put(`/places/${id}/visit-report`, { ...FINE, ...fields });
  await assertRefused(put(ada, forno, { visitedOn: '2030-05-02' }), { status: 400, message: /future/ });
  await assertRefused(put(ada, forno, { comment: 'x'.repeat(LIMITS.visitComment + 1) }), { message: /at most 500/ });
  await assertRefused(put(ada, forno, { outcome: 'safe' }), { status: 400 });
  const pin = await addPlace(ada, { name: 'Aunt’s flat', source: 'user' });
  await assertRefused(put(ada, pin), { code: 'not_listed' });
  await assertRefused(put(ben, pin), { status: 404 });
  assert.deepEqual(await visitsAt(ada, forno), NO_VISITS);

  const inAuckland = await addListing(api, { name: 'Kai', lat: -36.85, lng: 174.76 });
  assert.equal((await put(ada, inAuckland, { visitedOn: '2030-05-02' })).status, 200);
});

test('an illness ranks a place last until its month is over a year ago', async (t) => {
  const { api, forno, ada, ben } = await setUp(t);
  assert.deepEqual(await suggested(ben), ['Forno', 'Osteria']);
  await visit(ada, forno, ILL);
  assert.deepEqual(await suggested(ben), ['Osteria', 'Forno']);
  // The anniversary passes unseen, or it would give the day away.
  await api.passTime(334 * DAY_MS);
  assert.equal(api.clock.instant().slice(0, 10), '2031-03-31');
  assert.deepEqual(await suggested(ben), ['Osteria', 'Forno']);
  await api.passTime(DAY_MS);
  assert.deepEqual(await suggested(ben), ['Forno', 'Osteria']);
});

test('“Never again” takes a place out of that user’s suggestions alone', async (t) => {
  const { forno, osteria, ada, ben } = await setUp(t);
  await ada.put(`/places/${forno.id}/mark`, { mark: 'favourite' });
  await ada.put(`/places/${forno.id}/mark`, { mark: 'never_again' });
  assert.deepEqual(await ada.get('/me/place-marks'), { [forno.id]: 'never_again' });
  assert.deepEqual([await suggested(ada), await suggested(ben)], [['Osteria'], ['Forno', 'Osteria']]);
  await ada.delete(`/places/${forno.id}/mark`);
  assert.deepEqual(await suggested(ada), ['Forno', 'Osteria']);

  await ada.put(`/places/${osteria.id}/mark`, { mark: 'favourite' });
  const slot = { from: pointText(PANTHEON), date: '2030-06-01', time: '13:00' };
  assert.equal((await ada.get('/meal-suggestions', slot)).items[0].place.name, 'Osteria');
});

test('a report reaches a trip through its guide, and does not revise it', async (t) => {
  const { forno, ada, ben } = await setUp(t);
  const trip = await createTrip(ben);
  await addStop(ben, trip, 0, { placeId: forno.id, ...PANTHEON });
  const before = await ben.get(`/trips/${trip.id}`);
  await visit(ada, forno, ILL);
  assert.deepEqual(await ben.get(`/trips/${trip.id}`), before);
  assert.equal(before.places[forno.id].visits, undefined);
  assert.deepEqual((await ben.get(`/trips/${trip.id}/dining`)).visits, { [forno.id]: ONE_ILL });
  assert.deepEqual(await ben.get(`/trips/${trip.id}/visits`), { [forno.id]: ONE_ILL });
});

test('reports and marks stay with the venue as its listings come and go', async (t) => {
  const { api, ada, ben } = await setUp(t);
  const where = { name: 'Da Enzo', gfLevel: 'options', lat: 41.91, lng: 12.48 };
  const submitted = await addPlace(ben, where);
  await visit(ada, submitted, ILL);
  await ada.put(`/places/${submitted.id}/mark`, { mark: 'never_again' });

  const mapped = await addListing(api, { ...where, source: 'osm' });
  assert.deepEqual([await visitsAt(ben, mapped), await visitsAt(ben, submitted)], [ONE_ILL, ONE_ILL]);
  assert.equal((await ada.get('/me/place-marks'))[mapped.id], 'never_again');

  await ben.delete(`/places/${submitted.id}`);
  assert.deepEqual(await visitsAt(ben, mapped), ONE_ILL);

  const twin = await addPlace(ben, where);
  await visit(ada, twin, { ...ILL, comment: 'Again' });
  await ben.patch(`/places/${twin.id}`, { name: 'Somewhere else' });
  assert.deepEqual([await visitsAt(ben, mapped), await visitsAt(ben, twin)], [ONE_ILL, NO_VISITS]);

  await ben.patch(`/places/${twin.id}`, { name: where.name });
  await reportByStrangers(api, { targetType: 'place', targetId: mapped.id }, 3);
  assert.deepEqual(await visitsAt(ben, twin), ONE_ILL);
});

test('when two listings merge, an account’s later report is the one that counts', async (t) => {
  const { forno, ada, ben } = await setUp(t);
  const misspelt = await addPlace(ben, { name: 'Frono' });
  await visit(ada, forno, ILL);
  await visit(ada, misspelt, FINE);
  await ben.patch(`/places/${misspelt.id}`, { name: 'Forno' });
  assert.deepEqual(await visitsAt(ben, forno), { ...NO_VISITS, fine: 1, latestMonth: '2030-04' });
  await ada.delete(`/places/${forno.id}/visit-report`);
  assert.deepEqual(await visitsAt(ben, misspelt), NO_VISITS);
});

test('three accounts hide a report, and a suspension or a deletion takes it along', async (t) => {
  const { api, forno, ada, ben } = await setUp(t);
  const moderator = await addModerator(api);
  const target = targetOf(await visit(ada, forno, ILL));
  await reportByStrangers(api, target, 3);
  assert.deepEqual([await visitsAt(ben, forno), (await reportsAt(ben, forno)).items], [NO_VISITS, []]);
  await assertRefused(ada.raw.put(`/places/${forno.id}/visit-report`, FINE), { code: 'report_hidden' });
  const { id: caseId } = await decideFirstCase(moderator, 'restore');
  assert.deepEqual(await visitsAt(ben, forno), ONE_ILL);

  const suspension = await moderator.post('/moderation/suspensions', { caseId });
  assert.deepEqual(await visitsAt(ben, forno), NO_VISITS);
  await moderator.delete(`/moderation/suspensions/${suspension.id}`);
  assert.deepEqual(await visitsAt(ben, forno), ONE_ILL);

  await visit(ben, forno, FINE);
  await ben.delete('/me', { password: PASSWORD });
  assert.deepEqual(await visitsAt(moderator, forno), ONE_ILL);
});

test('nothing that others can fetch tells who reported, on which day, or what they marked', async (t) => {
  const { api, forno, ada } = await setUp(t);
  const companion = await api.user('Companion', { plus: true });
  const moderator = await addModerator(api);
  const { trip, shared } = await publishTrip(companion, { stop: { placeId: forno.id, ...PANTHEON } });
  await api.passTime(3 * DAY_MS);
  const writtenOn = api.clock.instant().slice(0, 10);
  const target = targetOf(await visit(ada, forno, ILL));
  await ada.put(`/places/${forno.id}/mark`, { mark: 'never_again' });
  await api.passTime(3 * DAY_MS);
  await report(companion, target);

  const near = pointText(PANTHEON);
  const paths = [
    ...[`/places/${forno.id}`, `/places/${forno.id}/visit-reports`, `/places?near=${near}`, `/search?q=Forno`],
    ...[`/trips/${trip.id}`, `/trips/${trip.id}/dining`, `/trips/${trip.id}/visits`, `/community/trips/${shared.id}`],
    ...['/me/visit-reports', '/me/place-marks', `/reports/mine?${new URLSearchParams(target)}`],
  ];
  const replies = [await moderator.raw.get('/moderation/cases')];
  for (const path of paths) replies.push(await companion.raw.get(path));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  const seen = JSON.stringify(replies.map(({ headers, body }) => [headers, body]));
  assert.match(seen, /Shared fryer/);
  for (const secret of [ada.id, ada.email, 'Zenobia', ILL.visitedOn, writtenOn, 'never_again', 'last-modified'])
    assert.ok(!seen.includes(secret), secret);

  // Hiding a contributor would show which places and trips are by the same person.
  assert.equal((await companion.get('/reports/mine', target)).canHideContributor, false);
  await assertRefused(companion.raw.post('/hidden-contributors', target), { status: 400 });
});

test('a place that is submitted for a report alerts nobody', async (t) => {
  const api = await startApi(t);
  const [ada, neighbour] = [await api.user(), await api.user('Neighbour', livingAt(PANTHEON, 5))];
  await addPlace(ada, { name: 'For a report', announce: false });
  await addPlace(ada, { name: 'Recommended' });
  assert.deepEqual(await alertTitles(api, neighbour), ['Recommended']);
});
