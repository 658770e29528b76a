import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon, Row, Text } from '..';
import { memberName } from './words';
import { i18n } from '../../i18n';
import { useOffline } from '../../store/connection';
import { tripActions, useCachedTrip, useSync } from '../../sync';
import { isEdit } from '../../sync/operations';
import { radius, useTheme } from '../../theme';
import { CloudAlert, CloudCheck, CloudOff, CloudUpload, Users } from '../../theme/icons';

const UPDATE_SHOWN_MS = 10_000;

function statusOf({ offline, stall, waiting, update, trip }) {
  if (offline) {
    const text =
      waiting > 0 ? i18n.t('members.sync.offlineWaiting', { count: waiting }) : i18n.t('members.sync.offline');
    return { icon: CloudOff, tone: 'brown', text };
  }
  if (stall) return { icon: CloudAlert, tone: 'warning', text: i18n.t('members.sync.stalled', { count: waiting }) };
  if (update) {
    const names = update.userIds.map((userId) => memberName(trip, userId)).join(', ');
    return { icon: Users, tone: 'action', text: i18n.t('members.sync.updatedBy', { names }) };
  }
  // A shared trip always reserves room for this line, so that the list does not jump when a message appears.
  if (!(trip?.members.length > 1)) return null;
  return waiting > 0
    ? { icon: CloudUpload, text: i18n.t('members.sync.sending', { count: waiting }) }
    : { icon: CloudCheck, text: i18n.t('members.sync.saved') };
}

/** One quiet line: offline, how many edits wait, or who has just changed the trip, unless a conflict's notice says so. */
export function SyncStatus({ tripId, hasConflict }) {
  const { colors } = useTheme();
  const focused = useIsFocused();
  const trip = useCachedTrip(tripId);
  const update = useSync((state) => state.updates[tripId]);
  const known = { offline: useOffline(), update: !hasConflict && update, trip };
  const status = useSync(
    useShallow(({ stall, retries, ops }) => {
      const waiting = ops.filter((op) => (!tripId || op.tripId === tripId) && isEdit(op));
      // A trip's own line says nothing of another trip's failing edit.
      const isFailing = waiting.some((op) => retries[op.tripId]?.status);
      return statusOf({ ...known, stall: stall || isFailing, waiting: waiting.length });
    }),
  );

  useEffect(() => {
    if (!update || !focused) return undefined;
    const timer = setTimeout(() => tripActions.markUpdatesSeen(tripId), UPDATE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [update, focused, tripId]);

  if (!status) return null;
  const { icon, tone = 'muted', text } = status;
  return (
    <Row role="status" aria-live="polite" style={[styles.line, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={icon} size={14} tone={tone} />
      <Text variant={status.tone ? 'label' : 'meta'} tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 28, gap: 6, paddingHorizontal: 12, justifyContent: 'center', borderRadius: radius.tile },
  text: { flexShrink: 1 },
});
