import { hoursOnPhone } from '../../api/meals';
import { toast, toastError } from '../../components';
import { warningText } from '../../components/trips/stopWords';
import { i18n } from '../../i18n';
import { shareFile } from '../../services/shareFile';

async function shareItinerary(trip) {
  const { writeItinerary } = await import('../../services/icsFormat');
  const text = writeItinerary(trip, Date.now(), { hoursByPlace: hoursOnPhone(trip.id), warningText });
  await shareFile({ name: `${trip.title}.ics`, mimeType: 'text/calendar', text });
}

/** Shares the itinerary as an .ics file, and shows why if it cannot. */
export async function exportCalendar(trip) {
  if (trip.stops.length === 0) toast(i18n.t('calendar.nothingToExport'));
  else await shareItinerary(trip).catch(toastError);
}
