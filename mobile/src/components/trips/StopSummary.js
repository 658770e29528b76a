import { StyleSheet } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { stopKicker } from '../../i18n/stopTexts';
import { GlutenLevel } from '../places/GlutenLevel';
import { OwnMark } from '../places/VisitGist';
import { Row, Stack } from '../ui/Layout';
import { Meta } from '../ui/Meta';
import { JourneyEnds } from './JourneyEnds';
import { StopMarker } from './StopMarker';
import { Text } from '../ui/Text';
import { Armchair, CircleCheck, Coffee, Lock, MapPinOff, Moon, PhoneCall, StickyNote } from '../../theme/icons';
import { StopWarning } from './StopWarning';

/** The gluten claim in a state from `stopState`, with the user's own mark on that place. */
export const StopClaim = ({ state: { claim, claimIsFor, place } }) => {
  const { t } = useTranslation();
  return (
    <>
      {claimIsFor ? <Text variant="meta">{t('trips.stop.listingFor', { name: claimIsFor })}</Text> : null}
      {claim && <GlutenLevel place={claim} />}
      {place && <OwnMark place={place} />}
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
      <StopMarker type={stop.type} mode={stop.mode} number={number} />
      <Stack grow style={styles.details}>
        <Text variant="kicker">{stopKicker(stop)}</Text>
        <Text variant="strong" style={state.isOff && styles.off}>
          {stop.title}
        </Text>
        {isJourney(stop) && <JourneyEnds stop={stop} date={state.date} />}
        {stop.seat ? <Meta icon={Armchair}>{t('stays.journey.seat', { seat: stop.seat })}</Meta> : null}
        {state.nights > 0 && (
          <Meta icon={Moon}>{t('stays.until', { count: state.nights, day: shortDay(stop.checkOutDate) })}</Meta>
        )}
        {stop.hasBreakfast ? <Meta icon={Coffee}>{t('stopForm.stay.breakfast')}</Meta> : null}
        <StopClaim state={state} />
        <StopWarning state={state} />
        <NoteLine note={stop.note} notePrivate={stop.notePrivate} lines={noteLines} />
        {!hasLocation(stop) && <Meta icon={MapPinOff}>{t('trips.stop.noLocation')}</Meta>}
        {stop.visited && (
          <Meta icon={CircleCheck} tone="action">
            {t('trips.stop.visited')}
          </Meta>
        )}
        {stop.checkedAt ? (
          <Meta icon={PhoneCall}>{t(stop.hasBreakfast ? 'stopForm.hotel.checked' : 'meals.venue.checked')}</Meta>
        ) : null}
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
