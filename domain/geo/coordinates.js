import Coordinates from 'coordinate-parser';
import { decode, expand } from 'pluscodes';

const POSITION_CHARACTERS = /^[-\d\s.,:°'′’"″”NSEW]{3,60}$/i;
const DECIMAL_COMMAS = /^(\D*\d{1,2}),(\d+\D+\d{1,3}),(\d+\D*)$/;
const SECONDS_COMMA = /(\d),(\d+["″”])/g;
const PLUS_CODE = /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})([2-9CFGHJMPQRVWX]{0,5})(?![\w+])/i;
const FULL_PLUS_CODE_LENGTH = 11;

export const pointOf = (lat, lng) => (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined);

/** The library makes a position of almost any numbers, such as the "12 34" that starts an address. */
function looksLikePosition(text) {
  const numbers = text.match(/\d+(\.\d+)?/g) ?? [];
  if (!POSITION_CHARACTERS.test(text) || ![2, 4, 6].includes(numbers.length)) return false;
  const isInRange = (number, i) => (i % (numbers.length / 2) === 0 ? number <= 180 : number < 60);
  const isPlainPair = numbers.length === 2 && (text.includes(',') || numbers.every((number) => number.includes('.')));
  return numbers.every(isInRange) && (isPlainPair || /°|[NS].*[EW]/i.test(text));
}

/** The point that a text is nothing but: decimal degrees, or degrees and minutes with or without seconds. */
export function parseCoordinates(typed) {
  const text = typed
    .trim()
    .replace(/^[([](.*)[)\]]$/, '$1')
    .replace(DECIMAL_COMMAS, '$1.$2.$3')
    .replace(SECONDS_COMMA, '$1.$2')
    .replaceAll('−', '-')
    .replaceAll('º', '°')
    .replaceAll(';', ',')
    .replace(/(^|[\s,])\+/g, '$1');
  if (!looksLikePosition(text)) return undefined;
  try {
    const position = new Coordinates(text.toUpperCase());
    return pointOf(position.getLatitude(), position.getLongitude());
  } catch {
    // Throwing is the library's way to say that the text is not a position.
    return undefined;
  }
}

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
    const full = isShort ? reference && expand(code, { latitude: reference.lat, longitude: reference.lng }) : code;
    const centre = full && decode(full + finerDigits);
    return centre ? pointOf(centre.latitude, centre.longitude) : undefined;
  }
  return { isShort, pointNear, before: text.slice(0, found.index), after: text.slice(found.index + found[0].length) };
}
