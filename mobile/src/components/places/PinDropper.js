import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { findAddressAt } from '../../api/places';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useTranslation } from '../../i18n';
import { MapView } from '../../map/MapView';
import { radius } from '../../theme';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

const MOST_LANDMARKS = 8;

const nearestPins = (landmarks, point) =>
  landmarks
    .filter(hasLocation)
    .sort((a, b) => distanceM(point, a) - distanceM(point, b))
    .slice(0, MOST_LANDMARKS)
    .map((landmark) => ({ ...landmark, outlier: true }));

/**
 * A map to tap. `onPick` gets `{ name, address, lat, lng }`, named after the nearest address when one is known.
 * `landmarks` are stops to go by, which matter most where the map has no streets.
 */
export function PinDropper({ pin, near, landmarks = [], type = 'other', onPick }) {
  const { t } = useTranslation();
  const view = useRef(null);
  const latest = useRef(null);
  const [start] = useState(() => [pin, near].find(hasLocation));
  const [around] = useState(() => (start ? nearestPins(landmarks, start) : []));

  const sights = useLandmarks(start, around);

  function pickSight({ name, address, lat, lng }) {
    latest.current = null;
    onPick({ name, address, lat, lng });
  }

  function follow(centre) {
    view.current = centre;
    sights.onViewChange(centre);
  }

  async function drop({ lat, lng }) {
    const point = { lat, lng };
    latest.current = point;
    onPick({ ...point, name: t('common.venue.droppedPin'), address: '' });
    // With no connection the pin simply keeps its plain name.
    const found = await findAddressAt(point).catch(() => null);
    if (found && latest.current === point) onPick({ ...point, name: found.name, address: found.address });
  }

  return (
    <Stack gap="sm">
      <Text variant="meta">{t('common.venue.tapMap')}</Text>
      <View style={styles.map}>
        <MapView
          pins={[{ ...pin, id: 'pin', type, title: t('common.venue.droppedPin') }, ...around]}
          center={start && { lat: start.lat, lng: start.lng, zoom: 13 }}
          onMapPress={drop}
          landmarks={sights.landmarks}
          onLandmarkPress={pickSight}
          onViewChange={follow}
          accessibilityLabel={t('common.venue.pinMap')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Button
        small
        kind="plain"
        title={t('common.venue.useCentre')}
        onPress={() => (view.current ?? start) && drop(view.current ?? start)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 300, borderRadius: radius.card, overflow: 'hidden' } });
