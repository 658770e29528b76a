import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { Card, Meta, Notice, Stack } from '../../../components';
import { HoursLine } from '../../../components/meals/HoursLine';
import { VisitCounts } from '../../../components/places/VisitGist';
import { StopSummary } from '../../../components/trips/StopSummary';
import { useTranslation } from '../../../i18n';
import { distanceText } from '../../../i18n/format';
import { themedStyles } from '../../../theme';
import { Heart, Landmark, Lock, Sparkles, Utensils } from '../../../theme/icons';

const ON_THE_WAY_M = 150;

function MealChoice({ place, date, time, meal: { reason, detourM } }) {
  const { t } = useTranslation();
  const context = detourM <= ON_THE_WAY_M ? 'onWay' : undefined;
  return (
    <>
      <HoursLine hours={place.hours} date={date} time={time} />
      <VisitCounts place={place} />
      <Meta icon={Sparkles} tone="action">
        {t(`drafts.reasons.${reason}`, { context, distance: distanceText(detourM) })}
      </Meta>
    </>
  );
}

function Origin({ trip, stop, date, meals }) {
  const { t } = useTranslation();
  if (!stop.isDrafted) return <Meta icon={Lock}>{t('drafts.planned')}</Meta>;
  const meal = meals.find((each) => each.meal === stop.meal);
  if (meal) return <MealChoice place={trip.places[stop.placeId]} date={date} time={stop.time} meal={meal} />;
  const count = trip.ideas.find(({ id }) => id === stop.ideaId)?.hearts.length;
  if (count === undefined) return null;
  return (
    <Meta icon={Heart} tone="brown">
      {count > 0 ? t('drafts.hearts', { count }) : t('drafts.fromIdeas')}
    </Meta>
  );
}

/** One day of a draft, with why each meal is where it is, or stays open. `trip` is from `previewTrip`. */
export function DraftedDay({ trip, day, drafted, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stops = stopsOfDay(trip.stops, day.id);
  const hasNoSights = stops.every(({ meal, type }) => meal || type === 'lodging');
  return (
    <Stack gap="sm">
      {stops.map((stop, i) => (
        <Card
          key={stop.id}
          testID="drafted-stop"
          onPress={() => onSelect(stop.id)}
          style={[styles.stop, stop.id === selectedId && styles.selected]}
        >
          <StopSummary stop={stop} state={stopState(trip, stop)} number={i + 1} noteLines={1}>
            <Origin trip={trip} stop={stop} date={day.date} meals={drafted.meals} />
          </StopSummary>
        </Card>
      ))}
      {drafted.meals
        .filter(({ placeId }) => !placeId)
        .map(({ meal, reason }) => (
          <Notice
            key={meal}
            tone="warning"
            icon={Utensils}
            title={t(`drafts.open.${meal}`)}
            message={t(`drafts.whyOpen.${reason}`)}
          />
        ))}
      {hasNoSights && <Notice icon={Landmark} message={t('drafts.noSights')} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stop: { padding: 12, borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.action },
}));
