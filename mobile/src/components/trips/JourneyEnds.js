import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { clockText, shortDay } from '../../i18n/format';
import { themedStyles } from '../../theme';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function End({ time, place, isArrival }) {
  const styles = useStyles();
  return (
    <Row style={styles.end}>
      <View style={[styles.dot, isArrival && styles.filled]} />
      {time ? (
        <Text variant="label" style={styles.time}>
          {clockText(time)}
        </Text>
      ) : null}
      <Text variant="meta" tone="text" style={styles.place}>
        {place}
      </Text>
    </Row>
  );
}

/** Both ends of a journey that has an arrival, each on its own clock. `date` is the day that it leaves. */
export function JourneyEnds({ stop: { time, address, arrival }, date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!arrival) return null;
  const otherDay = arrival.date && arrival.date !== date && shortDay(arrival.date);
  const destination = [arrival.title || t('stays.journey.arrival'), otherDay].filter(Boolean).join(' · ');
  return (
    <View testID="journey-ends" style={styles.ends}>
      <End time={time} place={address || t('stays.journey.departure')} />
      <End isArrival time={arrival.time} place={destination} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ends: { gap: 2, paddingVertical: 2 },
  end: { alignItems: 'flex-start' },
  dot: { width: 9, height: 9, marginTop: 5, marginLeft: 2, borderRadius: 5, borderWidth: 2, borderColor: colors.muted },
  filled: { backgroundColor: colors.muted },
  time: { fontVariant: ['tabular-nums'] },
  place: { flexShrink: 1 },
}));
