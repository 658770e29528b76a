import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARD_LANGUAGES, cardLanguageOf, diningCard } from '../meals/diningCard.js';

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

test('the card is French in Québec and English in the rest of Canada', () => {
  const towns = {
    fr: { Montréal: [45.509, -73.588], Québec: [46.812, -71.215], Gatineau: [45.477, -75.702], Gaspé: [48.83, -64.48] },
    en: { Ottawa: [45.411, -75.698], Toronto: [43.7, -79.4], Moncton: [46.09, -64.8], Vancouver: [49.25, -123.12] },
  };
  for (const [language, points] of Object.entries(towns)) {
    for (const [name, [lat, lng]] of Object.entries(points))
      assert.equal(cardLanguageOf({ countryCode: 'CA', lat, lng }), language, name);
  }
});
