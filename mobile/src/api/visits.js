import { useMemo } from 'react';
import { deviceDate } from '../../../domain/dates.js';
import { ownIllMonths } from '../../../domain/places/visits.js';
import { useOwnVisits } from '../store/visits';

/** The user, as the rules of domain/places/visits.js need them. A mark or an illness is here at once, with or without a signal. */
export function useTraveller() {
  const marks = useOwnVisits((state) => state.marks);
  const reports = useOwnVisits((state) => state.reports);
  const today = deviceDate(new Date());
  return useMemo(() => ({ today, marks, illMonths: ownIllMonths(reports, today) }), [today, marks, reports]);
}
