import { Platform, Pressable } from 'react-native';
import { shieldSpot } from './TapShield';

// iOS has no trait for a tab, so VoiceOver would not say that one can be pressed.
const knownRole = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** A control that shows that it was pressed. A button ignores the second half of a double tap, unless `repeatable`. */
export function Touchable({ style, label, role = 'button', disabled, repeatable, onPress, ...rest }) {
  function press(event) {
    if (role === 'button' && !repeatable) shieldSpot(event);
    onPress?.(event);
  }
  return (
    <Pressable
      role={knownRole(role)}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
      onPress={press}
      {...rest}
    />
  );
}
