import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { addStop, createTrip, startApi } from './support/api.js';
import { addPlace } from './support/community.js';
import { readFileRows, readTextRows, sendList } from './support/lists.js';
import { assertRefused } from './support/places.js';
import { admin, alongHighway, provinceExtract, SALZBURG } from './support/regions.js';

const FLORENCE = '3176959';

const only = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));
const essentials = (rows) => only(rows, 'title', 'lat', 'lng', 'address', 'note', 'link');

const zip = (files) => zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
const kml = (body) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const feature = (coordinates, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});

/** A workbook with a sheet for each table. */
function xlsx(...tables) {
  const cell = (row) => (value, column) => {
    const at = `r="${'ABCDEFG'[column]}${row + 1}"`;
    return typeof value === 'number'
      ? `<c ${at}><v>${value}</v></c>`
      : `<c ${at} t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
  };
  const sheet = (rows) =>
    `<worksheet><sheetData>${rows.map((cells, i) => `<row r="${i + 1}">${cells.map(cell(i)).join('')}</row>`).join('')}</sheetData></worksheet>`;
  const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) => tables.map((_, i) => write(i + 1)).join('');
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(tables.map((rows, i) => [`xl/worksheets/sheet${i + 1}.xml`, sheet(rows)])),
  });
}

async function planner(t, options) {
  const api = await startApi(t, { env: { RATE_LIMITS: 'off' }, ...options });
  const user = await api.user();
  const trip = await createTrip(user);
  const read = (name, content) => readFileRows(user, trip, name, content);
  return { api, user, trip, read, paste: (...lines) => readTextRows(user, trip, lines.join('\n')) };
}

const HEADINGS = ['Name', 'Latitude', 'Longitude', 'Address', 'Note', 'URL'];
const PLACES = [
  ['Café Müller & Söhne', 48.137, -11.575, 'Große Straße 1, München', 'Crêpes; très bon', 'https://example.com/a'],
  ['Tante Zoé', null, null, 'Rue Haute 2', null, null],
];
const TABLE = [HEADINGS, ...PLACES.map((cells) => cells.map((cell) => cell ?? ''))];

test('every format gives the same places', async (t) => {
  const { read } = await planner(t);
  const [[name, lat, lng, address, note, link], [otherName, , , otherAddress]] = PLACES;
  const xmlName = name.replace('&', '&amp;');
  const myMaps = kml(`<Folder>
    <Placemark><name>${xmlName}</name><address>${address}</address>
      <description><![CDATA[<img src="x.png"><b>${note}</b>]]></description>
      <ExtendedData><Data name="Website"><value>${link}</value></Data></ExtendedData>
      <Point><coordinates>${lng},${lat},0</coordinates></Point></Placemark>
    <Placemark><name>${otherName}</name><address>geocoded</address>
      <ExtendedData><Data name="Address"><value>${otherAddress}</value></Data></ExtendedData></Placemark>
    <Placemark><name>A walk</name><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark></Folder>`);
  const files = {
    'list.csv': Papa.unparse(TABLE),
    'list.xlsx': xlsx([['Our trip'], [], ...TABLE.slice(0, 2)], [['Budget'], ['Flights', 300]], [HEADINGS, TABLE[2]]),
    'list.kml': myMaps,
    'list.kmz': zip({ 'images/icon.png': 'x', 'doc.kml': myMaps }),
    'named wrongly.bin': myMaps,
    'list.geojson': collection(feature([lng, lat], { name, address, description: note, url: link }), {
      geometry: null,
      properties: { name: otherName, address: otherAddress },
    }),
    'Saved Places.json': collection(
      feature([lng, lat], { google_maps_url: link, location: { name, address }, Comment: note }),
      feature([0, 0], {
        location: { name: otherName, address: otherAddress },
        Comment: 'No location information is available for this saved place',
      }),
    ),
    'Older Saved Places.json': collection(
      feature([0, 0], {
        'Google Maps URL': link,
        Location: { Address: address, 'Geo Coordinates': { Latitude: `${lat}`, Longitude: `${lng}` } },
        Title: name,
        Comment: note,
      }),
      feature([0, 0], { Location: { Address: otherAddress, 'Business Name': otherName } }),
    ),
  };
  for (const [fileName, content] of Object.entries(files))
    assert.deepEqual(essentials(await read(fileName, content)), PLACES, fileName);

  const gpx = `<gpx xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="${lat}" lon="${lng}"><name>${xmlName}</name><desc>${note}</desc><link href="${link}"/><sym>Restaurant</sym></wpt>
    <trk><name>A ride</name><trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg></trk></gpx>`;
  const waypoints = await read('list.gpx', gpx);
  assert.deepEqual(essentials(waypoints), [[name, lat, lng, null, note, link]]);
  assert.equal(waypoints[0].type, 'restaurant');
});

test('a CSV gives the same rows however it was saved', async (t) => {
  const { read } = await planner(t);
  const ENCODINGS = {
    utf8: (text) => text,
    withMark: (text) => `\ufeff${text}`,
    utf16: (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    windows: (text) => Buffer.from(text, 'latin1'),
  };
  const habits = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    decimalSign: fc.constantFrom('.', ','),
    above: fc.constantFrom([], [['Places']], [['Our trip', 'June'], ['']]),
    gap: fc.constantFrom([], [['']], [['', '', '']]),
    letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    encoding: fc.constantFrom(...Object.keys(ENCODINGS)),
  });
  const property = fc.asyncProperty(habits, async ({ decimalSign, above, gap, letterCase, encoding, ...format }) => {
    const written = (cell) => (typeof cell === 'number' ? `${cell}`.replace('.', decimalSign) : cell);
    const body = TABLE.slice(1).flatMap((cells) => [...gap, cells.map(written)]);
    const text = Papa.unparse([...above, HEADINGS.map((heading) => heading[letterCase]()), ...body, ...gap], format);
    assert.deepEqual(essentials(await read('list.csv', ENCODINGS[encoding](text))), PLACES);
  });
  await fc.assert(property, { seed: 18, numRuns: 40 });
});

test('coordinates in other spellings keep their signs, and unreadable ones give no pin', async (t) => {
  const { read } = await planner(t);
  const lines = [
    'name;lat;lng',
    'Xa;33.5-;70.25-',
    'Xb;33°30′S;70°15′W',
    'Xc;−３３.５;-70,25°',
    'Xd;(33.5);70',
    'Xe;95;1',
    '---',
  ];
  const south = [-33.5, -70.25];
  const rows = await read('list.csv', lines.join('\n'));
  assert.deepEqual(only(rows, 'lat', 'lng'), [south, south, south, [null, null], [null, null]]);
});

test('pasted lines may be names, addresses, positions and links', async (t) => {
  const { paste } = await planner(t);
  const marker = 'https://www.google.com/maps/place/Aunt+Lina/@1,2,17z/data=!3d45.1!4d9.2';
  const rows = await paste(
    ...['- Zia Rosa - ring twice', '2. Zio Ugo, Via Ignota 3', 'Picnic, 45,5; 9,5', '45.25, 9.75', marker],
    ...['https://maps.app.goo.gl/one', '---', '', 'Cugina Ada', 'https://maps.app.goo.gl/two'],
  );
  assert.deepEqual(essentials(rows), [
    ['Zia Rosa', null, null, null, 'ring twice', null],
    ['Zio Ugo', null, null, 'Via Ignota 3', null, null],
    ['Picnic', 45.5, 9.5, null, null, null],
    ['45.25000, 9.75000', 45.25, 9.75, null, null, null],
    ['Aunt Lina', 45.1, 9.2, null, null, marker],
    ['maps.app.goo.gl/one', null, null, null, null, 'https://maps.app.goo.gl/one'],
    ['Cugina Ada', null, null, null, null, 'https://maps.app.goo.gl/two'],
  ]);
  assert.deepEqual(only(await paste('Name\tNote', 'Zia Rosa\tring twice'), 'title', 'note'), [
    ['Zia Rosa', 'ring twice'],
  ]);
});

test('a row gets a pin and a listing only when one place near the trip can be meant', async (t) => {
  const { api, user, trip, paste } = await planner(t);
  await user.patch(`/days/${trip.days[2].id}`, { cityId: FLORENCE });
  const listed = async (name, lat, lng, address = '') =>
    (await addPlace(api, { name, lat, lng, address, source: 'osm' })).id;
  const forno = await listed('Forno Bianchi', 41.89, 12.47, 'Via Giulia 7, Roma');
  const inFlorence = await listed('Gelato Verdi', 43.77, 11.25);
  const [, second] = [
    await listed('Pasta Neri', 41.9, 12.46, 'Via Lata 1'),
    await listed('Pasta Neri', 41.91, 12.5, 'Via Salaria, 20'),
  ];
  await addPlace(api, { name: 'Bar Nuovo', lat: 41.9, lng: 12.47, source: 'community' });
  await listed('Pizza Gialli', 45.46, 9.19);
  await listed('Colosseo', 41.8905, 12.4935);
  for (let i = 0; i < 6; i += 1) await listed('Burger Chain', 41.9 + 2 * i, 12.5);

  const cases = {
    'forno bianchi': ['matched', forno],
    'Forno Bianchi, Via Giulia 7, 00186 Roma RM, Italy': ['matched', forno],
    'Forno Bianchi, Via Appia 90, Roma': ['unsure', null],
    'Forno Bianchi, Milano, Italy': ['not_found', null],
    'Forno Biancki': ['unsure', null],
    'Gelato Verdi': ['matched', inFlorence],
    'Pasta Neri': ['unsure', null],
    'Pasta Neri, Via Salaria 20': ['matched', second],
    'Pizza Gialli': ['not_found', null],
    'Burger Chain': ['unsure', null],
    'Bar Nuovo': ['unsure', null],
    'Eiffel Tower': ['not_found', null],
    Colosseo: ['matched', null],
    'Colosseo, 41.8903, 12.4930': ['matched', null],
    'Forno Bianchi Trastevere, 41.8901, 12.4701': ['matched', forno],
    'Forno Bianchi, 41.95, 12.55': ['matched', null],
  };
  const rows = await paste(...Object.keys(cases));
  assert.deepEqual(
    Object.fromEntries(Object.keys(cases).map((line, i) => [line, [rows[i].match, rows[i].placeId]])),
    cases,
  );
  for (const row of rows) assert.equal(row.lat !== null, row.match === 'matched', row.title);
  assert.equal(rows[6].choices.length, 2);
  assert.deepEqual(only(rows.slice(-2), 'lat').flat(), [41.8901, 41.95]);
});

test('a row with an unknown name is pinned at its address, where the streets are known', async (t) => {
  const { api, user } = await planner(t);
  const door = { id: 900, step: 1, amenity: 'cafe', name: 'Mohn', 'addr:street': 'Seeweg', 'addr:housenumber': '12' };
  const { failed, output } = await admin(api, 'region', 'add', provinceExtract(api.env.DATA_DIR, '2030-01-01', [door]));
  assert.ok(!failed, output);
  const lines = ['Our flat, Seeweg 12, 5020 Salzburg, Austria', 'Their flat, Seeweg 99', 'A flat, Seeweg 12, Hamburg'];
  const rows = await readTextRows(user, await createTrip(user, SALZBURG), lines.join('\n'));
  assert.deepEqual(only(rows, 'title', 'lng'), [
    ['Our flat', Number(alongHighway(1).lng.toFixed(5))],
    ['Their flat', null],
    ['A flat', null],
  ]);
});

test('reading stores nothing, its rows can be added as they are, and a second import adds no doubles', async (t) => {
  const { user, trip, paste } = await planner(t, { starterPlaces: true });
  const lines = ['Pantheon', 'Mama Eat', 'Zia Rosa - ring twice', 'geo:45.1,9.2', 'zia rosa'];
  const rows = await paste(...lines);
  assert.equal((await user.get(`/trips/${trip.id}`)).revision, trip.revision);
  assert.deepEqual(only(rows, 'isDouble').flat(), [false, false, false, false, true]);
  for (const row of rows.slice(0, 4)) await user.post(`/trips/${trip.id}/ideas`, row);

  const again = await paste(...lines);
  assert.ok(again.every(({ isDouble }) => isDouble));
  await user.post(`/trips/${trip.id}/ideas/batch`, { ideas: again });
  assert.equal((await user.get(`/trips/${trip.id}`)).ideas.length, 4);

  const [unsure] = await paste('Mama Eat, Via Appia 90');
  assert.equal(unsure.isDouble, true, 'the same name, with the listing that is its choice');
  const [other] = await paste('Mama Eet');
  assert.deepEqual([other.choices[0].place.id, other.isDouble], [rows[1].placeId, false]);
});

test('a list that cannot be read is refused with the reason, and a limit is named', async (t) => {
  const { user, trip, read } = await planner(t);
  const names = (count) => Array.from({ length: count }, (_, i) => `Place ${i},45,${i / 10}`).join('\n');
  const link = kml('<NetworkLink><Link><href>https://example.com/map.kml</href></Link></NetworkLink>');
  const cases = [
    ['big.csv', Buffer.alloc(5 * 2 ** 20 + 1, 'a'), 413, /at most 5 MB/],
    ['packed.kmz', zipSync({ 'doc.kml': new Uint8Array(20 * 2 ** 20 + 1) }, { level: 1 }), 413, /at most 20 MB/],
    ['long.csv', `name,lat,lng\n${names(501)}`, 400, /at most 500 rows/],
    ['long.txt', names(501), 400, /at most 500 rows/],
    ['long.gpx', `<gpx>${'<wpt lat="1" lon="2"/>'.repeat(501)}</gpx>`, 400, /at most 500 rows/],
    ['link.kmz', zip({ 'doc.kml': link }), 400, /only a link.*Export to KML\/KMZ/],
    ['takeout.zip', zip({ 'Saved/Rome.csv': 'Title' }), 400, /Unpack it/],
    ['cut.kmz', zip({ 'doc.kml': link }).slice(0, 60), 400, /could not read/],
    ['cut.json', '{"features": [', 400, /could not read/],
    ['page.html', '<html><body>Rome</body></html>', 400, /could not read/],
    ['photo.png', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 400, /could not read/],
    ['empty.csv', '', 400, /no places/],
    ['bare.csv', 'Pantheon,41.9,12.5', 400, /headings/],
    ['quote.csv', 'name,note\nPantheon,"early', 400, /Row 2 .* not closed/],
    ['commas.csv', 'name,lat,lng\nPantheon,41,9,12,5', 400, /Row 2 has more cells/],
  ];
  for (const [name, content, status, message] of cases)
    await t.test(name, () => assertRefused(sendList(user, trip, name, content), { status, message }));
  assert.equal((await read('full.csv', `name,lat,lng\n${names(500)}`)).length, 500);
});

test('an exported trip reads back with its names, pins and public notes', async (t) => {
  const { user, trip, read } = await planner(t);
  const title = 'Fish & <Chips> "2" ]]>';
  await addStop(user, trip, 1, { title, lat: 41.9, lng: 1e-7, note: 'Ask <b>twice</b>\u0007', notePrivate: false });
  await addStop(user, trip, 0, { title: 'No pin' });
  await user.post(`/trips/${trip.id}/ideas`, { title: 'Lido', type: 'other', lat: -41.5, lng: 12, note: 'Private' });
  for (const format of ['kml', 'gpx']) {
    const reply = await user.raw.get(`/trips/${trip.id}/places.${format}`).responseType('blob').expect(200);
    assert.match(reply.headers['content-type'], new RegExp(`${format}\\+xml`));
    const rows = await read('trip', reply.body);
    assert.deepEqual(only(rows, 'title', 'lat', 'lng', 'isDouble'), [
      [title, 41.9, 0, true],
      ['Lido', -41.5, 12, true],
    ]);
    assert.match(rows[0].note, /^Day 2 · Sun, 2 Jun\nNot listed as gluten-free\nAsk .*twice/);
    assert.equal(rows[1].note, 'Ideas');
  }
});

test('a sheet’s total is no place, and an unknown place is of the type that its name tells', async (t) => {
  const { read } = await planner(t);
  const lines = ['Name,Address,Cost', 'Trattoria Zzyzx,,30', 'Hotel Zzyzx,,90', 'Total,Rue Haute 2,40', 'TOTAL:,,160'];
  assert.deepEqual(only(await read('budget.csv', lines.join('\n')), 'title', 'type', 'lat', 'placeId'), [
    ['Trattoria Zzyzx', 'restaurant', null, null],
    ['Hotel Zzyzx', 'lodging', null, null],
    ['Total', 'other', null, null],
  ]);
});
