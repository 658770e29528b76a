import { pointText } from '../../../domain/geo/points.js';
import { lineOfLeg } from '../../../domain/meals/longDrives.js';
import { useCachedQuery } from '../offline/useCachedQuery';
import { api } from './client';

/** The food along a leg. Each leg's last result is saved, and shown for as long as the leg has the same ends. */
export function useDriveFood(tripId, leg, { date, countryCode }) {
  const ends = [leg.from, leg.to].map(pointText).join(' ');
  const query = useCachedQuery({
    cacheAs: `drive:${tripId}:${leg.id}`,
    queryKey: ['driveFood', tripId, leg.id, ends, leg.distanceM, date],
    async queryFn() {
      const food = await api.send('post', `/trips/${tripId}/drive-food`, { line: lineOfLeg(leg), date, countryCode });
      return { ...food, ends, roadM: leg.available ? leg.distanceM : null };
    },
  });
  return { ...query, data: query.data?.ends === ends ? query.data : undefined };
}
