import { useMemo, useState } from 'react';
import { distanceM, hasLocation, pointText } from '../../../domain/geo/points.js';
import { useSights } from '../api/sights';

const FOLLOW_FROM_M = 12_000;
const WIDEST_VIEW_M = 150_000;
// A pin this near already stands for the sight.
const SAME_SPOT_M = 40;

/**
 * The sights for a map to show where it has no streets: those around `home`, and those around wherever the map is
 * moved to, which it reports to `onViewChange`. A sight that one of the `pins` marks is left out.
 */
export function useLandmarks(home, pins, homeRadiusKm) {
  const [elsewhere, setElsewhere] = useState(null);
  const nearHome = useSights(home, homeRadiusKm).data;
  const nearView = useSights(elsewhere).data;

  const landmarks = useMemo(() => {
    const located = pins.filter(hasLocation);
    const sights = [...(nearView ?? []), ...(nearHome ?? [])]
      .filter((sight) => !located.some((pin) => distanceM(pin, sight) < SAME_SPOT_M))
      .map((sight) => ({ ...sight, id: `${pointText(sight)} ${sight.name}` }));
    return [...new Map(sights.map((sight) => [sight.id, sight])).values()];
  }, [nearHome, nearView, pins]);

  function onViewChange(view) {
    const isCovered = (point) => hasLocation(point) && distanceM(point, view) < FOLLOW_FROM_M;
    if (view.radiusM < WIDEST_VIEW_M && !isCovered(home) && !isCovered(elsewhere)) setElsewhere(view);
  }
  return { landmarks, onViewChange };
}
