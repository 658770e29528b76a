// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', ß: 'ss', æ: 'ae', œ: 'oe', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ς: 'σ' };

/** Text as search compares it: lower case, no accents or apostrophes, one space between words. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʼʻ`]/g, '')
    .replace(/[øłßæœđðþıħς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

export const wordsOf = (text) => foldText(text).split(' ').filter(Boolean);

/** Folded text without words such as "gluten free", which match everything in this app and so narrow no search. */
export const withoutDietWords = (text) =>
  foldText(text)
    .replace(/\b(gluten ?free|gf|co?eliac)\b ?/g, '')
    .trim();

export const codePointCount = (text) => [...text].length;

export const clip = (text, maxCodePoints) => [...text].slice(0, maxCodePoints).join('');

/** People type "example.com". Any scheme that they did type is left for the schema to judge. */
export function typedLink(text) {
  const link = text.trim();
  if (!link) return null;
  return /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;
}

// Even at four bytes a character, the name fits the usual limit of 255 bytes.
const MAX_STEM = 56;

/** A `name.ext` made from a user's text, as every file system and file URI takes it. */
export function safeFileName(name) {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return `${clip(stem, MAX_STEM).replace(/^-|-$/g, '') || 'trip'}${name.slice(dot)}`;
}

/** By code unit, so that the order is the same on every device. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));
