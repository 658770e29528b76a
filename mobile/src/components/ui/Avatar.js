import { View } from 'react-native';
import { ON_STOP_COLOR, STOP_COLORS, useTheme } from '../../theme';
import { Text } from './Text';

const GROUNDS = Object.values(STOP_COLORS);
const SHOWN = 4;

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({ name, text = initialsOf(name), size = 36, style }) {
  const { colors } = useTheme();
  const backgroundColor = GROUNDS[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % GROUNDS.length];
  return (
    <View
      aria-hidden
      style={[
        {
          width: size,
          height: size,
          borderRadius: size,
          backgroundColor,
          borderWidth: 2,
          borderColor: colors.card,
          alignItems: 'center',
          justifyContent: 'center',
        },
        style,
      ]}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color: ON_STOP_COLOR, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {text}
      </Text>
    </View>
  );
}

export function AvatarStack({ names, size = 30 }) {
  const overlap = { marginLeft: -size / 7 };
  return (
    <View role="img" aria-label={names.join(', ')} style={{ flexDirection: 'row' }}>
      {names.slice(0, SHOWN).map((name, i) => (
        <Avatar key={i} name={name} size={size} style={i > 0 && overlap} />
      ))}
      {names.length > SHOWN && <Avatar name="" text={`+${names.length - SHOWN}`} size={size} style={overlap} />}
    </View>
  );
}
