import { useMemo } from 'react';
import { lastAllowedDate, REPEATS, repeatsUntil } from '../../../../domain/events/series.js';
import { datePart } from '../../../../domain/localTime.js';
import { calendarDate } from '../../../../domain/schemas/common.js';
import { DateField, Labelled, PillChoice, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { fullDate, shortDay } from '../../i18n/format';

const isDate = (value) => calendarDate('start').safeParse(value).success;

function laterDates(date, repeats, until) {
  if (!repeats || !isDate(date)) return [];
  const last = isDate(until) && until < lastAllowedDate(date) ? until : lastAllowedDate(date);
  const first = { localStart: `${date}T00:00`, localEnd: `${date}T00:00` };
  return repeatsUntil(first, repeats, last).map(({ localStart }) => datePart(localStart));
}

/** How a new event repeats, with the dates that this gives. */
export function RepeatFields({ form }) {
  const { t } = useTranslation();
  const { repeats, repeatUntil, startsAt } = form.values;
  const later = useMemo(() => laterDates(startsAt.date, repeats, repeatUntil), [startsAt.date, repeats, repeatUntil]);
  const options = [null, ...REPEATS].map((value) => ({ value, title: t(`events.series.choices.${value ?? 'once'}`) }));
  return (
    <>
      <Labelled label={t('events.series.repeats')}>
        <PillChoice
          wrap
          label={t('events.series.repeats')}
          options={options}
          value={repeats}
          onChange={form.field('repeats').onChange}
        />
      </Labelled>
      {repeats && <DateField clearable label={t('events.series.until')} {...form.field('repeatUntil')} />}
      {later.length > 0 && (
        <Text variant="meta">
          {t('events.series.outline', { count: later.length, next: shortDay(later[0]), last: fullDate(later.at(-1)) })}
        </Text>
      )}
    </>
  );
}
