import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Card, ListRow, Text } from '../../components';
import { StatusBadge } from '../../components/events/EventCard';
import { useTranslation } from '../../i18n';
import { timesText } from '../../i18n/format';
import { CalendarDays } from '../../theme/icons';

const SHOWN_AT_FIRST = 3;

export function OtherDates({ dates = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (dates.length === 0) return null;
  return (
    <Card>
      <Text variant="kicker">{t('events.series.otherDates')}</Text>
      {dates.slice(0, most).map((date) => (
        <ListRow
          key={date.id}
          icon={CalendarDays}
          title={timesText(date)}
          onPress={() => navigation.replace('Event', { eventId: date.id })}
        >
          <StatusBadge of={date} />
        </ListRow>
      ))}
      {dates.length > most && (
        <Button
          small
          kind="plain"
          title={t('feeds.showAll', { total: dates.length })}
          onPress={() => setMost(Infinity)}
        />
      )}
    </Card>
  );
}
