import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepRoutes } from '../api/legs';
import { useOffline } from '../store/connection';
import { useUser } from '../store/session';
import { useSync } from '../sync';
import { tripsNotOver } from './tripsNotOver';

// Waits for the screen to load, and for a run of edits to end.
const SETTLE_MS = 2000;

const kept = new WeakSet();

/** Keeps the drive times of every current and upcoming trip on the phone, opened or not. */
export function KeepDrivesOffline() {
  const client = useQueryClient();
  const userId = useUser()?.id;
  const snapshots = useSync((state) => state.snapshots);
  const offline = useOffline();

  useEffect(() => {
    if (offline) return undefined;
    let isCurrent = true;
    async function keep() {
      for (const trip of tripsNotOver({ snapshots }).map((id) => snapshots[id].trip)) {
        if (!isCurrent || kept.has(trip)) continue;
        // One that fails is tried again with the next change or connection.
        await keepRoutes(client, userId, trip).then(
          () => kept.add(trip),
          () => null,
        );
      }
    }
    const timer = setTimeout(keep, SETTLE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [client, userId, snapshots, offline]);

  return null;
}
