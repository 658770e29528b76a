// Finding places with no region installed: sights, airports, islands and pasted links.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { distanceM, pointText } from '../../domain/geo/points.js';
import { reachKmFrom } from '../../domain/places/explore.js';
import { destinationOf } from '../../domain/trips/dayCity.js';
import { readAreas } from '../../scripts/sightLists.js';
import { up as indexTails } from '../src/migrations/96-place-word-tails.js';
import { insertPlaces } from '../src/models/places.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { citiesAround, findCity } from '../src/services/search/gazetteer.js';
import { findPlusCode } from '../src/services/search/pasted.js';
import { startApi } from './support/api.js';
import { alongRoad, villageExtract } from './support/regions.js';

const ROME = { lat: 41.8919, lng: 12.5113 };
const KYOTO = { lat: 35.0211, lng: 135.7538 };
const COLOSSEUM = { lat: 41.8902, lng: 12.4922 };

const search = async (user, q, near) => (await user.get('/search', { q, near: near && pointText(near) })).items;

const placeOf = (api, fields) => ({
  id: randomUUID(),
  type: 'restaurant',
  gfLevel: 'options',
  source: 'osm',
  sourceDate: '2030-05-01',
  hidden: false,
  createdAt: api.clock.instant(),
  ...fields,
});

test('finding places with nothing set up', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  const user = await api.user();
  async function expectFirst(near, expected) {
    for (const [text, name] of Object.entries(expected)) {
      const [first = {}] = await search(user, text, near);
      assert.match(`${first.kind} ${first.name}`, new RegExp(`^poi .*(${name})`), text);
    }
  }

  await t.test('sights, stations, districts and airports are found by any of their names', async () => {
    await expectFirst(ROME, {
      Colosseum: 'Colosseum',
      'the colosseo': 'Colosseum',
      coloseum: 'Colosseum',
      'rome pantheon': 'Pantheon',
      'Vatican Museums': 'Vatican Museums',
      'musei vatic ani': 'Vatican Museums',
      Trastevere: 'Trastevere',
      'Roma Termini': 'Termini',
      FCO: 'Fiumicino',
      'fiumicino airport': 'Fiumicino',
      'Texas State Capitol': 'Texas State Capitol',
    });
    await expectFirst(KYOTO, {
      'Kinkaku-ji': 'Kinkaku-ji',
      'kinkakuji temple': 'Kinkaku-ji',
      金閣寺: 'Kinkaku-ji',
      稲荷: 'Fushimi Inari',
      Gion: 'Gion',
      'Kyoto airport': 'Osaka|Kansai',
      kix: 'Kansai',
      'Kansai airport': 'Kansai',
    });
  });

  await t.test('a far namesake comes after what is near, and a partial match from abroad not at all', async () => {
    await insertPlaces(api.db, [placeOf(api, { name: 'Roma', lat: 36.04, lng: 14.24 })]);
    await insertPlaces(api.db, [placeOf(api, { name: 'Colosseum Bakery and Tea Room', ...KYOTO })]);
    const far = (await search(user, 'Roma Termini', ROME)).filter((item) => distanceM(item, ROME) > 100_000);
    assert.deepEqual(far, []);
    assert.deepEqual(await search(user, 'pizza', KYOTO), []);
    const [first, second] = await search(user, 'Colosseum', KYOTO);
    assert.deepEqual([first.name, second.name], ['Colosseum Bakery and Tea Room', 'Colosseum']);
  });

  await t.test('sights come best known first, each with the listed places within a kilometre', async () => {
    const sightsNear = async (near) => (await user.get('/sights', { near: pointText(near), radiusKm: 10 })).items;
    const [top, ...rest] = await sightsNear(ROME);
    assert.deepEqual([top.name, top.localName, top.visitMin > 0], ['Colosseum', 'Colosseo', true]);
    assert.ok(rest.length >= 20 && rest.every((sight) => distanceM(sight, ROME) <= 10_000));

    const north = (metres) => ({ lat: top.lat + metres / 111_195, lng: top.lng });
    await insertPlaces(api.db, [
      placeOf(api, { name: 'Counted', ...north(990) }),
      placeOf(api, { name: 'Too far', ...north(1010) }),
      placeOf(api, { name: 'Hidden', ...north(200), hidden: true }),
      placeOf(api, { name: 'No claim', ...north(400), gfLevel: 'unknown' }),
    ]);
    assert.equal((await sightsNear(ROME))[0].listedNearby, top.listedNearby + 1);
    assert.deepEqual(await sightsNear({ lat: 0, lng: 0 }), []);
    assert.equal((await user.raw.get('/sights')).status, 400);
  });

  await t.test('a pasted link, plus code or position gives its point, and a link its name', async () => {
    const link = `https://www.google.com/maps/place/Colosseum/@41.8955,12.4823,15z/data=!8m2!3d41.8902102!4d12.4922309?g=${'x'.repeat(900)}`;
    const [pasted] = await search(user, `Meet us here: ${link} at ten`, KYOTO);
    assert.deepEqual(
      [pasted.name, pasted.lat, pasted.lng, pasted.type, pasted.link],
      ['Colosseum', 41.8902102, 12.4922309, 'activity', link],
    );
    for (const text of [
      '8FHJVFRR+3V',
      'VFRR+3V Rome, Italy',
      'VFRR+3V, 00184 Roma RM, Italia',
      '41 53 24.8 N 12 29 32.0 E',
    ])
      assert.ok(distanceM((await search(user, text, KYOTO))[0], COLOSSEUM) < 15, text);
    assert.equal((await user.raw.get('/search', { q: 'x'.repeat(2001) })).status, 400);
  });

  await t.test('the words beside a short link are searched, and the link alone finds nothing', async () => {
    const link = 'https://maps.app.goo.gl/AbC123';
    const shared = {
      'Mama Eat\nVia di San Cosimato, 7/9, 00153 Roma RM, Italy': /^Mama! Eat$/,
      'Colosseum Piazza del Colosseo, 1, 00184 Roma RM, Italy': /^Colosseum$/,
    };
    for (const [words, name] of Object.entries(shared)) {
      const [first] = await search(user, `${words}\n${link}`, ROME);
      assert.match(first.name, name);
      assert.equal(first.link, link);
    }
    assert.deepEqual(await search(user, link, ROME), []);
  });

  await t.test('an address beside the Vatican is in Italy', async () => {
    const texts = ['Mama Eat, Via di San Cosimato, 7/9, 00153 Roma RM, Italy'];
    const [found] = (await user.post('/geocode', { texts, near: ROME })).items;
    assert.match(found.place.name, /^Mama! Eat$/);
  });

  await t.test('an area with no data is told from one that has some', async () => {
    const hasData = async (near) => (await user.get('/listing-coverage', { near: pointText(near) })).hasData;
    assert.deepEqual([await hasData(ROME), await hasData({ lat: -8.5, lng: 179.2 })], [true, false]);
  });

  await t.test('an island or region is a destination, with its zone and its extent', async () => {
    const zones = {
      Bali: 'Asia/Makassar',
      Crete: 'Europe/Athens',
      Sicily: 'Europe/Rome',
      Tuscany: 'Europe/Rome',
      Mallorca: 'Europe/Madrid',
      'Amalfi Coast': 'Europe/Rome',
    };
    for (const [name, timeZone] of Object.entries(zones)) {
      const [first] = (await user.get('/cities', { q: name })).items;
      assert.deepEqual([first.name, first.timeZone, first.radiusKm > 0], [name, timeZone, true]);
    }
    const dates = { startDate: '2030-06-01', endDate: '2030-06-02' };
    const trip = await user.post('/trips', { title: 'Hills', destinationCity: 'Toscana', ...dates });
    assert.equal(trip.cityId, '9000000070');
    const { items } = await user.get('/places/suggestions', {
      near: pointText(trip),
      radiusKm: reachKmFrom(trip, destinationOf(trip)),
    });
    assert.ok(items.some((place) => distanceM(place, trip) > 30_000));
  });
});

test('every island and region has its own id, and lies among its country’s towns', () => {
  const areas = readAreas();
  assert.equal(new Set(areas.map(({ id }) => id)).size, areas.length);
  const isAstray = (area) => {
    const towns = citiesAround(area, 40_000);
    return towns.length > 0 && !towns.some(({ countryCode }) => countryCode === findCity(area.id).countryCode);
  };
  assert.deepEqual(areas.filter(isAstray), []);
});

test('a word from the middle of a Japanese name finds it, also for a place stored earlier', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const source = villageExtract(api, '2024-01-01', [{ id: 101, step: 1, name: '米粉パン工房ひだまり本店' }]);
  await addRegion(api.server, { name: 'village', source });
  await insertPlaces(api.db, [placeOf(api, { name: '京都グルテンフリー食堂', ...alongRoad(9) })]);
  const firstName = async (text) => (await search(user, text, alongRoad(2)))[0]?.name;
  for (const text of ['ひだまり', 'パン 本店']) assert.equal(await firstName(text), '米粉パン工房ひだまり本店');
  assert.equal(await firstName('グルテン'), '京都グルテンフリー食堂');

  await api.db.deleteFrom('placeWords').where('word', 'not like', '京都%').execute();
  assert.equal(await firstName('グルテン'), undefined);
  await indexTails(api.db);
  assert.equal(await firstName('グルテン'), '京都グルテンフリー食堂');
});

test('a short plus code needs a place nearby, and a full one does not', () => {
  const rome = { lat: 41.9, lng: 12.48 };
  for (const [text, near] of [['8FHJVFRR+3V'], ['8fhjvfrr+3vx'], ['VFRR+3V Rome', rome], ['VFRR+3VX', rome]])
    assert.ok(distanceM(findPlusCode(text).pointNear(near), COLOSSEUM) < 15, text);
  assert.equal(findPlusCode('VFRR+3V').pointNear(undefined), undefined);
  assert.equal(findPlusCode('Call 2345+6789012345'), undefined);
});
