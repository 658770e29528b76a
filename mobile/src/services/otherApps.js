import { Linking, Platform } from 'react-native';
import { hasLocation, pointText, webPinLink } from '../../../domain/geo/points.js';

const PIN_LINKS = {
  ios: ({ lat, lng }, name) => `maps:?ll=${lat},${lng}&q=${name}`,
  android: ({ lat, lng }, name) => `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
  web: webPinLink,
};

// OpenStreetMap's own search finds only exact names and addresses, so a browser searches Google's map.
const SEARCH_LINKS = {
  ios: (words, near) => `maps:?q=${words}${near ? `&sll=${near}` : ''}`,
  android: (words, near) => `geo:${near ?? '0,0'}?q=${words}`,
  web: (words, near) => `https://www.google.com/maps/search/${words}${near ? `/@${near},14z` : ''}`,
};

// Android reads a bracket in the name as the end of the label.
const escapeName = (name) => encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

export const searchMapsApp = (words, near) =>
  Linking.openURL(SEARCH_LINKS[Platform.OS](escapeName(words), hasLocation(near) ? pointText(near) : undefined));

/** Shows a stop or place at its position. With none, the maps app searches for its `address`. */
export const openInMapsApp = (venue, name) =>
  hasLocation(venue)
    ? Linking.openURL(PIN_LINKS[Platform.OS](venue, escapeName(name)))
    : searchMapsApp(venue.address || name);

const googleLink = (points, mode) =>
  [
    'https://www.google.com/maps/dir/?api=1',
    points.length > 1 && `origin=${points[0]}`,
    `destination=${points.at(-1)}`,
    points.length > 2 && `waypoints=${points.slice(1, -1).join('%7C')}`,
    `travelmode=${mode === 'walk' ? 'walking' : 'driving'}`,
  ]
    .filter(Boolean)
    .join('&');

// Every iPhone reads the first form. Only the second has waypoints, and it needs iOS 18.4.
function appleLink(points, mode) {
  const [first, last] = [points[0], points.at(-1)];
  const start = points.length > 1 ? `saddr=${first}&` : '';
  if (points.length <= 2) return `https://maps.apple.com/?${start}daddr=${last}&dirflg=${mode === 'walk' ? 'w' : 'd'}`;
  const waypoints = points.slice(1, -1).map((point) => `&waypoint=${point}`);
  return `https://maps.apple.com/directions?source=${first}${waypoints.join('')}&destination=${last}&mode=driving`;
}

function hasAppleWaypoints() {
  if (Platform.OS !== 'ios') return true;
  const [major, minor = 0] = String(Platform.Version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

const DIRECTIONS = {
  // Google's app takes 9 waypoints and a phone's browser 3. Only on Android can the app be counted on.
  google: { mostWaypoints: () => (Platform.OS === 'android' ? 9 : 3), link: googleLink },
  // Apple Maps takes 15 stops in all, and only by car.
  apple: { mostWaypoints: (mode) => (mode === 'drive' && hasAppleWaypoints() ? 13 : 0), link: appleLink },
  // Android hands a geo: link to the app that the user chose. It holds a destination and nothing else.
  phone: { mostWaypoints: () => 0, link: (points) => `geo:${points.at(-1)}?q=${points.at(-1)}` },
};

/** The apps that can give directions on this device, its usual one first. */
export const directionsApps = () =>
  ({ ios: ['apple', 'google'], android: ['google', 'phone'], web: ['google', 'apple'] })[Platform.OS];

/** How many stops one link to `app` may hold between its two ends. */
export const mostWaypoints = (app, mode) => DIRECTIONS[app].mostWaypoints(mode);

export const openDirections = (app, { points, mode }) =>
  Linking.openURL(DIRECTIONS[app].link(points.map(pointText), mode));

/** The link names no start, so the maps app begins where it finds the user. */
export const openDirectionsTo = (app, point, mode) => openDirections(app, { points: [point], mode });

// "+44 (0)20 …" writes the national prefix that an international call must leave out.
export const dial = (phone) => Linking.openURL(`tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
