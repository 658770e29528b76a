import { convert } from 'geo-coordinates-parser';
import plusCodes from 'pluscodes';

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
// The library reads "33.25 S" as 33°25′ and refuses whole degrees, so it gets only the forms that have minutes.
const DECIMAL_PAIR = new RegExp(
  String.raw`^([NS]?)\s*(${DECIMAL})\s*°?\s*([NS]?)[\s,;/]+([EW]?)\s*(${DECIMAL})\s*°?\s*([EW]?)$`,
  'i',
);
const DECIMAL_COMMAS = /^(\D*\d{1,2}),(\d+\D+\d{1,3}),(\d+\D*)$/;
const WITH_MINUTES = /^(?=.*[°NS])[-\d\s.,:;/°'′’"″”NSEW]{9,60}$/i;
const PLUS_CODE = /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})([2-9CFGHJMPQRVWX]{0,5})(?![\w+])/i;
const FULL_PLUS_CODE_LENGTH = 11;

export const pointOf = (lat, lng) => (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined);

const signed = (degrees, side) => (/[SW]/i.test(side) ? -Math.abs(degrees) : Number(degrees));

function withMinutes(text) {
  try {
    const { decimalLatitude, decimalLongitude } = convert(text, 7);
    return pointOf(decimalLatitude, decimalLongitude);
  } catch {
    // Throwing is the library's way to say that the text is not a position.
    return undefined;
  }
}

/** The point that a text is nothing but: decimal degrees, or degrees and minutes with or without seconds. */
export function parseCoordinates(typed) {
  const text = typed
    .trim()
    .replace(/^[([](.*)[)\]]$/, '$1')
    .replaceAll('−', '-')
    .replaceAll('º', '°');
  const pair = DECIMAL_PAIR.exec(text.replace(DECIMAL_COMMAS, '$1.$2.$3'));
  if (!pair) return WITH_MINUTES.test(text) ? withMinutes(text) : undefined;
  const [, beforeLat, lat, afterLat, beforeLng, lng, afterLng] = pair;
  const [latSide, lngSide] = [beforeLat + afterLat, beforeLng + afterLng];
  // "12 34" is more likely the start of an address.
  const isPosition = text.includes(',') || (latSide && lngSide) || (lat.includes('.') && lng.includes('.'));
  return isPosition ? pointOf(signed(lat, latSide), signed(lng, lngSide)) : undefined;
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
    const full = isShort
      ? reference && plusCodes.expand(code, { latitude: reference.lat, longitude: reference.lng })
      : code;
    const centre = full && plusCodes.decode(full + finerDigits);
    return centre ? pointOf(centre.latitude, centre.longitude) : undefined;
  }
  return { isShort, pointNear, before: text.slice(0, found.index), after: text.slice(found.index + found[0].length) };
}
