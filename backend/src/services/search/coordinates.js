const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const DECIMAL = new RegExp(
  String.raw`(?:^\(?|^geo:|^http.*?(?:@|[?&](?:q|ll|query)=|#map=\d+/))(-?${NUMBER})\s*(?:[,;/\s]|%2C)\s*(-?${NUMBER})(?:\)?$|[,;?&/])`,
  'i',
);
const ANGLE = String.raw`(${NUMBER})\s*°?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*["″”]\s*)?`;
const COMPASS = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

const DECIMAL_COMMAS = /^(\(?-?\d{1,2}),(\d+\D+\d{1,3}),(\d+\D*)$/;

const toDegrees = ([degrees, minutes = 0, seconds = 0, side]) =>
  (Number(degrees) + minutes / 60 + seconds / 3600) * (/[SW]/i.test(side) ? -1 : 1);

function readPair(text) {
  const compass = COMPASS.exec(text);
  if (compass) return [toDegrees(compass.slice(1, 5)), toDegrees(compass.slice(5))];
  const decimal = DECIMAL.exec(text)?.slice(1);
  // "12 34" is more likely the start of an address.
  return decimal && (text.includes(',') || decimal.every((number) => number.includes('.'))) && decimal.map(Number);
}

/** The point in pasted text: decimal degrees, degrees with a compass side, a `geo:` link or a map link. */
export function parseCoordinates(text) {
  const [lat, lng] = readPair(text.trim().replaceAll('−', '-').replace(DECIMAL_COMMAS, '$1.$2.$3')) || [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
