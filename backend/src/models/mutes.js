/** A `where` condition that leaves out rows whose author, in `column`, this user chose not to see. */
export const notMutedBy = (userId, column) => (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('mutedContributors')
        .select('contributorId')
        .where('mutedContributors.userId', '=', userId)
        .whereRef('contributorId', '=', column),
    ),
  );
