// How the trip editor keeps its cities' nights and its dates in step. The form's `visits` is null until a row is
// changed, and until then the rows are worked out from the dates, as the server would.
import { addDays, tripLength } from '../../../../domain/dates.js';
import { dateRange } from '../../../../domain/schemas/trips.js';
import { fittedTo, totalNights, visitsOf } from '../../../../domain/trips/cityNights.js';
import { i18n } from '../../i18n';

const isRange = (range) => dateRange.safeParse(range).success;

/** The first day, unless it is missing or half typed. */
export const firstDayOf = ({ startDate }) => (isRange({ startDate, endDate: startDate }) ? startDate : null);

export function shownVisits(values, trip) {
  if (values.visits?.length > 1) return values.visits;
  const range = isRange(values) ? values : trip;
  if (!trip || values.visits) return [{ key: 0, nights: range ? tripLength(range) - 1 : 0 }];
  return visitsOf(trip, range).map((visit, key) => ({ ...visit, key }));
}

/** The form's changes for new rows: the last day follows the nights. */
export function withVisits(values, visits) {
  const startDate = firstDayOf(values);
  return { visits, ...(startDate && { endDate: addDays(startDate, totalNights(visits)) }) };
}

/** The form's changes for new dates: a first day moves the whole route, and a last day lengthens its last city. */
export function withDates(values, dates) {
  const next = { ...values, ...dates };
  if (!(values.visits?.length > 1)) return dates;
  if ('startDate' in dates && !dates.endDate) return { ...dates, ...withVisits(next, values.visits) };
  return isRange(next) ? { ...dates, visits: fittedTo(values.visits, tripLength(next) - 1) } : dates;
}

export function visitsProblem(visits, range) {
  if (visits.slice(1).some(({ city }) => !city)) return i18n.t('cities.editor.pick');
  const nights = totalNights(visits);
  return nights >= tripLength(range) ? i18n.t('cities.editor.tooManyNights', { nights }) : null;
}
