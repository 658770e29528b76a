import plusCodes from 'pluscodes';
import { parseCoordinates, pointOf } from '../../../../domain/geo/coordinates.js';
import { readMapLink } from '../../../../domain/geo/mapLinks.js';
import { splitAddress, splitLink, trimPunctuation } from '../../../../domain/geo/pastedText.js';
import { distanceM } from '../../../../domain/geo/points.js';
import { citiesNamed, cityMeantBy, searchCities } from './gazetteer.js';

const PLUS_CODE = /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})([2-9CFGHJMPQRVWX]{0,5})(?![\w+])/i;
const FULL_PLUS_CODE_LENGTH = 11;

/**
 * A plus code in a text, with the words `before` and `after` it. `pointNear(reference)` gives its position.
 * A short code, such as "VFRR+3V", repeats about every 100 km, so it has no position without a reference.
 */
export function findPlusCode(text) {
  const found = PLUS_CODE.exec(text);
  if (!found) return undefined;
  const [code, finerDigits] = [found[1].toUpperCase(), found[2].toUpperCase()];
  const isShort = code.length < FULL_PLUS_CODE_LENGTH;
  function pointNear(reference) {
    const full = isShort
      ? reference && plusCodes.expand(code, { latitude: reference.lat, longitude: reference.lng })
      : code;
    const centre = full && plusCodes.decode(full + finerDigits);
    return centre ? pointOf(centre.latitude, centre.longitude) : undefined;
  }
  return { isShort, pointNear, before: text.slice(0, found.index), after: text.slice(found.index + found[0].length) };
}

const SAME_TRIP_M = 100_000;
const MAX_ADDRESS_PARTS = 8;
const NAMESAKES = 10;

/** The town in "Higashiyama Ward, Kyoto, Japan": the first part that names one, near the trip if it can be. */
function townIn(text, near) {
  // Postcodes and the two letters of a province or state are no part of a town's name.
  const parts = text.split(',', MAX_ADDRESS_PARTS).map((part) => part.replace(/\d+|(?<=\p{L} )[A-Z]{2}\b/gu, ''));
  const towns = [
    ...parts.flatMap((_, i) => cityMeantBy(parts.slice(i).join(',')) ?? []),
    ...parts.flatMap(citiesNamed),
    ...searchCities(parts.join(' '), NAMESAKES),
  ];
  return (near && towns.find((town) => distanceM(town, near) < SAME_TRIP_M)) || towns[0];
}

function readWords(text, near) {
  const code = findPlusCode(text);
  if (!code) return { point: parseCoordinates(text) };
  const [name, address] = [trimPunctuation(code.before), trimPunctuation(code.after)];
  return { point: code.pointNear(code.isShort && (townIn(address || name, near) ?? near)), name, address };
}

/**
 * What was typed or pasted: a `point` with any `name` and `address` that came with it, or else the `words` to search
 * for and the place to search `near`. `link` is the link that it held.
 */
export function readPasted(text, near) {
  const { link, words } = splitLink(text);
  const linked = link ? readMapLink(link) : {};
  if (linked.point) {
    // Without a line break, the words around a link are more likely a sentence than a name.
    const named = splitAddress(linked.name ?? (/\n/.test(words) ? words : ''));
    return { link, point: linked.point, name: named.name, address: linked.address ?? named.address };
  }
  const wanted = [linked.name, linked.address].filter(Boolean).join(', ') || words;
  return { link, words: wanted, near: linked.near ?? near, ...readWords(wanted, near) };
}
