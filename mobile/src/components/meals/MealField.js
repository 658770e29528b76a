import { isOddTimeFor, mealInTrip, STOP_MEALS } from '../../../../domain/meals/guess.js';
import { useTranslation } from '../../i18n';
import { clockText } from '../../i18n/format';
import { Labelled, PillChoice, Text } from '../index';

const NONE = 'none';

/**
 * Which meal a stop is. `stop` is the form's values. While `value` is undefined the field shows the guess that
 * saving will store, and follows the time and name as they are typed.
 */
export function MealField({ trip, stop, place, value, onChange }) {
  const { t } = useTranslation();
  const meal = mealInTrip(trip, { ...stop, meal: value }, place);
  const options = [...STOP_MEALS, NONE].map((each) => ({ value: each, title: t(`meals.names.${each}`) }));
  return (
    <Labelled label={t('meals.field.label')}>
      <PillChoice
        wrap
        label={t('meals.field.label')}
        options={options}
        value={meal ?? NONE}
        onChange={(chosen) => onChange(chosen === NONE ? null : chosen)}
      />
      {isOddTimeFor(meal, stop.time) && (
        <Text variant="meta" tone="warning">
          {t('meals.field.oddTime', { time: clockText(stop.time), meal: t(`meals.names.${meal}`) })}
        </Text>
      )}
    </Labelled>
  );
}
