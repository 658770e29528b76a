import { memo } from 'react';
import { i18n, useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { Lightbulb } from '../../theme/icons';
import { PillChoice } from '../ui/Pill';

export const dayTitle = (day, index) =>
  day.date
    ? i18n.t('trips.dayWithDate', { number: index + 1, date: shortDay(day.date) })
    : i18n.t('trips.day', { number: index + 1 });

/** Chooses a day's id. With `withAll`, null means every day, and with `withIdeas` none yet. Other props are PillChoice's. */
export const DayPills = memo(function DayPills({ days, withAll, withIdeas, ...choice }) {
  const { t } = useTranslation();
  const options = days.map((day, i) => ({
    value: day.id,
    title: withAll ? t('trips.day', { number: i + 1 }) : dayTitle(day, i),
  }));
  if (withIdeas) options.unshift({ value: null, title: t('ideas.title'), icon: Lightbulb });
  return (
    <PillChoice
      label={t('trips.dayFilter')}
      options={withAll ? [{ value: null, title: t('trips.allDays') }, ...options] : options}
      {...choice}
    />
  );
});
