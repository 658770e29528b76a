import { useQueries } from '@tanstack/react-query';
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
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { StaticMap, useIsMapDrawing } from '../../map/StaticMap';
import { HAS_PHOTO_LIBRARY, saveImage } from '../../services/saveImage';
import { shareFile } from '../../services/share';
import { useTrip } from '../../sync';
import { space } from '../../theme';
import { usePhotoChoice, useShownStops } from './choosing';
import { posterPins, posterPoints } from './poster/pins';
import { Poster, POSTER_MARGIN } from './poster/Poster';

const MAX_WIDTH = 420;

function PosterMaker({ trip }) {
  const { t } = useTranslation();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * space.md);
  const [withDoubtful, setWithDoubtful] = useState(false);
  const { shown, hasDoubtful, isChecking } = useShownStops(trip, { withDoubtful });
  const photos = photosAt(shown, useTripPhotos(trip));
  const { chosen, chosenIds, toggle } = usePhotoChoice(photos, PHOTO_LIMITS.perPoster);
  const images = useQueries({ queries: chosen.map((photo) => photoQuery(photo, 'small')) });

  const { route, ...heading } = posterOf(trip, shown, t);
  const pins = posterPins(route);
  const mapHeight = Math.round((width - 2 * POSTER_MARGIN) * (chosen.length > 0 ? 0.8 : 1));
  const map = (route.length > 0 || hasLocation(trip)) && (
    <View style={{ height: mapHeight }}>
      <StaticMap light points={posterPoints(route, pins)} centre={trip} />
    </View>
  );
  const isMapDrawing = useIsMapDrawing();

  const [poster, exporting] = useImageExport(trip.title, t('media.poster.failed'));
  const busy = exporting.isPending || isChecking || isMapDrawing || images.some((image) => image.isLoading);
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
            map={map}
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
