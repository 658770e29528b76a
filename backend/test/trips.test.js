import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addStop, createTrip, startApi, titlesByDay } from './support/api.js';

async function tripWithStops(t, dates, titles) {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner, dates);
  for (const [dayIndex, title] of Object.entries(titles)) await addStop(owner, trip, dayIndex, { title });
  return { api, owner, trip };
}

test('a trip gets one day for each date, and its city’s zone', async (t) => {
  const { trip } = await tripWithStops(t, {}, {});
  assert.deepEqual(
    trip.days.map((day) => day.date),
    ['2030-06-01', '2030-06-02', '2030-06-03'],
  );
  assert.equal(trip.timeZone, 'Europe/Rome');
  assert.equal(trip.notePrivate, true);
});

test('bad input names its field', async (t) => {
  const { owner } = await tripWithStops(t, {}, {});
  const good = { title: 'Trip', destinationCity: 'Somewhere', startDate: '2030-01-01', endDate: '2030-03-01' };
  assert.equal((await owner.post('/trips', { ...good, title: ` ${'🍕'.repeat(80)} ` })).days.length, 60);
  const bad = [
    { title: '  ' },
    { title: 'x'.repeat(81) },
    { endDate: '2029-12-31' },
    { endDate: '2030-03-02' },
    { startDate: '2030-02-30' },
    { cityId: '1' },
  ];
  for (const change of bad) {
    const reply = await owner.raw.post('/trips', { ...good, ...change });
    assert.equal(reply.status, 400);
    assert.deepEqual(Object.keys(reply.body.data.fields), Object.keys(change));
  }
});

test('repeating a create makes nothing new, and a stranger cannot take the id', async (t) => {
  const { api, owner, trip } = await tripWithStops(t, {}, {});
  assert.deepEqual((await createTrip(owner, { id: trip.id })).days, trip.days);
  assert.equal((await owner.get('/trips')).items.length, 1);
  await assert.rejects(createTrip(await api.user(), { id: trip.id }), /409/);
  await assert.rejects(createTrip(await api.user(), { id: randomUUID(), dayIds: [trip.days[0].id] }), /409/);
});

test('the list pages through current and upcoming trips, then past ones', async (t) => {
  const owner = await (await startApi(t)).user();
  for (const date of ['2029-01-01', '2030-08-01', '2030-04-01', '2030-05-01'])
    await createTrip(owner, { startDate: date, endDate: date });
  const first = await owner.get('/trips', { limit: 3 });
  const second = await owner.get('/trips', { limit: 3, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map((trip) => trip.startDate),
    ['2030-05-01', '2030-08-01', '2030-04-01', '2029-01-01'],
  );
  assert.equal(second.next, null);
});

test('a poll gets 304 until the trip changes', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, {});
  const { etag } = (await owner.raw.get(`/trips/${trip.id}`)).headers;
  const poll = () => owner.raw.get(`/trips/${trip.id}`).set('If-None-Match', etag);
  assert.equal((await poll()).status, 304);
  await addStop(owner, trip, 0);
  assert.equal((await poll()).body.data.stops.length, 1);
});

test('moving to shorter dates with no overlap keeps day numbers', async (t) => {
  const { owner, trip } = await tripWithStops(t, { endDate: '2030-06-05' }, ['A', 'B', 'C', 'D', 'E']);
  await owner.patch(`/trips/${trip.id}`, { startDate: '2030-07-01', endDate: '2030-07-03', confirm: true });
  assert.deepEqual(await titlesByDay(owner, trip), [['A'], ['B'], ['C', 'D', 'E']]);
});

test('shortening asks first, then gathers stops and notes on the last day', async (t) => {
  const { owner, trip } = await tripWithStops(t, { endDate: '2030-06-07' }, { 4: 'A', 5: 'B', 6: 'C' });
  await owner.patch(`/days/${trip.days[6].id}`, { note: 'Fly home' });
  const before = await owner.get(`/trips/${trip.id}`);

  const asked = await owner.raw.patch(`/trips/${trip.id}`, { endDate: '2030-06-05' });
  assert.deepEqual([asked.status, asked.body.data.redatedStopCount], [409, 2]);
  assert.deepEqual(await owner.get(`/trips/${trip.id}`), before);

  const after = await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-05', confirm: true });
  assert.deepEqual((await titlesByDay(owner, trip))[4], ['A', 'B', 'C']);
  assert.deepEqual([after.days[4].note, after.days[4].notePrivate], ['Fly home', true]);
});

test('starting earlier keeps stops on their dates without asking', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, ['A']);
  await owner.patch(`/trips/${trip.id}`, { startDate: '2030-05-31' });
  assert.deepEqual(await titlesByDay(owner, trip), [[], ['A'], [], []]);
});

test('edits for a removed day land on the last day', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, {});
  await owner.patch(`/days/${trip.days[1].id}`, { note: 'Market' });
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02' });
  await addStop(owner, trip, 2, { title: 'Late' });
  assert.equal((await owner.patch(`/days/${trip.days[2].id}`, { note: 'Pack' })).note, 'Market\n\nPack');
  assert.deepEqual(await titlesByDay(owner, trip), [[], ['Late']]);
});

test('a meal marked for a removed day is marked on the last day, beside that day’s own', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, {});
  const mark = async (index, selfCatered) =>
    (await owner.patch(`/days/${trip.days[index].id}`, { selfCatered })).selfCatered;
  await mark(1, ['dinner']);
  await mark(2, ['breakfast']);
  await owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02' });
  assert.deepEqual(await mark(2, ['breakfast', 'lunch']), ['lunch', 'dinner']);
  assert.deepEqual(await mark(2, ['breakfast']), ['dinner']);
});

test('dates are not changed if the gathered notes would pass the limit', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, {});
  for (const day of trip.days.slice(1)) await owner.patch(`/days/${day.id}`, { note: 'x'.repeat(2500) });
  const before = await owner.get(`/trips/${trip.id}`);
  await assert.rejects(owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02' }), /at most 5,000 characters/);
  assert.deepEqual(await owner.get(`/trips/${trip.id}`), before);
});

test('only the owner renames or deletes, and an outsider sees nothing', async (t) => {
  const { api, owner, trip } = await tripWithStops(t, {}, ['A']);
  const [editor, outsider] = [await api.user(), await api.user()];
  await api.addMember(trip, editor, 'editor');
  const path = `/trips/${trip.id}`;

  assert.equal((await editor.patch(path, { note: 'Bring crackers' })).note, 'Bring crackers');
  assert.equal((await editor.raw.patch(path, { title: 'Mine' })).status, 403);
  assert.equal((await editor.raw.delete(path)).status, 403);
  assert.equal((await outsider.raw.get(path)).status, 404);
  assert.deepEqual((await outsider.get('/trips')).items, []);
  await owner.delete(path);
  assert.equal((await editor.raw.get(path)).status, 404);
});

test('cities are found however they are typed', async (t) => {
  const traveller = await (await startApi(t)).user();
  const expected = {
    'sao paulo': 'São Paulo',
    tromso: 'Tromsø',
    Munchen: 'Munich',
    München: 'Munich',
    munich: 'Munich',
    roma: 'Rome',
  };
  for (const [q, name] of Object.entries(expected))
    assert.equal((await traveller.get('/cities', { q })).items[0].name, name);
  assert.equal((await traveller.get('/cities', { q: 'Portland, Maine' })).items[0].region, 'Maine');
});

test('a cut first day can go to the new first day, with its note labelled, and Undo takes it all back', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, ['Arrival', 'Museum', 'Flight home']);
  const path = `/trips/${trip.id}`;
  await owner.patch(`/days/${trip.days[0].id}`, { note: 'We land at 9' });
  await owner.patch(`/days/${trip.days[1].id}`, { note: 'Book ahead', notePrivate: false });
  const cut = { startDate: '2030-06-02', title: 'Rome, 2 days' };
  assert.equal((await owner.raw.patch(path, cut)).body.data.offersFirstDay, true);

  const after = await owner.patch(path, { ...cut, confirm: true, moveTo: 'first' });
  assert.deepEqual([after.days[0].note, after.days[0].notePrivate], ['Book ahead\n\n(2030-06-01) We land at 9', true]);
  await addStop(owner, trip, 0, { title: 'Queued' });
  assert.deepEqual(await titlesByDay(owner, trip), [['Arrival', 'Museum', 'Queued'], ['Flight home']]);

  const undone = await owner.post(`${path}/dates/undo`);
  assert.deepEqual([undone.title, undone.startDate], [trip.title, trip.startDate]);
  assert.deepEqual(
    undone.days.map(({ id, note, notePrivate }) => [id, note, notePrivate]),
    [
      [trip.days[0].id, 'We land at 9', true],
      [trip.days[1].id, 'Book ahead', false],
      [trip.days[2].id, '', true],
    ],
  );
  assert.deepEqual(await titlesByDay(owner, trip), [['Arrival'], ['Museum', 'Queued'], ['Flight home']]);
  assert.equal((await owner.raw.post(`${path}/dates/undo`)).body.code, 'nothing_to_undo');
});

test('a note alone does not move unasked', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, {});
  await owner.patch(`/days/${trip.days[0].id}`, { note: 'We land at 9' });
  const { status, body } = await owner.raw.patch(`/trips/${trip.id}`, { startDate: '2030-06-02' });
  assert.deepEqual([status, body.code, body.data.displacedNoteCount], [409, 'confirm_dates', 1]);
});

test('undoing a shift keeps what was put on a day that the shift added', async (t) => {
  const { owner, trip } = await tripWithStops(t, {}, ['A', 'B', 'C']);
  const shifted = await owner.patch(`/trips/${trip.id}`, {
    startDate: '2030-06-02',
    endDate: '2030-06-05',
    confirm: true,
  });
  await addStop(owner, shifted, 3, { title: 'Later' });
  await owner.post(`/trips/${trip.id}/dates/undo`);
  assert.deepEqual(await titlesByDay(owner, trip), [['A'], ['B'], ['C', 'Later']]);
});
