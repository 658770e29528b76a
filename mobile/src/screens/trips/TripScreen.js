import { memo, useDeferredValue } from 'react';
import { useLegs } from '../../api/legs';
import { LoadingPage } from '../../components';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useTrip } from '../../sync';
import { Legs, ShownTrip } from './shownTrip';
import { TripFrame } from './TripFrame';

// A trip with more stops than this is rendered at low priority, so that a change does not interrupt scrolling.
const MOST_STOPS_AT_ONCE = 150;

export default function TripScreen({ route }) {
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const latest = useWhileFocused(query.data);
  const deferred = useDeferredValue(latest);
  const trip = deferred?.id === tripId && latest?.stops.length > MOST_STOPS_AT_ONCE ? deferred : latest;
  if (trip) return <OpenTrip key={tripId} trip={trip} />;
  return <LoadingPage query={{ ...query, data: undefined }} />;
}

const OpenTrip = memo(function OpenTrip({ trip }) {
  const { id: tripId, title, days, startDate, endDate, timeZone } = trip;
  return (
    <ShownTrip value={trip}>
      <Legs value={useLegs(days, trip.stops, { tripId, travelMode: trip.travelMode })}>
        <TripFrame {...{ tripId, title, days, startDate, endDate, timeZone }} />
      </Legs>
    </ShownTrip>
  );
});
