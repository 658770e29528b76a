import { memo, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { guideName, useDiningGuide } from '../api/meals';
import { storage } from '../services/storage';
import { accountKey, useSession } from '../store/session';
import { useSync } from '../sync';
import { tripsNotOver } from './tripsNotOver';

const KeepGuide = memo(function KeepGuide({ tripId, mayFetch, hasTurn, setTurn }) {
  const { data: guide, isKept, isError } = useDiningGuide(tripId, { mayFetch });
  const isAnswered = isError || (Boolean(guide) && !isKept);
  useEffect(() => {
    if (hasTurn && isAnswered) setTurn((turn) => turn + 1);
  }, [hasTurn, isAnswered, setTurn]);
  return null;
});

/** A guide tells where a trip's stops are, so it leaves the phone when the trip does. */
async function dropOtherGuides(userId, tripIds) {
  const prefix = accountKey(userId, `cache:${guideName('')}`);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(prefix) && !tripIds.includes(key.slice(prefix.length))),
  );
}

/** Keeps the dining guide of every current and upcoming trip on the phone, opened or not. */
export function KeepMealsOffline() {
  const userId = useSession((session) => session.user?.id);
  // Null until the trips on this phone have been read.
  const cachedIds = useSync(useShallow(({ cards, snapshots }) => cards && Object.keys(snapshots)));
  useEffect(() => {
    if (userId && cachedIds) dropOtherGuides(userId, cachedIds).catch(console.warn);
  }, [userId, cachedIds]);

  // Trips take turns, so that many of them never hold up the screen's own requests.
  const [turn, setTurn] = useState(0);
  const snapshots = useSync((state) => state.snapshots);
  return tripsNotOver({ snapshots }).map((tripId, i) => (
    <KeepGuide key={tripId} tripId={tripId} mayFetch={i <= turn} hasTurn={i === turn} setTurn={setTurn} />
  ));
}
