// Breaks text of any script into lines, and draws them. A style is `{ size, color, bold?, language?, rightToLeft? }`.
import bidiFactory from 'bidi-js';
import { fontFor } from './typefaces.js';

const bidi = bidiFactory();
const words = new Intl.Segmenter(undefined, { granularity: 'word' });

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const WRITTEN_WITHOUT_SPACES =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
// The fonts have no emoji. The joiners stay between letters, where Persian and Sinhala are spelt with them.
const UNPRINTABLE = /(?![\u200C\u200D]\p{L})\p{Default_Ignorable_Code_Point}|\p{Emoji_Presentation}/gu;
const CHARACTER = /\P{M}\p{M}*|\p{M}+/gu;
// Kerning all but closes the space after a 1, so that "+81 3" would read as "+813".
const NUMBER_WITH_SPACE = /^[\p{sc=Latin}\p{sc=Common}]*\d\s[\p{sc=Latin}\p{sc=Common}]*$/u;
const UNKERNED = { kern: false };
const STROKE_FOR_BOLD = 0.03;

const printable = (text) =>
  text
    .normalize()
    .replace(UNPRINTABLE, '')
    .replace(/\p{Cc}/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();

/** The parts that a line may break between. Punctuation stays with its word. */
function wordsOf(text) {
  return (text.match(/[^ ]+ ?/g) ?? []).flatMap((word) => {
    if (!WRITTEN_WITHOUT_SPACES.test(word)) return word;
    const parts = [];
    for (const { segment, isWordLike } of words.segment(word)) {
      const mayBreak = (isWordLike || /\p{Ps}/u.test(segment)) && !/\p{Ps}$/u.test(parts.at(-1) ?? '');
      if (mayBreak || parts.length === 0) parts.push(segment);
      else parts[parts.length - 1] += segment;
    }
    return parts;
  });
}

/** Splits `text` where it needs another font. What no font has is marked as missing rather than left out. */
function byFont(text, style) {
  const whole = !WRITTEN_WITHOUT_SPACES.test(text) && fontFor(text, style);
  if (whole) return [{ text, ...whole, features: NUMBER_WITH_SPACE.test(text) ? UNKERNED : undefined }];
  const found = (part) => fontFor(part, style) && { text: part, ...fontFor(part, style) };
  return joined(text.match(CHARACTER).map((character) => found(character) ?? found('\uFFFD')));
}

/** Neighbours in one font are drawn together, so that their letters join and the text can be searched. */
function joined(pieces) {
  const runs = [];
  for (const piece of pieces) {
    const last = runs.at(-1);
    if (last?.font === piece.font && last.features === piece.features)
      Object.assign(last, { text: last.text + piece.text, width: last.width + piece.width });
    else runs.push({ ...piece });
  }
  return runs;
}

/**
 * fontkit reverses a run of Arabic or Hebrew letters, but knows nothing of what lies between such runs.
 * So each other character is a piece of its own, with the `level` that Unicode's bidirectional algorithm gives it.
 */
function byDirection(word, levels, style) {
  return [...word.matchAll(/\p{L}[\p{L}\p{M}\u200C\u200D]*|./gu)].flatMap(({ 0: part, index }) => {
    const level = levels[index];
    const mirrored = level % 2 === 1 && part.length === 1 && bidi.getMirroredCharacter(part);
    return byFont(mirrored || part, style).map((piece) => ({ ...piece, level }));
  });
}

/** Rule L2 of that algorithm: from the highest level down, each stretch at or above the level is reversed. */
function inVisualOrder(pieces) {
  const ordered = [...pieces];
  for (let level = Math.max(...pieces.map((piece) => piece.level)); level > 0; level -= 1) {
    for (let start = 0, end = 0; start < ordered.length; start = ++end) {
      while (ordered[end]?.level >= level) end += 1;
      ordered.splice(start, end - start, ...ordered.slice(start, end).reverse());
    }
  }
  return ordered;
}

const widthOf = (pieces) => pieces.reduce((sum, { width }) => sum + width, 0);

function linesOfParagraph(doc, text, style, width) {
  const direction = style.rightToLeft ? 'rtl' : 'ltr';
  const levels = RIGHT_TO_LEFT.test(text) && bidi.getEmbeddingLevels(text, direction).levels;
  const measure = (word, at) =>
    (levels ? byDirection(word, levels.subarray(at), style) : byFont(word, style)).map((piece) => ({
      ...piece,
      width: doc.font(piece.font, style.size).widthOfString(piece.text, { features: piece.features }),
    }));

  const lines = [[]];
  let [at, used] = [0, 0];
  function place(word) {
    const pieces = measure(word, at);
    const characters = widthOf(pieces) > width ? word.match(CHARACTER) : [];
    if (characters.length > 1) return characters.forEach(place);
    if (used > 0 && used + widthOf(pieces) > width) [lines[lines.length], used] = [[], 0];
    lines.at(-1).push(...pieces);
    used += widthOf(pieces);
    at += word.length;
  }
  wordsOf(text).forEach(place);
  return lines.map((pieces) => (levels ? inVisualOrder(pieces) : joined(pieces)));
}

/** The lines of `text` within `width`, each for `drawLine`. */
export const breakLines = (doc, text, style, width) =>
  text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((paragraph) => linesOfParagraph(doc, printable(paragraph), style, width));

/** `align` is the share of the spare `width` that goes before the line: 0.5 centres it. */
export function drawLine(doc, line, style, { x, baseline, width, align = style.rightToLeft ? 1 : 0 }) {
  let left = x + (width - widthOf(line)) * align;
  for (const piece of line) {
    doc.font(piece.font, style.size).fillColor(style.color);
    if (piece.needsStroke) doc.strokeColor(style.color).lineWidth(style.size * STROKE_FOR_BOLD);
    doc.text(piece.text, left, baseline, {
      lineBreak: false,
      baseline: 'alphabetic',
      features: piece.features,
      fill: true,
      stroke: piece.needsStroke,
    });
    left += piece.width;
  }
}
