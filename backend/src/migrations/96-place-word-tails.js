import { inChunks } from '../db/columns.js';
import { tailsOf } from '../../../domain/places/words.js';

/** Lets the places that are already stored be found by a word from the middle of a Japanese, Chinese or Thai name. */
export async function up(db) {
  const stored = await db.selectFrom('placeWords').selectAll().execute();
  const tails = stored.flatMap((row) => tailsOf(row.word).map((word) => ({ ...row, word })));
  for (const chunk of inChunks(tails)) await db.insertInto('placeWords').values(chunk).execute();
}
