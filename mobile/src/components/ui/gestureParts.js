// All that uses the gesture and animation libraries. They are a quarter of the web app's code, so it fetches this file
// only when it needs one of these parts. Take them from `useGestureParts`, and import those libraries nowhere else.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const OPENING = { duration: 180 };
const OUT_OF_VIEW = -999;

export const GestureRoot = GestureHandlerRootView;

const Backing = ({ style }) => <View style={style} />;

/** Slides up to the height of its content, and closes when it is pulled down. */
export const SlidingPanel = ({ onClose, maxHeight, style, contentStyle, grip, children }) => (
  <BottomSheet
    enablePanDownToClose
    onClose={onClose}
    animationConfigs={OPENING}
    maxDynamicContentSize={maxHeight}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    backgroundComponent={Backing}
    backgroundStyle={style}
    handleComponent={grip}
  >
    <BottomSheetScrollView contentContainerStyle={contentStyle}>{children}</BottomSheetScrollView>
  </BottomSheet>
);

/** Tells `handlers` how far down the window a finger is that drags the child. `finish` follows every drag. */
export function Draggable({ handlers, children }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart((event) => handlers.start(event.absoluteY))
        .onUpdate((event) => handlers.move(event.absoluteY))
        .onEnd((event, completed) => completed && handlers.drop(event.absoluteY))
        .onFinalize(handlers.finish),
    [handlers],
  );
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}

/** A view that its ref's `moveTo(y)` moves without drawing it again. */
export function Movable({ ref, style, children }) {
  const y = useSharedValue(OUT_OF_VIEW);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  useImperativeHandle(ref, () => ({ moveTo: (to) => y.set(to) }), [y]);
  return <Animated.View style={[style, moved]}>{children}</Animated.View>;
}
