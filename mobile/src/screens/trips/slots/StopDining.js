import { isFoodStop } from '../../../../../domain/meals.js';
import { hoursInGuide, useDiningGuide } from '../../../api/meals';
import { HoursLine } from '../../meals/HoursLine';
import { Groceries, PlanB } from '../../meals/NearStop';
import { VenueCheck } from '../../meals/VenueCheck';

function StopHours({ trip, stop, date }) {
  const { data: guide } = useDiningGuide(trip.id);
  return <HoursLine hours={guide && hoursInGuide(guide)[stop.placeId]} date={date} time={stop.time} />;
}

/** `onDone` closes the stop's sheet. */
export function StopDining({ trip, stop, onDone }) {
  const props = { trip, stop, onDone, date: trip.days.find(({ id }) => id === stop.dayId).date };
  const isFood = isFoodStop(stop);
  const keepsHours = isFood || stop.type === 'grocery' || Boolean(trip.places[stop.placeId]?.openingHours);
  return (
    <>
      {keepsHours && <StopHours {...props} />}
      {isFood && <VenueCheck {...props} />}
      {isFood && <PlanB {...props} />}
      {stop.type === 'lodging' && <Groceries {...props} />}
    </>
  );
}
