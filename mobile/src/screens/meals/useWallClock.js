import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { wallAt } from '../../../../domain/wallClock.js';

const TICK_MS = 20_000;

function watchClock(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking?.remove();
  };
}

/** What clocks in the zone show now, as YYYY-MM-DDTHH:mm. With `part`, it draws again only when that part changes. */
export const useWallClock = (timeZone, part = (wall) => wall) =>
  useSyncExternalStore(watchClock, () => part(wallAt(Date.now(), timeZone)));
