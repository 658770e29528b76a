// What a meal's sheet says when the meal is at the hotel or falls during a journey.
import { hasLocation } from '../../../../domain/geo/points.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { stayBefore } from '../../../../domain/trips/stays.js';
import { ListRow, Notice, StopMarker } from '..';
import { useTranslation } from '../../i18n';
import { Coffee, Plane } from '../../theme/icons';
import { JourneyEnds } from '../trips/JourneyEnds';
import { Groceries } from './StopDining';

export function StayBreakfast({ stay }) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow start={<StopMarker type={stay.type} />} title={stay.title} />
      <Notice icon={Coffee} message={t(stay.checkedAt ? 'stays.breakfast.checked' : 'stays.breakfast.included')} />
    </>
  );
}

export function JourneyMeal({ trip, journey }) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        start={<StopMarker type={journey.type} mode={journey.mode} />}
        title={journey.title}
        detail={t('stays.pack.message')}
      >
        <JourneyEnds stop={journey} date={dateOfDay(trip, journey.dayId)} />
      </ListRow>
      {journey.mode === 'flight' && (
        <Notice icon={Plane} title={t('stays.pack.orderTitle')} message={t('stays.pack.order')} />
      )}
    </>
  );
}

/** Airports are far from shops, so the search is around the stay that the traveller leaves, if there is one. */
export function GroceriesBefore({ trip, journey, onDone }) {
  const { t } = useTranslation();
  const date = dateOfDay(trip, journey.dayId);
  const stay = stayBefore(trip, date);
  const [near, name] = hasLocation(stay) ? [stay, stay.title] : [journey, journey.address];
  const title = name ? t('stays.pack.groceries', { title: name }) : t('meals.groceries');
  const beforeJourney = { dayId: journey.dayId, orderIndex: journey.orderIndex };
  return <Groceries {...{ trip, date, title, onDone }} stop={near} placement={beforeJourney} />;
}
