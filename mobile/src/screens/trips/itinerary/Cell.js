import { createContext, memo, useCallback, useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { looksSame } from './rows';

/** The result of `useStopDrag`. */
export const Dragging = createContext(null);

/** The list's frame around a row, which a drag measures. It is drawn again only when its row changes. */
export const Cell = memo(
  function Cell({ item: { key }, style, onLayout, onFocusCapture, children }) {
    const drag = useContext(Dragging);
    const attach = useCallback((view) => drag.attachRow(key, view), [drag, key]);
    const held = useStore(drag.heldId, (id) => id === key);

    // A list keeps its last focused row mounted. Unmounting the held one would end the drag, however far it has scrolled.
    const keepMounted = useEffectEvent(() => onFocusCapture());
    useEffect(() => {
      if (held) keepMounted();
    }, [held]);

    return (
      <View
        ref={attach}
        collapsable={false}
        style={[style, held && styles.held]}
        onLayout={onLayout}
        onFocusCapture={onFocusCapture}
      >
        {children}
      </View>
    );
  },
  (before, after) => looksSame(before.item, after.item),
);

const styles = StyleSheet.create({ held: { opacity: 0.35 } });
