import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRIVE_LIMITS, foodAlong, isLongDrive, lengthOf, lineOfLeg } from '../meals/longDrives.js';

const place = (name, lat, lng, fields) => ({ id: name, name, lat, lng, gfLevel: 'options', ...fields });
const line = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));
const km = (metres) => Math.round(metres / 1000);
const listed = ({ items }) => items.map((item) => [item.place.name, km(item.alongM), km(item.detourM)]);

test('a drive is long past an hour, or with no route when its ends are far apart', () => {
  const routed = { mode: 'drive', available: true, straightLineM: 90_000 };
  assert.equal(isLongDrive({ ...routed, durationS: 3600 }), false);
  assert.equal(isLongDrive({ ...routed, durationS: 3601 }), true);
  assert.equal(isLongDrive({ ...routed, durationS: 3601, mode: 'walk' }), false);
  assert.equal(isLongDrive({ ...routed, available: false }), true);
  assert.equal(isLongDrive({ ...routed, available: false, pending: true }), false);
  assert.equal(isLongDrive({ ...routed, available: false, straightLineM: 20_000 }), false);
});

test('places follow the road round a corner, and an unconfirmed one does not shorten the longest gap', () => {
  const food = foodAlong(line([0, 0], [0, 1], [1, 1]), [
    place('Late', 0.9, 1),
    place('On the short cut', 0.5, 0.5),
    place('Rumoured', 0.1, 1, { unconfirmed: true }),
    place('No claim', 0, 0.9, { gfLevel: 'unknown' }),
    place('Early', 0.045, 0.2),
  ]);
  assert.deepEqual(listed(food), [
    ['Early', 22, 10],
    ['Rumoured', 122, 0],
    ['Late', 211, 0],
  ]);
  assert.deepEqual([food.longestGap.fromM, food.longestGap.toM].map(km), [22, 211]);
});

test('a drive across longitude 180 goes the short way', () => {
  const food = foodAlong(line([0, 179.5], [0, -179.5]), [place('Beyond', 0, -179.9), place('Greenwich', 0, 0)]);
  assert.deepEqual(listed(food), [['Beyond', 67, 0]]);
});

test('a city at the start crowds out neither its dedicated kitchen nor the lone place far along', () => {
  const city = Array.from({ length: 200 }, (_, i) => place(`City ${i}`, 0, i / 10_000));
  const others = [place('Dedicated', 0.05, 0.01, { gfLevel: 'dedicated' }), place('Lone', 0, 8)];
  const names = foodAlong(line([0, 0], [0, 9]), [...city, ...others]).items.map((item) => item.place.name);
  assert.deepEqual(names, ['City 0', 'City 1', 'Dedicated', 'City 199', 'Lone']);
});

test('a detailed route is sent in few enough points, with its ends and length', () => {
  const points = Array.from({ length: 20_001 }, (_, i) => [Math.sin(i / 2000), i / 2000]);
  const sent = lineOfLeg({ available: true, points });
  assert.ok(sent.length <= DRIVE_LIMITS.points);
  assert.deepEqual([sent[0].lng, sent.at(-1).lng], [0, 10]);
  assert.ok(lengthOf(line(...points)) - lengthOf(sent) < 100);
});
