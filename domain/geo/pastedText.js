// What people paste is often a sentence, or a name and an address, with a link somewhere in it.
const LINK = /(?:https?:\/\/|\b(?:geo|maps|waze|comgooglemaps):(?=\S)|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)[^\s<>]+/i;
const HAS_SCHEME = /^[a-z]+:/i;

export const trimPunctuation = (text) => text.replace(/^[\s,;:·|–—<>()-]+|[\s,;:·|–—<(-]+$/g, '');

/** A closing bracket belongs to the link only if the link opened it. */
const withoutSentenceEnd = (link) => link.replace(link.includes('(') ? /[.,;!?"”]+$/ : /[.,;!?"”)]+$/, '');

/** The first `link` in a text, if it has one, and the `words` around it. */
export function splitLink(text) {
  const found = LINK.exec(text);
  if (!found) return { words: text.trim() };
  const link = withoutSentenceEnd(found[0]);
  const around = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  const words = around.map(trimPunctuation).filter(Boolean).join(' ');
  return { link: HAS_SCHEME.test(link) ? link : `https://${link}`, words };
}

/** "Mama Eat, Via di San Cosimato 7" as a `name` and an `address`. */
export function splitAddress(text) {
  const [name, ...address] = text.split(/[,\n·]/).map((part) => part.trim());
  return { name, address: address.filter(Boolean).join(', ') };
}
