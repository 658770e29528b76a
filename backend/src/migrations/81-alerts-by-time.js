import { addIndex } from '../db/columns.js';

export async function up(db) {
  await addIndex(db, 'alerts', ['userId', 'sentAt']);
}
