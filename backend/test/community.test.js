import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addStop, createTrip, ROME, startApi } from './support/api.js';
import { addPlace, feedTitles, publishTrip } from './support/community.js';

const HELSINKI = { cityId: '658225', destinationCity: 'Helsinki' };
const SYDNEY = { cityId: '2147714', destinationCity: 'Sydney' };

async function setUp(t) {
  const api = await startApi(t);
  return { api, owner: await api.user('Anna', { plus: true }), reader: await api.user('Ben') };
}

const copyPath = (shared) => `/community/trips/${shared.id}/copy`;

async function setUpFeed(t) {
  const { api, owner, reader } = await setUp(t);
  const shared = {};
  for (const fields of [
    { title: 'Pizza', choices: { tags: ['family', 'budget'] } },
    { title: 'Sauna', ...HELSINKI, endDate: '2030-06-07', stop: { title: 'Café Tromsø' } },
    { title: 'Surf', ...SYDNEY, endDate: '2030-06-12', choices: { tags: ['family'], summary: 'Pizza by the sea' } },
    { title: 'Nowhere', cityId: null, destinationCity: 'Somewhere', stop: { lat: null, lng: null } },
    { title: 'Gelato' },
  ]) {
    api.clock.advance(1000);
    shared[fields.title] = (await publishTrip(owner, fields)).shared;
  }
  await reader.post(copyPath(shared.Sauna), { startDate: '2031-01-01' });
  return { api, owner, reader };
}

test('the feed searches and filters', async (t) => {
  const { reader } = await setUpFeed(t);
  for (const [query, titles] of [
    [{ q: 'piz' }, ['Surf', 'Pizza']],
    [{ q: 'pizza ITALY' }, ['Pizza']],
    [{ q: 'cafe tromso' }, ['Sauna']],
    [{ q: 'izza' }, []],
    [{ q: 'Gluten-free trip to Rome' }, ['Gelato', 'Pizza']],
    [{ q: 'Roma' }, ['Gelato', 'Pizza']],
    [{ q: '12 days with pizza' }, ['Surf']],
    [{ q: 'sauna', tag: '', cursor: '', minDays: '' }, ['Sauna']],
    [{ q: 'helsinki june' }, ['Sauna']],
    [{ q: 'helsinki july' }, []],
    [{ q: '%' }, []],
    [{ cityId: ROME.cityId }, ['Gelato', 'Pizza']],
    [{ tag: 'family' }, ['Surf', 'Pizza']],
    [{ minDays: 4, maxDays: 7 }, ['Sauna']],
    [{ tag: 'family', minDays: 8, q: 'sea' }, ['Surf']],
    [{ q: 'pizza', sort: 'nearest', near: '60,25' }, ['Pizza', 'Surf']],
  ])
    assert.deepEqual(await feedTitles(reader, query), titles, JSON.stringify(query));
});

test('trips are found by the short names of their city and country', async (t) => {
  const { owner, reader } = await setUp(t);
  await publishTrip(owner, { title: 'Bagels', cityId: '5128581', destinationCity: 'New York City' });
  await publishTrip(owner, { title: 'Scones', cityId: '2643743', destinationCity: 'London' });
  await publishTrip(owner, { title: 'Ukulele lessons' });
  for (const [q, title] of Object.entries({ nyc: 'Bagels', 'USA june': 'Bagels', UK: 'Scones', 'U.K.': 'Scones' }))
    assert.deepEqual(await feedTitles(reader, { q }), [title], q);
});

test('each sort gives every trip once, whatever the page size', async (t) => {
  const { reader } = await setUpFeed(t);
  for (const [query, expected] of [
    [{ sort: 'newest' }, ['Gelato', 'Nowhere', 'Surf', 'Sauna', 'Pizza']],
    [{ sort: 'copied' }, ['Sauna', 'Gelato', 'Nowhere', 'Surf', 'Pizza']],
    [{ sort: 'nearest', near: '60.2,24.9' }, ['Sauna', 'Gelato', 'Pizza', 'Surf', 'Nowhere']],
    [{ sort: 'nearest', near: '-20,-179' }, ['Surf', 'Sauna', 'Gelato', 'Pizza', 'Nowhere']],
  ]) {
    for (const limit of [1, 2, 20]) {
      const titles = [];
      let cursor;
      do {
        const page = await reader.get('/community/trips', { ...query, limit, cursor });
        titles.push(...page.items.map((card) => card.title));
        cursor = page.next;
      } while (cursor);
      assert.deepEqual(titles, expected, JSON.stringify({ ...query, limit }));
    }
  }
});

test('bad feed queries and ids are refused', async (t) => {
  const { reader } = await setUp(t);
  for (const query of [{ sort: 'best' }, { sort: 'nearest' }, { tag: 'x' }, { minDays: 0 }, { cursor: 'nope' }])
    assert.equal((await reader.raw.get('/community/trips', query)).status, 400, JSON.stringify(query));
  assert.equal((await reader.raw.get('/community/trips/nope')).status, 404);
});

test('a muted contributor’s trips are gone for that user only', async (t) => {
  const { api, owner, reader } = await setUp(t);
  const { shared } = await publishTrip(owner);
  const mute = { userId: reader.id, contributorId: owner.id, createdAt: api.clock.instant() };
  await api.db.insertInto('mutedContributors').values(mute).execute();
  assert.deepEqual(await feedTitles(reader), []);
  assert.equal((await reader.raw.get(`/community/trips/${shared.id}`)).status, 404);
  assert.equal((await feedTitles(api.anonymous)).length, 1);
});

test('gluten levels are today’s, on the card and in the view', async (t) => {
  const { api, owner, reader } = await setUp(t);
  const place = await addPlace(api, { source: 'osm' });
  const { shared } = await publishTrip(owner, { stop: { placeId: place.id } });
  async function claimsAfter(changes) {
    await api.db.updateTable('places').set(changes).where('id', '=', place.id).execute();
    const view = await reader.get(`/community/trips/${shared.id}`);
    return [view.places[place.id].gfLevel, (await reader.get('/community/trips')).items[0].dedicatedCount];
  }
  assert.deepEqual(await claimsAfter({ gfLevel: 'dedicated' }), ['dedicated', 1]);
  assert.deepEqual(await claimsAfter({ gfLevel: 'options' }), ['options', 0]);
  assert.deepEqual(await claimsAfter({ gfLevel: 'dedicated', hidden: true }), ['unknown', 0]);

  await api.db.deleteFrom('places').where('id', '=', place.id).execute();
  const copy = await reader.post(copyPath(shared), { startDate: '2031-01-01' });
  assert.deepEqual([copy.stops[0].title, copy.stops[0].placeId], ['Trattoria', null]);
});

test('stops only on days 1 and 10 both show once published', async (t) => {
  const { owner, reader } = await setUp(t);
  const trip = await createTrip(owner, { endDate: '2030-06-10' });
  for (const day of [0, 9]) await addStop(owner, trip, day);
  const { id } = await owner.post(`/trips/${trip.id}/publish`);
  const view = await reader.get(`/community/trips/${id}`);
  assert.deepEqual([view.days.length, ...view.stops.map((stop) => stop.dayId)], [10, 'day-1', 'day-10']);
});

test('a double-tapped copy makes one private trip, unvisited and with the public day note', async (t) => {
  const { owner, reader } = await setUp(t);
  const { trip } = await publishTrip(owner, { stop: { visited: true } });
  await owner.patch(`/days/${trip.days[0].id}`, { note: 'Book ahead', notePrivate: false });
  const shared = await owner.post(`/trips/${trip.id}/publish`);

  const request = { id: randomUUID(), startDate: '2031-12-31' };
  const [copy, twin] = await Promise.all([1, 2].map(() => reader.post(copyPath(shared), request)));
  assert.deepEqual(twin, copy);
  assert.equal((await reader.get('/trips')).items.length, 1);
  assert.deepEqual([copy.status, copy.endDate, copy.days[0].note], ['private', '2032-01-02', 'Book ahead']);
  assert.deepEqual(
    copy.stops.map((stop) => stop.visited),
    [false],
  );
});

test('the copy count is of other accounts, and survives unpublishing', async (t) => {
  const { api, owner, reader } = await setUp(t);
  const { trip, shared } = await publishTrip(owner);
  for (const copier of [reader, reader, owner, await api.user()])
    await copier.post(copyPath(shared), { startDate: '2031-01-01' });
  await owner.delete(`/trips/${trip.id}/publish`);
  assert.equal((await owner.get(`/trips/${trip.id}/publish`)).copyCount, 2);
});

test('a copy needs an account, a start date that fits, and a free id', async (t) => {
  const { api, owner, reader } = await setUp(t);
  const { trip, shared } = await publishTrip(owner);
  assert.equal((await api.anonymous.raw.post(copyPath(shared), { startDate: '2031-01-01' })).status, 401);
  for (const startDate of [undefined, '2031-02-30', '2199-12-31'])
    assert.equal((await reader.raw.post(copyPath(shared), { startDate })).status, 400);
  assert.equal((await reader.raw.post(copyPath(shared), { id: trip.id, startDate: '2031-01-01' })).status, 409);
});

test('the public page has link-preview tags, and markup in them stays text', async (t) => {
  const { api, owner } = await setUp(t);
  const title = `</title><script>x()</script> "$&" Mo's`;
  const { shared } = await publishTrip(owner, { title, choices: { summary: '"><img src=x>' } });
  assert.equal(shared.url, `${api.url}/community/${shared.id}`);
  const reply = await fetch(shared.url);
  const html = await reply.text();
  const tag = (name) =>
    new RegExp(`<meta property="og:${name}" content="([^"<>]*)">`)
      .exec(html)[1]
      .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

  assert.match(reply.headers.get('content-type'), /^text\/html/);
  assert.equal(tag('title'), title);
  assert.equal(tag('description'), '3 days in Rome, 1 stop. "><img src=x>');
  assert.equal(html.match(/<\/title>/g).length, 1);
  assert.doesNotMatch(html, /<script>x|<img src=x/);
});
