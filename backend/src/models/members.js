export const insertMember = (db, member) =>
  db.insertInto('tripMembers').values(member).returningAll().executeTakeFirstOrThrow();

/** Active and pending members, in the order they were invited. */
export const listMembers = (db, tripIds) =>
  db
    .selectFrom('tripMembers')
    .leftJoin('users', 'users.id', 'tripMembers.userId')
    .selectAll('tripMembers')
    .select('users.displayName')
    .where('tripId', 'in', tripIds)
    .where('state', '!=', 'removed')
    .orderBy('invitedAt')
    .orderBy('tripMembers.id')
    .execute();
