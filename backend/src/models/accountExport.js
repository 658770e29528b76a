// What an account has added, read whole for its export.

const rowsOf = (table, column, order) => (db, userId) =>
  db.selectFrom(table).selectAll().where(column, '=', userId).orderBy(order).orderBy('id').execute();

export const listPlacesBy = rowsOf('places', 'createdBy', 'createdAt');
export const listEventsBy = rowsOf('events', 'createdBy', 'startsAt');
export const listTruckStopsBy = rowsOf('truckStops', 'createdBy', 'startsAt');
export const listPhotosBy = rowsOf('photos', 'ownerId', 'takenAt');

export const listReportsBy = (db, userId) =>
  db
    .selectFrom('reports')
    .innerJoin('moderationCases', 'moderationCases.id', 'reports.caseId')
    .selectAll('reports')
    .select(['targetType', 'targetId'])
    .where('reporterId', '=', userId)
    .orderBy('reports.createdAt')
    .execute();

export const findLastLocation = (db, userId) =>
  db.selectFrom('userLocations').select(['lat', 'lng', 'seenAt']).where('userId', '=', userId).executeTakeFirst();
