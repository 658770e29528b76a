import { Linking, Platform } from 'react-native';
import { hasLocation, pointText } from '../../../domain/geo/points.js';

const PIN_LINKS = {
  ios: ({ lat, lng }, name) => `maps:?ll=${lat},${lng}&q=${name}`,
  android: ({ lat, lng }, name) => `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
  web: ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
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

// "+44 (0)20 …" writes the national prefix that an international call must leave out.
export const dial = (phone) => Linking.openURL(`tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
