import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Check } from '../../theme/icons';
import { Icon } from './Icon';

/** Only the picture of a checkbox. The row around it is the control. */
export function TickBox({ isTicked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isTicked && styles.ticked]}>
      {isTicked && <Icon glyph={Check} size={16} tone="onAction" />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
