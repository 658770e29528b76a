import { Linking, Platform } from 'react-native';

const LINKS = {
  ios: ({ lat, lng }, name) => `maps:?ll=${lat},${lng}&q=${name}`,
  android: ({ lat, lng }, name) => `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
  web: ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
};

// Android reads a bracket in the name as the end of the label.
const escapeName = (name) => encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

export const openInMapsApp = (point, name) => Linking.openURL(LINKS[Platform.OS](point, escapeName(name)));
