import { useEffect, useState } from 'react';
import { currentPosition } from '../services/location';
import { useMinute } from './useLocalTime';

/**
 * The user's `position`, read again each minute: undefined until the first answer, and null without one.
 * Only `asks` and `ask()` may show the system's prompt, once each. `ask` resolves to whether it found them.
 */
export function usePosition({ enabled = true, asks = false } = {}) {
  const [position, setPosition] = useState();
  const minute = useMinute();
  const [firstMinute] = useState(minute);

  useEffect(() => {
    if (!enabled) return;
    // A fix that fails indoors leaves the last one standing.
    currentPosition({ ask: asks && minute === firstMinute }).then((fix) => setPosition((last) => fix ?? last ?? null));
  }, [enabled, asks, minute, firstMinute]);

  async function ask() {
    const fix = await currentPosition({ ask: true });
    if (fix) setPosition(fix);
    return Boolean(fix);
  }
  return { position, ask };
}
