import { useState } from 'react';
import { dateOfWall } from '../../../domain/localTime.js';
import { useWallClock } from './useLocalTime';

/** Today's date by the destination's clock, or by the phone's when the trip has no zone. */
export const useToday = (trip) => dateOfWall(useWallClock(trip?.timeZone));

/** The day that a trip's screen shows, or null for all, and its setter. It starts on today, and moves on at midnight. */
export function useChosenDay({ days, timeZone }) {
  const today = useToday({ timeZone });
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
