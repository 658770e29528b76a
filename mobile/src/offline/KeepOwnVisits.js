import { useEffect } from 'react';
import { useUser } from '../store/session';

/** Starts ownVisits.js, whose code the first screen does not wait for. */
export function KeepOwnVisits() {
  const userId = useUser()?.id;
  useEffect(() => {
    const started = import('./ownVisits').then(({ keepOwnVisits }) => keepOwnVisits(userId)).catch(console.warn);
    return () => void started.then((stop) => stop?.());
  }, [userId]);
  return null;
}
