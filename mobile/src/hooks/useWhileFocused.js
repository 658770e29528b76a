import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value as it was when the screen was last in view, so that a covered screen does not draw again. */
export function useWhileFocused(value) {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}
