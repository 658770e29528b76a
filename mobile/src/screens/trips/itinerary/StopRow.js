import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { lateStops } from '../../../../../domain/trips/timing.js';
import { Card, Icon, Meta, toastError, Touchable } from '../../../components';
import { StopSummary } from '../../../components/trips/StopSummary';
import { useGestureParts } from '../../../components/ui/useGestureParts';
import { useTranslation } from '../../../i18n';
import { durationText } from '../../../i18n/format';
import { readTrip, tripActions } from '../../../sync';
import { space, TARGET, themedStyles } from '../../../theme';
import { useShownLegs, useShownTrip } from '../shownTrip';
import { Clock, ClockAlert, CloudUpload, GripVertical } from '../../../theme/icons';
import { Leg } from './DayEnds';
import { moveInto } from './rows';

async function dropStop(drag, tripId, stopId, y) {
  const gap = await drag.drop(y);
  const stop = readTrip(tripId)?.stops.find(({ id }) => id === stopId);
  const move = gap && stop && moveInto(stop, gap);
  if (move) await tripActions.editStop(tripId, stopId, move);
}

/** For pointers only: the stop's sheet makes the same moves by keyboard or screen reader. */
const DragHandle = memo(function DragHandle({ drag, tripId, stopId }) {
  const styles = useStyles();
  const parts = useGestureParts();
  const handlers = useMemo(
    () => ({
      start: (y) => drag.start(stopId, y),
      move: drag.move,
      drop: (y) => dropStop(drag, tripId, stopId, y).catch(toastError),
      finish: drag.cancel,
    }),
    [drag, tripId, stopId],
  );
  if (!parts) return <View style={styles.handle} />;
  return (
    <parts.Draggable handlers={handlers}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon glyph={GripVertical} tone="muted" />
      </View>
    </parts.Draggable>
  );
});

function LateWarning({ day, stopId }) {
  const { t } = useTranslation();
  const minutes = lateStops(useShownTrip(), day, useShownLegs()).get(stopId);
  return minutes ? (
    <Meta icon={ClockAlert} tone="warning">
      {t('stays.late', { time: durationText(minutes * 60) })}
    </Meta>
  ) : null;
}

export function StopRow({ row, drag, onOpen }) {
  const { day, stop, state, outOfOrder, pending, updated, highlighted, editable } = row;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Leg id={stop.id} />
      <Card testID="stop" style={[styles.card, updated && styles.updated, highlighted && styles.highlighted]}>
        <Touchable onPress={() => onOpen(stop.id)} style={[styles.body, !editable && styles.withoutHandle]}>
          <StopSummary stop={stop} state={state} number={stop.orderIndex + 1} noteLines={3}>
            {outOfOrder && (
              <Meta icon={Clock} tone="warning">
                {t('trips.stop.outOfOrder')}
              </Meta>
            )}
            {stop.time ? <LateWarning day={day} stopId={stop.id} /> : null}
          </StopSummary>
        </Touchable>
        {editable && <DragHandle drag={drag} tripId={stop.tripId} stopId={stop.id} />}
        {pending && (
          <View role="img" aria-label={t('trips.stop.pending')} style={styles.pending}>
            <Icon glyph={CloudUpload} size={15} tone="brown" />
          </View>
        )}
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: 0, gap: 0, marginBottom: space.sm, borderWidth: 2, borderColor: colors.card },
  highlighted: { borderColor: colors.accent },
  updated: { backgroundColor: colors.actionTint, borderColor: colors.accent },
  body: { flex: 1, paddingVertical: 14, paddingLeft: 14 },
  withoutHandle: { paddingRight: 14 },
  handle: { width: TARGET, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  pending: { position: 'absolute', top: 10, right: 14, pointerEvents: 'none' },
}));
