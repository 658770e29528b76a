/** The fields of a stop, day or trip that hold someone's own words, which a conflict must never lose. */
export const TEXT_FIELDS = ['title', 'activity', 'note'];
