import { parseCoordinates } from './coordinates.js';
import { readMapLink } from './mapLinks.js';
import { splitAddress, splitLink } from './pastedText.js';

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
