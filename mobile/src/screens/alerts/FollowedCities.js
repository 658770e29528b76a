import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { datePart } from '../../../../domain/localTime.js';
import { Button, Card, ListRow, Loaded, RoundButton, Text } from '../../components';
import { useFollowing } from '../../components/events/FollowCityButton';
import { i18n, useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { Building, Plus, X } from '../../theme/icons';

const comingText = ({ eventCount, nextEvent }) =>
  nextEvent
    ? i18n.t('alerts.city.next', {
        count: eventCount,
        title: nextEvent.title,
        date: shortDay(datePart(nextEvent.localStart)),
      })
    : i18n.t('alerts.city.noEvents');

// A city with no event sorts after every start.
const nextStart = ({ nextEvent }) => nextEvent?.startsAt ?? 'none';
const soonestFirst = (entries) => [...entries].sort((a, b) => nextStart(a).localeCompare(nextStart(b)));

/** Soonest event first. With `first`, only that many show until the user asks for the rest. */
export function FollowedCities({ first = Infinity }) {
  const { t } = useTranslation();
  const [most, setMost] = useState(first);
  const navigation = useNavigation();
  const { wishlist, toggle } = useFollowing();
  const renderCity = (entry) => (
    <ListRow
      key={entry.id}
      icon={Building}
      title={[entry.cityName, entry.region].filter(Boolean).join(', ')}
      detail={comingText(entry)}
      onPress={() => navigation.navigate('City', { cityId: entry.cityId })}
      end={
        <RoundButton
          icon={X}
          kind="quiet"
          label={t('alerts.city.unfollow', { city: entry.cityName })}
          disabled={toggle.isPending}
          onPress={() => toggle.mutate(entry.cityId)}
        />
      }
    />
  );
  return (
    <Card>
      <Text variant="kicker">{t('alerts.city.wishlist')}</Text>
      <Loaded query={wishlist}>
        {(entries) =>
          entries.length > 0 ? (
            soonestFirst(entries).slice(0, most).map(renderCity)
          ) : (
            <Text tone="muted">{t('alerts.city.none')}</Text>
          )
        }
      </Loaded>
      {wishlist.data?.length > most && (
        <Button
          small
          kind="plain"
          title={t('alerts.city.showAll', { count: wishlist.data.length })}
          onPress={() => setMost(Infinity)}
        />
      )}
      <Button
        small
        kind="soft"
        icon={Plus}
        title={t('alerts.city.add')}
        onPress={() => navigation.navigate('FollowCity')}
      />
    </Card>
  );
}
