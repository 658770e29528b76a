import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phrase } from '../../domain/messages.js';
import { inEnglish } from '../src/http/errors.js';
import { wordingFor } from '../src/services/wording.js';
import { addStop, createTrip, startApi } from './support/api.js';

const inGerman = (api, path, { token }, options) =>
  fetch(api.url + path, { ...options, headers: { 'Accept-Language': 'de-AT,de', Authorization: `Bearer ${token}` } });

test('a refusal stays English, and names its sentence for the app', async (t) => {
  const api = await startApi(t);
  const body = JSON.stringify({ cityId: '1' });
  const refusal = await (await inGerman(api, '/api/wishlist', await api.user(), { method: 'POST', body })).json();
  assert.match(refusal.message, /^We do not know that city/);
  assert.deepEqual(refusal.data.fields, { cityId: refusal.message });
  assert.deepEqual(refusal.phrase, { key: 'unknownCity' });
  assert.equal(inEnglish(phrase('mostHidden', { max: 2000 })), 'You can hide at most 2,000 contributors.');
});

test('country names and a link’s preview follow Accept-Language', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const { data } = await (await inGerman(api, '/api/cities?q=rome&limit=1', owner)).json();
  assert.equal(data.items[0].country, 'Italien');

  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { title: 'Pantheon' });
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  const german = await wordingFor('de');
  assert.ok(
    (await (await inGerman(api, `/community/${id}`, owner)).text()).includes(german.t('outside.preview.noSummary')),
  );
});

test('dates, times and numbers are written as the language and clock have them', async () => {
  const german = await wordingFor('de');
  assert.equal(german.dateRangeText({ startDate: '2030-06-01', endDate: '2030-06-03' }), '1.–3. Juni 2030');
  assert.match(german.distanceText(1500), /^1,5/);
  const { clockText } = await wordingFor('en', { hour12: true });
  assert.deepEqual(['00:05', '13:30', null].map(clockText), ['12:05\u00a0AM', '1:30\u00a0PM', null]);
});

test('a straight leg is in kilometres, unless that would read as nothing', async () => {
  const { legText } = await wordingFor('en');
  const distances = [40, 600].map((straightLineM) => legText({ straightLineM }).split(' in ')[0]);
  assert.deepEqual(distances, ['40 m', '0.6 km']);
});
