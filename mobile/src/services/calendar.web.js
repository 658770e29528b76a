import { getDocumentAsync } from 'expo-document-picker';
import { datesToRead } from '../../../domain/calendar/importOffers.js';
import { LIMITS } from '../../../domain/limits.js';
import { i18n } from '../i18n';

export const CALENDAR_SOURCE = 'file';

/** A browser has no calendar, so this reads a file that the user chooses. Null if they choose none. */
export async function readCalendarEvents(trip) {
  const { assets } = await getDocumentAsync({ type: ['text/calendar', '.ics'] });
  const file = assets?.[0]?.file;
  if (!file) return null;
  if (file.size > LIMITS.calendarBytes)
    throw new Error(i18n.t('calendar.file.tooLarge', { megabytes: LIMITS.calendarBytes / 1024 / 1024 }));

  const { calendarText, readCalendar } = await import('./icsFormat.web');
  const text = calendarText(new Uint8Array(await file.arrayBuffer()));
  return { access: 'granted', ...readCalendar(text, { ...datesToRead(trip), timeZone: trip.timeZone }) };
}
