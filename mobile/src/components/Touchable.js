import { Platform, Pressable } from 'react-native';

// iOS has no trait for a tab, so VoiceOver would not say that one can be pressed.
const knownRole = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** A control that shows that it was pressed. */
export const Touchable = ({ style, label, role = 'button', disabled, ...rest }) => (
  <Pressable
    role={knownRole(role)}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
    {...rest}
  />
);
