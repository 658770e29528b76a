import { MINUTE_MS, SECOND_MS } from '../../../domain/dates.js';

const OPTIONS = { maximumAge: 2 * MINUTE_MS, timeout: 12 * SECOND_MS };

const isAllowed = async () => (await navigator.permissions?.query({ name: 'geolocation' }))?.state === 'granted';

export async function currentPosition({ ask = false } = {}) {
  if (!navigator.geolocation || !(ask || (await isAllowed()))) return null;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      OPTIONS,
    ),
  );
}
