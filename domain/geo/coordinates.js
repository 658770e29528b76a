import Coordinates from 'coordinate-parser';

const POSITION_CHARACTERS = /^[-\d\s.,:°'′’"″”NSEW]{3,60}$/i;
const DECIMAL_COMMAS = /^(\D*\d{1,2}),(\d+\D+\d{1,3}),(\d+\D*)$/;
const SECONDS_COMMA = /(\d),(\d+["″”])/g;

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
