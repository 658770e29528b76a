import { datesOf, tripLength } from '../../../../domain/dates.js';
import { cityEdits, namedCities } from '../../../../domain/trips/dayCity.js';
import { findCity } from '../../api/search';
import { saveOutline, undoDateChange } from '../../api/trips';
import { confirm, toast, toastWithUndo } from '../../components';
import { i18n } from '../../i18n';
import { cityArea, dateRangeText } from '../../i18n/format';
import { useSession } from '../../store/session';
import { flushQueue, readTrip, tripActions } from '../../sync';
import { stopIn } from '../../sync/actions';

/**
 * The town for a destination that was typed and not picked: the likeliest, if the user agrees, or null to keep the
 * text. With no connection it is undefined, which leaves it to the server to take a name that can mean only one town.
 */
export async function askWhichCity(text) {
  const found = await findCity(text).catch(() => null);
  if (!found) return undefined;
  const [city] = found.items;
  if (!city) return null;
  const say = (key) => i18n.t(`trips.editor.whichCity.${key}`, { name: city.name, area: cityArea(city) });
  const question = {
    title: say('title'),
    message: say('message'),
    confirmLabel: say('confirm'),
    cancelLabel: say('cancel'),
  };
  return (await confirm(question)) ? city : null;
}

/**
 * Queued like any edit, so a trip can be started with no connection. `firstStop` is one stop or several, and `cities`
 * holds each day's city. Gives the trip's id.
 */
export async function createTrip(fields, city, firstStop = [], cities = []) {
  const dayCities = namedCities(cities, fields.cityId);
  const dayCityIds = dayCities.map((named) => named?.id ?? null);
  const destination = city && { countryCode: city.countryCode, timeZone: city.timeZone, lat: city.lat, lng: city.lng };
  const tripId = await tripActions.createTrip(
    { ...fields, dayCityIds },
    {
      dayCount: tripLength(fields),
      destination,
      dayCities,
      displayName: useSession.getState().user.displayName,
    },
  );
  for (const { place, event, truckStop, date, ...stop } of [firstStop].flat()) {
    const day = readTrip(tripId).days[Math.max(0, datesOf(fields).indexOf(date))];
    await tripActions.addStop(tripId, { ...stop, dayId: day.id }, { place, event, truckStop });
  }
  return tripId;
}

/** Queues the edits that give each day of the trip its city in `cities`. */
export async function saveCities(trip, cities) {
  for (const { dayId, city } of cityEdits(trip, cities))
    await tripActions.editDay(trip.id, dayId, { cityId: city?.id ?? null }, { city });
}

/**
 * Title, destination and dates need a connection. When stops or notes would move, `askAboutDates(effects)` gives the
 * user's choices, or null if they back out. Resolves to whether the trip was changed.
 */
export async function changeOutline(tripId, changes, askAboutDates) {
  await flushQueue(tripId);
  try {
    await tripActions.takeTrip(await saveOutline(tripId, changes));
    return true;
  } catch (error) {
    if (error.code !== 'confirm_dates') throw error;
    const choices = await askAboutDates(error.data);
    if (!choices) return false;
    const trip = await saveOutline(tripId, { ...changes, ...choices, confirm: true });
    await tripActions.takeTrip(trip);
    const undo = () => undoDateChange(tripId).then(() => toast(i18n.t('trips.dates.undone')));
    toastWithUndo(i18n.t('trips.dates.changed', { dates: dateRangeText(trip) }), undo);
    return true;
  }
}

export async function deleteWithUndo(tripId, stopId) {
  const trip = readTrip(tripId);
  const stop = stopIn(trip, stopId);
  await tripActions.deleteStop(tripId, stopId);
  const undo = () => tripActions.restoreStop(tripId, stop, { place: trip.places[stop.placeId] });
  toastWithUndo(i18n.t('trips.stop.deleted', { title: stop.title }), undo);
}

export async function moveToIdeasWithUndo(tripId, { id, title }) {
  toastWithUndo(i18n.t('ideas.moved', { title }), await tripActions.moveToIdeas(tripId, id));
}
