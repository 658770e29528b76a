import * as Location from 'expo-location';
import { MINUTE_MS, SECOND_MS } from '../../../domain/dates.js';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;
const RECENT = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

/** Indoors a fix may never come, and expo-location has no timeout of its own. */
function freshFix() {
  let timer;
  const gaveUp = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
  });
  const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return Promise.race([fix, gaveUp]).finally(() => clearTimeout(timer));
}

/** `{ lat, lng }`, or null without permission or a fix. Only with `ask` may the system show a prompt. */
export async function currentPosition({ ask = false } = {}) {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted || !(ask || (await Location.hasServicesEnabledAsync()))) return null;
    const fix = (await Location.getLastKnownPositionAsync(RECENT)) ?? (await freshFix());
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    // Location is switched off for the whole phone, which callers treat like a refusal.
    return null;
  }
}
