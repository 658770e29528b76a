import { datesOf, tripLength } from '../../../../domain/dates.js';
import { api } from '../../api/client';
import { confirm } from '../../components';
import { t } from '../../i18n';
import { useSession } from '../../store/session';
import { flushQueue, readTrip, tripActions } from '../../sync';

/** Queued like any edit, so a trip can be started with no connection. `firstStop` is one stop or several. Gives its id. */
export async function createTrip(fields, city, firstStop = []) {
  const destination = city && { countryCode: city.countryCode, timeZone: city.timeZone, lat: city.lat, lng: city.lng };
  const tripId = await tripActions.createTrip(fields, {
    dayCount: tripLength(fields),
    destination,
    displayName: useSession.getState().user.displayName,
  });
  for (const { place, date, ...stop } of [firstStop].flat()) {
    const day = readTrip(tripId).days[Math.max(0, datesOf(fields).indexOf(date))];
    await tripActions.addStop(tripId, { ...stop, dayId: day.id }, { place });
  }
  return tripId;
}

function confirmDates({ redatedStopCount, displacedStopCount }) {
  const displaced = displacedStopCount > 0 ? t('trips.editor.displaced', { count: displacedStopCount }) : '';
  return confirm({
    title: t('trips.editor.confirmDates'),
    message: `${t('trips.editor.redated', { count: redatedStopCount })} ${displaced}`.trim(),
    confirmLabel: t('trips.editor.changeDates'),
  });
}

/** Title, destination and dates need a connection. False when the user backs out of moving stops. */
export async function changeOutline(tripId, changes) {
  await flushQueue();
  try {
    await tripActions.takeTrip(await api.patch(`/trips/${tripId}`, changes));
    return true;
  } catch (error) {
    if (error.code !== 'confirm_dates') throw error;
    return (await confirmDates(error.data)) && changeOutline(tripId, { ...changes, confirm: true });
  }
}
