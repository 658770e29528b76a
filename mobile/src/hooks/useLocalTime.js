import { useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../../domain/dates.js';
import { datePart, localTimeAt } from '../../../domain/localTime.js';
import { whereAt } from '../../../domain/trips/dayCity.js';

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
export function useLocalTime(timeZone) {
  const minute = useMinute();
  return useMemo(() => localTimeAt(minute, timeZone), [minute, timeZone]);
}

/** The day that a trip's screen shows, or null for all, and its setter. It starts on today, and moves on at midnight. */
export function useChosenDay({ days, timeZone }) {
  const minute = useMinute();
  const { day: current, localTime } = useMemo(() => whereAt({ days, timeZone }, minute), [days, timeZone, minute]);
  const today = current?.date ?? datePart(localTime);
  const idOn = (date) => days.find((day) => day.date === date)?.id ?? null;
  const [chosenId, setChosenId] = useState(() => idOn(today));
  const [lastToday, setLastToday] = useState(today);
  if (today !== lastToday) {
    setLastToday(today);
    // Someone who is looking at another day keeps it.
    if (chosenId === idOn(lastToday)) setChosenId(idOn(today));
  }
  return [chosenId, setChosenId];
}
