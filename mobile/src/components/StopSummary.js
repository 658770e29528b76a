import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';
import { hasLocation } from '../../../domain/geo.js';
import { isFoodStop } from '../../../domain/meals.js';
import { namesVenue } from '../../../domain/stops.js';
import { t } from '../i18n';
import { GlutenLevel } from './GlutenLevel';
import { Row, Stack } from './Layout';
import { Meta } from './Meta';
import { StopMarker } from './StopMarker';
import { Text } from './Text';

const NO_LISTING = { gfLevel: 'unknown' };

export function stopKicker({ time, activity, type }) {
  const typeAddsNothing = activity && (type === 'activity' || type === 'other');
  return [time, activity, !typeAddsNothing && t(`common.stopTypes.${type}`)].filter(Boolean).join(' · ');
}

/** A stop's claim: its place's, or for food with no place, that it has none. */
export function StopListing({ stop, place }) {
  if (!place || (!place.hidden && place.gfLevel === 'unknown'))
    return isFoodStop(stop) && <GlutenLevel place={NO_LISTING} />;
  // A stop can be renamed to anything, and the claim must not seem to be about that.
  const isRenamed = !place.hidden && !namesVenue(stop.title, place.name);
  return (
    <>
      {isRenamed && <Text variant="meta">{t('trips.stop.listingFor', { name: place.name })}</Text>}
      <GlutenLevel place={place} />
    </>
  );
}

export const NoteLine = ({ note, notePrivate, lines }) =>
  note ? (
    <Meta icon={notePrivate ? Lock : StickyNote} lines={lines}>
      {note}
    </Meta>
  ) : null;

/** A stop as an itinerary shows it. `children` go below. */
export const StopSummary = ({ stop, place, number, noteLines, children }) => (
  <Row style={styles.summary}>
    <StopMarker type={stop.type} number={number} />
    <Stack grow style={styles.details}>
      <Text variant="kicker">{stopKicker(stop)}</Text>
      <Text variant="strong">{stop.title}</Text>
      <StopListing stop={stop} place={place} />
      <NoteLine note={stop.note} notePrivate={stop.notePrivate} lines={noteLines} />
      {!hasLocation(stop) && <Meta icon={MapPinOff}>{t('trips.stop.noLocation')}</Meta>}
      {stop.visited && (
        <Meta icon={CircleCheck} tone="action">
          {t('trips.stop.visited')}
        </Meta>
      )}
      {children}
    </Stack>
  </Row>
);

const styles = StyleSheet.create({ summary: { alignItems: 'flex-start', gap: 12 }, details: { gap: 3 } });
