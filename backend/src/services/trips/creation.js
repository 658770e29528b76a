import { randomUUID } from 'node:crypto';
import { datesOf } from '../../../../domain/dates.js';
import { newDay } from '../../../../domain/trips/days.js';
import { phrase } from '../../../../domain/messages.js';
import { idTaken, invalidField } from '../../http/errors.js';
import { insertDays } from '../../models/days.js';
import { insertMember } from '../../models/members.js';
import { findMembership, insertTrip } from '../../models/trips.js';
import { cityMeantBy, findCity } from '../search/gazetteer.js';
import { askForStreets } from './coverage.js';

export function requireCity(cityId, field = 'cityId') {
  const city = findCity(cityId);
  if (!city) throw invalidField(field, phrase('unknownCity'));
  return city;
}

/** What a trip stores about its destination. With a null `cityId` it is free text, which has no position or zone. */
export function destinationFields({ destinationCity, cityId = cityMeantBy(destinationCity)?.id }) {
  if (!cityId) return { cityId: null, countryCode: null, timeZone: null, lat: null, lng: null };
  const city = requireCity(cityId);
  const { name, countryCode, timeZone, lat, lng } = city;
  return { destinationCity: destinationCity ?? name, cityId: city.id, countryCode, timeZone, lat, lng };
}

/** Creates a trip with its days and owner. `days` is null when the caller had already created it. */
export async function createTrip(context, { id = randomUUID(), dayIds = [], dayCityIds = [], cityId, ...fields }) {
  const { db, user, at } = context;
  const destination = destinationFields({ ...fields, cityId });
  const row = { ...fields, ...destination, id, ownerId: user.id, updatedAt: at, noteUpdatedAt: at };
  if (!(await insertTrip(db, row))) {
    if ((await findMembership(db, { tripId: id, userId: user.id }))?.role !== 'owner') throw idTaken();
    return { id, days: null };
  }
  const days = datesOf(fields).map((date, i) => ({
    ...newDay({ id: dayIds[i] ?? randomUUID(), tripId: id, date }, { userId: user.id, at }),
    cityId: dayCityIds[i] ? requireCity(dayCityIds[i], 'dayCityIds').id : null,
  }));
  if (!(await insertDays(db, days))) throw idTaken();
  await insertMember(db, {
    id: randomUUID(),
    tripId: id,
    userId: user.id,
    role: 'owner',
    state: 'active',
    invitedAt: at,
  });
  await askForStreets(context, id, { isNew: true });
  return { id, days };
}
