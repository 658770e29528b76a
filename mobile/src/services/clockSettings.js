import { getCalendars } from 'expo-localization';

/** `firstWeekday` counts from Sunday, which is 0. */
export function readClockSettings() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // Expo counts from 1, and gives null for what the phone does not say.
  return { uses12Hours: uses24hourClock === false, firstWeekday: (firstWeekday ?? 2) - 1 };
}
