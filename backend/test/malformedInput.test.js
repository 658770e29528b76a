import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { routes as allRoutes } from '../src/routes/index.js';
import { sql } from '../src/db/kysely.js';
import { addStop, createTrip, startApi } from './support/api.js';

const TRIES_A_ROUTE = 40;
const ODD_VALUES = [
  ...[null, true, -1, 0, 1.5, 1e308, 2 ** 53, -181, [], [[]], [null], {}, { toString: 1 }, { lat: 'x' }],
  ...['', ' ', 'a\0b', '\ud800', "' or 1=1 --", '"', '%', '<b>', '__proto__', 'constructor', 'x'.repeat(6000)],
  ...[
    '2030-02-30',
    '0000-01-01',
    '9999-12-31',
    '2030-06-01T25:00',
    '9999-12-31T23:59:59-23:00',
    '24:00',
    '91,0',
    '90,180',
    '1e999,0',
    'NaN',
  ],
];
const LIKELY = { date: '2030-06-02', 'date-time': '2030-06-02T10:00:00Z', uri: 'https://example.org' };
const LIKELY_TEXT = ['Rome', '41.9,12.5', '3169070', '12:00', '2030-06-02T10:00', 'a@example.com'];

/** Values close enough to a JSON schema to get past its first checks, with odd ones mixed in. */
function around(schema, ids) {
  const odd = fc.constantFrom(...ODD_VALUES);
  const mostly = (arbitrary) => fc.oneof({ arbitrary, weight: 5 }, { arbitrary: odd, weight: 1 });
  if (schema.anyOf) return around(schema.anyOf[0], ids);
  if (schema.enum) return mostly(fc.constantFrom(...schema.enum));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [name, around(field, ids)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === 'array') return mostly(fc.array(around(schema.items ?? {}, ids), { maxLength: 3 }));
  if (schema.type === 'boolean') return mostly(fc.boolean());
  if (['number', 'integer'].includes(schema.type)) return mostly(fc.constantFrom(1, 12, 42));
  if (schema.format === 'uuid') return mostly(fc.constantFrom(...ids));
  return mostly(LIKELY[schema.format] ? fc.constant(LIKELY[schema.format]) : fc.constantFrom(...LIKELY_TEXT));
}

async function fingerprint(db) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name).sort();
  const contents = await Promise.all(
    tables.map(async (name) =>
      (await sql`select * from ${sql.table(name)}`.execute(db)).rows.map((row) => JSON.stringify(row)).sort(),
    ),
  );
  return hash('sha1', JSON.stringify(contents));
}

async function furnishedCaller(api) {
  const caller = await api.user('Caller', { plus: true, isModerator: true });
  const trip = await createTrip(caller);
  const stop = await addStop(caller, trip, 0, { lat: 41.9, lng: 12.5, visited: true });
  const member = await api.addMember(trip, await api.user(), 'editor');
  return {
    caller,
    ids: { trips: trip.id, days: trip.days[0].id, stops: stop.id, members: member.id, other: randomUUID() },
  };
}

const queryText = (query) =>
  Object.entries(query)
    .map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value))}`,
    )
    .join('&');

test('malformed input to any route gives no 500, and a refusal changes nothing', async (t) => {
  const api = await startApi(t);
  const faults = [];
  for (const route of allRoutes.filter(({ page }) => !page)) {
    const { caller, ids } = await furnishedCaller(api);
    const shaped = (schema) =>
      schema
        ? around(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), Object.values(ids))
        : fc.constant({});
    const ownId = ids[route.path.split('/')[1]] ?? ids.other;
    const param = fc.constantFrom(
      ownId,
      ownId,
      ownId,
      ownId,
      '0',
      '-1',
      '99999999999999999999',
      '%00',
      '%E0%A4',
      '..%2F..',
      "'",
    );
    const calls = fc.sample(fc.record({ param, query: shaped(route.query), body: shaped(route.body ?? route.form) }), {
      seed: 7,
      numRuns: route.body || route.form || route.query ? TRIES_A_ROUTE : 10,
    });

    let before = await fingerprint(api.db);
    for (const { param: value, query, body } of calls) {
      const url = `${route.path.replace(/:\w+/g, value)}?${queryText(query)}`;
      const { status } = await caller.raw[route.method](url, route.method === 'get' ? undefined : body);
      const call = `${route.method} ${url} ${JSON.stringify(body)}`.slice(0, 300);
      if (status >= 500) faults.push(`${status} from ${call}`);
      if (route.method === 'get') continue;
      const after = await fingerprint(api.db);
      if (status >= 400 && after !== before) faults.push(`a change from the refused ${call}`);
      before = after;
    }
  }
  assert.deepEqual(faults, []);
});

test('oversized, deeply nested and unreadable bodies are refused with the reason', async (t) => {
  const user = await (await startApi(t)).user();
  const send = async (text) => (await user.raw.post('/trips').type('json').send(text)).body.message;
  assert.match(await send(JSON.stringify({ note: 'x'.repeat(300_000) })), /at most 256 kB/);
  assert.match(await send(`${'['.repeat(50_000)}${']'.repeat(50_000)}`), /nested at most/);
  assert.match(await send('{"title": '), /not valid JSON/);
});
