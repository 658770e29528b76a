import { Linking } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { useCancelEvent, useEventOrCopy } from '../../api/events';
import {
  Button,
  Card,
  confirm,
  ListRow,
  LoadingPage,
  Notice,
  Page,
  RoundButton,
  SafetyNotice,
  Text,
  toastError,
} from '../../components';
import { ReportButton } from '../../components/community/ReportButton';
import { FollowCityButton } from '../../components/events/FollowCityButton';
import { VenueCard } from '../../components/places/VenueCard';
import { i18n, useTranslation } from '../../i18n';
import { fullDate, timesText, zoneText } from '../../i18n/format';
import { Clock, Link, Pencil, Users, WifiOff } from '../../theme/icons';
import { AddEventToTrip } from './AddEventToTrip';

// The page's heading is cut at two lines.
const FITS_HEADING = 32;

const sourceText = (event) =>
  event.source === 'community'
    ? i18n.t('common.gluten.source.community')
    : i18n.t('events.imported', { name: event.sourceName || i18n.t('events.anAssociation') });

export default function EventScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useEventOrCopy(eventId);
  const cancel = useCancelEvent(eventId, { onError: toastError });
  const event = query.data;
  if (!event) return <LoadingPage title={t('alerts.kinds.event')} query={query} />;

  async function askToCancel() {
    const question = {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
      cancelLabel: t('events.keep'),
    };
    if (await confirm({ ...question, destructive: true })) cancel.mutate();
  }

  const isOn = event.status === 'scheduled';
  const edit = (
    <RoundButton
      icon={Pencil}
      label={t('events.editor.edit')}
      onPress={() => navigation.navigate('EventEditor', { eventId })}
    />
  );
  return (
    <Page
      kicker={[t('alerts.kinds.event'), event.cityName].filter(Boolean).join(' · ')}
      title={event.title}
      actions={isOn && event.mine && edit}
      footer={isOn && <AddEventToTrip event={event} />}
    >
      {query.error && <Notice icon={WifiOff} message={t('explore.cachedCopy')} />}
      {!isOn && (
        <Notice tone={event.status === 'cancelled' ? 'danger' : 'warning'} message={t(`events.${event.status}`)} />
      )}
      {isOn && event.changedAt ? (
        <Notice tone="warning" message={t('events.changed', { date: fullDate(deviceDate(event.changedAt)) })} />
      ) : null}
      <Card>
        {event.title.length > FITS_HEADING && <Text variant="strong">{event.title}</Text>}
        <ListRow icon={Clock} title={timesText(event)} detail={zoneText(event)} />
        <ListRow
          icon={Users}
          title={sourceText(event)}
          detail={t('events.posted', { date: fullDate(deviceDate(event.createdAt)) })}
        />
        {event.link ? (
          <ListRow
            icon={Link}
            title={t('events.link')}
            detail={event.link}
            onPress={() => Linking.openURL(event.link).catch(toastError)}
          />
        ) : null}
        {event.description ? <Text selectable>{event.description}</Text> : null}
      </Card>
      <VenueCard
        place={{
          id: event.id,
          type: 'event',
          lat: event.lat,
          lng: event.lng,
          name: event.venueName || event.title,
          address: [...new Set([event.venueName, event.address])].filter(Boolean).join(', '),
        }}
      />
      <SafetyNotice />
      {event.cityId && <FollowCityButton cityId={event.cityId} />}
      {isOn && event.mine && (
        <Button kind="danger" title={t('events.cancel')} busy={cancel.isPending} onPress={askToCancel} />
      )}
      {!event.mine && <ReportButton targetType="event" targetId={eventId} />}
    </Page>
  );
}
