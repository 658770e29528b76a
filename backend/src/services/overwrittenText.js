const TEXT_FIELDS = ['title', 'activity', 'note'];

/** The text that `changes` replaces, kept in the trip's history so that it can be restored. */
export const overwrittenText = (stored, changes) =>
  Object.fromEntries(
    TEXT_FIELDS.filter((field) => stored[field] && field in changes && changes[field] !== stored[field]).map(
      (field) => [field, stored[field]],
    ),
  );
