import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { pointText } from '../../domain/geo/points.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { importListings } from '../src/services/places/import/importListings.js';
import { startApi } from './support/api.js';
import { admin, alongRoad, villageExtract } from './support/regions.js';

const GLUTEN = 'diet:gluten_free';
const ASSOCIATION = { sourceName: 'Coeliac Society', level: 'options' };

function fileOf(api, content) {
  const file = path.join(api.env.DATA_DIR, randomUUID());
  writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return file;
}

const load = (api, content, options = {}) => importListings(api.server, fileOf(api, content), options);

const node = (id, tags) => ({ type: 'node', id, lat: alongRoad(id).lat, lon: alongRoad(id).lng, tags });
const cafe = (id, name, level, tags) => node(id, { amenity: 'cafe', name, [GLUTEN]: level, ...tags });
const overpass = (date, ...elements) => ({ osm3s: { timestamp_osm_base: `${date}T10:00:00Z` }, elements });

const placesOf = async (api) => (await (await api.user()).get('/places', { near: pointText(alongRoad(0)) })).items;
const levelsOf = async (api) => Object.fromEntries((await placesOf(api)).map(({ name, gfLevel }) => [name, gfLevel]));
const alertCount = async (api) =>
  (await api.db.selectFrom('jobs').select('id').where('kind', '=', 'place-added').execute()).length;

test('an Overpass result gives its open, named venues, and names what it cannot use', async (t) => {
  const api = await startApi(t);
  const shut = { name: 'Shut', [GLUTEN]: 'only' };
  const way = (id, name, fields) => ({ type: 'way', id, tags: { shop: 'bakery', name, [GLUTEN]: 'yes' }, ...fields });
  const report = await load(
    api,
    overpass(
      '2030-01-01',
      cafe(1, 'Linde', 'only', { 'addr:street': 'Hauptstraße', 'addr:housenumber': '4', 'addr:city': 'Dorf' }),
      cafe(2, 'Krone', 'no'),
      cafe(3, 'Adler', 'on_demand'),
      node(4, { ...shut, shop: 'vacant' }),
      node(5, { ...shut, amenity: 'cafe', disused: 'yes' }),
      node(6, { ...shut, 'disused:amenity': 'cafe', building: 'yes' }),
      cafe(7, 'Was a bank', 'limited', { 'disused:amenity': 'bank' }),
      way(8, 'Bäckerei', { center: node(8) }),
      way(9, 'Nowhere'),
    ),
  );
  assert.deepEqual(await levelsOf(api), { Linde: 'dedicated', 'Was a bank': 'options', Bäckerei: 'options' });
  const [{ address, sourceDate, category }] = await placesOf(api);
  assert.deepEqual([address, sourceDate, category], ['Hauptstraße 4, Dorf', '2030-01-01', 'cafe']);
  assert.deepEqual([report.leftOut, report.skipped.map(({ label }) => label)], [4, ['node/3 Adler', 'way/9 Nowhere']]);
});

test('a listing brings its kind of food, other diets, chain and Latin name, and a later import corrects them', async (t) => {
  const api = await startApi(t);
  const foodOf = async () =>
    (await placesOf(api)).map(({ cuisine, diets, brand, latinName }) => ({ cuisine, diets, brand, latinName }));
  const nothing = { cuisine: [], diets: {}, brand: null, latinName: null };
  const tags = { cuisine: 'Ramen; ice cream,ramen', brand: 'ソラノイロ', 'name:en': '空', 'name:ja-Latn': 'Soranoiro' };
  const diets = { 'diet:vegan': 'only', 'diet:lactose_free': 'limited', 'diet:halal': 'no', 'diet:odd': 'yes' };
  const others = [
    cafe(2, 'Café Žižkov', 'yes', { 'name:en': 'Zizkov' }),
    cafe(3, '米 Kome', 'yes', { int_name: 'kome' }),
  ];
  await load(api, overpass('2030-01-01', cafe(1, 'ソラノイロ', 'yes', { ...tags, ...diets }), ...others));
  assert.deepEqual(await foodOf(), [
    {
      cuisine: ['ramen', 'ice_cream'],
      diets: { lactose_free: 'yes', vegan: 'only' },
      brand: 'ソラノイロ',
      latinName: 'Soranoiro',
    },
    nothing,
    nothing,
  ]);
  await load(api, overpass('2030-02-01', cafe(1, 'ソラノイロ', 'yes')));
  assert.deepEqual(await foodOf(), [nothing, nothing, nothing]);
});

test('a later import updates, withdraws only on evidence, and alone sends alerts; an older one changes nothing', async (t) => {
  const api = await startApi(t);
  const first = overpass(
    '2030-01-01',
    ...['Linde', 'Krone', 'Adler', 'Rose'].map((name, i) => cafe(i + 1, name, 'only')),
  );
  await load(api, first);
  assert.equal(await alertCount(api), 0);

  const changed = [cafe(1, 'Linde', 'yes'), cafe(2, 'Krone', undefined), cafe(3, 'Adler', 'only', { disused: 'yes' })];
  const later = overpass('2030-02-01', ...changed, cafe(5, 'Post', 'yes'));
  const { added, updated, withdrawn } = await load(api, later);
  assert.deepEqual([added, updated, withdrawn], [1, 1, 2]);
  await load(api, later);
  await load(api, first);
  assert.deepEqual(await levelsOf(api), {
    Linde: 'options',
    Krone: 'unknown',
    Adler: 'unknown',
    Rose: 'dedicated',
    Post: 'options',
  });
  assert.equal(await alertCount(api), 1);
});

test('GeoJSON and an extract name the same objects as Overpass does', async (t) => {
  const api = await startApi(t);
  const { lat, lng } = alongRoad(1);
  const ring = [
    [lng - 0.001, lat - 0.001],
    [lng + 0.001, lat + 0.001],
    [lng - 0.001, lat + 0.001],
  ];
  const properties = { amenity: 'cafe', name: 'Linde', [GLUTEN]: 'only' };
  const geoJson = { features: [{ id: 'n101', properties, geometry: { type: 'Polygon', coordinates: [ring] } }] };
  await assert.rejects(load(api, geoJson), /Give --date/);
  await load(api, geoJson, { date: '2030-01-01' });
  assert.deepEqual(
    (await placesOf(api)).map((place) => [place.osmId, place.lat.toFixed(5)]),
    [['node/101', lat.toFixed(5)]],
  );

  const venues = [
    { id: 101, step: 1, name: 'Linde' },
    { id: 102, step: 2, name: 'Krone', [GLUTEN]: 'yes' },
  ];
  await importListings(api.server, villageExtract(api, '2030-02-01', venues), {});
  assert.deepEqual(await levelsOf(api), { Linde: 'unknown', Krone: 'options' });
});

test('an extract with streets but no venues withdraws nothing', async (t) => {
  const api = await startApi(t);
  await load(api, overpass('2030-01-01', { ...cafe(5, 'Linde', 'only'), id: 101 }));
  const { listings } = await addRegion(api.server, { name: 'streets', source: villageExtract(api, '2030-02-01') });
  assert.deepEqual([listings.withdrawn, await levelsOf(api)], [0, { Linde: 'dedicated' }]);
});

test('an association’s list reads the same however a spreadsheet saved it', async (t) => {
  const api = await startApi(t);
  const semicolons =
    'Lista de establecimientos\r\n\r\nNombre;Dirección;Latitud;Longitud\r\nCafé Señor;"Calle Baños; 5";48,5;10,51\r\n;;;\r\n';
  for (const content of [
    'name,address,lat,lng\nCafé Señor,Calle Baños; 5,48.5,10.51\n',
    Buffer.from(semicolons, 'latin1'),
    Buffer.from(`\ufeff${semicolons}`, 'utf16le'),
    'LON\tLAT\t Name \tAddress\n10.51\t48.5\tCafé  Señor \tCalle Baños; 5',
  ]) {
    assert.deepEqual((await load(api, content, ASSOCIATION)).skipped, []);
    assert.deepEqual(
      (await placesOf(api)).map(({ name, address, lat, lng, gfSources }) => [
        name,
        address,
        lat,
        lng,
        gfSources.map(({ sourceName }) => sourceName),
      ]),
      [['Café Señor', 'Calle Baños; 5', 48.5, 10.51, ['Coeliac Society']]],
    );
  }
});

test('a list is placed by its addresses, and a second run moves, withdraws and names what is missing', async (t) => {
  const api = await startApi(t);
  const door = (id, step, number) => ({ id, step, 'addr:street': 'Hauptstraße', 'addr:housenumber': number });
  const source = villageExtract(api, '2030-01-01', [
    door(101, 1, '1'),
    door(102, 2, '2'),
    door(103, 3, '3'),
    door(104, 4, '4'),
  ]);
  await addRegion(api.server, { name: 'village', source });
  const options = { ...ASSOCIATION, near: alongRoad(0) };

  const rows = [
    'Linde,Hauptstraße 1,',
    'Krone,Hauptstraße 2,dedicated',
    'Rose,Hauptstraße 3,',
    'Adler,Hauptstraße,',
    'Post,Hauptstraße 99,',
    'Ochse,Hauptstraße 4,maybe',
  ];
  const { skipped } = await load(api, ['Name,Address,Level', ...rows].join('\n'), options);
  assert.deepEqual(await levelsOf(api), { Linde: 'options', Krone: 'dedicated', Rose: 'options' });
  assert.deepEqual(skipped.map(({ label }) => label).sort(), ['Row 5 Adler', 'Row 6 Post', 'Row 7 Ochse']);
  const [linde] = await placesOf(api);

  const { absent } = await load(api, 'Name,Address,Level\nLinde,Hauptstraße 4,\nKrone,Hauptstraße 2,no', options);
  assert.deepEqual([await levelsOf(api), absent], [{ Krone: 'unknown', Rose: 'options', Linde: 'options' }, ['Rose']]);
  const moved = (await placesOf(api)).at(-1);
  assert.deepEqual([moved.id, moved.lng.toFixed(2)], [linde.id, '10.54']);
});

test('a file that cannot be used is refused with its cause, and nothing is stored', async (t) => {
  const api = await startApi(t);
  const list = 'name,lat,lng\nLinde,48.5,10.5';
  for (const [content, options, cause] of [
    ['', {}, /empty/],
    ['<?xml version="1.0"?><osm/>', {}, /\[out:json\]/],
    ['{"elements":[', {}, /cut short/],
    [{ elements: [], remark: 'runtime error: Query timed out' }, {}, /timed out/],
    [overpass('2030-01-01', cafe(1, 'Linde')), {}, /Nothing in the file has the tag/],
    ['Linde,48.5,10.5', ASSOCIATION, /no row of headings/],
    [`${list}\n"Krone,48.5,10.5`, ASSOCIATION, /Row 3 has a quotation mark/],
    [list, { level: 'options' }, /--source/],
    [list, { sourceName: 'Society' }, /--level/],
  ])
    await assert.rejects(load(api, content, options), cause);
  assert.deepEqual(await placesOf(api), []);
});

test('the command loads a list from an address, and prints the rows that it could not place', async (t) => {
  const api = await startApi(t);
  const list = 'name,lat,lng\nLinde,48.5,10.5\nKrone,148.5,10.5';
  const host = createServer((request, response) =>
    response.writeHead(request.url === '/list.csv' ? 200 : 404).end(list),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close());

  const url = `http://127.0.0.1:${host.address().port}/list.csv`;
  const { failed, output } = await admin(api, 'places', 'import', url, '--source', 'Society', '--level', 'gf_menu');
  assert.match(output, /1 added.*1 could not be placed:\s+Row 3 Krone: "148.5"/s);
  assert.deepEqual([failed, await levelsOf(api)], [false, { Linde: 'gf_menu' }]);
});
