import { hasLocation } from '../../../../../domain/geo/points.js';
import { MAP_FORMATS, mapFileOf } from '../../../../../domain/geo/writePlaces.js';
import { hoursOnPhone } from '../../../api/meals';
import { ListRow, Notice, Stack, Text, toastError } from '../../../components';
import { formats, useTranslation } from '../../../i18n';
import { shareFile } from '../../../services/share';
import { Map, Route } from '../../../theme/icons';

const ICONS = { kml: Map, gpx: Route };

/** Hands the trip's pins to another maps app. The file is made on the phone, so this works with no signal. */
export function ExportChoices({ trip, onDone }) {
  const { t } = useTranslation();
  const all = [...trip.stops, ...trip.ideas];
  const unpinned = all.filter((stop) => !hasLocation(stop)).length;
  const shareAs = async (format) => shareFile(mapFileOf(trip, format, { t, ...formats }, hoursOnPhone(trip.id)));
  if (unpinned === all.length) return <Notice message={t('lists.export.nothing')} />;
  return (
    <>
      <Stack gap="xs">
        {MAP_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={ICONS[format]}
            title={t(`lists.export.${format}.title`)}
            detail={t(`lists.export.${format}.detail`)}
            onPress={() => shareAs(format).catch(toastError).finally(onDone)}
          />
        ))}
      </Stack>
      {unpinned > 0 && <Notice tone="warning" message={t('lists.export.unpinned', { count: unpinned })} />}
      <Text variant="meta">{t('lists.export.holds')}</Text>
    </>
  );
}
