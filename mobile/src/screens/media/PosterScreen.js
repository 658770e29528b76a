import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { PHOTO_LIMITS } from '../../../../domain/media/photos.js';
import { posterOf } from '../../../../domain/media/poster.js';
import { photoQuery } from '../../api/media';
import { Button, Card, LoadingPage, Notice, Page, SwitchRow, Text } from '../../components';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { photosAt, useTripPhotos } from '../../components/photos/tripPhotos';
import { ForExport } from '../../components/ui/ForExport';
import { useImageExport } from '../../hooks/useImageExport';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { HAS_PHOTO_LIBRARY, saveImage } from '../../services/saveImage';
import { shareFile } from '../../services/share';
import { useTrip } from '../../sync';
import { space } from '../../theme';
import { usePhotoChoice, useShownStops } from './choosing';
import { fitFrame } from './poster/mapFrame';
import { loadMapShapes } from './poster/mapShapes';
import { posterPins } from './poster/pins';
import { Poster, POSTER_MARGIN } from './poster/Poster';
import { PosterMap } from './poster/PosterMap';

const MAX_WIDTH = 420;
// With no stop to show, the map is of the country around the destination.
const REGION_ZOOM = 7;

function PosterMaker({ trip }) {
  const { t } = useTranslation();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * space.md);
  const [withDoubtful, setWithDoubtful] = useState(false);
  const { shown, hasDoubtful, isChecking } = useShownStops(trip, { withDoubtful });
  const photos = photosAt(shown, useTripPhotos(trip));
  const { chosen, chosenIds, toggle } = usePhotoChoice(photos, PHOTO_LIMITS.perPoster);
  const images = useQueries({ queries: chosen.map((photo) => photoQuery(photo, 'small')) });

  const { route, ...heading } = posterOf(trip, shown);
  const pins = posterPins(route);
  const points = route.length > 0 ? route : [trip].filter(hasLocation);
  const mapWidth = width - 2 * POSTER_MARGIN;
  const mapHeight = Math.round(mapWidth * (chosen.length > 0 ? 0.8 : 1));
  const frame = points.length > 0 && fitFrame(points, mapWidth, mapHeight, route.length > 0 ? undefined : REGION_ZOOM);
  const { landmarks } = useLandmarks(points[0], route);
  const shapes = useQuery({
    queryKey: ['poster-map', frame],
    queryFn: () => loadMapShapes(frame),
    enabled: Boolean(frame),
    gcTime: 0,
  });

  const [poster, exporting] = useImageExport(trip.title, t('media.poster.failed'));
  const busy = exporting.isPending || isChecking || shapes.isLoading || images.some((image) => image.isLoading);
  const maskedCount = trip.stops.length - shown.length;
  const footer = (
    <>
      <Button
        busy={busy}
        title={t(HAS_PHOTO_LIBRARY ? 'media.poster.save' : 'media.poster.download')}
        onPress={() => exporting.mutate(saveImage)}
      />
      {HAS_PHOTO_LIBRARY && (
        <Button
          kind="soft"
          disabled={busy}
          title={t('media.poster.share')}
          onPress={() => exporting.mutate(shareFile)}
        />
      )}
    </>
  );

  return (
    <Page title={t('media.poster.title')} footer={footer}>
      <View style={{ alignItems: 'center' }}>
        <ForExport ref={poster} width={width}>
          <Poster
            {...heading}
            dates={dateRangeText(trip)}
            width={width}
            pins={pins}
            map={frame && <PosterMap frame={frame} route={route} pins={pins} shapes={shapes.data} sights={landmarks} />}
            photoUris={images.map((image) => image.data).filter(Boolean)}
          />
        </ForExport>
      </View>
      <Notice message={maskedCount > 0 && t('media.poster.masked', { count: maskedCount })} />
      {hasDoubtful && (
        <SwitchRow
          title={t('media.poster.ownStops')}
          detail={t('media.poster.ownStopsHint')}
          value={withDoubtful}
          onChange={setWithDoubtful}
        />
      )}
      {photos.length > 0 && (
        <Card>
          <Text variant="heading">{t('media.poster.choose', { count: PHOTO_LIMITS.perPoster })}</Text>
          <PhotoGrid photos={photos} chosenIds={chosenIds} onPress={toggle} />
        </Card>
      )}
    </Page>
  );
}

export default function PosterScreen({ route }) {
  const { t } = useTranslation();
  const trip = useTrip(route.params.tripId);
  if (!trip.data) return <LoadingPage title={t('media.poster.title')} query={trip} />;
  return <PosterMaker trip={trip.data} />;
}
