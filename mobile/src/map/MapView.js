import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { hasLocation } from '../../../domain/geo/points.js';
import { Text } from '../components/ui/Text';
import { useTranslation } from '../i18n';
import { useTileChanges } from '../store/maps';
import { useTheme } from '../theme';
import { readWorldMap } from '../services/worldMap';
import { deviceTiles } from './tileCache';
import { MapFrame } from './MapFrame';

const PAGE_TEXTS = ['zoomIn', 'zoomOut', 'fit', 'cluster', 'credit', 'noStreets', 'streetsUnreachable'];

const CHUNK = 8192;

// A WebView carries only text.
function toBase64(bytes) {
  let binary = '';
  for (let i = 0; i < bytes.length; i += CHUNK) binary += String.fromCharCode.apply(null, bytes.subarray(i, i + CHUNK));
  return btoa(binary);
}

const ANSWERS = {
  world: async ({ offset, length }) => toBase64(await readWorldMap(offset, length)),
  async tile({ tile }) {
    const found = await deviceTiles.best(tile);
    return found ? { tile: found.tile, data: toBase64(found.bytes) } : null;
  },
};

/** The answer to one of the page's requests for map data. With null, the page draws what it can and asks again later. */
const answerPage = (request) => ANSWERS[request.type](request).catch(() => null);

/** The map. docs/contributor/maps.md lists its props. */
export function MapView({
  pins = [],
  lines = [],
  landmarks = [],
  choices = [],
  circle,
  selectedId,
  pointedId,
  center,
  fitKey,
  cluster = false,
  groupTowns = false,
  insets,
  onPinPress,
  onLandmarkPress,
  onChoicePress,
  onMapPress,
  onViewChange,
  accessibilityLabel,
  style,
}) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const tileChanges = useTileChanges();
  const frame = useRef(null);
  // Counts the page's starts, since a page that has started again must be told everything again.
  const [starts, setStarts] = useState(0);
  const [isUnavailable, setUnavailable] = useState(false);
  const name = accessibilityLabel ?? t('map.label');

  const showMessage = JSON.stringify({
    type: 'show',
    state: {
      pins: pins.filter(hasLocation).map(({ id, lat, lng, type, label, title, mark, caution, outlier }) => ({
        id,
        lat,
        lng,
        type,
        label,
        title,
        mark,
        caution,
        outlier,
      })),
      lines: lines.map(({ points, dashed, journey }) => ({
        points: points.filter((point) => point.every(Number.isFinite)),
        dashed,
        journey,
      })),
      landmarks: landmarks.map(({ id, lat, lng, name }) => ({ id, lat, lng, name })),
      choices: choices.map(({ id, lat, lng, type, title, label, hollow, caution, outlier }) => ({
        id,
        lat,
        lng,
        type,
        title,
        label,
        hollow,
        caution,
        outlier,
      })),
      circle: hasLocation(circle) ? circle : undefined,
      center: hasLocation(center) ? { lat: center.lat, lng: center.lng, zoom: center.zoom } : undefined,
      insets: { top: insets?.top ?? 0, bottom: insets?.bottom ?? 0 },
      selectedId,
      pointedId,
      fitKey,
      cluster,
      groupTowns,
      dark,
      tileChanges,
      language: i18n.resolvedLanguage,
      text: {
        map: name,
        metres: t('common.metres', { value: '#' }),
        kilometres: t('common.kilometres', { value: '#' }),
        ...Object.fromEntries(PAGE_TEXTS.map((key) => [key, t(`map.${key}`)])),
      },
    },
  });
  useEffect(() => {
    if (starts > 0) frame.current.send(showMessage);
  }, [starts, showMessage]);

  async function receive(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') setStarts((count) => count + 1);
    else if (message.type === 'pinPress') onPinPress?.(message.id);
    else if (message.type === 'choicePress') onChoicePress?.(message.id);
    else if (message.type === 'landmarkPress') onLandmarkPress?.(landmarks.find(({ id }) => id === message.id));
    else if (message.type === 'mapPress') onMapPress?.(message.point);
    else if (message.type === 'viewChange') onViewChange?.(message.view);
    else {
      const answer = await answerPage(message);
      frame.current?.send(JSON.stringify({ type: 'answer', requestId: message.requestId, answer }));
    }
  }

  return (
    <View style={[styles.map, { backgroundColor: colors.page }, style]}>
      <MapFrame ref={frame} title={name} onMessage={receive} onUnavailable={() => setUnavailable(true)} />
      {starts === 0 && (
        <View style={styles.waiting}>
          {isUnavailable ? (
            <Text tone="muted" style={styles.message}>
              {t('map.unavailable')}
            </Text>
          ) : (
            <ActivityIndicator color={colors.action} accessibilityLabel={t('map.loading')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden' },
  waiting: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  message: { padding: 24, textAlign: 'center' },
});
