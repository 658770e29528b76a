import { useState } from 'react';
import { View } from 'react-native';
import { markOutliers } from '../../../../domain/places/explore.js';
import { Button, Card, Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { MapView } from '../../map/MapView';
import { radius, space, themedStyles } from '../../theme';
import { EventCard } from '../../components/events/EventCard';
import { usePinCautions } from '../../components/visits/usePinCautions';
import { Search } from '../../theme/icons';
import { OpenablePlaceRow, TruckRow } from './ResultRows';

// The card for a tapped pin stays clear of the map's credit.
const CREDIT_HEIGHT = 20;

const pinsOf = ({ places, events, truckStops }) => [
  ...places.map((place) => ({ ...place, title: place.name, place })),
  ...events.map((event) => ({ ...event, type: 'event' })),
  ...truckStops.map((truckStop) => ({ ...truckStop, type: 'food_truck', title: truckStop.truckName })),
];

function PinCard({ found, id }) {
  const [place, event, truckStop] = [found.places, found.events, found.truckStops].map((items) =>
    items.find((item) => item.id === id),
  );
  if (event) return <EventCard event={event} />;
  if (!place && !truckStop) return null;
  return <Card>{place ? <OpenablePlaceRow place={place} /> : <TruckRow truckStop={truckStop} />}</Card>;
}

/** `bottom` is the room that the tab bar takes at its foot. */
export function ResultMap({ area, found, isCurrent, bottom, onSearch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(null);
  const [movedTo, setMovedTo] = useState(null);
  const withCaution = usePinCautions();
  const pins = markOutliers(pinsOf(found)).map(withCaution);

  function searchHere() {
    onSearch(movedTo);
    setMovedTo(null);
  }

  return (
    <View style={styles.frame}>
      <MapView
        cluster
        pins={pins}
        center={{ lat: area.lat, lng: area.lng, zoom: 12 }}
        fitKey={area.fitKey}
        insets={{ bottom: bottom + CREDIT_HEIGHT }}
        selectedId={selectedId}
        onPinPress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
        onViewChange={(view) => setMovedTo((before) => (view.byUser || before) && view)}
        accessibilityLabel={t('explore.mapLabel')}
      />
      {movedTo ? (
        <View style={styles.top}>
          <Button
            small
            kind="card"
            icon={Search}
            title={t('explore.searchArea')}
            onPress={searchHere}
            style={styles.raised}
          />
        </View>
      ) : null}
      <View style={[styles.foot, { bottom: bottom + CREDIT_HEIGHT }]}>
        <PinCard found={found} id={selectedId} />
        {isCurrent && pins.length === 0 && <Notice message={t('explore.emptyMap')} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ shadow }) => ({
  frame: { flex: 1, overflow: 'hidden', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  top: { position: 'absolute', top: 12, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  foot: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  raised: shadow,
}));
