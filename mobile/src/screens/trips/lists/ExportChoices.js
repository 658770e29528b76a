import { hasLocation } from '../../../../../domain/geo/points.js';
import { placesToExport, writeGpx, writeKml } from '../../../../../domain/geo/writePlaces.js';
import { claimOf } from '../../../../../domain/places/claims.js';
import { hasGlutenClaim } from '../../../../../domain/places/places.js';
import { hoursOnPhone } from '../../../api/meals';
import { ListRow, Notice, Stack, Text, toastError } from '../../../components';
import { sourceLabel } from '../../../components/places/GlutenLevel';
import { warningText } from '../../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../../i18n';
import { clockText, dateText, shortDay } from '../../../i18n/format';
import { shareFile } from '../../../services/share';
import { Map, Route } from '../../../theme/icons';

const FORMATS = {
  kml: { write: writeKml, mimeType: 'application/vnd.google-earth.kml+xml', icon: Map },
  gpx: { write: writeGpx, mimeType: 'application/gpx+xml', icon: Route },
};

/** A claim leaves the app with its source, its date and the notice, as it is shown in it. */
function claimLines(claim) {
  if (!claim || claim.hidden) return [];
  if (!hasGlutenClaim(claim)) return [i18n.t('common.gluten.unknown')];
  const { gfSources, gfDisputed } = claimOf(claim);
  const doubt = (gfDisputed && 'disputed') || (claim.unconfirmed && 'unconfirmed');
  return [
    i18n.t(`common.gluten.${claim.gfLevel}`),
    i18n.t('common.gluten.claim', {
      source: sourceLabel(gfSources[0]),
      date: dateText(gfSources[0].date, 'shortMonth'),
    }),
    doubt && i18n.t(`explore.claim.${doubt}`),
    i18n.t('common.gluten.notice'),
  ];
}

const exportWords = () => ({
  dayName: (day, i) => i18n.t('lists.export.day', { number: i + 1, date: shortDay(day.date) }),
  ideasName: i18n.t('lists.export.ideas'),
  details: (state) => [
    state.date && state.time && clockText(state.time),
    warningText(state),
    state.claimIsFor && i18n.t('lists.export.listedAs', { name: state.claimIsFor }),
    ...claimLines(state.claim),
  ],
});

async function shareAs(format, trip) {
  const { write, mimeType } = FORMATS[format];
  const text = write(trip.title, placesToExport(trip, exportWords(), hoursOnPhone(trip.id)));
  await shareFile({ name: `${trip.title}.${format}`, mimeType, text });
}

/** Hands the trip's pins to another maps app. The file is made on the phone, so this works with no signal. */
export function ExportChoices({ trip, onDone }) {
  const { t } = useTranslation();
  const all = [...trip.stops, ...trip.ideas];
  const unpinned = all.filter((stop) => !hasLocation(stop)).length;
  if (unpinned === all.length) return <Notice message={t('lists.export.nothing')} />;
  return (
    <>
      <Stack gap="xs">
        {Object.entries(FORMATS).map(([format, { icon }]) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`lists.export.${format}.title`)}
            detail={t(`lists.export.${format}.detail`)}
            onPress={() => shareAs(format, trip).catch(toastError).finally(onDone)}
          />
        ))}
      </Stack>
      {unpinned > 0 && <Notice tone="warning" message={t('lists.export.unpinned', { count: unpinned })} />}
      <Text variant="meta">{t('lists.export.holds')}</Text>
    </>
  );
}
