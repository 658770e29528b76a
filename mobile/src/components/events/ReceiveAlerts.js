import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { MINUTE_MS } from '../../../../domain/dates.js';
import { INTERESTS, markAlertsRead, moveQuietHours, refreshAlerts, sharePosition } from '../../api/alerts';
import { subjectScreen } from '../../i18n/alertText';
import { navigateWhenReady } from '../../navigation/actions';
import { startBackgroundAlerts, stopBackgroundAlerts } from '../../services/backgroundTask';
import { currentPosition } from '../../services/location';
import { clearNotifications } from '../../services/notifier';
import { createPushChannel } from '../../services/pushChannel';
import { useSession } from '../../store/session';

const DRAIN_EVERY_MS = 8000;
const REMINDERS_EVERY_MS = { some: MINUTE_MS, none: 15 * MINUTE_MS };
const LOCATE_EVERY_MS = 15 * MINUTE_MS;

/** Only with permission that was already given, and only while the app is in front. */
async function shareRoughPosition() {
  const position = await currentPosition();
  if (position) await sharePosition(position);
  return null;
}

export function ReceiveAlerts({ createChannel = createPushChannel }) {
  const client = useQueryClient();
  const { token, user } = useSession();
  const userId = user?.id;
  const channel = useMemo(() => createChannel({ token, userId }), [createChannel, token, userId]);

  useQuery({
    queryKey: ['outbox', userId],
    queryFn: () => channel.drain().then(() => null),
    refetchInterval: DRAIN_EVERY_MS,
    staleTime: 0,
  });
  useQuery({
    queryKey: [...INTERESTS, 'reminders', userId],
    queryFn: async () => (await import('../../services/reminders')).syncReminders({ token, userId }),
    refetchInterval: ({ state }) => REMINDERS_EVERY_MS[state.data === 0 ? 'none' : 'some'],
    // A browser tab that is not in front can still notify.
    refetchIntervalInBackground: true,
    staleTime: 0,
  });
  useQuery({
    queryKey: ['position', userId],
    queryFn: shareRoughPosition,
    enabled: Boolean(user?.alertFoodTrucks),
    refetchInterval: LOCATE_EVERY_MS,
    staleTime: LOCATE_EVERY_MS,
  });

  useQuery({ queryKey: ['quiet-hours-zone', userId], queryFn: moveQuietHours, staleTime: LOCATE_EVERY_MS });

  useEffect(() => {
    const stops = [
      channel.onReceive(() => refreshAlerts(client)),
      channel.onOpen((alert) => {
        navigateWhenReady(...subjectScreen(alert));
        markAlertsRead(client, [alert.id]).catch(console.warn);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [channel, client]);

  useEffect(() => {
    startBackgroundAlerts().catch(console.warn);
    return () => {
      if (!useSession.getState().token) Promise.all([stopBackgroundAlerts(), clearNotifications()]).catch(console.warn);
    };
  }, []);

  return null;
}
