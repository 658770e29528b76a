import { View } from 'react-native';
import { Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { space, themedStyles } from '../../theme';

export function SeatCounter({ seats: { used, limit }, activeCount, manages }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lookOf = (seat) => (seat < activeCount ? styles.taken : seat < used && styles.held);
  return (
    <Stack gap="sm" style={styles.counter}>
      <Row wrap style={styles.line}>
        <Text variant="heading">{t('members.seats.count', { used, limit })}</Text>
        <Text variant="meta">
          {used < limit ? t('members.seats.left', { count: limit - used }) : t('members.seats.full')}
        </Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: Math.max(used, limit) }, (_, seat) => (
          <View key={seat} style={[styles.seat, lookOf(seat)]} />
        ))}
      </Row>
      {manages && used > limit && <Text variant="meta">{t('members.seats.lapsed', { limit })}</Text>}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  counter: { marginBottom: space.xs },
  line: { justifyContent: 'space-between' },
  seat: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.line },
  taken: { backgroundColor: colors.action },
  held: { backgroundColor: colors.brown },
}));
