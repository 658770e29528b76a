const EARTH_RADIUS_M = 6371008.8;
export const radians = (degrees) => (degrees * Math.PI) / 180;
const degrees = (angle) => (angle * 180) / Math.PI;

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Zero is a coordinate; null is not. */
export const hasLocation = (point) => Number.isFinite(point?.lat) && Number.isFinite(point?.lng);

export function distanceM(a, b) {
  const chord =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const boxHolds = ({ south, north, west, east }, { lat, lng }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** The boxes that cover a circle: two when it crosses longitude 180. */
export function boxesAround({ lat, lng }, radiusM) {
  const angle = radiusM / EARTH_RADIUS_M;
  const [south, north] = [Math.max(-90, lat - degrees(angle)), Math.min(90, lat + degrees(angle))];
  if (south === -90 || north === 90) return [{ south, north, west: -180, east: 180 }];

  const reach = degrees(Math.asin(Math.sin(angle) / Math.cos(radians(lat))));
  const [west, east] = [lng - reach, lng + reach];
  if (west >= -180 && east <= 180) return [{ south, north, west, east }];
  return [
    { south, north, west: west < -180 ? west + 360 : west, east: 180 },
    { south, north, west: -180, east: east > 180 ? east - 360 : east },
  ];
}

/** A point as the API takes it in a query. */
export const pointText = ({ lat, lng }) => `${lat},${lng}`;

/** Opens a position on a map in any browser. */
export const webPinLink = ({ lat, lng }) =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;
