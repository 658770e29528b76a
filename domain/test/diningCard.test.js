import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARD_LANGUAGES, cardLanguageOf, diningCard } from '../diningCard.js';

test('every card has each paragraph, with English below it, and never says "safe"', () => {
  assert.equal(CARD_LANGUAGES.length, 11);
  for (const { code } of CARD_LANGUAGES) {
    const card = diningCard(code);
    assert.equal(card.english === null, code === 'en');
    for (const { headline, paragraphs } of [card, card.english ?? card])
      for (const text of [headline, ...paragraphs]) assert.doesNotMatch(text, /^$|\bsafe/i);
  }
  assert.match(diningCard('ja').english.paragraphs.join(), /soy sauce/);
});

test('the language follows the destination’s country and region', () => {
  const destinations = [
    { countryCode: 'IT' },
    { countryCode: 'BR' },
    { countryCode: 'CH', lat: 46.2, lng: 6.15 },
    { countryCode: 'CH', lat: 47.37, lng: 8.55 },
    { countryCode: 'BE', lat: 51.22, lng: 4.4 },
    { countryCode: 'MN' },
    { countryCode: null },
  ];
  assert.deepEqual(destinations.map(cardLanguageOf), ['it', 'pt', 'fr', 'de', 'nl', undefined, undefined]);
});
