import { StyleSheet, View } from 'react-native';
import { routeNames } from '../../../../domain/trips/dayCity.js';
import { Badge, Card, Meta, Row, Stack, Text } from '..';
import { useTranslation } from '../../i18n';
import { monthName, routeText } from '../../i18n/format';
import { radius, space } from '../../theme';
import { CopyPlus, MapPin, Utensils, WheatOff } from '../../theme/icons';
import { MapCover } from '../trips/MapCover';

/** A published trip at a glance. With `onPress` it is a list's entry, and long text is cut short. */
export function CommunityCard({ trip, onPress, compact, style }) {
  const { t } = useTranslation();
  const { dedicatedCount, foodStopCount, copyCount } = trip;
  const lines = onPress ? 2 : undefined;
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <View style={[styles.cover, compact && styles.compactCover]}>
        <MapCover pins={trip.pins} />
        <Badge title={t('community.days', { count: trip.dayCount })} style={styles.length} />
      </View>
      <Stack gap="xs" style={styles.body}>
        <Text variant={compact ? 'strong' : 'heading'} numberOfLines={lines} {...(onPress && NOT_A_HEADING)}>
          {trip.title}
        </Text>
        {trip.summary && !compact ? (
          <Text numberOfLines={lines} style={styles.summary}>
            {trip.summary}
          </Text>
        ) : null}
        <Meta icon={MapPin} lines={lines}>
          {[routeText(routeNames(trip)), monthName(trip.month), t('community.stops', { count: trip.stopCount })].join(
            ' · ',
          )}
        </Meta>
        {trip.listedMealCount > 0 && (
          <Meta icon={Utensils}>
            {t('community.listedMeals', { listed: trip.listedMealCount, count: trip.mealCount })}
          </Meta>
        )}
        {foodStopCount > 0 && (
          <Meta icon={WheatOff} tone={dedicatedCount > 0 ? 'action' : 'muted'}>
            {t('community.dedicated', { dedicated: dedicatedCount, count: foodStopCount })}
          </Meta>
        )}
        {copyCount > 0 && <Meta icon={CopyPlus}>{t('community.copies', { count: copyCount })}</Meta>}
        {trip.tags.length > 0 && !compact && (
          <Row wrap gap="xs" style={styles.tags}>
            {trip.tags.map((tag) => (
              <Badge key={tag} kind="softBrown" title={t(`community.tags.${tag}`)} />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const NOT_A_HEADING = { role: undefined, 'aria-level': undefined };

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { height: 148, overflow: 'hidden', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  compactCover: { height: 120 },
  length: { position: 'absolute', top: 12, left: 12 },
  body: { padding: space.md },
  summary: { marginBottom: space.xs },
  tags: { marginTop: space.xs },
});
