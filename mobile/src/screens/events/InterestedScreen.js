import { useInterests } from '../../api/interests';
import { Loaded, Notice, Page, Placeholder, SafetyNotice } from '../../components';
import { EventCard } from '../../components/events/EventCard';
import { PermissionNotice } from '../../components/events/PermissionNotice';
import { useTranslation } from '../../i18n';
import { remindsWhileClosed } from '../../services/notifier';
import { EyeOff, Star, WifiOff } from '../../theme/icons';

const statusOf = ({ status, changedAt, interestedAt }) =>
  status === 'scheduled' && changedAt > interestedAt ? 'changed' : status;

export default function InterestedScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useInterests();

  // The server shows nothing of an event that was taken down.
  const renderEvent = (event) =>
    event.title ? (
      <EventCard key={event.id} event={{ ...event, status: statusOf(event) }} />
    ) : (
      <Notice key={event.id} icon={EyeOff} tone="warning" message={t('feeds.reminder.removed')} />
    );

  const renderList = (events) =>
    events.length === 0 ? (
      <Placeholder
        icon={Star}
        title={t('feeds.interested.emptyTitle')}
        message={t('feeds.interested.emptyMessage')}
        action={{ title: t('alerts.city.add'), kind: 'soft', onPress: () => navigation.navigate('FollowCity') }}
      />
    ) : (
      <>
        <Notice icon={WifiOff} message={query.error && t('explore.cachedCopy')} />
        <PermissionNotice />
        {events.map(renderEvent)}
        <Notice message={!remindsWhileClosed && t('feeds.interested.inBrowser')} />
        <SafetyNotice />
      </>
    );

  return (
    <Page kicker={t('feeds.interested.kicker')} title={t('feeds.interested.title')}>
      <Loaded query={query}>{renderList}</Loaded>
    </Page>
  );
}
