import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Row, StopMarker, Text } from '../../../components';
import { useGestureParts } from '../../../components/ui/useGestureParts';
import { space, themedStyles } from '../../../theme';

const HALF_CARD = 30;

export function DragOverlay({ drag, stops }) {
  const heldId = useStore(drag.heldId);
  const stop = heldId && stops.find(({ id }) => id === heldId);
  return stop ? <HeldStop stop={stop} attachCard={drag.attachCard} attachLine={drag.attachLine} /> : null;
}

function HeldStop({ stop, attachCard, attachLine }) {
  const styles = useStyles();
  const { Movable } = useGestureParts();
  return (
    <View aria-hidden style={styles.overlay}>
      <Movable ref={attachLine} style={styles.line} />
      <Movable ref={attachCard} style={styles.held}>
        <Card style={styles.card}>
          <Row>
            <StopMarker type={stop.type} mode={stop.mode} />
            <Text variant="strong" numberOfLines={1} style={styles.title}>
              {stop.title}
            </Text>
          </Row>
        </Card>
      </Movable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: -6,
    left: space.md,
    right: space.md,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.action,
  },
  held: { position: 'absolute', top: -HALF_CARD, left: '25%', right: space.md },
  card: { padding: space.sm, borderWidth: 2, borderColor: colors.accent },
  title: { flex: 1 },
}));
