import { createContext, useContext, useEffect } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { hasLocation } from '../../../../domain/geo/points.js';

/** The `rows` of a list that are on the map beside it, by id in the list's order, and the one under the pointer. */
export const createPinboard = () => createStore(() => ({ rows: new Map(), pointedId: null }));

export const Pinboard = createContext(null);

function PinnedRow({ board, spot: { id, lat, lng, type, title, place, placeId }, children }) {
  useEffect(() => {
    board.setState(({ rows }) => ({
      rows: new Map(rows).set(id, { id, lat, lng, type, title, place, placeId, row: children }),
    }));
  }, [board, id, lat, lng, type, title, place, placeId, children]);
  useEffect(
    () => () => board.setState(({ rows }) => ({ rows: new Map([...rows].filter(([other]) => other !== id)) })),
    [board, id],
  );
  const point = (pointedId) => () => board.setState({ pointedId });
  return (
    <View onPointerEnter={point(id)} onPointerLeave={point(null)}>
      {children}
    </View>
  );
}

/**
 * A list's row that is also a pin, where a MapPage has a map beside the list. Tapping the pin shows the same row.
 * `spot` is `{ lat, lng, type, title, id?, place?, placeId? }`.
 */
export function Pinned({ spot, children }) {
  const board = useContext(Pinboard);
  if (!board || !hasLocation(spot)) return children;
  const id = spot.id ?? `${spot.lat},${spot.lng} ${spot.title}`;
  return (
    <PinnedRow board={board} spot={{ ...spot, id }}>
      {children}
    </PinnedRow>
  );
}
