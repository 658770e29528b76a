// A program that follows the API docs of 0.1.0 gets the same statuses and at least the same fields today.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addRegion } from '../src/regions/import/addRegion.js';
import { factsOf, makeEveryCall, VILLAGE_VENUES } from './fixtures/0.1.0-full/client.js';
import { startApi } from './support/api.js';
import { NEEDS_FFMPEG } from './support/media.js';
import { villageExtract } from './support/regions.js';

const recorded = JSON.parse(readFileSync(new URL('fixtures/0.1.0-full/calls.json', import.meta.url)));

test('every call of 0.1.0 is answered as it was', NEEDS_FFMPEG, async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  await addRegion(api.server, { name: 'village', source: villageExtract(api, '2030-01-01', VILLAGE_VENUES) });
  const { replies } = await makeEveryCall(api);

  const lost = Object.entries(recorded).flatMap(([call, facts]) => {
    const today = factsOf(replies[call]);
    return facts.filter((fact) => !today.includes(fact)).map((fact) => `${call}: ${fact}`);
  });
  assert.deepEqual(lost, []);
});
