import { StyleSheet } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { i18n, useTranslation } from '../../i18n';
import { GlutenLevel } from '../places/GlutenLevel';
import { Row, Stack } from '../ui/Layout';
import { Meta } from '../ui/Meta';
import { StopMarker } from './StopMarker';
import { Text } from '../ui/Text';
import { CircleCheck, Lock, MapPinOff, PhoneCall, StickyNote } from '../../theme/icons';
import { StopWarning } from './StopWarning';

export function stopKicker({ time, activity, meal, type }) {
  const doing = activity || (meal && i18n.t(`meals.names.${meal}`));
  const typeAddsNothing = doing && (type === 'activity' || type === 'other');
  return [time, doing, !typeAddsNothing && i18n.t(`common.stopTypes.${type}`)].filter(Boolean).join(' · ');
}

/** The gluten claim in a state from `stopState`. */
export const StopClaim = ({ state: { claim, claimIsFor } }) => {
  const { t } = useTranslation();
  return (
    <>
      {claimIsFor ? <Text variant="meta">{t('trips.stop.listingFor', { name: claimIsFor })}</Text> : null}
      {claim && <GlutenLevel place={claim} />}
    </>
  );
};

export const NoteLine = ({ note, notePrivate, lines }) =>
  note ? (
    <Meta icon={notePrivate ? Lock : StickyNote} lines={lines}>
      {note}
    </Meta>
  ) : null;

/** A stop as an itinerary shows it. `state` is from `stopState`, and `children` go below. */
export const StopSummary = ({ stop, state, number, noteLines, children }) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.summary}>
      <StopMarker type={stop.type} number={number} />
      <Stack grow style={styles.details}>
        <Text variant="kicker">{stopKicker(stop)}</Text>
        <Text variant="strong" style={state.isOff && styles.off}>
          {stop.title}
        </Text>
        <StopClaim state={state} />
        <StopWarning state={state} />
        <NoteLine note={stop.note} notePrivate={stop.notePrivate} lines={noteLines} />
        {!hasLocation(stop) && <Meta icon={MapPinOff}>{t('trips.stop.noLocation')}</Meta>}
        {stop.visited && (
          <Meta icon={CircleCheck} tone="action">
            {t('trips.stop.visited')}
          </Meta>
        )}
        {stop.checkedAt ? <Meta icon={PhoneCall}>{t('meals.venue.checked')}</Meta> : null}
        {children}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: 12 },
  details: { gap: 3 },
  off: { textDecorationLine: 'line-through' },
});
