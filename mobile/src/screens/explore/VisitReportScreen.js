import { useState } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { usePlace } from '../../api/explore';
import { Loading, LoadingPage, Page, Placeholder } from '../../components';
import { isPublicPlace, ownReportAt, takesReport, venueOfPlace } from '../../components/visits/venues';
import { useTranslation } from '../../i18n';
import { newId } from '../../services/newId';
import { useOwnVisits } from '../../store/visits';
import { useTrip } from '../../sync';
import { MapPinOff } from '../../theme/icons';
import { useTripsAt } from './MarkVisited';
import { VisitReportForm } from './VisitReportForm';

function startAtStop(trip, stop, reports) {
  const place = trip.places[stop.placeId];
  const report = ownReportAt(trip, stop, reports);
  const today = deviceDate(new Date());
  const planned = dateOfDay(trip, stop.dayId);
  const start = { report, date: planned < today ? planned : today };
  if (report) return { ...start, venue: report, newPlace: report.newPlace };
  if (isPublicPlace(place)) return { ...start, venue: venueOfPlace(place) };
  const newPlace = { name: place?.name ?? stop.title, type: stop.type, lat: stop.lat, lng: stop.lng };
  return { ...start, venue: venueOfPlace({ ...newPlace, id: newId() }), newPlace };
}

/** What the form starts from is taken once, so that nothing that arrives later disturbs it. */
function useOnce(makeStart) {
  const [start, setStart] = useState(null);
  const made = !start && makeStart();
  if (made) setStart(made);
  return start;
}

function AtStop({ tripId, stopId, reports }) {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const trip = query.data;
  const stop = trip?.stops.find(({ id }) => id === stopId);
  const start = useOnce(() => stop && takesReport(trip, stop) && startAtStop(trip, stop, reports));
  if (start) return <VisitReportForm {...start} />;
  if (!trip) return <LoadingPage title={t('visits.form.title')} query={query} />;
  return (
    <Page title={t('visits.form.title')}>
      <Placeholder icon={MapPinOff} title={t('visits.form.noStop')} message={t('visits.form.noStopHint')} />
    </Page>
  );
}

function AtPlace({ placeId, reports }) {
  const { t } = useTranslation();
  const query = usePlace(placeId, useTripsAt(placeId));
  const start = useOnce(() => {
    const listed = query.data && venueOfPlace(query.data);
    const report = reports[listed?.venueId ?? placeId];
    const venue = report ?? listed;
    return venue && { venue, report, newPlace: report?.newPlace, date: deviceDate(new Date()) };
  });
  return start ? <VisitReportForm {...start} /> : <LoadingPage title={t('visits.form.title')} query={query} />;
}

/** Takes a `placeId`, or the `tripId` and `stopId` of a stop, whose venue need not be listed. */
export default function VisitReportScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { isLoaded, reports } = useOwnVisits();
  const Start = params.stopId ? AtStop : AtPlace;
  if (isLoaded) return <Start {...params} reports={reports} />;
  return (
    <Page title={t('visits.form.title')}>
      <Loading />
    </Page>
  );
}
