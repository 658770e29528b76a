import { clip, withoutDietWords, wordsOf } from '../text.js';

const MAX_WORDS = 8;
const WORD_LENGTH = 24;
const LENGTH = /\b([1-9]\d?) ?days?\b/;
const FILLER = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'the', 'to', 'with', 'trip', 'trips', 'itinerary']);
// Trips are indexed by the full English names of their city and country.
const SHORT_NAMES = new Map([
  ['uk', 'united kingdom'],
  ['gb', 'united kingdom'],
  ['britain', 'united kingdom'],
  ['us', 'united states'],
  ['usa', 'united states'],
  ['uae', 'united arab emirates'],
  ['nz', 'new zealand'],
  ['holland', 'netherlands'],
  ['nyc', 'new york'],
  ['ny', 'new york'],
  ['sf', 'san francisco'],
  ['dc', 'washington'],
  ['cdmx', 'mexico city'],
]);

/** A text's words as the feed indexes them: each once, and none too long. */
export const feedWordsOf = (text) => [
  ...new Set(wordsOf(text).map((word) => (word.length > WORD_LENGTH ? clip(word, WORD_LENGTH) : word))),
];

const withFullNames = (folded) =>
  folded
    .replace(/\bu (k|s a|s)\b/g, (dotted) => dotted.replace(/ /g, ''))
    .replace(/\bgreat britain\b/g, 'britain')
    .replace(/\S+/g, (word) => SHORT_NAMES.get(word) ?? word);

/** What "3 days in Rome, gluten free" asks of the feed: the `words` that a trip must have, and perhaps its length. */
export function readTripSearch(text) {
  const folded = withFullNames(withoutDietWords(text));
  const dayCount = Number(LENGTH.exec(folded)?.[1]);
  const words = feedWordsOf(folded.replace(LENGTH, ''));
  // A lone filler word may be half typed: "to" is on its way to "Tokyo".
  const telling = words.filter((word) => !FILLER.has(word));
  return {
    words: (telling.length > 0 || dayCount ? telling : words).slice(0, MAX_WORDS),
    ...(dayCount && { minDays: dayCount, maxDays: dayCount }),
  };
}
