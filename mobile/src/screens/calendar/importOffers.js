import { stopFieldsFromOffer } from '../../../../domain/calendarImport.js';
import { hasLocation } from '../../../../domain/geo.js';
import { geocodeOffers } from '../../api/calendar';
import { t } from '../../i18n';
import { tripActions } from '../../sync';

export const titleOf = ({ title }) => title || t('calendar.untitled');

/** Makes a stop of each offer, and gives a sentence that says how it went. Only `lookUp` needs a connection. */
export async function importOffers(trip, offers, { lookUp }) {
  const matches = lookUp ? await geocodeOffers(offers, trip) : new Map();
  let unpinned = 0;
  for (const offer of offers) {
    const fields = stopFieldsFromOffer({ ...offer, title: titleOf(offer) }, matches.get(offer.location));
    await tripActions.addStop(trip.id, { ...fields, dayId: trip.days.find(({ date }) => date === offer.date).id });
    if (!hasLocation(fields)) unpinned += 1;
  }
  const added = t('calendar.imported', { count: offers.length });
  return unpinned > 0 ? t('calendar.importedWithoutPins', { added, count: unpinned }) : added;
}
