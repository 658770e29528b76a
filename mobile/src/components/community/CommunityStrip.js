import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommunityStrip } from '../../api/community';
import { Button, Card, Loading, Notice, Row, Stack, Text } from '..';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Sparkles } from '../../theme/icons';
import { CommunityCard } from './CommunityCard';

function Cards({ query: { data, error, refetch }, cityId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!data && !error) return <Loading />;
  if (!data)
    return (
      <Notice message={error.offline ? t('community.strip.offline') : error.message}>
        <Button small kind="card" title={t('common.retry')} onPress={() => refetch()} style={styles.retry} />
      </Notice>
    );
  if (data.items.length === 0)
    return (
      <Card style={styles.none}>
        <Text tone="muted">{t(cityId ? 'community.strip.noneInCity' : 'community.strip.none')}</Text>
        <Button
          small
          kind="soft"
          icon={Sparkles}
          title={t('drafts.title')}
          onPress={() => navigation.navigate('TripEditor', { ...(cityId && { cityId }), next: 'draft' })}
        />
      </Card>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {data.items.map((trip) => (
        <CommunityCard
          key={trip.id}
          compact
          trip={trip}
          style={styles.card}
          onPress={() => navigation.navigate('CommunityTrip', { id: trip.id })}
        />
      ))}
    </ScrollView>
  );
}

/** A row of published trips, for a parent with the page's side padding. */
export function CommunityStrip({ cityId, near }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCommunityStrip({ cityId, near });
  return (
    <Stack gap="none">
      <Row>
        <Stack grow>
          <Text variant="heading">{t('community.title')}</Text>
        </Stack>
        <Button
          small
          kind="plain"
          title={t('community.seeAll')}
          label={t('community.seeAllLabel')}
          onPress={() => navigation.navigate('Community', cityId ? { cityId } : undefined)}
        />
      </Row>
      <Cards query={query} cityId={cityId} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.md, flexGrow: 0 },
  row: { gap: 12, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
  card: { width: 252 },
  none: { marginTop: space.xs },
  retry: { alignSelf: 'flex-start' },
});
