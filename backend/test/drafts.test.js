import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '../../domain/geo/points.js';
import { hoursState } from '../../domain/places/openingHours.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { assertRefused } from './support/places.js';

const FLORENCE = { id: '3176959', lat: 43.7696, lng: 11.2558 };

const draftOf = (user, trip, request) => user.post(`/trips/${trip.id}/draft`, request);
const stopsOf = ({ days }) => days.flatMap(({ stops }) => stops);

async function accept(user, trip, draft) {
  for (const stop of stopsOf(draft)) await user.post(`/trips/${trip.id}/stops`, stop);
  return user.get(`/trips/${trip.id}`);
}

test('drafts, with the starter listings', async (t) => {
  const api = await startApi(t, { starterPlaces: true });

  await t.test('a draft stores nothing, is repeatable, and its stops are taken as they are', async () => {
    const owner = await api.user();
    const trip = await createTrip(owner);
    const draft = await draftOf(owner, trip);
    assert.deepEqual(await draftOf(owner, trip, { pace: 'relaxed' }), draft);
    assert.equal((await owner.get(`/trips/${trip.id}`)).revision, trip.revision);

    const titles = stopsOf(draft).map(({ title }) => title);
    for (const famous of ['Colosseum', 'Vatican Museums', 'Trevi Fountain']) assert.ok(titles.includes(famous), famous);
    assert.equal(new Set(titles).size, titles.length);

    const saved = await accept(owner, trip, draft);
    const shown = ({ dayId, title, time, meal }) => ({ dayId, title, time, meal });
    assert.deepEqual(saved.stops.map(shown), stopsOf(draft).map(shown));
    const { hours } = await owner.get(`/trips/${trip.id}/dining`);
    for (const day of saved.days) {
      const meals = saved.stops.filter(({ dayId, meal }) => dayId === day.id && meal);
      assert.deepEqual(
        meals.map(({ meal }) => meal),
        ['lunch', 'dinner'],
      );
      for (const { placeId, time } of meals) assert.notEqual(hoursState(hours[placeId], day.date, time), 'closed');
    }
    assert.deepEqual((await draftOf(owner, trip)).days, []);
  });

  await t.test('only empty days are drafted unless one is named, and each is in its own city', async () => {
    const owner = await api.user();
    const trip = await createTrip(owner, { dayCityIds: [null, null, FLORENCE.id] });
    const booking = { type: 'activity', title: 'Colosseum tour', time: '15:00', lat: 41.8902, lng: 12.4922 };
    await addStop(owner, trip, 0, booking);

    const { days } = await draftOf(owner, trip);
    assert.deepEqual(
      days.map(({ dayId }) => dayId),
      [trip.days[1].id, trip.days[2].id],
    );
    assert.ok(days[1].stops.length >= 3 && days[1].stops.every((stop) => distanceM(stop, FLORENCE) < 5000));

    const { stops } = await accept(owner, trip, await draftOf(owner, trip, { dayIds: [trip.days[0].id] }));
    const times = stops.map(({ time }) => time);
    assert.deepEqual(times, times.toSorted());
    assert.deepEqual(
      stops.filter(({ title }) => /Colosseum/.test(title)).map(({ time }) => time),
      ['15:00'],
    );
    assert.ok(stops.some(({ title }) => title === 'Roman Forum'));
  });

  await t.test('an idea becomes its stop with its note, and "Never again" counts', async () => {
    const owner = await api.user();
    const trip = await createTrip(owner, { endDate: '2030-06-01' });
    const fields = { type: 'activity', title: 'Keyhole', note: 'Queue early', lat: 41.883, lng: 12.4785 };
    const idea = await owner.post(`/trips/${trip.id}/ideas`, fields);
    const { placeId } = stopsOf(await draftOf(owner, trip)).find(({ meal }) => meal);
    await owner.put(`/places/${placeId}/mark`, { mark: 'never_again' });

    const { stops, ideas } = await accept(owner, trip, await draftOf(owner, trip));
    assert.deepEqual([ideas, stops.find(({ id }) => id === idea.id).note], [[], 'Queue early']);
    assert.equal(stops.filter(({ meal }) => meal).length, 2);
    assert.ok(stops.every((stop) => stop.placeId !== placeId));
  });

  await t.test('during a trip, nothing is drafted into the days and hours that are over', async () => {
    // It is 14:00 on 1 May in Rome.
    const owner = await api.user();
    const trip = await createTrip(owner, { startDate: '2030-04-30', endDate: '2030-05-02' });
    const { days } = await draftOf(owner, trip);
    assert.deepEqual(
      days.map(({ dayId }) => dayId),
      [trip.days[1].id, trip.days[2].id],
    );
    const [today, tomorrow] = days.map(({ stops }) => stops);
    assert.ok(today.length > 1 && today.every(({ time }) => time > '14:00'));
    assert.ok(tomorrow[0].time < '12:00');
    const yesterday = { dayId: trip.days[0].id, stops: [], meals: [] };
    assert.deepEqual((await draftOf(owner, trip, { dayIds: [yesterday.dayId] })).days, [yesterday]);

    const ended = await createTrip(owner, { startDate: '2030-04-01', endDate: '2030-04-01' });
    assert.ok(stopsOf(await draftOf(owner, ended))[0].time < '12:00');
  });

  await t.test('an unknown pace and another trip’s day are refused', async () => {
    const owner = await api.user();
    const [trip, other] = [await createTrip(owner), await createTrip(owner)];
    const ask = (body) => owner.raw.post(`/trips/${trip.id}/draft`, body);
    await assertRefused(ask({ pace: 'frantic' }), { status: 400, message: /relaxed or full/ });
    await assertRefused(ask({ dayIds: [other.days[0].id] }), { status: 404 });
  });
});
