import { useMemo } from 'react';
import { deviceDate } from '../../../domain/dates.js';
import { useOwnVisits } from '../store/visits';

/** The user, as the rules of domain/places/visits.js need them. A mark is here at once, with or without a signal. */
export function useTraveller() {
  const marks = useOwnVisits((state) => state.marks);
  const today = deviceDate(new Date());
  return useMemo(() => ({ today, marks }), [today, marks]);
}
