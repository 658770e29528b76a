import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../../domain/dates.js';
import { wallAt } from '../../../domain/localTime.js';

const TICK_MS = 20_000;

function watchClock(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking?.remove();
  };
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

export const useMinute = () => useSyncExternalStore(watchClock, thisMinute);

/** What clocks in the zone show now, as YYYY-MM-DDTHH:mm. Zone arithmetic is slow, so it is done once a minute. */
export function useWallClock(timeZone) {
  const minute = useMinute();
  return useMemo(() => wallAt(minute, timeZone), [minute, timeZone]);
}
