import { addDays, deviceDate } from '../../../domain/dates.js';

/** The ids of the kept trips that are current or upcoming. Yesterday here may still be today there. */
export function tripsNotOver({ snapshots }) {
  const yesterday = addDays(deviceDate(new Date()), -1);
  return Object.keys(snapshots).filter((id) => snapshots[id].trip.endDate >= yesterday);
}
