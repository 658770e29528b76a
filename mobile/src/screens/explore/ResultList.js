import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { refreshResults, searchPoint } from '../../api/explore';
import { useHiddenContributors } from '../../api/moderation';
import {
  Button,
  Card,
  ListRow,
  LoadFailure,
  Loading,
  Placeholder,
  Row,
  SafetyNotice,
  Stack,
  Text,
} from '../../components';
import { CommunityStrip } from '../../components/community/CommunityStrip';
import { EventCard } from '../../components/events/EventCard';
import { FollowCityButton } from '../../components/events/FollowCityButton';
import { NoListings } from '../../components/places/NoListings';
import { AdBanner } from '../../components/ui/AdBanner';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Compass, EyeOff, MapPinPlus, SearchX, Ticket } from '../../theme/icons';
import { OpenablePlaceRow, TruckRow } from './ResultRows';
import { eventStart } from './submission';

const MORE_AT_A_TIME = 25;

/** The first few items, so that the sections below stay in reach, and a button for more. */
function Section({ name, items, first, Frame = Card, footnote, children: renderItem }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  if (items.length === 0) return null;
  return (
    <Stack gap="sm">
      <Row>
        <Text variant="heading">{t(`explore.sections.${name}`)}</Text>
        <Text variant="meta">{footnote ? t('explore.nearest', { count: items.length }) : items.length}</Text>
      </Row>
      <Frame>
        {items.slice(0, count).map(renderItem)}
        {items.length > count ? (
          <Button
            small
            kind="soft"
            title={t(`explore.more.${name}`)}
            onPress={() => setCount(count + MORE_AT_A_TIME)}
          />
        ) : (
          footnote && <Text variant="meta">{footnote}</Text>
        )}
      </Frame>
    </Stack>
  );
}

const placeRow = (place) => <OpenablePlaceRow key={place.id} place={place} />;

function Results({ query, found, isWaiting, onClearFilters, onSubmit }) {
  const { t } = useTranslation();
  if (!found) {
    if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    if (isWaiting) return <Loading />;
    return <Placeholder icon={Compass} title={t('explore.start.title')} message={t('explore.start.message')} />;
  }
  const { places, events, truckStops } = found;
  if (places.length + events.length + truckStops.length === 0) {
    if (!query.isCurrent && query.isFetching) return <Loading />;
    const { area } = query.data;
    if (!onClearFilters)
      return (
        <NoListings
          near={searchPoint(area)}
          name={area.name}
          action={{ title: t('explore.addFirst'), onPress: onSubmit }}
        />
      );
    const reason = query.isCurrent ? 'filtered' : 'notCached';
    return (
      <Placeholder
        icon={SearchX}
        title={t(`explore.${reason}.title`)}
        message={t(`explore.${reason}.message`)}
        action={{ title: t('explore.clearFilters'), kind: 'soft', onPress: onClearFilters }}
      />
    );
  }
  return (
    <>
      <Section
        name="places"
        items={places.filter((place) => !place.unconfirmed)}
        first={5}
        footnote={query.data.hasMore && t('explore.moreOnMap')}
      >
        {placeRow}
      </Section>
      <Section name="unconfirmed" items={places.filter((place) => place.unconfirmed)} first={3}>
        {placeRow}
      </Section>
      <Section name="truckStops" items={truckStops} first={3}>
        {(truckStop) => <TruckRow key={truckStop.id} truckStop={truckStop} />}
      </Section>
      <Section name="events" items={events} first={3} Frame={Stack}>
        {(event) => <EventCard key={event.id} event={event} />}
      </Section>
      <SafetyNotice />
    </>
  );
}

/** `header` scrolls away with the results, and brings its own side padding. */
export function ResultList({ bottom, header, ...results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hidesSomeone = useHiddenContributors().data?.length > 0;
  const area = results.query.data?.area;
  const pull = useMutation({ mutationFn: () => refreshResults() });
  return (
    <ScrollView
      key={area?.fitKey}
      tabIndex={0}
      refreshControl={<RefreshControl refreshing={pull.isPending} onRefresh={pull.mutate} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {area?.cityId && (
        <Row>
          <Text variant="meta" style={styles.grow}>
            {t('explore.follow', { name: area.name })}
          </Text>
          <FollowCityButton cityId={area.cityId} style={styles.follow} />
        </Row>
      )}
      <Results {...results} />
      <AdBanner />
      <CommunityStrip near={area && searchPoint(area)} />
      <Card>
        <ListRow
          icon={MapPinPlus}
          title={t('explore.submit.title')}
          detail={t('explore.submit.invite')}
          onPress={results.onSubmit}
        />
        <ListRow
          icon={Ticket}
          title={t('events.editor.new')}
          detail={t('explore.submit.inviteEvent')}
          onPress={() => navigation.navigate('EventEditor', eventStart(area))}
        />
        {hidesSomeone && (
          <ListRow
            icon={EyeOff}
            title={t('moderation.muted.title')}
            onPress={() => navigation.navigate('HiddenContributors')}
          />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.md },
  header: { marginHorizontal: -space.md, marginTop: -space.xs, marginBottom: -space.md },
  grow: { flex: 1 },
  follow: { maxWidth: '60%' },
});
