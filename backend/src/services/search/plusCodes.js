import plusCodes from 'pluscodes';
import { pointOf } from '../../../../domain/geo/coordinates.js';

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
