import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DINERS, FOODS } from '../meals/diners.js';
import { CARD_LANGUAGES, cardLanguageOf, diningCard } from '../meals/diningCard.js';

const linesOf = ({ headline, sections }) => [
  headline,
  ...sections.flatMap(({ kind, text, items = [] }) => (kind === 'questions' ? items : [text, ...items])),
];

test('every card says everything for every diner, line for line with its English, and never "safe"', () => {
  assert.equal(CARD_LANGUAGES.length, 19);
  for (const language of CARD_LANGUAGES) {
    const cards = DINERS.map((who) => diningCard(language, { who, avoids: FOODS }));
    assert.equal(new Set(cards.map(({ headline }) => headline)).size, DINERS.length, language);
    for (const card of cards) {
      assert.equal(card.english === null, language === 'en');
      for (const lines of [card, card.english ?? card].map(linesOf)) {
        assert.equal(new Set(lines).size, 9 + FOODS.length, language);
        for (const line of lines) assert.doesNotMatch(line, /^$|\bsafe/i);
      }
    }
  }
});

test('a card names only its diner’s foods, and says "I" only for the user', () => {
  const card = diningCard('it', { who: 'child', avoids: ['egg'] });
  const foodsOn = ({ sections }) => sections.find(({ kind }) => kind === 'foods')?.items;
  assert.deepEqual([card, card.english, diningCard('it')].map(foodsOn), [['uova'], ['eggs'], undefined]);
  assert.doesNotMatch(linesOf(card.english).join(), /\bI\b|my food/);
});

test('the cards for East Asia warn of soy sauce', () => {
  const soySauce = { ja: '醤油', zh: '酱油', 'zh-Hant': '醬油', ko: '간장', th: 'ซีอิ๊ว' };
  for (const [language, word] of Object.entries(soySauce)) {
    assert.ok(linesOf(diningCard(language)).join().includes(word), language);
    assert.match(linesOf(diningCard(language).english).join(), /soy sauce/);
  }
});

test('the language follows the destination’s country and region', () => {
  const destinations = [
    { countryCode: 'IT' },
    { countryCode: 'BR' },
    { countryCode: 'CH', lat: 46.2, lng: 6.15 },
    { countryCode: 'CH', lat: 47.37, lng: 8.55 },
    { countryCode: 'BE', lat: 51.22, lng: 4.4 },
    { countryCode: 'TW' },
    { countryCode: 'MN' },
    { countryCode: null },
  ];
  assert.deepEqual(destinations.map(cardLanguageOf), ['it', 'pt', 'fr', 'de', 'nl', 'zh-Hant', undefined, undefined]);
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
