// Reads a list that was typed or pasted: one place a line, as a name, an address, a link or a position.
import { parseCoordinates } from '../../../../domain/geo/coordinates.js';
import { readMapLink } from '../../../../domain/geo/mapLinks.js';
import { splitAddress, splitLink } from '../../../../domain/geo/pastedText.js';
import { foldText } from '../../../../domain/text.js';
import { oneLine, requireFewRows, rowOf } from './rows.js';

// A dash, dot or number that a notes app puts first, and a box to tick.
const BULLET = /^(?:[-*–—] |[•·▪◦☐☑✓] ?|\d{1,3}[.)] )?(?:\[[ x]?\] )?/i;
const BEFORE_NOTE = / [-–—] (.*)/;

function readLine(line) {
  const { link, words } = splitLink(oneLine(line.trim().replace(/\t+/g, ', ')).replace(BULLET, ''));
  const point = parseCoordinates(words);
  const [place, note = ''] = words.split(BEFORE_NOTE);
  const { name, address } = splitAddress(point ? '' : place);
  // Splitting at commas breaks up a position that is written with decimal commas.
  const after = place.slice(place.indexOf(name) + name.length + 1);
  const cells = { name, address, note, website: link ?? '', position: after };
  const row = /[\p{L}\p{N}]/u.test(words) || link ? rowOf(Object.entries(cells), point) : undefined;
  return row?.point ? { ...row, address: '' } : row;
}

function isLinkOf(named, linked) {
  if (!named.title || named.link || !linked?.link || linked.title) return false;
  const { name } = readMapLink(linked.link);
  return !name || foldText(name).startsWith(foldText(named.title));
}

/** A maps app shares a place as its name with its link on the next line. Only a paragraph of nothing else is read so. */
function readParagraph(lines) {
  const rows = lines.map(readLine).filter(Boolean);
  const names = rows.filter((_, i) => i % 2 === 0);
  const linkOf = (i) => rows[2 * i + 1];
  return names.every((row, i) => isLinkOf(row, linkOf(i)))
    ? names.map((row, i) => ({ ...row, link: linkOf(i).link }))
    : rows;
}

export function readLines(lines) {
  // A place takes at most two lines, so a list that is far too long is refused unread.
  requireFewRows(lines.filter((line) => line.trim()).length / 2);
  const paragraphs = [[]];
  for (const line of lines) {
    if (line.trim()) paragraphs.at(-1).push(line);
    else if (paragraphs.at(-1).length > 0) paragraphs.push([]);
  }
  return paragraphs.flatMap(readParagraph);
}
