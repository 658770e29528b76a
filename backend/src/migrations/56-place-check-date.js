import { columnTypes } from '../db/columns.js';

// Dates stored so far may be of a check of anything about the place, so none stays as a check of its gluten claim.
export async function up(db) {
  await db.schema.alterTable('places').addColumn('checkedOn', columnTypes(db).text).execute();
  await db
    .updateTable('places')
    .set((eb) => ({ checkedOn: eb.ref('gfCheckedOn'), gfCheckedOn: null }))
    .where('gfCheckedOn', 'is not', null)
    .execute();
}
