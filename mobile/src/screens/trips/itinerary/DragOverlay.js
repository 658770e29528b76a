import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Card, Row, StopMarker, Text } from '../../../components';
import { space, themedStyles } from '../../../theme';

const HALF_CARD = 30;

export function DragOverlay({ drag, stops }) {
  const heldId = useStore(drag.heldId);
  const stop = heldId && stops.find(({ id }) => id === heldId);
  return stop ? <HeldStop stop={stop} fingerY={drag.fingerY} lineY={drag.lineY} /> : null;
}

function HeldStop({ stop, fingerY, lineY }) {
  const styles = useStyles();
  const atLine = useAnimatedStyle(() => ({ transform: [{ translateY: lineY.get() - 6 }] }));
  const atFinger = useAnimatedStyle(() => ({ transform: [{ translateY: fingerY.get() - HALF_CARD }] }));
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.line, atLine]} />
      <Animated.View style={[styles.held, atFinger]}>
        <Card style={styles.card}>
          <Row>
            <StopMarker type={stop.type} mode={stop.mode} />
            <Text variant="strong" numberOfLines={1} style={styles.title}>
              {stop.title}
            </Text>
          </Row>
        </Card>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.action,
  },
  held: { position: 'absolute', left: '25%', right: space.md },
  card: { padding: space.sm, borderWidth: 2, borderColor: colors.accent },
  title: { flex: 1 },
}));
