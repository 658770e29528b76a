import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../geo/points.js';
import { parseCoordinates } from '../geo/coordinates.js';
import { readMapLink } from '../geo/mapLinks.js';
import { splitLink } from '../geo/pastedText.js';

const POINT = { lat: 41.8902, lng: 12.4922 };
const GOOGLE = 'https://www.google.com/maps';

test('coordinates are read in the forms that people paste', () => {
  const decimal = [
    '-33.5, 151.25',
    '-33.5 151.25',
    '(-33.5,151.25)',
    '33.5° S, 151.25° E',
    'S33.5 E151.25',
    '−33.5,+151.25',
  ];
  const withMinutes = [
    `33°30'00"S 151°15'00"E`,
    '33 30 0 S 151 15 0 E',
    'S 33° 30.000 E 151° 15.000',
    '33°30′S 151°15′E',
  ];
  const withCommas = ['-33,5, 151,25', '-33,5 151,25', '-33,5;151,25', '33,5° S 151,25° E'];
  for (const text of [...decimal, ...withMinutes, ...withCommas])
    assert.deepEqual(parseCoordinates(text), { lat: -33.5, lng: 151.25 }, text);
  assert.deepEqual(parseCoordinates('33.25 S 151.25 E'), { lat: -33.25, lng: 151.25 });
  for (const text of [
    '12 34',
    '400,200',
    '100,120',
    '95, 10',
    '12, 5th Avenue',
    '350 W 42',
    '41 75 24 N 12 29 32 E',
    '1 2 3 4',
    'seen news 12',
  ])
    assert.equal(parseCoordinates(text), undefined, text);
});

test('a link gives its marker or destination, and the camera only when it has neither', () => {
  const named = [
    `${GOOGLE}/place/Colosseum/@41.8955,12.4823,15z/data=!4m6!3m5!1s0x0:0x1!8m2!3d41.8902!4d12.4922`,
    `${GOOGLE}/place/Colosseum/@41.9,12.4,9z/data=!1m5!8m2!3d41.1!4d12.1!3m5!8m2!3d41.8902!4d12.4922?entry=ttu`,
    `${GOOGLE}/place/Colosseum/@41.8902,12.4922,17z`,
    `${GOOGLE}/dir/Pantheon/Colosseum/@41.9,12.4,14z/data=!2m2!1d12.4769!2d41.8986!1m5!2m2!1d12.4922!2d41.8902!3e2`,
    'https://maps.google.com/?q=41.8902,12.4922(Colosseum)',
    'https://maps.apple.com/place?coordinate=41.8902,12.4922&name=Colosseum',
    'https://maps.apple.com/?ll=41.8902%2C12.4922&q=Colosseum',
    'https://maps.google.com/maps?q=Colosseum@41.8902,12.4922',
    `https://consent.google.com/m?continue=${GOOGLE}/place/Colosseum/@41.9,12.4,15z/data%3D!3d41.8902!4d12.4922&gl=IT`,
    'geo:0,0?q=41.8902,12.4922(Colosseum)',
    'geo:41.8902,12.4922?q=Colosseum',
  ];
  const unnamed = [
    `${GOOGLE}/@41.8902,12.4922,17z`,
    `${GOOGLE}/dir/41.8986,12.4769/41.8902,12.4922/@41.95,12.40,12z`,
    `${GOOGLE}/dir/?api=1&origin=41.8986,12.4769&destination=41.8902,12.4922`,
    `${GOOGLE}/search/?api=1&query=41.8902%2C12.4922`,
    `${GOOGLE}/search/41.8902,+12.4922`,
    `${GOOGLE}/place/41%C2%B053'24.7%22N+12%C2%B029'31.9%22E/@41.9,12.4,17z/data=!8m2!3d41.8902!4d12.4922`,
    'https://maps.apple.com/?saddr=41.8986,12.4769&daddr=41.8902,12.4922&ll=41.95,12.4',
    'https://www.openstreetmap.org/?mlat=41.8902&mlon=12.4922#map=12/41.95/12.40',
    'https://maps.google.com/maps?saddr=41.8986,12.4769&daddr=41.9,12.48+to:41.8902,12.4922',
    'https://www.openstreetmap.org/?mlat=41.8902&amp;mlon=12.4922#map=12/41.95/12.40',
    'https://www.openstreetmap.org/way/1#map=18/41.8902/12.4922',
    'https://www.openstreetmap.org/directions?route=41.8986%2C12.4769%3B41.8902%2C12.4922#map=12/41.95/12.40',
    'https://waze.com/ul?ll=41.8902,12.4922&navigate=yes',
    'https://www.waze.com/live-map/directions?to=ll.41.8902%2C12.4922&from=ll.41.8986%2C12.4769',
    'geo:41.8902,12.4922,20;u=35?z=3',
  ];
  for (const link of [...named, ...unnamed]) {
    const { point, name } = readMapLink(link);
    assert.deepEqual({ point, name }, { point: POINT, name: named.includes(link) ? 'Colosseum' : undefined }, link);
  }
});

test('a link that holds only words gives those, and a short link nothing', () => {
  const search = readMapLink(`${GOOGLE}/search/Caff%C3%A8+A%26B/@41.8902,12.4922,12z`);
  assert.deepEqual([search.point, search.name, search.near], [undefined, 'Caffè A&B', POINT]);
  assert.equal(readMapLink(`${GOOGLE}/dir/Pantheon/Colosseum/@41.9,12.4,14z`).point, undefined);
  assert.equal(readMapLink('geo:0,0?q=Via+Roma+1').point, undefined);
  assert.deepEqual(Object.values(readMapLink('https://maps.app.goo.gl/AbC123')).filter(Boolean), []);
});

test('a route whose end has no position does not give its start under the end’s name', () => {
  const { point, name } = readMapLink(
    `${GOOGLE}/dir/Pantheon/Colosseum/@41.9,12.4,15z/data=!4m9!4m8!1m5!1m1!1s0x1:0x2!2m2!1d12.4769!2d41.8986!1m0!3e2`,
  );
  assert.deepEqual([point, name], [undefined, 'Colosseum']);
});

test('the short links of Waze and OpenStreetMap hold their position, and a plus code’s page its code', () => {
  // The codes are the worked examples of the two formats.
  assert.ok(distanceM(readMapLink('https://waze.com/ul/hu4pruydqq').point, { lat: 57.64911, lng: 10.40744 }) < 5);
  assert.ok(distanceM(readMapLink('https://osm.org/go/0EEQjE--?m=').point, { lat: 51.511, lng: 0.055 }) < 100);
  assert.equal(readMapLink('https://plus.codes/8FHJVFRR+3V').name, '8FHJVFRR+3V');
});

test('a link is found inside a sentence, without the punctuation around it', () => {
  assert.deepEqual(splitLink('Here (https://a.example/x?q=1), see you'), {
    link: 'https://a.example/x?q=1',
    words: 'Here see you',
  });
  assert.deepEqual(splitLink('Mo’s: maps.app.goo.gl/AbC.'), { link: 'https://maps.app.goo.gl/AbC', words: 'Mo’s' });
  assert.equal(splitLink('at geo:0,0?q=1,2(Mo)').link, 'geo:0,0?q=1,2(Mo)');
  assert.equal(splitLink('ここ geo:35.1,135.7。見て').link, 'geo:35.1,135.7');
  assert.deepEqual(splitLink('Book https://a.example/rooms then go to geo:1.5,2.5'), {
    link: 'geo:1.5,2.5',
    words: 'Book then go to',
  });
  assert.deepEqual(splitLink('Via S. Cosimato 7/9'), { words: 'Via S. Cosimato 7/9' });
});

test('no link or text makes a reader throw or give a point off the globe', () => {
  const piece = fc.constantFrom(
    'geo:',
    `${GOOGLE}/dir/`,
    '/',
    '?q=',
    '&ll=',
    '%',
    '!3d',
    '!4d',
    '@',
    '(',
    ')',
    ',',
    '91',
    '-1.5',
    '°',
    'N',
    'E',
    ' ',
    '#map=1/',
  );
  const texts = fc.array(piece, { maxLength: 14 }).map((pieces) => pieces.join(''));
  const isOnGlobe = (point) => !point || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180);
  fc.assert(
    fc.property(texts, (text) => isOnGlobe(readMapLink(text).point) && isOnGlobe(parseCoordinates(text))),
    { seed: 1, numRuns: 1000 },
  );
});
