import { Linking } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { shownStatus } from '../../../../domain/events/events.js';
import { eventSourceText, repeatsText } from '../../../../domain/events/wording.js';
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
  toast,
  toastError,
} from '../../components';
import { ReportButton } from '../../components/community/ReportButton';
import { FollowCityButton } from '../../components/events/FollowCityButton';
import { VenueCard } from '../../components/places/VenueCard';
import { i18n, useTranslation } from '../../i18n';
import { fullDate, timesText, zoneText } from '../../i18n/format';
import { shareLink } from '../../services/share';
import { useUser } from '../../store/session';
import { Clock, Link, Pencil, RefreshCw, Share2, Users, WifiOff } from '../../theme/icons';
import { AddEventToTrip } from './AddEventToTrip';
import { InterestButton } from './InterestButton';
import { OtherDates } from './OtherDates';

// The page's heading is cut at two lines.
const FITS_HEADING = 32;

const share = ({ title, url }) =>
  shareLink({ title, url }).then((copied) => copied && toast(i18n.t('events.linkCopied')), toastError);

export default function EventScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const signedIn = Boolean(useUser());
  const query = useEventOrCopy(eventId);
  const cancel = useCancelEvent(eventId, { onError: toastError });
  const event = query.data;
  if (!event) return <LoadingPage title={t('alerts.kinds.event')} query={query} />;

  async function askToCancel(dates, confirmLabel) {
    const question = {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel,
      cancelLabel: t('events.keep'),
    };
    if (await confirm({ ...question, destructive: true })) cancel.mutate(dates);
  }

  const isOn = event.status === 'scheduled';
  const edit = (
    <RoundButton
      icon={Pencil}
      label={t('events.editor.edit')}
      onPress={() => navigation.navigate('EventEditor', { eventId })}
    />
  );
  const actions = (
    <>
      {event.url && !event.hidden && (
        <RoundButton icon={Share2} label={t('events.share')} onPress={() => share(event)} />
      )}
      {isOn && event.mine && edit}
    </>
  );
  const cancelButton = (dates, title) => (
    <Button kind="danger" title={title} busy={cancel.isPending} onPress={() => askToCancel(dates, title)} />
  );
  const hasLaterDates = event.otherDates?.some(
    (date) => date.status === 'scheduled' && date.localStart > event.localStart,
  );
  const signIn = <Button title={t('events.signIn')} onPress={() => navigation.navigate('SignIn')} />;
  return (
    <Page
      kicker={[t('alerts.kinds.event'), event.cityName].filter(Boolean).join(' · ')}
      title={event.title}
      actions={actions}
      footer={isOn && (signedIn ? <AddEventToTrip event={event} /> : signIn)}
    >
      {query.error && <Notice icon={WifiOff} message={t('explore.cachedCopy')} />}
      {!isOn && (
        <Notice
          tone={event.status === 'cancelled' ? 'danger' : 'warning'}
          message={t(`events.${shownStatus(event)}`)}
        />
      )}
      {isOn && event.changedAt ? (
        <Notice tone="warning" message={t('events.changed', { date: fullDate(deviceDate(event.changedAt)) })} />
      ) : null}
      <Card>
        {event.title.length > FITS_HEADING && <Text variant="strong">{event.title}</Text>}
        <ListRow icon={Clock} title={timesText(event)} detail={zoneText(event)} />
        {event.repeats ? <ListRow icon={RefreshCw} title={repeatsText(event, t)} /> : null}
        <ListRow
          icon={Users}
          title={eventSourceText(event, t)}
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
      {signedIn && <InterestButton event={event} />}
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
      <OtherDates dates={event.otherDates} />
      {signedIn && event.cityId && <FollowCityButton cityId={event.cityId} />}
      {isOn && event.mine && cancelButton('this', t(event.seriesId ? 'events.series.cancelOne' : 'events.cancel'))}
      {event.mine && hasLaterDates && cancelButton('following', t('events.series.cancelLater'))}
      {signedIn && !event.mine && <ReportButton targetType="event" targetId={eventId} />}
    </Page>
  );
}
