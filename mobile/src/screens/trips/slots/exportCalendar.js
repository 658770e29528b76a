import { toast, toastError } from '../../../components';
import { t } from '../../../i18n';
import { shareFile } from '../../../services/shareFile';

async function shareItinerary(trip) {
  const { writeItinerary } = await import('../../../services/icsFormat');
  await shareFile({ name: `${trip.title}.ics`, mimeType: 'text/calendar', text: writeItinerary(trip, Date.now()) });
}

/** Shares the itinerary as an .ics file, and shows why if it cannot. */
export async function exportCalendar(trip) {
  if (trip.stops.length === 0) toast(t('calendar.nothingToExport'));
  else await shareItinerary(trip).catch(toastError);
}
