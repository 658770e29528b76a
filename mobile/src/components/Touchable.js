import { Pressable } from 'react-native';

/** A control that shows that it was pressed. */
export const Touchable = ({ style, label, role = 'button', disabled, ...rest }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
    {...rest}
  />
);
