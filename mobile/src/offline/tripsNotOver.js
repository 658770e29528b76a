import { addDays, deviceDate } from '../../../domain/dates.js';

/** The ids of the kept trips that are current or upcoming, soonest first. Yesterday here may still be today there. */
export function tripsNotOver({ snapshots }) {
  const yesterday = addDays(deviceDate(new Date()), -1);
  return Object.values(snapshots)
    .map(({ trip }) => trip)
    .filter(({ endDate }) => endDate >= yesterday)
    .sort((a, b) => Number(a.startDate > b.startDate) - Number(a.startDate < b.startDate))
    .map(({ id }) => id);
}
