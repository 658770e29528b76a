import { memo } from 'react';
import { View } from 'react-native';
import { PLACE_TYPES } from '../../../../domain/places/places.js';
import { i18n } from '../../i18n';
import { ON_STOP_COLOR, radius, STOP_COLORS, STOP_ICON_NAMES, themedStyles } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import {
  BedDouble,
  Bus,
  Landmark,
  MapPin,
  Plane,
  Ship,
  ShoppingBasket,
  SquareParking,
  Ticket,
  TrainFront,
  Truck,
  Utensils,
} from '../../theme/icons';

const GLYPHS = {
  'bed-double': BedDouble,
  landmark: Landmark,
  'map-pin': MapPin,
  'shopping-basket': ShoppingBasket,
  'square-parking': SquareParking,
  ticket: Ticket,
  'train-front': TrainFront,
  truck: Truck,
  utensils: Utensils,
};

const MODE_GLYPHS = { flight: Plane, train: TrainFront, bus: Bus, ferry: Ship };

/** A journey with a `mode` has the icon of that mode. */
export const stopIcon = (type, mode) => (type === 'transport' && MODE_GLYPHS[mode]) || GLYPHS[STOP_ICON_NAMES[type]];

/** Types as PillChoice options. Unless `types` are given they are those of a place, which is never a journey. */
export const stopTypeOptions = (types = PLACE_TYPES) =>
  types.map((type) => ({ value: type, title: i18n.t(`common.stopTypes.${type}`), icon: stopIcon(type) }));

/** A type's colour and icon, with the stop's number as on its pin. `glyph` is an icon that says more. */
export const StopMarker = memo(function StopMarker({ type, mode, glyph, number, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: STOP_COLORS[type] }, style]}>
      <Icon glyph={glyph ?? stopIcon(type, mode)} color={ON_STOP_COLOR} />
      {number ? (
        <View style={styles.number}>
          <Text variant="label" tone="page" allowFontScaling={false} style={styles.digits}>
            {number}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: 40, height: 40, borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
  number: {
    position: 'absolute',
    top: -7,
    left: -7,
    minWidth: 22,
    paddingHorizontal: 3,
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  digits: { fontSize: 11 },
}));
