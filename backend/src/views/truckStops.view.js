import { claimOf } from '../../../domain/places/claims.js';
import { authorFor } from '../services/places/authorship.js';

const SHOWN = [
  ...['id', 'truckName', 'lat', 'lng', 'address', 'createdAt', 'changedAt', 'reportCount', 'hidden', 'removed'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'timeZone'],
];

/** With no `user`, as every member of a trip sees it. */
export function presentTruckStop(truckStop, user) {
  const origin = { source: 'community', sourceDate: (truckStop.changedAt ?? truckStop.createdAt).slice(0, 10) };
  return {
    ...Object.fromEntries(SHOWN.map((field) => [field, truckStop[field]])),
    ...origin,
    ...claimOf({ ...truckStop, ...origin }),
    createdBy: user ? authorFor(user, truckStop) : null,
  };
}
