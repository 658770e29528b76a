// How text is split for search, and which other words a typed word may stand for.
import { withoutDietWords, wordsOf } from '../text.js';

const SAME_MEANING = [
  'st street', 'st saint', 'st sankt', 'ave avenue', 'av avenue', 'av avenida', 'rd road', 'blvd boulevard',
  'bd boulevard', 'dr drive', 'ln lane', 'pl place', 'pl platz', 'sq square', 'ct court', 'hwy highway',
  'ter terrace', 'mt mount', 'n north', 's south', 'e east', 'w west', 'hbf hauptbahnhof', '1st first',
  '2nd second', '3rd third', '4th fourth', '5th fifth', '6th sixth', '7th seventh', '8th eighth', '9th ninth',
].map((pair) => pair.split(' ')); // prettier-ignore

const ALPHABETS = ['abcdefghijklmnopqrstuvwxyz', 'абвгдежзиклмнопрстуфхцчшщъыьэюяі', 'αβγδεζηθικλμνξοπρστυφχψω'];
const MIN_TYPO_LENGTH = 3;
const MAX_TYPO_LENGTH = 40;

export const hasDigit = (text) => /\d/.test(text);

/** The words of a name or an address. A house number is split from its letter, since "12a" and "12 A" are the same. */
export const placeWordsOf = (text) => wordsOf(text).flatMap((word) => word.split(/(?<=\d)(?=[a-z]\b)/));

const UNSPACED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const MAX_TAILS = 30;

/** Whether a word is in a script that puts no spaces between words, so that it may be several. */
export const isUnspaced = (word) => UNSPACED.test(word);

/** The endings of such a word, one from each letter after the first. With these indexed, a search by prefix finds any part of it. */
export function tailsOf(word) {
  if (!isUnspaced(word)) return [];
  const letters = word.match(/\P{M}\p{M}*/gu) ?? [];
  return letters
    .slice(1, MAX_TAILS + 1)
    .flatMap((letter, i) =>
      isUnspaced(letters[i] + letter) ? [letters.slice(i + 1, i + 1 + MAX_TAILS).join('')] : [],
    );
}

/** A whole name without its spaces, so that "Haupt Straße" finds "Hauptstraße". House "1-3" is not house "13". */
export const compact = (words) => words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');

/** The word, its abbreviations and what it abbreviates. */
export function synonymsOf(word) {
  const paired = SAME_MEANING.filter((pair) => pair.includes(word)).flat();
  return [...new Set([word, ...paired, word.replace(/str$/, 'strasse'), word.replace(/([aou])e/g, '$1')])];
}

/** Every word that is one typing mistake away: a letter missed, added, changed, or swapped with the next. Digits are never guessed. */
export function typosOf(word) {
  if (word.length < MIN_TYPO_LENGTH || word.length > MAX_TYPO_LENGTH) return [];
  const alphabet = ALPHABETS.find((letters) => [...word].some((letter) => letters.includes(letter)));
  if (!alphabet || !word.isWellFormed() || [...word].length !== word.length) return [];
  const typos = new Set();
  for (let i = 0; i <= word.length; i += 1) {
    const [before, rest] = [word.slice(0, i), word.slice(i)];
    for (const letter of alphabet) typos.add(before + letter + rest);
    if (!rest || hasDigit(rest[0])) continue;
    typos.add(before + rest.slice(1));
    for (const letter of alphabet) typos.add(before + letter + rest.slice(1));
    if (rest.length > 1) typos.add(before + rest[1] + rest[0] + rest.slice(2));
  }
  typos.delete(word);
  return [...typos];
}

const MOST_SOUGHT_WORDS = 5;

/** The words of a search by name or kind of food. A place matches when each of them begins one of its own. */
export const soughtWordsOf = (text) => placeWordsOf(withoutDietWords(text)).slice(0, MOST_SOUGHT_WORDS);

/** The words that find a place: those of its names and its kinds of food. `cuisine` is a list, or that list as stored. */
export function searchWordsOf({ name, latinName, category, cuisine }) {
  const words = placeWordsOf([name, latinName, category, cuisine].join(' '));
  return [...new Set(words.flatMap((word) => [word, ...tailsOf(word)]))];
}
