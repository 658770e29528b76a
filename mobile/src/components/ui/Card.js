import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, padding: space.md, gap: space.sm, ...shadow },
}));
