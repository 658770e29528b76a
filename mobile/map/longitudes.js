/** Longitudes shifted by whole turns so that they lie as close together as they can, even across the date line. */
export function gathered(points) {
  const sorted = points.map(([, lng]) => lng).sort((a, b) => a - b);
  let west = sorted[0];
  let widestGap = sorted[0] + 360 - sorted[sorted.length - 1];
  for (let i = 1; i < sorted.length; i++) {
    if (sorted[i] - sorted[i - 1] > widestGap) [west, widestGap] = [sorted[i], sorted[i] - sorted[i - 1]];
  }
  return points.map(([lat, lng]) => [lat, lng < west ? lng + 360 : lng]);
}

/** The world repeats sideways. This is the copy of `lng` that is nearest to `near`. */
export const nearestCopy = (lng, near) => lng + 360 * Math.round((near - lng) / 360);
