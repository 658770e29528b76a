import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { FlatList } from 'react-native';
import { addDays, deviceDate } from '../../../../domain/dates.js';
import { markAlertsRead, refreshAlerts, useAlertCounts, useAlertHistory, useWishlist } from '../../api/alerts';
import {
  Badge,
  Card,
  ListRow,
  Loaded,
  Notice,
  Page,
  Placeholder,
  RoundButton,
  Row,
  Stack,
  StopMarker,
  Text,
  toastError,
  useBottomClearance,
} from '../../components';
import { StatusBadge } from '../../components/events/EventCard';
import { PermissionNotice } from '../../components/events/PermissionNotice';
import { i18n, useTranslation } from '../../i18n';
import { alertChanges, alertDetail, alertReason, subjectScreen } from '../../i18n/alertText';
import { shortDay } from '../../i18n/format';
import { useUser } from '../../store/session';
import { space } from '../../theme';
import { Bell, CheckCheck, Settings2 as Settings, Star, WifiOff } from '../../theme/icons';
import { FollowedCities } from './FollowedCities';

const CITIES_SHOWN = 3;
const MARKERS = { event: 'event', food_truck: 'food_truck', new_spot: 'restaurant' };

function dayHeading(sentAt) {
  const [date, today] = [deviceDate(sentAt), deviceDate(new Date())];
  return { [today]: i18n.t('alerts.today'), [addDays(today, -1)]: i18n.t('alerts.yesterday') }[date] ?? shortDay(date);
}

function AlertStatus({ alert }) {
  const changes = alertChanges(alert);
  if (alert.status !== 'changed' || !alert.changes?.some((change) => change !== 'title'))
    return <StatusBadge of={alert} />;
  return changes.map((change) => <Badge key={change} kind="warning" title={change} />);
}

function AlertCard({ alert, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} testID="alert">
      <ListRow
        start={<StopMarker type={MARKERS[alert.kind]} />}
        title={alert.title ?? t(`alerts.kinds.${alert.kind}`)}
        detail={alert.title && alertDetail(alert)}
      >
        {alert.formerTitle ? (
          <Text variant="meta">{t('alerts.changes.title', { title: alert.formerTitle })}</Text>
        ) : null}
        <Row wrap style={{ marginTop: 2, rowGap: space.xs }}>
          {!alert.read && <Badge title={t('alerts.unread')} />}
          <Badge kind={alert.changes?.includes('city') ? 'warning' : 'soft'} title={alertReason(alert)} />
          <AlertStatus alert={alert} />
        </Row>
      </ListRow>
    </Card>
  );
}

function NoAlerts({ onSetHome }) {
  const { t } = useTranslation();
  const needsHome = useUser()?.homeLat === null;
  return (
    <Placeholder
      icon={Bell}
      title={t('alerts.emptyTitle')}
      message={[t('alerts.emptyMessage'), needsHome && t('alerts.emptyHome')].filter(Boolean).join(' ')}
      action={needsHome && { title: t('alerts.emptyAction'), kind: 'soft', onPress: onSetHome }}
    />
  );
}

export default function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const history = useAlertHistory();
  const { unread, waiting } = useAlertCounts();
  const followsCity = useWishlist().data?.length > 0;
  const paddingBottom = useBottomClearance({ tab: true });
  useFocusEffect(useCallback(() => refreshAlerts(client), [client]));
  // During quiet hours, or when an event changes, the count is the only sign of news.
  useEffect(() => {
    if (unread > 0) refreshAlerts(client);
  }, [client, unread]);

  const openSettings = () => navigation.navigate('AlertSettings');

  function open(alert) {
    navigation.navigate(...subjectScreen(alert));
    // Offline it simply stays unread.
    if (!alert.read) markAlertsRead(client, [alert.id]).catch(() => null);
  }

  function renderAlert({ item, index }) {
    const heading = dayHeading(item.sentAt);
    return (
      <Stack gap="sm">
        {(index === 0 || heading !== dayHeading(history.data[index - 1].sentAt)) && (
          <Text variant="kicker" style={{ marginTop: space.sm }}>
            {heading}
          </Text>
        )}
        <AlertCard alert={item} onPress={() => open(item)} />
      </Stack>
    );
  }

  const actions = (
    <>
      {unread > 0 && (
        <RoundButton
          icon={CheckCheck}
          label={t('alerts.markAllRead')}
          onPress={() => markAlertsRead(client).catch(toastError)}
        />
      )}
      <RoundButton icon={Star} label={t('feeds.interested.open')} onPress={() => navigation.navigate('Interested')} />
      <RoundButton icon={Settings} label={t('alerts.settings.title')} onPress={openSettings} />
    </>
  );
  return (
    <Page tab scroll={false} kicker={t('alerts.kicker')} title={t('alerts.title')} actions={actions}>
      <FlatList
        data={history.data}
        renderItem={renderAlert}
        onEndReached={history.loadMore}
        contentContainerStyle={{ paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom, gap: space.sm }}
        ListHeaderComponent={
          <Stack gap="sm">
            <Notice icon={WifiOff} message={history.data && history.error && t('alerts.cached')} />
            <FollowedCities first={CITIES_SHOWN} />
            {followsCity && <PermissionNotice />}
            <Notice message={waiting > 0 && t('alerts.waiting', { count: waiting })} />
          </Stack>
        }
        ListEmptyComponent={<Loaded query={history}>{() => <NoAlerts onSetHome={openSettings} />}</Loaded>}
      />
    </Page>
  );
}
