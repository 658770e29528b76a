import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Card, Icon, Meta, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { themedStyles } from '../../theme';
import { titleOf } from './importOffers';

export function OfferRow({ offer, selected, onToggle }) {
  const styles = useStyles();
  return (
    <Card role="checkbox" aria-checked={selected} onPress={onToggle} style={styles.row}>
      <View style={[styles.box, selected && styles.ticked]}>
        {selected && <Icon glyph={Check} size={16} tone="onAction" />}
      </View>
      <Stack grow gap="xs">
        <Text variant="strong">{titleOf(offer)}</Text>
        <Meta icon={Clock}>{`${shortDay(offer.date)} · ${offer.time ?? t('calendar.allDay')}`}</Meta>
        {offer.location ? (
          <Meta icon={MapPin} lines={2}>
            {offer.location}
          </Meta>
        ) : null}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.fieldLine,
  },
  ticked: { backgroundColor: colors.action, borderColor: colors.action },
}));
