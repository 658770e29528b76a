import { dateOfWall } from '../../../../../domain/wallClock.js';
import { useWallClock } from '../../meals/useWallClock';

/** Today's date by the destination's clock, or by the phone's when the trip has no zone. */
export const useToday = (trip) => dateOfWall(useWallClock(trip?.timeZone));
