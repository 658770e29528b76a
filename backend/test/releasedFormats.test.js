// What each release stored must open whole in every later one. A folder in fixtures/ is never changed.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PASSWORD, startApi, titlesByDay } from './support/api.js';
import { apiClient } from './support/client.js';
import { startDevice } from './support/sync/device.js';

const FIXTURES = new URL('fixtures/', import.meta.url);
const releases = readdirSync(FIXTURES).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

for (const release of releases) {
  test(`the database, media and phone cache of ${release} open whole`, async (t) => {
    const api = await startApi(t, {
      dataFrom: new URL(`${release}/data`, FIXTURES),
      env: { DATABASE_URL: '' },
      startsAt: '2030-05-02T12:00:00Z',
    });
    const { token, user } = await api.anonymous.post('/auth/login', { email: 'owner@example.com', password: PASSWORD });
    const owner = apiClient(api.url, token);
    const firstOf = async (list) => (await owner.get(list)).items[0];

    const trip = await owner.get(`/trips/${(await firstOf('/trips')).id}`);
    assert.deepEqual([trip.note, trip.stops[0].note, trip.members.length], ['Bring crackers', 'Ask about the oven', 2]);
    assert.equal((await owner.raw.get(`/photos/${trip.photos[0].id}/file`)).type, 'image/jpeg');
    assert.equal((await firstOf('/saved-places')).place.name, 'Sample bakery');
    assert.equal((await firstOf('/alerts')).title, 'Sample festival');
    assert.equal((await firstOf('/community/trips')).title, trip.title);
    assert.equal((await firstOf('/community/trips?q=bakery&minDays=3')).title, trip.title);

    const disk = new Map(Object.entries(JSON.parse(readFileSync(new URL(`${release}/phone.json`, FIXTURES)))));
    const phone = await startDevice(api, { ...user, token }, { disk, online: false });
    assert.equal(phone.engine.viewOf(trip.id).stops.find(({ id }) => id === trip.stops[0].id).note, 'Edited offline');
    await phone.sync();
    assert.deepEqual(await titlesByDay(owner, trip), [['Sample bakery'], ['Added offline'], []]);
    assert.equal((await owner.get(`/trips/${trip.id}`)).stops[0].note, 'Edited offline');
  });
}
