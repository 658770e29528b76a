import { isConverted, setsVenue, stopFromOffer } from '../../../../../domain/calendar/importOffers.js';
import { hasLocation } from '../../../../../domain/geo/points.js';
import { timePart, localTimeAt } from '../../../../../domain/localTime.js';
import { geocodeOffers } from '../../../api/calendar';
import { i18n } from '../../../i18n';
import { clockText } from '../../../i18n/format';
import { tripActions } from '../../../sync';

export const titleOf = ({ title }) => title || i18n.t('calendar.untitled');

export const cityOfZone = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

/** The time that the calendar shows, such as "16:20 New York time". */
export const writtenTime = ({ start, zone }, timeText = clockText) =>
  i18n.t(zone ? 'calendar.timeInZone' : 'calendar.timeInCalendar', {
    time: timeText(timePart(start)),
    city: zone && cityOfZone(zone),
  });

async function addStop(trip, { occurrence }, { fields, place }) {
  // A flight with no pin is shown on the trip's clock, so its note keeps the time that is on the ticket.
  // It is written as HH:mm on any clock, which is how `updateStop` finds it whatever language the note is in.
  const note = occurrence.zone && isConverted({ occurrence, time: fields.time }) && writtenTime(occurrence, String);
  await tripActions.addStop(trip.id, { ...fields, ...(note && { note }) }, { place });
}

async function updateStop(trip, { occurrence, update }, { fields, place }) {
  const { stop } = update;
  const { zone } = occurrence;
  const before = zone && update.start.endsWith('Z') && timePart(localTimeAt(Date.parse(update.start), zone));
  const isNoted = before && stop.note.includes(before) && stop.note.includes(cityOfZone(zone));
  const note = isNoted && stop.note.replace(before, timePart(occurrence.start));
  await tripActions.editStop(trip.id, stop.id, { ...fields, ...(note && { note }) }, { place });
}

function outcomeText({ added, updated, unpinned }) {
  const counts = [
    added > 0 && i18n.t('calendar.imported', { count: added }),
    updated > 0 && i18n.t('calendar.updated', { count: updated }),
    unpinned > 0 && i18n.t('calendar.unpinned', { count: unpinned }),
  ];
  return counts.filter(Boolean).join(', ');
}

/** Adds or updates a stop for each offer, and gives a sentence that says how it went. Only `lookUp` needs a connection. */
export async function importOffers(trip, offers, { lookUp }) {
  const matches = lookUp ? await geocodeOffers(offers.filter(setsVenue), trip) : new Map();
  const outcome = { added: 0, updated: 0, unpinned: 0 };
  for (const offer of offers) {
    const edit = stopFromOffer(trip, { ...offer, title: titleOf(offer) }, matches.get(offer));
    await (offer.update ? updateStop : addStop)(trip, offer, edit);
    outcome[offer.update ? 'updated' : 'added'] += 1;
    if (setsVenue(offer) && !hasLocation(edit.fields)) outcome.unpinned += 1;
  }
  return outcomeText(outcome);
}
