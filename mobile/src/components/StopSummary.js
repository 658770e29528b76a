import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { hasLocation } from '../../../domain/geo.js';
import { isFoodType } from '../../../domain/places.js';
import { t } from '../i18n';
import { GlutenLevel } from './GlutenLevel';
import { Row, Stack } from './Layout';
import { Meta } from './Meta';
import { StopMarker } from './StopMarker';
import { Text } from './Text';

const NO_LISTING = { gfLevel: 'unknown' };

export const stopKicker = (stop) =>
  [stop.time, stop.activity, t(`common.stopTypes.${stop.type}`)].filter(Boolean).join(' · ');

/** A stop's claim: its place's, or for food with no place, that it has none. */
export function StopListing({ stop, place }) {
  const shown = place && (place.hidden || place.gfLevel !== 'unknown') ? place : isFoodType(stop.type) && NO_LISTING;
  return shown ? <GlutenLevel place={shown} /> : null;
}

export const NoteLine = ({ note, notePrivate, lines }) =>
  note ? (
    <Meta icon={notePrivate ? Lock : StickyNote} lines={lines}>
      {note}
    </Meta>
  ) : null;

/** A stop as an itinerary shows it. `children` go below. */
export const StopSummary = ({ stop, place, number, noteLines, children }) => (
  <Row style={{ alignItems: 'flex-start', gap: 12 }}>
    <StopMarker type={stop.type} number={number} />
    <Stack grow style={{ gap: 3 }}>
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
