import { listMarks } from '../../models/placeMarks.js';

/** An account's marks by place id. Where two marked listings proved to be one venue, "Never again" holds. */
export async function marksOf(db, userId) {
  const marks = {};
  for (const { placeId, venueId, mark } of await listMarks(db, userId))
    for (const id of [placeId, venueId]) if (marks[id] !== 'never_again') marks[id] = mark;
  return marks;
}

/** The signed-in user, as the rules of domain/places/visits.js need them. */
export const travellerOf = async ({ db, user, at }) => ({ today: at.slice(0, 10), marks: await marksOf(db, user.id) });
