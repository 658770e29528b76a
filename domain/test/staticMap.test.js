import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { drawMap } from '../geo/staticMap/drawing.js';
import { fitFrame, spotIn } from '../geo/staticMap/frame.js';

const SIZE = { width: 358, height: 148, clearTop: 26 };

const degrees = (min, max) => fc.double({ min, max, noNaN: true });

test('every point of a trip is drawn inside its picture and below the badges, across longitude 180 too', () => {
  const offsets = fc.array(fc.record({ lat: degrees(-15, 15), lng: degrees(-25, 25) }), { minLength: 1 });
  const property = fc.property(degrees(-50, 50), fc.constantFrom(0, 12, 179, -179), offsets, (lat, lng, around) => {
    const points = around.map((by) => ({ lat: lat + by.lat, lng: ((lng + by.lng + 540) % 360) - 180 }));
    const shapes = drawMap({ ...SIZE, points, frame: fitFrame({ ...SIZE, points }) });
    const dots = shapes.filter(({ tag }) => tag === 'circle');
    assert.equal(dots.length, points.length);
    for (const { cx, cy, r } of dots)
      assert.ok(cx >= r && cx <= SIZE.width - r && cy >= SIZE.clearTop + r && cy <= SIZE.height - r);
  });
  fc.assert(property, { seed: 18 });
});

test('a town that the route visits is named beside its dot, though it is too small for the zoom', () => {
  const points = [
    { lat: 41.9, lng: 12.48 },
    { lat: 43.77, lng: 11.25 },
  ];
  const frame = fitFrame({ ...SIZE, points });
  const towns = [
    { name: 'Florence', rank: 9, minZoom: 12, ...spotIn(frame, points[1]) },
    { name: 'Olbia', rank: 5, minZoom: 12, x: 60, y: 110 },
  ];
  const shapes = drawMap({ ...SIZE, points, frame, ground: { towns }, credit: '© OpenStreetMap' });
  assert.deepEqual([...new Set(shapes.flatMap(({ text }) => text ?? []))], ['FLORENCE', '© OpenStreetMap']);
});

test('with no position at all, the picture is plain paper', () => {
  const frame = fitFrame({ ...SIZE, points: [], centre: { lat: null, lng: null } });
  assert.deepEqual(
    drawMap({ ...SIZE, points: [], frame }).map(({ tag }) => tag),
    ['rect', 'path'],
  );
});
