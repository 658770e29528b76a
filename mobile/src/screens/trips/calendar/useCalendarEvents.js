import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CALENDAR_SOURCE, readCalendarEvents } from '../../../services/calendar';

/**
 * `query` has the events, or why not. On a phone it runs again when the app comes back from Settings.
 * `ask` prompts for permission, or in a browser for a file.
 */
export function useCalendarEvents(trip) {
  const queryClient = useQueryClient();
  const queryKey = ['calendarEvents', trip.id, trip.startDate, trip.endDate];
  const query = useQuery({
    queryKey,
    queryFn: () => readCalendarEvents(trip, { ask: false }),
    staleTime: 0,
    gcTime: 0,
    ...(CALENDAR_SOURCE === 'file' && { enabled: false, initialData: { access: 'undetermined' } }),
  });
  const ask = useMutation({
    mutationFn: () => readCalendarEvents(trip, { ask: true }),
    onSuccess: (events) => events && queryClient.setQueryData(queryKey, events),
  });
  return { query, ask };
}
