import { z } from 'zod';

/** A `format` says the same as zod's long pattern for it. */
function dropSpelledOutFormat({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
}

function inputSchema(schema) {
  const options = { io: 'input', unrepresentable: 'any', override: dropSpelledOutFormat };
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, options);
  return described;
}

const json = (schema) => ({ 'application/json': { schema } });

const envelope = (success, properties) => ({
  type: 'object',
  required: ['success'],
  properties: { success: { const: success }, ...properties },
});

const RESPONSES = {
  Success: {
    description: 'Done. Lists give `{ items, next }` as `data`. docs/api.md lists the fields of each record.',
    content: json(envelope(true, { data: {} })),
  },
  Refusal: {
    description: 'Refused. `message` is fit to show, and bad input has `data.fields`.',
    content: json(envelope(false, { code: { type: 'string' }, message: { type: 'string' }, data: {} })),
  },
};

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeat with the same key succeeds and changes nothing.',
  schema: { type: 'string', maxLength: 200 },
};

const FILE = { type: 'string', contentMediaType: 'application/octet-stream' };

const ROLES = { read: 'any member', edit: 'an editor or the owner', manage: 'the owner' };

function parametersOf(route) {
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = route.query ? inputSchema(route.query) : {};
  return [
    ...inPath,
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(route.form || (route.transaction ?? route.method !== 'get') ? [IDEMPOTENCY_KEY] : []),
  ];
}

function requestBodyOf({ body, form, orJson }) {
  if (!body && !form) return undefined;
  const schema = inputSchema(body ?? form);
  const content = form
    ? { 'multipart/form-data': { schema: { ...schema, additionalProperties: FILE } }, ...(orJson && json(schema)) }
    : json(schema);
  return { required: Boolean(schema.required?.length), content };
}

/** `GET /trips/:id/members` is `getTripsIdMembers`. Client generators name their methods by it. */
const operationIdOf = ({ method, path }) => method + path.replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase());

function operationOf(route) {
  const caller = route.auth === 'moderator' ? 'a moderator' : ROLES[route.trip?.action];
  return {
    operationId: operationIdOf(route),
    summary: route.summary,
    description: caller && `The caller must be ${caller}.`,
    tags: [route.path.split('/')[1]],
    security: { none: [], optional: [{}, { token: [] }] }[route.auth],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: {
      [route.status ?? 200]: route.raw
        ? { description: 'The file itself.' }
        : { $ref: '#/components/responses/Success' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes.filter(({ page }) => !page)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Gluten Free Trip Planner', version: '1' },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: { responses: RESPONSES, securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  };
}
