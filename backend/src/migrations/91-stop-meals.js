import { mealsOfOldStops } from '../../../domain/meals/upgrade.js';
import { addIndex, columnTypes, inChunks, linkedTo } from '../db/columns.js';
import { sql } from '../db/kysely.js';

const STOP_COLUMNS = ['id', 'dayId', 'placeId', 'calendarEventId', 'type', 'title', 'time', 'activity', 'deletedAt'];
const NO_DAY = { selfCatered: [] };

async function placesOf(db, stops) {
  const places = {};
  for (const ids of inChunks([...new Set(stops.flatMap((stop) => stop.placeId ?? []))])) {
    const rows = db.selectFrom('places').select(['id', 'name', 'category', 'openingHours']).where('id', 'in', ids);
    for (const place of await rows.execute()) places[place.id] = place;
  }
  return places;
}

/** The trip's stops, each with its `meal`. A deleted stop gets one too, since Undo and History bring it back. */
async function stopsWithMeals(db, tripId) {
  const ofTrip = (table) => db.selectFrom(table).where('tripId', '=', tripId);
  const stops = await ofTrip('stops').select(STOP_COLUMNS).orderBy('orderIndex').execute();
  const days = await ofTrip('tripDays').select(['id', 'selfCatered']).execute();
  const places = await placesOf(db, stops);
  const withMeals = (day, dayStops) =>
    mealsOfOldStops(day, dayStops, places).map((meal, i) => ({ ...dayStops[i], meal }));
  const liveOn = (dayId) => stops.filter((stop) => stop.dayId === dayId && !stop.deletedAt);
  return [
    ...days.flatMap(({ id, selfCatered }) => withMeals({ selfCatered: JSON.parse(selfCatered) }, liveOn(id))),
    ...stops.filter((stop) => stop.deletedAt).flatMap((stop) => withMeals(NO_DAY, [stop])),
  ];
}

/** A published stop that is unchanged since takes its trip's meal, so that the publication still reads as up to date. */
async function addMealsToSnapshot(db, tripId, stops) {
  const row = await db.selectFrom('publications').selectAll().where('tripId', '=', tripId).executeTakeFirst();
  if (!row?.snapshot) return;
  const [snapshot, sources] = [JSON.parse(row.snapshot), JSON.parse(row.sources)];
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const places = await placesOf(
    db,
    snapshot.days.flatMap((day) => day.stops),
  );
  snapshot.days.forEach((day, d) => {
    const guesses = mealsOfOldStops(NO_DAY, day.stops, places);
    day.stops.forEach((published, s) => {
      if (published.masked) return;
      const stop = stopsById.get(sources[d].stopIds[s]);
      const isUnchanged = stop && ['type', 'title', 'time', 'activity'].every((key) => stop[key] === published[key]);
      published.meal = isUnchanged ? stop.meal : guesses[s];
    });
  });
  await db
    .updateTable('publications')
    .set({ snapshot: JSON.stringify(snapshot) })
    .where('id', '=', row.id)
    .execute();
}

export async function up(db) {
  const { text } = columnTypes(db);
  for (const column of ['meal', 'link', 'sourceSeen'])
    await db.schema.alterTable('stops').addColumn(column, text).execute();
  await db.schema.alterTable('stops').addColumn('truckStopId', text, linkedTo('truckStops')).execute();
  await addIndex(db, 'stops', ['truckStopId']);

  for (const { id: tripId } of await db.selectFrom('trips').select('id').execute()) {
    const stops = await stopsWithMeals(db, tripId);
    for (const meal of new Set(stops.flatMap((stop) => stop.meal ?? []))) {
      for (const ids of inChunks(stops.filter((stop) => stop.meal === meal).map(({ id }) => id)))
        await db.updateTable('stops').set({ meal }).where('id', 'in', ids).execute();
    }
    await addMealsToSnapshot(db, tripId, stops);
  }
  // Phones then fetch each trip again, with its new fields.
  await db
    .updateTable('trips')
    .set({ revision: sql`revision + 1` })
    .execute();
}
