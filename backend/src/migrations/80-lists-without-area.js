import { addIndex } from '../db/columns.js';

export async function up(db) {
  await addIndex(db, 'places', ['createdAt', 'id']);
  await addIndex(db, 'truckStops', ['startsAt', 'id']);
}
