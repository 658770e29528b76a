import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A double tap lands within about this time and distance. No one aims a new tap that quickly at the same spot.
const LASTS_MS = 400;
const REACH = 24;

const useSpot = create(() => ({ spot: null }));
let timer;

/** Covers the spot of a tap for a moment, so that a second tap cannot reach whatever the first one uncovers. */
export function shieldSpot(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no spot.
  if (!pageX && !pageY) return;
  clearTimeout(timer);
  useSpot.setState({ spot: { left: pageX - REACH, top: pageY - REACH } });
  timer = setTimeout(() => useSpot.setState({ spot: null }), LASTS_MS);
}

/** Goes last in the app and in each modal, since a modal lies above the app's own. */
export function TapShield() {
  const { spot } = useSpot();
  return (
    spot && (
      <View aria-hidden collapsable={false} onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />
    )
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH } });
