import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typedVenue } from '../geo/pastedText.js';
import { sharedText } from '../geo/sharedText.js';

const SHORT = 'https://maps.app.goo.gl/abc';

test('a share becomes one line, whichever parts the other app filled', () => {
  const cases = [
    [
      { title: 'Mama Eat', text: `Mama Eat\nVia di San Cosimato 7\n${SHORT}` },
      `Mama Eat, Via di San Cosimato 7 ${SHORT}`,
    ],
    [{ title: 'Mama Eat', text: `Mama Eat ${SHORT}`, url: SHORT }, `Mama Eat ${SHORT}`],
    [{ title: 'Forno', url: 'https://example.org/Forno' }, 'Forno https://example.org/Forno'],
    [{ url: SHORT }, SHORT],
    [{}, ''],
  ];
  for (const [share, line] of cases) assert.equal(sharedText(share), line);
});

test('a shared map link keeps its position', () => {
  const { lat, lng } = typedVenue(sharedText({ title: 'Pantheon', text: 'Look!\ngeo:41.8986,12.4769' }));
  assert.deepEqual([lat, lng], [41.8986, 12.4769]);
});
