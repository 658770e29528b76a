// The text index of published trips: one row for each word, which repeats what the feed filters by.
import { isAmong, isOneOf, pastPrefix } from '../db/columns.js';

// Below this many matches, it is quicker to fetch the trips and sort them than to walk the feed looking for them.
const FEW_BELOW = 1500;
// Filters or a second word can leave few of a commoner word's trips, which is worth finding out only up to here.
const MOST_COUNTED = 10_000;

export const toWordRows = ({ id, dayCount, tags }, words) =>
  words.map((word) => ({ listingId: id, word, dayCount, tags }));

export async function saveWords(db, feedRow, words) {
  await db.deleteFrom('listingWords').where('listingId', '=', feedRow.id).execute();
  if (words.length > 0) await db.insertInto('listingWords').values(toWordRows(feedRow, words)).execute();
}

/** `filters` are `[column, operator, value]`. */
export const passing = (filters) => (eb) => eb.and(filters.map((filter) => eb(...filter)));

const wordsStarting = (db, prefix) =>
  db.selectFrom('listingWords').where('word', '>=', prefix).where('word', '<', pastPrefix(prefix));

/** How many of a word's rows pass the filters, or Infinity if it has `most` rows or more. */
async function countMatches(db, word, filters, most) {
  const { read, passed } = await db
    .selectFrom(wordsStarting(db, word).select(['dayCount', 'tags']).limit(most).as('matches'))
    .select([db.fn.countAll().as('read'), db.fn.countAll().filterWhere(passing(filters)).as('passed')])
    .executeTakeFirstOrThrow();
  return read < most ? passed : Infinity;
}

/** The words with fewer than `most` rows, those with the fewest matches first. */
async function rarestFirst(db, words, filters, most) {
  const counted = await Promise.all(
    words.map(async (word) => ({ word, count: await countMatches(db, word, filters, most) })),
  );
  return counted.filter(({ count }) => count < Infinity).sort((a, b) => a.count - b.count);
}

/** A `condition` that holds for the few publications with the rarest of the `words`. Undefined when there would be many. */
export async function shortlistFor(db, words, filters) {
  const idsWith = (word) => wordsStarting(db, word).select('listingId').where(passing(filters));
  const canNarrow = filters.length > 0 || words.length > 1;
  const [first, second] = await rarestFirst(db, words, filters, canNarrow ? MOST_COUNTED : FEW_BELOW);
  if (first?.count < FEW_BELOW) return { words: [first.word], condition: isAmong(db, 'id', idsWith(first.word)) };
  if (!second) return undefined;
  const both = await idsWith(first.word).intersect(idsWith(second.word)).limit(FEW_BELOW).execute();
  const ids = JSON.stringify(both.map(({ listingId }) => listingId));
  return both.length < FEW_BELOW ? { words: [first.word, second.word], condition: isOneOf(db, 'id', ids) } : undefined;
}
