import { cityOfDay, hasCityDays } from '../../../../../domain/trips/dayCity.js';
import { nearestStop } from '../../../../../domain/trips/ideas.js';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { useTripHours } from '../../../api/meals';
import { ListRow, Sheet, toastError, toastWithUndo } from '../../../components';
import { dayTitle } from '../../../components/trips/DayPills';
import { StopWarning } from '../../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../../i18n';
import { distanceText } from '../../../i18n/format';
import { tripActions } from '../../../sync';
import { CalendarDays } from '../../../theme/icons';

function detailOf(trip, day, idea) {
  const stops = stopsOfDay(trip.stops, day.id);
  const nearest = nearestStop(stops, idea);
  return [
    hasCityDays(trip) && cityOfDay(trip, day.id).name,
    i18n.t('trips.stopCount', { count: stops.length }),
    nearest && i18n.t('ideas.fromStop', { distance: distanceText(nearest.distanceM), title: nearest.stop.title }),
  ]
    .filter(Boolean)
    .join(' · ');
}

async function plan(tripId, idea, day, number) {
  const undo = await tripActions.planIdea(tripId, idea.id, { dayId: day.id });
  toastWithUndo(i18n.t('trips.addStop.added', { title: idea.title, number }), undo);
}

/** The days that an idea could go on, each with how near it comes and whether the place is closed then. */
export function IdeaDays({ trip, idea, onClose }) {
  const { t } = useTranslation();
  const hours = useTripHours(trip.id);
  return (
    <Sheet kicker={t('ideas.addToDay')} title={idea.title} onClose={onClose}>
      {trip.days.map((day, i) => (
        <ListRow
          key={day.id}
          icon={CalendarDays}
          title={dayTitle(day, i)}
          detail={detailOf(trip, day, idea)}
          onPress={() => {
            onClose();
            plan(trip.id, idea, day, i + 1).catch(toastError);
          }}
        >
          <StopWarning state={stopState(trip, { ...idea, dayId: day.id }, hours)} />
        </ListRow>
      ))}
    </Sheet>
  );
}
