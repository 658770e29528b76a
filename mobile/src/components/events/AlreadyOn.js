import { calendarDate } from '../../../../domain/schemas/common.js';
import { useEventsBetween } from '../../api/whatsOn';
import { useTranslation } from '../../i18n';
import { timesText } from '../../i18n/format';
import { Card, ListRow, StopMarker, Text } from '..';

const SHOWN = 3;

const isDate = (value) => calendarDate('firstDay').safeParse(value).success;

/** For a trip that is being planned: what is on in its city, narrowed to its dates once it has them. */
export function AlreadyOn({ cityId, cityName, startDate, endDate }) {
  const { t } = useTranslation();
  const hasDates = isDate(startDate) && isDate(endDate) && startDate <= endDate;
  const events = useEventsBetween({ cityId, ...(hasDates && { from: startDate, to: endDate }) }).data?.items ?? [];
  if (events.length === 0) return null;
  return (
    <Card testID="already-on">
      <Text variant="kicker">
        {t(hasDates ? 'feeds.whatsOn.theseDates' : 'feeds.whatsOn.coming', { city: cityName })}
      </Text>
      {events.slice(0, SHOWN).map((event) => (
        <ListRow key={event.id} start={<StopMarker type="event" />} title={event.title} detail={timesText(event)} />
      ))}
      {events.length > SHOWN && <Text variant="meta">{t('feeds.whatsOn.more', { count: events.length - SHOWN })}</Text>}
    </Card>
  );
}
