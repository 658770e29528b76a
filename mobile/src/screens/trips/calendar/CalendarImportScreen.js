import { Linking } from 'react-native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Button, Loaded, Notice, Page, Placeholder, Stack, toastError } from '../../../components';
import { useTranslation } from '../../../i18n';
import { dateRangeText } from '../../../i18n/format';
import { CALENDAR_SOURCE, readCalendarEvents } from '../../../services/calendar';
import { WithTrip } from '../WithTrip';
import { CalendarOff, CalendarPlus } from '../../../theme/icons';
import { OfferList } from './OfferList';

const AccessDenied = () => {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon={CalendarOff}
      tone="brown"
      title={t('calendar.denied.title')}
      message={t('calendar.denied.message')}
      action={{ title: t('common.openSettings'), onPress: () => Linking.openSettings().catch(toastError) }}
    />
  );
};

const Introduction = ({ trip, onAsk }) => {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon={CalendarPlus}
      title={t('calendar.introduction')}
      message={t(`calendar.${CALENDAR_SOURCE}.message`, { dates: dateRangeText(trip) })}
      action={{ title: t(`calendar.${CALENDAR_SOURCE}.action`), onPress: onAsk }}
    />
  );
};

function Importer({ trip }) {
  const { t } = useTranslation();
  const { query, ask } = useCalendarEvents(trip);
  const failure = <Notice tone="danger" message={ask.error?.message} />;

  if (query.data?.access === 'granted') {
    return (
      <OfferList trip={trip} occurrences={query.data.occurrences} unreadable={query.data.unreadable}>
        {CALENDAR_SOURCE === 'file' && (
          <Stack gap="sm">
            {failure}
            <Button small kind="plain" title={t('calendar.file.another')} onPress={() => ask.mutate()} />
          </Stack>
        )}
      </OfferList>
    );
  }
  return (
    <Page title={t('calendar.title')} kicker={trip.title}>
      <Loaded query={query}>
        {({ access }) =>
          access === 'denied' ? <AccessDenied /> : <Introduction trip={trip} onAsk={() => ask.mutate()} />
        }
      </Loaded>
      {failure}
    </Page>
  );
}

/**
 * `query` has the events, or why not. On a phone it runs again when the app comes back from Settings.
 * `ask` prompts for permission, or in a browser for a file.
 */
function useCalendarEvents(trip) {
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

export default function CalendarImportScreen({ route }) {
  return <WithTrip tripId={route.params.tripId}>{(trip) => <Importer trip={trip} />}</WithTrip>;
}
