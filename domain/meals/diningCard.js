import { CARDS } from './cards/index.js';
import { DEFAULT_DINER } from './diners.js';

const COUNTRIES = {
  it: 'IT SM VA',
  fr: 'FR MC LU BE SN CI GP MQ RE GF NC PF HT',
  es: 'ES AD MX AR CL CO PE UY PY BO EC VE CR PA NI HN SV GT CU DO PR',
  pt: 'PT BR AO MZ CV',
  de: 'DE AT CH LI',
  nl: 'NL SR AW CW',
  fi: 'FI',
  el: 'GR CY',
  ar: 'EG MA TN DZ LY JO LB SY IQ PS SA AE QA KW BH OM YE SD',
  ja: 'JP',
  zh: 'CN',
  'zh-Hant': 'TW HK MO',
  ko: 'KR',
  th: 'TH',
  tr: 'TR',
  pl: 'PL',
  cs: 'CZ',
  hr: 'HR BA',
  en: 'US GB IE CA AU NZ ZA SG MT JM BS BB VI',
};

// Québec's border with Ontario, the United States and New Brunswick, as [lng, lat] from west to east.
const QUEBEC_SOUTH = [
  [-79.5, 47.4],
  [-78.7, 46.32],
  [-77.1, 45.86],
  [-76.3, 45.48],
  [-75.85, 45.38],
  [-75.7, 45.43],
  [-75.5, 45.51],
  [-74.4, 45.64],
  [-74.39, 45],
  [-71.5, 45],
  [-69.2, 47.45],
  [-66.5, 48.03],
  [-64, 48.1],
];

function isInQuebec({ lat, lng }) {
  const east = QUEBEC_SOUTH.findIndex(([borderLng]) => borderLng >= lng);
  const isLabrador = lat > 52 && lng > -67.5;
  if (east < 1 || isLabrador) return false;
  const [[lng0, lat0], [lng1, lat1]] = QUEBEC_SOUTH.slice(east - 1);
  return lat > lat0 + ((lat1 - lat0) * (lng - lng0)) / (lng1 - lng0);
}

// In these countries the language depends on the region.
const REGIONS = [
  { countryCode: 'BE', language: 'nl', contains: ({ lat }) => lat > 50.87 },
  { countryCode: 'CA', language: 'fr', contains: isInQuebec },
  { countryCode: 'CH', language: 'fr', contains: ({ lng }) => lng < 7.2 },
  { countryCode: 'CH', language: 'it', contains: ({ lat, lng }) => lat < 46.4 && lng > 8.5 && lng < 9.3 },
];

export const CARD_LANGUAGES = Object.keys(CARDS);

/** The language of a city, or undefined when there is no card for it. */
export const cardLanguageOf = (city) =>
  REGIONS.find(({ countryCode, contains }) => countryCode === city.countryCode && contains(city))?.language ??
  Object.keys(COUNTRIES).find((code) => COUNTRIES[code].split(' ').includes(city.countryCode));

function wording(card, { who, avoids }) {
  const paragraph = (kind) => ({ kind, text: card[kind] });
  const foods = { kind: 'foods', text: card.alsoAvoid, items: avoids.map((food) => card.foods[food]) };
  return {
    headline: card.headlines[who],
    sections: [
      paragraph('avoid'),
      ...(avoids.length > 0 ? [foods] : []),
      paragraph('crossContact'),
      paragraph('traps'),
      { kind: 'questions', items: card.questions },
      paragraph('ask'),
    ],
  };
}

/**
 * The card that speaks for a diner: its `headline`, and `sections` of a `kind` with a `text`, `items` or both.
 * The same is in `english`, unless the card is in English already.
 */
export function diningCard(language, diner = DEFAULT_DINER) {
  const card = CARDS[language];
  const english = language === 'en' ? null : wording({ ...CARDS.en, traps: card.trapsInEnglish }, diner);
  return { ...wording(card, diner), rightToLeft: Boolean(card.rightToLeft), english };
}
