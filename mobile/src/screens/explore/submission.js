// Converts between the Submit form's fields and the API's. `kind` is community, user (a private pin) or truck.
import { addDays, deviceDate } from '../../../../domain/dates.js';
import { datePart, timePart } from '../../../../domain/localTime.js';
import { typedLink } from '../../../../domain/text.js';
import { searchPoint } from '../../api/explore';
import { i18n } from '../../i18n';

/** The event editor's parameters, so that its search and its pin start in the area that Explore shows. */
export const eventStart = (area) => (area ? { cityId: area.cityId, ...searchPoint(area) } : {});

/** The two schemas call the one name field differently. */
export const nameFields = (name) => ({ name, truckName: name });

export const blankForm = (pin) => ({
  venue: pin && { lat: pin.lat, lng: pin.lng, name: i18n.t('common.venue.droppedPin') },
  lat: pin?.lat,
  lng: pin?.lng,
  address: '',
  ...nameFields(''),
  type: 'restaurant',
  phone: '',
  website: '',
  gfLevel: 'unknown',
  gfNote: '',
  date: deviceDate(new Date()),
  startsAt: null,
  endsAt: null,
  overnight: false,
});

/** A form for adding one's own claim about a known place. It starts with the place's name and position only. */
export function formAtVenue({ name, type, lat, lng, address }) {
  return { ...blankForm({ lat, lng }), ...nameFields(name), type, address, venue: { name, lat, lng, address } };
}

export const formOfPlace = (place) => ({
  ...formAtVenue(place),
  ...place.submitted,
  phone: place.phone ?? '',
  website: place.website ?? '',
});

export function formOfTruckStop({ truckName, gfLevel, gfNote, localStart, localEnd, ...truckStop }) {
  return {
    ...formAtVenue({ ...truckStop, name: truckName, type: 'food_truck' }),
    gfLevel,
    gfNote,
    date: datePart(localStart),
    startsAt: timePart(localStart),
    endsAt: timePart(localEnd),
    overnight: datePart(localEnd) > datePart(localStart),
  };
}

/** Only what differs from the form as it was opened, so that a stay of several days, which the form cannot show, is kept. */
export function changesOf(kind, initial, values) {
  const [before, after] = [toSubmission(kind, initial), toSubmission(kind, values)];
  return Object.fromEntries(Object.entries(after).filter(([field, value]) => value !== before[field]));
}

const localTime = (date, time) => (date && time ? `${date}T${time}` : undefined);

export function toSubmission(kind, values) {
  const { lat, lng, address, gfLevel, gfNote } = values;
  const shared = { lat, lng, address, gfLevel, gfNote };
  if (kind === 'truck') {
    const { truckName, date, startsAt, endsAt, overnight } = values;
    const endDate = date && overnight ? addDays(date, 1) : date;
    return { ...shared, truckName, startsAt: localTime(date, startsAt), endsAt: localTime(endDate, endsAt) };
  }
  const { name, type, phone, website } = values;
  return { ...shared, name, type, source: kind, phone: phone.trim() || null, website: typedLink(website) };
}
