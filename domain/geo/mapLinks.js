// Reads a position and a name out of the text of a map link. A link is never fetched, so most short ones give nothing.
import { parseCoordinates, pointOf } from './coordinates.js';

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
function shortLinkPoint(path) {
  const form = FORMS.find(({ pattern }) => pattern.test(path));
  if (!form) return undefined;
  const { pattern, alphabet } = form;
  // Adding the alphabet's size puts a 1 in front, which keeps the leading zeros.
  const bitsOf = (letter) => [...(alphabet.length + alphabet.indexOf(letter)).toString(2).slice(1)];
  const bits = [...pattern.exec(path)[1]].flatMap(bitsOf);
  const everyOther = (first) => bits.filter((_, i) => i % 2 === first);
  return { lat: narrowed(everyOther(1), 90), lng: narrowed(everyOther(0), 180) };
}

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const GOOGLE_MARKER = new RegExp(`!3d(?<lat>${NUMBER})!4d(?<lng>${NUMBER})`, 'g');
// Each of a route's stops opens with "!1m", and not all have a position. One that another follows is not the end.
const GOOGLE_ROUTE_END = new RegExp(`!1d(?<lng>${NUMBER})!2d(?<lat>${NUMBER})(?!.*!1m)`, 'g');
const CAMERA = new RegExp(`(?:/@|#map=[\\d.]+/)(?<lat>${NUMBER})[,/](?<lng>${NUMBER})`, 'g');
const GOOGLE_PATH = /\/maps\/(place|dir|search)\/(.*)/;
const LABELLED = /^(?<position>.*?)\s*\((?<label>.*)\)$/;
const LABEL_FIRST = /^(?<label>.*)@(?<position>.*)$/;
const PLUS_CODE_PAGE = /\/\/plus\.codes\/(.+)/;

// Parameters of Google's, Apple's and Waze's links. Each may hold a position or words.
const DESTINATION_KEYS = ['destination', 'daddr', 'to'];
const PLACE_KEYS = ['name', 'q', 'query', 'coordinate', 'latlng'];
const CAMERA_KEYS = ['ll', 'center', 'sll'];

function lastPoint(text, pattern) {
  const found = [...text.matchAll(pattern)].at(-1);
  return found && pointOf(Number(found.groups.lat), Number(found.groups.lng));
}

const decoded = (text) => new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text');

/** "41.89,12.49", "41.89,12.49(Colosseum)", "Colosseum@41.89,12.49" or "Colosseum". Of "A to:B", it reads B. */
function readValue(stops) {
  const value = stops.split(' to:').at(-1);
  const { position = value, label } = (LABELLED.exec(value) ?? LABEL_FIRST.exec(value))?.groups ?? {};
  const point = parseCoordinates(position.replace(/^(ll\.|loc:)/, ''));
  if (point) return { point, name: label };
  return /^place(_id:|\.)/.test(value) ? {} : { name: value.trim() };
}

function readGooglePath(path) {
  const [, kind, rest] = GOOGLE_PATH.exec(path) ?? [];
  if (!kind) return [];
  const parts = rest.split('/').filter((part) => part && !/^(@|data=|am=)/.test(part));
  const named = readValue(decoded(parts.at(kind === 'dir' ? -1 : 0) ?? ''));
  if (kind === 'dir') return [named, { point: lastPoint(decoded(rest), GOOGLE_ROUTE_END) }];
  return [{ point: lastPoint(decoded(rest), GOOGLE_MARKER) }, named];
}

/**
 * What a link says: a `point`, a `name` and an `address`, any of which may be missing. A marker or a route's end
 * comes before the centre of the view. A search or route that gives only words has that centre as `near` instead.
 */
export function readMapLink(link) {
  const [, path, query = ''] = /^([^?#]*)(?:\?([^#]*))?/.exec(link);
  // A link that is copied from an email's source has "&amp;" between its parameters.
  const params = new URLSearchParams(query.replaceAll('&amp;', '&'));
  // In Europe, Google's cookie page stands in front of the map and carries its link.
  if (params.has('continue')) return readMapLink(params.get('continue'));
  const valuesOf = (keys) => keys.filter((key) => params.get(key)).map((key) => readValue(params.get(key)));
  const [, geoPosition = ''] = /^geo:([^,;]+,[^,;]+)/i.exec(path) ?? [];
  // Android writes "geo:0,0?q=…" for a link whose position is all in its query.
  const geoPoint =
    params.has('q') && /^0(\.0+)?,0(\.0+)?$/.test(geoPosition) ? undefined : parseCoordinates(geoPosition);

  const destinations = valuesOf(DESTINATION_KEYS);
  const readings = [
    ...(destinations.length > 0 ? destinations : [...readGooglePath(path), ...valuesOf(PLACE_KEYS)]),
    { point: parseCoordinates(`${params.get('mlat')},${params.get('mlon')}`) },
    { point: parseCoordinates(params.get('route')?.split(';').at(-1) ?? '') },
    { point: geoPoint ?? shortLinkPoint(path) },
    { name: PLUS_CODE_PAGE.exec(path)?.[1].replace(/%2B/i, '+') },
  ];
  const marker = readings.find(({ point }) => point)?.point;
  const name = readings.find((reading) => reading.name)?.name;
  const address = params.get('address') ?? undefined;
  const camera = valuesOf(CAMERA_KEYS).find(({ point }) => point)?.point ?? lastPoint(link, CAMERA);

  const isAboutCamera = !name || params.has('ll') || path.includes('/maps/place/');
  const point = marker ?? (isAboutCamera && !(name && destinations.length > 0) ? camera : undefined);
  return { point, name, address, near: point ? undefined : camera };
}
