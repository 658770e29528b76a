import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCities } from '../src/services/search/gazetteer.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';
import { feedTitles, publishTrip } from './support/community.js';

const [FLORENCE, VENICE] = ['florence italy', 'venice italy'].map((name) => searchCities(name, 1)[0].id);

async function publishTour(owner, title, cityIds) {
  const trip = await createTrip(owner, { title });
  await addStop(owner, trip, 0);
  for (const [d, cityId] of cityIds.entries()) if (cityId) await owner.patch(`/days/${trip.days[d].id}`, { cityId });
  return { trip, shared: await owner.post(`/trips/${trip.id}/publish`) };
}

test('a published trip shows its route, is found by each city, and is copied with them', async (t) => {
  const api = await startApi(t);
  const [owner, reader] = [await api.user('Owner', { plus: true }), await api.user()];
  const { trip, shared } = await publishTour(owner, 'Tour', [null, FLORENCE, VENICE]);
  // Any write to the trip checks the snapshot again, which must keep the cities.
  await owner.patch(`/days/${trip.days[1].id}`, { note: 'Private' });
  assert.equal((await owner.get(`/trips/${trip.id}`)).hasUnpublishedChanges, false);
  assert.equal((await owner.get(`/trips/${trip.id}/publish`)).hasUnpublishedChanges, false);

  assert.deepEqual((await reader.get('/community/trips')).items[0].route, ['Rome', 'Florence', 'Venice']);
  for (const query of [
    { q: 'venice' },
    { q: 'Firenze' },
    { q: 'rome tuscany' },
    { cityId: ROME.cityId },
    { cityId: VENICE },
  ])
    assert.deepEqual(await feedTitles(reader, query), ['Tour'], JSON.stringify(query));
  assert.deepEqual(await feedTitles(reader, { q: `@${VENICE}` }), []);
  const copy = await reader.post(`/community/trips/${shared.id}/copy`, { startDate: '2031-01-01' });
  assert.deepEqual(
    copy.days.map((day) => day.cityId),
    [null, FLORENCE, VENICE],
  );

  await owner.patch(`/days/${trip.days[2].id}`, { cityId: null });
  assert.equal((await owner.get(`/trips/${trip.id}`)).hasUnpublishedChanges, true);
  await owner.post(`/trips/${trip.id}/publish`);
  assert.deepEqual(await feedTitles(reader, { cityId: VENICE }), []);
});

test('the city filter pages through trips to a city and trips through it as one list', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const titles = ['A', 'B', 'C', 'D', 'E'];
  for (const [i, title] of titles.entries()) {
    if (i % 2) await publishTrip(owner, { title, cityId: FLORENCE, destinationCity: 'Florence' });
    else await publishTour(owner, title, [FLORENCE, ROME.cityId, FLORENCE]);
    api.clock.advance(1000);
  }
  await publishTrip(owner, { title: 'Only Rome' });

  for (const order of [{ sort: 'newest' }, { sort: 'copied' }, { sort: 'nearest', near: '43,11' }]) {
    const seen = [];
    let cursor;
    do {
      const page = await api.anonymous.get('/community/trips', { ...order, cityId: FLORENCE, limit: 2, cursor });
      seen.push(...page.items.map((card) => card.title));
      cursor = page.next;
    } while (cursor);
    assert.deepEqual(seen, titles.toReversed(), order.sort);
  }
});
