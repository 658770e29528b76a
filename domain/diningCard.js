import { ENGLISH, TRANSLATIONS } from './diningCard/texts.js';

const PARAGRAPHS = ['avoid', 'crossContact', 'traps', 'ask'];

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
  en: 'US GB IE CA AU NZ ZA SG MT JM BS BB VI',
};

// In these countries the language depends on the region.
const REGIONS = [
  { countryCode: 'BE', language: 'nl', contains: ({ lat }) => lat > 50.87 },
  { countryCode: 'CH', language: 'fr', contains: ({ lng }) => lng < 7.2 },
  { countryCode: 'CH', language: 'it', contains: ({ lat, lng }) => lat < 46.4 && lng > 8.5 && lng < 9.3 },
];

const TEXTS = { ...TRANSLATIONS, en: ENGLISH };

export const CARD_LANGUAGES = Object.entries(TEXTS).map(([code, { name }]) => ({ code, name }));

/** The language of a trip's destination, or undefined when there is no card for it. */
export const cardLanguageOf = (trip) =>
  REGIONS.find(({ countryCode, contains }) => countryCode === trip.countryCode && contains(trip))?.language ??
  Object.keys(COUNTRIES).find((code) => COUNTRIES[code].split(' ').includes(trip.countryCode));

const wording = (text) => ({ headline: text.headline, paragraphs: PARAGRAPHS.map((key) => text[key]) });

/** A card's `headline` and `paragraphs`, and the same in `english` unless it is in English already. */
export function diningCard(code) {
  const text = TEXTS[code];
  const english = code === 'en' ? null : wording({ ...ENGLISH, traps: text.trapsInEnglish });
  return { ...wording(text), rightToLeft: Boolean(text.rightToLeft), english };
}
