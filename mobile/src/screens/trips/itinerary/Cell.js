import { createContext, useCallback, useContext, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** `{ drag, draggedId }`, from `useStopDrag`. */
export const Dragging = createContext(null);

/** The list's frame around a row, which a drag measures. */
export function Cell({ item: { key }, style, onLayout, onFocusCapture, children }) {
  const { drag, draggedId } = useContext(Dragging);
  const attach = useCallback((view) => drag.attachRow(key, view), [drag, key]);

  // A list keeps its last focused row mounted. Unmounting the held one would end the drag, however far it has scrolled.
  const keepMounted = useEffectEvent(() => onFocusCapture());
  useEffect(() => {
    if (key === draggedId) keepMounted();
  }, [key, draggedId]);

  return (
    <View ref={attach} collapsable={false} style={style} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
