// What people paste is often a sentence, or a name and an address, with a link somewhere in it.
import { readMapLink } from './mapLinks.js';
import { parseCoordinates } from './coordinates.js';

const LINK = /(?:https?:\/\/|\b(?:geo|maps|waze|comgooglemaps):(?=\S)|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)[^\s<>。」]+/gi;
const HAS_SCHEME = /^[a-z]+:/i;

export const trimPunctuation = (text) => text.replace(/^[\s,;:·|–—<>()-]+|[\s,;:·|–—<(-]+$/g, '');

/** A closing bracket belongs to the link only if the link opened it. */
const withoutSentenceEnd = (link) => link.replace(link.includes('(') ? /[.,;!?"”]+$/ : /[.,;!?"”)]+$/, '');

const withScheme = (link) => (HAS_SCHEME.test(link) ? link : `https://${link}`);

/** A text's `link`, if it has one, and the `words` around it. Of several, it is the first that holds a position. */
export function splitLink(text) {
  const links = (text.match(LINK) ?? []).map(withoutSentenceEnd).map(withScheme);
  if (links.length === 0) return { words: text.trim() };
  const words = text.split(LINK).map(trimPunctuation).filter(Boolean).join(' ');
  return { link: links.find((link) => readMapLink(link).point) ?? links[0], words };
}

/** "Mama Eat, Via di San Cosimato 7" as a `name` and an `address`. */
export function splitAddress(text) {
  const [name, ...address] = text.split(/[,\n·]/).map((part) => part.trim());
  return { name, address: address.filter(Boolean).join(', ') };
}

/**
 * What typed or pasted text says of a venue without a search: its `name`, `address`, `link`, `lat` and `lng`.
 * The address is all of the words, since a name and the start of an address cannot be told apart.
 */
export function typedVenue(text) {
  const { link = null, words } = splitLink(text);
  const linked = link ? readMapLink(link) : { point: parseCoordinates(words), name: words };
  if (linked.point) return { name: linked.name ?? '', address: linked.address ?? '', link, ...linked.point };
  const written = (words || [linked.name, linked.address].filter(Boolean).join(', ')).replace(/\s*\n\s*/g, ', ');
  const address = /[,\d]/.test(written) ? written : '';
  return { name: splitAddress(written).name, address, link, lat: null, lng: null };
}
