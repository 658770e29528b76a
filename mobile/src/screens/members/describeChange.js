import { t } from '../../i18n';
import { shortDay } from '../../i18n/format';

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
  return [...names].map((name) => t(`members.history.fields.${name}`));
}

/** One history entry as a sentence, and the names of the fields that it touched. */
export function describeChange({ kind, userId, displayName, memberName, details }, trip, ownId) {
  const former = t('common.formerMember');
  const day = trip.days.findIndex(({ id }) => id === details.dayId) + 1;
  const sentence = t(`members.history.kinds.${kind}`, {
    context: day > 0 && kind === 'stop_moved' ? 'day' : undefined,
    name: userId === ownId ? t('members.history.you') : (displayName ?? former),
    member: memberName ?? former,
    role: details.role && t(`members.history.roles.${details.role}`),
    title: details.title,
    date: details.date && shortDay(details.date),
    day,
  });
  return { sentence, fields: fieldNames(details.fields ?? []) };
}

const TARGETS = {
  stop_changed: { kind: 'editStop', find: (trip, id) => trip.stops.find((stop) => stop.id === id) },
  stop_moved: { kind: 'editStop', find: (trip, id) => trip.stops.find((stop) => stop.id === id) },
  day_changed: { kind: 'editDay', find: (trip, id) => trip.days.find((day) => day.id === id) },
  trip_note: { kind: 'editTripNote', find: (trip) => trip },
};

/** The queued edit that puts one overwritten field back, or null when its record is gone or already has that text. */
export function restoringEdit({ kind, targetId }, field, text, trip) {
  const record = TARGETS[kind]?.find(trip, targetId);
  if (!record || record[field] === text) return null;
  return { kind: TARGETS[kind].kind, targetId, changes: { [field]: text } };
}
