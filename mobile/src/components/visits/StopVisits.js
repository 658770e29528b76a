import { useNavigation } from '@react-navigation/native';
import { NO_VISITS, reportTotal } from '../../../../domain/places/visits.js';
import { useDiningGuide } from '../../api/meals';
import { useTranslation } from '../../i18n';
import { countsText } from '../../i18n/stopTexts';
import { useOwnVisits } from '../../store/visits';
import { space } from '../../theme';
import { Users } from '../../theme/icons';
import { ListRow, Stack, Text } from '..';
import { MarkPills } from './MarkPills';
import { OwnReportRow } from './OwnReportRow';
import { isPublicPlace, ownReportAt, takesReport } from './venues';

/** For a food stop's sheet: what travellers reported, the user's own report and their mark. `onDone` closes the sheet. */
export function StopVisits({ trip, stop, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useDiningGuide(trip.id).data?.visits?.[stop.placeId] ?? NO_VISITS;
  const reports = useOwnVisits((own) => own.reports);
  if (!takesReport(trip, stop)) return null;

  const place = trip.places[stop.placeId];
  const report = ownReportAt(trip, stop, reports);
  if (!isPublicPlace(place) && !report && !stop.visited) return null;

  const open = (screen, params) => () => {
    onDone();
    navigation.navigate(screen, { tripId: trip.id, ...params });
  };
  return (
    <Stack gap="xs" style={{ marginTop: space.sm }}>
      <Text variant="kicker">{place?.name ?? stop.title}</Text>
      {reportTotal(visits) > 0 && (
        <ListRow
          icon={Users}
          title={t('visits.title')}
          detail={countsText(visits)}
          onPress={open('Place', { placeId: place.id })}
        />
      )}
      {(report || stop.visited) && <OwnReportRow report={report} onPress={open('VisitReport', { stopId: stop.id })} />}
      {isPublicPlace(place) && <MarkPills place={place} />}
    </Stack>
  );
}
