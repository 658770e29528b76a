import { findNearestPlaces } from './places.js';

/** The nearest public places of any of these types and gluten levels; a missing list means all. */
export const searchPlaces = (db, { types, gfLevels, ...area }) =>
  findNearestPlaces(db, {
    ...area,
    narrow: (query) =>
      query
        .$if(Boolean(types), (narrowed) => narrowed.where('type', 'in', types))
        .$if(Boolean(gfLevels), (narrowed) => narrowed.where('gfLevel', 'in', gfLevels)),
  });

export const isPlaceInTripOf = async (db, userId, placeId) =>
  Boolean(
    await db
      .selectFrom('tripMembers')
      .innerJoin('stops', 'stops.tripId', 'tripMembers.tripId')
      .select('stops.id')
      .where('tripMembers.userId', '=', userId)
      .where('tripMembers.state', '=', 'active')
      .where('stops.placeId', '=', placeId)
      .where('stops.deletedAt', 'is', null)
      .limit(1)
      .executeTakeFirst(),
  );
