// The short links that Waze and OpenStreetMap share are the position itself, written in letters.
// In both, each bit halves the range of the longitude and of the latitude in turn.
const FORMS = [
  { pattern: /\bwaze\.com\/ul\/h([\db-hjkmnp-z]{6,12})$/, alphabet: '0123456789bcdefghjkmnpqrstuvwxyz' },
  {
    pattern: /\b(?:osm|openstreetmap)\.org\/go\/([\w~]{4,12})-*$/,
    alphabet: 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~',
  },
];

/** The middle of what is left of the range from `-limit` to `limit`. */
const narrowed = (bits, limit) =>
  Number(bits.reduce((at, bit, i) => at + (bit === '1' ? limit : -limit) / 2 ** (i + 1), 0).toFixed(6));

/** The position in such a link, given without its query. */
export function shortLinkPoint(path) {
  const form = FORMS.find(({ pattern }) => pattern.test(path));
  if (!form) return undefined;
  const { pattern, alphabet } = form;
  // Adding the alphabet's size puts a 1 in front, which keeps the leading zeros.
  const bitsOf = (letter) => [...(alphabet.length + alphabet.indexOf(letter)).toString(2).slice(1)];
  const bits = [...pattern.exec(path)[1]].flatMap(bitsOf);
  const everyOther = (first) => bits.filter((_, i) => i % 2 === first);
  return { lat: narrowed(everyOther(1), 90), lng: narrowed(everyOther(0), 180) };
}
