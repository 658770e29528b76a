import { typeHasField } from '../../../../domain/trips/stops.js';
import { i18n } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { editKindFor, findRecord } from '../../sync/actions';

const FIELD_NAMES = {
  title: 'name',
  type: 'type',
  time: 'time',
  activity: 'activity',
  note: 'note',
  notePrivate: 'notePrivacy',
  visited: 'visited',
  venueChecked: 'venueChecked',
  selfCatered: 'meals',
  meal: 'meal',
  link: 'link',
  durationMin: 'length',
  phone: 'phone',
  bookingRef: 'bookingRef',
  checkOutDate: 'checkOut',
  hasBreakfast: 'breakfast',
  mode: 'mode',
  serviceNumber: 'serviceNumber',
  seat: 'seat',
  arrival: 'arrival',
  cityId: 'city',
  travelMode: 'travelMode',
  placeId: 'place',
  lat: 'place',
  address: 'place',
  dayId: 'position',
  orderIndex: 'position',
  destinationCity: 'destination',
  startDate: 'dates',
  endDate: 'dates',
};

export function fieldNames(fields) {
  const names = new Set(fields.map((field) => FIELD_NAMES[field]).filter(Boolean));
  return [...names].map((name) => i18n.t(`members.history.fields.${name}`));
}

function contextOf(kind, details, day) {
  if (kind === 'collision' && !details.title) return details.date ? 'day' : 'trip';
  if (kind === 'day_changed' && details.fields?.includes('cityId')) return 'city';
  if (details.isIdea) return kind === 'stop_moved' || kind === 'stop_added' ? 'idea' : undefined;
  return day > 0 && kind === 'stop_moved' ? 'day' : undefined;
}

/** One history entry as a sentence, and the names of the fields that it touched. */
export function describeChange({ kind, userId, displayName, memberName, details }, trip, ownId) {
  const former = i18n.t('common.formerMember');
  const day = trip.days.findIndex(({ id }) => id === details.dayId) + 1;
  const sentence = i18n.t(`members.history.kinds.${kind}`, {
    context: contextOf(kind, details, day),
    name: userId === ownId ? i18n.t('members.history.you') : (displayName ?? former),
    member: memberName ?? former,
    role: details.role && i18n.t(`members.history.roles.${details.role}`),
    title: details.title,
    date: details.date && shortDay(details.date),
    day,
    count: details.count,
  });
  return { sentence, fields: fieldNames(details.fields ?? []) };
}

/** The queued edit that puts one overwritten text back, or null when its record is gone, has that text or has no such field. */
export function restoringEdit({ kind, targetId }, field, text, trip) {
  const record = kind !== 'trip_changed' && findRecord(trip, targetId);
  if (!record || record[field] === text || !typeHasField(record.type, field)) return null;
  return { kind: editKindFor(trip, targetId), targetId, changes: { [field]: text } };
}
