import { rescoreTripsAt } from '../models/publicationMeals.js';
import { lockVenues } from '../models/venues.js';

/** Carries a changed claim on to the feed, for a place that is in more published trips than one transaction takes. */
export default {
  kind: 'rescore-meals',
  run: ({ db }, { placeIds, after }) =>
    db.transaction().execute(async (trx) => {
      await lockVenues(trx);
      await rescoreTripsAt(trx, placeIds, after);
    }),
};
