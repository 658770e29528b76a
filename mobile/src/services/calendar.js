// The legacy API is the one that also works in Expo Go.
import {
  EntityTypes,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { datesToRead, occurrenceOfPhoneEvent } from '../../../domain/calendar/importOffers.js';
import { addDays } from '../../../domain/dates.js';

export const CALENDAR_SOURCE = 'phone';

// Android leaves out events that only overlap the range, such as a stay that ends after the trip.
const MARGIN_DAYS = 62;

/**
 * `{ access, occurrences, unreadable }` around a trip's dates. `access` is granted, denied or undetermined,
 * and only `ask` shows the system's prompt.
 */
export async function readCalendarEvents(trip, { ask }) {
  const permission = await (ask ? requestCalendarPermissionsAsync() : getCalendarPermissionsAsync());
  if (!permission.granted) return { access: permission.status };

  const calendarIds = (await getCalendarsAsync(EntityTypes.EVENT)).map(({ id }) => id);
  const { from, to } = datesToRead(trip);
  const range = [new Date(addDays(from, -MARGIN_DAYS)), new Date(addDays(to, MARGIN_DAYS))];
  const events = calendarIds.length > 0 ? await getEventsAsync(calendarIds, ...range) : [];
  const occurrences = events.map((event) => occurrenceOfPhoneEvent(event, { platform: Platform.OS }));
  return { access: 'granted', occurrences, unreadable: [] };
}
