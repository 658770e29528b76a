import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, MINUTE_MS } from '../../domain/dates.js';
import { citiesOfDays, cityOfDay } from '../../domain/trips/dayCity.js';
import { dateOfDay } from '../../domain/trips/days.js';
import { scheduleProblems } from '../../domain/trips/schedule.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { sharedTrip } from './support/sync/sharedTrip.js';

const [FLORENCE, HONOLULU] = ['3176959', '5856195'];
const HANEDA = { lat: 35.55, lng: 139.78 };
const WAIKIKI = { title: 'Honolulu', lat: 21.32, lng: -157.92 };

async function refusedFields(request) {
  const { body } = await request;
  return body.success ? [] : Object.keys(body.data.fields);
}

test('a check-out or arrival that is too early is refused on its field, by each end’s own clock', async (t) => {
  const maria = await (await startApi(t)).user();
  const trip = await createTrip(maria);
  const add = (fields) =>
    refusedFields(maria.raw.post(`/trips/${trip.id}/stops`, { dayId: trip.days[1].id, title: 'Booked', ...fields }));
  const fly = (from, arrival) => add({ type: 'transport', time: '00:30', ...from, arrival });

  assert.deepEqual(await add({ type: 'lodging', checkOutDate: '2030-06-01' }), ['checkOutDate']);
  assert.deepEqual(await fly(HANEDA, { ...WAIKIKI, date: '2030-06-01', time: '12:30' }), []);
  assert.deepEqual(await fly(HANEDA, { ...WAIKIKI, date: '2030-06-01', time: '05:00' }), ['arrival.date']);
  assert.deepEqual(await fly(HANEDA, { ...HANEDA, time: '00:10' }), ['arrival.time']);
  assert.deepEqual(await fly({}, { title: 'Honolulu', date: '2030-06-01', time: '12:30' }), []);
  assert.deepEqual(await fly({}, { title: 'Honolulu', date: '2030-05-30' }), ['arrival.date']);

  const train = await addStop(maria, trip, 0, { type: 'transport', ...HANEDA, arrival: { ...HANEDA, time: '10:00' } });
  assert.deepEqual(await refusedFields(maria.raw.patch(`/stops/${train.id}`, { time: '11:00' })), ['arrival.time']);
});

test('a change of type empties the old type’s fields, and the history keeps their text', async (t) => {
  const maria = await (await startApi(t)).user();
  const trip = await createTrip(maria);
  const fields = { type: 'transport', mode: 'train', seat: '12A', bookingRef: 'QX7', arrival: WAIKIKI };
  const { id } = await addStop(maria, trip, 0, fields);
  const { mode, seat, arrival, bookingRef } = await maria.patch(`/stops/${id}`, { type: 'activity' });
  assert.deepEqual([mode, seat, arrival, bookingRef], [null, null, null, 'QX7']);
  assert.deepEqual((await maria.get(`/trips/${trip.id}/history`)).items[0].details.before, { seat: '12A' });
});

test('a stay that was queued keeps its nights when it is moved and the trip is put off meanwhile', async (t) => {
  const { maria, trip, phone, stored } = await sharedTrip(t);
  const fields = { dayId: trip.days[0].id, type: 'lodging', title: 'Hotel', checkOutDate: '2030-06-03' };
  const id = await phone.actions.addStop(trip.id, fields);
  await phone.actions.editStop(trip.id, id, { dayId: trip.days[1].id });
  await phone.actions.editDay(
    trip.id,
    trip.days[1].id,
    { cityId: HONOLULU },
    { city: { timeZone: 'Pacific/Honolulu' } },
  );
  const stayIn = (stops) =>
    stops.filter((stop) => stop.id === id).flatMap((stop) => [stop.checkOutDate, stop.timeZone]);
  assert.deepEqual(stayIn(phone.engine.viewOf(trip.id).stops), ['2030-06-04', 'Pacific/Honolulu']);

  await maria.patch(`/trips/${trip.id}`, { startDate: '2030-07-01', endDate: '2030-07-03', confirm: true });
  phone.online = true;
  await phone.sync();
  assert.deepEqual(stayIn(await stored()), ['2030-07-04', 'Pacific/Honolulu']);
});

test('two booking references that collide are both kept, and both authors are told', async (t) => {
  const { api, maria, tom, trip, stop, phone } = await sharedTrip(t);
  await phone.actions.editStop(trip.id, stop.id, { bookingRef: 'TOM-1' });
  api.clock.advance(MINUTE_MS);
  await maria.patch(`/stops/${stop.id}`, { bookingRef: 'MARIA-2' });
  phone.online = true;
  await phone.sync();
  const { collisions } = await maria.get(`/trips/${trip.id}`);
  assert.deepEqual(
    new Set(collisions.map(({ userId, keptText, lostText }) => [userId, keptText, lostText])),
    new Set([maria, tom].map(({ id }) => [id, 'MARIA-2', 'TOM-1'])),
  );
});

const planOf = (trip) => ({
  days: trip.days.map(({ id, date, cityId }) => ({ id, date, cityId })),
  stops: trip.stops.map(({ id, dayId, checkOutDate, arrival }) => ({ id, dayId, checkOutDate, arrival })),
});

const lengthOf = (trip, stop) => daysBetween(dateOfDay(trip, stop.dayId), stop.checkOutDate ?? stop.arrival.date);

test('new dates keep each day’s city and each stay’s and journey’s length, and Undo puts all back', async (t) => {
  const maria = await (await startApi(t)).user();
  const day = fc.record({
    cityId: fc.constantFrom(null, null, FLORENCE, HONOLULU),
    nights: fc.integer({ min: 0, max: 4 }),
    arrivesAfter: fc.constantFrom(null, -1, 0, 1),
  });
  const change = fc.record({
    shift: fc.integer({ min: -6, max: 6 }),
    length: fc.integer({ min: 1, max: 7 }),
    moveTo: fc.constantFrom('first', 'last'),
  });
  const days = fc.array(day, { minLength: 5, maxLength: 5 });

  const property = fc.asyncProperty(days, change, async (planned, { shift, length, moveTo }) => {
    const trip = await createTrip(maria, { endDate: '2030-06-05', dayCityIds: planned.map(({ cityId }) => cityId) });
    const path = `/trips/${trip.id}`;
    for (const [i, { nights, arrivesAfter }] of planned.entries()) {
      const after = (count) => addDays(trip.days[i].date, count);
      const arrival = { ...WAIKIKI, date: after(arrivesAfter ?? 0), time: '12:30' };
      if (nights > 0) await addStop(maria, trip, i, { type: 'lodging', checkOutDate: after(nights) });
      if (arrivesAfter !== null)
        await addStop(maria, trip, i, { type: 'transport', ...HANEDA, time: '00:30', arrival });
    }
    const deleted = await addStop(maria, trip, 1, { type: 'lodging', checkOutDate: '2030-06-03' });
    await maria.delete(`/stops/${deleted.id}`);
    const before = await maria.get(path);
    if (shift === 0 && length === planned.length) return;

    const startDate = addDays(trip.startDate, shift);
    const after = await maria.patch(path, {
      startDate,
      endDate: addDays(startDate, length - 1),
      moveTo,
      confirm: true,
    });
    for (const [i, city] of citiesOfDays(after).entries()) {
      const { id } = after.days[i];
      if (dateOfDay(before, id)) assert.equal(city.id, cityOfDay(before, id).id, 'a day keeps its city');
    }
    assert.equal(after.stops.length, before.stops.length);
    for (const stop of after.stops) {
      const earlier = before.stops.find(({ id }) => id === stop.id);
      assert.deepEqual(scheduleProblems(after, stop), {});
      const [from, to] = [dateOfDay(before, earlier.dayId), dateOfDay(after, stop.dayId)];
      const startsLater =
        stop.dayId !== earlier.dayId && from < to && to < earlier.checkOutDate && shift < planned.length;
      if (startsLater) assert.equal(stop.checkOutDate, earlier.checkOutDate, 'a stay under way keeps its check-out');
      else assert.equal(lengthOf(after, stop), lengthOf(before, earlier), 'a stay or journey keeps its length');
    }
    assert.equal(lengthOf(after, await maria.post(`/stops/${deleted.id}/restore`)), 1, 'so does one brought back');
    await maria.delete(`/stops/${deleted.id}`);

    assert.deepEqual(planOf(await maria.post(`${path}/dates/undo`)), planOf(before));
  });
  await fc.assert(property, { seed: 20300601, numRuns: 20, endOnFailure: true });
});
