import { randomBytes, randomUUID } from 'node:crypto';
import { addDays, DAY_MS, toInstant } from '../../../domain/dates.js';
import { newEventInput, newTruckStopInput } from '../../../domain/schemas/events.js';
import { stopFieldsFromPlace } from '../../../domain/trips/stops.js';
import * as events from '../controllers/events.controller.js';
import { publish } from '../controllers/publish.controller.js';
import * as stops from '../controllers/stops.controller.js';
import * as truckStops from '../controllers/truckStops.controller.js';
import { searchPlaces } from '../models/placeSearch.js';
import { markSeeded } from '../models/seeds.js';
import { findMembership } from '../models/trips.js';
import { insertUser } from '../models/users.js';
import { citiesNamed } from '../services/search/gazetteer.js';
import { hashPassword } from '../services/accounts/passwords.js';
import { createTrip } from '../services/trips/creation.js';

const MEALS = [
  { time: '13:00', activity: 'Lunch' },
  { time: '20:00', activity: 'Dinner' },
];

async function publishSampleTrip(context, city, startDate) {
  const { db, user } = context;
  const { id, days } = await createTrip(context, {
    title: `Sample: eating in ${city.name}`,
    destinationCity: city.name,
    cityId: city.id,
    startDate,
    endDate: addDays(startDate, 1),
  });
  const trip = await findMembership(db, { tripId: id, userId: user.id });
  const slots = days.flatMap((day) => MEALS.map((meal) => ({ ...meal, dayId: day.id })));
  const places = await searchPlaces(db, {
    near: city,
    radiusM: 5000,
    limit: slots.length,
    types: ['restaurant'],
    gfLevels: ['dedicated', 'options'],
  });
  for (const [i, place] of places.entries())
    await stops.create({ ...context, trip, body: { ...stopFieldsFromPlace(place), ...slots[i] } });
  await publish({
    ...context,
    trip,
    body: { summary: 'A sample that nobody has travelled, made from the nearest listed places.' },
  });
}

/** Adds content that is marked as a sample, for `--demo`. Its author's password is thrown away. */
export async function seedSamples(server) {
  const passwordHash = await hashPassword(server, randomBytes(32).toString('base64url'));
  const now = server.now();
  const at = toInstant(now);
  const [city] = citiesNamed('Rome');
  const date = addDays(at.slice(0, 10), 14);
  const lunchtime = { lat: city.lat, lng: city.lng, startsAt: `${date}T11:00:00Z`, endsAt: `${date}T14:00:00Z` };

  await server.db.transaction().execute(async (db) => {
    if (!(await markSeeded(db, 'samples'))) return;
    const id = randomUUID();
    const user = await insertUser(db, {
      id,
      email: `${id}@sample.invalid`,
      displayName: 'Sample',
      passwordHash,
      plusExpiresAt: toInstant(now + DAY_MS),
      createdAt: at,
    });
    const context = { server, db, user, now, at };
    await events.create({
      ...context,
      body: newEventInput.parse({ ...lunchtime, title: 'Sample: food festival (not a real event)' }),
    });
    await truckStops.create({
      ...context,
      body: newTruckStopInput.parse({ ...lunchtime, truckName: 'Sample: food truck (not a real truck)' }),
    });
    await publishSampleTrip(context, city, date);
  });
}
