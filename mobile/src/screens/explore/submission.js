// From what was typed in the Submit form to what the API takes. `kind` is community, user (a private pin) or truck.
import { addDays } from '../../../../domain/dates.js';

/** People type "example.com". Any scheme that they did type is left for the schema to judge. */
export function typedLink(text) {
  const link = text.trim();
  if (!link) return null;
  return /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;
}

const wall = (date, time) => (date && time ? `${date}T${time}` : undefined);

export function toSubmission(kind, values) {
  const { id, lat, lng, address, gfLevel, gfNote } = values;
  const shared = { id, lat, lng, address, gfLevel, gfNote };
  if (kind === 'truck') {
    const { truckName, date, startsAt, endsAt, overnight } = values;
    const endDate = date && overnight ? addDays(date, 1) : date;
    return { ...shared, truckName, startsAt: wall(date, startsAt), endsAt: wall(endDate, endsAt) };
  }
  const { name, type, phone, website } = values;
  return { ...shared, name, type, source: kind, phone: phone.trim() || null, website: typedLink(website) };
}
