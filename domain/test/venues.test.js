import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { GF_LEVELS } from '../places/places.js';
import { settleClaims } from '../places/claims.js';
import { isSameVenue } from '../places/venues.js';

const at = (northM, name, fields) => ({
  name,
  lat: northM / 111_195,
  lng: 0,
  gfLevel: 'options',
  address: '',
  ...fields,
});

test('a venue is the same under a longer name nearby, or under its first word at the same door', () => {
  assert.ok(isSameVenue(at(0, 'Coogi’s'), at(81, "Coogi's Restaurant & Tea Garden")));
  assert.ok(
    isSameVenue(at(0, 'ARUKU Sushi', { address: 'C/ Provença 327' }), at(10, 'Aruku Bcn', { address: 'Provença 327' })),
  );
  assert.ok(!isSameVenue(at(0, 'Starbucks'), at(124, 'Starbucks')));
  assert.ok(!isSameVenue(at(0, 'Gelateria Palma'), at(10, 'Gelateria Neve')));
  assert.ok(!isSameVenue(at(0, 'Bar'), at(5, 'Barcelona Tapas')));
  assert.ok(!isSameVenue(at(0, '🍕'), at(5, '🍣')));
});

test('listings of one venue become one, with the most cautious claim that any of them makes', () => {
  const listing = fc.record({ northM: fc.nat(90), gfLevel: fc.constantFrom(...GF_LEVELS) });
  const property = fc.property(fc.array(listing, { minLength: 1 }), (listings) => {
    const stored = listings.map(({ northM, gfLevel }, id) =>
      at(northM, 'Forno', { id, source: 'osm', ownLevel: gfLevel }),
    );
    const settled = settleClaims(stored);
    assert.deepEqual(settleClaims(stored.toReversed()), settled);
    const kept = [...settled.values()].filter(({ duplicateOf }) => duplicateOf === null);
    const cautious = ['options', 'gf_menu', 'dedicated', 'unknown'].find((level) =>
      listings.some(({ gfLevel }) => gfLevel === level),
    );
    assert.deepEqual(
      kept.map((place) => place.gfLevel),
      [cautious],
    );
  });
  fc.assert(property, { seed: 5 });
});
